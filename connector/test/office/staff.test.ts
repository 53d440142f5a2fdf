import { expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { listEmployees } from '../support/employeeFiles';
import { it } from '../support/office';

it('finds an employee by a name without its accents', async ({ office, business, employee }) => {
  await publishTestEmployee(business, { externalId: '1', firstName: 'Zoë', lastName: 'Wu' });

  const page = await office.openPage('/staff?search=zoe');

  expect(page.text).toContain('Zoë Wu 1 Employee Not activated');
  expect(page.text).not.toContain(employee.externalId);
});

it('lists what a manager manages and where they work', async ({ office, business }) => {
  await publishTestEmployee(business, {
    externalId: '1',
    role: 'manager',
    locations: ['Airport', 'Pier Rd'],
    managedLocations: ['Airport'],
  });

  const page = await office.openPage('/staff');

  expect(page.text).toContain('Priya Nair 1 Manager of Airport Airport and Pier Rd');
});

it('issues a code for one employee', async ({ office, employee }) => {
  const { path } = await office.runJob('/staff/invitations', {
    employeeNumber: employee.externalId,
  });

  const printout = await office.openPage(path.replace('/invitations/', '/printouts/'));

  expect(printout.text).toMatch(/Priya Nair.*Activation code/);
});

it('signs an employee out everywhere', async ({ office, employee }) => {
  await office.submitForm('/staff/sign-out', { employeeNumber: employee.externalId });

  expect((await employee.get('/me')).status).toBe(401);
});

it('suspends an employee whose number has a slash', async ({ office, business, connector }) => {
  await publishTestEmployee(business, { externalId: 'A/1' });

  await office.submitForm('/staff/suspension', { employeeNumber: 'A/1', isSuspended: 'true' });

  expect(await listEmployees(connector)).toMatchObject([{ isSuspended: true }]);
});
