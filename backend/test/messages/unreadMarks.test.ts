import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { updateEmployee } from '../support/employeeRequests';
import { it as baseIt, TEST_NOW } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { getUnreadCount, listMessages, markRead, sendMessage } from '../support/messageRequests';

const it = baseIt.extend({
  secondManager: async ({ business }, use) =>
    use(await createTestEmployee(business, { role: 'manager' })),
});

describe('a message that one manager has read', () => {
  it("stays in only the other manager's count", async ({ employee, manager, secondManager }) => {
    await markRead(manager, await sendMessage(employee));

    expect(await getUnreadCount(manager)).toBe(0);
    expect(await getUnreadCount(secondManager)).toBe(1);
  });

  it("stays unread in the other manager's thread list", async ({
    employee,
    manager,
    secondManager,
  }) => {
    await markRead(manager, await sendMessage(employee));

    expect(await listItems(secondManager, '/message-threads')).toMatchObject([
      { unreadCount: 1, lastMessage: { readAt: null } },
    ]);
  });

  it('shows its sender that it was read', async ({ business, employee, manager }) => {
    await createTestEmployee(business, { role: 'manager' });

    await markRead(manager, await sendMessage(employee));

    expect(await listMessages(employee)).toMatchObject([{ readAt: TEST_NOW }]);
  });

  it('has a null readAt for the other manager until they read that far', async ({
    employee,
    manager,
    secondManager,
  }) => {
    const firstMessage = await sendMessage(employee);
    await markRead(manager, await sendMessage(employee));

    await markRead(secondManager, firstMessage);

    expect(
      await listItems(secondManager, `/messages?threadEmployeeId=${employee.id}`),
    ).toMatchObject([{ readAt: null }, { readAt: TEST_NOW }]);
  });

  it('changes the revision when the other manager reads it', async ({
    employee,
    manager,
    secondManager,
  }) => {
    const message = await sendMessage(employee);
    await markRead(manager, message);

    await markRead(secondManager, message);

    expect((await secondManager.get('/messages/summary')).body).toEqual({
      unreadCount: 0,
      revision: 3,
    });
  });

  it('is read for both after concurrent reads', async ({ employee, manager, secondManager }) => {
    const message = await sendMessage(employee);

    await Promise.all([markRead(manager, message), markRead(secondManager, message)]);

    expect(await Promise.all([manager, secondManager].map(getUnreadCount))).toEqual([0, 0]);
  });

  it('is not counted for a manager who can no longer read the thread', async ({
    employee,
    manager,
    secondManager,
  }) => {
    await markRead(manager, await sendMessage(employee));

    await updateEmployee(secondManager, { managedLocations: ['Airport'] });

    expect(await getUnreadCount(secondManager)).toBe(0);
  });
});

describe('a new manager', () => {
  it('starts with only the messages that no manager has read', async ({
    business,
    employee,
    manager,
  }) => {
    await markRead(manager, await sendMessage(employee));
    await sendMessage(employee);

    expect(await getUnreadCount(await createTestEmployee(business, { role: 'manager' }))).toBe(1);
  });
});
