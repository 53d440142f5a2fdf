import { isIncomingMessage } from '@shiftlark/domain/messageDirection';
import { formatFullName } from '@shiftlark/domain/personName';
import type { Message } from '@shiftlark/domain/schemas/message';
import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { MessageBubble, type MessageFootnote } from './MessageBubble';

export function SentMessageBubble({ message }: { message: Message }): ReactNode {
  const { body, sender, senderId, threadEmployeeId, readAt } = message;
  const { employeeId } = useSession();
  const time = useBusinessTime().formatTime(message.sentAt);

  const isFromOtherManager = senderId !== threadEmployeeId && senderId !== employeeId;
  const senderName = isFromOtherManager ? formatFullName(sender) : undefined;
  if (isIncomingMessage(message, employeeId)) {
    return (
      <MessageBubble
        isIncoming
        body={body}
        senderName={senderName}
        footnote={{ text: time, tone: 'neutral' }}
      />
    );
  }

  const footnote: MessageFootnote =
    readAt === null
      ? { text: `${time} · Sent`, tone: 'neutral', icon: 'check' }
      : { text: `${time} · Read`, tone: 'primary', icon: 'check-all' };
  return <MessageBubble tone="primary" body={body} senderName={senderName} footnote={footnote} />;
}
