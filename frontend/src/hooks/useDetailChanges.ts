import { type DetailChange, detailChangeSchema } from '@shiftlark/domain/schemas/detailChange';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';

/** The employee's most recent detail change, or null when they have made none. */
export function useLatestDetailChange(): UseQueryResult<DetailChange | null> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: queryKeys.latestDetailChange,
    queryFn: async () => {
      const { items } = await api.getPage('/detail-changes', detailChangeSchema);
      const latestChange = items[0] ?? null;
      // "Change accepted" must not appear above the old values.
      if (latestChange?.status === 'accepted')
        await queryClient.invalidateQueries({ queryKey: queryKeys.profile });
      return latestChange;
    },
  });
}

export function useRequestDetailChange(): AppMutation<DetailChange['fields']> {
  const { api, queryClient } = useSession();
  return useAppMutation({
    isForm: true,
    mutationFn: (fields) => api.post('/detail-changes', detailChangeSchema, { fields }),
    onSuccess: (change) => queryClient.setQueryData(queryKeys.latestDetailChange, change),
    invalidatedKey: queryKeys.latestDetailChange,
    successMessage: 'Change sent to your employer.',
    errorMessages: {
      detail_change_pending: 'Your employer already has a change from you. Go back to see it.',
    },
  });
}

export function useWithdrawDetailChange(id: string): AppMutation {
  const { api } = useSession();
  return useAppMutation({
    mutationFn: () => api.post(`/detail-changes/${id}/withdrawal`, detailChangeSchema),
    invalidatedKey: queryKeys.latestDetailChange,
    successMessage: 'Change withdrawn.',
    errorMessages: { already_decided: 'Not withdrawn: your employer has already decided.' },
  });
}

/** A dismissal is stored only on this phone, until sign-out. */
export function useChangeDismissal(id: string): {
  isDismissed: boolean;
  dismissChange: () => void;
} {
  const { queryClient } = useSession();
  const queryKey = queryKeys.dismissedDetailChangeId;
  const { data: dismissedId } = useQuery<string>({ queryKey, queryFn: skipToken });
  return {
    isDismissed: dismissedId === id,
    dismissChange: () => void queryClient.setQueryData(queryKey, id),
  };
}
