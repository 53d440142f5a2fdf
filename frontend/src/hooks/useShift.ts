import { type Shift, shiftSchema } from '@shiftlark/domain/schemas/shift';
import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { maxBy } from 'es-toolkit/array/maxBy';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import type { DownloadedRoster } from '../services/rosterDownloads';
import { type AppMutation, useAppMutation } from './useAppMutation';

interface CachedShift {
  shift: Shift;
  updatedAt: number;
}

/** Returns the most recently downloaded copy of a shift in any cached list. */
function findCachedShift(queryClient: QueryClient, shiftId: string): CachedShift | undefined {
  const lists = [
    ...queryClient.getQueriesData<Shift[]>({ queryKey: queryKeys.changedShifts }),
    ...queryClient
      .getQueriesData<DownloadedRoster>({ queryKey: queryKeys.rosterDownloads })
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
    queryKey: [...queryKeys.shift, shiftId],
    queryFn: () => api.get(`/shifts/${shiftId}`, shiftSchema),
    initialData: cachedShift?.shift,
    initialDataUpdatedAt: cachedShift?.updatedAt,
    refetchOnMount: 'always',
    gcTime: 0,
  });
}

export function useOfferCover(shiftId: string): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.post(`/shifts/${shiftId}/cover-offer`, shiftSchema),
    invalidatedKey: queryKeys.roster,
    successMessage: 'Your team can request this shift now.',
    errorMessages: {
      shift_started: 'This shift has already started.',
      shift_not_rostered: 'You are no longer working this shift.',
    },
  });
}

export function useWithdrawCoverOffer(shiftId: string): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.post(`/shifts/${shiftId}/cover-offer/withdrawal`, shiftSchema),
    invalidatedKey: queryKeys.roster,
    successMessage: 'Offer withdrawn.',
    errorMessages: { shift_not_rostered: 'Not withdrawn: you are no longer working this shift.' },
  });
}
