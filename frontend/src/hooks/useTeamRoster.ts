import type { DateRange } from '@shiftlark/domain/businessDate';
import { filterByLocation, type TeamRoster } from '@shiftlark/domain/roster/teamRoster';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import {
  fetchTeamRosterPage,
  fetchTeamRosterWindow,
  type TeamRosterWindow,
} from '../services/teamRosterDownloads';
import { useProfile } from './useProfile';

const RANGE_CACHE_TIME_MS = 5 * 60_000;

interface TeamRosterResult {
  query: UseQueryResult | UseInfiniteQueryResult;
  /** Can include other dates. Undefined until the first download. */
  roster: TeamRoster | undefined;
  hasNextPage: boolean;
}

/** The dates around today, kept for offline use. Fetches nothing for an employee. */
export function useTeamRosterWindow(): UseQueryResult<TeamRosterWindow> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.teamRosterWindow,
    queryFn: () => fetchTeamRosterWindow(api),
    enabled: useProfile().role === 'manager',
  });
}

/** Reads the window if it covers `range`, and otherwise fetches `range` page by page. */
export function useTeamRoster(range: DateRange, location: string | undefined): TeamRosterResult {
  const { api } = useSession();
  const windowQuery = useTeamRosterWindow();
  const { data: rosterWindow } = windowQuery;
  // Until `windowQuery` has data, its loading or error state applies to every range.
  const offlineRange = rosterWindow ? rosterWindow.offlineRange : range;
  const isInWindow =
    offlineRange !== null && offlineRange.from <= range.from && range.to <= offlineRange.to;
  const windowRoster = useMemo(
    () => (rosterWindow && location ? filterByLocation(rosterWindow, location) : rosterWindow),
    [rosterWindow, location],
  );

  const rangeQuery = useInfiniteQuery({
    queryKey: [...queryKeys.teamRosterRange, range, location],
    queryFn: ({ pageParam: cursor }) => fetchTeamRosterPage(api, { ...range, location, cursor }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }): TeamRoster => ({
      members: pages.flatMap((page) => page.members),
      uncoveredShifts: pages.flatMap((page) => page.uncoveredShifts),
    }),
    enabled: !isInWindow,
    gcTime: RANGE_CACHE_TIME_MS,
  });

  return isInWindow
    ? { query: windowQuery, roster: windowRoster, hasNextPage: false }
    : { query: rangeQuery, roster: rangeQuery.data, hasNextPage: rangeQuery.hasNextPage };
}
