import {
  buildExportedWorkPeriods,
  type ShiftLabelsById,
} from '@shiftlark/domain/hours/exportedWorkPeriods';
import type { EmployeeReference, ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';
import { and, desc, eq, getTableColumns, isNull, lte, ne, sql } from 'drizzle-orm';
import { compact, pick } from 'es-toolkit';

import { buildAnyOfCondition, selectJsonRows } from '../../data/bulkQueries';
import type { Database } from '../../data/database';
import { employees } from '../../models/employees';
import { exportBatches } from '../../models/exportBatches';
import { shifts } from '../../models/shifts';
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

type DueTimesheet = TimesheetRow & EmployeeReference & { revision: number; deltaMinutes: number };

/** Takes no employee lock: `markUnchangedTimesheets` detects a change made after this read. */
export function findDueTimesheets(
  transaction: Database,
  businessId: string,
  endDate: string,
): Promise<DueTimesheet[]> {
  const previous = transaction
    .select({
      revision: timesheetRevisions.revision,
      workedMinutes: timesheetRevisions.workedMinutes,
    })
    .from(timesheetRevisions)
    .where(eq(timesheetRevisions.timesheetId, timesheets.id))
    .orderBy(desc(timesheetRevisions.revision))
    .limit(1)
    .as('previous');
  return transaction
    .select({
      ...getTableColumns(timesheets),
      ...EMPLOYEE_REFERENCE_COLUMNS,
      revision: sql<number>`coalesce(previous.revision, 0) + 1`,
      deltaMinutes: sql<number>`${timesheets.workedMinutes} - coalesce(previous.worked_minutes, 0)`,
    })
    .from(timesheets)
    .innerJoin(employees, eq(employees.id, timesheets.employeeId))
    .leftJoinLateral(previous, sql`true`)
    .where(
      and(
        eq(employees.businessId, businessId),
        ne(timesheets.status, 'exported'),
        lte(timesheets.date, endDate),
        buildReadyForPayrollCondition(),
      ),
    )
    .orderBy(employees.externalId, timesheets.date)
    .limit(MAX_BATCH_TIMESHEET_COUNT);
}

export async function buildTimesheetRecords(
  transaction: Database,
  dueTimesheets: DueTimesheet[],
): Promise<ExportedTimesheet[]> {
  const workPeriods = dueTimesheets.flatMap((timesheet) => timesheet.workPeriods);
  const workedShifts = await transaction
    .select({ id: shifts.id, role: shifts.role, location: shifts.location })
    .from(shifts)
    .where(buildAnyOfCondition(shifts.id, compact(workPeriods.map(({ shiftId }) => shiftId))));
  const shiftLabelsById: ShiftLabelsById = new Map(workedShifts.map((shift) => [shift.id, shift]));
  return dueTimesheets.map((timesheet) => ({
    ...timesheet,
    workPeriods: buildExportedWorkPeriods(timesheet, shiftLabelsById),
  }));
}

export async function saveRevisions(
  transaction: Database,
  batchId: string,
  dueTimesheets: DueTimesheet[],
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
