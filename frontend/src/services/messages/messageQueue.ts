import type { MessageInput } from '@shiftlark/domain/schemas/message';

import { RequestQueue } from '../RequestQueue';
import type { Session } from '../session/Session';

export type MessageRequest = Required<MessageInput>;

export function getMessageQueue(session: Session): RequestQueue<MessageRequest> {
  return new RequestQueue(session, '/messages');
}
