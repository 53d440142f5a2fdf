import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { EMPLOYEES_HEADER, listEmployees } from '../support/employeeFiles';
import { itWithEmployee as it } from '../support/fixtures';
import { buildPayFile, listPaySlips } from '../support/payFiles';
import { answerQuestion } from '../support/questions';

const REUSED_NUMBER_FILE = [EMPLOYEES_HEADER, '1001,Tom,Okafor', '1002,Mia,Rossi'];
const NEW_NUMBER_FILE = [EMPLOYEES_HEADER, '2001,Priya,Nair'];
const PAY_FILE = buildPayFile(['earning,Ordinary hours,300.00', 'net,Net pay,300.00']);

async function listAccountLabels(connector) {
  const employees = await listEmployees(connector);
  return employees.map(({ externalId, firstName }) => `${externalId} ${firstName}`);
}

describe("a number with another person's name", () => {
  it('asks, and publishes the other rows', async ({ cli, connector }) => {
    const { details } = await cli.syncFile('employees.csv', REUSED_NUMBER_FILE);

    expect(details[0]).toContain(
      'Number 1001 belongs to Priya Nair, but the file gives it to Tom Okafor.',
    );
    expect(await listAccountLabels(connector)).toEqual(['1001 Priya', '1002 Mia']);
  });

  it.for([
    ['new', ['1001 Tom', '1001-former Priya', '1002 Mia']],
    ['same', ['1001 Tom', '1002 Mia']],
  ])('applies the answer %s', async ([answer, expectedLabels], { cli, connector }) => {
    await cli.syncFile('employees.csv', REUSED_NUMBER_FILE);

    await answerQuestion(cli, answer);

    expect(await listAccountLabels(connector)).toEqual(expectedLabels);
  });

  it("publishes the number's pay slip only after the answer", async ({ cli, numberedEmployee }) => {
    await cli.syncFile('employees.csv', REUSED_NUMBER_FILE);
    await cli.syncFile('payslips.csv', PAY_FILE);

    const { resultLines } = await answerQuestion(cli, 'new');

    expect(resultLines).toContainEqual(expect.stringContaining('payslips.csv: 1 pay slip added'));
    expect(await listPaySlips(numberedEmployee)).toEqual([]);
  });

  it('does not apply the answer same to a third name', async ({ cli, connector }) => {
    await cli.syncFile('employees.csv', REUSED_NUMBER_FILE, '--dry-run');
    await answerQuestion(cli, 'same');

    await cli.syncFile('employees.csv', [EMPLOYEES_HEADER, '1001,Ana,Costa']);

    expect(await listAccountLabels(connector)).toEqual(['1001 Priya']);
  });

  it('does not ask about a new last name', async ({ cli }) => {
    const result = await cli.syncFile('employees.csv', [EMPLOYEES_HEADER, '1001,Priya,Shah']);

    expect(result).toMatchObject({ exitCode: 0, details: [] });
  });
});

describe('a known name with a new number', () => {
  it('asks, and adds no account', async ({ cli, connector }) => {
    const { details } = await cli.syncFile('employees.csv', NEW_NUMBER_FILE);

    expect(details[0]).toContain('Priya Nair has the new number 2001.');
    expect(await listAccountLabels(connector)).toEqual(['1001 Priya']);
  });

  it.for([
    ['1001', ['2001 Priya']],
    ['new', ['1001 Priya', '2001 Priya']],
  ])('applies the answer %s', async ([answer, expectedLabels], { cli, connector }) => {
    await cli.syncFile('employees.csv', NEW_NUMBER_FILE);

    await answerQuestion(cli, answer);

    expect(await listAccountLabels(connector)).toEqual(expectedLabels);
  });

  it('can replace the holder of the new number', async ({ business, cli, connector }) => {
    await publishTestEmployee(business, { externalId: '2001', firstName: 'Tom' });
    await cli.syncFile('employees.csv', NEW_NUMBER_FILE);

    await answerQuestion(cli, 'new');
    await answerQuestion(cli, '1001');

    expect(await listAccountLabels(connector)).toEqual(['2001 Priya', '2001-former Tom']);
  });

  it('does not ask when the file lists both numbers', async ({ cli }) => {
    const result = await cli.syncFile('employees.csv', [...NEW_NUMBER_FILE, '1001,Priya,Nair']);

    expect(result).toMatchObject({ exitCode: 0, details: [] });
  });

  it('renumbers the Previous employee number', async ({ cli }) => {
    const result = await cli.syncFile('employees.csv', [
      `${EMPLOYEES_HEADER},Previous employee number`,
      '2001,Priya,Nair,1001',
    ]);

    expect(result).toMatchObject({
      exitCode: 0,
      details: ['Row 2: Priya Nair (2001) is renumbered from 1001.'],
    });
  });
});

describe('an empty End date for a former employee', () => {
  const EMPTY_END_DATE_FILE = [`${EMPLOYEES_HEADER},End date`, '1001,Priya,Nair,'];
  const FORMER_EMPLOYEE = { externalId: '1001', employmentEndDate: '2027-02-26' };

  it('reports a reinstatement by name', async ({ business, cli }) => {
    await publishTestEmployee(business, FORMER_EMPLOYEE);

    const result = await cli.syncFile('employees.csv', EMPTY_END_DATE_FILE);

    expect(result).toMatchObject({
      exitCode: 0,
      details: ['Row 2: Priya Nair (1001) is reinstated.'],
    });
  });

  it('asks before it reinstates a manager', async ({ business, cli, connector }) => {
    await publishTestEmployee(business, { ...FORMER_EMPLOYEE, role: 'manager' });

    const { details } = await cli.syncFile('employees.csv', EMPTY_END_DATE_FILE);

    expect(details[0]).toContain('Do they work for you again, as a manager?');
    expect(await listEmployees(connector)).toMatchObject([FORMER_EMPLOYEE]);
  });

  it.for([
    ['yes', null],
    ['no', '2027-02-26'],
  ])(
    "sets, for the answer %s, a manager's end date to %s",
    async ([answer, employmentEndDate], { business, cli, connector }) => {
      await publishTestEmployee(business, { ...FORMER_EMPLOYEE, role: 'manager' });
      await cli.syncFile('employees.csv', EMPTY_END_DATE_FILE);

      await answerQuestion(cli, answer);

      expect(await listEmployees(connector)).toMatchObject([{ employmentEndDate }]);
    },
  );
});

it('reports a role change by name', async ({ cli }) => {
  const { details } = await cli.syncFile('employees.csv', [
    `${EMPLOYEES_HEADER},Role`,
    '1001,Priya,Nair,manager',
  ]);

  expect(details).toEqual(['Row 2: Priya Nair (1001) becomes a manager.']);
});

it('keeps a suspension when the Suspended cell is empty', async ({ cli, connector }) => {
  await cli.syncFile('employees.csv', [`${EMPLOYEES_HEADER},Suspended`, '1001,Priya,Nair,yes']);

  await cli.syncFile('employees.csv', [`${EMPLOYEES_HEADER},Suspended`, '1001,Priya,Nair,']);

  expect(await listEmployees(connector)).toMatchObject([{ isSuspended: true }]);
});
