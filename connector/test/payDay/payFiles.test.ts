import { cpSync, rmSync } from 'node:fs';

import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { submitCorrection } from '../../../backend/test/support/correctionRequests';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/fixtures';
import { EXPORT_ARGUMENTS, runAndImport, writePayRules } from '../support/outbox';
import { ORDINARY, OVERTIME } from '../support/payroll';

const WEEKLY_RULES = { weeklyOvertimeHours: 10, categories: [OVERTIME, ORDINARY] };

function listAmounts(rows) {
  return rows.map((row) => [row.Date, row.Category, row.Hours]);
}

function shortenFirstDay(manager, employee) {
  return submitCorrection(manager, { employeeId: employee.id, times: [['09:00', '16:00', 30]] });
}

function writeRulesWithCasualGroup(cli) {
  const groups = { default: { categories: [ORDINARY] }, casual: { categories: [{ name: 'C1' }] } };
  cli.writeFile('pay-rules.json', JSON.stringify({ groups }));
}

function syncPayGroup(cli, employee, payGroup) {
  return cli.syncFile('employees.csv', [
    'Employee number,First name,Last name,Pay group',
    `${employee.externalId},Priya,Nair,${payGroup}`,
  ]);
}

describe('pay-lines', () => {
  const EVENING = { name: 'Evening', from: '19:00', to: '24:00' };

  it('has the documented columns', async ({ business, cli }) => {
    const employee = await createTestEmployee(business, { externalId: '1001' });
    await syncWorkPeriod(employee, { start: '15:00', end: '21:30' });
    writePayRules(cli, { categories: [{ ...EVENING, unitsName: 'Loading' }, ORDINARY] });

    await cli.runCommand(EXPORT_ARGUMENTS);

    const fileName = cli.listFiles('outbox').find((name) => name.startsWith('pay-lines'));
    expect(cli.readFile(`outbox/${fileName}`).trim().split('\r\n')).toEqual([
      'Employee number,Last name,First name,Date,Category,Location,Hours,Units',
      '1001,Nair,Priya,2027-03-08,Ordinary,,4.0000,',
      '1001,Nair,Priya,2027-03-08,Evening,,2.5000,',
      '1001,Nair,Priya,2027-03-08,Loading,,,3',
    ]);
  });

  it('excludes a clocked break at its times', async ({ cli, employee }) => {
    await syncWorkPeriod(employee, { start: '15:00', end: '22:00', breaks: [['21:00', '21:30']] });
    writePayRules(cli, { categories: [EVENING, ORDINARY] });

    const outbox = await runAndImport(cli);

    expect(listAmounts(outbox['pay-lines'])).toEqual([
      ['2027-03-08', 'Ordinary', '4.0000'],
      ['2027-03-08', 'Evening', '2.5000'],
    ]);
  });

  it('uses the Pay group of the employees file', async ({ cli, employee }) => {
    await syncPayGroup(cli, employee, 'Casual');
    await syncWorkPeriod(employee);
    writeRulesWithCasualGroup(cli);

    expect(await runAndImport(cli)).toMatchObject({ 'pay-lines': [{ Category: 'C1' }] });
  });

  it('counts hours delivered before the rules existed toward overtime', async ({
    cli,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    writePayRules(cli, WEEKLY_RULES);
    await syncWorkPeriod(employee, { date: '2027-03-09' });

    const outbox = await runAndImport(cli);

    expect(listAmounts(outbox['pay-lines'])).toEqual([
      ['2027-03-09', 'Ordinary', '2.5000'],
      ['2027-03-09', 'Overtime', '5.0000'],
    ]);
    expect(outbox).not.toHaveProperty('pay-adjustments');
  });

  it("counts an earlier pay period's hours toward overtime after the ledger is lost", async ({
    cli,
    employee,
  }) => {
    writePayRules(cli, WEEKLY_RULES);
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    rmSync(cli.getPath('ledger'), { recursive: true });
    await syncWorkPeriod(employee, { date: '2027-03-09' });

    const outbox = await runAndImport(cli, ['export', '--from=2027-03-09', '--to=2027-03-09']);

    expect(listAmounts(outbox['pay-lines'])).toContainEqual(['2027-03-09', 'Overtime', '5.0000']);
  });
});

describe('pay-adjustments', () => {
  it('holds a first-time date before the pay period', async ({ cli, employee }) => {
    writePayRules(cli, WEEKLY_RULES);
    await syncWorkPeriod(employee, { date: '2027-03-07' });

    const outbox = await runAndImport(cli);

    expect(outbox['pay-adjustments']).toMatchObject([
      { Category: 'Ordinary', Hours: '7.5000', Reason: 'Worked before this pay period.' },
    ]);
    expect(outbox).not.toHaveProperty('pay-lines');
  });

  it('moves a later date out of overtime when an earlier one is shortened', async ({
    cli,
    employee,
    manager,
  }) => {
    writePayRules(cli, WEEKLY_RULES);
    await syncWorkPeriod(employee);
    await syncWorkPeriod(employee, { date: '2027-03-09' });
    await runAndImport(cli);

    await shortenFirstDay(manager, employee);

    expect(listAmounts((await runAndImport(cli))['pay-adjustments'])).toEqual([
      ['2027-03-08', 'Ordinary', '-1.0000'],
      ['2027-03-09', 'Ordinary', '1.0000'],
      ['2027-03-09', 'Overtime', '-1.0000'],
    ]);
  });

  it('moves a date that was delivered without rules into overtime when an earlier one arrives late', async ({
    cli,
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee, { date: '2027-03-09' });
    await runAndImport(cli);
    writePayRules(cli, WEEKLY_RULES);

    await submitCorrection(manager, { employeeId: employee.id, times: [['09:00', '13:00', 0]] });

    expect(listAmounts((await runAndImport(cli))['pay-adjustments'])).toEqual([
      ['2027-03-09', 'Ordinary', '-1.5000'],
      ['2027-03-09', 'Overtime', '1.5000'],
    ]);
  });

  it("does not repeat the overtime that a revision missing from the ledger's backup moved", async ({
    cli,
    employee,
    manager,
  }) => {
    writePayRules(cli, WEEKLY_RULES);
    await syncWorkPeriod(employee);
    await syncWorkPeriod(employee, { date: '2027-03-09' });
    await runAndImport(cli);
    cpSync(cli.getPath('ledger'), cli.getPath('backup'), { recursive: true });
    await shortenFirstDay(manager, employee);
    await runAndImport(cli);
    cpSync(cli.getPath('backup'), cli.getPath('ledger'), { recursive: true });
    await syncWorkPeriod(employee, { date: '2027-03-10' });

    const outbox = await runAndImport(cli, ['export', '--from=2027-03-10', '--to=2027-03-10']);

    expect(listAmounts(outbox['pay-lines'])).toEqual([['2027-03-10', 'Overtime', '7.5000']]);
    expect(outbox).not.toHaveProperty('pay-adjustments');
  });

  it('categorizes a changed date by the pay group that it was delivered with', async ({
    cli,
    employee,
    manager,
  }) => {
    writeRulesWithCasualGroup(cli);
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await syncPayGroup(cli, employee, 'Casual');
    await shortenFirstDay(manager, employee);
    await syncWorkPeriod(employee, { date: '2027-03-09' });

    expect(await runAndImport(cli)).toMatchObject({
      'pay-adjustments': [{ Date: '2027-03-08', Category: 'Ordinary' }],
      'pay-lines': [{ Date: '2027-03-09', Category: 'C1' }],
    });
  });

  it('writes fewer units as a negative number', async ({ cli, employee, manager }) => {
    writePayRules(cli, { categories: [{ ...ORDINARY, unitsName: 'Loading' }] });
    await syncWorkPeriod(employee);
    await runAndImport(cli);

    await shortenFirstDay(manager, employee);

    expect((await runAndImport(cli))['pay-adjustments'].at(-1).Units).toBe('-1');
  });

  it('categorizes a changed date by the rules that it was delivered with', async ({
    cli,
    employee,
    manager,
  }) => {
    writePayRules(cli, WEEKLY_RULES);
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    writePayRules(cli, { categories: [{ name: 'Renamed' }] });

    await shortenFirstDay(manager, employee);

    expect(listAmounts((await runAndImport(cli))['pay-adjustments'])).toEqual([
      ['2027-03-08', 'Ordinary', '-1.0000'],
    ]);
  });

  it('has no category for a changed date that was delivered without rules', async ({
    cli,
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    writePayRules(cli, WEEKLY_RULES);

    await shortenFirstDay(manager, employee);

    expect(listAmounts((await runAndImport(cli))['pay-adjustments'])).toEqual([
      ['2027-03-08', '', '-1.0000'],
    ]);
  });
});

describe('a layout', () => {
  it('is printed as the one file to import', async ({ cli, employee }) => {
    writePayRules(cli, WEEKLY_RULES);
    cli.writeConfiguration({ payroll: { layout: 'MYOB' } });
    await syncWorkPeriod(employee);

    const { resultLines } = await cli.runCommand(EXPORT_ARGUMENTS);

    expect(resultLines).toContainEqual(expect.stringMatching(/^Import only outbox.myob-.*\.txt$/));
  });

  it('of times needs no rules, and leaves changes to the adjustments', async ({
    cli,
    employee,
    manager,
  }) => {
    cli.writeConfiguration({ payroll: { layout: 'times' } });
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await shortenFirstDay(manager, employee);
    await syncWorkPeriod(employee, { date: '2027-03-09' });

    expect(await runAndImport(cli)).toMatchObject({
      times: [{ Date: '2027-03-09' }],
      'pay-adjustments': [{ Date: '2027-03-08', Hours: '-1.0000' }],
    });
  });
});
