import { buildClockEvent, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import { syncClockEvents } from '../support/clockRequests';
import { it } from '../support/fixtures';
import { listStoredNotifications } from '../support/notifications';
import {
  buildPublishedShift,
  buildUpcomingShift,
  listShifts,
  listUpcomingShifts,
  publishShifts,
  publishUpcomingShift,
} from '../support/rosterRequests';
import { holdEmployeeLock, waitUntilBlockedBy } from '../support/rowLocks';

describe('PUT /connector/shifts', () => {
  it('shows a shift only to its employee', async ({ connector, employee, colleague }) => {
    await publishShifts(connector, [buildPublishedShift(employee)]);

    expect(await listShifts(employee)).toMatchObject([{ role: 'Barista', status: 'rostered' }]);
    expect(await listShifts(colleague)).toEqual([]);
  });

  it('lists an overnight shift on its start date only', async ({ connector, employee }) => {
    const times = { start: toTestInstant('22:00'), end: toTestInstant('06:00', '2027-03-09') };

    await publishShifts(connector, [buildPublishedShift(employee, times)]);

    expect(await listShifts(employee, '2027-03-08')).toHaveLength(1);
    expect(await listShifts(employee, '2027-03-09')).toEqual([]);
  });

  it('counts added, changed, unchanged and cancelled rows', async ({ connector, employee }) => {
    const buildRow = (externalId, fields?) =>
      buildPublishedShift(employee, { externalId, ...fields });
    await publishShifts(connector, [buildRow('S1'), buildRow('S2'), buildRow('S3')]);

    const counts = await publishShifts(connector, [
      buildRow('S1'),
      buildRow('S2', { role: 'Floor' }),
      buildRow('S3', { cancelled: true }),
      buildRow('S4'),
    ]);

    expect(counts).toEqual({
      addedCount: 1,
      changedCount: 1,
      unchangedCount: 1,
      cancelledCount: 1,
    });
  });

  it('keeps the stored value of an omitted optional field', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee, { notes: 'Opening', cancelled: true });

    await publishUpcomingShift(connector, employee);

    expect(await listUpcomingShifts(employee)).toMatchObject([
      { notes: 'Opening', status: 'cancelled' },
    ]);
  });

  it('writes nothing in a dry run', async ({ api, connector, employee }) => {
    const shifts = [buildUpcomingShift(employee)];

    const response = await connector.put('/connector/shifts?dryRun=true', { shifts });

    expect(response.body).toMatchObject({ addedCount: 1 });
    expect(await listUpcomingShifts(employee)).toEqual([]);
    expect(await listStoredNotifications(api, employee, 'roster_change')).toEqual([]);
  });

  it.for([
    ['end', '2027-03-07T21:00:00.000Z'],
    ['start', '2027-02-31T09:00:00+11:00'],
    ['employeeExternalId', 'E404'],
    ['externalId', 'S1'],
  ])(
    'stores nothing and reports the row when %s is %s',
    async ([field, value], { connector, employee }) => {
      const invalidRow = buildPublishedShift(employee, { externalId: 'S2', [field]: value });

      const response = await connector.put('/connector/shifts', {
        shifts: [buildPublishedShift(employee), invalidRow],
      });

      expect(response).toMatchObject({
        status: 400,
        body: { details: [{ path: ['shifts', 1, field] }] },
      });
      expect(response.body.message).toContain(value);
      expect(await listShifts(employee)).toEqual([]);
    },
  );

  it('does not block a clock event that references a shift which it is changing', async ({
    api,
    connector,
    employee,
    colleague,
  }) => {
    await publishShifts(connector, [
      buildPublishedShift(employee),
      buildUpcomingShift(colleague, { externalId: 'S2' }),
    ]);
    const [shift] = await listShifts(employee);
    // The publish writes both shifts, then waits to store the colleague's change.
    const lockHolder = await holdEmployeeLock(api, colleague);
    const pendingPublish = publishShifts(connector, [
      buildPublishedShift(employee, { role: 'Floor' }),
      buildUpcomingShift(colleague, { externalId: 'S2', role: 'Floor' }),
    ]);
    await waitUntilBlockedBy(lockHolder);

    const results = await syncClockEvents(employee, [buildClockEvent({ shiftId: shift.id })]);
    await lockHolder.query('commit');
    await pendingPublish;

    expect(results).toMatchObject([{ syncState: 'synced' }]);
  });
});
