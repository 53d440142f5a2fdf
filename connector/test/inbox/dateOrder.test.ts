import { describe, expect } from 'vitest';

import { createTestBusiness } from '../../../dev/harness/testAccounts';
import { EMPLOYEES_HEADER, listEmployees } from '../support/employeeFiles';
import { itWithEmployee as it } from '../support/fixtures';
import { answerQuestion } from '../support/questions';

it('reads the month first for a new business in America/New_York', async ({ api, cli }) => {
  const { connector, connectorKey } = await createTestBusiness(api, {
    timezone: 'America/New_York',
  });
  cli.writeFile('inbox/employees.csv', [`${EMPLOYEES_HEADER},End date`, '1,Jo,Li,5/1/2027']);

  await cli.runCommand(['sync'], { environment: { SHIFTLARK_CONNECTOR_KEY: connectorKey } });

  expect(await listEmployees(connector)).toMatchObject([{ employmentEndDate: '2027-05-01' }]);
});

describe("a country whose date order differs from the time zone's", () => {
  function syncEndDate(cli, text) {
    cli.writeConfiguration({ business: { countryCode: 'US' } });
    return cli.syncFile('employees.csv', [
      `${EMPLOYEES_HEADER},End date`,
      `1001,Priya,Nair,${text}`,
    ]);
  }

  it('asks about an ambiguous date', async ({ cli }) => {
    const { details } = await syncEndDate(cli, '5/1/2027');

    expect(details).toEqual([
      'In files like this, which date is "5/1/2027"?',
      'Row 2',
      expect.stringContaining('5 Jan 2027, with the day first'),
      expect.stringContaining('1 May 2027, with the month first'),
    ]);
  });

  it('reads an unambiguous date', async ({ cli, connector }) => {
    await syncEndDate(cli, '5/21/2027');

    expect(await listEmployees(connector)).toMatchObject([{ employmentEndDate: '2027-05-21' }]);
  });

  it('remembers the answer for the layout', async ({ cli, connector }) => {
    await syncEndDate(cli, '5/1/2027');
    await answerQuestion(cli, 'MDY');

    await syncEndDate(cli, '6/2/2027');

    expect(await listEmployees(connector)).toMatchObject([{ employmentEndDate: '2027-06-02' }]);
  });
});
