import { type DateRange, toInstantRange } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates } from '@shiftlark/domain/hours/correction';
import type { TimesheetSources } from '@shiftlark/domain/hours/timesheet';
import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';
import type { Correction } from '@shiftlark/domain/schemas/correction';
import type { RosteredShift } from '@shiftlark/domain/schemas/timesheet';
import { and, between, eq, gte, lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { type Database, definePreparedQuery } from '../../data/database';
import { defineListsQuery, toJsonArray, toJsonObject } from '../../data/jsonSelection';
import { type ClockEventRow, clockEvents } from '../../models/clockEvents';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';

export interface TimesheetScope {
  employeeId: string;
  timezone: string;
}

const EMPLOYEE_ID = sql.placeholder('employeeId');
const ROSTERED_SHIFT_COLUMNS = pick(shifts, ['id', 'start', 'end']);
const ROSTERED_SHIFT_CONDITION = and(
  eq(shifts.employeeId, EMPLOYEE_ID),
  eq(shifts.status, 'rostered'),
  gte(shifts.start, sql.placeholder('start')),
  lt(shifts.start, sql.placeholder('end')),
);

/** Matches the accepted events of the `employeeId` placeholder. */
export const ACCEPTED_EVENT_CONDITION = and(
  eq(clockEvents.employeeId, EMPLOYEE_ID),
  eq(clockEvents.syncState, 'synced'),
);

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
        eq(timesheetCorrections.employeeId, EMPLOYEE_ID),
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
    .select(ROSTERED_SHIFT_COLUMNS)
    .from(shifts)
    .where(ROSTERED_SHIFT_CONDITION)
    .orderBy(shifts.start)
    .prepare('select_rostered_shifts'),
);

export function findRosteredShifts(
  database: Database,
  { employeeId, timezone }: TimesheetScope,
  range: DateRange,
): Promise<RosteredShift[]> {
  return selectRosteredShifts(database).execute({ ...toInstantRange(range, timezone), employeeId });
}

export function selectEventList(database: Database, condition?: SQL): SQL<ClockEvent[]> {
  const row = toJsonObject(pick(clockEvents, clockEventSchema.keyof().options));
  return toJsonArray(database.select({ row }).from(clockEvents).where(condition));
}

/** Selects the corrections of the `employeeId` placeholder between two dates, oldest first. */
export function selectCorrectionList(
  database: Database,
  from: SQLWrapper,
  to: SQLWrapper,
): SQL<TimesheetSources['corrections']> {
  const { date, status, workPeriods, replacedShiftOnEventIds, decidedAt } = timesheetCorrections;
  const row = toJsonObject({ date, status, workPeriods, replacedShiftOnEventIds, decidedAt });
  return toJsonArray(
    database
      .select({ row })
      .from(timesheetCorrections)
      .where(and(eq(timesheetCorrections.employeeId, EMPLOYEE_ID), between(date, from, to)))
      .orderBy(timesheetCorrections.sequenceNumber),
  );
}

const selectTimesheetSources = defineListsQuery('select_timesheet_sources', (database) => ({
  acceptedEvents: selectEventList(
    database,
    and(
      ACCEPTED_EVENT_CONDITION,
      between(clockEvents.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
    ),
  ),
  corrections: selectCorrectionList(database, sql.placeholder('from'), sql.placeholder('to')),
  shifts: toJsonArray(
    database
      .select({ row: toJsonObject(ROSTERED_SHIFT_COLUMNS) })
      .from(shifts)
      .where(ROSTERED_SHIFT_CONDITION)
      .orderBy(shifts.start),
  ),
}));

/** Loads the events of `range`, and the corrections and shifts of `range` and its adjacent dates. */
export function loadTimesheetSources(
  database: Database,
  { employeeId, timezone }: TimesheetScope,
  range: DateRange,
): Promise<TimesheetSources & { acceptedEvents: ClockEvent[] }> {
  const widenedRange = includeAdjacentDates(range);
  return selectTimesheetSources(database, {
    ...widenedRange,
    ...toInstantRange(widenedRange, timezone),
    firstDate: range.from,
    lastDate: range.to,
    employeeId,
  });
}
