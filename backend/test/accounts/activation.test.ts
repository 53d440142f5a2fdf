import { addHours } from 'date-fns/addHours';
import { describe, expect } from 'vitest';

import { issueActivationCode } from '../../../dev/harness/accounts';
import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { listAuditEntries } from '../support/auditEntries';
import { it as baseIt, TEST_NOW } from '../support/fixtures';

const it = baseIt.extend({
  activation: async ({ business, employee }, use) =>
    use({
      ...employee.credentials,
      activationCode: await issueActivationCode(business, employee.externalId),
      password: 'new-password',
    }),
});

describe('POST /auth/activate', () => {
  it('sets the password', async ({ api, employee, activation }) => {
    await api.anonymous.post('/auth/activate', activation);

    const response = await api.anonymous.post('/auth/sign-in', {
      ...employee.credentials,
      password: 'new-password',
    });

    expect(response.status).toBe(200);
  });

  it('revokes earlier tokens', async ({ api, employee, activation }) => {
    await api.anonymous.post('/auth/activate', activation);

    expect(await employee.get('/me')).toMatchObject({ status: 401 });
  });

  it('accepts a code in lower case with spaces for dashes', async ({ api, activation }) => {
    const activationCode = activation.activationCode.toLowerCase().replaceAll('-', ' ');

    const response = await api.anonymous.post('/auth/activate', { ...activation, activationCode });

    expect(response.status).toBe(200);
  });

  it('accepts a code once when two requests use it concurrently', async ({ api, activation }) => {
    const responses = await Promise.all([
      api.anonymous.post('/auth/activate', activation),
      api.anonymous.post('/auth/activate', activation),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
  });

  it('rejects a code after 7 days', async ({ api, activation }) => {
    api.setCurrentTime(addHours(TEST_NOW, 7 * 24));

    expect(await api.anonymous.post('/auth/activate', activation)).toMatchObject({ status: 401 });
  });

  it('rejects a code that a newer one replaced', async ({
    api,
    business,
    employee,
    activation,
  }) => {
    await issueActivationCode(business, employee.externalId);

    expect(await api.anonymous.post('/auth/activate', activation)).toMatchObject({ status: 401 });
  });

  it('rejects a code that was issued before a promotion', async ({
    api,
    business,
    employee,
    activation,
  }) => {
    await publishTestEmployee(business, { externalId: employee.externalId, role: 'manager' });

    expect(await api.anonymous.post('/auth/activate', activation)).toMatchObject({ status: 401 });
  });

  it("rejects another employee's code", async ({ api, colleague, activation }) => {
    const response = await api.anonymous.post('/auth/activate', {
      ...activation,
      username: colleague.externalId,
    });

    expect(response.status).toBe(401);
  });

  it('rejects a 7-character password without quoting it', async ({ api, activation }) => {
    const response = await api.anonymous.post('/auth/activate', {
      ...activation,
      password: '1234567',
    });

    expect(response.body.details).toEqual([
      { path: ['password'], message: 'Use at least 8 characters' },
    ]);
  });
});

describe('POST /connector/activation-codes', () => {
  it('writes an audit entry', async ({ api, business, employee }) => {
    expect(await listAuditEntries(api, business, 'activation_code.issued')).toMatchObject([
      { actorEmployeeId: null, subjectEmployeeId: employee.id },
    ]);
  });
});
