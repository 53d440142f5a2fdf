import { describe, expect } from 'vitest';

import { createTestBusiness } from '../../dev/harness/testAccounts';
import { EMPLOYEES_HEADER, listEmployees } from './support/employeeFiles';
import { itWithEmployee as it } from './support/fixtures';
import { answerQuestion } from './support/questions';
import { listRosteredShifts } from './support/rosterFiles';

describe('a configured layout', () => {
  it.for([
    [
      'renames a column',
      { columns: { Email: 'Contact' } },
      'Contact',
      'p@cafe.example',
      { email: 'p@cafe.example' },
    ],
    ['ignores a column', { ignore: ['Role'] }, 'Role', 'Manager', { role: 'employee' }],
    [
      'joins columns',
      { columns: { Address: ['Street', 'Town'] } },
      'Town,Street',
      'Manly,1 High St',
      { address: '1 High St Manly' },
    ],
    [
      'gives a constant',
      { columns: { 'Default break minutes': { constant: 45 } } },
      'Team',
      'Bar',
      { defaultBreakMinutes: 45 },
    ],
    [
      'maps values',
      { columns: { Role: { from: 'Level', values: { Boss: 'manager' } } } },
      'Level',
      'BOSS',
      { role: 'manager' },
    ],
    [
      'sets the date order',
      { dateOrder: 'MDY' },
      'End date',
      '5/1/2027',
      { employmentEndDate: '2027-05-01' },
    ],
    [
      'sets the encoding',
      { encoding: 'windows-1252' },
      'Address',
      '1 Café Lane',
      { address: '1 Café Lane' },
    ],
  ])('%s', async ([, layout, headers, cells, expectedFields], { computer, connector }) => {
    computer.writeConfiguration({ layouts: { employees: layout } });

    await computer.syncFile(
      'employees.csv',
      Buffer.from(`${EMPLOYEES_HEADER},${headers}\n1001,Priya,Shah,${cells}`, 'latin1'),
    );

    expect(await listEmployees(connector)).toMatchObject([{ lastName: 'Shah', ...expectedFields }]);
  });

  it("is selected by the longest start of the file's name", async ({
    computer,
    numberedEmployee,
  }) => {
    computer.writeConfiguration({
      layouts: {
        roster: { columns: { Location: { constant: 'Wharf' } } },
        'Roster-Quay': { columns: { Location: { constant: 'Quay' } } },
      },
    });

    await computer.syncFile('roster-quay-march.csv', ['Name,Mon 15/3', 'Priya Nair,9am-5pm']);

    expect(await listRosteredShifts(numberedEmployee)).toMatchObject([{ location: 'Quay' }]);
  });

  it.for([
    [{ staff: {} }, 'must start with employees'],
    [{ roster: { columns: { Area: 'Role' } } }, `"Area" is not one of Shiftlark's roster columns`],
    [{ roster: { columns: { Role: 5 } } }, 'must be a column name'],
  ])('stops on %j', async ([layouts, expectedError], { computer }) => {
    computer.writeConfiguration({ layouts });

    expect(await computer.runCommand(['sync'])).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining(expectedError)],
    });
  });
});

it('reads the month first for a new business in America/New_York', async ({ api, computer }) => {
  const { connector, connectorKey } = await createTestBusiness(api, {
    timezone: 'America/New_York',
  });
  computer.writeFile('inbox/employees.csv', [`${EMPLOYEES_HEADER},End date`, '1,Jo,Li,5/1/2027']);

  await computer.runCommand(['sync'], { environment: { SHIFTLARK_CONNECTOR_KEY: connectorKey } });

  expect(await listEmployees(connector)).toMatchObject([{ employmentEndDate: '2027-05-01' }]);
});

describe("a country whose date order differs from the time zone's", () => {
  function syncEndDate(computer, text) {
    computer.writeConfiguration({ business: { countryCode: 'US' } });
    return computer.syncFile('employees.csv', [
      `${EMPLOYEES_HEADER},End date`,
      `1001,Priya,Nair,${text}`,
    ]);
  }

  it('asks about an ambiguous date', async ({ computer }) => {
    const { details } = await syncEndDate(computer, '5/1/2027');

    expect(details).toEqual([
      'In files like this, which date is "5/1/2027"?',
      'Row 2',
      expect.stringContaining('5 Jan 2027, with the day first'),
      expect.stringContaining('1 May 2027, with the month first'),
    ]);
  });

  it('reads an unambiguous date', async ({ computer, connector }) => {
    await syncEndDate(computer, '5/21/2027');

    expect(await listEmployees(connector)).toMatchObject([{ employmentEndDate: '2027-05-21' }]);
  });

  it('remembers the answer for the layout', async ({ computer, connector }) => {
    await syncEndDate(computer, '5/1/2027');
    await answerQuestion(computer, 'MDY');

    await syncEndDate(computer, '6/2/2027');

    expect(await listEmployees(connector)).toMatchObject([{ employmentEndDate: '2027-06-02' }]);
  });
});
