import { type Shift, shiftSchema } from '@shiftlark/domain/schemas/shift';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { maxBy } from 'es-toolkit/array';

import { useSession } from '../../contexts/SessionContext';
import type { DownloadedRoster } from '../../services/roster/fetchRoster';
import { rosterQueryKeys } from './rosterQueryKeys';

interface CachedShift {
  shift: Shift;
  updatedAt: number;
}

/** Returns the most recently downloaded copy of a shift in any cached list. */
function findCachedShift(queryClient: QueryClient, shiftId: string): CachedShift | undefined {
  const lists = [
    ...queryClient.getQueriesData<Shift[]>({ queryKey: rosterQueryKeys.changedShifts }),
    ...queryClient
      .getQueriesData<DownloadedRoster>({ queryKey: rosterQueryKeys.downloads })
      .map(([queryKey, roster]) => [queryKey, roster?.shifts] as const),
  ];
  const copies = lists.flatMap(([queryKey, shifts]) => {
    const shift = shifts?.find(({ id }) => id === shiftId);
    const state = queryClient.getQueryState(queryKey);
    return shift && state ? { shift, updatedAt: state.dataUpdatedAt } : [];
  });
  return maxBy(copies, (copy) => copy.updatedAt);
}

/** Opens from the cached lists. It keeps no copy of its own, which could fall behind theirs. */
export function useShift(shiftId: string): UseQueryResult<Shift> {
  const { api, queryClient } = useSession();
  const cachedShift = findCachedShift(queryClient, shiftId);
  return useQuery({
    queryKey: rosterQueryKeys.getShift(shiftId),
    queryFn: () => api.get(`/shifts/${shiftId}`, shiftSchema),
    initialData: cachedShift?.shift,
    initialDataUpdatedAt: cachedShift?.updatedAt,
    refetchOnMount: 'always',
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
