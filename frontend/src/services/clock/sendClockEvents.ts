import { mergeClockEvents } from '@shiftlark/domain/clockState';
import {
  type ClockEvent,
  clockEventInputSchema,
  MAX_BATCH_EVENT_COUNT,
  syncResponseSchema,
  type SyncResult,
} from '@shiftlark/domain/schemas/clockEvent';
import { selectSyncBatch } from '@shiftlark/domain/syncBatch';
import { difference, keyBy } from 'es-toolkit/array';

import type { Session } from '../session/Session';
import { clockQueryKeys } from './clockQueryKeys';

/** Puts new rejections on Home at once, even if the refetch that follows fails. */
function cacheRejectedEvents(session: Session, batch: ClockEvent[], results: SyncResult[]): void {
  const resultsById = keyBy(results, (result) => result.id);
  const rejectedEvents = batch
    .map((event) => ({ ...event, ...resultsById[event.id] }))
    .filter((event) => event.syncState === 'rejected');
  session.queryClient.setQueryData<ClockEvent[]>(
    clockQueryKeys.rejectedEvents,
    (cachedEvents = []) => mergeClockEvents(cachedEvents, rejectedEvents),
  );
}

async function sendBatch(session: Session, batch: ClockEvent[]): Promise<void> {
  const { results } = await session.api.post('/clock-events', syncResponseSchema, {
    deviceId: await session.storage.getDeviceId(),
    deviceSentAt: session.services.getCurrentTime().toISOString(),
    events: batch.map((event) => clockEventInputSchema.parse(event)),
  });
  await session.clockQueue.saveSyncResults(results);
  cacheRejectedEvents(session, batch, results);
  void session.queryClient.invalidateQueries({ queryKey: clockQueryKeys.all });
}

/** Sends the queued events in time order. Rejects at the first batch that gets no results. */
export async function sendClockEvents(session: Session): Promise<void> {
  let unsentEvents = await session.clockQueue.listSendableEvents();
  while (unsentEvents.length > 0) {
    const batch = selectSyncBatch(unsentEvents, MAX_BATCH_EVENT_COUNT);
    await sendBatch(session, batch);
    unsentEvents = difference(unsentEvents, batch);
  }
}
