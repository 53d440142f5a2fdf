import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import {
  buildAbsence,
  getOwnShift,
  publishAbsentShift,
  publishOwnShift,
  reportAbsence,
  sendAssignment,
} from '../support/coverRequests';
import { createLocationManager } from '../support/employeeRequests';
import { it } from '../support/fixtures';
import { buildLeaveRequest, listLeaveRequests, requestLeave } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import { listStoredNotifications } from '../support/notifications';
import {
  listAvailableShifts,
  publishUpcomingShift,
  requestShift,
  toUpcomingInstant,
  UPCOMING_LEAVE,
} from '../support/rosterRequests';

const SICK_LEAVE = {
  ...UPCOMING_LEAVE,
  type: 'Personal leave',
  startTime: '09:00',
  endTime: '17:00',
};

function sendWithdrawal(caller, absence) {
  return caller.post(`/absences/${absence.id}/withdrawal`);
}

function sendAcknowledgement(manager, absence) {
  return manager.post(`/absences/${absence.id}/acknowledgement`);
}

describe('reporting an absence', () => {
  it('notifies a manager without the reason', async ({ api, employee, manager }) => {
    const shift = await publishAbsentShift(employee);

    expect(await listStoredNotifications(api, manager, 'request_update')).toMatchObject([
      {
        title: 'Priya Nair can’t work',
        body: 'Thu 11 March, 9:00 am – 5:00 pm · Barista · Harbour St',
        target: { kind: 'find_cover', shiftId: shift.id },
      },
    ]);
  });

  it("lists it for the managers of the shift's location only", async ({ business }) => {
    const harbourManager = await createLocationManager(business, 'Harbour St');
    const airportManager = await createLocationManager(business, 'Airport');

    await publishAbsentShift(await createTestEmployee(business, { locations: ['Airport'] }));

    expect(await listItems(harbourManager, '/absences')).toMatchObject([{ reason: 'sick' }]);
    expect(await listItems(airportManager, '/absences')).toEqual([]);
  });

  it("omits the phone number of an employee outside the manager's scope", async ({ manager }) => {
    const harbourManager = await createLocationManager(manager.business, 'Harbour St');
    const fields = { locations: ['Airport'], phone: '+61491570156' };

    await publishAbsentShift(await createTestEmployee(manager.business, fields));

    expect(await listItems(harbourManager, '/absences')).toMatchObject([
      { employee: { firstName: 'Priya', phone: null } },
    ]);
  });

  it('reveals neither the employee nor the reason to the colleague who covers', async ({
    employee,
    colleague,
    manager,
  }) => {
    const shift = await publishAbsentShift(employee);

    const responses = [await listAvailableShifts(colleague), await requestShift(colleague, shift)];
    await requireSuccess(sendAssignment(manager, shift, colleague));
    responses.push(await getOwnShift(colleague), await listItems(colleague, '/notifications'));

    expect(JSON.stringify(responses)).not.toMatch(new RegExp(`${employee.id}|Priya|sick|Migraine`));
  });

  it('offers a shift that has started', async ({ api, employee, colleague }) => {
    const shift = await publishOwnShift(employee);
    api.setCurrentTime(toUpcomingInstant('16:00'));

    await reportAbsence(employee, shift);

    expect(await listAvailableShifts(colleague)).toMatchObject([{ id: shift.id }]);
  });

  it('stops offering the shift at its end', async ({ api, employee, colleague }) => {
    const shift = await publishAbsentShift(employee);

    api.setCurrentTime(shift.end);

    expect(await listAvailableShifts(colleague)).toEqual([]);
  });

  it('rejects a shift that has ended', async ({ api, employee }) => {
    const shift = await publishOwnShift(employee);
    api.setCurrentTime(shift.end);

    const { body } = await employee.post('/absences', buildAbsence(shift));

    expect(body.code).toBe('shift_ended');
  });

  it('stores one leave request and one notification when it is repeated', async ({
    api,
    employee,
    manager,
  }) => {
    const shift = await publishOwnShift(employee);
    const input = buildAbsence(shift, { leave: buildLeaveRequest(SICK_LEAVE) });

    await reportAbsence(employee, shift, input);
    await reportAbsence(employee, shift, input);

    expect(await listLeaveRequests(employee)).toMatchObject([{ ...SICK_LEAVE, status: 'pending' }]);
    expect(await listStoredNotifications(api, manager, 'request_update')).toHaveLength(1);
  });

  it('rejects a retry whose note has changed', async ({ employee }) => {
    const shift = await publishAbsentShift(employee);

    const input = buildAbsence(shift, { id: shift.absence.id, note: 'Flu' });

    expect((await employee.post('/absences', input)).body.code).toBe('id_conflict');
  });

  it('stores nothing when its leave request is rejected', async ({ employee }) => {
    const shift = await publishOwnShift(employee);
    await requestLeave(employee, SICK_LEAVE);

    await employee.post('/absences', buildAbsence(shift, { leave: buildLeaveRequest(SICK_LEAVE) }));

    expect(await getOwnShift(employee)).not.toHaveProperty('absence');
  });

  it('stores one absence when the employee and a manager report at once', async ({
    employee,
    manager,
  }) => {
    const shift = await publishOwnShift(employee);

    const responses = await Promise.all(
      [employee, manager].map((caller) => caller.post('/absences', buildAbsence(shift))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('counts as seen when a manager records it', async ({ employee, manager }) => {
    await reportAbsence(manager, await publishOwnShift(employee));

    expect((await getOwnShift(employee)).absence).toMatchObject({
      isRecordedByManager: true,
      seenAt: expect.any(String),
    });
  });

  it('rejects a leave request from a manager who records it', async ({ employee, manager }) => {
    const leave = buildLeaveRequest(SICK_LEAVE);
    const absence = buildAbsence(await publishOwnShift(employee), { leave });

    const { body } = await manager.post('/absences', absence);

    expect(body.details).toMatchObject([{ path: ['leave'] }]);
  });

  it('rejects a shift that was reassigned after the manager opened it', async ({
    connector,
    employee,
    colleague,
    manager,
  }) => {
    const shift = await publishOwnShift(employee);
    await publishUpcomingShift(connector, colleague);

    const { body } = await manager.post('/absences', buildAbsence(shift));

    expect(body.code).toBe('shift_not_rostered');
  });
});

describe('acknowledging an absence', () => {
  it("ignores a second manager's acknowledgement", async ({ api, business, employee, manager }) => {
    const firstManager = await createTestEmployee(business, { role: 'manager', firstName: 'Ana' });
    const { absence } = await publishAbsentShift(employee);

    await sendAcknowledgement(firstManager, absence);
    await sendAcknowledgement(manager, absence);

    expect((await getOwnShift(employee)).absence.seenByName).toBe('Ana Nair');
    expect(await listStoredNotifications(api, employee, 'request_update')).toHaveLength(1);
  });

  it("changes the employee's roster revision", async ({ employee, manager }) => {
    const { absence } = await publishAbsentShift(employee);
    const getRevision = async () => (await employee.get('/me/updates')).body.revisions.roster;
    const unseenRevision = await getRevision();

    await sendAcknowledgement(manager, absence);

    expect(await getRevision()).not.toBe(unseenRevision);
  });

  it("ignores a manager's own absence", async ({ manager }) => {
    const { absence } = await publishAbsentShift(manager);

    expect((await sendAcknowledgement(manager, absence)).body.seenAt).toBeNull();
  });
});

describe('withdrawing an absence', () => {
  it('ends the offer and its requests', async ({ employee, colleague }) => {
    const shift = await publishAbsentShift(employee);
    await requestShift(colleague, shift);

    await sendWithdrawal(employee, shift.absence);

    expect(await listItems(colleague, '/shift-requests')).toMatchObject([
      { endReason: 'offer_ended' },
    ]);
  });

  it("removes it from the manager's list", async ({ employee, manager }) => {
    const { absence } = await publishAbsentShift(employee);

    await sendWithdrawal(employee, absence);

    expect(await listItems(manager, '/absences')).toEqual([]);
  });

  it('notifies the manager', async ({ api, employee, manager }) => {
    const { absence } = await publishAbsentShift(employee);

    await sendWithdrawal(employee, absence);

    expect(await listStoredNotifications(api, manager, 'request_update')).toContainEqual(
      expect.objectContaining({ title: 'Priya Nair can work after all' }),
    );
  });

  it('withdraws its pending leave request', async ({ employee }) => {
    const leave = buildLeaveRequest(SICK_LEAVE);
    const absence = await reportAbsence(employee, await publishOwnShift(employee), { leave });

    await sendWithdrawal(employee, absence);

    expect(await listLeaveRequests(employee)).toMatchObject([{ status: 'withdrawn' }]);
  });

  it('does not end a later absence when repeated', async ({ employee }) => {
    const shift = await publishAbsentShift(employee);
    await sendWithdrawal(employee, shift.absence);
    const laterAbsence = await reportAbsence(employee, shift);

    await sendWithdrawal(employee, shift.absence);

    expect((await getOwnShift(employee)).absence.id).toBe(laterAbsence.id);
  });

  it('is rejected once a colleague has the shift', async ({ employee, colleague, manager }) => {
    const shift = await publishAbsentShift(employee);
    await sendAssignment(manager, shift, colleague);

    expect((await sendWithdrawal(employee, shift.absence)).body.code).toBe('shift_not_rostered');
  });

  it('is the only way to withdraw its offer for cover', async ({ employee }) => {
    const shift = await publishAbsentShift(employee);

    const { body } = await employee.post(`/shifts/${shift.id}/cover-offer/withdrawal`);

    expect(body.code).toBe('absence_exists');
  });
});
