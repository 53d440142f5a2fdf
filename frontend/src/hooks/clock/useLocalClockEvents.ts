import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';
import { LOCAL_QUERY_OPTIONS } from '../../services/queryClient';

export function useLocalClockEvents(): UseQueryResult<ClockEvent[]> {
  const { clockQueue } = useSession();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: clockQueryKeys.localEvents,
    queryFn: () => clockQueue.listEvents(),
  });
}

export function useUnsyncedEvents(): ClockEvent[] {
  const { data: localEvents = [] } = useLocalClockEvents();
  return localEvents.filter((event) => event.syncState === 'local');
}
