import { describe, expect } from 'vitest';

import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { buildLeaveBlock, publishLeaveBlocks, requestLeave } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import { listStoredNotifications } from '../support/notifications';
import {
  listAvailableShifts,
  postFilledShift,
  postShift,
  publishAvailableShift,
  publishUpcomingShift,
  requestShift,
  toUpcomingInstant,
  UPCOMING_LEAVE,
} from '../support/rosterRequests';

describe('a pending shift request', () => {
  it.for([
    [{ start: toUpcomingInstant('10:00') }, 'shift_changed'],
    [{ location: 'Airport' }, 'shift_changed'],
    [{ cancelled: true }, 'shift_cancelled'],
  ])('is ended by %j with %s', async ([overrides, endReason], { connector, employee }) => {
    await requestShift(employee, await publishAvailableShift(employee));

    await publishUpcomingShift(connector, null, overrides);

    expect(await listItems(employee, '/shift-requests')).toMatchObject([
      { status: 'declined', endReason },
    ]);
  });

  it('notifies its employee of why it ended', async ({ api, connector, employee }) => {
    await requestShift(employee, await publishAvailableShift(employee));

    await publishUpcomingShift(connector, null, { start: toUpcomingInstant('10:00') });

    expect(await listStoredNotifications(api, employee, 'request_update')).toMatchObject([
      {
        title: 'Shift request ended',
        body: 'Thu 11 March, 9:00 am – 5:00 pm: The shift changed after you asked for it',
      },
    ]);
  });

  it('ends when its employee is approved for an overlapping shift', async ({
    manager,
    employee,
  }) => {
    const { id } = await requestShift(employee, await publishAvailableShift(employee));

    await postFilledShift(manager, employee);

    expect(await listItems(employee, '/shift-requests')).toContainEqual(
      expect.objectContaining({ id, endReason: 'shift_overlap' }),
    );
    expect(await listAvailableShifts(manager)).toMatchObject([{ status: 'available' }]);
  });
});

describe('clashes with leave', () => {
  it('are listed for a manager, pending leave included', async ({ manager, employee }) => {
    await requestShift(employee, await postShift(manager));

    await requestLeave(employee, UPCOMING_LEAVE);

    expect(await listItems(manager, '/posted-shifts')).toMatchObject([
      { requests: [{ clashingLeave: [{ kind: 'leave', isPending: true }] }] },
    ]);
  });

  it('are exported with a shift request', async ({ connector, employee }) => {
    await requestShift(employee, await publishAvailableShift(employee));

    await publishLeaveBlocks(connector, [
      buildLeaveBlock(employee, UPCOMING_LEAVE),
      buildLeaveBlock(employee, { externalId: 'L2' }),
    ]);

    expect(await exportRecords(connector, 'shiftRequests')).toMatchObject([
      { clashingLeave: [{ start: '2027-03-11', isPending: false }] },
    ]);
  });

  it('are exported with a leave request', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee);

    await requestLeave(employee, UPCOMING_LEAVE);

    expect(await exportRecords(connector, 'leaveRequests')).toMatchObject([
      { clashingShifts: [{ role: 'Barista' }] },
    ]);
  });
});
