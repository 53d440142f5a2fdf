import { messageSchema } from '@shiftlark/domain/schemas/message';

import type { Session } from '../session/Session';
import { messageQueryKeys } from './messageQueryKeys';
import { getMessageQueue } from './messageQueue';
import { cacheSentMessage } from './threadCache';

/**
 * Sends the queued messages in order, and rejects at the first that gets no answer. It reads the queue
 * again before each, so that a message deleted in the meantime is not sent.
 */
export async function sendMessages(session: Session): Promise<void> {
  const { queryClient } = session;
  const queue = getMessageQueue(session);

  while (true) {
    const [body] = await queue.listPendingBodies();
    if (!body) return;

    const message = await queue.sendRequest(body, messageSchema);
    if (message) {
      cacheSentMessage(queryClient, message);
      void queryClient.invalidateQueries({ queryKey: messageQueryKeys.threads });
    }
    await queryClient.invalidateQueries({ queryKey: messageQueryKeys.queue });
  }
}
