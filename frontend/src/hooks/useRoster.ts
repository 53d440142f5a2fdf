import {
  addCalendarDays,
  type DateRange,
  DAYS_PER_WEEK,
  isDateInRange,
} from '@shiftlark/domain/businessDate';
import { requestSchema } from '@shiftlark/domain/schemas/request';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { type DownloadedRoster, fetchRoster } from '../services/rosterDownloads';
import { type AppMutation, useAppMutation } from './useAppMutation';

const WEEKS_BACK = 2;
const WEEKS_AHEAD = 6;

function getWindowRange(currentWeek: DateRange): DateRange {
  return {
    from: addCalendarDays(currentWeek.from, -WEEKS_BACK * DAYS_PER_WEEK),
    to: addCalendarDays(currentWeek.to, WEEKS_AHEAD * DAYS_PER_WEEK),
  };
}

/** The weeks around today, kept for offline use. The key has no date, so it is valid after midnight. */
export function useRosterWindow(): UseQueryResult<DownloadedRoster> {
  const { api } = useSession();
  const { currentWeek } = useBusinessTime();
  return useQuery({
    queryKey: queryKeys.rosterWindow,
    queryFn: () => fetchRoster(api, getWindowRange(currentWeek)),
  });
}

/** The shifts of the weeks around today, without cancelled ones. Empty until the first download. */
export function useRosteredShifts(): Shift[] {
  const { data: roster } = useRosterWindow();
  return useMemo(
    () => roster?.shifts.filter((shift) => shift.status === 'rostered') ?? [],
    [roster],
  );
}

/** Returns the window query if the window covers `range`, otherwise a query for `range` alone. */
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
  return useRoster(week, { queryKey: [...queryKeys.rosterWeek, week.from] });
}

/** For an arbitrary range, whose download is not kept. */
export function useRosterRange(range: DateRange): UseQueryResult<DownloadedRoster> {
  return useRoster(range, { queryKey: [...queryKeys.rosterRange, range], gcTime: 0 });
}

export function useWithdrawRequest(
  path: '/shift-requests' | '/leave-requests',
  requestId: string,
): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.post(`${path}/${requestId}/withdrawal`, requestSchema),
    invalidatedKey: queryKeys.roster,
    successMessage: 'Request withdrawn.',
    errorMessages: { request_not_pending: 'Not withdrawn: this request has already been decided.' },
  });
}
