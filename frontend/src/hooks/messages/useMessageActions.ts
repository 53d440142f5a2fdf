import { useMutation } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { messageQueryKeys } from '../../services/messages/messageQueryKeys';
import type { MessageRequest } from '../../services/messages/sendMessages';
import { SEND_MUTATION_KEY, type UnsentMessage } from './useUnsentMessages';

const SENT_WARNING = 'Not deleted: that message has already been sent.';
const UNANSWERED_WARNING =
  'That message may already have been delivered. If so, it will show here as sent.';

interface MessageActions {
  /** Resolves once the message is saved on the phone. Sending goes on in the background. */
  sendMessage: (threadEmployeeId: string, body: string) => Promise<void>;
  retryMessage: (message: UnsentMessage) => Promise<void>;
  /** Warns in a toast when the API has the message, or may have it. */
  deleteMessage: (message: UnsentMessage) => Promise<void>;
}

export function useMessageActions(): MessageActions {
  const { messageQueue, queryClient, services, syncEngine } = useSession();
  const showToast = useToast();
  const { mutate: sendQueue } = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: () => syncEngine.requestSync(),
  });

  function reloadQueue(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: messageQueryKeys.queue });
  }

  async function queueAndSend({ id, threadEmployeeId, body }: MessageRequest): Promise<void> {
    await messageQueue.addRequest({ id, threadEmployeeId, body });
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
      const isCancelled = await messageQueue.cancelRequest(id);
      if (!isCancelled) {
        const wasQueued = await messageQueue.removeRequest(id);
        showToast({ tone: 'warning', message: wasQueued ? UNANSWERED_WARNING : SENT_WARNING });
      }
      await reloadQueue();
    },
  };
}
