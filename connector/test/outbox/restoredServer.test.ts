import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { submitCorrection } from '../../../backend/test/support/correctionRequests';
import { acknowledgeBatch, PAY_DAY, pullBatch } from '../../../backend/test/support/exportRequests';
import { it } from '../support/fixtures';
import { EXPORT_ARGUMENTS, importOutbox, interruptExport, runAndImport } from '../support/outbox';
import { answerQuestion } from '../support/questions';

const AFTER_RESTORE = '2027-03-10T08:00:00.000Z';

/** Leaves the employee's timesheets as a backup from before their first export would. */
async function deleteExportHistory({ database }, employee) {
  await database.execute(sql`
    with timesheet as (
      update timesheets set status = 'closed' where employee_id = ${employee.id} returning id)
    delete from timesheet_revisions where timesheet_id in (select id from timesheet)`);
}

function correctEndTime(manager, employee, end) {
  return submitCorrection(manager, {
    employeeId: employee.id,
    times: [['09:00', end, 30]],
  });
}

describe('export from a server that was restored from a backup', () => {
  it('excludes a timesheet that the ledger holds', async ({ api, cli, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await deleteExportHistory(api, employee);

    expect(await runAndImport(cli)).toEqual({ exceptions: [] });
  });

  it('lists a day with the delivered total at other times as a conflict', async ({
    api,
    cli,
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await submitCorrection(manager, { employeeId: employee.id, times: [['13:00', '21:00', 30]] });
    await deleteExportHistory(api, employee);

    expect(await runAndImport(cli)).toEqual({
      exceptions: [expect.objectContaining({ Reason: expect.stringContaining('different times') })],
    });
  });

  it('finishes an interrupted export whose batch the server lacks', async ({
    api,
    business,
    cli,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await interruptExport(cli);
    importOutbox(cli);
    await deleteExportHistory(api, employee);
    await api.database.execute(sql`delete from export_batches where business_id = ${business.id}`);

    expect(Object.keys(await runAndImport(cli))).toEqual(['clock-events', 'exceptions']);
  });

  it('prints the count of excluded timesheets', async ({ api, cli, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await deleteExportHistory(api, employee);

    const { resultLines } = await cli.runCommand(EXPORT_ARGUMENTS);

    expect(resultLines).toContain('Left out 1 timesheet that an earlier export held.');
  });

  it("writes a colleague's new hours on the same date", async ({
    api,
    cli,
    employee,
    colleague,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await deleteExportHistory(api, employee);
    await syncWorkPeriod(colleague);

    const { timesheets } = await runAndImport(cli);

    expect(timesheets).toMatchObject([{ 'Employee number': colleague.externalId }]);
  });

  it('writes each change as the difference from the last file', async ({
    api,
    cli,
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await deleteExportHistory(api, employee);

    api.setCurrentTime(AFTER_RESTORE);
    await correctEndTime(manager, employee, '18:00');
    const firstOutbox = await runAndImport(cli);
    await correctEndTime(manager, employee, '17:30');
    const secondOutbox = await runAndImport(cli);

    expect([...firstOutbox.timesheets, ...secondOutbox.timesheets]).toMatchObject([
      { Hours: '1.0000', Revision: '2' },
      { Hours: '-0.5000', Revision: '3' },
    ]);
  });
});

describe('a day whose exported correction was lost in a restore', () => {
  const LATER_EXPORT_ARGUMENTS = ['export', '--from', '2027-03-22', '--to', '2027-03-28'];

  /** Exports a correction of the clocked day from 7.5 to 3 hours, then reverts the database. */
  async function exportLostCorrection({ database }, cli, employee, manager) {
    const { rows } = await database.execute(sql`
      select to_json(timesheets) as backup,
        (select count(*) from timesheet_revisions where timesheet_id = timesheets.id) as revision
      from timesheets where employee_id = ${employee.id}`);
    const [{ backup, revision }] = rows;
    await correctEndTime(manager, employee, '12:30');
    await runAndImport(cli);
    await database.execute(sql`
      with correction as (delete from timesheet_corrections where employee_id = ${employee.id}),
        revision as (
          delete from timesheet_revisions where timesheet_id = ${backup.id} and revision > ${revision})
      update timesheets set (status, worked_minutes, is_default_break, work_periods) = (
        select status, worked_minutes, is_default_break, work_periods
        from json_populate_record(null::timesheets, ${JSON.stringify(backup)}))
      where id = ${backup.id}`);
  }

  const itAfterRestore = it.extend({
    restoredDay: [
      async ({ api, cli, employee, manager }, use) => {
        await syncWorkPeriod(employee);
        await use(await exportLostCorrection(api, cli, employee, manager));
      },
      { auto: true },
    ],
  });

  itAfterRestore('is excluded, and listed with both totals', async ({ cli }) => {
    expect(await runAndImport(cli)).toEqual({
      exceptions: [
        expect.objectContaining({
          'Held back': 'yes',
          Reason: expect.stringMatching(/Payroll has 3.0000 hours.*7.5000 hours/),
        }),
      ],
    });
  });

  itAfterRestore('stays listed in a later pay period', async ({ cli }) => {
    await runAndImport(cli);

    expect(await runAndImport(cli, LATER_EXPORT_ARGUMENTS)).toEqual({
      exceptions: [expect.objectContaining({ Date: '2027-03-08' })],
    });
  });

  itAfterRestore('stays excluded when more clock events arrive', async ({ cli, employee }) => {
    await runAndImport(cli);

    await syncWorkPeriod(employee, { start: '18:00', end: '19:00' });

    expect(await runAndImport(cli)).not.toHaveProperty('timesheets');
  });

  itAfterRestore('is paid once after a person confirms it', async ({ cli }) => {
    await runAndImport(cli);

    await answerQuestion(cli, 'yes');

    expect([await runAndImport(cli), await runAndImport(cli)]).toEqual([
      expect.objectContaining({
        timesheets: [expect.objectContaining({ Hours: '4.5000', Revision: '2' })],
      }),
      { exceptions: [] },
    ]);
  });

  itAfterRestore("is not listed after a person keeps payroll's hours", async ({ cli }) => {
    await runAndImport(cli);

    await answerQuestion(cli, 'no');

    expect(await runAndImport(cli)).toEqual({ exceptions: [] });
  });

  itAfterRestore('is resolved by the same correction', async ({ cli, employee, manager }) => {
    await runAndImport(cli);

    await correctEndTime(manager, employee, '12:30');

    expect(await runAndImport(cli)).toEqual({ exceptions: [] });
  });

  itAfterRestore(
    'pays another correction as its difference from the ledger',
    async ({ api, cli, employee, manager }) => {
      await runAndImport(cli);
      api.setCurrentTime(AFTER_RESTORE);

      await correctEndTime(manager, employee, '13:30');

      expect(await runAndImport(cli)).toMatchObject({
        timesheets: [{ Hours: '1.0000' }],
        exceptions: [],
      });
    },
  );

  it.for([
    ['its', EXPORT_ARGUMENTS],
    ['a later', LATER_EXPORT_ARGUMENTS],
  ])(
    'is listed in %s pay period when the backup shows it as exported',
    async ([, exportArguments], { api, cli, employee, manager }) => {
      await syncWorkPeriod(employee);
      await runAndImport(cli);
      await exportLostCorrection(api, cli, employee, manager);

      expect(await runAndImport(cli, exportArguments)).toEqual({
        exceptions: [expect.objectContaining({ 'Held back': 'yes' })],
      });
    },
  );
});

describe('the ledger', () => {
  it("uses the server's delta after a revision that it lacks", async ({
    cli,
    connector,
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await correctEndTime(manager, employee, '18:00');
    await acknowledgeBatch(connector, await pullBatch(connector, PAY_DAY));
    await correctEndTime(manager, employee, '18:15');

    const { timesheets } = await runAndImport(cli);

    expect(timesheets).toMatchObject([{ Hours: '0.2500', Revision: '3' }]);
  });

  it("finds a renumbered employee's entries", async ({ api, cli, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await api.database.execute(
      sql`update employees set external_id = '2001' where id = ${employee.id}`,
    );
    await deleteExportHistory(api, employee);

    expect(await runAndImport(cli)).toEqual({ exceptions: [] });
  });

  it("keeps a date's earlier entries", async ({ api, cli, employee, colleague }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);
    await syncWorkPeriod(colleague);
    await runAndImport(cli);
    await deleteExportHistory(api, employee);

    expect(await runAndImport(cli)).toEqual({ exceptions: [] });
  });

  it('stops the export when a file is damaged', async ({ business, cli, employee }) => {
    await syncWorkPeriod(employee);
    cli.writeFile(`ledger/${business.id}/2027-03-08.json`, '[{"employee');

    expect(await cli.runCommand(EXPORT_ARGUMENTS)).toMatchObject({
      exitCode: 1,
      statusLines: expect.arrayContaining([expect.stringContaining('2027-03-08.json is damaged')]),
    });
  });
});
