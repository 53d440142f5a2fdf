import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates } from '@shiftlark/domain/hours/correction';
import type { TimesheetSources } from '@shiftlark/domain/hours/timesheet';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { ShiftWithWorkSite } from '@shiftlark/domain/workSite';
import { and, between, desc, eq, gt, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';

import type { Database } from '../../data/database';
import { defineListsQuery, toJsonArray, toJsonFields } from '../../data/jsonSelection';
import { clockEvents } from '../../models/clockEvents';
import { type ShiftRow, shifts } from '../../models/shifts';
import { workSites } from '../../models/workSites';
import type { EmployeeContext } from '../context';
import {
  ACCEPTED_EVENT_CONDITION,
  buildShiftOverlapCondition,
  selectCorrectionsAndShifts,
  selectEventList,
} from '../timesheets/timesheetSources';
import { SHIFT_WORK_SITE_CONDITION, WORK_SITE_JSON } from '../workSites/workSiteService';

/** The stored rows that a batch and its timesheets depend on. Their count does not grow with history. */
export interface SyncState extends Pick<TimesheetSources, 'corrections' | 'shifts'> {
  /** The caller's accepted events around the batch, and any event whose id the batch contains. */
  storedEvents: ClockEvent[];
  ownShifts: (ShiftWithWorkSite & Pick<ShiftRow, 'status'>)[];
}

const FIRST_AT = sql.placeholder('firstAt');
const LAST_AT = sql.placeholder('lastAt');
const FIRST_DATE = sql.placeholder('firstDate');
const LAST_DATE = sql.placeholder('lastDate');
/** Each work period's date is within a day of its start, so two dates are at most this far out of order. */
const DATE_ORDER_TOLERANCE = sql`2`;

/** With a bare array parameter, PostgreSQL would plan the prepared statement on every execution. */
function selectIdArray(placeholderName: string): SQL {
  return sql`array(select unnest(${sql.placeholder(placeholderName)}::uuid[]))`;
}

/** Selects a date that is not after that of the batch, or of the accepted event before it. */
function selectPreviousEventDate(database: Database): SQL {
  const { at, date } = clockEvents;
  const previousEventDate = database
    .select({ date })
    .from(clockEvents)
    .where(and(ACCEPTED_EVENT_CONDITION, lte(date, FIRST_DATE), lt(at, FIRST_AT)))
    .orderBy(desc(date))
    .limit(1);
  return sql`coalesce(${previousEventDate}, ${FIRST_DATE}) - ${DATE_ORDER_TOLERANCE}`;
}

/** Selects a date that is not before that of the batch, or of the accepted event after it. */
function selectNextEventDate(database: Database): SQL {
  const { date } = clockEvents;
  const nextEventDate = database
    .select({ date })
    .from(clockEvents)
    .where(and(ACCEPTED_EVENT_CONDITION, gt(date, LAST_DATE)))
    .orderBy(date)
    .limit(1);
  return sql`coalesce(${nextEventDate}, ${LAST_DATE}) + ${DATE_ORDER_TOLERANCE}`;
}

function selectStoredEvents(database: Database): SQL<ClockEvent[]> {
  const from = selectPreviousEventDate(database);
  const to = selectNextEventDate(database);
  return selectEventList(
    database,
    or(
      and(ACCEPTED_EVENT_CONDITION, between(clockEvents.date, from, to)),
      sql`${clockEvents.id} = any(${selectIdArray('eventIds')})`,
    ),
  );
}

/**
 * Selects the caller's shifts that the batch or its `shift_on` events reference. Adds those around
 * the batch, because a phone's roster can be out of date.
 */
function selectOwnShifts(database: Database): SQL<SyncState['ownShifts']> {
  const { id, start, end, status } = shifts;
  const clockedOnShiftIds = database
    .select({ shiftId: clockEvents.shiftId })
    .from(clockEvents)
    .where(sql`${clockEvents.id} = any(${selectIdArray('shiftOnEventIds')})`);
  return toJsonArray(
    database
      .select(toJsonFields({ id, start, end, status, workSite: WORK_SITE_JSON }))
      .from(shifts)
      .leftJoin(workSites, SHIFT_WORK_SITE_CONDITION)
      .where(
        and(
          eq(shifts.employeeId, sql.placeholder('employeeId')),
          or(
            sql`${id} = any(${selectIdArray('shiftIds')} || array${clockedOnShiftIds})`,
            buildShiftOverlapCondition(
              sql`(${FIRST_AT}::timestamptz - interval '16 hours')`,
              sql`(${LAST_AT}::timestamptz + interval '16 hours')`,
            ),
          ),
        ),
      ),
  );
}

const selectSyncState = defineListsQuery('select_clock_sync_state', (database) => ({
  storedEvents: selectStoredEvents(database),
  ownShifts: selectOwnShifts(database),
  ...selectCorrectionsAndShifts(database, sql.placeholder('employeeId'), {
    from: selectPreviousEventDate(database),
    to: sql`${LAST_DATE}::date`,
  }),
}));

/** `events` must not be empty. */
export function loadSyncState(
  database: Database,
  { employee, business }: Pick<EmployeeContext, 'employee' | 'business'>,
  {
    events,
    lastSyncedEventId,
  }: {
    events: Pick<ClockEvent, 'id' | 'at' | 'shiftOnEventId' | 'shiftId'>[];
    lastSyncedEventId?: string | null;
  },
): Promise<SyncState> {
  const instants = events.map((event) => event.at).toSorted();
  const dates = instants.map((instant) => toBusinessDate(instant, business.timezone));
  const ranges = uniq(dates).map((date) => includeAdjacentDates({ from: date, to: date }));
  return selectSyncState(database, {
    employeeId: employee.id,
    eventIds: compact([...events.map((event) => event.id), lastSyncedEventId]),
    shiftOnEventIds: events.map((event) => event.shiftOnEventId),
    shiftIds: compact(events.map((event) => event.shiftId)),
    firstAt: instants.at(0),
    lastAt: instants.at(-1),
    firstDate: ranges.at(0)?.from,
    lastDate: ranges.at(-1)?.to,
  });
}
