import { type DetailChange, detailChangeSchema } from '@shiftlark/domain/schemas/detailChange';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { PROFILE_QUERY_KEY } from '../session/useProfile';

export const LATEST_DETAIL_CHANGE_KEY = ['details', 'latestChange'];

/** The employee's most recent detail change, or null when they have made none. */
export function useLatestDetailChange(): UseQueryResult<DetailChange | null> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: LATEST_DETAIL_CHANGE_KEY,
    queryFn: async () => {
      const { items } = await api.getPage('/detail-changes', detailChangeSchema);
      const latestChange = items[0] ?? null;
      // "Change accepted" must not appear above the old values.
      if (latestChange?.status === 'accepted')
        await queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
      return latestChange;
    },
  });
}
