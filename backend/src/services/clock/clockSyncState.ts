import { toBusinessDate } from '@shiftlark/domain/businessDate';
import {
  type ClockEvent,
  type ClockEventBatch,
  clockEventSchema,
} from '@shiftlark/domain/schemas/clockEvent';
import type { ShiftWithWorkSite } from '@shiftlark/domain/workSite';
import {
  and,
  between,
  desc,
  eq,
  exists,
  getTableColumns,
  gt,
  lt,
  lte,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { compact, mapValues, pick } from 'es-toolkit';

import { type Database, definePreparedQuery } from '../../data/database';
import { toJsonArray } from '../../data/jsonSelection';
import { clockEvents } from '../../models/clockEvents';
import { type ShiftRow, shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';
import { workSites } from '../../models/workSites';
import type { EmployeeContext } from '../context';
import { isWorkSiteOfShift, workSiteJson } from '../workSites/workSiteService';

/** The stored rows that a batch is evaluated against. */
export interface SyncState {
  /** `acceptedEvents`, and any employee's events that have an id of the batch. */
  knownEvents: ClockEvent[];
  /** The caller's, from the date of the event before the batch to the date of the event after it. */
  acceptedEvents: ClockEvent[];
  /** The caller's shifts that the batch or `knownEvents` name, or that start around the batch. */
  ownShifts: (ShiftWithWorkSite & Pick<ShiftRow, 'status'>)[];
  /** Lets a sync far from any correction skip the query for them. */
  latestCorrectionDate: string | null;
  hasLastSyncedEvent: boolean;
}

const employeeId = sql.placeholder('employeeId');

function isAcceptedAroundBatch(database: Database): SQL | undefined {
  const { at, date } = clockEvents;
  const firstDate = sql.placeholder('firstDate');
  const lastDate = sql.placeholder('lastDate');
  const isAccepted = and(
    eq(clockEvents.employeeId, employeeId),
    eq(clockEvents.syncState, 'synced'),
  );
  const previousEventDate = database
    .select({ date })
    .from(clockEvents)
    .where(and(isAccepted, lte(date, firstDate), lt(at, sql.placeholder('firstAt'))))
    .orderBy(desc(date))
    .limit(1);
  const nextEventDate = database
    .select({ date })
    .from(clockEvents)
    .where(and(isAccepted, gt(date, lastDate)))
    .orderBy(date)
    .limit(1);

  const from = sql`coalesce(${previousEventDate}, ${firstDate})`;
  const to = sql`coalesce(${nextEventDate}, ${lastDate})`;
  return and(isAccepted, between(date, from, to));
}

/** The subquery hides the array's length, for which PostgreSQL would plan every execution anew. */
function selectIdArray(placeholderName: string): SQL {
  return sql`array(select unnest(${sql.placeholder(placeholderName)}::uuid[]))`;
}

const selectSyncState = definePreparedQuery((database) => {
  const hasBatchId = sql`${clockEvents.id} = any(${selectIdArray('eventIds')})`;
  const event = database.$with('event').as(
    database
      .select()
      .from(clockEvents)
      .where(or(hasBatchId, isAcceptedAroundBatch(database))),
  );

  const eventFields = mapValues(clockEventSchema.shape, (_schema, key) => event[key]);

  const namedShiftIds = sql`${selectIdArray('shiftIds')} || array(select shift_id from ${event})`;
  const isNamed = sql`${shifts.id} = any(${namedShiftIds})`;
  // No event names the second of two shifts in a row when the clock off comes after its end.
  const startsAroundBatch = between(
    shifts.start,
    sql`${sql.placeholder('firstAt')}::timestamptz - interval '16 hours'`,
    sql.placeholder('lastAt'),
  );
  const ownShifts = database
    .select({
      rows: toJsonArray({
        ...pick(getTableColumns(shifts), ['id', 'start', 'end', 'status']),
        workSite: workSiteJson,
      }),
    })
    .from(shifts)
    .leftJoin(workSites, isWorkSiteOfShift)
    .where(and(or(isNamed, startsAroundBatch), eq(shifts.employeeId, employeeId)));

  const latestCorrectionDate = database
    .select({ date: sql`max(${timesheetCorrections.date})` })
    .from(timesheetCorrections)
    .where(eq(timesheetCorrections.employeeId, employeeId));

  const lastSyncedEvent = database
    .select({ id: clockEvents.id })
    .from(clockEvents)
    .where(eq(clockEvents.id, sql.placeholder('lastSyncedEventId')));

  return database
    .with(event)
    .select({
      knownEvents: sql<ClockEvent[]>`${toJsonArray(eventFields)}`,
      ownShifts: sql<SyncState['ownShifts']>`${ownShifts}`,
      latestCorrectionDate: sql<string | null>`${latestCorrectionDate}`,
      hasLastSyncedEvent: sql<boolean>`${exists(lastSyncedEvent)}`,
    })
    .from(event)
    .prepare('select_clock_sync_state');
});

/**
 * Takes one round trip, since round trips are most of a sync's cost. The amount read does not grow
 * with the employee's history. `events` must not be empty.
 */
export async function loadSyncState(
  database: Database,
  { employee, business }: EmployeeContext,
  { events, lastSyncedEventId = null }: ClockEventBatch,
): Promise<SyncState> {
  const instants = events.map((event) => event.at).toSorted();
  const dates = instants.map((instant) => toBusinessDate(instant, business.timezone));
  const [state] = await selectSyncState(database).execute({
    employeeId: employee.id,
    eventIds: events.map((event) => event.id),
    shiftIds: compact(events.map((event) => event.shiftId)),
    lastSyncedEventId,
    firstAt: instants.at(0),
    lastAt: instants.at(-1),
    firstDate: dates.at(0),
    lastDate: dates.at(-1),
  });

  if (!state) throw new Error('select_clock_sync_state is an aggregate and must return one row');

  const acceptedEvents = state.knownEvents.filter(
    (event) => event.employeeId === employee.id && event.syncState === 'synced',
  );
  return { acceptedEvents, ...state };
}
