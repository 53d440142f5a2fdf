import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { createTestEmployee } from '../../dev/harness/testAccounts';
import { createDatabasePool } from '../src/data/database';
import { employees } from '../src/models/employees';
import { sessions } from '../src/models/sessions';
import { unreadMarks } from '../src/models/unreadMarks';
import { runMaintenance } from '../src/services/maintenance/maintenanceService';
import { publishAbsentShift } from './support/coverRequests';
import { pullBatch } from './support/exportRequests';
import { TEST_NOW } from './support/fixtures';
import { listItems } from './support/listItems';
import { it, runMaintenanceAt } from './support/maintenance';
import { markRead, sendMessage } from './support/messageRequests';
import { listStoredNotifications } from './support/notifications';
import {
  publishOfferedShift,
  publishUpcomingShift,
  requestShift,
  toUpcomingInstant,
} from './support/rosterRequests';
import { buildTestApp } from './support/testApp';

function getInstantAfterDays(dayCount) {
  return addHours(TEST_NOW, dayCount * 24);
}

describe('the expiry of an offer for cover', () => {
  it.for([
    ['08:59', 'pending'],
    ['09:00', 'declined'],
  ])(
    'at %s leaves a request for a 09:00 shift %s',
    async ([time, status], { api, employee, colleague }) => {
      await requestShift(colleague, await publishOfferedShift(employee));

      await runMaintenanceAt(api, toUpcomingInstant(time));

      expect(await listItems(colleague, '/shift-requests')).toMatchObject([{ status }]);
    },
  );

  it.for([
    ['16:59', 'pending'],
    ['17:00', 'declined'],
  ])(
    "at %s leaves a request for an absent employee's shift until 17:00 %s",
    async ([time, status], { api, employee, colleague }) => {
      await requestShift(colleague, await publishAbsentShift(employee));

      await runMaintenanceAt(api, toUpcomingInstant(time));

      expect(await listItems(colleague, '/shift-requests')).toMatchObject([{ status }]);
    },
  );

  it('keeps the absence that caused the offer', async ({ api, employee }) => {
    const shift = await publishAbsentShift(employee);

    await runMaintenanceAt(api, shift.end);

    expect((await employee.get(`/shifts/${shift.id}`)).body).toMatchObject({
      isCoverNeeded: true,
      absence: { reason: 'sick' },
    });
  });

  it('notifies the owner once for concurrent runs', async ({ api, employee }) => {
    const { start } = await publishOfferedShift(employee);

    await Promise.all([runMaintenanceAt(api, start), runMaintenanceAt(api, start)]);

    expect(await listStoredNotifications(api, employee, 'request_update')).toMatchObject([
      { title: 'Shift not covered' },
    ]);
  });

  it('does not notify the owner after the shift has ended', async ({ api, employee }) => {
    const { end } = await publishOfferedShift(employee);

    await runMaintenanceAt(api, end);

    expect(await listStoredNotifications(api, employee, 'request_update')).toEqual([]);
  });

  it('exports the declined requests', async ({ api, connector, employee, colleague }) => {
    const shift = await publishOfferedShift(employee);
    await requestShift(colleague, shift);

    await runMaintenanceAt(api, shift.start);

    expect((await pullBatch(connector)).shiftRequests).toMatchObject([{ status: 'declined' }]);
  });

  it('is not caused by a read or an export', async ({ api, connector, manager, employee }) => {
    api.setCurrentTime((await publishOfferedShift(employee)).start);

    await listItems(employee, '/shift-requests');
    await listItems(manager, '/posted-shifts');
    await connector.post('/connector/requests/lookup', { ids: [] });
    await pullBatch(connector);

    expect(await listStoredNotifications(api, employee, 'request_update')).toEqual([]);
  });
});

describe('the deletion of old rows', () => {
  it.for([
    [29, 1],
    [30, 0],
  ])(
    'after %i days leaves %i unread marks on a message that another manager read',
    async ([dayCount, expectedCount], { api, business, employee, manager }) => {
      const secondManager = await createTestEmployee(business, { role: 'manager' });
      await markRead(manager, await sendMessage(employee));

      await runMaintenanceAt(api, getInstantAfterDays(dayCount));

      expect(
        await api.database.$count(unreadMarks, eq(unreadMarks.managerId, secondManager.id)),
      ).toBe(expectedCount);
    },
  );

  it.for([
    ['16:59', 1],
    ['17:00', 0],
  ])(
    'at %s leaves %i marks on a new shift that ends at 17:00',
    async ([time, expectedCount], { api, connector, employee }) => {
      await publishUpcomingShift(connector, employee);

      await runMaintenanceAt(api, toUpcomingInstant(time));

      expect(await listItems(employee, '/changed-shifts')).toHaveLength(expectedCount);
    },
  );

  it.for([
    [29, 1],
    [30, 0],
  ])(
    'after %i days leaves %i notifications',
    async ([dayCount, expectedCount], { api, manager, employee }) => {
      await sendMessage(manager, employee);

      await runMaintenanceAt(api, getInstantAfterDays(dayCount));

      expect(await listStoredNotifications(api, employee, 'message')).toHaveLength(expectedCount);
    },
  );

  it.for([
    [49, 1],
    [50, 0],
  ])(
    'after %i days leaves %i sessions that were renewed on day 20',
    async ([dayCount, expectedCount], { api, employee }) => {
      api.setCurrentTime(getInstantAfterDays(20));
      await employee.post('/auth/renew');

      await runMaintenanceAt(api, getInstantAfterDays(dayCount));

      expect(await api.database.$count(sessions, eq(sessions.employeeId, employee.id))).toBe(
        expectedCount,
      );
    },
  );

  it('clears the push token of an expired session', async ({ api, employee }) => {
    await employee.put('/me/push-token', { pushToken: 'expired-phone' });

    await runMaintenanceAt(api, getInstantAfterDays(30));

    expect(await api.database.$count(employees, eq(employees.pushToken, 'expired-phone'))).toBe(0);
  });
});

describe('the maintenance task', () => {
  it('runs after 60 seconds, and finishes before the app closes', async ({ api, employee }) => {
    api.setCurrentTime((await publishOfferedShift(employee)).start);
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const app = await buildTestApp(api, { isMaintenanceEnabled: true });
    await app.ready();

    vi.advanceTimersByTime(60_000);
    await app.close();

    expect(await listStoredNotifications(api, employee, 'request_update')).toHaveLength(1);
  });

  it('logs the error of each of its steps', async ({ databaseUrl }) => {
    const database = createDatabasePool(databaseUrl);
    await database.$client.end();
    const logError = vi.fn();

    await runMaintenance({ database, now: new Date(TEST_NOW) }, logError);

    expect(logError).toHaveBeenCalledTimes(7);
  });
});
