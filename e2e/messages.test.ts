import { listMessages, sendMessage } from '../backend/test/support/messageRequests';
import { expect, test } from './support/fixtures';

test('a message opens from the notification that it sends a manager', async ({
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

test('a reply is read as it arrives in an open thread', async ({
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

test('a group message notifies its recipient, and its sender sees that it was read', async ({
  employee,
  colleague,
  manager,
  openPhone,
}) => {
  const employeePhone = await openPhone(employee);
  const managerPhone = await openPhone(manager);

  await managerPhone.openManagerTool('Group messages');
  await managerPhone.pressButton('Message a group');
  await managerPhone.page.getByRole('radio', { name: 'People' }).click();
  await managerPhone.page.getByRole('checkbox', { name: 'All 2 people' }).click();
  await managerPhone.pressButton('Write to 2 people');
  await managerPhone.fillField('Message', 'Closed on Monday');
  await managerPhone.pressButton('Send to 2 people');
  await employeePhone.tapNotification('Grace Chen sent you a message.');

  await expect(managerPhone.getText('Read by 1 of 2')).toBeVisible();
  expect(await listMessages(colleague)).toMatchObject([{ body: 'Closed on Monday', readAt: null }]);
});
