import { mergeClockEvents } from '@shiftlark/domain/clock/clockState';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';

import { useLatestClockEvents } from './useLatestClockEvents';
import { useLocalClockEvents } from './useLocalClockEvents';

const NO_EVENTS: ClockEvent[] = [];

const mergesByLocalEvents = new WeakMap<
  ClockEvent[],
  { serverEvents: ClockEvent[]; mergedEvents: ClockEvent[] }
>();

/** Memoized across components, unlike `useMemo`: a press renders six that need the same merge. */
function getMergedEvents(serverEvents: ClockEvent[], localEvents: ClockEvent[]): ClockEvent[] {
  const cachedMerge = mergesByLocalEvents.get(localEvents);
  if (cachedMerge?.serverEvents === serverEvents) return cachedMerge.mergedEvents;

  const mergedEvents = mergeClockEvents(serverEvents, localEvents);
  mergesByLocalEvents.set(localEvents, { serverEvents, mergedEvents });
  return mergedEvents;
}

/** This phone's events merged with the server's latest, in order. The clock state derives from them. */
export function useRecentClockEvents(): ClockEvent[] {
  const { data: serverEvents = NO_EVENTS } = useLatestClockEvents();
  const { data: localEvents = NO_EVENTS } = useLocalClockEvents();
  return getMergedEvents(serverEvents, localEvents);
}
