import { randomUUID } from 'node:crypto';

import { messageInputSchema } from '@shiftlark/domain/schemas/message';
import { TEST_EMPLOYEE_ID } from '@shiftlark/domain/testing/clockEventBuilders';

import { buildPage } from '../../../dev/fakes/InMemoryServer';
import { TEST_BUSINESS_ID } from './profiles';

const MANAGER_ID = randomUUID();

/** An unread message from Grace Chen, a manager, in the signed-in employee's thread. */
export function buildMessage(overrides = {}) {
  return {
    id: randomUUID(),
    businessId: TEST_BUSINESS_ID,
    threadEmployeeId: TEST_EMPLOYEE_ID,
    sequenceNumber: 1,
    senderId: MANAGER_ID,
    sender: { firstName: 'Grace', lastName: 'Chen' },
    body: 'See you at nine',
    sentAt: new Date().toISOString(),
    readAt: null,
    groupMessageId: null,
    ...overrides,
  };
}

/** Serves `messages`, which are newest first, and adds each posted id to them once. */
export function addMessageRoutes(server, messages) {
  server.setHandler('GET /messages', ({ query }) =>
    buildPage(messages.filter((message) => message.threadEmployeeId === query.threadEmployeeId)),
  );
  server.setHandler('POST /messages', ({ body }) => {
    const message = buildMessage({ ...messageInputSchema.parse(body), senderId: TEST_EMPLOYEE_ID });
    if (!messages.some(({ id }) => id === message.id)) messages.unshift(message);
    return message;
  });
}

/** Serves one thread, whose only message is `thread.lastMessage`. */
export function addThreadRoutes(server, thread) {
  addMessageRoutes(server, [thread.lastMessage]);
  server.setItems('/message-threads', [thread]);
}
