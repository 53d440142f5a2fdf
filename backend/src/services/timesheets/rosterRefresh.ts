import { MIN_REST_MINUTES } from '@shiftlark/domain/hours/missedPress';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { and, eq, isNull, ne, notExists, sql } from 'drizzle-orm';
import { chunk, compact, uniq } from 'es-toolkit';

import type { Database } from '../../data/database';
import { exportBatches } from '../../models/exportBatches';
import { timesheetRevisions } from '../../models/timesheetRevisions';
import { buildUnchangedHoursCondition, timesheets } from '../../models/timesheets';
import { lockEmployees } from '../locks';
import type { TimesheetKey } from './timesheetSources';
import { recalculateTimesheets } from './timesheetWrites';

/** Other requests are served between two recalculations of this many timesheets. */
const TIMESHEETS_PER_RECALCULATION = 500;

type ShiftTimes = Pick<Shift, 'employeeId' | 'start' | 'end'>;

/** Finds the timesheets whose work `shifts` overlap, except those that a batch holds unchanged. */
function findAffectedTimesheets(
  transaction: Database,
  shifts: ShiftTimes[],
): Promise<TimesheetKey[]> {
  const { employeeId, date, workPeriods, clockOffOverdueAt } = timesheets;
  const shiftsJson = JSON.stringify(shifts, ['employeeId', 'start', 'end']);
  const unacknowledgedRevisions = transaction
    .select({ revision: timesheetRevisions.revision })
    .from(timesheetRevisions)
    .innerJoin(exportBatches, eq(exportBatches.id, timesheetRevisions.batchId))
    .where(
      and(
        eq(timesheetRevisions.timesheetId, timesheets.id),
        isNull(exportBatches.acknowledgedAt),
        buildUnchangedHoursCondition(timesheetRevisions),
      ),
    );
  // A shift that starts after an open work period is overdue can make its break a rostered one.
  const workEnd = sql`coalesce(
    ${clockOffOverdueAt} + make_interval(mins => ${MIN_REST_MINUTES}),
    (${workPeriods} -> -1 ->> 'end')::timestamptz)`;
  return transaction
    .selectDistinct({ employeeId, date })
    .from(timesheets)
    .innerJoin(
      sql`json_to_recordset(${shiftsJson}) as shift("employeeId" uuid, start timestamptz, "end" timestamptz)`,
      sql`shift."employeeId" = ${employeeId} and shift.start < ${workEnd}
        and (${workPeriods} -> 0 ->> 'start')::timestamptz < shift."end"`,
    )
    .where(and(ne(timesheets.status, 'exported'), notExists(unacknowledgedRevisions)))
    .orderBy(employeeId, date);
}

/**
 * Updates the review reasons and matched shifts of the unexported timesheets that `changedShifts`
 * affect. `changedShifts` holds each shift as it was and as it is. Call it after the write and late in
 * `transaction`, because its locks block those employees' clock events until the commit.
 */
export async function refreshTimesheetsForShifts(
  transaction: Database,
  { now }: { now: Date },
  changedShifts: ShiftTimes[],
): Promise<void> {
  const findKeys = (): Promise<TimesheetKey[]> =>
    findAffectedTimesheets(transaction, changedShifts);
  const startedShifts = changedShifts.filter(({ start }) => Date.parse(start) <= now.getTime());
  const owners = [...startedShifts, ...(await findKeys())];
  const employeeIds = compact(uniq(owners.map(({ employeeId }) => employeeId)));
  if (employeeIds.length === 0) return;

  await lockEmployees(transaction, employeeIds);
  // A sync that held one of those locks may have stored a timesheet against the old roster.
  const lockedIds = new Set(employeeIds);
  const keys = (await findKeys()).filter(({ employeeId }) => lockedIds.has(employeeId));
  for (const keyChunk of chunk(keys, TIMESHEETS_PER_RECALCULATION))
    await recalculateTimesheets(transaction, keyChunk);
}
