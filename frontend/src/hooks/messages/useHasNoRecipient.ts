import { messageRecipientCountSchema } from '@shiftlark/domain/schemas/message';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { messageQueryKeys } from '../../services/messages/messageQueryKeys';

/** Whether nobody would receive a message in this thread, as in the only manager's own. */
export function useHasNoRecipient(threadEmployeeId: string): boolean {
  const { api, employeeId } = useSession();
  const isOwnThread = threadEmployeeId === employeeId;
  const { data } = useQuery({
    queryKey: messageQueryKeys.recipientCount,
    queryFn: () => api.get('/messages/recipient-count', messageRecipientCountSchema),
    enabled: isOwnThread,
  });
  return isOwnThread && data?.recipientCount === 0;
}
