import { describe, expect } from 'vitest';

import { createTestBusiness } from '../../dev/harness/testAccounts';
import { EMPLOYEES_HEADER, listEmployees } from './support/employeeFiles';
import { itWithEmployee as it } from './support/fixtures';
import { answerQuestion } from './support/questions';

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
