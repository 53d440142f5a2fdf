import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import {
  publishAbsentShift,
  publishOwnShift,
  reportAbsence,
  sendAssignment,
  sendDirectOffer,
} from '../support/coverRequests';
import { updateEmployee } from '../support/employeeRequests';
import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { listStoredNotifications } from '../support/notifications';
import {
  disableManagerDecisions,
  listAvailableShifts,
  listUpcomingShifts,
  publishAvailableShift,
  publishUpcomingShift,
  requestShift,
  toUpcomingInstant,
} from '../support/rosterRequests';

describe('giving a shift', () => {
  it('exports an approved request', async ({ connector, employee, colleague, manager }) => {
    await sendAssignment(manager, await publishAbsentShift(employee), colleague);

    expect(await exportRecords(connector, 'shiftRequests')).toMatchObject([
      {
        status: 'approved',
        employeeExternalId: colleague.externalId,
        coveredEmployee: { employeeExternalId: employee.externalId },
      },
    ]);
  });

  it('survives a publish of the old roster', async ({
    connector,
    employee,
    colleague,
    manager,
  }) => {
    await sendAssignment(manager, await publishAbsentShift(employee), colleague);

    await publishUpcomingShift(connector, employee);

    expect(await listUpcomingShifts(colleague)).toMatchObject([
      { status: 'rostered', isCoverNeeded: false },
    ]);
  });

  it("approves the employee's own pending request", async ({ employee, colleague, manager }) => {
    const shift = await publishAbsentShift(employee);
    const request = await requestShift(colleague, shift);

    const { body } = await sendAssignment(manager, shift, colleague);

    expect(body).toMatchObject({ id: request.id, status: 'approved' });
  });

  it('returns the same request when repeated', async ({ employee, manager }) => {
    const shift = await publishAvailableShift(employee);
    const firstResponse = await sendAssignment(manager, shift, employee);

    const { body } = await sendAssignment(manager, shift, employee);

    expect(body).toMatchObject({ id: firstResponse.body.id, status: 'approved' });
  });

  it.for([
    ['16:59', 200],
    ['17:00', 409],
  ])(
    'at %s, of one that ends at 17:00, returns %s',
    async ([time, expectedStatus], { api, employee, manager }) => {
      const shift = await publishAvailableShift(employee);

      api.setCurrentTime(toUpcomingInstant(time));

      expect((await sendAssignment(manager, shift, employee)).status).toBe(expectedStatus);
    },
  );

  it('succeeds for one of two managers who act at once', async ({
    business,
    employee,
    colleague,
    manager,
  }) => {
    const otherManager = await createTestEmployee(business, { role: 'manager' });
    const shift = await publishAvailableShift(employee);

    const responses = await Promise.all([
      sendAssignment(manager, shift, employee),
      sendAssignment(otherManager, shift, colleague),
    ]);

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'approved',
      'shift_unavailable',
    ]);
  });

  it('rejects a shift whose employee is not absent', async ({ employee, colleague, manager }) => {
    const { body } = await sendAssignment(manager, await publishOwnShift(employee), colleague);

    expect(body.code).toBe('shift_unavailable');
  });

  it('rejects an employee with an overlapping shift', async ({ employee, colleague, manager }) => {
    const shift = await publishAbsentShift(employee);
    await publishOwnShift(colleague, { externalId: 'S2', role: 'Cook' });

    expect((await sendAssignment(manager, shift, colleague)).body.code).toBe('shift_overlap');
  });

  it('rejects the caller while another manager can decide', async ({ business, manager }) => {
    await createTestEmployee(business, { role: 'manager' });

    const { body } = await sendAssignment(manager, await publishAvailableShift(manager), manager);

    expect(body.code).toBe('own_request');
  });

  it('exports a pending request when managers may not fill published shifts', async ({
    connector,
    employee,
    colleague,
    manager,
  }) => {
    await disableManagerDecisions(connector);

    await sendAssignment(manager, await publishAbsentShift(employee), colleague);

    expect(await exportRecords(connector, 'shiftRequests')).toMatchObject([{ status: 'pending' }]);
  });
});

describe('a direct offer', () => {
  it('of a started shift notifies only its recipient, once', async ({ api, business, manager }) => {
    const shift = await publishAvailableShift(manager);
    const recipient = await createTestEmployee(business);
    const otherEmployee = await createTestEmployee(business);
    api.setCurrentTime(toUpcomingInstant('10:00'));

    await sendDirectOffer(manager, shift, recipient);
    await sendDirectOffer(manager, shift, recipient);

    expect(await listStoredNotifications(api, recipient, 'available_shift')).toHaveLength(1);
    expect(await listStoredNotifications(api, otherEmployee, 'available_shift')).toEqual([]);
  });

  it('is marked only for its recipient', async ({ employee, colleague, manager }) => {
    await sendDirectOffer(manager, await publishAvailableShift(employee), employee);

    expect(await listAvailableShifts(employee)).toMatchObject([{ hasDirectOffer: true }]);
    expect(await listAvailableShifts(colleague)).toMatchObject([{ hasDirectOffer: false }]);
  });

  it('gives the shift to the first recipient to accept', async ({
    employee,
    colleague,
    manager,
  }) => {
    const shift = await publishAvailableShift(employee);
    await sendDirectOffer(manager, shift, employee);
    await sendDirectOffer(manager, shift, colleague);

    const firstRequest = await requestShift(colleague, shift);
    const secondResponse = await employee.post('/shift-requests', { shiftId: shift.id });

    expect(firstRequest.status).toBe('approved');
    expect(secondResponse.body.code).toBe('shift_unavailable');
  });

  it('returns the approved request when its acceptance is repeated', async ({
    employee,
    manager,
  }) => {
    const shift = await publishAvailableShift(employee);
    await sendDirectOffer(manager, shift, employee);
    const { id } = await requestShift(employee, shift);

    expect(await requestShift(employee, shift)).toMatchObject({ id, status: 'approved' });
  });

  it('notifies the manager of its acceptance', async ({ api, employee, manager }) => {
    const shift = await publishAvailableShift(employee);
    await sendDirectOffer(manager, shift, employee);

    await requestShift(employee, shift);

    expect(await listStoredNotifications(api, manager, 'request_update')).toMatchObject([
      { title: 'Priya Nair took the shift' },
    ]);
  });

  it.for([
    [
      'it is withdrawn',
      ({ manager, colleague, shift }) =>
        manager.post(`/shifts/${shift.id}/direct-offer/withdrawal`, { employeeId: colleague.id }),
    ],
    ['its manager is suspended', ({ manager }) => updateEmployee(manager, { isSuspended: true })],
    [
      'managers may not fill published shifts',
      ({ manager }) => disableManagerDecisions(manager.business.connector),
    ],
    [
      'its absence is withdrawn and reported again',
      async ({ employee, shift }) => {
        await employee.post(`/absences/${shift.absence.id}/withdrawal`);
        await reportAbsence(employee, shift);
      },
    ],
  ])('approves nothing once %s', async ([, endOffer], { employee, colleague, manager }) => {
    const shift = await publishAbsentShift(employee);
    await sendDirectOffer(manager, shift, colleague);

    await endOffer({ employee, colleague, manager, shift });

    expect((await requestShift(colleague, shift)).status).toBe('pending');
  });
});
