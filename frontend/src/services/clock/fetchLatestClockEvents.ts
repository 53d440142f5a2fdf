import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';

import type { ApiClient } from '../api/ApiClient';
import type { SyncEngine } from '../SyncEngine';
import type { ClockQueue } from './ClockQueue';

/**
 * Fetches the server's latest work period. If that precedes an event that the server has accepted from
 * this phone, the server was restored from a backup, and a sync starts to give it back what it lost.
 */
export async function fetchLatestClockEvents(
  api: ApiClient,
  clockQueue: ClockQueue,
  syncEngine: SyncEngine,
): Promise<ClockEvent[]> {
  // Read first, because the response may predate an event that syncs during the request.
  const lastSyncedEvent = await clockQueue.findLastSyncedEvent();
  const serverEvents = await api.getAllItems('/clock-events/latest', clockEventSchema);
  const acceptedEvents = serverEvents.filter((event) => event.syncState === 'synced');
  if (lastSyncedEvent && acceptedEvents.every((event) => event.at < lastSyncedEvent.at)) {
    await clockQueue.requeueWorkPeriod(lastSyncedEvent.shiftOnEventId);
    void syncEngine.requestSync();
  }
  return serverEvents;
}
