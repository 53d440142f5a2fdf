import { eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../data/bulkQueries';
import { type Database, definePreparedQuery, runInTransaction } from '../data/database';
import { businesses } from '../models/businesses';
import { employees } from '../models/employees';
import type { BusinessContext } from './context';

const selectEmployeeForUpdate = definePreparedQuery((database) =>
  database
    .select({ id: employees.id })
    .from(employees)
    .where(eq(employees.id, sql.placeholder('employeeId')))
    .for('no key update')
    .prepare('select_employee_for_update'),
);

/** Serializes the transactions that write one employee's clock events, timesheets and messages. */
export async function lockEmployee(transaction: Database, employeeId: string): Promise<void> {
  await selectEmployeeForUpdate(transaction).execute({ employeeId });
}

/** Takes the lock of `lockEmployee` for several employees, in id order to avoid a deadlock. */
export async function lockEmployees(transaction: Database, employeeIds: string[]): Promise<void> {
  await transaction
    .select({ id: employees.id })
    .from(employees)
    .where(isAnyOf(employees.id, employeeIds))
    .orderBy(employees.id)
    .for('no key update');
}

/**
 * Runs `work` in a transaction that holds the business's lock. The lock serializes publishes, exports,
 * roster writes and decisions, so the rows that `work` reads stay current.
 */
export function runWithBusinessLock<Result>(
  { database, business }: BusinessContext,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (transaction) => {
    await transaction
      .select({ id: businesses.id })
      .from(businesses)
      .where(eq(businesses.id, business.id))
      .for('no key update');
    return work(transaction);
  });
}
