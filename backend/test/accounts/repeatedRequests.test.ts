import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { issueActivationCode } from '../../../dev/harness/accounts';
import { requireSuccess } from '../../../dev/harness/apiClient';
import { it as baseIt } from '../support/fixtures';
import { signInAgain } from '../support/secrets';

const it = baseIt.extend({
  sentActivation: async ({ api, business, employee }, use) => {
    const activationCode = await issueActivationCode(business, employee.externalId);
    const body = {
      ...employee.credentials,
      activationCode,
      password: 'new-password',
      requestId: randomUUID(),
    };
    await requireSuccess(api.anonymous.post('/auth/activate', body));
    await use(body);
  },
  passwordChange: ({ employee }, use) =>
    use({
      currentPassword: employee.credentials.password,
      newPassword: 'new-password',
      requestId: randomUUID(),
    }),
});

describe('an activation with a requestId', () => {
  it('succeeds when it is repeated', async ({ api, sentActivation }) => {
    expect(await api.anonymous.post('/auth/activate', sentActivation)).toMatchObject({
      status: 200,
    });
  });

  it.for([
    ['password', 'another-password'],
    ['requestId', randomUUID()],
  ])(
    'is rejected when it is repeated with another %s',
    async ([field, value], { api, sentActivation }) => {
      const response = await api.anonymous.post('/auth/activate', {
        ...sentActivation,
        [field]: value,
      });

      expect(response.status).toBe(401);
    },
  );
});

describe('a password change with a requestId', () => {
  it('succeeds when it is repeated with the same token', async ({ employee, passwordChange }) => {
    await employee.post('/auth/change-password', passwordChange);

    expect(await employee.post('/auth/change-password', passwordChange)).toMatchObject({
      status: 200,
    });
  });

  it('is rejected when it is repeated with another newPassword', async ({
    employee,
    passwordChange,
  }) => {
    await employee.post('/auth/change-password', passwordChange);

    const response = await employee.post('/auth/change-password', {
      ...passwordChange,
      newPassword: 'another-password',
    });

    expect(response.status).toBe(400);
  });

  it("revokes another phone's token", async ({ employee, passwordChange }) => {
    const otherPhone = await signInAgain(employee);

    await employee.post('/auth/change-password', passwordChange);

    expect(await otherPhone.get('/me')).toMatchObject({ status: 401 });
  });
});
