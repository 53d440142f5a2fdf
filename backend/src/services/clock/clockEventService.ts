import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';
import type { EmployeeRangeQuery, Page } from '@shiftlark/domain/schemas/common';
import { and, between, eq, max } from 'drizzle-orm';

import { clockEvents, isAwaitingManager } from '../../models/clockEvents';
import { getAccessibleEmployee } from '../accounts/employeeService';
import type { EmployeeContext } from '../context';
import { defineKeyset } from '../pagination';

const clockEventKeyset = defineKeyset({
  columns: { at: clockEvents.at, sequenceNumber: clockEvents.sequenceNumber, id: clockEvents.id },
  schema: clockEventSchema.pick({ at: true, sequenceNumber: true, id: true }),
});

/** Lists accepted and rejected events by their work period's date, so none is cut at midnight. */
export async function listClockEvents(
  context: EmployeeContext,
  query: EmployeeRangeQuery,
): Promise<Page<ClockEvent>> {
  const employee = await getAccessibleEmployee(context, query.employeeId);
  const rows = await context.database
    .select()
    .from(clockEvents)
    .where(
      and(
        eq(clockEvents.employeeId, employee.id),
        between(clockEvents.date, query.from, query.to),
        clockEventKeyset.isAfterCursor(query.cursor),
      ),
    )
    .orderBy(...clockEventKeyset.orderBy)
    .limit(clockEventKeyset.limit);
  return clockEventKeyset.buildPage(rows);
}

/** Lists the events on the date of the caller's latest work period, however old it is. */
export async function listLatestClockEvents({
  database,
  employee,
}: EmployeeContext): Promise<Page<ClockEvent>> {
  const isOwnEvent = eq(clockEvents.employeeId, employee.id);
  const latestDate = database
    .select({ date: max(clockEvents.date) })
    .from(clockEvents)
    .where(and(isOwnEvent, eq(clockEvents.syncState, 'synced')));
  const items = await database
    .select()
    .from(clockEvents)
    .where(and(isOwnEvent, eq(clockEvents.date, latestDate)))
    .orderBy(...clockEventKeyset.orderBy);
  return { items, nextCursor: null };
}

export async function listRejectedClockEvents({
  database,
  employee,
}: EmployeeContext): Promise<Page<ClockEvent>> {
  const items = await database
    .select()
    .from(clockEvents)
    .where(
      and(
        eq(clockEvents.employeeId, employee.id),
        isAwaitingManager(clockEvents),
        eq(clockEvents.syncState, 'rejected'),
      ),
    )
    .orderBy(...clockEventKeyset.orderBy);
  return { items, nextCursor: null };
}
