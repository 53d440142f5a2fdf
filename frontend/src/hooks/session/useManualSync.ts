import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { useProfileQuery } from './useProfile';

/** Sends the queue and refetches everything. Its data is whether the whole queue was sent. */
export function useManualSync(): UseMutationResult<boolean, Error, void> {
  const session = useSession();
  const { refetch: refetchProfile } = useProfileQuery();
  return useMutation({
    mutationFn: async () => {
      const isQueueSent = await session.synchronizeRecords();
      await Promise.all([
        session.queryClient.invalidateQueries(),
        // An empty queue makes no request, so the profile shows whether the API is reachable.
        refetchProfile({ cancelRefetch: false, throwOnError: true }),
      ]);
      return isQueueSent;
    },
  });
}
