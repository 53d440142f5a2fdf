import { randomUUID } from 'node:crypto';

import { requireSuccess } from '../../../dev/harness/apiClient';

export function postMessage(sender, overrides = {}) {
  return sender.post('/messages', { id: randomUUID(), body: 'Can I swap Friday?', ...overrides });
}

/** Sends to the thread of `threadEmployee`, and returns the message. */
export function sendMessage(sender, threadEmployee = sender, body = 'Can I swap Friday?') {
  return requireSuccess(postMessage(sender, { threadEmployeeId: threadEmployee.id, body }));
}

export async function listMessages(employee) {
  const { items } = await requireSuccess(employee.get('/messages'));
  return items;
}
