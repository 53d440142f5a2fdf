import { type MessageThread, messageThreadSchema } from '@shiftlark/domain/schemas/message';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { messageQueryKeys } from '../../services/messages/messageQueryKeys';

export function useMessageThreads(): UseInfiniteQueryResult<MessageThread[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: messageQueryKeys.threadList,
    queryFn: ({ pageParam }) =>
      api.getPage('/message-threads', messageThreadSchema, { cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}
