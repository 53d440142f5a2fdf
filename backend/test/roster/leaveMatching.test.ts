import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';
import {
  buildLeaveBlock,
  createApprovedBlock,
  LEAVE_WEEK,
  listLeaveBlocks,
  listLeaveRequests,
  PART_DAY,
  publishLeaveBlocks,
  putLeaveBlocks,
  requestLeave,
  sendLeaveDecision,
} from '../support/leaveRequests';

describe('an approved block', () => {
  it('is not cancelled by replaceRange', async ({ connector, employee }) => {
    await createApprovedBlock(employee);

    await publishLeaveBlocks(connector, [], LEAVE_WEEK);

    expect(await listLeaveBlocks(employee)).toHaveLength(1);
  });

  it('keeps its id when a published block matches it', async ({ connector, employee }) => {
    await createApprovedBlock(employee);
    const [{ id }] = await listLeaveBlocks(employee);

    const response = await putLeaveBlocks(connector, [
      buildLeaveBlock(employee, { type: 'Holiday' }),
    ]);

    expect(response.body).toMatchObject({ addedCount: 0, changedCount: 1 });
    expect(await listLeaveBlocks(employee)).toMatchObject([{ id, type: 'Holiday' }]);
  });

  it('keeps the times that the published block omits', async ({ connector, employee }) => {
    await createApprovedBlock(employee, PART_DAY);

    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, { kind: 'unavailable' })]);

    expect(await listLeaveBlocks(employee)).toMatchObject([
      { startTime: '13:00', endTime: '18:00' },
    ]);
  });

  it('is cancelled by replaceRange once a published block has matched it', async ({
    connector,
    employee,
  }) => {
    await createApprovedBlock(employee);
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee)]);

    await publishLeaveBlocks(connector, [], LEAVE_WEEK);

    expect(await listLeaveBlocks(employee)).toEqual([]);
  });

  it('is cancelled by a new block that is published as cancelled', async ({
    connector,
    employee,
  }) => {
    await createApprovedBlock(employee);

    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, { cancelled: true })]);

    expect(await listLeaveBlocks(employee)).toEqual([]);
  });

  it('is replaced by a stored block that moves onto its dates', async ({ connector, employee }) => {
    await publishLeaveBlocks(connector, [
      buildLeaveBlock(employee, { start: '2027-03-29', end: '2027-03-29' }),
    ]);
    await createApprovedBlock(employee);

    await publishLeaveBlocks(connector, [buildLeaveBlock(employee)]);

    expect(await listLeaveBlocks(employee)).toHaveLength(1);
  });

  it('is matched by a new block while a stored one is cancelled', async ({
    connector,
    employee,
  }) => {
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, PART_DAY)]);
    await createApprovedBlock(employee, { ...PART_DAY, type: 'Exam', startTime: '12:10' });

    await publishLeaveBlocks(connector, [
      buildLeaveBlock(employee, { ...PART_DAY, cancelled: true }),
      buildLeaveBlock(employee, { ...PART_DAY, externalId: 'L2', startTime: '12:00' }),
    ]);

    expect(await listLeaveBlocks(employee)).toMatchObject([{ startTime: '12:00' }]);
  });

  it.for([
    ['kind', { kind: 'leave' }],
    ['type and end', { type: 'Exam', end: '2027-04-01' }],
    ['part of the day', { startTime: '08:00', endTime: '10:00' }],
  ])(
    'is not matched by a block with another %s',
    async ([, overrides], { connector, employee }) => {
      await createApprovedBlock(employee, PART_DAY);

      await publishLeaveBlocks(
        connector,
        [buildLeaveBlock(employee, { ...PART_DAY, ...overrides })],
        LEAVE_WEEK,
      );

      expect(await listLeaveBlocks(employee)).toHaveLength(2);
    },
  );

  it("is not matched by a colleague's block", async ({ connector, employee, colleague }) => {
    await createApprovedBlock(employee);

    await publishLeaveBlocks(connector, [buildLeaveBlock(colleague)]);

    expect(await listLeaveBlocks(employee)).toHaveLength(1);
  });

  it('is not created when part of it has already been published', async ({
    connector,
    employee,
  }) => {
    const request = await requestLeave(employee);
    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, { end: '2027-03-31' })]);

    await sendLeaveDecision(connector, request, 'approved');

    expect(await listLeaveBlocks(employee)).toHaveLength(1);
  });
});

describe('a pending request', () => {
  it('is approved by publishing its block', async ({ connector, employee }) => {
    await requestLeave(employee);

    await publishLeaveBlocks(connector, [buildLeaveBlock(employee)]);

    expect(await listLeaveRequests(employee)).toMatchObject([{ status: 'approved' }]);
  });

  it('is approved by publishing it in parts', async ({ connector, employee }) => {
    await requestLeave(employee);

    await publishLeaveBlocks(connector, [
      buildLeaveBlock(employee, { end: '2027-03-31' }),
      buildLeaveBlock(employee, { externalId: 'L2', start: '2027-04-01' }),
    ]);

    expect(await listLeaveRequests(employee)).toMatchObject([{ status: 'approved' }]);
  });

  it('stays pending when only part of each day is published', async ({ connector, employee }) => {
    await requestLeave(employee, { kind: 'unavailable' });

    await publishLeaveBlocks(connector, [buildLeaveBlock(employee, PART_DAY)]);

    expect(await listLeaveRequests(employee)).toMatchObject([{ status: 'pending' }]);
  });
});
