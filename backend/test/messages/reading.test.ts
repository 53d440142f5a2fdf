import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { it, TEST_NOW } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { listMessages, markRead, sendMessage } from '../support/messageRequests';

const ONE_MINUTE_LATER = new Date(new Date(TEST_NOW).getTime() + 60_000).toISOString();

function listThreads(caller) {
  return listItems(caller, '/message-threads');
}

async function getSummary(caller) {
  const response = await caller.get('/messages/summary');
  return response.body;
}

describe('GET /messages', () => {
  it('pages from newest to oldest', async ({ employee }) => {
    await Promise.all(range(52).map(() => sendMessage(employee)));

    const firstPage = await employee.get('/messages');
    const secondPage = await employee.get(`/messages?cursor=${firstPage.body.nextCursor}`);

    expect(firstPage.body.items).toHaveLength(50);
    expect(secondPage.body).toMatchObject({
      items: [{ sequenceNumber: 2 }, { sequenceNumber: 1 }],
      nextCursor: null,
    });
  });

  it('gives only the name of the manager who replied', async ({ employee, manager }) => {
    await sendMessage(manager, employee);

    const [message] = await listMessages(employee);

    expect(message.sender).toEqual({ firstName: 'Grace', lastName: 'Chen' });
  });
});

describe('GET /message-threads', () => {
  it('lists every thread for a manager, most recent first', async ({
    api,
    employee,
    colleague,
    manager,
  }) => {
    await sendMessage(employee, employee, 'First');
    await sendMessage(manager, colleague, 'Second');
    api.setCurrentTime(ONE_MINUTE_LATER);
    await sendMessage(employee, employee, 'Third');

    expect(await listThreads(manager)).toMatchObject([
      { employee: { firstName: 'Priya' }, lastMessage: { body: 'Third' }, unreadCount: 2 },
      {
        employee: { firstName: 'Tom' },
        lastMessage: { body: 'Second', sender: { firstName: 'Grace' } },
        unreadCount: 0,
      },
    ]);
  });

  it('pages threads of the same time without a gap or a repeat', async ({ connector, manager }) => {
    const employees = range(31).map((index) => ({
      externalId: `E${index}`,
      firstName: 'Jun',
      lastName: 'Lee',
    }));
    await connector.put('/connector/employees', { employees });
    const staff = await connector.get('/connector/employees');
    await Promise.all(staff.body.items.map((employee) => sendMessage(manager, employee)));

    const firstPage = await manager.get('/message-threads');
    const secondPage = await manager.get(`/message-threads?cursor=${firstPage.body.nextCursor}`);

    const threads = [...firstPage.body.items, ...secondPage.body.items];
    expect(threads).toHaveLength(32);
    expect(new Set(threads.map((thread) => thread.employee.id)).size).toBe(32);
  });
});

describe('POST /messages/:id/read', () => {
  it('marks that message and earlier ones, but no later one', async ({
    api,
    employee,
    manager,
  }) => {
    await sendMessage(manager, employee);
    const secondMessage = await sendMessage(manager, employee);
    await sendMessage(manager, employee);
    api.setCurrentTime(ONE_MINUTE_LATER);

    await markRead(employee, secondMessage);

    expect(await listMessages(employee)).toMatchObject([
      { readAt: null },
      { readAt: ONE_MINUTE_LATER },
      { readAt: ONE_MINUTE_LATER },
    ]);
  });

  it("leaves a manager's message in their own thread unread", async ({ manager }) => {
    const message = await sendMessage(manager);

    await markRead(manager, message);

    expect(await listMessages(manager)).toMatchObject([{ readAt: null }]);
  });

  it("leaves another manager's reply unread", async ({ business, employee, manager }) => {
    const secondManager = await createTestEmployee(business, { role: 'manager' });
    const reply = await sendMessage(manager, employee);

    await markRead(secondManager, reply);

    expect(await listMessages(employee)).toMatchObject([{ readAt: null }]);
  });
});

describe('GET /messages/summary', () => {
  it("ignores a colleague's thread", async ({ employee, colleague }) => {
    await sendMessage(colleague);

    expect(await getSummary(employee)).toEqual({ unreadCount: 0, revision: 0 });
  });

  it("counts employees' messages and replies in their own thread for a manager", async ({
    business,
    employee,
    manager,
  }) => {
    const secondManager = await createTestEmployee(business, { role: 'manager' });
    await sendMessage(employee);
    await sendMessage(secondManager, employee);
    await sendMessage(manager);
    await sendMessage(secondManager, manager);

    expect(await getSummary(manager)).toMatchObject({ unreadCount: 2 });
  });

  it('increments the revision for each send, and for each read that marks a message', async ({
    employee,
    manager,
  }) => {
    await sendMessage(employee);
    const message = await sendMessage(employee);
    await markRead(manager, message);
    await markRead(manager, message);

    expect(await getSummary(employee)).toMatchObject({ revision: 3 });
  });
});
