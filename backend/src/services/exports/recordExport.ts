import type {
  ExportedClockEvent,
  ExportedPostedShift,
} from '@shiftlark/domain/schemas/exportBatch';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { buildAnyOfCondition } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { buildPendingExportCondition, clockEvents } from '../../models/clockEvents';
import { employees, NAME_COLUMNS } from '../../models/employees';
import { buildUnexportedShiftCondition, shifts } from '../../models/shifts';

/** The limit of each list in a batch, except its timesheets. */
export const MAX_BATCH_RECORD_COUNT = 5000;

export const EMPLOYEE_REFERENCE_COLUMNS = {
  employeeExternalId: employees.externalId,
  ...NAME_COLUMNS,
};

type EmployeeRecordTable = PgTable & Record<'id' | 'employeeId' | 'isExported', PgColumn>;

/**
 * Sets `isExported` on the business's first rows that match `dueCondition`, and returns their ids. Unlike a
 * time or sequence cursor, the flag cannot skip a row whose transaction commits late. A locked
 * row waits for the next batch, so a batch cannot deadlock with the transaction that holds it.
 */
export async function claimEmployeeRecords(
  transaction: Database,
  businessId: string,
  {
    table,
    dueCondition,
    orderBy,
  }: { table: EmployeeRecordTable; dueCondition: SQL; orderBy: PgColumn },
): Promise<string[]> {
  const { rows } = await transaction.execute<{ id: string }>(sql`
    update ${table} set is_exported = true
    where id = any(array(
      select ${table.id} from ${table} join ${employees} on ${employees.id} = ${table.employeeId}
      where ${employees.businessId} = ${businessId} and ${dueCondition}
      order by ${orderBy} limit ${MAX_BATCH_RECORD_COUNT}
      for no key update of ${table} skip locked
    ))
    returning id`);
  return rows.map((row) => row.id);
}

export async function claimClockEvents(
  transaction: Database,
  businessId: string,
): Promise<ExportedClockEvent[]> {
  const ids = await claimEmployeeRecords(transaction, businessId, {
    table: clockEvents,
    dueCondition: buildPendingExportCondition(clockEvents),
    orderBy: clockEvents.at,
  });
  return transaction
    .select({ ...getTableColumns(clockEvents), ...EMPLOYEE_REFERENCE_COLUMNS })
    .from(clockEvents)
    .innerJoin(employees, eq(employees.id, clockEvents.employeeId))
    .where(buildAnyOfCondition(clockEvents.id, ids))
    .orderBy(clockEvents.at, clockEvents.sequenceNumber);
}

/** The transaction must hold the business's lock, as every write of a shift does. */
export async function claimPostedShifts(
  transaction: Database,
  businessId: string,
): Promise<ExportedPostedShift[]> {
  const postedShifts = await transaction
    .select({ ...getTableColumns(shifts), employeeExternalId: employees.externalId })
    .from(shifts)
    .leftJoin(employees, eq(employees.id, shifts.employeeId))
    .where(and(eq(shifts.businessId, businessId), buildUnexportedShiftCondition(shifts)))
    .orderBy(shifts.start)
    .limit(MAX_BATCH_RECORD_COUNT);
  const ids = postedShifts.map((shift) => shift.id);
  await transaction
    .update(shifts)
    .set({ isExported: true })
    .where(buildAnyOfCondition(shifts.id, ids));
  return postedShifts;
}
