import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

import { buildPublishedShift, publishShifts } from '../backend/test/support/rosterRequests';
import { createTestEmployee } from '../dev/harness/testAccounts';
import { expect, test } from './support/fixtures';

const EMPLOYEE_TAPS = [
  ['button', 'I can’t work this shift'],
  ['radio', 'Sick or injured'],
  ['button', 'Tell my managers'],
];
const MANAGER_TAPS = [
  ['button', /Priya Nair/],
  ['button', 'Call Tom Okafor'],
  ['button', 'Give shift to Tom Okafor'],
  ['button', 'Give shift'],
];

async function performTaps(phone, taps) {
  for (const [role, name] of taps) await phone.page.getByRole(role, { name, exact: true }).click();
}

test('a sick call reaches a colleague’s roster in 3 taps and 4, with no connector running', async ({
  business,
  connector,
  employee,
  manager,
  openPhone,
}) => {
  const colleague = await createTestEmployee(business, {
    firstName: 'Tom',
    lastName: 'Okafor',
    phone: '+61491570158',
  });
  // The connector's last request. The shift started 30 minutes ago.
  const start = toTestInstant('08:30');
  await publishShifts(connector, [buildPublishedShift(employee, { start, role: 'Cook' })]);
  const [employeePhone, managerPhone, colleaguePhone] = await Promise.all(
    [employee, manager, colleague].map((account) => openPhone(account)),
  );

  await performTaps(employeePhone, EMPLOYEE_TAPS);
  await expect(employeePhone.getText('No manager has seen this yet')).toBeVisible();

  await expect(managerPhone.getNotification('Priya Nair can’t work')).toBeVisible();
  await performTaps(managerPhone, MANAGER_TAPS);
  await expect(managerPhone.getText('Covering this shift')).toBeVisible();

  await expect(employeePhone.getNotification('Shift covered')).toBeVisible();
  await colleaguePhone.openTab('Roster');
  await expect(colleaguePhone.getButton(/8:30.am – 5:00.pm.*Cook · Harbour St/)).toBeVisible();
});
