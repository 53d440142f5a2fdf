import { describe, expect } from 'vitest';

import {
  createApprovedBlock,
  endSeries,
  listLeaveBlocks,
  requestLeave,
  SERIES,
} from '../../../backend/test/support/leaveRequests';
import { itWithEmployee as it } from '../support/fixtures';
import { runAndImport } from '../support/outbox';

const FILE_NAME = 'leave-2027-03-01-2027-06-30.csv';
const HEADER = 'Employee number,Kind,Type,Start date,End date,Weekdays';

describe('a leave file', () => {
  it('publishes rows that differ only in Weekdays', async ({ cli, numberedEmployee }) => {
    await cli.syncFile(FILE_NAME, [
      HEADER,
      '1001,unavailable,Uni,1/3/27,30/6/27,Tuesdays',
      '1001,unavailable,Uni,1/3/27,30/6/27,Thursdays',
    ]);

    const blocks = await listLeaveBlocks(numberedEmployee);

    expect(blocks.map(({ start }) => start).sort()).toEqual(['2027-03-30', '2027-04-01']);
  });

  it('rejects Weekdays that are outside the dates', async ({ cli }) => {
    const row = '1001,unavailable,Uni,15/3/27,16/3/27,Fri';

    const { details } = await cli.syncFile(FILE_NAME, [HEADER, row]);

    expect(details[0]).toContain('has no day between the Start date and the End date');
  });
});

describe('sync', () => {
  it('writes a repeating request as one row', async ({ cli, numberedEmployee }) => {
    await requestLeave(numberedEmployee, SERIES);

    expect((await runAndImport(cli, ['sync'])).requests).toMatchObject([
      {
        Details: expect.stringMatching(
          /^Unavailable, Uni, Tuesdays and Thursdays, .*, 13:00 to 18:00$/,
        ),
      },
    ]);
  });

  it('writes an ending to its own file', async ({ cli, numberedEmployee }) => {
    await createApprovedBlock(numberedEmployee, SERIES);
    await endSeries(numberedEmployee, '2027-03-25');

    expect(await runAndImport(cli, ['sync'])).toMatchObject({
      'ended-unavailability': [
        { 'Employee number': '1001', Weekdays: 'Tue, Thu', 'Available from': '2027-03-25' },
      ],
    });
  });
});
