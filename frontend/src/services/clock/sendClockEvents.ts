import { mergeClockEvents } from '@shiftlark/domain/clock/clockState';
import { selectSyncBatch } from '@shiftlark/domain/clock/syncBatch';
import {
  type ClockEvent,
  clockEventInputSchema,
  MAX_BATCH_EVENT_COUNT,
  MISSING_EVENTS_ERROR_CODE,
  syncResponseSchema,
  type SyncResult,
} from '@shiftlark/domain/schemas/clockEvent';
import { difference, keyBy } from 'es-toolkit/array';

import { ApiResponseError } from '../api/apiErrors';
import { queryKeys } from '../queryKeys';
import type { Session } from '../session/Session';

/** Puts new rejections on Home at once, even if the refetch that follows fails. */
function cacheRejectedEvents(session: Session, batch: ClockEvent[], results: SyncResult[]): void {
  const resultsById = keyBy(results, (result) => result.id);
  const rejectedEvents = batch
    .map((event) => ({ ...event, ...resultsById[event.id] }))
    .filter((event) => event.syncState === 'rejected');
  session.queryClient.setQueryData<ClockEvent[]>(queryKeys.rejectedEvents, (cachedEvents = []) =>
    mergeClockEvents(cachedEvents, rejectedEvents),
  );
}

async function sendBatch(
  session: Session,
  batch: ClockEvent[],
  lastSyncedEventId: string | undefined,
): Promise<void> {
  const { results } = await session.api.post('/clock-events', syncResponseSchema, {
    deviceId: await session.storage.getDeviceId(),
    deviceSentAt: session.services.getCurrentTime().toISOString(),
    lastSyncedEventId,
    events: batch.map((event) => clockEventInputSchema.parse(event)),
  });
  await session.clockQueue.saveSyncResults(results);
  cacheRejectedEvents(session, batch, results);
  void session.queryClient.invalidateQueries({ queryKey: queryKeys.clock });
}

function isMissingEventsError(error: unknown): boolean {
  return error instanceof ApiResponseError && error.code === MISSING_EVENTS_ERROR_CODE;
}

/**
 * Sends the queued events in time order. Rejects at the first batch that gets no results. Work periods
 * that the server has lost join the queue, latest first, until it has the one before them.
 */
export async function sendClockEvents(session: Session): Promise<void> {
  const { clockQueue } = session;
  let unsentEvents = await clockQueue.listSendableEvents();
  while (unsentEvents.length > 0) {
    const batch = selectSyncBatch(unsentEvents, MAX_BATCH_EVENT_COUNT);
    const lastSyncedEvent = await clockQueue.findLastSyncedEvent();
    try {
      await sendBatch(session, batch, lastSyncedEvent?.id);
      unsentEvents = difference(unsentEvents, batch);
    } catch (error) {
      if (!lastSyncedEvent || !isMissingEventsError(error)) throw error;
      await clockQueue.requeueWorkPeriod(lastSyncedEvent.shiftOnEventId);
      unsentEvents = await clockQueue.listSendableEvents();
    }
  }
}
