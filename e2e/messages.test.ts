import { listMessages, markRead, sendMessage } from '../backend/test/support/messageRequests';
import { createTestEmployee } from '../dev/harness/testAccounts';
import { expect, test } from './support/fixtures';

test('a message is marked read when a manager opens its notification', async ({
  employee,
  manager,
  openPhone,
}) => {
  const employeePhone = await openPhone(employee);
  const managerPhone = await openPhone(manager);

  await employeePhone.openTab('Messages');
  await employeePhone.pressButton('New message');
  await employeePhone.fillField('Message', 'Can I swap Friday?');
  await employeePhone.pressButton('Send');
  await managerPhone.tapNotification('Priya Nair sent you a message.');

  await expect(managerPhone.getText('Can I swap Friday?')).toBeVisible();
  await expect(employeePhone.getText('9:00 am · Read')).toBeVisible();
});

test('a reply is marked read when it arrives in an open thread', async ({
  employee,
  manager,
  openPhone,
}) => {
  const phone = await openPhone(employee);
  await phone.openTab('Messages');
  await phone.pressButton('New message');

  await sendMessage(manager, employee, 'Yes, Tom will cover it.');

  await expect(phone.getText('Yes, Tom will cover it.')).toBeVisible();
  await expect
    .poll(() => listMessages(employee))
    .toMatchObject([{ senderId: manager.id, readAt: expect.any(String) }]);
});

test('the sender of a group message sees its read count', async ({
  business,
  employee,
  manager,
  openPhone,
}) => {
  await createTestEmployee(business, { firstName: 'Tom' });
  const phone = await openPhone(manager);
  await phone.openManagerTool('Group messages');
  await phone.pressButton('Message a group');
  await phone.page.getByRole('radio', { name: 'People' }).click();
  await phone.page.getByRole('checkbox', { name: 'All 2 people' }).click();
  await phone.pressButton('Write to 2 people');
  await phone.fillField('Message', 'Closed on Monday');
  await phone.pressButton('Send to 2 people');
  await expect.poll(() => listMessages(employee)).toHaveLength(1);

  const [message] = await listMessages(employee);
  await markRead(employee, message);

  await expect(phone.getText('Read by 1 of 2')).toBeVisible();
});
