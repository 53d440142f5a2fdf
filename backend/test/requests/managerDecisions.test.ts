import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { createLocationManager } from '../support/employeeRequests';
import { exportRecords } from '../support/exportRequests';
import { it as baseIt } from '../support/fixtures';
import { listItems } from '../support/listItems';
import {
  disableManagerDecisions,
  listUpcomingShifts,
  offerShift,
  postShift,
  publishAvailableShift,
  publishOfferedShift,
  publishUpcomingShift,
  requestShift,
  sendConnectorDecision,
  sendManagerDecision,
} from '../support/rosterRequests';

// `colleague` asks to cover a published shift of `employee`.
const it = baseIt.extend({
  shift: async ({ employee }, use) => use(await publishOfferedShift(employee)),
  request: async ({ colleague, shift }, use) => use(await requestShift(colleague, shift)),
});

describe("a manager's decision for a published shift", () => {
  it('assigns the shift', async ({ manager, colleague, request }) => {
    await sendManagerDecision(manager, request, 'approved');

    expect(await listUpcomingShifts(colleague)).toMatchObject([{ status: 'rostered' }]);
  });

  it('gives the employee the reason for a decline', async ({ manager, colleague, request }) => {
    await sendManagerDecision(manager, request, 'declined', 'Too many hours');

    expect(await listItems(colleague, '/shift-requests')).toMatchObject([
      { status: 'declined', reason: 'Too many hours' },
    ]);
  });

  it.for(['approved', 'declined'])(
    'is exported when %s',
    async (status, { connector, manager, request }) => {
      await exportRecords(connector, 'shiftRequests');

      await sendManagerDecision(manager, request, status);

      expect(await exportRecords(connector, 'shiftRequests')).toMatchObject([
        { id: request.id, status, decidedByName: 'Grace Chen', shiftExternalId: 'S1' },
      ]);
    },
  );

  it('is not exported again after a retry', async ({ connector, manager, request }) => {
    await sendManagerDecision(manager, request, 'approved');
    await exportRecords(connector, 'shiftRequests');

    await sendManagerDecision(manager, request, 'approved');

    expect(await exportRecords(connector, 'shiftRequests')).toEqual([]);
  });

  it('is kept by a publish that lists the former employee', async ({
    connector,
    manager,
    employee,
    colleague,
    request,
  }) => {
    await sendManagerDecision(manager, request, 'approved');

    await publishUpcomingShift(connector, employee);

    expect(await listUpcomingShifts(colleague)).toMatchObject([{ status: 'rostered' }]);
  });

  it('is replaced by a publish that lists a third employee', async ({
    connector,
    manager,
    colleague,
    request,
  }) => {
    await sendManagerDecision(manager, request, 'approved');

    await publishUpcomingShift(connector, manager);

    expect(await listUpcomingShifts(colleague)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('returns 404 when a manager of another location repeats it', async ({ business, request }) => {
    const harbourManager = await createLocationManager(business, 'Harbour St');
    const airportManager = await createLocationManager(business, 'Airport');
    await requireSuccess(sendManagerDecision(harbourManager, request, 'approved'));

    const response = await sendManagerDecision(airportManager, request, 'approved');

    expect(response.status).toBe(404);
  });
});

describe('the first decision', () => {
  it("stands against the connector's", async ({ connector, manager, request }) => {
    await sendManagerDecision(manager, request, 'approved');

    const response = await sendConnectorDecision(connector, request, 'declined');

    expect(response).toMatchObject({ status: 409, body: { code: 'request_not_pending' } });
  });

  it("stands against a manager's", async ({ connector, manager, request }) => {
    await sendConnectorDecision(connector, request, 'declined');

    const response = await sendManagerDecision(manager, request, 'approved');

    expect(response).toMatchObject({ status: 409, body: { code: 'request_not_pending' } });
  });

  it('keeps decidedByName when the same decision follows', async ({
    connector,
    manager,
    request,
  }) => {
    await sendConnectorDecision(connector, request, 'approved');

    const response = await sendManagerDecision(manager, request, 'approved');

    expect(response).toMatchObject({ status: 200, body: { decidedByName: null } });
  });

  it('is one of two simultaneous decisions', async ({ connector, manager, request }) => {
    const responses = await Promise.all([
      sendManagerDecision(manager, request, 'approved'),
      sendConnectorDecision(connector, request, 'declined'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('sets decidedByName on a competing request', async ({ business, manager, shift, request }) => {
    const { id } = await requestShift(await createTestEmployee(business), shift);

    await sendManagerDecision(manager, request, 'approved');

    expect((await manager.get(`/team/shift-requests/${id}`)).body).toMatchObject({
      endReason: 'shift_filled',
      decidedByName: 'Grace Chen',
    });
  });
});

describe('with canManagersFillPublishedShifts off', () => {
  it('a manager gets 409 for a published shift', async ({ connector, manager, request }) => {
    await disableManagerDecisions(connector);

    const response = await sendManagerDecision(manager, request, 'approved');

    expect(response).toMatchObject({ status: 409, body: { code: 'wrong_decider' } });
  });

  it('a manager decides for a posted shift', async ({ connector, manager, employee }) => {
    await disableManagerDecisions(connector);
    const request = await requestShift(employee, await postShift(manager));

    expect((await sendManagerDecision(manager, request, 'approved')).status).toBe(200);
  });
});

describe('GET /connector/app-decisions', () => {
  const listDecisions = (connector) => listItems(connector, '/connector/app-decisions');

  it('keeps an approval through a publish of the former employee', async ({
    connector,
    manager,
    employee,
    request,
  }) => {
    await sendManagerDecision(manager, request, 'approved');

    await publishUpcomingShift(connector, employee);

    expect(await listDecisions(connector)).toMatchObject([
      { outcome: 'filled', isPosted: false, approvals: [{ requestId: request.id }] },
    ]);
  });

  it('omits an approval once it is published', async ({
    connector,
    manager,
    colleague,
    request,
  }) => {
    await sendManagerDecision(manager, request, 'approved');

    await publishUpcomingShift(connector, colleague);

    expect(await listDecisions(connector)).toEqual([]);
  });

  it("omits the connector's approval", async ({ connector, employee }) => {
    const request = await requestShift(employee, await publishAvailableShift(employee));

    await sendConnectorDecision(connector, request, 'approved');

    expect(await listDecisions(connector)).toEqual([]);
  });

  it('lists both approvals of a shift that was given back', async ({
    api,
    connector,
    manager,
    employee,
    colleague,
    shift,
    request,
  }) => {
    await sendManagerDecision(manager, request, 'approved');
    api.setCurrentTime(addMinutes(api.getCurrentTime(), 1));
    await offerShift(colleague, shift);

    await sendManagerDecision(manager, await requestShift(employee, shift), 'approved');

    expect(await listDecisions(connector)).toMatchObject([
      { approvals: [{ employee: { firstName: 'Tom' } }, { employee: { firstName: 'Priya' } }] },
    ]);
  });
});
