import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';
import type { QueuedCorrection } from '../../services/corrections/correctionQueue';
import { LOCAL_QUERY_OPTIONS } from '../../services/queryClient';

/** The corrections on this phone that the server has not taken: unsent ones and refused ones. */
export function useQueuedCorrections(): QueuedCorrection[] {
  const { correctionQueue } = useSession();
  const { data = [] } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: clockQueryKeys.queuedCorrections,
    queryFn: () => correctionQueue.listRequests(),
  });
  return data;
}
