import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';
import { fetchLatestClockEvents } from '../../services/clock/fetchLatestClockEvents';

/** The server's latest work period, from which a fresh install or a second phone learns the state. */
export function useLatestClockEvents(): UseQueryResult<ClockEvent[]> {
  const session = useSession();
  return useQuery({
    queryKey: clockQueryKeys.latestEvents,
    queryFn: () => fetchLatestClockEvents(session),
  });
}
