import type { DateRange } from '@shiftlark/domain/businessDate';
import type { TimesheetSources } from '@shiftlark/domain/hours/timesheet';
import { hoursSettingsSchema } from '@shiftlark/domain/schemas/business';
import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';
import type { Correction } from '@shiftlark/domain/schemas/correction';
import type { RosteredShift } from '@shiftlark/domain/schemas/timesheet';
import { and, between, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { type Database, definePreparedQuery } from '../../data/database';
import { toJsonArray, toJsonFields, toJsonObject } from '../../data/jsonSelection';
import { businesses } from '../../models/businesses';
import { type ClockEventRow, clockEvents } from '../../models/clockEvents';
import { employees } from '../../models/employees';
import { shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';

export interface TimesheetKey {
  employeeId: string;
  date: string;
}

/** The longest shift, or run of consecutive shifts, that a work period is compared with. */
const MAX_WORK_PERIOD_DAYS = 7;

const EMPLOYEE_ID = sql.placeholder('employeeId');

/** Matches the accepted events of the `employeeId` placeholder. */
export const ACCEPTED_EVENT_CONDITION = and(
  eq(clockEvents.employeeId, EMPLOYEE_ID),
  eq(clockEvents.syncState, 'synced'),
);

/** Matches a shift that overlaps `start` to `end`. The lower bound keeps history out of the index scan. */
export function buildShiftOverlapCondition(
  start: string | SQLWrapper,
  end: string | SQLWrapper,
): SQL {
  const earliestStart = sql`${start}::timestamptz - ${sql.raw(`interval '${MAX_WORK_PERIOD_DAYS} days'`)}`;
  return sql`(${shifts.start} >= ${earliestStart} and ${shifts.start} < ${end} and ${shifts.end} > ${start})`;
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

/** Selects the rostered shifts of `employeeId` that overlap `start` to `end`, earliest first. */
export function selectRosteredShiftList(
  database: Database,
  employeeId: SQLWrapper,
  { start, end }: Record<'start' | 'end', string | SQLWrapper>,
): SQL<RosteredShift[]> {
  const columns = { ...pick(shifts, ['id', 'start', 'end']), isAbsent: shifts.isCoverNeeded };
  return toJsonArray(
    database
      .select(toJsonFields(columns))
      .from(shifts)
      .where(
        and(
          eq(shifts.employeeId, employeeId),
          eq(shifts.status, 'rostered'),
          buildShiftOverlapCondition(start, end),
        ),
      )
      .orderBy(shifts.start),
  );
}

export function selectEventList(database: Database, condition?: SQL): SQL<ClockEvent[]> {
  const fields = toJsonFields(pick(clockEvents, clockEventSchema.keyof().options));
  return toJsonArray(database.select(fields).from(clockEvents).where(condition));
}

/** Selects the corrections of `employeeId` between two dates, oldest first. */
function selectCorrectionList(
  database: Database,
  employeeId: SQLWrapper,
  from: SQLWrapper,
  to: SQLWrapper,
): SQL<TimesheetSources['corrections']> {
  const columns = pick(timesheetCorrections, [
    'date',
    'status',
    'workPeriods',
    'replacedShiftOnEventIds',
    'correctedStart',
    'decidedAt',
  ]);
  return toJsonArray(
    database
      .select(toJsonFields(columns))
      .from(timesheetCorrections)
      .where(
        and(
          eq(timesheetCorrections.employeeId, employeeId),
          between(timesheetCorrections.date, from, to),
        ),
      )
      .orderBy(timesheetCorrections.sequenceNumber),
  );
}

function toUtcMidnight(date: SQL, offsetDays: number): SQL {
  return sql`((${date} + ${offsetDays}::int)::timestamp at time zone 'UTC')`;
}

/**
 * Selects the corrections and shifts that the timesheets of `employeeId` between two dates depend on.
 * The shifts' range covers the adjacent dates in any time zone.
 */
export function selectCorrectionsAndShifts(
  database: Database,
  employeeId: SQLWrapper,
  { from, to }: Record<keyof DateRange, SQL>,
): { corrections: SQL<TimesheetSources['corrections']>; shifts: SQL<RosteredShift[]> } {
  return {
    corrections: selectCorrectionList(database, employeeId, sql`${from} - 1`, sql`${to} + 1`),
    shifts: selectRosteredShiftList(database, employeeId, {
      start: toUtcMidnight(from, -2),
      end: toUtcMidnight(to, MAX_WORK_PERIOD_DAYS + 3),
    }),
  };
}

function selectPolicy(database: Database, employeeId: SQL): SQL<TimesheetSources['policy']> {
  const settings = pick(businesses, hoursSettingsSchema.keyof().options);
  return sql`${database
    .select({
      policy: toJsonObject({ ...settings, defaultBreakMinutes: employees.defaultBreakMinutes }),
    })
    .from(employees)
    .innerJoin(businesses, eq(businesses.id, employees.businessId))
    .where(eq(employees.id, employeeId))}`;
}

const selectTimesheetSources = definePreparedQuery((database) => {
  const employeeId = sql<string>`scope."employeeId"`;
  const [from, to] = [sql`scope."from"`, sql`scope."to"`];
  return database
    .select({
      employeeId,
      acceptedEvents: selectEventList(
        database,
        and(
          eq(clockEvents.employeeId, employeeId),
          eq(clockEvents.syncState, 'synced'),
          between(clockEvents.date, from, to),
        ),
      ),
      ...selectCorrectionsAndShifts(database, employeeId, { from, to }),
      policy: selectPolicy(database, employeeId),
    })
    .from(
      sql`jsonb_to_recordset(${sql.placeholder('scopesJson')})
        as scope("employeeId" uuid, "from" date, "to" date)`,
    )
    .prepare('select_timesheet_sources');
});

export interface EmployeeSources extends TimesheetSources {
  employeeId: string;
  acceptedEvents: ClockEvent[];
}

/** Loads, in one statement, everything that the timesheets of each employee's date range depend on. */
export function loadTimesheetSources(
  database: Database,
  ranges: (DateRange & { employeeId: string })[],
): Promise<EmployeeSources[]> {
  return selectTimesheetSources(database).execute({ scopesJson: JSON.stringify(ranges) });
}
