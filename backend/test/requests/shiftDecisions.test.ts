import { describe, expect } from 'vitest';

import { setSuspension } from '../support/employeeRequests';
import { it as baseIt } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { listStoredNotifications } from '../support/notifications';
import {
  listAvailableShifts,
  listUpcomingShifts,
  publishAvailableShift,
  publishUpcomingShift,
  requestShift,
  sendConnectorDecision,
} from '../support/rosterRequests';

const it = baseIt.extend({
  shift: async ({ employee }, use) => use(await publishAvailableShift(employee)),
  request: async ({ employee, shift }, use) => use(await requestShift(employee, shift)),
});

describe('POST /connector/shift-requests/:id/decision', () => {
  it('assigns the shift and declines the other requests', async ({
    connector,
    employee,
    colleague,
    shift,
    request,
  }) => {
    await requestShift(colleague, shift);

    await sendConnectorDecision(connector, request, 'approved');

    expect(await listUpcomingShifts(employee)).toMatchObject([
      { id: shift.id, status: 'rostered' },
    ]);
    expect(await listItems(colleague, '/shift-requests')).toMatchObject([{ status: 'declined' }]);
  });

  it('gives the shift to one of two simultaneous approvals', async ({
    connector,
    employee,
    colleague,
    shift,
    request,
  }) => {
    const requests = [request, await requestShift(colleague, shift)];

    const responses = await Promise.all(
      requests.map((pendingRequest) =>
        sendConnectorDecision(connector, pendingRequest, 'approved'),
      ),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
    expect([
      ...(await listUpcomingShifts(employee)),
      ...(await listUpcomingShifts(colleague)),
    ]).toHaveLength(1);
  });

  it('sends one notification for a repeated approval', async ({
    api,
    connector,
    employee,
    request,
  }) => {
    await sendConnectorDecision(connector, request, 'approved');

    const response = await sendConnectorDecision(connector, request, 'approved');

    expect(response.body.status).toBe('approved');
    expect(await listStoredNotifications(api, employee, 'roster_change')).toEqual([]);
    expect(await listStoredNotifications(api, employee, 'request_update')).toMatchObject([
      { title: 'Shift request approved', body: 'You are working Thu 11 March, 9:00 am – 5:00 pm' },
    ]);
  });

  it('keeps the shift available after a decline', async ({ connector, employee, request }) => {
    await sendConnectorDecision(connector, request, 'declined');

    expect(await listAvailableShifts(employee)).toMatchObject([{ status: 'available' }]);
  });

  it('notifies the employee of a decline', async ({ api, connector, employee, request }) => {
    await sendConnectorDecision(connector, request, 'declined');

    expect(await listStoredNotifications(api, employee, 'request_update')).toMatchObject([
      { title: 'Shift request declined' },
    ]);
  });

  it('rejects an approval that overlaps a shift rostered since', async ({
    connector,
    employee,
    request,
  }) => {
    await publishUpcomingShift(connector, employee, { externalId: 'S2' });

    const response = await sendConnectorDecision(connector, request, 'approved');

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_overlap' } });
  });

  it('rejects an approval while its employee is suspended', async ({
    connector,
    manager,
    employee,
    request,
  }) => {
    await setSuspension(manager, employee, true);

    const response = await sendConnectorDecision(connector, request, 'approved');

    expect(response).toMatchObject({ status: 409, body: { code: 'account_suspended' } });
  });
});

describe('a request for a published shift', () => {
  it('is approved by a publish that assigns its employee', async ({
    connector,
    employee,
    request,
  }) => {
    await publishUpcomingShift(connector, employee);

    expect(await listItems(employee, '/shift-requests')).toMatchObject([
      { id: request.id, status: 'approved' },
    ]);
  });

  it('stays pending through a publish that changes only the notes', async ({
    connector,
    employee,
    request,
  }) => {
    await publishUpcomingShift(connector, null, { notes: 'Busy' });

    expect(await listItems(employee, '/shift-requests')).toMatchObject([
      { id: request.id, status: 'pending' },
    ]);
    expect(await listAvailableShifts(employee)).toMatchObject([{ status: 'requested' }]);
  });
});
