import { useIsFocused } from '@react-navigation/native';
import {
  isIncomingMessage,
  type Message,
  messageRecipientCountSchema,
  messageSchema,
  type MessageSummary,
  messageSummarySchema,
  type MessageThread,
  messageThreadSchema,
} from '@shiftlark/domain/schemas/message';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useSession } from '../contexts/SessionContext';
import { dropOlderPages } from '../services/messageSync';
import { buildPagedQueryOptions } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { useObservableValue } from './useObservableValue';

const UNREAD_COUNT_POLL_INTERVAL_MS = 10_000;
const OPEN_THREAD_POLL_INTERVAL_MS = 3000;

/** Polls in the foreground, so that messages and read marks arrive with notifications turned off. */
function useMessageSummary(pollIntervalMs: number): MessageSummary | undefined {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: queryKeys.messageSummary,
    queryFn: async () => {
      const summary = await api.get('/messages/summary', messageSummarySchema);
      const previousSummary = queryClient.getQueryData<MessageSummary>(queryKeys.messageSummary);
      const hasChanged = summary.revision !== previousSummary?.revision;
      void queryClient.invalidateQueries({
        queryKey: queryKeys.messageThreads,
        predicate: (query) => hasChanged || query.state.status === 'error',
      });
      return summary;
    },
    refetchInterval: pollIntervalMs,
  }).data;
}

export function useUnreadMessageCount(): number {
  return useMessageSummary(UNREAD_COUNT_POLL_INTERVAL_MS)?.unreadCount ?? 0;
}

export function useMessageThreads(): UseInfiniteQueryResult<MessageThread[]> {
  const { api } = useSession();
  return useInfiniteQuery(
    buildPagedQueryOptions([...queryKeys.messageThreads, 'list'], (cursor) =>
      api.getPage('/message-threads', messageThreadSchema, { cursor }),
    ),
  );
}

/** The messages that the server holds, newest first. They stay current while the thread is open. */
export function useThreadMessages(threadEmployeeId: string): UseInfiniteQueryResult<Message[]> {
  const { api, queryClient } = useSession();
  useMessageSummary(OPEN_THREAD_POLL_INTERVAL_MS);
  useEffect(() => {
    return () => dropOlderPages(queryClient, threadEmployeeId);
  }, [queryClient, threadEmployeeId]);

  return useInfiniteQuery({
    ...buildPagedQueryOptions([...queryKeys.messageThreads, threadEmployeeId], (cursor) =>
      api.getPage('/messages', messageSchema, { threadEmployeeId, cursor }),
    ),
    refetchOnMount: 'always',
  });
}

/** Whether nobody would receive a message in this thread, as in the only manager's own. */
export function useHasNoRecipient(threadEmployeeId: string): boolean {
  const { api, employeeId } = useSession();
  const isOwnThread = threadEmployeeId === employeeId;
  const { data } = useQuery({
    queryKey: queryKeys.messageRecipientCount,
    queryFn: () => api.get('/messages/recipient-count', messageRecipientCountSchema),
    enabled: isOwnThread,
  });
  return isOwnThread && data?.recipientCount === 0;
}

/** Marks a thread's incoming messages as read while it is on screen. Each fetch retries a failure. */
export function useReadMarks({
  data: messages,
  dataUpdatedAt,
}: UseInfiniteQueryResult<Message[]>): void {
  const { api, employeeId, queryClient, services } = useSession();
  const isFocused = useIsFocused();
  const isForeground = useObservableValue(services.isForeground);
  const { mutate: markRead } = useMutation({
    mutationFn: (messageId: string) => api.post(`/messages/${messageId}/read`, z.undefined()),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.messageSummary }),
  });

  const newestUnreadId = messages?.find(
    (message) => message.readAt === null && isIncomingMessage(message, employeeId),
  )?.id;
  useEffect(() => {
    if (newestUnreadId && isFocused && isForeground) markRead(newestUnreadId);
  }, [newestUnreadId, isFocused, isForeground, dataUpdatedAt, markRead]);
}
