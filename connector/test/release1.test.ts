import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect } from 'vitest';

import { listLeaveBlocks } from '../../backend/test/support/leaveRequests';
import { listItems } from '../../backend/test/support/listItems';
import { RELEASE_1_DIRECTORY, release1Fixtures } from '../../backend/test/support/release1';
import { listShifts } from '../../backend/test/support/rosterRequests';
import { it as connectorTest } from './support/fixtures';
import { importOutbox, runAndImport } from './support/outbox';

// The directory's last export was killed after delivering its timesheets file, and before updating
// the ledger. Only the ledger records the export of 2027-03-03: the database was restored after it.
const it = connectorTest.extend({
  ...release1Fixtures,
  release1Files: [
    async ({ cli }, use) => {
      cpSync(join(RELEASE_1_DIRECTORY, 'connector'), cli.directory, { recursive: true });
      await use(undefined);
    },
    { auto: true },
  ],
});

describe('an export from a release 1 directory', () => {
  it('pays each hour once, counting the files that release 1 delivered', async ({ cli }) => {
    const release1Rows = importOutbox(cli).timesheets;

    const { timesheets } = await runAndImport(cli);

    const rows = [...release1Rows, ...timesheets];
    expect(
      rows.map((row) => [row['Employee number'], row.Date, row.Revision, row.Hours]).sort(),
    ).toEqual([
      ['1001', '2027-03-01', '1', '7.5000'],
      ['1001', '2027-03-01', '2', '-0.5000'],
      ['1001', '2027-03-02', '1', '7.2500'],
      ['1001', '2027-03-02', '2', '1.0000'],
      ['1001', '2027-03-08', '1', '7.5000'],
      ['1002', '2027-03-01', '1', '7.5000'],
      ['1002', '2027-03-08', '1', '7.7500'],
      ['1003', '2027-03-03', '1', '7.5000'],
      ['1003', '2027-03-09', '1', '6.0000'],
      ['1005', '2027-03-02', '1', '4.0000'],
    ]);
  });

  it('delivers the files that the interrupted export left staged', async ({ cli }) => {
    const rowsByPrefix = await runAndImport(cli);

    expect(rowsByPrefix['work-periods'].map((row) => [row['Employee number'], row.Start])).toEqual([
      ['1001', '2027-03-08T09:00:00+11:00'],
      ['1002', '2027-03-08T10:00:00+11:00'],
      ['1002', '2027-03-08T17:00:00+11:00'],
      ['1003', '2027-03-09T08:00:00+11:00'],
    ]);
  });

  it('delivers no timesheet when it is repeated', async ({ cli }) => {
    await runAndImport(cli);

    expect(await runAndImport(cli)).not.toHaveProperty('timesheets');
  });
});

describe('a file that release 1 published', () => {
  function republishFile(cli, fileName) {
    return cli.syncFile(fileName, cli.readFile(`processed/${fileName}`));
  }

  function fetchRosterState(employee) {
    return Promise.all([
      listShifts(employee, '2027-03-01', '2027-03-21'),
      listLeaveBlocks(employee, { from: '2027-03-01', to: '2027-06-30' }),
      listItems(employee, '/shift-requests'),
      listItems(employee, '/notifications'),
    ]);
  }

  it.for([
    ['employees.csv', 5],
    ['sites.csv', 2],
    ['roster-harbour.csv', 11],
    ['roster-wharf-2027-03-01-2027-03-21.csv', 8],
    ['leave.csv', 4],
    ['leave-2027-05-01-2027-05-31.csv', 1],
    ['balances.csv', 2],
    ['payslips.csv', 3],
    ['payslips-february.csv', 1],
  ])('is unchanged when sent again: %s', async ([fileName, rowCount], { cli }) => {
    const { summary } = await republishFile(cli, fileName);

    expect(summary).toContain(`0 changed, 0 cancelled, ${rowCount} unchanged`);
  });

  it.for([
    'roster-harbour.csv',
    'roster-wharf-2027-03-01-2027-03-21.csv',
    'leave.csv',
    'leave-2027-05-01-2027-05-31.csv',
  ])('changes nothing for employees when sent again: %s', async (fileName, { cli, priya, tom }) => {
    const expectedStates = await Promise.all([priya, tom].map(fetchRosterState));

    const { exitCode } = await republishFile(cli, fileName);

    expect(exitCode).toBe(0);
    expect(await Promise.all([priya, tom].map(fetchRosterState))).toEqual(expectedStates);
  });
});

it('applies a decision in a requests file that release 1 wrote', async ({ cli, tom }) => {
  const fileName = cli.listFiles('outbox').find((name) => name.startsWith('requests'));
  const text = cli.readFile(`outbox/${fileName}`);

  await cli.syncFile(fileName, text.replace(/(Cover for Priya.*),,/, '$1,yes,'));

  expect(await listShifts(tom, '2027-03-13')).toMatchObject([
    { role: 'Barista', status: 'rostered' },
    { role: 'Bar', status: 'rostered' },
  ]);
});
