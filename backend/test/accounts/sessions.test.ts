import { addHours } from 'date-fns/addHours';
import { describe, expect } from 'vitest';

import { createApiClient, requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee, publishTestEmployee } from '../../../dev/harness/testAccounts';
import { it, TEST_NOW } from '../support/fixtures';
import { signInAgain } from '../support/secrets';

function getProfile(api, token) {
  return createApiClient(api.url, token).get('/me');
}

describe('tokens', () => {
  it('expire after 30 days', async ({ api, employee }) => {
    api.setCurrentTime(addHours(TEST_NOW, 30 * 24));

    expect(await employee.get('/me')).toMatchObject({ status: 401 });
  });

  it('last 30 days from a renewal', async ({ api, employee }) => {
    api.setCurrentTime(addHours(TEST_NOW, 29 * 24));
    const renewal = await employee.post('/auth/renew');
    api.setCurrentTime(addHours(TEST_NOW, 58 * 24));

    expect(await getProfile(api, renewal.body.token)).toMatchObject({ status: 200 });
  });

  it('are rejected with the signature of another token', async ({ api, employee, manager }) => {
    const [header, managerClaims] = manager.token.split('.');
    const employeeSignature = employee.token.split('.')[2];

    const response = await getProfile(api, `${header}.${managerClaims}.${employeeSignature}`);

    expect(response.status).toBe(401);
  });

  it('are revoked by sign-out', async ({ employee }) => {
    await employee.post('/auth/sign-out');

    expect(await employee.get('/me')).toMatchObject({ status: 401 });
  });

  it("stay valid after a sign-out on the employee's other phone", async ({ employee }) => {
    const otherPhone = await signInAgain(employee);

    await requireSuccess(otherPhone.post('/auth/sign-out'));

    expect(await employee.get('/me')).toMatchObject({ status: 200 });
  });

  it('are revoked by a role change', async ({ business, manager }) => {
    await publishTestEmployee(business, { externalId: manager.externalId, role: 'employee' });

    expect(await manager.get('/me')).toMatchObject({ status: 401 });
  });

  it.for([
    ['2027-03-10T23:59:59+11:00', 200],
    ['2027-03-11T00:00:00+11:00', 403],
  ])(
    "carry a manager's rights until employmentEndDate ends in the business's zone: %s gets %i",
    async ([now, expectedStatus], { api, business }) => {
      const manager = await createTestEmployee(business, {
        role: 'manager',
        employmentEndDate: '2027-03-10',
      });

      api.setCurrentTime(now);

      expect(await manager.get('/staff')).toMatchObject({ status: expectedStatus });
    },
  );
});

describe('POST /auth/change-password', () => {
  it('replaces the token', async ({ api, employee }) => {
    const response = await employee.post('/auth/change-password', {
      currentPassword: employee.credentials.password,
      newPassword: 'new-password',
    });

    expect(await employee.get('/me')).toMatchObject({ status: 401 });
    expect(await getProfile(api, response.body.token)).toMatchObject({ status: 200 });
  });

  it('returns 400, not 401, to a wrong current password', async ({ employee }) => {
    const response = await employee.post('/auth/change-password', {
      currentPassword: 'wrong-password',
      newPassword: 'new-password',
    });

    expect(response).toMatchObject({
      status: 400,
      body: { details: [{ path: ['currentPassword'] }] },
    });
  });
});
