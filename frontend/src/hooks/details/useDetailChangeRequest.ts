import { type DetailChange, detailChangeSchema } from '@shiftlark/domain/schemas/detailChange';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { LATEST_DETAIL_CHANGE_KEY } from './useLatestDetailChange';

export function useDetailChangeRequest(): UseMutationResult<
  DetailChange,
  Error,
  DetailChange['fields']
> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (fields) => api.post('/detail-changes', detailChangeSchema, { fields }),
    onSuccess: (change) => queryClient.setQueryData(LATEST_DETAIL_CHANGE_KEY, change),
    // After an error too: a request whose response was lost may still have been stored.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: LATEST_DETAIL_CHANGE_KEY }),
  });
}
