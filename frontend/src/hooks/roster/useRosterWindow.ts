import { addCalendarDays, type DateRange, DAYS_PER_WEEK } from '@shiftlark/domain/businessDate';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { type DownloadedRoster, fetchRoster } from '../../services/roster/fetchRoster';
import { rosterQueryKeys } from './rosterQueryKeys';

const WEEKS_BACK = 2;
const WEEKS_AHEAD = 6;

export function getWindowRange(currentWeek: DateRange): DateRange {
  return {
    from: addCalendarDays(currentWeek.from, -WEEKS_BACK * DAYS_PER_WEEK),
    to: addCalendarDays(currentWeek.to, WEEKS_AHEAD * DAYS_PER_WEEK),
  };
}

/** The weeks around today, kept for offline use. The key holds no date, so the cache outlasts midnight. */
export function useRosterWindow(): UseQueryResult<DownloadedRoster> {
  const { api } = useSession();
  const { currentWeek } = useBusinessTime();
  return useQuery({
    queryKey: rosterQueryKeys.window,
    queryFn: () => fetchRoster(api, getWindowRange(currentWeek)),
  });
}
