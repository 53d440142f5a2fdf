import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../../data/database';
import { employees } from '../../models/employees';

/** The limit of each list in a batch, except its timesheets. */
export const MAX_BATCH_RECORD_COUNT = 5000;

export const EMPLOYEE_REFERENCE_COLUMNS = {
  employeeExternalId: employees.externalId,
  firstName: employees.firstName,
  lastName: employees.lastName,
};

export type EmployeeRecordTable = PgTable & Record<'id' | 'employeeId' | 'isExported', PgColumn>;

/**
 * Sets `isExported` on the business's first rows that match `isDue`, and returns their ids. Unlike a
 * time or sequence cursor, the flag cannot pass over a row whose transaction commits late. A locked
 * row waits for the next batch, so a batch cannot deadlock with the transaction that holds it.
 */
export async function claimEmployeeRecords(
  transaction: Database,
  businessId: string,
  { table, isDue, orderBy }: { table: EmployeeRecordTable; isDue: SQL; orderBy: PgColumn },
): Promise<string[]> {
  const { rows } = await transaction.execute<{ id: string }>(sql`
    update ${table} set is_exported = true
    where id = any(array(
      select ${table.id} from ${table} join ${employees} on ${employees.id} = ${table.employeeId}
      where ${employees.businessId} = ${businessId} and ${isDue}
      order by ${orderBy} limit ${MAX_BATCH_RECORD_COUNT}
      for no key update of ${table} skip locked
    ))
    returning id`);
  return rows.map((row) => row.id);
}
