import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';
import type { EmployeeRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import { isOffSite } from '@shiftlark/domain/workSite';
import { and, between, desc, eq, gte, max, sql } from 'drizzle-orm';
import type { PgInsertBase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

import { selectJsonRows } from '../../data/bulkQueries';
import { type Database, definePagedQuery, definePreparedQuery } from '../../data/database';
import { buildPendingReviewCondition, clockEvents } from '../../models/clockEvents';
import { getAccessibleEmployee } from '../access/managerScope';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';

const clockEventKeyset = defineKeyset({
  columns: { at: clockEvents.at, sequenceNumber: clockEvents.sequenceNumber, id: clockEvents.id },
  schema: clockEventSchema.pick({ at: true, sequenceNumber: true, id: true }),
});

const OWN_EVENT_CONDITION = eq(clockEvents.employeeId, sql.placeholder('employeeId'));

const selectEventsInRange = definePagedQuery('select_clock_events', (database, cursor) =>
  database
    .select()
    .from(clockEvents)
    .where(
      and(
        OWN_EVENT_CONDITION,
        between(clockEvents.date, sql.placeholder('from'), sql.placeholder('to')),
        clockEventKeyset.buildCursorCondition(cursor),
      ),
    )
    .orderBy(...clockEventKeyset.orderBy)
    .limit(clockEventKeyset.limit),
);

/** Lists accepted and rejected events by their work period's date, so none is cut at midnight. */
export async function listClockEvents(
  context: EmployeeContext,
  { employeeId, from, to, cursor }: EmployeeRangeQuery,
): Promise<Page<ClockEvent>> {
  const employee = await getAccessibleEmployee(context, employeeId);
  const query = selectEventsInRange(context.database, cursor);
  return clockEventKeyset.buildPage(await query.execute({ employeeId: employee.id, from, to }));
}

const selectLatestEvents = definePreparedQuery((database) => {
  const isAccepted = and(OWN_EVENT_CONDITION, eq(clockEvents.syncState, 'synced'));
  const maxDate = database
    .select({ date: max(clockEvents.date) })
    .from(clockEvents)
    .where(isAccepted);
  // After a roster change, the latest work period can have an earlier date than the one before it.
  const latestDate = database
    .select({ date: clockEvents.date })
    .from(clockEvents)
    .where(and(isAccepted, gte(clockEvents.date, sql`${maxDate} - 2`)))
    .orderBy(desc(clockEvents.at), desc(clockEvents.date))
    .limit(1);
  return database
    .select()
    .from(clockEvents)
    .where(and(OWN_EVENT_CONDITION, eq(clockEvents.date, latestDate)))
    .orderBy(...clockEventKeyset.orderBy)
    .prepare('select_latest_clock_events');
});

/** Lists the events on the date of the caller's latest work period, however old it is. */
export async function listLatestClockEvents({
  database,
  employee,
}: EmployeeContext): Promise<Page<ClockEvent>> {
  const items = await selectLatestEvents(database).execute({ employeeId: employee.id });
  return { items, nextCursor: null };
}

const selectRejectedEvents = definePreparedQuery((database) =>
  database
    .select()
    .from(clockEvents)
    .where(
      and(
        OWN_EVENT_CONDITION,
        buildPendingReviewCondition(clockEvents),
        eq(clockEvents.syncState, 'rejected'),
      ),
    )
    .orderBy(...clockEventKeyset.orderBy)
    .prepare('select_rejected_clock_events'),
);

export function findUnresolvedRejections(
  database: Database,
  employeeId: string,
): Promise<ClockEvent[]> {
  return selectRejectedEvents(database).execute({ employeeId });
}

export async function listRejectedClockEvents({
  database,
  employee,
}: EmployeeContext): Promise<Page<ClockEvent>> {
  return { items: await findUnresolvedRejections(database, employee.id), nextCursor: null };
}

/** Inserts the `eventsJson` placeholder, whose value comes from `serializeEventRows`. */
export function buildEventInsert(
  database: Database,
): PgInsertBase<typeof clockEvents, PgQueryResultHKT> {
  return database
    .insert(clockEvents)
    .select(selectJsonRows(clockEvents, sql.placeholder('eventsJson')));
}

export function serializeEventRows(events: ClockEvent[], receivedAt: Date): string {
  const rows = events.map((event) => ({
    isManualEntry: false,
    maxPaidBreakMinutes: 0,
    ...event,
    isOffSite: isOffSite(event),
    receivedAt: receivedAt.toISOString(),
    isExported: false,
  }));
  return JSON.stringify(rows);
}

export async function insertClockEvents(
  transaction: Database,
  events: ClockEvent[],
  receivedAt: Date,
): Promise<void> {
  const eventsJson = serializeEventRows(events, receivedAt);
  await buildEventInsert(transaction).execute({ eventsJson });
}
