import { describe, expect } from 'vitest';

import { issueActivationCode } from '../../../dev/harness/accounts';
import { postActivation } from '../support/employeeRequests';
import { it } from '../support/fixtures';
import { holdEmployeeLock, waitUntilBlockedBy } from '../support/rowLocks';

async function commitPasswordReset(client, employee) {
  await client.query("update credentials set password_hash = 'reset' where employee_id = $1", [
    employee.id,
  ]);
  await client.query('commit');
}

describe('a password reset that commits during', () => {
  it('a sign-in with the old password rejects the sign-in', async ({ api, employee }) => {
    const client = await holdEmployeeLock(api, employee);
    const pendingResponse = api.anonymous.post('/auth/sign-in', employee.credentials);
    await waitUntilBlockedBy(client);

    await commitPasswordReset(client, employee);

    expect(await pendingResponse).toMatchObject({ status: 401 });
  });

  it('a password change rejects the change', async ({ api, employee }) => {
    const client = await holdEmployeeLock(api, employee);
    const pendingResponse = employee.post('/auth/change-password', {
      currentPassword: employee.credentials.password,
      newPassword: 'another-password',
    });
    await waitUntilBlockedBy(client);

    await commitPasswordReset(client, employee);

    expect(await pendingResponse).toMatchObject({ status: 400 });
  });
});

describe('lock order', () => {
  it('lets a role change revoke a code that is being redeemed', async ({
    api,
    business,
    employee,
  }) => {
    const activationCode = await issueActivationCode(business, employee.externalId);
    const client = await holdEmployeeLock(api, employee);
    const pendingResponse = postActivation(employee, activationCode);
    await waitUntilBlockedBy(client);

    await client.query(
      'update credentials set activation_code_hash = null where employee_id = $1',
      [employee.id],
    );
    await client.query('commit');

    expect(await pendingResponse).toMatchObject({ status: 401 });
  });

  it('lets a notification reference an employee whom a waiting publish has updated', async ({
    api,
    connector,
    employee,
    manager,
  }) => {
    const client = await holdEmployeeLock(api, employee);
    const employees = [manager, employee].map(({ externalId }) => ({
      externalId,
      firstName: 'Pia',
      lastName: 'Nair',
      identity: 'same_person',
    }));
    const pendingResponse = connector.put('/connector/employees', { employees });
    await waitUntilBlockedBy(client);

    // A foreign key check takes this lock.
    await client.query('select from employees where id = $1 for key share', [manager.id]);
    await client.query('commit');

    expect(await pendingResponse).toMatchObject({ status: 200 });
  });
});
