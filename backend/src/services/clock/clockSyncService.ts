import { randomUUID } from 'node:crypto';

import { addCalendarDays, type DateRange } from '@shiftlark/domain/businessDate';
import { evaluateBatch } from '@shiftlark/domain/clock/batchEvaluation';
import { getDefaultBreakPolicy } from '@shiftlark/domain/hours/defaultBreak';
import { calculateTimesheetUpdates } from '@shiftlark/domain/hours/timesheetUpdates';
import {
  type ClockEvent,
  type ClockEventBatch,
  MISSING_EVENTS_ERROR_CODE,
  type SyncResponse,
  type SyncResult,
} from '@shiftlark/domain/schemas/clockEvent';
import { findWorkSite } from '@shiftlark/domain/workSite';
import { compact, differenceBy, uniqBy } from 'es-toolkit';

import type { Database } from '../../data/database';
import type { TimesheetRow } from '../../models/timesheets';
import type { EmployeeContext } from '../context';
import { ConflictError } from '../errors';
import { runWithEmployeeLock } from '../locks';
import { loadTimesheetSources } from '../timesheets/timesheetSources';
import { buildTimesheetRow } from '../timesheets/timesheetWrites';
import { insertClockEvents } from './clockEventWrites';
import { loadSyncState, type SyncState } from './clockSyncState';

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

/** Returns the rows to store for a `batch` of events that the server has not seen, rejected ones too. */
async function planWrites(
  transaction: Database,
  context: EmployeeContext,
  batch: ClockEventBatch,
  { acceptedEvents, ownShifts, latestCorrectionDate }: SyncState,
): Promise<{ newEvents: ClockEvent[]; timesheetRows: TimesheetRow[] }> {
  const { employee, business, now } = context;

  const evaluatedEvents = evaluateBatch(batch, { employee, business, now, acceptedEvents });
  const changedDates = new Set(evaluatedEvents.map((event) => event.date));
  const storedEvents = acceptedEvents.filter((event) => changedDates.has(event.date));
  const relatedEvents = [...storedEvents, ...evaluatedEvents];
  const rosteredShifts = ownShifts.filter((shift) => shift.status === 'rostered');
  const newEvents = evaluatedEvents.map((event) => ({
    deviceId: batch.deviceId,
    ...event,
    shiftId: ownShifts.find((shift) => shift.id === event.shiftId)?.id ?? null,
    workSite: findWorkSite(event, relatedEvents, rosteredShifts),
  }));
  const newAcceptedEvents = newEvents.filter((event) => event.syncState === 'synced');

  const scope = { employeeId: employee.id, timezone: business.timezone };
  const correctableRange = findCorrectableRange(newAcceptedEvents, latestCorrectionDate);
  const { corrections, shifts } = correctableRange
    ? await loadTimesheetSources(transaction, scope, correctableRange)
    : { corrections: [], shifts: rosteredShifts };
  const timesheetUpdates = calculateTimesheetUpdates({
    corrections,
    shifts,
    storedEvents,
    newEvents: newAcceptedEvents,
    policy: getDefaultBreakPolicy(employee, business),
    createId: randomUUID,
  });
  const autoBreakEvents = compact(timesheetUpdates.map((update) => update.autoBreakEvent));

  return {
    newEvents: [...newEvents, ...autoBreakEvents],
    timesheetRows: timesheetUpdates.map((update) => buildTimesheetRow(employee.id, update)),
  };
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
export async function syncClockEvents(
  context: EmployeeContext,
  batch: ClockEventBatch,
): Promise<SyncResponse> {
  const eventIds = batch.events.map((event) => event.id);
  if (eventIds.length === 0) return { results: [] };

  return runWithEmployeeLock(context, context.employee.id, async (transaction) => {
    const state = await loadSyncState(transaction, context, batch);
    // Without the missing events, a valid clock off would be rejected for good.
    if (batch.lastSyncedEventId && !state.hasLastSyncedEvent) {
      throw new ConflictError(
        MISSING_EVENTS_ERROR_CODE,
        `lastSyncedEventId (${batch.lastSyncedEventId}) is not stored; send its work period again`,
      );
    }

    const distinctEvents = uniqBy(batch.events, (event) => event.id);
    const events = differenceBy(distinctEvents, state.knownEvents, (event) => event.id);
    const { newEvents, timesheetRows } = await planWrites(
      transaction,
      context,
      { ...batch, events },
      state,
    );
    await insertClockEvents(transaction, newEvents, context.now, timesheetRows);

    const eventsById = new Map(
      [...state.knownEvents, ...newEvents].map((event) => [event.id, event]),
    );
    return {
      results: eventIds.map((id) => buildSyncResult(id, eventsById.get(id), context.employee.id)),
    };
  });
}
