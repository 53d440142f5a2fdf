import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';
import type { MessageRequest } from '../services/messageSync';
import { LOCAL_QUERY_OPTIONS } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';

const SEND_MUTATION_KEY = ['messages', 'send'];
const SENT_WARNING = 'Not deleted: that message has already been sent.';
const IN_FLIGHT_WARNING =
  'That message may already have been delivered. If so, it will show here as sent.';

export interface UnsentMessage extends MessageRequest {
  queuedAt: string;
  /** The sync engine retries a `failed` message by itself, but not a `rejected` one. */
  status: 'sending' | 'failed' | 'rejected';
}

/** The queued messages of every thread, oldest first. */
export function useUnsentMessages(): UnsentMessage[] {
  const { messageQueue } = useSession();
  const { data: requests = [] } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: queryKeys.queuedMessages,
    queryFn: () => messageQueue.listRequests(),
  });
  const attemptStatus =
    useIsMutating({ mutationKey: SEND_MUTATION_KEY }) > 0 ? 'sending' : 'failed';

  return requests.map(({ body, queuedAt, errorCode }) => ({
    ...body,
    queuedAt,
    status: errorCode === null ? attemptStatus : 'rejected',
  }));
}

interface MessageActions {
  /** Resolves once the message is saved on the phone. Sending continues in the background. */
  sendMessage: (threadEmployeeId: string, body: string) => Promise<void>;
  retryMessage: (message: UnsentMessage) => Promise<void>;
  /** Warns in a toast if the API may have stored the message. */
  deleteMessage: (message: UnsentMessage) => Promise<void>;
}

export function useMessageActions(): MessageActions {
  const { messageQueue, messageSyncEngine, queryClient, services } = useSession();
  const showToast = useToast();
  const { mutate: sendQueue } = useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: () => messageSyncEngine.requestSync(),
  });

  function reloadQueue(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.queuedMessages });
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
      // Queueing again clears `errorCode`, but also moves the message to the end of the queue.
      if (message.status === 'rejected') await queueAndSend(message);
      else sendQueue();
    },
    async deleteMessage({ id }) {
      const isCancelled = await messageQueue.cancelRequest(id);
      if (!isCancelled) {
        const wasQueued = await messageQueue.removeRequest(id);
        showToast({ tone: 'warning', message: wasQueued ? IN_FLIGHT_WARNING : SENT_WARNING });
      }
      await reloadQueue();
    },
  };
}

function appendPrefill(savedText: string, prefill: string): string {
  if (savedText.includes(prefill)) return savedText;
  return savedText === '' ? prefill : `${savedText}\n${prefill}`;
}

/**
 * The text of one thread's compose box. Stored in the query cache, which persists across a
 * restart and is cleared at sign-out. A bare `prefill` is not stored.
 */
export function useMessageDraft(
  threadEmployeeId: string,
  prefill = '',
): [string, (text: string) => void] {
  const queryClient = useQueryClient();
  const queryKey = [...queryKeys.messageDraft, threadEmployeeId];
  const [text, setText] = useState(() =>
    appendPrefill(queryClient.getQueryData<string>(queryKey) ?? '', prefill),
  );

  function saveText(newText: string): void {
    setText(newText);
    queryClient.setQueryData(queryKey, newText.trim() === prefill.trim() ? '' : newText);
  }
  return [text, saveText];
}
