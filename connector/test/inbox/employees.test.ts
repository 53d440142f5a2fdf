import { expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { EMPLOYEES_FILE, EMPLOYEES_HEADER, listEmployees } from '../support/employeeFiles';
import { it } from '../support/fixtures';

it('restores the leading zeros of a phone number and a bank last 4', async ({ cli, connector }) => {
  await cli.syncFile('employees.csv', [
    `${EMPLOYEES_HEADER},Phone,Bank last 4`,
    '1001,Priya,Nair,491570156,42',
  ]);

  expect(await listEmployees(connector)).toMatchObject([
    { phone: '+61491570156', bankLast4: '0042' },
  ]);
});

it('keeps the stored value of an absent column', async ({ business, cli, connector }) => {
  await publishTestEmployee(business, { externalId: '1001', defaultBreakMinutes: 30 });

  await cli.syncFile('employees.csv', [EMPLOYEES_HEADER, '1001,Priya,Shah']);

  expect(await listEmployees(connector)).toMatchObject([
    { lastName: 'Shah', defaultBreakMinutes: 30 },
  ]);
});

it('clears the stored value of an empty cell', async ({ business, cli, connector }) => {
  await publishTestEmployee(business, { externalId: '1001', defaultBreakMinutes: 30 });

  await cli.syncFile('employees.csv', [
    `${EMPLOYEES_HEADER},Default break minutes`,
    '1001,Priya,Nair,',
  ]);

  expect(await listEmployees(connector)).toMatchObject([{ defaultBreakMinutes: null }]);
});

it('matches a known employee number in another letter case', async ({ business, cli }) => {
  await publishTestEmployee(business, { externalId: 'E7' });

  const { summary } = await cli.syncFile('employees.csv', [EMPLOYEES_HEADER, 'e7,Priya,Nair']);

  expect(summary).toBe('employees.csv: 0 employees added, 0 changed, 0 cancelled, 1 unchanged.');
});

it('rejects a known employee number without its leading zeros', async ({ business, cli }) => {
  await publishTestEmployee(business, { externalId: '001001' });

  const { details } = await cli.syncFile('employees.csv', EMPLOYEES_FILE);

  expect(details).toEqual([expect.stringContaining('"1001" looks like employee 001001')]);
});

it('reports every invalid cell', async ({ cli }) => {
  const { details } = await cli.syncFile('employees.csv', [
    `${EMPLOYEES_HEADER},Bank last 4,Default break minutes`,
    '1001,,Nair,1.2E+11,1.00',
    '1001,Tom,#N/A,,2000',
  ]);

  expect(details).toEqual([
    'Row 2, First name: The empty cell must be filled in.',
    'Row 2, Bank last 4: "1.2E+11" is not the digits of an account.',
    'Row 2, Default break minutes: "1.00" must be a whole number of minutes, such as 30.',
    'Row 3, Last name: "#N/A" is an error from a spreadsheet. Replace it with the value.',
    'Row 3, Default break minutes: "2000" is more than 1440.',
    'Row 3, Employee number: "1001" repeats row 2.',
  ]);
});
