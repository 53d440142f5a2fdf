import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { ClockEventInput } from '@shiftlark/domain/schemas/clockEvent';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { and, between, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { isAnyOf, selectJsonRows } from '../../data/bulkQueries';
import { type Database, definePreparedQuery } from '../../data/database';
import { type ClockEventRow, clockEvents } from '../../models/clockEvents';
import { shifts } from '../../models/shifts';
import type { EmployeeContext } from '../context';

const selectEventsByIds = definePreparedQuery((database) =>
  database
    .select()
    .from(clockEvents)
    .where(isAnyOf(clockEvents.id, sql.placeholder('ids')))
    .prepare('select_clock_events_by_ids'),
);

/** Searches every employee's events, because ids are unique across employees. */
export function findEventsByIds(database: Database, ids: string[]): Promise<ClockEventRow[]> {
  return selectEventsByIds(database).execute({ ids });
}

const selectAcceptedEventsAround = definePreparedQuery((database) => {
  const firstDate = sql.placeholder('firstDate');
  const lastDate = sql.placeholder('lastDate');
  const isAccepted = and(
    eq(clockEvents.employeeId, sql.placeholder('employeeId')),
    eq(clockEvents.syncState, 'synced'),
  );
  const previousEventDate = database
    .select({ date: clockEvents.date })
    .from(clockEvents)
    .where(
      and(
        isAccepted,
        lte(clockEvents.date, firstDate),
        lt(clockEvents.at, sql.placeholder('firstAt')),
      ),
    )
    .orderBy(desc(clockEvents.date))
    .limit(1);
  const nextEventDate = database
    .select({ date: clockEvents.date })
    .from(clockEvents)
    .where(and(isAccepted, gt(clockEvents.date, lastDate)))
    .orderBy(clockEvents.date)
    .limit(1);

  const from = sql`coalesce(${previousEventDate}, ${firstDate})`;
  const to = sql`coalesce(${nextEventDate}, ${lastDate})`;
  return database
    .select()
    .from(clockEvents)
    .where(and(isAccepted, between(clockEvents.date, from, to)))
    .prepare('select_accepted_clock_events_around');
});

/**
 * Returns the accepted events of whole dates, from the date of the event before `newEvents` to the
 * date of the event after them. The amount read does not grow with the employee's history.
 */
export function listAcceptedEventsAround(
  database: Database,
  { employee, business }: EmployeeContext,
  newEvents: ClockEventInput[],
): Promise<ClockEventRow[]> {
  const instants = newEvents.map((event) => event.at);
  return selectAcceptedEventsAround(database).execute({
    employeeId: employee.id,
    firstAt: min(instants).toISOString(),
    firstDate: toBusinessDate(min(instants), business.timezone),
    lastDate: toBusinessDate(max(instants), business.timezone),
  });
}

const selectOwnShiftIds = definePreparedQuery((database) =>
  database
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(
        isAnyOf(shifts.id, sql.placeholder('shiftIds')),
        eq(shifts.employeeId, sql.placeholder('employeeId')),
      ),
    )
    .prepare('select_own_shift_ids'),
);

/** Returns those `shiftId` values of `events` that are shifts of `employeeId`. */
export async function listOwnShiftIds(
  database: Database,
  employeeId: string,
  events: ClockEventInput[],
): Promise<string[]> {
  const shiftIds = compact(events.map((event) => event.shiftId));
  if (shiftIds.length === 0) return [];
  const rows = await selectOwnShiftIds(database).execute({ employeeId, shiftIds });
  return rows.map((row) => row.id);
}

const insertEventRows = definePreparedQuery((database) =>
  database
    .insert(clockEvents)
    .select(selectJsonRows(clockEvents, sql.placeholder('rowsJson')))
    .prepare('insert_clock_events'),
);

export async function insertClockEvents(
  transaction: Database,
  rows: ClockEventRow[],
): Promise<void> {
  await insertEventRows(transaction).execute({ rowsJson: JSON.stringify(rows) });
}
