import { listItems } from '../backend/test/support/listItems';
import {
  assignPublishedShift,
  listAvailableShifts,
  publishOfferedShift,
  publishUpcomingShift,
  requestShift,
  sendConnectorDecision,
} from '../backend/test/support/rosterRequests';
import { createTestEmployee } from '../dev/harness/testAccounts';
import { expect, test } from './support/fixtures';

const REQUEST_BUTTON = 'Request: Thu 11 Mar, 9:00 am';

async function openAvailableShifts(phone) {
  await phone.openTab('Roster');
  await phone.getText('Available shifts (1)').click();
}

test('a requested shift is pending until the desktop system approves it', async ({
  connector,
  employee,
  openPhone,
}) => {
  await publishUpcomingShift(connector, null);
  const phone = await openPhone(employee);
  await openAvailableShifts(phone);
  await phone.pressButton(REQUEST_BUTTON);
  await expect(phone.getText('Pending')).toBeVisible();

  const [request] = await listItems(employee, '/shift-requests');
  await sendConnectorDecision(connector, request, 'approved');

  await expect(phone.getText('Approved')).toBeVisible();
});

test('a listed shift cannot be requested once a colleague has it', async ({
  business,
  connector,
  openPhone,
}) => {
  // Published before the employees exist, so that no notification refreshes the list.
  await publishUpcomingShift(connector, null);
  const colleague = await createTestEmployee(business);
  const phone = await openPhone(await createTestEmployee(business));
  await openAvailableShifts(phone);
  const [shift] = await listAvailableShifts(colleague);
  await assignPublishedShift(colleague, shift);

  await phone.pressButton(REQUEST_BUTTON);

  await expect(phone.getText('Shift no longer available')).toBeVisible();
  await expect(phone.getText('No available shifts')).toBeVisible();
});

test('a manager approves cover for a published shift from its notification', async ({
  employee,
  colleague,
  manager,
  openPhone,
}) => {
  await requestShift(colleague, await publishOfferedShift(employee));
  const phone = await openPhone(manager);

  await phone.tapNotification('New cover request');
  await phone.pressButton('Approve Tom Okafor');

  await expect
    .poll(() => listItems(colleague, '/shift-requests'))
    .toMatchObject([{ status: 'approved' }]);
});
