import { type DateRange, toInstantRange } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates } from '@shiftlark/domain/hours/correction';
import type { TimesheetSources } from '@shiftlark/domain/hours/timesheet';
import type { Correction } from '@shiftlark/domain/schemas/correction';
import type { RosteredShift } from '@shiftlark/domain/schemas/timesheet';
import { and, between, eq, gte, lt, sql } from 'drizzle-orm';

import { type Database, definePreparedQuery } from '../../data/database';
import { type ClockEventRow, clockEvents } from '../../models/clockEvents';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';

export interface TimesheetScope {
  employeeId: string;
  timezone: string;
}

/** Includes rejected events. */
export function findClockEvents(
  database: Database,
  employeeId: string,
  { from, to }: DateRange,
): Promise<ClockEventRow[]> {
  return database
    .select()
    .from(clockEvents)
    .where(and(eq(clockEvents.employeeId, employeeId), between(clockEvents.date, from, to)));
}

const selectCorrections = definePreparedQuery((database) =>
  database
    .select()
    .from(timesheetCorrections)
    .where(
      and(
        eq(timesheetCorrections.employeeId, sql.placeholder('employeeId')),
        between(timesheetCorrections.date, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .orderBy(timesheetCorrections.sequenceNumber)
    .prepare('select_corrections'),
);

/** Oldest first. */
export function findCorrections(
  database: Database,
  employeeId: string,
  { from, to }: DateRange,
): Promise<Correction[]> {
  return selectCorrections(database).execute({ employeeId, from, to });
}

const selectRosteredShifts = definePreparedQuery((database) =>
  database
    .select({ id: shifts.id, start: shifts.start, end: shifts.end })
    .from(shifts)
    .where(
      and(
        eq(shifts.employeeId, sql.placeholder('employeeId')),
        eq(shifts.status, 'rostered'),
        gte(shifts.start, sql.placeholder('start')),
        lt(shifts.start, sql.placeholder('end')),
      ),
    )
    .orderBy(shifts.start)
    .prepare('select_rostered_shifts'),
);

export function findRosteredShifts(
  database: Database,
  { employeeId, timezone }: TimesheetScope,
  range: DateRange,
): Promise<RosteredShift[]> {
  return selectRosteredShifts(database).execute({ employeeId, ...toInstantRange(range, timezone) });
}

/** Loads the corrections and shifts that the timesheets of `range` depend on. */
export async function loadTimesheetSources(
  database: Database,
  scope: TimesheetScope,
  range: DateRange,
): Promise<TimesheetSources> {
  const sourceRange = includeAdjacentDates(range);
  return {
    corrections: await findCorrections(database, scope.employeeId, sourceRange),
    shifts: await findRosteredShifts(database, scope, sourceRange),
  };
}
