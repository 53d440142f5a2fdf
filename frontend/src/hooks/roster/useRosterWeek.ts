import { type DateRange, isDateInRange } from '@shiftlark/domain/businessDate';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { type DownloadedRoster, fetchRoster } from '../../services/roster/fetchRoster';
import { rosterQueryKeys } from './rosterQueryKeys';
import { getWindowRange, useRosterWindow } from './useRosterWindow';

/** A roster that covers `range`: the window around today if it does, or else the range's own download. */
function useRoster(
  range: DateRange,
  downloadOptions: UseQueryOptions<DownloadedRoster>,
): UseQueryResult<DownloadedRoster> {
  const { api } = useSession();
  const { currentWeek } = useBusinessTime();
  const windowQuery = useRosterWindow();
  const windowRange = windowQuery.data?.range ?? getWindowRange(currentWeek);
  const isInWindow = isDateInRange(range.from, windowRange) && isDateInRange(range.to, windowRange);

  const downloadQuery = useQuery({
    ...downloadOptions,
    queryFn: () => fetchRoster(api, range),
    enabled: !isInWindow,
  });
  return isInWindow ? windowQuery : downloadQuery;
}

/** A week that has been viewed stays available offline. */
export function useRosterWeek(week: DateRange): UseQueryResult<DownloadedRoster> {
  return useRoster(week, { queryKey: rosterQueryKeys.getWeek(week.from) });
}

/** For an arbitrary range, whose download is not kept. */
export function useRosterRange(range: DateRange): UseQueryResult<DownloadedRoster> {
  return useRoster(range, {
    queryKey: rosterQueryKeys.getRange(range),
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
