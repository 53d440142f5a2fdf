import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
  useMemo,
} from 'react';

import { useCurrentClockEvents, useLocalClockEvents } from '../hooks/useClockEvents';
import { useRequiredContext } from './useRequiredContext';

interface RecentClockEvents {
  recentEvents: ClockEvent[];
  isQueueLoaded: boolean;
}

const ClockEventsContext = createContext<RecentClockEvents | null>(null);

export function ClockEventsProvider({ children }: PropsWithChildren): ReactNode {
  const recentEvents = useCurrentClockEvents();
  const isQueueLoaded = useLocalClockEvents().data !== undefined;
  const value = useMemo(() => ({ recentEvents, isQueueLoaded }), [recentEvents, isQueueLoaded]);
  return <ClockEventsContext value={useDeferredValue(value)}>{children}</ClockEventsContext>;
}

/** `useCurrentClockEvents`, deferred so that the clock card shows a press before anything else renders. */
export function useRecentClockEvents(): RecentClockEvents {
  return useRequiredContext(ClockEventsContext, 'ClockEventsProvider');
}
