import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { createLocationManager, setSuspension, updateEmployee } from '../support/employeeRequests';
import { it, TEST_NOW } from '../support/fixtures';
import { listItems } from '../support/listItems';
import {
  getUnreadCount,
  listMessages,
  markRead,
  postGroupMessage,
  sendGroupMessage,
  sendMessage,
} from '../support/messageRequests';
import { listStoredNotifications } from '../support/notifications';

describe('POST /group-messages', () => {
  it("appends a copy to each recipient's thread", async ({ manager, employee, colleague }) => {
    await sendMessage(employee);

    await sendGroupMessage(manager, [employee, colleague]);

    const copy = { body: 'Closed on Monday', senderId: manager.id };
    expect((await listMessages(employee))[0]).toMatchObject({ ...copy, sequenceNumber: 2 });
    expect(await listMessages(colleague)).toMatchObject([{ ...copy, sequenceNumber: 1 }]);
  });

  it('notifies a recipient of their own thread', async ({ api, manager, employee, colleague }) => {
    await sendGroupMessage(manager, [employee, colleague]);

    expect(await listStoredNotifications(api, colleague, 'message')).toMatchObject([
      { body: 'Grace Chen sent you a message.', target: { threadEmployeeId: colleague.id } },
    ]);
  });

  it('reveals no recipient to another', async ({ manager, employee, colleague }) => {
    await sendGroupMessage(manager, [employee, colleague]);

    expect(JSON.stringify(await listMessages(employee))).not.toMatch(
      new RegExp(`Okafor|${colleague.id}`),
    );
  });

  it("keeps a reply out of the other recipients' threads", async ({
    manager,
    employee,
    colleague,
  }) => {
    await sendGroupMessage(manager, [employee, colleague]);

    await sendMessage(employee);

    expect(await listMessages(colleague)).toHaveLength(1);
  });

  it('sends one copy for concurrent retries', async ({ api, manager, employee }) => {
    const id = randomUUID();

    await Promise.all(range(3).map(() => sendGroupMessage(manager, [employee], { id })));

    expect(await listMessages(employee)).toHaveLength(1);
    expect(await listStoredNotifications(api, employee, 'message')).toHaveLength(1);
  });

  it('accepts a retry after a recipient is suspended', async ({ manager, employee }) => {
    const { id } = await sendGroupMessage(manager, [employee]);
    await setSuspension(manager, employee, true);

    expect(await postGroupMessage(manager, [employee], { id })).toMatchObject({ status: 200 });
  });

  it('sends one copy to a repeated recipient', async ({ manager, employee }) => {
    expect(await sendGroupMessage(manager, [employee, employee])).toMatchObject({
      recipientCount: 1,
    });
  });

  it('numbers concurrent direct and group messages without a gap', async ({
    manager,
    employee,
  }) => {
    await Promise.all(
      range(3).flatMap(() => [sendMessage(employee), sendGroupMessage(manager, [employee])]),
    );

    const messages = await listMessages(employee);

    expect(messages.map((message) => message.sequenceNumber)).toEqual([6, 5, 4, 3, 2, 1]);
  });

  it('returns 409 for a stored id with another body', async ({ manager, employee }) => {
    const { id } = await sendGroupMessage(manager, [employee]);

    const response = await postGroupMessage(manager, [employee], { id, body: 'Open on Monday' });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('returns 409 for a stored id with other recipients', async ({
    manager,
    employee,
    colleague,
  }) => {
    const { id } = await sendGroupMessage(manager, [employee]);

    const response = await postGroupMessage(manager, [employee, colleague], { id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('sends to nobody if one recipient is in another business', async ({
    manager,
    employee,
    otherBusinessManager,
  }) => {
    const response = await postGroupMessage(manager, [employee, otherBusinessManager]);

    expect(response.status).toBe(404);
    expect(await listMessages(employee)).toEqual([]);
  });

  it('rejects 1,001 recipients', async ({ manager }) => {
    const recipients = range(1001).map(() => ({ id: randomUUID() }));

    expect(await postGroupMessage(manager, recipients)).toMatchObject({
      status: 400,
      body: { details: [{ path: ['recipientIds'] }] },
    });
  });
});

describe('the thread list after a group message', () => {
  it("keeps a manager's order and previews", async ({ api, manager, employee, colleague }) => {
    await sendMessage(employee, employee, 'First');
    api.setCurrentTime(addMinutes(TEST_NOW, 1));
    await sendMessage(colleague, colleague, 'Second');
    api.setCurrentTime(addMinutes(TEST_NOW, 2));

    await sendGroupMessage(manager, [employee]);

    expect(await listItems(manager, '/message-threads')).toMatchObject([
      { lastMessage: { body: 'Second' } },
      { lastMessage: { body: 'First' } },
    ]);
  });

  it('shows a manager only the recipients who replied', async ({
    manager,
    employee,
    colleague,
  }) => {
    await sendGroupMessage(manager, [employee, colleague]);

    await sendMessage(colleague);

    expect(await listItems(manager, '/message-threads')).toMatchObject([
      { employee: { firstName: 'Tom' } },
    ]);
  });

  it('shows a recipient the message as unread', async ({ manager, employee }) => {
    await sendGroupMessage(manager, [employee]);

    expect(await listItems(employee, '/message-threads')).toMatchObject([
      { lastMessage: { body: 'Closed on Monday' }, unreadCount: 1 },
    ]);
  });

  it('counts only their own copy as unread for another manager', async ({
    business,
    manager,
    employee,
  }) => {
    const secondManager = await createTestEmployee(business, { role: 'manager' });

    await sendGroupMessage(manager, [employee, secondManager]);

    expect(await getUnreadCount(secondManager)).toBe(1);
  });
});

describe('the read receipts of a group message', () => {
  it('show who has read it, and when', async ({ manager, employee, colleague }) => {
    const { id } = await sendGroupMessage(manager, [employee, colleague]);

    await markRead(colleague, (await listMessages(colleague))[0]);

    expect(await requireSuccess(manager.get(`/group-messages/${id}`))).toMatchObject({
      readCount: 1,
      receipts: [
        { firstName: 'Priya', readAt: null },
        { firstName: 'Tom', readAt: TEST_NOW },
      ],
    });
  });

  it('are counted in the list, newest first', async ({ api, manager, employee, colleague }) => {
    await sendGroupMessage(manager, [employee, colleague]);
    await markRead(colleague, (await listMessages(colleague))[0]);
    api.setCurrentTime(addMinutes(TEST_NOW, 1));
    await sendGroupMessage(manager, [employee]);

    expect(await listItems(manager, '/group-messages')).toMatchObject([
      { recipientCount: 1, readCount: 0 },
      { recipientCount: 2, readCount: 1 },
    ]);
  });

  it('are hidden from another manager', async ({ business, manager, employee }) => {
    const secondManager = await createTestEmployee(business, { role: 'manager' });
    const { id } = await sendGroupMessage(manager, [employee]);

    expect(await secondManager.get(`/group-messages/${id}`)).toMatchObject({ status: 404 });
  });

  it("exclude a recipient who has left the sender's location", async ({ business }) => {
    await createTestEmployee(business, { role: 'manager' });
    const sender = await createLocationManager(business, 'Airport');
    const recipient = await createTestEmployee(business, { locations: ['Airport'] });
    const { id } = await sendGroupMessage(sender, [recipient]);

    await updateEmployee(recipient, { locations: ['Pier'] });

    expect((await sender.get(`/group-messages/${id}`)).body.receipts).toEqual([]);
    expect(await listItems(sender, '/group-messages')).toMatchObject([{ recipientCount: 0 }]);
  });
});
