import { buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import { issueActivationCode } from '../../../dev/harness/accounts';
import { requireSuccess } from '../../../dev/harness/apiClient';
import { listTimesheets, postClockEvents, syncClockEvents } from '../support/clockRequests';
import { submitCorrection } from '../support/correctionRequests';
import { postActivation, setSuspension, updateEmployee } from '../support/employeeRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { sendMessage } from '../support/messageRequests';
import { issueSecrets, signInAgain } from '../support/secrets';

const SIGN_OUT_REQUESTS = {
  'the employee, on another phone': async ({ employee }) =>
    (await signInAgain(employee)).post('/auth/sign-out-everywhere'),
  'a manager': ({ employee, manager }) => manager.post(`/staff/${employee.id}/sign-out`),
  'the connector': ({ employee }) =>
    employee.business.connector.post(`/connector/employees/${employee.externalId}/sign-out`),
};

const SUSPENSION_REQUESTS = {
  'a manager': ({ employee, manager }) => setSuspension(manager, employee, true),
  'the connector': ({ employee: { business, externalId } }) =>
    business.connector.put(`/connector/employees/${externalId}/suspension`, { isSuspended: true }),
  'a publish': ({ employee }) => updateEmployee(employee, { isSuspended: true }),
};

describe('sign out everywhere', () => {
  it.for(Object.entries(SIGN_OUT_REQUESTS))(
    'by %s revokes the token and the calendar link',
    async ([, sendRequest], { employee, manager }) => {
      const getStatuses = await issueSecrets(employee);

      await sendRequest({ employee, manager });

      expect(await getStatuses()).toEqual({ token: 401, calendarLink: 404, activationCode: 200 });
    },
  );
});

describe('suspension', () => {
  it.for(Object.entries(SUSPENSION_REQUESTS))(
    'by %s revokes the token, the calendar link and the activation code',
    async ([, sendRequest], { employee, manager }) => {
      const getStatuses = await issueSecrets(employee);

      await sendRequest({ employee, manager });
      await setSuspension(manager, employee, false);

      expect(await getStatuses()).toEqual({ token: 401, calendarLink: 404, activationCode: 401 });
    },
  );

  it('rejects the correct password', async ({ api, employee, manager }) => {
    await setSuspension(manager, employee, true);

    const response = await api.anonymous.post('/auth/sign-in', employee.credentials);

    expect(response).toMatchObject({ status: 401, body: { code: 'account_suspended' } });
  });

  it('prevents a new activation code', async ({ employee, manager }) => {
    await setSuspension(manager, employee, true);

    const response = await manager.post(`/staff/${employee.id}/activation-codes`);

    expect(response).toMatchObject({ status: 409, body: { code: 'account_suspended' } });
  });

  it.for([{}, { isSuspended: false }])(
    'outlasts a repeated publish of %j',
    async (fields, { employee, manager }) => {
      await updateEmployee(employee, fields);
      await setSuspension(manager, employee, true);

      await updateEmployee(employee, { ...fields, address: '2 Pier Rd' });

      expect(await manager.get(`/staff/${employee.id}`)).toMatchObject({
        body: { isSuspended: true },
      });
    },
  );

  it('ends when a publish changes isSuspended to false', async ({ api, employee }) => {
    await updateEmployee(employee, { isSuspended: true });

    await updateEmployee(employee, { isSuspended: false });

    expect(await api.anonymous.post('/auth/sign-in', employee.credentials)).toMatchObject({
      status: 200,
    });
  });

  it('that a manager ends is restored by a repeated publish', async ({ employee, manager }) => {
    await updateEmployee(employee, { isSuspended: true });
    await setSuspension(manager, employee, false);

    await updateEmployee(employee, { isSuspended: true });

    expect((await manager.get(`/staff/${employee.id}`)).body.isSuspended).toBe(true);
  });

  it('of a manager is forbidden to another manager', async ({ employee, manager }) => {
    await updateEmployee(employee, { role: 'manager' });

    const response = await manager.put(`/staff/${employee.id}/suspension`, { isSuspended: true });

    expect(response.status).toBe(403);
  });

  it('accepts the queued clock events once it ends', async ({ employee, manager }) => {
    const events = buildWorkPeriod({ start: '09:00', end: '17:00' });
    await setSuspension(manager, employee, true);
    await postClockEvents(employee, events);
    await setSuspension(manager, employee, false);
    const phone = await signInAgain(employee);

    await syncClockEvents(phone, events);

    expect(await listTimesheets(phone)).toMatchObject([{ workedMinutes: 450 }]);
  });
});

describe("a manager's activation code", () => {
  it.for([
    [{ role: 'employee' }, 401],
    [{ isSuspended: true }, 401],
    [{ employmentEndDate: '2027-03-10' }, 401],
    [{ employmentEndDate: '2027-03-11' }, 200],
  ])(
    'gets, on 11 March after the manager is published with %j, status %i',
    async ([fields, status], { api, employee, manager }) => {
      const { activationCode } = await requireSuccess(
        manager.post(`/staff/${employee.id}/activation-codes`),
      );
      await updateEmployee(manager, fields);
      api.setCurrentTime('2027-03-11T09:00:00+11:00');

      const response = await postActivation(employee, activationCode);

      expect(response.status).toBe(status);
    },
  );

  it('notifies the employee', async ({ employee, manager }) => {
    await manager.post(`/staff/${employee.id}/activation-codes`);

    expect(await listItems(employee, '/notifications')).toMatchObject([
      { body: expect.stringContaining('Grace Chen issued an activation code for you.') },
    ]);
  });

  it('notifies an employee who has disabled message notifications', async ({
    employee,
    manager,
  }) => {
    await employee.post('/me/notification-settings', { type: 'message', isEnabled: false });

    await manager.post(`/staff/${employee.id}/activation-codes`);

    expect(await listItems(employee, '/notifications')).toHaveLength(1);
  });
});

describe('a password change', () => {
  it('revokes an outstanding activation code', async ({ business, employee }) => {
    const activationCode = await issueActivationCode(business, employee.externalId);
    await employee.post('/auth/change-password', {
      currentPassword: employee.credentials.password,
      newPassword: 'new-password',
    });

    const response = await postActivation(employee, activationCode);

    expect(response.status).toBe(401);
  });
});

describe('a former manager', () => {
  it('receives no queued notification about a colleague', async ({ employee, manager }) => {
    await sendMessage(employee);
    await submitCorrection(employee);

    await updateEmployee(manager, { employmentEndDate: '2027-03-09' });

    expect(await listItems(manager, '/notifications')).toEqual([]);
  });
});
