import {
  type ClockEvent,
  clockEventInputSchema,
  MAX_BATCH_EVENT_COUNT,
  syncResponseSchema,
} from '@shiftlark/domain/schemas/clockEvent';
import { selectSyncBatch } from '@shiftlark/domain/syncBatch';
import { difference } from 'es-toolkit/array';

import type { Session } from '../session/Session';
import { clockQueryKeys } from './clockQueryKeys';

async function sendBatch(session: Session, batch: ClockEvent[]): Promise<void> {
  const { results } = await session.api.post('/clock-events', syncResponseSchema, {
    deviceId: await session.storage.getDeviceId(),
    deviceSentAt: session.services.getCurrentTime().toISOString(),
    events: batch.map((event) => clockEventInputSchema.parse(event)),
  });
  await session.clockQueue.saveSyncResults(results);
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
