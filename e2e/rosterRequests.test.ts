import { exportRecords } from '../backend/test/support/exportRequests';
import { sendLeaveDecision } from '../backend/test/support/leaveRequests';
import {
  buildPublishedLeaveBalance,
  publishLeaveBalances,
} from '../backend/test/support/payRequests';
import {
  assignPublishedShift,
  listAvailableShifts,
  publishUpcomingShift,
} from '../backend/test/support/rosterRequests';
import { expect, test } from './support/fixtures';

test('requested leave is pending on the roster until the desktop system approves it', async ({
  connector,
  employee,
  openPhone,
}) => {
  await publishLeaveBalances(connector, [buildPublishedLeaveBalance(employee)]);
  const phone = await openPhone(employee);
  await phone.openTab('Roster');

  await phone.pressButton('Request time off');
  await phone.page.getByRole('radio', { name: /Annual leave 76.25/ }).click();
  await phone.pickValue('First day', '2027-03-18');
  await phone.pressButton('Send request');
  await expect(phone.getText('Pending')).toBeVisible();

  const [request] = await exportRecords(connector, 'leaveRequests');
  await sendLeaveDecision(connector, request, 'approved');

  await expect(phone.getText('Pending')).toBeHidden();
  await expect(phone.getText('Annual leave')).toHaveCount(1);
});

test("an offered shift stays assigned to its owner until a colleague's request is approved", async ({
  connector,
  employee,
  colleague,
  openPhone,
}) => {
  await publishUpcomingShift(connector, employee);
  const phone = await openPhone(employee);
  await phone.tapNotification('New shift');

  await phone.pressButton('Offer for cover');
  await phone.pressButton('Offer shift');
  await expect(phone.getText(/^This is still your shift/)).toBeVisible();

  const [shift] = await listAvailableShifts(colleague);
  await assignPublishedShift(colleague, shift);

  await expect(phone.getText(/^A colleague has taken this shift/)).toBeVisible();
});
