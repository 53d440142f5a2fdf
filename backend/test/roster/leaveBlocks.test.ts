import { describe, expect } from 'vitest';

import { createTestBusiness, createTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/fixtures';
import {
  buildLeaveBlock,
  LEAVE_WEEK,
  listLeaveBlocks,
  PART_DAY,
  publishLeaveBlocks,
  putLeaveBlocks,
} from '../support/leaveRequests';

describe('GET /leave-blocks', () => {
  it('keeps the calendar dates of a business in Los Angeles', async ({ api }) => {
    const business = await createTestBusiness(api, { timezone: 'America/Los_Angeles' });
    const employee = await createTestEmployee(business);

    await publishLeaveBlocks(business.connector, [buildLeaveBlock(employee)]);

    expect(await listLeaveBlocks(employee)).toMatchObject([
      { start: '2027-03-30', end: '2027-04-02' },
    ]);
  });

  it('lists a block from its first date to its last', async ({ connector, employee }) => {
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee)]);
    const dates = ['2027-03-29', '2027-03-30', '2027-04-02', '2027-04-03'];

    const lists = await Promise.all(
      dates.map((date) => listLeaveBlocks(employee, { from: date, to: date })),
    );

    expect(lists.map((blocks) => blocks.length)).toEqual([0, 1, 1, 0]);
  });
});

describe('PUT /connector/leave-blocks', () => {
  it('counts added, changed, unchanged and cancelled rows', async ({ connector, employee }) => {
    const buildRow = (externalId, fields?) => buildLeaveBlock(employee, { externalId, ...fields });
    await publishLeaveBlocks(connector, [buildRow('L1'), buildRow('L2'), buildRow('L3')]);

    const response = await putLeaveBlocks(connector, [
      buildRow('L1'),
      buildRow('L2', { end: '2027-04-01' }),
      buildRow('L3', { cancelled: true }),
      buildRow('L4'),
    ]);

    expect(response.body).toEqual({
      addedCount: 1,
      changedCount: 1,
      unchangedCount: 1,
      cancelledCount: 1,
    });
  });

  it('keeps omitted times', async ({ connector, employee }) => {
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, PART_DAY)]);

    await publishLeaveBlocks(connector, [
      buildLeaveBlock(employee, { kind: 'unavailable', type: 'Uni' }),
    ]);

    expect(await listLeaveBlocks(employee)).toMatchObject([
      { type: 'Uni', startTime: '13:00', endTime: '18:00' },
    ]);
  });

  it('clears times that are null', async ({ connector, employee }) => {
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, PART_DAY)]);

    await publishLeaveBlocks(connector, [
      buildLeaveBlock(employee, { startTime: null, endTime: null }),
    ]);

    expect(await listLeaveBlocks(employee)).toMatchObject([{ startTime: null, endTime: null }]);
  });

  it('cancels only the unlisted blocks that start in replaceRange', async ({
    connector,
    employee,
  }) => {
    const earlierBlock = buildLeaveBlock(employee, { externalId: 'L2', start: '2027-03-28' });
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee), earlierBlock]);

    await publishLeaveBlocks(connector, [], LEAVE_WEEK);

    expect(await listLeaveBlocks(employee)).toMatchObject([{ start: '2027-03-28' }]);
  });

  it('restores a block that replaceRange cancelled', async ({ connector, employee }) => {
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee)]);
    await publishLeaveBlocks(connector, [], LEAVE_WEEK);

    await publishLeaveBlocks(connector, [buildLeaveBlock(employee)]);

    expect(await listLeaveBlocks(employee)).toHaveLength(1);
  });

  it('writes nothing in a dry run', async ({ connector, employee }) => {
    const leaveBlocks = [buildLeaveBlock(employee)];

    const response = await connector.put('/connector/leave-blocks?dryRun=true', { leaveBlocks });

    expect(response.body.addedCount).toBe(1);
    expect(await listLeaveBlocks(employee)).toEqual([]);
  });

  it.for([
    [{ end: '2027-03-29' }, 'end'],
    [{ startTime: '13:00' }, 'endTime'],
    [{ startTime: '1 pm', endTime: '18:00' }, 'startTime'],
    [{ employeeExternalId: 'E404' }, 'employeeExternalId'],
  ])(
    'stores nothing when a row has %j',
    async ([fields, expectedField], { connector, employee }) => {
      const invalidRow = buildLeaveBlock(employee, { externalId: 'L2', ...fields });

      const response = await putLeaveBlocks(connector, [buildLeaveBlock(employee), invalidRow]);

      expect(response).toMatchObject({
        status: 400,
        body: { details: [{ path: ['leaveBlocks', 1, expectedField] }] },
      });
      expect(await listLeaveBlocks(employee)).toEqual([]);
    },
  );
});
