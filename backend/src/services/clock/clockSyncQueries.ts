import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { ClockEvent, ClockEventInput } from '@shiftlark/domain/schemas/clockEvent';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { and, between, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { compact } from 'es-toolkit';

import { isAnyOf, selectJsonRows } from '../../data/bulkQueries';
import { type Database, definePreparedQuery } from '../../data/database';
import { type ClockEventRow, clockEvents } from '../../models/clockEvents';
import { type ShiftRow, shifts } from '../../models/shifts';
import { timesheetCorrections } from '../../models/timesheetCorrections';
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

const selectHistoryAround = definePreparedQuery((database) => {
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
  // An aggregate yields one row even without corrections, and so does the left join without events.
  const latestCorrection = database
    .select({ date: sql<string | null>`max(${timesheetCorrections.date})`.as('correction_date') })
    .from(timesheetCorrections)
    .where(eq(timesheetCorrections.employeeId, sql.placeholder('employeeId')))
    .as('latest_correction');
  return database
    .select({ latestCorrectionDate: latestCorrection.date, event: clockEvents })
    .from(latestCorrection)
    .leftJoin(clockEvents, and(isAccepted, between(clockEvents.date, from, to)))
    .prepare('select_clock_history_around');
});

interface ClockHistory {
  acceptedEvents: ClockEventRow[];
  /** Read in the same query, so that a sync far from any correction needs no query for them. */
  latestCorrectionDate: string | null;
}

/**
 * Returns the accepted events of whole dates, from the date of the event before `newEvents` to the
 * date of the event after them. The amount read does not grow with the employee's history.
 */
export async function loadHistoryAround(
  database: Database,
  { employee, business }: EmployeeContext,
  newEvents: ClockEventInput[],
): Promise<ClockHistory> {
  const instants = newEvents.map((event) => event.at);
  const rows = await selectHistoryAround(database).execute({
    employeeId: employee.id,
    firstAt: min(instants).toISOString(),
    firstDate: toBusinessDate(min(instants), business.timezone),
    lastDate: toBusinessDate(max(instants), business.timezone),
  });
  return {
    acceptedEvents: compact(rows.map((row) => row.event)),
    latestCorrectionDate: rows[0]?.latestCorrectionDate ?? null,
  };
}

const selectOwnShifts = definePreparedQuery((database) =>
  database
    .select({ id: shifts.id, start: shifts.start, end: shifts.end, status: shifts.status })
    .from(shifts)
    .where(
      and(
        isAnyOf(shifts.id, sql.placeholder('shiftIds')),
        eq(shifts.employeeId, sql.placeholder('employeeId')),
      ),
    )
    .prepare('select_own_shifts'),
);

/** Returns the shifts of `employeeId` that `events` name. */
export async function listOwnShifts(
  database: Database,
  employeeId: string,
  events: Pick<ClockEvent, 'shiftId'>[],
): Promise<Pick<ShiftRow, 'id' | 'start' | 'end' | 'status'>[]> {
  const shiftIds = compact(events.map((event) => event.shiftId));
  if (shiftIds.length === 0) return [];
  return selectOwnShifts(database).execute({ employeeId, shiftIds });
}

const insertEventRows = definePreparedQuery((database) =>
  database
    .insert(clockEvents)
    .select(selectJsonRows(clockEvents, sql.placeholder('rowsJson')))
    .prepare('insert_clock_events'),
);

export async function insertClockEvents(
  transaction: Database,
  events: ClockEvent[],
  receivedAt: Date,
): Promise<void> {
  const rows = events.map((event) => ({
    ...event,
    receivedAt: receivedAt.toISOString(),
    isExported: false,
  }));
  await insertEventRows(transaction).execute({ rowsJson: JSON.stringify(rows) });
}
