import { randomUUID } from 'node:crypto';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { listItems } from './listItems';

export function postMessage(sender, overrides = {}) {
  return sender.post('/messages', { id: randomUUID(), body: 'Can I swap Friday?', ...overrides });
}

/** Sends to the thread of `threadEmployee`, and returns the message. */
export function sendMessage(sender, threadEmployee = sender, body = 'Can I swap Friday?') {
  return requireSuccess(postMessage(sender, { threadEmployeeId: threadEmployee.id, body }));
}

export function listMessages(employee) {
  return listItems(employee, '/messages');
}

export function markRead(caller, message) {
  return caller.post(`/messages/${message.id}/read`, {});
}

export async function getUnreadCount(caller) {
  const { unreadCount } = await requireSuccess(caller.get('/messages/summary'));
  return unreadCount;
}

export function buildGroupMessage(recipients, overrides = {}) {
  return {
    id: randomUUID(),
    body: 'Closed on Monday',
    audience: { kind: 'location', location: 'Harbour St' },
    recipientIds: recipients.map(({ id }) => id),
    ...overrides,
  };
}

export function postGroupMessage(manager, recipients, overrides = {}) {
  return manager.post('/group-messages', buildGroupMessage(recipients, overrides));
}

export function sendGroupMessage(manager, recipients, overrides = {}) {
  return requireSuccess(postGroupMessage(manager, recipients, overrides));
}
