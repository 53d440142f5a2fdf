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
