import { useIsFocused } from '@react-navigation/native';
import type { PersonName } from '@shiftlark/domain/personName';
import {
  isIncomingMessage,
  type Message,
  messageRecipientsSchema,
  type MessageThread,
} from '@shiftlark/domain/schemas/message';
import {
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useSession } from '../contexts/SessionContext';
import {
  buildThreadQueryOptions,
  downloadThreadPage,
  dropOlderPages,
} from '../services/messageSync';
import { buildPagedQueryOptions } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { useObservableValue } from './useObservableValue';
import { useUpdatePolling } from './useSync';

const OPEN_THREAD_POLL_INTERVAL_MS = 3000;

/** Each poll sets the count. */
export function useUnreadMessageCount(): number {
  return useQuery<number>({ queryKey: queryKeys.unreadMessageCount, queryFn: skipToken }).data ?? 0;
}

export function useMessageThreads(): UseInfiniteQueryResult<MessageThread[]> {
  const session = useSession();
  return useInfiniteQuery(
    buildPagedQueryOptions([...queryKeys.messageThreads, 'list'], (cursor) =>
      downloadThreadPage(session, cursor),
    ),
  );
}

/** The messages that the server holds, newest first. They stay current while the thread is open. */
export function useThreadMessages(threadEmployeeId: string): UseInfiniteQueryResult<Message[]> {
  const { api, queryClient } = useSession();
  useUpdatePolling(OPEN_THREAD_POLL_INTERVAL_MS);
  useEffect(() => {
    return () => dropOlderPages(queryClient, threadEmployeeId);
  }, [queryClient, threadEmployeeId]);

  return useInfiniteQuery({
    ...buildThreadQueryOptions(api, threadEmployeeId),
    refetchOnMount: 'always',
  });
}

/** The managers who can read the thread. Undefined until downloaded, and for another employee's. */
export function useThreadManagers(threadEmployeeId: string): PersonName[] | undefined {
  const { api, employeeId } = useSession();
  const isOwnThread = threadEmployeeId === employeeId;
  const { data } = useQuery({
    queryKey: queryKeys.threadManagers,
    queryFn: () => api.get('/messages/recipient-count', messageRecipientsSchema),
    enabled: isOwnThread,
  });
  return isOwnThread ? data?.recipients : undefined;
}

/** Marks incoming messages as read while the newest is on screen. Each fetch retries a failure. */
export function useReadMarks(
  { data: messages, dataUpdatedAt }: UseInfiniteQueryResult<Message[]>,
  isScrolledUp: boolean,
): { hasUnreadMessages: boolean } {
  const { api, employeeId, services, updatePoller } = useSession();
  const isFocused = useIsFocused();
  const isForeground = useObservableValue(services.isForeground);
  const { mutate: markRead } = useMutation({
    mutationFn: (messageId: string) => api.post(`/messages/${messageId}/read`, z.undefined()),
    onSuccess: () => updatePoller.pollIfActive(),
  });

  const newestUnreadId = messages?.find(
    (message) => message.readAt === null && isIncomingMessage(message, employeeId),
  )?.id;
  const isNewestVisible = isFocused && isForeground && !isScrolledUp;
  useEffect(() => {
    if (newestUnreadId && isNewestVisible) markRead(newestUnreadId);
  }, [newestUnreadId, isNewestVisible, dataUpdatedAt, markRead]);
  return { hasUnreadMessages: newestUnreadId !== undefined };
}
