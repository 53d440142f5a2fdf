import type { HoursPolicy } from '@shiftlark/domain/hours/policy';
import { buildTimesheetDay } from '@shiftlark/domain/hours/timesheetDays';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { Correction } from '@shiftlark/domain/schemas/correction';
import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheet';
import {
  findWorkSite,
  measureSiteDistance,
  type ShiftWithWorkSite,
  type SiteDistance,
} from '@shiftlark/domain/workSite';
import type { QueryClient } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit/array/unionBy';

import { queryKeys } from '../queryKeys';
import type { Services } from '../Services';
import type { SyncEngine } from '../SyncEngine';
import { capturePosition, type LocationWarning } from './capturePosition';
import type { ClockQueue, Press } from './ClockQueue';

export type PressWarning = LocationWarning | 'out_of_order';

export interface RecordedPress {
  /** The last event that the press saved. */
  event: ClockEvent;
  /** False if another press was saved while this one awaited its position. */
  isLatest: boolean;
  /** The totals of the event's date, the press included. */
  dayTotals: TimesheetTotals;
  siteDistance: SiteDistance | null;
  warning: PressWarning | null;
}

interface PressDependencies {
  clockQueue: ClockQueue;
  queryClient: QueryClient;
  syncEngine: SyncEngine;
  services: Pick<Services, 'device' | 'isForeground' | 'location'>;
  reportError: (error: unknown) => void;
}

interface PressOptions {
  policy: HoursPolicy;
  corrections: Correction[];
  rosteredShifts: ShiftWithWorkSite[];
  explainPermission: () => Promise<unknown>;
}

function getCachedEvents(queryClient: QueryClient, queryKey: readonly string[]): ClockEvent[] {
  return queryClient.getQueryData<ClockEvent[]>(queryKey) ?? [];
}

/** Shows `committedEvents` without reading the whole queue again, and returns all local events. */
function cacheLocalEvents(queryClient: QueryClient, committedEvents: ClockEvent[]): ClockEvent[] {
  const cachedEvents = getCachedEvents(queryClient, queryKeys.localEvents);
  const localEvents = unionBy(committedEvents, cachedEvents, (event) => event.id).sort(
    (left, right) => left.sequenceNumber - right.sequenceNumber,
  );
  queryClient.setQueryData(queryKeys.localEvents, localEvents);
  return localEvents;
}

/** Attaches the position to `savedEvents`, which releases them for sync. Never rejects. */
async function locateEvents(
  { clockQueue, queryClient, services, reportError }: PressDependencies,
  savedEvents: ClockEvent[],
  options: { pressedAt: Date; explainPermission: () => Promise<unknown> },
): Promise<LocationWarning | null> {
  const { location, isForeground } = services;
  const { fix, warning } = await capturePosition({ ...options, location, isForeground });
  try {
    cacheLocalEvents(queryClient, await clockQueue.attachPosition(savedEvents, fix));
    return warning;
  } catch (error) {
    reportError(error);
    return 'unavailable';
  }
}

function measureEventDistance(
  queryClient: QueryClient,
  eventId: string,
  rosteredShifts: ShiftWithWorkSite[],
): SiteDistance | null {
  const events = [
    ...getCachedEvents(queryClient, queryKeys.localEvents),
    ...getCachedEvents(queryClient, queryKeys.latestEvents),
  ];
  const event = events.find(({ id }) => id === eventId);
  if (!event) return null;
  return measureSiteDistance({ ...event, workSite: findWorkSite(event, events, rosteredShifts) });
}

/**
 * Saves `press` and shows it before any prompt, fix or request; then attaches its position and starts
 * a sync. Resolves with null for an invalid press. Rejects only when the press was not saved.
 */
export async function recordPress(
  dependencies: PressDependencies,
  press: Press,
  { policy, corrections, rosteredShifts, explainPermission }: PressOptions,
): Promise<RecordedPress | null> {
  const { clockQueue, queryClient, services, syncEngine } = dependencies;
  const serverEvents = getCachedEvents(queryClient, queryKeys.latestEvents);
  const savedEvents = await clockQueue.savePress(press, serverEvents);
  const event = savedEvents.at(-1);
  if (!event) return null;
  services.device.playHaptic();
  const localEvents = cacheLocalEvents(queryClient, savedEvents);

  const locationWarning = await locateEvents(dependencies, savedEvents, {
    pressedAt: new Date(press.at),
    explainPermission,
  });
  void syncEngine.requestSync();

  const dayTotals = buildTimesheetDay(event.date, {
    serverTimesheets: [],
    serverEvents,
    localEvents,
    corrections,
    shifts: [],
    policy,
  });
  const isOutOfOrder = [...serverEvents, ...localEvents].some(
    (other) => other.syncState !== 'rejected' && other.at > event.at,
  );
  return {
    event,
    isLatest: getCachedEvents(queryClient, queryKeys.localEvents).every(
      ({ sequenceNumber }) => sequenceNumber <= event.sequenceNumber,
    ),
    dayTotals,
    siteDistance: measureEventDistance(queryClient, event.id, rosteredShifts),
    warning: isOutOfOrder ? 'out_of_order' : locationWarning,
  };
}
