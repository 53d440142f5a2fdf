import { useIsMutating, useQuery } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { messageQueryKeys } from '../../services/messages/messageQueryKeys';
import type { MessageRequest } from '../../services/messages/sendMessages';
import { LOCAL_QUERY_OPTIONS } from '../../services/queryClient';

export const SEND_MUTATION_KEY = ['messages', 'send'];

export interface UnsentMessage extends MessageRequest {
  queuedAt: string;
  /** The sync engine retries a `failed` message by itself, but not a `refused` one. */
  status: 'sending' | 'failed' | 'refused';
}

/** The queued messages of every thread, oldest first. */
export function useUnsentMessages(): UnsentMessage[] {
  const { messageQueue } = useSession();
  const { data: requests = [] } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: messageQueryKeys.queue,
    queryFn: () => messageQueue.listRequests(),
  });
  const attemptStatus =
    useIsMutating({ mutationKey: SEND_MUTATION_KEY }) > 0 ? 'sending' : 'failed';

  return requests.map(({ body, queuedAt, refusalCode }) => ({
    ...body,
    queuedAt,
    status: refusalCode === null ? attemptStatus : 'refused',
  }));
}
