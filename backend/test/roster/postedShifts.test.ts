import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { listAuditEntries } from '../support/auditEntries';
import { it, TEST_NOW } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { listStoredNotifications } from '../support/notifications';
import {
  buildPostedShift,
  listAvailableShifts,
  listUpcomingShifts,
  postFilledShift,
  postShift,
  publishAvailableShift,
  requestShift,
  sendConnectorDecision,
  sendManagerDecision,
} from '../support/rosterRequests';

function cancelShift(manager, shift) {
  return manager.post(`/posted-shifts/${shift.id}/cancellation`, {});
}

describe('POST /posted-shifts', () => {
  it('posts and notifies once for a retried request', async ({ api, employee, manager }) => {
    const shift = buildPostedShift();
    await manager.post('/posted-shifts', shift);

    const response = await manager.post('/posted-shifts', shift);

    expect(response.status).toBe(200);
    expect(await listAvailableShifts(employee)).toMatchObject([{ id: shift.id }]);
    expect(await listStoredNotifications(api, employee, 'available_shift')).toHaveLength(1);
  });

  it("rejects the id of another business's shift", async ({ manager, otherBusinessManager }) => {
    const { id } = await postShift(manager);

    const response = await otherBusinessManager.post('/posted-shifts', buildPostedShift({ id }));

    expect(response).toMatchObject({ status: 409, body: { code: 'id_conflict' } });
  });

  it('rejects a start that is not in the future', async ({ manager }) => {
    const response = await manager.post('/posted-shifts', buildPostedShift({ start: TEST_NOW }));

    expect(response).toMatchObject({ status: 400, body: { details: [{ path: ['start'] }] } });
  });
});

describe('a request for a posted shift', () => {
  it('is listed with the name of its employee', async ({ employee, manager }) => {
    await requestShift(employee, await postShift(manager));

    expect(await listItems(manager, '/posted-shifts')).toMatchObject([
      { requests: [{ status: 'pending', employee: { firstName: 'Priya', lastName: 'Nair' } }] },
    ]);
  });

  it('notifies the managers', async ({ api, employee, manager }) => {
    await requestShift(employee, await postShift(manager));

    expect(await listStoredNotifications(api, manager, 'request_update')).toMatchObject([
      {
        body: 'Priya Nair asked for Thu 11 March, 9:00 am – 5:00 pm',
        target: { kind: 'posted_shifts' },
      },
    ]);
  });

  it.for(['approved', 'declined'])(
    'is audit-logged when %s',
    async (status, { api, business, employee, manager }) => {
      const request = await requestShift(employee, await postShift(manager));

      await sendManagerDecision(manager, request, status);

      expect(await listAuditEntries(api, business, `shift_request.${status}`)).toMatchObject([
        { actorEmployeeId: manager.id, subjectEmployeeId: employee.id, recordId: request.id },
      ]);
    },
  );

  it('cannot be decided by the connector', async ({ connector, employee, manager }) => {
    const request = await requestShift(employee, await postShift(manager));

    const response = await sendConnectorDecision(connector, request, 'approved');

    expect(response).toMatchObject({ status: 409, body: { code: 'wrong_decider' } });
  });
});

describe("a manager's decision on their own shift request", () => {
  it.for(['approved', 'declined'])(
    'returns 403 for %s when the business has another manager',
    async (status, { business, manager }) => {
      await createTestEmployee(business, { role: 'manager' });
      const request = await requestShift(manager, await postShift(manager));

      const response = await sendManagerDecision(manager, request, status);

      expect(response).toMatchObject({ status: 403, body: { code: 'own_request' } });
    },
  );

  it('succeeds for the only manager', async ({ manager }) => {
    const request = await requestShift(manager, await postShift(manager));

    expect(await sendManagerDecision(manager, request, 'approved')).toMatchObject({ status: 200 });
  });
});

describe('POST /posted-shifts/:id/cancellation', () => {
  it('declines the pending requests', async ({ employee, manager }) => {
    const shift = await postShift(manager);
    await requestShift(employee, shift);

    await cancelShift(manager, shift);

    expect(await listItems(employee, '/shift-requests')).toMatchObject([{ status: 'declined' }]);
  });

  it("removes the shift from the managers' list", async ({ manager }) => {
    await cancelShift(manager, await postShift(manager));

    expect(await listItems(manager, '/posted-shifts')).toEqual([]);
  });

  it('cancels a filled shift on the roster of its employee', async ({ employee, manager }) => {
    const shift = await postFilledShift(manager, employee);

    await cancelShift(manager, shift);

    expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'cancelled' }]);
  });

  it('rejects a published shift', async ({ manager }) => {
    const shift = await publishAvailableShift(manager);

    expect((await cancelShift(manager, shift)).status).toBe(409);
  });
});
