import { randomUUID } from 'node:crypto';

import { evaluateBatch } from '@shiftlark/domain/batchEvaluation';
import { addCalendarDays, type DateRange } from '@shiftlark/domain/businessDate';
import { getDefaultBreakPolicy } from '@shiftlark/domain/defaultBreak';
import type {
  ClockEvent,
  ClockEventBatch,
  SyncResponse,
  SyncResult,
} from '@shiftlark/domain/schemas/clockEvent';
import { calculateTimesheetUpdates } from '@shiftlark/domain/timesheetUpdates';
import { compact, differenceBy, keyBy, uniqBy } from 'es-toolkit';

import { type Database, runInTransaction } from '../../data/database';
import { lockEmployee } from '../accounts/employeeService';
import type { EmployeeContext } from '../context';
import { loadTimesheetSources } from '../timesheets/timesheetSources';
import { saveTimesheets } from '../timesheets/timesheetWrites';
import {
  findEventsByIds,
  insertClockEvents,
  listOwnShifts,
  loadHistoryAround,
} from './clockSyncQueries';

/** Returns the dates that `events` span if a correction can affect one of them, and otherwise null. */
function findCorrectableRange(
  events: ClockEvent[],
  latestCorrectionDate: string | null,
): DateRange | null {
  const dates = events.map((event) => event.date).toSorted();
  const [from, to] = [dates.at(0), dates.at(-1)];
  if (!from || !to || !latestCorrectionDate) return null;
  return from <= addCalendarDays(latestCorrectionDate, 1) ? { from, to } : null;
}

/** Stores a `batch` of events that the server has not seen, rejected ones too, and returns them. */
async function storeNewEvents(
  transaction: Database,
  context: EmployeeContext,
  batch: ClockEventBatch,
): Promise<ClockEvent[]> {
  if (batch.events.length === 0) return [];
  const { employee, business, now } = context;

  const { acceptedEvents, latestCorrectionDate } = await loadHistoryAround(
    transaction,
    context,
    batch.events,
  );
  const evaluatedEvents = evaluateBatch(batch, { employee, business, now, acceptedEvents });
  const changedDates = new Set(evaluatedEvents.map((event) => event.date));
  const storedEvents = acceptedEvents.filter((event) => changedDates.has(event.date));

  const ownShifts = await listOwnShifts(transaction, employee.id, [
    ...storedEvents,
    ...batch.events,
  ]);
  const newEvents = evaluatedEvents.map((event) => ({
    ...event,
    deviceId: batch.deviceId,
    shiftId: ownShifts.find((shift) => shift.id === event.shiftId)?.id ?? null,
  }));
  const newAcceptedEvents = newEvents.filter((event) => event.syncState === 'synced');

  const scope = { employeeId: employee.id, timezone: business.timezone };
  const correctableRange = findCorrectableRange(newAcceptedEvents, latestCorrectionDate);
  const sources = correctableRange
    ? await loadTimesheetSources(transaction, scope, correctableRange)
    : { corrections: [], shifts: ownShifts.filter((shift) => shift.status === 'rostered') };
  const timesheetUpdates = calculateTimesheetUpdates({
    ...sources,
    storedEvents,
    newEvents: newAcceptedEvents,
    policy: getDefaultBreakPolicy(employee, business),
    createId: randomUUID,
  });
  const autoBreakEvents = compact(timesheetUpdates.map((update) => update.autoBreakEvent));

  await insertClockEvents(transaction, [...newEvents, ...autoBreakEvents], now);
  await saveTimesheets(transaction, employee.id, timesheetUpdates);
  return newEvents;
}

function buildSyncResult(
  id: string,
  storedEvent: ClockEvent | undefined,
  callerId: string,
): SyncResult {
  const rejectionReason =
    storedEvent?.employeeId === callerId ? storedEvent.rejectionReason : 'id_conflict';
  return { id, syncState: rejectionReason ? 'rejected' : 'synced', rejectionReason };
}

/** Returns one result per event, in request order. A result is final: a retry gets it again. */
export function syncClockEvents(
  context: EmployeeContext,
  batch: ClockEventBatch,
): Promise<SyncResponse> {
  const eventIds = batch.events.map((event) => event.id);

  return runInTransaction(context.database, async (transaction) => {
    await lockEmployee(transaction, context.employee.id);

    const knownEvents = await findEventsByIds(transaction, eventIds);
    const distinctEvents = uniqBy(batch.events, (event) => event.id);
    const unknownEvents = differenceBy(distinctEvents, knownEvents, (event) => event.id);
    const newEvents = await storeNewEvents(transaction, context, {
      ...batch,
      events: unknownEvents,
    });

    const eventsById = keyBy([...knownEvents, ...newEvents], (event) => event.id);
    return {
      results: eventIds.map((id) => buildSyncResult(id, eventsById[id], context.employee.id)),
    };
  });
}
