import { type MessageInput, messageSchema } from '@shiftlark/domain/schemas/message';
import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import type { RequestQueue } from '../RequestQueue';
import { cacheSentMessage } from './threadCache';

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
