import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/fixtures';
import { listMessages, postMessage, sendMessage } from '../support/messageRequests';
import { listStoredNotifications } from '../support/notifications';

describe('POST /messages', () => {
  it("stores the trimmed body in the caller's own thread", async ({ employee }) => {
    await postMessage(employee, { body: ' <b>안녕</b> & "hi"\n' });

    expect(await listMessages(employee)).toMatchObject([
      {
        threadEmployeeId: employee.id,
        senderId: employee.id,
        body: '<b>안녕</b> & "hi"',
        readAt: null,
      },
    ]);
  });

  it('accepts 1,000 emoji', async ({ employee }) => {
    await postMessage(employee, { body: '😀'.repeat(1000) });

    expect(await listMessages(employee)).toMatchObject([{ body: '😀'.repeat(1000) }]);
  });

  it.for([
    ['1,001 emoji', '😀'.repeat(1001)],
    ['only white space', ' \n '],
    ['a NUL character', 'a\0b'],
  ])('rejects a body of %s', async ([, body], { employee }) => {
    const response = await postMessage(employee, { body });

    expect(response).toMatchObject({ status: 400, body: { details: [{ path: ['body'] }] } });
  });

  it('stores one message for concurrent requests with one id', async ({ employee }) => {
    const id = randomUUID();

    const responses = await Promise.all([
      postMessage(employee, { id }),
      postMessage(employee, { id }),
    ]);

    expect(responses).toMatchObject([{ body: { id } }, { body: { id } }]);
    expect(await listMessages(employee)).toHaveLength(1);
  });

  it('numbers concurrent messages consecutively', async ({ employee, manager }) => {
    await Promise.all([
      sendMessage(employee),
      sendMessage(manager, employee),
      sendMessage(employee),
    ]);

    const messages = await listMessages(employee);

    expect(messages.map((message) => message.sequenceNumber)).toEqual([3, 2, 1]);
  });

  it("returns 409 for the id of another sender's message", async ({ employee, colleague }) => {
    const { id } = await sendMessage(employee);

    const response = await postMessage(colleague, { id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });
});

describe('message notifications', () => {
  it('include the sender’s name and omit the body', async ({ api, employee, manager }) => {
    await sendMessage(employee);

    expect(await listStoredNotifications(api, manager, 'message')).toMatchObject([
      {
        title: 'New message',
        body: 'Priya Nair sent you a message.',
        target: { kind: 'message_thread', threadEmployeeId: employee.id },
      },
    ]);
  });

  it('are sent only to the employee for a reply', async ({ api, business, employee, manager }) => {
    const secondManager = await createTestEmployee(business, { role: 'manager' });

    await sendMessage(manager, employee);

    expect(await listStoredNotifications(api, employee, 'message')).toHaveLength(1);
    expect(await listStoredNotifications(api, secondManager, 'message')).toEqual([]);
  });

  it("are sent only to the other managers for a manager's own thread", async ({
    api,
    business,
    manager,
  }) => {
    const secondManager = await createTestEmployee(business, { role: 'manager' });

    await sendMessage(manager);

    expect(await listStoredNotifications(api, secondManager, 'message')).toHaveLength(1);
    expect(await listStoredNotifications(api, manager, 'message')).toEqual([]);
  });

  it('are not repeated by a retry', async ({ api, employee, manager }) => {
    const { id } = await sendMessage(employee);

    await postMessage(employee, { id });

    expect(await listStoredNotifications(api, manager, 'message')).toHaveLength(1);
  });
});
