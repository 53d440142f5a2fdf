import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import {
  type AvailableShifts,
  fetchAvailableShifts,
} from '../../services/roster/fetchAvailableShifts';
import { useCurrentTime } from '../useCurrentTime';
import { rosterQueryKeys } from './rosterQueryKeys';

/** A cached shift leaves the list when it starts, with or without a connection. */
export function useAvailableShifts(): UseQueryResult<AvailableShifts> {
  const { api } = useSession();
  const { today, timezone } = useBusinessTime();
  const now = useCurrentTime();
  return useQuery({
    queryKey: rosterQueryKeys.availableShifts,
    queryFn: () => fetchAvailableShifts(api, today, timezone),
    select: ({ shifts, latestRequests }) => ({
      shifts: shifts.filter((shift) => isShiftOpen(shift, now)),
      latestRequests: latestRequests.filter(({ shift }) => shift.end > now.toISOString()),
    }),
  });
}
