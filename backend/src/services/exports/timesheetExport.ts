import { hash } from 'node:crypto';

import {
  buildExportedWorkPeriods,
  type ShiftLabelsById,
} from '@shiftlark/domain/hours/exportedWorkPeriods';
import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';
import { and, eq, getTableColumns, isNull, lte, ne, type SQL, sql } from 'drizzle-orm';
import { compact, pick } from 'es-toolkit';

import { buildAnyOfCondition, selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { exportBatches } from '../../models/exportBatches';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { type TimesheetRevisionRow, timesheetRevisions } from '../../models/timesheetRevisions';
import {
  buildReadyForPayrollCondition,
  buildUnchangedHoursCondition,
  type TimesheetRow,
  timesheets,
} from '../../models/timesheets';
import { lockEmployees } from '../locks';
import { EMPLOYEE_REFERENCE_COLUMNS } from './recordExport';

/** A month for 2,000 employees fits, so that a pay day is one set of files. */
export const MAX_BATCH_TIMESHEET_COUNT = 50_000;

/** A timesheet with the values of its latest revision if it is exported, and else of its next one. */
type TimesheetRevision = TimesheetRow & Omit<ExportedTimesheet, 'workPeriods'>;

export function findTimesheetRevisions(
  database: Database,
  businessId: string,
  condition: SQL | undefined,
): Promise<TimesheetRevision[]> {
  const previousRevision = sql`(
    select revision, worked_minutes from ${timesheetRevisions}
    where timesheet_id = ${timesheets.id}
    order by revision desc offset (${timesheets.status} = 'exported')::int limit 1
  ) as previous`;
  const correctedAt = sql`(
    select max(decided_at) from ${timesheetCorrections} as correction
    where correction.employee_id = ${timesheets.employeeId}
      and correction.date = ${timesheets.date} and correction.status = 'approved'
  )`;
  return (
    database
      .select({
        ...getTableColumns(timesheets),
        ...EMPLOYEE_REFERENCE_COLUMNS,
        ledgerKey: employees.ledgerKey,
        payGroup: employees.payGroup,
        revision: sql<number>`coalesce(previous.revision, 0) + 1`,
        deltaMinutes: sql<number>`${timesheets.workedMinutes} - coalesce(previous.worked_minutes, 0)`,
        correctedAt: correctedAt.mapWith(timesheetCorrections.decidedAt),
      })
      .from(timesheets)
      .innerJoin(employees, eq(employees.id, timesheets.employeeId))
      .leftJoinLateral(previousRevision, sql`true`)
      // A released number belongs to another person, who would be paid for these hours.
      .where(
        and(eq(employees.businessId, businessId), isNull(employees.releasedExternalId), condition),
      )
      .orderBy(employees.externalId, timesheets.date)
      .limit(MAX_BATCH_TIMESHEET_COUNT)
  );
}

/** Takes no employee lock: `markUnchangedTimesheets` detects a change made after this read. */
export function findDueTimesheets(
  database: Database,
  businessId: string,
  endDate: string,
): Promise<TimesheetRevision[]> {
  return findTimesheetRevisions(
    database,
    businessId,
    and(
      ne(timesheets.status, 'exported'),
      lte(timesheets.date, endDate),
      buildReadyForPayrollCondition(),
    ),
  );
}

export function hashTimesheets(records: ExportedTimesheet[]): string {
  return hash('sha256', JSON.stringify(records));
}

export async function buildTimesheetRecords(
  database: Database,
  rows: TimesheetRevision[],
): Promise<ExportedTimesheet[]> {
  const workPeriods = rows.flatMap((timesheet) => timesheet.workPeriods);
  const workedShifts = await database
    .select({ id: shifts.id, role: shifts.role, location: shifts.location })
    .from(shifts)
    .where(buildAnyOfCondition(shifts.id, compact(workPeriods.map(({ shiftId }) => shiftId))));
  const shiftLabelsById: ShiftLabelsById = new Map(workedShifts.map((shift) => [shift.id, shift]));
  return rows.map((timesheet) => ({
    ...timesheet,
    workPeriods: buildExportedWorkPeriods(timesheet, shiftLabelsById),
  }));
}

export async function saveRevisions(
  transaction: Database,
  batchId: string,
  dueTimesheets: TimesheetRevision[],
): Promise<void> {
  const rows = dueTimesheets.map((timesheet): TimesheetRevisionRow => ({
    ...pick(timesheet, ['revision', 'workedMinutes', 'breakMinutes', 'workPeriods']),
    timesheetId: timesheet.id,
    batchId,
  }));
  await transaction
    .insert(timesheetRevisions)
    .select(selectJsonRows(timesheetRevisions, JSON.stringify(rows)));
}

export async function listBatchEmployeeIds(database: Database, batchId: string): Promise<string[]> {
  const rows = await database
    .selectDistinct({ employeeId: timesheets.employeeId })
    .from(timesheetRevisions)
    .innerJoin(timesheets, eq(timesheets.id, timesheetRevisions.timesheetId))
    .where(eq(timesheetRevisions.batchId, batchId));
  return rows.map((row) => row.employeeId);
}

export async function markUnchangedTimesheets(
  transaction: Database,
  batchId: string,
  employeeIds: string[],
): Promise<void> {
  // Every write of a timesheet holds this lock.
  await lockEmployees(transaction, employeeIds);
  await transaction
    .update(timesheets)
    .set({ status: 'exported' })
    .from(timesheetRevisions)
    .innerJoin(exportBatches, eq(exportBatches.id, timesheetRevisions.batchId))
    .where(
      and(
        eq(exportBatches.id, batchId),
        // After a concurrent acknowledgement, a later batch may hold a newer revision.
        isNull(exportBatches.acknowledgedAt),
        buildAnyOfCondition(timesheets.employeeId, employeeIds),
        eq(timesheets.id, timesheetRevisions.timesheetId),
        eq(timesheets.status, 'closed'),
        buildUnchangedHoursCondition(timesheetRevisions),
      ),
    );
}
