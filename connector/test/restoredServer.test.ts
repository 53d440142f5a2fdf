import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../backend/test/support/clockRequests';
import { submitCorrection } from '../../backend/test/support/correctionRequests';
import { PAY_DAY, pullBatch } from '../../backend/test/support/exportRequests';
import { it } from './support/fixtures';
import { EXPORT_ARGUMENTS, importOutbox, interruptExport, runAndImport } from './support/outbox';
import { answerQuestion } from './support/questions';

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
  it('excludes a timesheet that the ledger holds', async ({ api, computer, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    await deleteExportHistory(api, employee);

    expect(await runAndImport(computer)).toEqual({ exceptions: [] });
  });

  it('lists a day with the delivered total at other times as a conflict', async ({
    api,
    computer,
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    await submitCorrection(manager, { employeeId: employee.id, times: [['13:00', '21:00', 30]] });
    await deleteExportHistory(api, employee);

    expect(await runAndImport(computer)).toEqual({
      exceptions: [expect.objectContaining({ Reason: expect.stringContaining('different times') })],
    });
  });

  it('finishes an interrupted export whose batch the server lacks', async ({
    api,
    business,
    computer,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await interruptExport(computer);
    importOutbox(computer);
    await deleteExportHistory(api, employee);
    await api.database.execute(sql`delete from export_batches where business_id = ${business.id}`);

    expect(Object.keys(await runAndImport(computer))).toEqual(['clock-events', 'exceptions']);
  });

  it('prints the count of excluded timesheets', async ({ api, computer, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    await deleteExportHistory(api, employee);

    const { resultLines } = await computer.runCommand(EXPORT_ARGUMENTS);

    expect(resultLines).toContain('Left out 1 timesheet that an earlier export held.');
  });

  it("writes a colleague's new hours on the same date", async ({
    api,
    computer,
    employee,
    colleague,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    await deleteExportHistory(api, employee);
    await syncWorkPeriod(colleague);

    const { timesheets } = await runAndImport(computer);

    expect(timesheets).toMatchObject([{ 'Employee number': colleague.externalId }]);
  });

  it('writes each change as the difference from the last file', async ({
    api,
    computer,
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    await deleteExportHistory(api, employee);

    api.setCurrentTime(AFTER_RESTORE);
    await correctEndTime(manager, employee, '18:00');
    const firstOutbox = await runAndImport(computer);
    await correctEndTime(manager, employee, '17:30');
    const secondOutbox = await runAndImport(computer);

    expect([...firstOutbox.timesheets, ...secondOutbox.timesheets]).toMatchObject([
      { Hours: '1.0000', Revision: '2' },
      { Hours: '-0.5000', Revision: '3' },
    ]);
  });
});

describe('a day whose exported correction was lost in a restore', () => {
  const LATER_EXPORT_ARGUMENTS = ['export', '--from', '2027-03-22', '--to', '2027-03-28'];

  /** Exports a correction of the clocked day from 7.5 to 3 hours, then reverts the database. */
  async function exportLostCorrection({ database }, computer, employee, manager) {
    const { rows } = await database.execute(sql`
      select to_json(timesheets) as backup,
        (select count(*) from timesheet_revisions where timesheet_id = timesheets.id) as revision
      from timesheets where employee_id = ${employee.id}`);
    const [{ backup, revision }] = rows;
    await correctEndTime(manager, employee, '12:30');
    await runAndImport(computer);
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
      async ({ api, computer, employee, manager }, use) => {
        await syncWorkPeriod(employee);
        await use(await exportLostCorrection(api, computer, employee, manager));
      },
      { auto: true },
    ],
  });

  itAfterRestore('is excluded, and listed with both totals', async ({ computer }) => {
    expect(await runAndImport(computer)).toEqual({
      exceptions: [
        expect.objectContaining({
          'Held back': 'yes',
          Reason: expect.stringMatching(/Payroll has 3.0000 hours.*7.5000 hours/),
        }),
      ],
    });
  });

  itAfterRestore('stays listed in a later pay period', async ({ computer }) => {
    await runAndImport(computer);

    expect(await runAndImport(computer, LATER_EXPORT_ARGUMENTS)).toEqual({
      exceptions: [expect.objectContaining({ Date: '2027-03-08' })],
    });
  });

  itAfterRestore('stays excluded when more clock events arrive', async ({ computer, employee }) => {
    await runAndImport(computer);

    await syncWorkPeriod(employee, { start: '18:00', end: '19:00' });

    expect(await runAndImport(computer)).not.toHaveProperty('timesheets');
  });

  itAfterRestore('is paid once after a person confirms it', async ({ computer }) => {
    await runAndImport(computer);

    await answerQuestion(computer, 'yes');

    expect([await runAndImport(computer), await runAndImport(computer)]).toEqual([
      expect.objectContaining({
        timesheets: [expect.objectContaining({ Hours: '4.5000', Revision: '2' })],
      }),
      { exceptions: [] },
    ]);
  });

  itAfterRestore("is not listed after a person keeps payroll's hours", async ({ computer }) => {
    await runAndImport(computer);

    await answerQuestion(computer, 'no');

    expect(await runAndImport(computer)).toEqual({ exceptions: [] });
  });

  itAfterRestore('is resolved by the same correction', async ({ computer, employee, manager }) => {
    await runAndImport(computer);

    await correctEndTime(manager, employee, '12:30');

    expect(await runAndImport(computer)).toEqual({ exceptions: [] });
  });

  itAfterRestore(
    'pays another correction as its difference from the ledger',
    async ({ api, computer, employee, manager }) => {
      await runAndImport(computer);
      api.setCurrentTime(AFTER_RESTORE);

      await correctEndTime(manager, employee, '13:30');

      expect(await runAndImport(computer)).toMatchObject({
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
    async ([, exportArguments], { api, computer, employee, manager }) => {
      await syncWorkPeriod(employee);
      await runAndImport(computer);
      await exportLostCorrection(api, computer, employee, manager);

      expect(await runAndImport(computer, exportArguments)).toEqual({
        exceptions: [expect.objectContaining({ 'Held back': 'yes' })],
      });
    },
  );
});

describe('the ledger', () => {
  it("uses the server's delta after a revision that it lacks", async ({
    computer,
    connector,
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    await correctEndTime(manager, employee, '18:00');
    const { id } = await pullBatch(connector, PAY_DAY);
    await connector.post(`/connector/exports/${id}/ack`, {});
    await correctEndTime(manager, employee, '18:15');

    const { timesheets } = await runAndImport(computer);

    expect(timesheets).toMatchObject([{ Hours: '0.2500', Revision: '3' }]);
  });

  it("finds a renumbered employee's entries", async ({ api, computer, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    await api.database.execute(
      sql`update employees set external_id = '2001' where id = ${employee.id}`,
    );
    await deleteExportHistory(api, employee);

    expect(await runAndImport(computer)).toEqual({ exceptions: [] });
  });

  it("keeps a date's earlier entries", async ({ api, computer, employee, colleague }) => {
    await syncWorkPeriod(employee);
    await runAndImport(computer);
    await syncWorkPeriod(colleague);
    await runAndImport(computer);
    await deleteExportHistory(api, employee);

    expect(await runAndImport(computer)).toEqual({ exceptions: [] });
  });

  it('stops the export when a file is damaged', async ({ business, computer, employee }) => {
    await syncWorkPeriod(employee);
    computer.writeFile(`ledger/${business.id}/2027-03-08.json`, '[{"employee');

    expect(await computer.runCommand(EXPORT_ARGUMENTS)).toMatchObject({
      exitCode: 1,
      statusLines: expect.arrayContaining([expect.stringContaining('2027-03-08.json is damaged')]),
    });
  });
});
