import type { Page } from '@shiftlark/domain/schemas/common';
import { type Message, type MessageInput, messageSchema } from '@shiftlark/domain/schemas/message';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import type { RequestQueue } from './RequestQueue';

type ThreadData = InfiniteData<Page<Message>>;

const EMPTY_THREAD: ThreadData = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** Adds `message` to its cached thread, so a failed refetch does not hide a dequeued message. */
export function cacheSentMessage(queryClient: QueryClient, message: Message): void {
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
