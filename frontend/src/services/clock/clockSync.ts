import { mergeClockEvents } from '@shiftlark/domain/clock/clockState';
import { selectSyncBatch } from '@shiftlark/domain/clock/syncBatch';
import {
  type ClockEvent,
  clockEventInputSchema,
  clockEventSchema,
  MAX_BATCH_EVENT_COUNT,
  MISSING_EVENTS_ERROR_CODE,
  syncResponseSchema,
  type SyncResult,
} from '@shiftlark/domain/schemas/clockEvent';
import type { QueryClient } from '@tanstack/react-query';
import { difference } from 'es-toolkit/array/difference';
import { keyBy } from 'es-toolkit/array/keyBy';

import type { ApiClient } from '../api/ApiClient';
import { ApiResponseError } from '../api/apiErrors';
import { invalidateUnpolledQueries } from '../offline/offlineQueries';
import type { UpdatePoller } from '../offline/UpdatePoller';
import { queryKeys } from '../queryKeys';
import type { Services } from '../Services';
import type { SessionStorage } from '../session/SessionStorage';
import type { SyncEngine } from '../SyncEngine';
import type { ClockQueue } from './ClockQueue';

function isAfterAcceptedEvents(event: ClockEvent, serverEvents: ClockEvent[]): boolean {
  return serverEvents.every(({ syncState, at }) => syncState !== 'synced' || at < event.at);
}

/**
 * Fetches the server's latest work period. If that precedes an event that the server has accepted from
 * this phone, the server was restored from a backup, and a sync resends the missing events.
 */
export async function fetchLatestClockEvents(
  api: ApiClient,
  clockQueue: ClockQueue,
  syncEngine: SyncEngine,
): Promise<ClockEvent[]> {
  // Read first, because the response may predate an event that syncs during the request.
  const lastSyncedEvent = await clockQueue.findLastSyncedEvent();
  const serverEvents = await api.getAllItems('/clock-events/latest', clockEventSchema);
  if (lastSyncedEvent && isAfterAcceptedEvents(lastSyncedEvent, serverEvents)) {
    await clockQueue.requeueWorkPeriod(lastSyncedEvent.shiftOnEventId);
    void syncEngine.requestSync();
  }
  return serverEvents;
}

/**
 * Refetches the latest work period if it was downloaded before the last sync. A restore can return the
 * server to the revision of that download, and no poll would then report a change.
 */
export async function refetchOutdatedClockEvents(
  clockQueue: ClockQueue,
  queryClient: QueryClient,
): Promise<void> {
  const lastSyncedEvent = await clockQueue.findLastSyncedEvent();
  const cachedEvents = queryClient.getQueryData<ClockEvent[]>(queryKeys.latestEvents);
  if (lastSyncedEvent && cachedEvents && isAfterAcceptedEvents(lastSyncedEvent, cachedEvents))
    await queryClient.invalidateQueries({ queryKey: queryKeys.latestEvents });
}

interface ClockSyncDependencies {
  api: ApiClient;
  clockQueue: ClockQueue;
  queryClient: QueryClient;
  services: Pick<Services, 'getCurrentTime'>;
  storage: Pick<SessionStorage, 'getDeviceId'>;
  updatePoller: UpdatePoller;
}

/** Caches new rejections, so that Home shows them even if the refetch fails. */
function cacheRejectedEvents(
  queryClient: QueryClient,
  batch: ClockEvent[],
  results: SyncResult[],
): void {
  const resultsById = keyBy(results, (result) => result.id);
  const rejectedEvents = batch
    .map((event) => ({ ...event, ...resultsById[event.id] }))
    .filter((event) => event.syncState === 'rejected');
  queryClient.setQueryData<ClockEvent[]>(queryKeys.rejectedEvents, (cachedEvents = []) =>
    mergeClockEvents(cachedEvents, rejectedEvents),
  );
}

async function sendBatch(
  { api, clockQueue, queryClient, services, storage, updatePoller }: ClockSyncDependencies,
  batch: ClockEvent[],
  lastSyncedEventId: string | undefined,
): Promise<void> {
  const { results } = await api.post('/clock-events', syncResponseSchema, {
    deviceId: await storage.getDeviceId(),
    deviceSentAt: services.getCurrentTime().toISOString(),
    lastSyncedEventId,
    events: batch.map((event) => clockEventInputSchema.parse(event)),
  });
  await clockQueue.saveSyncResults(results);
  cacheRejectedEvents(queryClient, batch, results);
  invalidateUnpolledQueries(queryClient, { queryKey: queryKeys.clock });
  updatePoller.pollIfActive();
}

function isMissingEventsError(error: unknown): boolean {
  return error instanceof ApiResponseError && error.code === MISSING_EVENTS_ERROR_CODE;
}

/**
 * Sends the queued events in time order. Rejects at the first batch that gets no results. Work periods
 * that the server lacks are queued again, latest first, until it has `lastSyncedEventId`.
 */
export async function sendClockEvents(dependencies: ClockSyncDependencies): Promise<void> {
  const { clockQueue } = dependencies;
  let unsentEvents = await clockQueue.listSendableEvents();
  while (unsentEvents.length > 0) {
    const batch = selectSyncBatch(unsentEvents, MAX_BATCH_EVENT_COUNT);
    const lastSyncedEvent = await clockQueue.findLastSyncedEvent();
    try {
      await sendBatch(dependencies, batch, lastSyncedEvent?.id);
      unsentEvents = difference(unsentEvents, batch);
    } catch (error) {
      if (!lastSyncedEvent || !isMissingEventsError(error)) throw error;
      await clockQueue.requeueWorkPeriod(lastSyncedEvent.shiftOnEventId);
      unsentEvents = await clockQueue.listSendableEvents();
    }
  }
}
