import { type MessageThread, messageThreadSchema } from '@shiftlark/domain/schemas/message';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { messageQueryKeys } from '../../services/messages/messageQueryKeys';
import { buildPagedQueryOptions } from '../pagedQueryOptions';

export function useMessageThreads(): UseInfiniteQueryResult<MessageThread[]> {
  const { api } = useSession();
  return useInfiniteQuery(
    buildPagedQueryOptions(messageQueryKeys.threadList, (cursor) =>
      api.getPage('/message-threads', messageThreadSchema, { cursor }),
    ),
  );
}
