import { addCalendarDays } from '@shiftlark/domain/businessDate';
import { type Shift, shiftSchema } from '@shiftlark/domain/schemas/shift';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';

const DAYS_BACK = 7;
const DAYS_AHEAD = 60;

/** The shifts from a week ago onwards. The key holds no date, so the cache outlasts midnight. */
export function useUpcomingShifts(): UseQueryResult<Shift[]> {
  const { api } = useSession();
  const { today } = useBusinessTime();
  const range = {
    from: addCalendarDays(today, -DAYS_BACK),
    to: addCalendarDays(today, DAYS_AHEAD),
  };
  return useQuery({
    queryKey: ['roster', 'upcomingShifts'],
    queryFn: () => api.getAllItems('/shifts', shiftSchema, range),
  });
}
