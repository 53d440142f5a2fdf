import { type DateRange, isDateInRange } from '@shiftlark/domain/businessDate';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { type DownloadedRoster, fetchRoster } from '../../services/roster/fetchRoster';
import { rosterQueryKeys } from './rosterQueryKeys';
import { getWindowRange, useRosterWindow } from './useRosterWindow';

/** A roster that covers `week`: the window around today if it does, or else that week's own download. */
export function useRosterWeek(week: DateRange): UseQueryResult<DownloadedRoster> {
  const { api } = useSession();
  const { currentWeek } = useBusinessTime();
  const windowQuery = useRosterWindow();
  const windowRange = windowQuery.data?.range ?? getWindowRange(currentWeek);
  const isInWindow = isDateInRange(week.from, windowRange) && isDateInRange(week.to, windowRange);

  const weekQuery = useQuery({
    queryKey: rosterQueryKeys.getWeek(week.from),
    queryFn: () => fetchRoster(api, week),
    enabled: !isInWindow,
  });
  return isInWindow ? windowQuery : weekQuery;
}
