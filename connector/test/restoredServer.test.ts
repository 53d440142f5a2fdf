import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../backend/test/support/clockRequests';
import { submitCorrection } from '../../backend/test/support/correctionRequests';
import { PAY_DAY, pullBatch } from '../../backend/test/support/exportRequests';
import { it } from './support/fixtures';
import { EXPORT_ARGUMENTS, runAndImport } from './support/outbox';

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
