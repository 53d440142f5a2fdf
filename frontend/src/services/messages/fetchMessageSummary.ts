import { type MessageSummary, messageSummarySchema } from '@shiftlark/domain/schemas/message';

import type { Session } from '../session/Session';
import { messageQueryKeys } from './messageQueryKeys';

/** Also refetches the threads when the revision has changed, and any whose last fetch failed. */
export async function fetchMessageSummary({ api, queryClient }: Session): Promise<MessageSummary> {
  const summary = await api.get('/messages/summary', messageSummarySchema);
  const previousSummary = queryClient.getQueryData<MessageSummary>(messageQueryKeys.summary);
  const hasChanged = summary.revision !== previousSummary?.revision;
  void queryClient.invalidateQueries({
    queryKey: messageQueryKeys.threads,
    predicate: (query) => hasChanged || query.state.status === 'error',
  });
  return summary;
}
