import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { ClockEvent, ClockEventInput } from '@shiftlark/domain/schemas/clockEvent';
import type { ShiftWithWorkSite } from '@shiftlark/domain/workSite';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import {
  and,
  between,
  desc,
  eq,
  getTableColumns,
  gt,
  lt,
  lte,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { compact, omit, uniqBy } from 'es-toolkit';

import { type Database, definePreparedQuery } from '../../data/database';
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
      .select(omit(getTableColumns(clockEvents), ['isOffSite', 'receivedAt', 'isExported']))
      .from(clockEvents)
      .where(or(hasBatchId, isAcceptedAroundBatch(database))),
  );

  const namedShiftIds = sql`${selectIdArray('shiftIds')} || array(select shift_id from ${event})`;
  const isNamed = sql`${shifts.id} = any(${namedShiftIds})`;
  // No event names the second of two shifts in a row when the clock off comes after its end.
  const startsAroundBatch = between(
    shifts.start,
    sql`${sql.placeholder('firstAt')}::timestamptz - interval '16 hours'`,
    sql.placeholder('lastAt'),
  );
  const shift = database
    .select({
      id: shifts.id,
      start: shifts.start,
      end: shifts.end,
      status: shifts.status,
      workSite: workSiteJson.as('shift_work_site'),
    })
    .from(shifts)
    .leftJoin(workSites, isWorkSiteOfShift)
    .where(and(or(isNamed, startsAroundBatch), eq(shifts.employeeId, employeeId)))
    .as('shift');

  const correction = database
    .select({ latestDate: sql<string | null>`max(${timesheetCorrections.date})`.as('latest_date') })
    .from(timesheetCorrections)
    .where(eq(timesheetCorrections.employeeId, employeeId))
    .as('correction');

  // The outer joins keep every row of the three parts, even when the other two are empty.
  return database
    .with(event)
    .select()
    .from(event)
    .fullJoin(shift, eq(shift.id, event.shiftId))
    .rightJoin(correction, sql`true`)
    .prepare('select_clock_sync_state');
});

/**
 * Takes one round trip, since round trips are most of a sync's cost. The amount read does not grow
 * with the employee's history. `batchEvents` must not be empty.
 */
export async function loadSyncState(
  database: Database,
  { employee, business }: EmployeeContext,
  batchEvents: ClockEventInput[],
): Promise<SyncState> {
  const instants = batchEvents.map((event) => event.at);
  const rows = await selectSyncState(database).execute({
    employeeId: employee.id,
    eventIds: batchEvents.map((event) => event.id),
    shiftIds: compact(batchEvents.map((event) => event.shiftId)),
    firstAt: min(instants).toISOString(),
    lastAt: max(instants).toISOString(),
    firstDate: toBusinessDate(min(instants), business.timezone),
    lastDate: toBusinessDate(max(instants), business.timezone),
  });

  const knownEvents = compact(rows.map((row) => row.event));
  return {
    knownEvents,
    acceptedEvents: knownEvents.filter(
      (event) => event.employeeId === employee.id && event.syncState === 'synced',
    ),
    ownShifts: uniqBy(compact(rows.map((row) => row.shift)), (shift) => shift.id),
    latestCorrectionDate: rows[0]?.correction.latestDate ?? null,
  };
}
