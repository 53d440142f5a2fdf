import type { Page } from '@shiftlark/domain/schemas/common';
import {
  type Message,
  type MessageInput,
  messageSchema,
  type MessageThread,
  messageThreadSchema,
} from '@shiftlark/domain/schemas/message';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { ApiClient } from './api/ApiClient';
import { buildPagedQueryOptions, type PagedQueryOptions } from './queryClient';
import { queryKeys } from './queryKeys';
import type { RequestQueue } from './RequestQueue';

type ThreadData = InfiniteData<Page<Message>>;

const EMPTY_THREAD: ThreadData = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export function buildThreadQueryOptions(
  api: ApiClient,
  threadEmployeeId: string,
): PagedQueryOptions<Message> {
  return buildPagedQueryOptions([...queryKeys.messageThreads, threadEmployeeId], (cursor) =>
    api.getPage('/messages', messageSchema, { threadEmployeeId, cursor }),
  );
}

/**
 * Fetches a page of the thread list, and then each of its threads that is the employee's own, unread
 * or cached. A thread's failure fails the page, so that the list shows no message that its thread lacks.
 */
export async function downloadThreadPage(
  {
    api,
    employeeId,
    queryClient,
  }: { api: ApiClient; employeeId: string; queryClient: QueryClient },
  cursor: string | null,
): Promise<Page<MessageThread>> {
  function needsDownload({ employee, lastMessage, unreadCount }: MessageThread): boolean {
    const data = queryClient.getQueryData<ThreadData>([...queryKeys.messageThreads, employee.id]);
    if (!data) return employee.id === employeeId || unreadCount > 0;
    // Group messages can follow lastMessage.
    return !data.pages[0]?.items.some((message) => isEqual(message, lastMessage));
  }

  const page = await api.getPage('/message-threads', messageThreadSchema, { cursor });
  await Promise.all(
    page.items.filter(needsDownload).map(({ employee }) =>
      queryClient.fetchInfiniteQuery({
        ...buildThreadQueryOptions(api, employee.id),
        staleTime: 0,
      }),
    ),
  );
  return page;
}

/** Adds `message` to its cached thread, so a failed refetch does not hide a dequeued message. */
function cacheSentMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = [...queryKeys.messageThreads, message.threadEmployeeId];
  const { pages, pageParams } = queryClient.getQueryData<ThreadData>(queryKey) ?? EMPTY_THREAD;
  if (pages.some((page) => page.items.some((item) => item.id === message.id))) return;

  queryClient.setQueryData<ThreadData>(queryKey, {
    pages: pages.map((page, index) =>
      index === 0 ? { ...page, items: [message, ...page.items] } : page,
    ),
    pageParams,
  });
}

/** A refetch requests every cached page, so only an open thread keeps more than its newest. */
export function dropOlderPages(queryClient: QueryClient, threadEmployeeId: string): void {
  const queryKey = [...queryKeys.messageThreads, threadEmployeeId];
  queryClient.setQueryData<ThreadData>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}

export type MessageRequest = Required<MessageInput>;

/** Sends the queued messages in order, and rejects at the first that gets no response. */
export async function sendMessages(
  messageQueue: RequestQueue<MessageRequest>,
  queryClient: QueryClient,
): Promise<void> {
  for (const body of await messageQueue.listPendingBodies()) {
    const message = await messageQueue.sendRequest(body, messageSchema);
    if (message) {
      cacheSentMessage(queryClient, message);
      void queryClient.invalidateQueries({ queryKey: queryKeys.messageThreads });
    }
    await queryClient.invalidateQueries({ queryKey: queryKeys.queuedMessages });
  }
}
