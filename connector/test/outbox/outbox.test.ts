import { randomUUID } from 'node:crypto';

import Papa from 'papaparse';
import { describe, expect } from 'vitest';

import { syncWorkPeriod } from '../../../backend/test/support/clockRequests';
import { submitCorrection } from '../../../backend/test/support/correctionRequests';
import {
  PAY_DAY,
  pullBatch,
  requestAddressChange,
} from '../../../backend/test/support/exportRequests';
import {
  buildPostedShift,
  listAvailableShifts,
  postShift,
} from '../../../backend/test/support/rosterRequests';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/fixtures';
import { EXPORT_ARGUMENTS, runAndImport } from '../support/outbox';

describe('sync', () => {
  it('writes clock events and no timesheets', async ({ cli, employee }) => {
    await syncWorkPeriod(employee);

    const outbox = await runAndImport(cli, ['sync']);

    expect(Object.keys(outbox)).toEqual(['clock-events']);
    expect(outbox['clock-events']).toMatchObject([
      { Event: 'Clock on', Time: '2027-03-08T09:00:00+11:00', Latitude: '-33.8587' },
      { Event: 'Clock off' },
      { Event: 'Default break', 'Default break minutes': '30' },
    ]);
  });

  it('writes nothing in a dry run', async ({ cli, employee }) => {
    await syncWorkPeriod(employee);

    expect(await runAndImport(cli, ['sync', '--dry-run'])).toEqual({});
  });

  it('delivers the timesheets of an interrupted export', async ({ cli, connector, employee }) => {
    await syncWorkPeriod(employee);
    await pullBatch(connector, PAY_DAY);

    expect(await runAndImport(cli, ['sync'])).toMatchObject({
      timesheets: [{ Hours: '7.5000' }],
    });
  });

  it('writes posted shifts that a roster file matches by Shift ID', async ({ cli, manager }) => {
    const { id } = await postShift(manager);
    const outbox = await runAndImport(cli, ['sync']);

    const { summary } = await cli.syncFile('roster.csv', Papa.unparse(outbox['posted-shifts']));

    expect(summary).toBe('roster.csv: 0 shifts added, 1 changed, 0 cancelled, 0 unchanged.');
    expect(await listAvailableShifts(manager)).toMatchObject([{ id }]);
  });

  it('writes a cancelled posted shift to its own file', async ({ cli, manager }) => {
    const { id } = await postShift(manager);
    await runAndImport(cli, ['sync']);

    await manager.post(`/posted-shifts/${id}/cancellation`);

    expect(await runAndImport(cli, ['sync'])).toEqual({
      'cancelled-shifts': [expect.objectContaining({ 'Shift ID': id })],
    });
  });
});

describe('export', () => {
  it("prints each file, named with its batch's date and id", async ({
    cli,
    connector,
    employee,
  }) => {
    await syncWorkPeriod(employee, { date: '2027-03-07' });
    await syncWorkPeriod(employee);
    const { id } = await pullBatch(connector, PAY_DAY);

    const { resultLines } = await cli.runCommand(EXPORT_ARGUMENTS);

    expect(resultLines).toEqual([
      `outbox/timesheets-2027-03-10-180000-${id}.csv: 2 timesheets.`,
      `outbox/work-periods-2027-03-10-180000-${id}.csv: 2 work periods.`,
      `outbox/clock-events/clock-events-2027-03-10-180000-${id}.csv: 6 clock events.`,
      'Exported 15.0000 hours in 2 timesheets.',
      'That includes 1 day from before 8 Mar 2027 or changed since an earlier export.',
      '8 Mar 2027 to 9 Mar 2027 has 0 exceptions.',
      'outbox/exceptions-2027-03-08-2027-03-09.csv: 0 exceptions.',
    ]);
  });

  it('writes timesheets and work periods in the documented columns', async ({ business, cli }) => {
    const employee = await createTestEmployee(business, {
      externalId: '1001',
      defaultBreakMinutes: 30,
    });
    await syncWorkPeriod(employee, { start: '09:00:50', end: '17:10:10' });

    await cli.runCommand(EXPORT_ARGUMENTS);

    const names = cli.listFiles('outbox').filter((name) => /^(timesheets|work-periods)/.test(name));
    expect(names.flatMap((name) => cli.readFile(`outbox/${name}`).trim().split('\r\n'))).toEqual([
      'Employee number,Last name,First name,Date,Hours,Worked minutes,Break minutes,Default break,Revision',
      '1001,Nair,Priya,2027-03-08,7.6667,460,30,yes,1',
      'Employee number,Last name,First name,Date,Start,End,Break minutes,Role,Location,Revision',
      '1001,Nair,Priya,2027-03-08,2027-03-08T09:00:00+11:00,2027-03-08T17:10:00+11:00,30,,,1',
    ]);
  });

  it('exports the hours after a batch that sync left unacknowledged', async ({
    cli,
    connector,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    await pullBatch(connector);

    const outbox = await runAndImport(cli);

    expect(outbox.timesheets).toMatchObject([{ Hours: '7.5000' }]);
    expect(outbox['clock-events']).toHaveLength(3);
  });

  it('rewrites a file that a killed run staged only in part', async ({
    cli,
    connector,
    employee,
  }) => {
    await syncWorkPeriod(employee);
    const { id } = await pullBatch(connector, PAY_DAY);
    cli.writeFile(`.staging/${id}/timesheets.tmp`, 'Employee num');

    expect(await runAndImport(cli)).toMatchObject({ timesheets: [{ Hours: '7.5000' }] });
  });

  it('writes no timesheets on a repeated export', async ({ cli, employee }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);

    expect(await runAndImport(cli)).toEqual({ exceptions: [] });
  });

  it('reverses a day that was not worked with negative Hours and no times', async ({
    cli,
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee);
    await runAndImport(cli);

    await submitCorrection(manager, { employeeId: employee.id, times: [] });

    expect(await runAndImport(cli)).toMatchObject({
      timesheets: [{ Hours: '-7.5000' }],
      'revised-work-periods': [{ Date: '2027-03-08', Start: '', End: '' }],
    });
  });

  it.for([
    ['8/3/2027', '2027-03-09', '--from 8/3/2027 is not a date'],
    ['2027-02-15', '2027-02-31', '--to 2027-02-31 is not a date'],
    ['2027-03-09', '2027-03-08', "--from must be the pay period's first day"],
  ])('rejects --from %s --to %s', async ([from, to, expectedText], { cli }) => {
    expect(await cli.runCommand(['export', '--from', from, '--to', to])).toMatchObject({
      exitCode: 1,
      statusLines: [expect.stringContaining(expectedText)],
    });
  });
});

it('keeps =1+1 as text in every outbox file', async ({ business, cli, manager }) => {
  const employee = await createTestEmployee(business, { firstName: '=1+1' });
  await syncWorkPeriod(employee);
  await cli.runCommand(EXPORT_ARGUMENTS);
  await syncWorkPeriod(employee, { start: '18:00', end: '19:00', isLocationMocked: true });
  await requestAddressChange(employee);
  const shift = buildPostedShift({ notes: '=1+1' });
  await manager.post('/posted-shifts', shift);
  await manager.post(`/posted-shifts/${shift.id}/cancellation`);
  await manager.post('/posted-shifts', { ...shift, id: randomUUID() });

  const outbox = await runAndImport(cli);

  expect(Object.keys(outbox)).toHaveLength(8);
  for (const row of Object.values(outbox).flat())
    expect(row['First name'] ?? row.Notes).toBe("'=1+1");
});
