import { Semaphore, type SemaphoreInterface, withTimeout } from 'async-mutex';
import { eq, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';

import { buildAnyOfCondition } from '../data/bulkQueries';
import {
  type Database,
  type DatabasePool,
  definePreparedQuery,
  MAX_CONNECTION_COUNT,
  runInTransaction,
} from '../data/database';
import { businessRevisions } from '../models/businessRevisions';
import { employees } from '../models/employees';
import { DatabaseUnavailableError } from './errors';

const QUEUE_TIMEOUT_MS = 30_000;

interface LockContext {
  database: DatabasePool;
  business: { id: string };
}

function defineQueue(concurrency: number): (businessId: string) => SemaphoreInterface {
  return memoize(() =>
    withTimeout(new Semaphore(concurrency), QUEUE_TIMEOUT_MS, new DatabaseUnavailableError()),
  );
}

// A transaction that waits for a lock holds a connection. Each business's excess waits in memory
// instead, so that it cannot exhaust the pool. Only PostgreSQL's locks guard the data.
const getBusinessLockQueue = defineQueue(1);
const getEmployeeLockQueue = defineQueue(MAX_CONNECTION_COUNT / 2);

const selectEmployeeForUpdate = definePreparedQuery((database) =>
  database
    .select({ id: employees.id })
    .from(employees)
    .where(eq(employees.id, sql.placeholder('employeeId')))
    .for('no key update')
    .prepare('select_employee_for_update'),
);

/** Takes the lock of `runWithEmployeeLock` for several employees, in id order to avoid a deadlock. */
export async function lockEmployees(transaction: Database, employeeIds: string[]): Promise<void> {
  await transaction
    .select({ id: employees.id })
    .from(employees)
    .where(buildAnyOfCondition(employees.id, employeeIds))
    .orderBy(employees.id)
    .for('no key update');
}

/**
 * Runs `work` in a transaction that holds the lock of `employeeId`. The lock serializes writes to one
 * employee's clock events, timesheets, messages and credentials.
 */
export function runWithEmployeeLock<Result>(
  { database, business }: LockContext,
  employeeId: string,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return getEmployeeLockQueue(business.id).runExclusive(() =>
    runInTransaction(database, async (transaction) => {
      await selectEmployeeForUpdate(transaction).execute({ employeeId });
      return work(transaction);
    }),
  );
}

/** PostgreSQL assigns a transaction its id at its first write, so a read-only one changes nothing. */
async function incrementRevision(transaction: Database, businessId: string): Promise<void> {
  await transaction
    .insert(businessRevisions)
    .select(sql`select ${businessId}::uuid, 1 where pg_current_xact_id_if_assigned() is not null`)
    .onConflictDoUpdate({
      target: businessRevisions.businessId,
      set: { writeCount: sql`${businessRevisions.writeCount} + 1` },
    });
}

/**
 * Runs `work` in a transaction that holds the lock of `business`. The lock serializes publishes,
 * exports, roster writes and decisions. It is advisory, because connector authentication updates the
 * business's row. A write makes managers' phones download the team roster again, unless
 * `canChangeRoster` is false.
 */
export function runWithBusinessLock<Result>(
  { database, business }: LockContext,
  work: (transaction: Database) => Promise<Result>,
  { canChangeRoster = true } = {},
): Promise<Result> {
  return getBusinessLockQueue(business.id).runExclusive(() =>
    runInTransaction(database, async (transaction) => {
      await transaction.execute(
        sql`select pg_advisory_xact_lock(hashtextextended(${business.id}, 0))`,
      );
      const result = await work(transaction);
      if (canChangeRoster) await incrementRevision(transaction, business.id);
      return result;
    }),
  );
}
