import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { employees } from '../../src/models/employees';
import { createNotifications } from '../../src/services/notifications/createNotifications';
import { it, TEST_NOW } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { signInAgain } from '../support/secrets';

function sendNotifications(
  api,
  employee,
  { type = 'message', title = 'New message', count = 1 } = {},
) {
  const draft = {
    employeeId: employee.id,
    type,
    refId: randomUUID(),
    target: { kind: 'message_thread', threadEmployeeId: employee.id },
    title,
    body: 'From Grace Chen',
  };
  return createNotifications(api.database, api.getCurrentTime(), Array(count).fill(draft));
}

function listNotifications(employee) {
  return listItems(employee, '/notifications');
}

function acknowledgeNotifications(employee, notifications) {
  return employee.post('/notifications/ack', { ids: notifications.map(({ id }) => id) });
}

function setToggle(employee, type, isEnabled) {
  return employee.post('/me/notification-settings', { type, isEnabled });
}

async function getPushToken(api, employee) {
  const [row] = await api.database.select().from(employees).where(eq(employees.id, employee.id));
  return row.pushToken;
}

describe('GET /notifications', () => {
  it('lists the oldest first', async ({ api, employee }) => {
    await sendNotifications(api, employee, { title: 'Later' });
    api.setCurrentTime(addHours(TEST_NOW, -1));
    await sendNotifications(api, employee, { title: 'Earlier' });

    expect(await listNotifications(employee)).toMatchObject([
      { title: 'Earlier' },
      { title: 'Later' },
    ]);
  });

  it("hides an employee's notifications from their manager", async ({ api, employee, manager }) => {
    await sendNotifications(api, employee);

    expect(await listNotifications(manager)).toEqual([]);
  });

  it.for([
    { ageHours: 72, expectedCount: 1 },
    { ageHours: 73, expectedCount: 0 },
  ])(
    'lists $expectedCount after $ageHours hours',
    async ({ ageHours, expectedCount }, { api, employee }) => {
      await sendNotifications(api, employee);

      api.setCurrentTime(addHours(TEST_NOW, ageHours));

      expect(await listNotifications(employee)).toHaveLength(expectedCount);
    },
  );

  it('lists the remainder once a batch of 50 is acknowledged', async ({ api, employee }) => {
    await sendNotifications(api, employee, { count: 52 });

    await acknowledgeNotifications(employee, await listNotifications(employee));

    expect(await listNotifications(employee)).toHaveLength(2);
  });
});

describe('POST /notifications/ack', () => {
  it('keeps a notification that arrived after the poll', async ({ api, employee }) => {
    await sendNotifications(api, employee, { title: 'First' });
    const polledNotifications = await listNotifications(employee);
    await sendNotifications(api, employee, { title: 'Second' });

    await acknowledgeNotifications(employee, polledNotifications);

    expect(await listNotifications(employee)).toMatchObject([{ title: 'Second' }]);
  });

  it("ignores another employee's ids", async ({ api, employee, colleague }) => {
    await sendNotifications(api, employee);

    await requireSuccess(acknowledgeNotifications(colleague, await listNotifications(employee)));

    expect(await listNotifications(employee)).toHaveLength(1);
  });

  it('rejects an id that is not a UUID', async ({ employee }) => {
    expect(await acknowledgeNotifications(employee, [{ id: '7' }])).toMatchObject({ status: 400 });
  });
});

describe('/me/notification-settings', () => {
  it('sends only the types that are enabled', async ({ api, employee }) => {
    await setToggle(employee, 'message', false);

    await sendNotifications(api, employee, { type: 'message' });
    await sendNotifications(api, employee, { type: 'roster_change' });

    expect(await listNotifications(employee)).toMatchObject([{ type: 'roster_change' }]);
  });

  it('sends a type again once it is re-enabled', async ({ api, employee }) => {
    await setToggle(employee, 'message', false);
    await setToggle(employee, 'message', true);

    await sendNotifications(api, employee, { type: 'message' });

    expect(await listNotifications(employee)).toHaveLength(1);
  });

  it('applies concurrent toggles of different types', async ({ employee }) => {
    await Promise.all([
      setToggle(employee, 'message', false),
      setToggle(employee, 'available_shift', false),
    ]);

    expect(await requireSuccess(employee.get('/me/notification-settings'))).toEqual({
      roster_change: true,
      available_shift: false,
      payroll_complete: true,
      message: false,
      request_update: true,
    });
  });

  it('rejects an unknown type', async ({ employee }) => {
    expect(await setToggle(employee, 'birthday', false)).toMatchObject({ status: 400 });
  });
});

describe('the push token', () => {
  it('is stored on the employee', async ({ api, employee }) => {
    await employee.put('/me/push-token', { pushToken: 'phone-1' });

    expect(await getPushToken(api, employee)).toBe('phone-1');
  });

  it('is cleared by sign-out', async ({ api, employee }) => {
    await employee.put('/me/push-token', { pushToken: 'phone-1' });

    await employee.post('/auth/sign-out');

    expect(await getPushToken(api, employee)).toBeNull();
  });

  it('is cleared by a password change', async ({ api, employee }) => {
    await employee.put('/me/push-token', { pushToken: 'phone-1' });

    await employee.post('/auth/change-password', {
      currentPassword: employee.credentials.password,
      newPassword: 'another-password',
    });

    expect(await getPushToken(api, employee)).toBeNull();
  });

  it('is kept after sign-out of an earlier session', async ({ api, employee }) => {
    await employee.put('/me/push-token', { pushToken: 'phone-1' });
    const otherPhone = await signInAgain(employee);
    await otherPhone.put('/me/push-token', { pushToken: 'phone-2' });

    await requireSuccess(employee.post('/auth/sign-out'));

    expect(await getPushToken(api, employee)).toBe('phone-2');
  });
});
