import { describe, expect } from 'vitest';

import { listLeaveBlocks } from '../../../backend/test/support/leaveRequests';
import { itWithEmployee as it } from '../support/fixtures';

const HEADER = 'Employee number,Kind,Type,Start date,End date';
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const RANGE_FILE_NAME = 'leave-2027-03-01-2027-03-31.csv';

function buildRow(day) {
  return `1001,Leave,Annual leave,${day}/3/27,${day}/3/27`;
}

describe('leave file', () => {
  it('moves leave by its Leave ID', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('leave.csv', [`Leave ID,${HEADER}`, `L1,${buildRow(15)}`]);

    await cli.syncFile('leave.csv', [`Leave ID,${HEADER}`, `L1,${buildRow(22)}`]);

    expect(await listLeaveBlocks(numberedEmployee, MARCH)).toMatchObject([{ start: '2027-03-22' }]);
  });

  it("moves leave within the range in the file's name", async ({ cli, numberedEmployee }) => {
    await cli.syncFile(RANGE_FILE_NAME, [HEADER, buildRow(15)]);

    await cli.syncFile(RANGE_FILE_NAME, [HEADER, buildRow(22)]);

    expect(await listLeaveBlocks(numberedEmployee, MARCH)).toMatchObject([{ start: '2027-03-22' }]);
  });

  it('cancels a row that is marked Cancelled', async ({ cli }) => {
    const header = `Leave ID,${HEADER},Cancelled`;
    await cli.syncFile('leave.csv', [header, `L1,${buildRow(15)},`]);

    const { summary } = await cli.syncFile('leave.csv', [header, `L1,${buildRow(15)},Yes`]);

    expect(summary).toContain('1 cancelled');
  });

  it('publishes unavailable times', async ({ cli, numberedEmployee }) => {
    await cli.syncFile(RANGE_FILE_NAME, [
      `${HEADER},Start time,End time`,
      '1001,unavailable,Study,15/3/27,19/3/27,8am,12:30 PM',
    ]);

    expect(await listLeaveBlocks(numberedEmployee, MARCH)).toMatchObject([
      { kind: 'unavailable', startTime: '08:00', endTime: '12:30' },
    ]);
  });

  it('lists each change in a dry run', async ({ cli }) => {
    await cli.syncFile(RANGE_FILE_NAME, [HEADER, buildRow(15), buildRow(22)]);
    const row = '1001,Leave,Annual leave,15/3/27,16/3/27';

    const { details } = await cli.syncFile(RANGE_FILE_NAME, [HEADER, row], '--dry-run');

    expect(details.slice(1)).toEqual([
      'Changed: Priya Nair (1001), Annual leave, 15 Mar 2027 to 16 Mar 2027 (was 15 Mar 2027)',
      'Cancelled: Priya Nair (1001), Annual leave, 22 Mar 2027',
      '1 employee would be notified.',
    ]);
  });

  it('asks before it cancels most of the range', async ({ cli }) => {
    await cli.syncFile(RANGE_FILE_NAME, [HEADER, ...[1, 2, 3, 4, 5, 6].map(buildRow)]);

    const { details } = await cli.syncFile(RANGE_FILE_NAME, [HEADER]);

    expect(details[0]).toMatch(/would cancel 6 of the 6 leave records .* Is it complete\?/);
  });

  it.for([
    ['no Leave ID column and no range', 'leave.csv', [HEADER, buildRow(15)], 'would show twice'],
    ['an empty Leave ID', 'leave.csv', [`Leave ID,${HEADER}`, `,${buildRow(15)}`], 'filled in'],
    ['a repeated row', RANGE_FILE_NAME, [HEADER, buildRow(15), buildRow(15)], 'repeats row 2'],
    ['reversed dates', RANGE_FILE_NAME, [HEADER, '1001,leave,Sick,9/3/27,8/3/27'], 'is before'],
    ['other dates', RANGE_FILE_NAME, [HEADER, '1001,leave,Sick,9/4/27,9/4/27'], 'is outside'],
    ['one time', RANGE_FILE_NAME, [`${HEADER},End time`, `${buildRow(15)},5pm`], 'needs a Start'],
    [
      'times without pm',
      RANGE_FILE_NAME,
      [`${HEADER},Start time,End time`, `${buildRow(15)},9am,5:00`],
      'needs am or pm',
    ],
    [
      'a rounded Leave ID',
      'leave.csv',
      [`Leave ID,${HEADER}`, `2.02703E+11,${buildRow(15)}`],
      'was rounded by a spreadsheet',
    ],
    [
      'a file of balances',
      'Leave Balances.csv',
      ['Employee number,Type,Hours,As of'],
      'start its name with balances',
    ],
  ])('rejects %s', async ([, fileName, lines, expectedError], { cli }) => {
    const { details } = await cli.syncFile(fileName, lines);

    expect(details).toEqual([expect.stringContaining(expectedError)]);
  });
});
