import { randomUUID } from 'node:crypto';

import { evaluateBatch } from '@shiftlark/domain/clock/batchEvaluation';
import { getHoursPolicy } from '@shiftlark/domain/hours/policy';
import { listDueAutoBreakEvents } from '@shiftlark/domain/hours/timesheetUpdates';
import {
  type ClockEvent,
  type ClockEventBatch,
  MISSING_EVENTS_ERROR_CODE,
  type SyncResponse,
  type SyncResult,
} from '@shiftlark/domain/schemas/clockEvent';
import { findWorkSite } from '@shiftlark/domain/workSite';
import { differenceBy, uniq, uniqBy } from 'es-toolkit';

import { definePreparedQuery } from '../../data/database';
import type { EmployeeContext } from '../context';
import { ConflictError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { buildTimesheetUpsert, calculateTimesheetRows } from '../timesheets/timesheetWrites';
import { buildEventInsert, serializeEventRows } from './clockEventService';
import { loadSyncState, type SyncState } from './clockSyncState';

const writeEventsAndTimesheets = definePreparedQuery((database) => {
  const insertedEvents = database.$with('inserted_events').as(buildEventInsert(database));
  return buildTimesheetUpsert(database.with(insertedEvents)).prepare('write_events_and_timesheets');
});

function filterAcceptedEvents(events: ClockEvent[], employeeId: string): ClockEvent[] {
  return events.filter((event) => event.employeeId === employeeId && event.syncState === 'synced');
}

/** A database that was restored without a `shift_on` would reject its `shift_off` permanently. */
function assertLastSyncedEventStored(
  { lastSyncedEventId }: ClockEventBatch,
  { storedEvents }: SyncState,
): void {
  if (!lastSyncedEventId || storedEvents.some((event) => event.id === lastSyncedEventId)) return;
  throw new ConflictError(
    MISSING_EVENTS_ERROR_CODE,
    `lastSyncedEventId (${lastSyncedEventId}) is not stored; send its work period again`,
  );
}

/** Accepts or rejects each event of `batch` that is not stored, and resolves its shift and work site. */
function buildNewEvents(
  { employee, business, now }: EmployeeContext,
  batch: ClockEventBatch,
  { storedEvents, ownShifts }: SyncState,
): ClockEvent[] {
  const distinctEvents = uniqBy(batch.events, (event) => event.id);
  const events = differenceBy(distinctEvents, storedEvents, (event) => event.id);
  const acceptedEvents = filterAcceptedEvents(storedEvents, employee.id);
  const rosteredShifts = ownShifts.filter((shift) => shift.status === 'rostered');
  const evaluatedEvents = evaluateBatch(
    { ...batch, events },
    { employee, business, now, acceptedEvents, rosteredShifts },
  );

  const relatedEvents = [...acceptedEvents, ...evaluatedEvents];
  return evaluatedEvents.map((event) => ({
    ...event,
    deviceId: batch.deviceId,
    shiftId: ownShifts.find((shift) => shift.id === event.shiftId)?.id ?? null,
    workSite: findWorkSite(event, relatedEvents, rosteredShifts),
  }));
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

/** Returns one result per event, in request order. A retry returns the same results. */
export async function syncClockEvents(
  context: EmployeeContext,
  batch: ClockEventBatch,
): Promise<SyncResponse> {
  if (batch.events.length === 0) return { results: [] };
  const { employee, business, now } = context;
  const policy = getHoursPolicy(employee, business);

  return runWithEmployeeLock(context, employee.id, async (transaction) => {
    const state = await loadSyncState(transaction, context, batch);
    assertLastSyncedEventStored(batch, state);

    const newEvents = buildNewEvents(context, batch, state);
    const newAcceptedEvents = filterAcceptedEvents(newEvents, employee.id);
    const storedAcceptedEvents = filterAcceptedEvents(state.storedEvents, employee.id);
    const { corrections, shifts } = state;
    const autoBreakEvents = listDueAutoBreakEvents({
      storedEvents: storedAcceptedEvents,
      newEvents: newAcceptedEvents,
      corrections,
      policy,
      createId: randomUUID,
    });
    const acceptedEvents = [...storedAcceptedEvents, ...newAcceptedEvents, ...autoBreakEvents];
    const timesheetRows = calculateTimesheetRows(
      { employeeId: employee.id, acceptedEvents, corrections, shifts, policy },
      uniq(newAcceptedEvents.map((event) => event.date)),
    );

    await writeEventsAndTimesheets(transaction).execute({
      eventsJson: serializeEventRows([...newEvents, ...autoBreakEvents], now),
      timesheetsJson: JSON.stringify(timesheetRows),
    });

    const eventsById = new Map(
      [...state.storedEvents, ...newEvents].map((event) => [event.id, event]),
    );
    return {
      results: batch.events.map(({ id }) => buildSyncResult(id, eventsById.get(id), employee.id)),
    };
  });
}
