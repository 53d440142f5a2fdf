import { mergeClockEvents } from '@shiftlark/domain/clockState';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { useMemo } from 'react';

import { useLatestClockEvents } from './useLatestClockEvents';
import { useLocalClockEvents } from './useLocalClockEvents';

/** This phone's events merged with the server's latest, in order. The clock state derives from them. */
export function useRecentClockEvents(): ClockEvent[] {
  const { data: serverEvents } = useLatestClockEvents();
  const { data: localEvents } = useLocalClockEvents();
  return useMemo(
    () => mergeClockEvents(serverEvents ?? [], localEvents ?? []),
    [serverEvents, localEvents],
  );
}
