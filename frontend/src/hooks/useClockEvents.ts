import { mergeClockEvents } from '@shiftlark/domain/clock/clockState';
import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useSession } from '../contexts/SessionContext';
import { fetchLatestClockEvents, refetchOutdatedClockEvents } from '../services/clock/clockSync';
import { LOCAL_QUERY_OPTIONS } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { useObservableValue } from './useObservableValue';

export function useLocalClockEvents(): UseQueryResult<ClockEvent[]> {
  const { clockQueue } = useSession();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: queryKeys.localEvents,
    queryFn: () => clockQueue.listEvents(),
  });
}

export function useUnsyncedEvents(): ClockEvent[] {
  const { data: localEvents = [] } = useLocalClockEvents();
  return localEvents.filter((event) => event.syncState === 'local');
}

/** The server's latest work period, which gives a fresh install or a second phone its clock state. */
function useLatestClockEvents(): UseQueryResult<ClockEvent[]> {
  const { api, clockQueue, syncEngine } = useSession();
  return useQuery({
    queryKey: queryKeys.latestEvents,
    queryFn: () => fetchLatestClockEvents(api, clockQueue, syncEngine),
  });
}

/** Checks the cached server events at start-up and on returning to the foreground. */
export function useOutdatedClockEventsRefetch(): void {
  const { clockQueue, queryClient, reportError, services } = useSession();
  const isForeground = useObservableValue(services.isForeground);
  useEffect(() => {
    if (isForeground) refetchOutdatedClockEvents(clockQueue, queryClient).catch(reportError);
  }, [clockQueue, isForeground, queryClient, reportError]);
}

/** False from sign-in until the server's events arrive, which each poll retries, or an event is queued. */
export function useIsClockStateKnown(): boolean {
  const { data: serverEvents } = useLatestClockEvents();
  return useUnsyncedEvents().length > 0 || serverEvents !== undefined;
}

const NO_EVENTS: ClockEvent[] = [];

/** This phone's events merged with the server's latest, in order. The source of the clock state. */
export function useCurrentClockEvents(): ClockEvent[] {
  const { data: serverEvents = NO_EVENTS } = useLatestClockEvents();
  const { data: localEvents = NO_EVENTS } = useLocalClockEvents();
  return useMemo(() => mergeClockEvents(serverEvents, localEvents), [serverEvents, localEvents]);
}

export interface RejectedEvent extends ClockEvent {
  /** The event's date, or today when a wrong phone clock put the event on a later one. */
  correctionDate: string;
}

/** The signed-in employee's rejected events that no manager has reviewed, in order. */
export function useRejectedEvents(): RejectedEvent[] {
  const { api } = useSession();
  const { today } = useBusinessTime();
  const { data: localEvents = [] } = useLocalClockEvents();
  const { data: serverEvents = [] } = useQuery({
    queryKey: queryKeys.rejectedEvents,
    queryFn: () => api.getAllItems('/clock-events/rejected', clockEventSchema),
  });
  // The server cannot store an event whose id is another employee's.
  const unstoredEvents = localEvents.filter((event) => event.rejectionReason === 'id_conflict');

  return mergeClockEvents(serverEvents, unstoredEvents).map((event) => ({
    ...event,
    correctionDate: event.date < today ? event.date : today,
  }));
}
