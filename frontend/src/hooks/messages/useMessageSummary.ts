import type { MessageSummary } from '@shiftlark/domain/schemas/message';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { fetchMessageSummary } from '../../services/messages/fetchMessageSummary';
import { messageQueryKeys } from '../../services/messages/messageQueryKeys';

/** Polls in the foreground, so that messages and read marks arrive with notifications turned off. */
export function useMessageSummary(pollIntervalMs: number): MessageSummary | undefined {
  const session = useSession();
  return useQuery({
    queryKey: messageQueryKeys.summary,
    queryFn: () => fetchMessageSummary(session),
    refetchInterval: pollIntervalMs,
  }).data;
}
