import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';
import { listStoredNotifications } from '../support/notifications';
import {
  buildPublishedShift,
  buildUpcomingShift,
  listAvailableShifts,
  listShifts,
  listUpcomingShifts,
  postFilledShift,
  postShift,
  publishAvailableShift,
  publishShifts,
  publishUpcomingShift,
  requestShift,
  sendConnectorDecision,
  UPCOMING_DATE,
} from '../support/rosterRequests';

const RANGE = { from: UPCOMING_DATE, to: UPCOMING_DATE };

describe('replaceRange', () => {
  it('cancels an unlisted shift in the range', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee);

    const counts = await publishShifts(connector, [], RANGE);

    expect(counts.cancelledCount).toBe(1);
    expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('keeps a shift outside the range', async ({ connector, employee }) => {
    await publishShifts(connector, [buildPublishedShift(employee)]);

    await publishShifts(connector, [], RANGE);

    expect(await listShifts(employee)).toMatchObject([{ status: 'rostered' }]);
  });

  it('keeps a shift at another location', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee);

    await publishShifts(connector, [], { ...RANGE, locations: ['The Wharf'] });

    expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'rostered' }]);
  });

  it('matches a location in any letter case', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee);

    await publishShifts(connector, [], { ...RANGE, locations: ['HARBOUR st'] });

    expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('keeps a shift that a manager posted', async ({ connector, manager }) => {
    await postShift(manager);

    await publishShifts(connector, [], RANGE);

    expect(await listAvailableShifts(manager)).toHaveLength(1);
  });

  it('restores a shift that is listed again', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee);
    await publishShifts(connector, [], RANGE);

    const counts = await publishUpcomingShift(connector, employee);

    expect(counts.changedCount).toBe(1);
    expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'rostered' }]);
  });

  it.for([
    { ...RANGE, location: ['The Wharf'] },
    { from: '2027-03-12', to: '2027-03-11' },
  ])('rejects %j', async (replaceRange, { connector }) => {
    const response = await connector.put('/connector/shifts', { shifts: [], replaceRange });

    expect(response.status).toBe(400);
  });
});

describe('a new externalId', () => {
  it('matches a shift that would be cancelled, and notifies nobody', async ({
    api,
    connector,
    employee,
  }) => {
    await publishUpcomingShift(connector, employee);
    const shifts = await listUpcomingShifts(employee);

    await publishShifts(connector, [buildUpcomingShift(employee, { externalId: 'S2' })], RANGE);

    expect(await listUpcomingShifts(employee)).toEqual(shifts);
    expect(await listStoredNotifications(api, employee, 'roster_change')).toMatchObject([
      { title: 'New shift' },
    ]);
  });

  it('matches a posted shift that was filled', async ({ connector, employee, manager }) => {
    const shift = await postFilledShift(manager, employee);

    await publishUpcomingShift(connector, employee);

    expect(await listUpcomingShifts(employee)).toMatchObject([{ id: shift.id }]);
  });

  it('matches a posted shift only with the same role', async ({ connector, manager }) => {
    const postedShift = await postShift(manager);

    await publishShifts(connector, [
      buildUpcomingShift(null, { externalId: 'S1', role: 'Floor' }),
      buildUpcomingShift(null, { externalId: 'S2', role: 'Barista' }),
    ]);

    const shifts = await listAvailableShifts(manager);
    expect(shifts).toHaveLength(2);
    expect(shifts).toContainEqual({ ...postedShift, hasDirectOffer: false });
  });
});

describe('a stale export', () => {
  it.for(['S1', 'renumbered'])(
    'keeps an approval when the externalId is %s',
    async (externalId, { connector, employee }) => {
      const request = await requestShift(employee, await publishAvailableShift(employee));
      await sendConnectorDecision(connector, request, 'approved');

      await publishShifts(
        connector,
        [buildUpcomingShift(null, { externalId, notes: 'Busy' })],
        RANGE,
      );

      expect(await listUpcomingShifts(employee)).toMatchObject([
        { status: 'rostered', notes: 'Busy' },
      ]);
      expect(await listAvailableShifts(employee)).toEqual([]);
    },
  );
});
