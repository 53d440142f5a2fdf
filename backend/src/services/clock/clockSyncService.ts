import { randomUUID } from 'node:crypto';

import { evaluateBatch } from '@shiftlark/domain/batchEvaluation';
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
import { saveTimesheets } from '../timesheets/timesheetService';
import {
  findEventsByIds,
  insertClockEvents,
  listAcceptedEventsAround,
  listOwnShiftIds,
} from './clockSyncQueries';

/** Stores a `batch` of events that the server has not seen, rejected ones too, and returns them. */
async function storeNewEvents(
  transaction: Database,
  context: EmployeeContext,
  batch: ClockEventBatch,
): Promise<ClockEvent[]> {
  if (batch.events.length === 0) return [];
  const { employee, business, now } = context;

  const acceptedEvents = await listAcceptedEventsAround(transaction, context, batch.events);
  const ownShiftIds = await listOwnShiftIds(transaction, employee.id, batch.events);
  const newEvents = evaluateBatch(batch, { employee, business, now, acceptedEvents }).map(
    (event) => ({
      ...event,
      shiftId: ownShiftIds.find((shiftId) => shiftId === event.shiftId) ?? null,
    }),
  );

  const timesheetUpdates = calculateTimesheetUpdates({
    storedEvents: acceptedEvents,
    newEvents: newEvents.filter((event) => event.syncState === 'synced'),
    policy: getDefaultBreakPolicy(employee, business),
    createId: randomUUID,
  });
  const autoBreakEvents = compact(timesheetUpdates.map((update) => update.autoBreakEvent));

  const receivedAt = now.toISOString();
  await insertClockEvents(transaction, [
    ...newEvents.map((event) => ({ ...event, deviceId: batch.deviceId, receivedAt })),
    ...autoBreakEvents.map((event) => ({ ...event, deviceId: null, receivedAt })),
  ]);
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
