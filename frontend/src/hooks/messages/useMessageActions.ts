import { useMutation } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { messageQueryKeys } from '../../services/messages/messageQueryKeys';
import { getMessageQueue, type MessageRequest } from '../../services/messages/messageQueue';
import { SEND_MUTATION_KEY, type UnsentMessage } from './useUnsentMessages';

interface MessageActions {
  /** Resolves once the message is saved on the phone. Sending goes on in the background. */
  sendMessage: (threadEmployeeId: string, body: string) => Promise<void>;
  retryMessage: (message: UnsentMessage) => Promise<void>;
  deleteMessage: (message: UnsentMessage) => Promise<void>;
}

export function useMessageActions(): MessageActions {
  const session = useSession();
  const { queryClient, services, syncEngine } = session;
  const queue = getMessageQueue(session);
  const { mutate: sendQueue } = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: () => syncEngine.requestSync(),
  });

  function reloadQueue(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: messageQueryKeys.queue });
  }

  async function queueAndSend({ id, threadEmployeeId, body }: MessageRequest): Promise<void> {
    await queue.addRequest({ id, threadEmployeeId, body });
    sendQueue();
    await reloadQueue();
  }

  return {
    sendMessage: (threadEmployeeId, body) =>
      queueAndSend({ id: services.createId(), threadEmployeeId, body }),
    async retryMessage(message) {
      // Queueing again clears a refusal, but also moves the message behind the others.
      if (message.status === 'refused') await queueAndSend(message);
      else sendQueue();
    },
    async deleteMessage({ id }) {
      await queue.removeRequest(id);
      await reloadQueue();
    },
  };
}
