import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { submitCorrection } from '../../../backend/test/support/correctionRequests';
import { PAY_DAY, pullBatch } from '../../../backend/test/support/exportRequests';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/fixtures';
import { EXPORT_ARGUMENTS, interruptExport, runAndImport, writePayRules } from '../support/outbox';
import { ORDINARY, OVERTIME } from '../support/payroll';
import { answerQuestion } from '../support/questions';

const UNEXPORTABLE_EMPLOYEES = [
  [{ payGroup: 'Apprentice' }, 'the pay group "Apprentice", which your pay rules do not have'],
  [{ lastName: 'Đặng' }, 'the MYOB file cannot hold the last name "Đặng"'],
];

async function arrangeMyobPayDay(business, cli, employeeOverrides = {}) {
  const employee = await createTestEmployee(business, { externalId: '1001', ...employeeOverrides });
  await syncWorkPeriod(employee);
  writePayRules(cli, { categories: [ORDINARY] });
  cli.writeConfiguration({ payroll: { layout: 'myob' } });
}

describe('before a batch is made', () => {
  it('rejects a wrong rule table', async ({ business, cli, connector }) => {
    await arrangeMyobPayDay(business, cli);
    writePayRules(cli, { categories: [OVERTIME, ORDINARY] });

    const { exitCode, statusLines } = await cli.runCommand(EXPORT_ARGUMENTS);

    expect(exitCode).toBe(1);
    expect(statusLines.at(-1)).toContain('("Overtime")');
    expect(await pullBatch(connector)).toMatchObject({ timesheets: [] });
  });

  it.for(UNEXPORTABLE_EMPLOYEES)(
    'rejects an employee with %j',
    async ([overrides, expectedText], { business, cli, connector }) => {
      await arrangeMyobPayDay(business, cli, overrides);

      const { exitCode, statusLines } = await cli.runCommand(EXPORT_ARGUMENTS);

      expect(exitCode).toBe(1);
      expect(statusLines.at(-1)).toContain(expectedText);
      expect(await pullBatch(connector)).toMatchObject({ timesheets: [] });
    },
  );
});

describe("holidays that lack the pay period's year", () => {
  const OLD_RULES = { holidays: ['2026-12-25'], categories: [ORDINARY] };

  it('block the export with a question', async ({ cli, connector, employee }) => {
    await syncWorkPeriod(employee);
    writePayRules(cli, OLD_RULES);

    const { exitCode, resultLines } = await cli.runCommand(EXPORT_ARGUMENTS);

    expect(exitCode).toBe(1);
    expect(resultLines[0]).toContain('none in 2027');
    expect(await pullBatch(connector)).toMatchObject({ timesheets: [] });
  });

  it.for([
    [
      'a night that ends in it',
      '2026-12-25',
      ['--from=2026-12-01', '--to=2026-12-31'],
      'none in 2027',
    ],
    ['a late day from it', '2027-01-01', ['--from=2027-01-01', '--to=2027-01-31'], 'none in 2026'],
  ])(
    'ask about another year for %s',
    async ([, holiday, periodArguments, expectedText], { api, cli, employee, manager }) => {
      api.setCurrentTime('2027-01-02T00:00:00.000Z');
      await submitCorrection(manager, {
        employeeId: employee.id,
        date: '2026-12-31',
        times: [['20:00', '02:00', 0]],
      });
      writePayRules(cli, { holidays: [holiday], categories: [ORDINARY] });

      const { resultLines } = await cli.runCommand(['export', ...periodArguments]);

      expect(resultLines[0]).toContain(expectedText);
    },
  );

  it('are accepted after the answer yes', async ({ cli, employee }) => {
    await syncWorkPeriod(employee);
    writePayRules(cli, OLD_RULES);
    await cli.runCommand(EXPORT_ARGUMENTS);

    await answerQuestion(cli, 'yes');

    expect(await runAndImport(cli)).toMatchObject({ 'pay-lines': [{ Hours: '7.5000' }] });
  });
});

describe('a batch that exists', () => {
  it.for(UNEXPORTABLE_EMPLOYEES)(
    'has adjustments for an employee with %j',
    async ([overrides, expectedText], { business, cli, connector }) => {
      await arrangeMyobPayDay(business, cli, overrides);
      await pullBatch(connector, PAY_DAY);

      const outbox = await runAndImport(cli);

      expect(outbox['pay-adjustments']).toMatchObject([
        { Hours: '8.0000', Reason: expect.stringContaining(expectedText) },
      ]);
      expect(outbox).not.toHaveProperty('myob');
    },
  );

  it('keeps its pay period when sync delivers it', async ({ cli, connector, employee }) => {
    await syncWorkPeriod(employee, { date: '2027-03-07' });
    writePayRules(cli, { categories: [ORDINARY] });
    await pullBatch(connector, { ...PAY_DAY, payPeriodStart: '2027-03-08' });

    expect(await runAndImport(cli, ['sync'])).toMatchObject({
      'pay-adjustments': [{ Date: '2027-03-07' }],
    });
  });

  it('keeps its staged files when the rules and layout change', async ({ business, cli }) => {
    await arrangeMyobPayDay(business, cli);
    await interruptExport(cli);
    writePayRules(cli, { categories: [{ name: 'Renamed' }] });
    cli.writeConfiguration({ payroll: { layout: 'totals' } });

    const outbox = await runAndImport(cli);

    expect(outbox.myob).toMatchObject([{ 'Payroll Category': 'Ordinary', Units: '8.00' }]);
    expect(outbox).not.toHaveProperty('totals');
  });
});
