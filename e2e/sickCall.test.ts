import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

import { buildPublishedShift, publishShifts } from '../backend/test/support/rosterRequests';
import { createTestEmployee } from '../dev/harness/testAccounts';
import { expect, test } from './support/fixtures';

test('3 employee taps and 4 manager taps reassign a shift after a sick call, without the connector', async ({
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

  await employeePhone.pressButton('I can’t work this shift');
  await employeePhone.page.getByRole('radio', { name: 'Sick or injured', exact: true }).click();
  await employeePhone.pressButton('Tell my managers');
  await managerPhone.getNotification('Priya Nair can’t work').waitFor();
  await managerPhone.pressButton(/Priya Nair/);
  await managerPhone.pressButton('Call Tom Okafor');
  await managerPhone.pressButton('Give shift to Tom Okafor');
  await managerPhone.pressButton('Give shift');

  await colleaguePhone.openTab('Roster');
  await expect(colleaguePhone.getButton(/8:30.am – 5:00.pm.*Cook · Harbour St/)).toBeVisible();
});
