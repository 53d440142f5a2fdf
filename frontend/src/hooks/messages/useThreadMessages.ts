import { type Message, messageSchema } from '@shiftlark/domain/schemas/message';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../../contexts/SessionContext';
import { messageQueryKeys } from '../../services/messages/messageQueryKeys';
import { dropOlderPages } from '../../services/messages/threadCache';
import { buildPagedQueryOptions } from '../pagedQueryOptions';
import { useMessageSummary } from './useMessageSummary';

const OPEN_THREAD_POLL_INTERVAL_MS = 3000;

/** The messages that the server holds, newest first. They stay current while the thread is open. */
export function useThreadMessages(threadEmployeeId: string): UseInfiniteQueryResult<Message[]> {
  const { api, queryClient } = useSession();
  useMessageSummary(OPEN_THREAD_POLL_INTERVAL_MS);
  useEffect(() => {
    return () => dropOlderPages(queryClient, threadEmployeeId);
  }, [queryClient, threadEmployeeId]);

  return useInfiniteQuery({
    ...buildPagedQueryOptions(messageQueryKeys.thread(threadEmployeeId), (cursor) =>
      api.getPage('/messages', messageSchema, { threadEmployeeId, cursor }),
    ),
    refetchOnMount: 'always',
  });
}
