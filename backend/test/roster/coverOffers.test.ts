import { describe, expect } from 'vitest';

import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { listStoredNotifications } from '../support/notifications';
import {
  listAvailableShifts,
  listUpcomingShifts,
  offerShift,
  postFilledShift,
  publishOfferedShift,
  publishUpcomingShift,
  requestShift,
  sendConnectorDecision,
  toUpcomingInstant,
} from '../support/rosterRequests';

describe('an offer for cover', () => {
  it('shows colleagues an unfilled shift without notes', async ({ employee, colleague }) => {
    await publishOfferedShift(employee, { notes: 'Safe code' });

    expect(await listAvailableShifts(colleague)).toMatchObject([
      { employeeId: null, notes: '', status: 'available' },
    ]);
  });

  it('reveals neither its owner nor the notes to a requester', async ({ employee, colleague }) => {
    const shift = await publishOfferedShift(employee, { notes: 'Safe code' });

    const responses = [
      await requestShift(colleague, shift),
      await listAvailableShifts(colleague),
      await listItems(colleague, '/shift-requests'),
      await listItems(colleague, '/notifications'),
      await colleague.get(`/shifts/${shift.id}`),
    ];

    expect(JSON.stringify(responses)).not.toMatch(
      new RegExp(`${employee.id}|Priya|Nair|Safe code`),
    );
  });

  it("is not among its owner's available shifts", async ({ employee }) => {
    await publishOfferedShift(employee);

    expect(await listAvailableShifts(employee)).toEqual([]);
  });

  it('notifies only colleagues, once', async ({ api, employee, colleague }) => {
    await offerShift(employee, await publishOfferedShift(employee));

    expect(await listStoredNotifications(api, colleague, 'available_shift')).toHaveLength(1);
    expect(await listStoredNotifications(api, employee, 'available_shift')).toEqual([]);
  });

  it('leaves the shift rostered through a declined request', async ({
    connector,
    employee,
    colleague,
  }) => {
    const request = await requestShift(colleague, await publishOfferedShift(employee));

    await sendConnectorDecision(connector, request, 'declined');

    expect(await listUpcomingShifts(employee)).toMatchObject([
      { status: 'rostered', isOfferedForCover: true },
    ]);
  });

  it('keeps its requests through a publish that changes nothing', async ({
    connector,
    employee,
    colleague,
  }) => {
    await requestShift(colleague, await publishOfferedShift(employee));

    await publishUpcomingShift(connector, employee, { cancelled: false });

    expect(await listItems(colleague, '/shift-requests')).toMatchObject([{ status: 'pending' }]);
  });

  it('does not export a posted shift again', async ({ connector, manager, employee }) => {
    const shift = await postFilledShift(manager, employee);
    await exportRecords(connector, 'postedShifts');

    await offerShift(employee, shift);

    expect(await exportRecords(connector, 'postedShifts')).toEqual([]);
  });

  it('exports its requests once a published row matches its posted shift', async ({
    connector,
    manager,
    employee,
    colleague,
  }) => {
    const shift = await postFilledShift(manager, employee);
    const { id } = await requestShift(colleague, await offerShift(employee, shift));
    await exportRecords(connector, 'shiftRequests');

    await publishUpcomingShift(connector, employee);

    expect(await exportRecords(connector, 'shiftRequests')).toMatchObject([
      { id, status: 'pending' },
    ]);
  });

  it('is rejected once the shift has started', async ({ api, connector, employee }) => {
    await publishUpcomingShift(connector, employee);
    const [shift] = await listUpcomingShifts(employee);
    api.setCurrentTime(shift.start);

    const response = await employee.post(`/shifts/${shift.id}/cover-offer`);

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_started' } });
  });
});

describe('an offer for cover that ends', () => {
  it('hides the shift from colleagues after a withdrawal', async ({ employee, colleague }) => {
    const shift = await publishOfferedShift(employee);

    await employee.post(`/shifts/${shift.id}/cover-offer/withdrawal`);

    expect(await listAvailableShifts(colleague)).toEqual([]);
  });

  it('declines the pending requests after a withdrawal', async ({ employee, colleague }) => {
    const shift = await publishOfferedShift(employee);
    await requestShift(colleague, shift);

    await employee.post(`/shifts/${shift.id}/cover-offer/withdrawal`);

    expect(await listItems(colleague, '/shift-requests')).toMatchObject([{ status: 'declined' }]);
  });

  it.for([
    ['a change', { end: toUpcomingInstant('18:00') }],
    ['a cancellation', { cancelled: true }],
    ['the removal of its employee', { employeeExternalId: null }],
  ])(
    'declines the pending requests after %s',
    async ([, overrides], { connector, employee, colleague }) => {
      await requestShift(colleague, await publishOfferedShift(employee));

      await publishUpcomingShift(connector, employee, overrides);

      expect(await listUpcomingShifts(employee)).toMatchObject([{ isOfferedForCover: false }]);
      expect(await listItems(colleague, '/shift-requests')).toMatchObject([{ status: 'declined' }]);
    },
  );

  it('notifies the owner when a shift update ends the offer', async ({
    api,
    connector,
    employee,
  }) => {
    await publishOfferedShift(employee);

    await publishUpcomingShift(connector, employee, { location: 'Pier Rd' });

    expect(await listStoredNotifications(api, employee, 'roster_change')).toContainEqual(
      expect.objectContaining({
        body: 'Thu 11 March is now at Pier Rd. The change ended your offer for cover',
      }),
    );
  });

  it('hides the shift from colleagues once the shift starts', async ({
    api,
    employee,
    colleague,
  }) => {
    const shift = await publishOfferedShift(employee);

    api.setCurrentTime(shift.start);

    expect(await listAvailableShifts(colleague)).toEqual([]);
  });
});
