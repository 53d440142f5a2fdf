import { describe, expect } from 'vitest';

import { requireSuccess } from '../../dev/harness/apiClient';
import { syncWorkPeriod } from './support/clockRequests';
import { exportRecords, requestAddressChange } from './support/exportRequests';
import { it } from './support/fixtures';
import {
  buildLeaveBlock,
  publishLeaveBlocks,
  requestLeave,
  sendLeaveDecision,
} from './support/leaveRequests';
import { listItems } from './support/listItems';
import { buildPublishedLeaveBalance, publishLeaveBalances } from './support/payRequests';
import {
  buildPublishedShift,
  postFilledShift,
  postShift,
  publishAvailableShift,
  publishShifts,
  publishUpcomingShift,
  requestShift,
} from './support/rosterRequests';

describe('GET /connector/overview', () => {
  const getOverview = (connector) => requireSuccess(connector.get('/connector/overview'));

  it('counts only the requests that the desktop system decides', async ({
    connector,
    employee,
    manager,
  }) => {
    await requestLeave(employee);
    await requestAddressChange(employee);
    await requestShift(employee, await postShift(manager));

    expect(await getOverview(connector)).toMatchObject({ pendingRequestCount: 2 });
  });

  it('returns the business date of the last published shift', async ({ connector, employee }) => {
    await publishUpcomingShift(connector, employee);

    expect(await getOverview(connector)).toMatchObject({ lastRosterDate: '2027-03-11' });
  });
});

describe('GET /connector/due-hours', () => {
  it('sums only the hours that are not exported', async ({ connector, employee, colleague }) => {
    await syncWorkPeriod(colleague);
    await exportRecords(connector, 'timesheets');
    await syncWorkPeriod(employee);

    const { body } = await connector.get('/connector/due-hours?to=2027-03-08');

    expect(body).toEqual({ readyMinutes: 450, reviewDayCount: 0 });
  });

  it('counts a day that needs review, and excludes its hours', async ({ connector, employee }) => {
    await syncWorkPeriod(employee, { start: '05:00', end: '23:00' });

    const { body } = await connector.get('/connector/due-hours?to=2027-03-08');

    expect(body).toEqual({ readyMinutes: 0, reviewDayCount: 1 });
  });
});

describe('GET /connector/pending-requests', () => {
  const getRequests = (connector) => requireSuccess(connector.get('/connector/pending-requests'));

  it('omits a decided request', async ({ connector, employee }) => {
    await sendLeaveDecision(connector, await requestLeave(employee), 'declined');

    expect((await getRequests(connector)).leaveRequests).toEqual([]);
  });

  it('includes the balance of the requested type, in any letter case', async ({
    connector,
    employee,
  }) => {
    await publishLeaveBalances(connector, [
      buildPublishedLeaveBalance(employee, { type: 'ANNUAL LEAVE' }),
    ]);
    await requestLeave(employee);

    expect((await getRequests(connector)).leaveRequests).toMatchObject([
      { balance: { hours: '76.25' } },
    ]);
  });

  it("includes only the colleagues' leave that overlaps", async ({
    connector,
    employee,
    colleague,
    manager,
  }) => {
    await publishLeaveBlocks(connector, [
      buildLeaveBlock(colleague, { externalId: 'L1', start: '2027-04-02', end: '2027-04-05' }),
      buildLeaveBlock(manager, { externalId: 'L2', start: '2027-04-03', end: '2027-04-05' }),
    ]);
    await requestLeave(employee);

    expect((await getRequests(connector)).leaveRequests).toMatchObject([
      { otherAbsenceCount: 1, otherAbsences: [{ firstName: 'Tom', isPending: false }] },
    ]);
  });

  it("adds a requested shift to its week's rostered minutes", async ({ connector, employee }) => {
    await publishShifts(connector, [buildPublishedShift(employee, { externalId: 'S0' })]);
    await requestShift(employee, await publishAvailableShift(employee));

    expect((await getRequests(connector)).shiftRequests).toMatchObject([{ weekMinutes: 960 }]);
  });
});

describe('GET /connector/app-decisions', () => {
  it('lists a filled shift with its approval', async ({ connector, employee, manager }) => {
    await postFilledShift(manager, employee);

    expect(await listItems(connector, '/connector/app-decisions')).toMatchObject([
      {
        outcome: 'filled',
        approvals: [{ employee: { firstName: 'Priya' }, decidedByName: 'Grace Chen' }],
      },
    ]);
  });

  it('omits a shift that the desktop system has published', async ({
    connector,
    employee,
    manager,
  }) => {
    const shift = await postFilledShift(manager, employee);

    await publishUpcomingShift(connector, employee, { externalId: shift.id });

    expect(await listItems(connector, '/connector/app-decisions')).toEqual([]);
  });
});
