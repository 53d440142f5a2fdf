import { readdirSync } from 'node:fs';

import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { submitCorrection } from '../../../backend/test/support/correctionRequests';
import { PAY_DAY, pullBatch } from '../../../backend/test/support/exportRequests';
import { exportPayPeriod } from '../../src/payDay/exportPayPeriod';
import { previewExport } from '../../src/payDay/previewExport';
import { it, itWithEmployee } from '../support/fixtures';
import { EXPORT_ARGUMENTS, interruptExport, runAndImport, writePayRules } from '../support/outbox';
import { ORDINARY, OVERTIME } from '../support/payroll';

const PREVIEW_ARGUMENTS = [...EXPORT_ARGUMENTS, '--dry-run'];
const PERIOD = { from: '2027-03-08', to: '2027-03-09' };
const WEEKLY_RULES = { weeklyOvertimeHours: 6, categories: [OVERTIME, ORDINARY] };

describe('export --dry-run', () => {
  itWithEmployee(
    "prints each employee's roster, categories, leave and excluded days",
    async ({ cli, numberedEmployee }) => {
      await cli.syncFile('roster.csv', [
        'Employee number,Date,Start,End,Role,Location',
        '1001,2027-03-08,09:00,16:30,Barista,Quay',
      ]);
      await cli.syncFile('leave.csv', [
        'Leave ID,Employee number,Kind,Type,Start date,End date',
        'L1,1001,leave,Annual leave,2027-03-09,2027-03-10',
      ]);
      await syncWorkPeriod(numberedEmployee);
      await submitCorrection(numberedEmployee, { date: '2027-03-09' });
      writePayRules(cli, WEEKLY_RULES);

      const { resultLines } = await cli.runCommand(PREVIEW_ARGUMENTS);

      expect(resultLines.slice(1, 9)).toEqual([
        'Priya Nair (1001)',
        'Rostered: 7.5000 hours',
        'Ordinary: 6.0000 hours',
        'Overtime: 2.0000 hours',
        'Annual leave: 9 Mar 2027 to 10 Mar 2027',
        'Check 8 Mar 2027 to 14 Mar 2027: its leave is not counted toward weekly overtime.',
        'Held back: 9 Mar 2027',
        'The export would write 8.0000 hours in 1 timesheet.',
      ]);
    },
  );

  it('prints an adjustment as its difference from the ledger', async ({
    cli,
    employee,
    manager,
  }) => {
    writePayRules(cli, WEEKLY_RULES);
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await submitCorrection(manager, { employeeId: employee.id });

    const { resultLines } = await cli.runCommand(PREVIEW_ARGUMENTS);

    expect(resultLines).toContain(
      'Adjustment for 8 Mar 2027, Overtime: 0.5000 hours. Changed after it was exported.',
    );
  });

  it('prints an exception with its reason', async ({ cli, employee }) => {
    await submitCorrection(employee, { date: '2027-03-09' });

    const { resultLines } = await cli.runCommand(PREVIEW_ARGUMENTS);

    expect(resultLines).toContain(
      `9 Mar 2027, Priya Nair (${employee.externalId}): A correction is waiting for a manager. Held back.`,
    );
  });

  it('writes no file and makes no batch', async ({ cli, connector, employee }) => {
    writePayRules(cli, { ...WEEKLY_RULES, holidays: ['2026-12-25'] });
    await syncWorkPeriod(employee);

    const { exitCode } = await cli.runCommand(PREVIEW_ARGUMENTS);

    expect(exitCode).toBe(0);
    const entries = readdirSync(cli.directory, { recursive: true, withFileTypes: true });
    const fileNames = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    expect(fileNames.sort()).toEqual(['connector.json', 'pay-rules.json']);
    expect(await pullBatch(connector)).toMatchObject({ timesheets: [] });
  });

  it('exits with 1 for a value that the layout cannot hold', async ({ cli, employee }) => {
    writePayRules(cli, { categories: [{ name: 'x'.repeat(32) }] });
    cli.writeConfiguration({ payroll: { layout: 'myob' } });
    await syncWorkPeriod(employee);

    expect(await cli.runCommand(PREVIEW_ARGUMENTS)).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining('longer than 31 characters')],
    });
  });

  it.for([
    ['before staging', (_cli, connector) => pullBatch(connector, PAY_DAY)],
    ['after staging', (cli) => interruptExport(cli)],
  ])(
    'prints the hours of an export that was interrupted %s',
    async ([, interrupt], { cli, connector, employee }) => {
      await syncWorkPeriod(employee);
      await interrupt(cli, connector);

      const { resultLines } = await cli.runCommand(PREVIEW_ARGUMENTS);

      expect(resultLines[1]).toContain('interrupted');
      expect(resultLines).toContain('The export would write 7.5000 hours in 1 timesheet.');
    },
  );
});

describe("exportPayPeriod with a preview's fingerprint", () => {
  async function previewAndExport(cli, makeChange) {
    const { fingerprint } = await cli.runInSession((session) => previewExport(session, PERIOD));
    await makeChange();
    return cli.runInSession((session) => exportPayPeriod(session, PERIOD, fingerprint));
  }

  it('exports when only hours after the period have changed', async ({ cli, employee }) => {
    await syncWorkPeriod(employee);

    const result = await previewAndExport(cli, () =>
      syncWorkPeriod(employee, { date: '2027-03-10' }),
    );

    expect(result).toMatchObject({
      status: 'exported',
      deliveries: [{ summary: { minutes: 450 } }],
    });
  });

  it('delivers nothing when the hours have changed', async ({ cli, employee }) => {
    await syncWorkPeriod(employee);

    const result = await previewAndExport(cli, () =>
      syncWorkPeriod(employee, { date: '2027-03-09' }),
    );

    expect(result).toMatchObject({ status: 'changed', deliveries: [] });
  });

  it('delivers nothing when the rules have changed', async ({ cli, employee }) => {
    await syncWorkPeriod(employee);

    const result = await previewAndExport(cli, () => writePayRules(cli, WEEKLY_RULES));

    expect(result).toMatchObject({ status: 'changed', deliveries: [] });
  });
});
