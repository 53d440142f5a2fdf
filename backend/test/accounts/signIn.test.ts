import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect } from 'vitest';

import { issueActivationCode } from '../../../dev/harness/accounts';
import { createTestEmployee, publishTestEmployee } from '../../../dev/harness/testAccounts';
import { postActivation } from '../support/employeeRequests';
import { it, TEST_NOW } from '../support/fixtures';

function signIn(api, employee, overrides = {}) {
  return api.anonymous.post('/auth/sign-in', { ...employee.credentials, ...overrides });
}

async function failSignIn(api, employee, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) {
    await signIn(api, employee, { password: 'wrong-password' });
  }
}

function decodeClaims(token) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

describe('POST /auth/sign-in', () => {
  it('returns a token with the employee id, role and business id', async ({
    api,
    business,
    manager,
  }) => {
    const response = await signIn(api, manager);

    expect(decodeClaims(response.body.token)).toMatchObject({
      sub: manager.id,
      role: 'manager',
      businessId: business.id,
    });
  });

  it('ignores case and surrounding spaces in the code and the e-mail address', async ({
    api,
    business,
  }) => {
    const employee = await createTestEmployee(business, { email: 'Priya@example.com' });

    const response = await signIn(api, employee, {
      businessCode: ` ${business.code.toLowerCase()} `,
      username: ' PRIYA@EXAMPLE.COM ',
    });

    expect(response.status).toBe(200);
  });

  it('distinguishes employees who share an e-mail address by password', async ({
    api,
    business,
  }) => {
    await createTestEmployee(business, { email: 'family@example.com' });
    const relative = await createTestEmployee(business, { email: 'family@example.com' });
    await relative.post('/auth/change-password', {
      currentPassword: relative.credentials.password,
      newPassword: 'second-password',
    });

    const response = await signIn(api, relative, {
      username: 'family@example.com',
      password: 'second-password',
    });

    expect(decodeClaims(response.body.token).sub).toBe(relative.id);
  });

  it.for([
    { businessCode: 'UNKNOWN1' },
    { username: 'unknown' },
    { username: 'NOT-ACTIVATED' },
    { password: 'wrong' },
  ])('returns the same 401 for %j', async (overrides, { api, business, employee }) => {
    await publishTestEmployee(business, { externalId: 'NOT-ACTIVATED' });

    const response = await signIn(api, employee, overrides);

    expect(response.status).toBe(401);
    expect(response.body).toEqual({
      code: 'invalid_credentials',
      message: 'Not linked to an employer yet',
    });
  });

  it('returns 400 for a username that contains NUL', async ({ api, employee }) => {
    const response = await signIn(api, employee, { username: 'a\0b' });

    expect(response).toMatchObject({ status: 400, body: { details: [{ path: ['username'] }] } });
  });
});

describe('sign-in throttle', () => {
  it('accepts the correct password after 9 failures', async ({ api, employee }) => {
    await failSignIn(api, employee, 9);

    expect(await signIn(api, employee)).toMatchObject({ status: 200 });
  });

  it('returns 429 to the correct password after 10 failures', async ({ api, employee }) => {
    await failSignIn(api, employee, 10);

    expect(await signIn(api, employee)).toMatchObject({ status: 429 });
  });

  it('does not affect a colleague at the same address', async ({ api, employee, colleague }) => {
    await failSignIn(api, employee, 10);

    expect(await signIn(api, colleague)).toMatchObject({ status: 200 });
  });

  it('does not block an activation code', async ({ api, business, employee }) => {
    await failSignIn(api, employee, 10);
    const activationCode = await issueActivationCode(business, employee.externalId);

    const response = await postActivation(employee, activationCode);

    expect(response.status).toBe(200);
  });

  it('does not block a password change', async ({ api, employee }) => {
    await failSignIn(api, employee, 10);

    const response = await employee.post('/auth/change-password', {
      currentPassword: employee.credentials.password,
      newPassword: 'new-password',
    });

    expect(response.status).toBe(200);
  });

  it('expires after 15 minutes', async ({ api, employee }) => {
    await failSignIn(api, employee, 10);
    api.setCurrentTime(addMinutes(TEST_NOW, 15));

    expect(await signIn(api, employee)).toMatchObject({ status: 200 });
  });
});
