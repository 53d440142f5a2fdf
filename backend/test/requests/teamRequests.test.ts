import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { createLocationManager } from '../support/employeeRequests';
import { it } from '../support/fixtures';
import { buildLeaveRequest, requestLeave, sendLeaveDecision } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import { listStoredNotifications } from '../support/notifications';
import {
  disableManagerDecisions,
  publishAvailableShift,
  publishOfferedShift,
  publishUpcomingShift,
  requestShift,
  toUpcomingInstant,
  UPCOMING_LEAVE,
} from '../support/rosterRequests';

async function requestAvailableShift(employee) {
  return requestShift(employee, await publishAvailableShift(employee));
}

function listRequestedShifts(manager) {
  return listItems(manager, '/team/requested-shifts');
}

describe('GET /team/requested-shifts', () => {
  it('groups the requests for one shift', async ({ manager, employee, colleague }) => {
    const shift = await publishAvailableShift(employee);
    await requestShift(employee, shift);
    await requestShift(colleague, shift);

    expect(await listRequestedShifts(manager)).toMatchObject([
      { id: shift.id, requests: [{ status: 'pending' }, { status: 'pending' }] },
    ]);
  });

  it('returns the name of the covered employee', async ({ manager, employee, colleague }) => {
    await requestShift(colleague, await publishOfferedShift(employee));

    expect(await listRequestedShifts(manager)).toMatchObject([
      { employee: { firstName: 'Priya' } },
    ]);
  });

  it("adds the shift to the requester's week", async ({ connector, manager, employee }) => {
    const evening = { start: toUpcomingInstant('18:00'), end: toUpcomingInstant('20:00') };
    await publishUpcomingShift(connector, employee, { externalId: 'S2', ...evening });
    await requestAvailableShift(employee);

    expect(await listRequestedShifts(manager)).toMatchObject([
      { requests: [{ weekMinutes: 600 }] },
    ]);
  });

  it("returns the requester's clashing leave", async ({ manager, employee }) => {
    await requestLeave(employee, UPCOMING_LEAVE);
    await requestAvailableShift(employee);

    expect(await listRequestedShifts(manager)).toMatchObject([
      { requests: [{ clashingLeave: [{ isPending: true }] }] },
    ]);
  });

  it("omits the hours and leave of a requester outside the caller's scope", async ({
    business,
    manager,
  }) => {
    const locationManager = await createLocationManager(business, 'Harbour St');
    await requestAvailableShift(manager);

    const [{ requests }] = await listRequestedShifts(locationManager);

    expect(requests[0]).not.toHaveProperty('weekMinutes');
    expect(requests[0]).not.toHaveProperty('clashingLeave');
  });

  it('omits a shift that has started', async ({ api, manager, employee }) => {
    await requestAvailableShift(employee);

    api.setCurrentTime(toUpcomingInstant('09:00'));

    expect(await listRequestedShifts(manager)).toEqual([]);
  });

  it("sets otherDecider to manager for the caller's own request", async ({ business, manager }) => {
    await createTestEmployee(business, { role: 'manager' });
    await requestAvailableShift(manager);

    expect(await listRequestedShifts(manager)).toMatchObject([
      { requests: [{ otherDecider: 'manager' }] },
    ]);
  });

  it('sets otherDecider to desktop with canManagersFillPublishedShifts off', async ({
    connector,
    manager,
    employee,
  }) => {
    await disableManagerDecisions(connector);
    await requestAvailableShift(employee);

    expect(await listRequestedShifts(manager)).toMatchObject([
      { requests: [{ otherDecider: 'desktop' }] },
    ]);
  });
});

describe('GET /team/leave-requests', () => {
  it('counts the shifts during the leave', async ({ connector, manager, employee }) => {
    await publishUpcomingShift(connector, employee);
    await requestLeave(employee, UPCOMING_LEAVE);

    expect(await listItems(manager, '/team/leave-requests')).toMatchObject([
      { employee: { firstName: 'Priya' }, clashingShiftCount: 1 },
    ]);
  });

  it('omits a decided request', async ({ connector, manager, employee }) => {
    await sendLeaveDecision(connector, await requestLeave(employee), 'approved');

    expect(await listItems(manager, '/team/leave-requests')).toEqual([]);
  });
});

describe('requestCount', () => {
  const getRequestCount = async (caller) => (await caller.get('/me/updates')).body.requestCount;

  it('counts a request that the manager can decide', async ({ manager, employee }) => {
    await requestAvailableShift(employee);

    expect(await getRequestCount(manager)).toBe(1);
  });

  it('excludes a request that another manager must decide', async ({ business, manager }) => {
    await createTestEmployee(business, { role: 'manager' });
    await requestAvailableShift(manager);

    expect(await getRequestCount(manager)).toBe(0);
  });

  it('is 0 for an employee', async ({ employee, colleague }) => {
    await requestAvailableShift(colleague);

    expect(await getRequestCount(employee)).toBe(0);
  });
});

describe('a new request', () => {
  it("for cover notifies the shift's managers", async ({ api, manager, employee, colleague }) => {
    await requestShift(colleague, await publishOfferedShift(employee));

    expect(await listStoredNotifications(api, manager, 'request_update')).toMatchObject([
      { title: 'New cover request', body: 'Tom Okafor asked for Thu 11 March, 9:00 am – 5:00 pm' },
    ]);
  });

  it('for a shift does not notify a manager of another location', async ({
    api,
    business,
    employee,
  }) => {
    await createLocationManager(business, 'Harbour St');
    const otherManager = await createLocationManager(business, 'Airport');

    await requestAvailableShift(employee);

    expect(await listStoredNotifications(api, otherManager, 'request_update')).toEqual([]);
  });

  it('for leave notifies the managers once across a retry', async ({ api, manager, employee }) => {
    const request = buildLeaveRequest();

    await employee.post('/leave-requests', request);
    await employee.post('/leave-requests', request);

    expect(await listStoredNotifications(api, manager, 'request_update')).toMatchObject([
      { title: 'Leave requested', body: 'Priya Nair: Tue 30 March – Fri 2 April' },
    ]);
  });
});
