import { useIsFocused } from '@react-navigation/native';
import { isIncomingMessage } from '@shiftlark/domain/messageDirection';
import type { Message } from '@shiftlark/domain/schemas/message';
import { type UseInfiniteQueryResult, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useSession } from '../../contexts/SessionContext';
import { messageQueryKeys } from '../../services/messages/messageQueryKeys';
import { useObservableValue } from '../useObservableValue';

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
    onSuccess: () => queryClient.invalidateQueries({ queryKey: messageQueryKeys.summary }),
  });

  const newestUnreadId = messages?.find(
    (message) => message.readAt === null && isIncomingMessage(message, employeeId),
  )?.id;
  useEffect(() => {
    if (newestUnreadId && isFocused && isForeground) markRead(newestUnreadId);
  }, [newestUnreadId, isFocused, isForeground, dataUpdatedAt, markRead]);
}
