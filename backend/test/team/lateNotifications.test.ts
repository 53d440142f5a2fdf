import { buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { syncClockEvents } from '../support/clockRequests';
import { reportAbsence } from '../support/coverRequests';
import { createLocationManager, updateEmployee } from '../support/employeeRequests';
import { buildLeaveBlock, publishLeaveBlocks } from '../support/leaveRequests';
import { listItems } from '../support/listItems';
import { it as baseIt, runMaintenanceAt } from '../support/maintenance';
import {
  listUpcomingShifts,
  publishUpcomingShift,
  toUpcomingInstant,
  UPCOMING_DATE,
  UPCOMING_LEAVE,
} from '../support/rosterRequests';

function setSubscription(manager, isEnabled) {
  return requireSuccess(manager.put('/me/late-notifications', { isEnabled }));
}

const it = baseIt.extend({
  /** A subscribed manager of `employee`, who is rostered from 09:00 to 17:00. */
  subscriber: async ({ connector, employee, manager }, use) => {
    await publishUpcomingShift(connector, employee);
    await setSubscription(manager, true);
    await use(manager);
  },
});

/** Runs maintenance at `time`, and lists the late notifications that `manager` then has. */
async function listNotificationsAt(api, manager, time = '09:15') {
  await runMaintenanceAt(api, toUpcomingInstant(time));
  const notifications = await listItems(manager, '/notifications');
  return notifications.filter(({ target }) => target.kind === 'team_today');
}

function syncWork(api, employee, times) {
  const now = toUpcomingInstant('09:14');
  api.setCurrentTime(now);
  return syncClockEvents(employee, buildWorkPeriod({ date: UPCOMING_DATE, ...times }), now);
}

describe('a late notification', () => {
  it('includes the employee and the shift, and mentions a phone with no signal', async ({
    api,
    subscriber,
  }) => {
    expect(await listNotificationsAt(api, subscriber)).toMatchObject([
      {
        title: 'Priya Nair hasn’t clocked on',
        body: 'Thu 11 March, 9:00 am – 5:00 pm at Harbour St. A phone with no signal reports later.',
      },
    ]);
  });

  it.for([
    ['09:14', 0],
    ['09:44', 1],
    ['09:45', 0],
  ])(
    'at a first run at %s is sent %i times',
    async ([time, expectedCount], { api, subscriber }) => {
      expect(await listNotificationsAt(api, subscriber, time)).toHaveLength(expectedCount);
    },
  );

  it('is sent once by concurrent and later runs', async ({ api, subscriber }) => {
    await Promise.all(range(4).map(() => runMaintenanceAt(api, toUpcomingInstant('09:15'))));

    expect(await listNotificationsAt(api, subscriber, '09:16')).toHaveLength(1);
  });

  it('lists everyone who is late in the same run', async ({
    api,
    connector,
    colleague,
    subscriber,
  }) => {
    await publishUpcomingShift(connector, colleague, { externalId: 'S2', location: 'The Wharf' });

    expect(await listNotificationsAt(api, subscriber)).toMatchObject([
      {
        title: '2 people haven’t clocked on',
        body: 'Priya Nair and Tom Okafor, 15 minutes into their shifts. A phone with no signal reports later.',
      },
    ]);
  });

  it.for([
    ['clocked on', { start: '09:10' }],
    ['worked and clocked off', { start: '08:55', end: '09:10' }],
  ])('is not sent for an employee who has %s', async ([, times], { api, employee, subscriber }) => {
    await syncWork(api, employee, times);

    expect(await listNotificationsAt(api, subscriber)).toEqual([]);
  });

  it.for([
    ['clocked off before the shift', { start: '05:00', end: '08:00' }],
    ['not clocked off since yesterday morning', { date: '2027-03-10', start: '06:00' }],
  ])('is sent for an employee who has %s', async ([, times], { api, employee, subscriber }) => {
    await syncWork(api, employee, times);

    expect(await listNotificationsAt(api, subscriber)).toHaveLength(1);
  });

  it('is not sent for someone who is at work from an adjoining shift', async ({
    api,
    connector,
    employee,
    subscriber,
  }) => {
    const nightShift = buildInterval('22:00', '09:00', '2027-03-10');
    await publishUpcomingShift(connector, employee, { externalId: 'S0', ...nightShift });
    await syncWork(api, employee, { date: '2027-03-10', start: '22:00' });

    expect(await listNotificationsAt(api, subscriber)).toEqual([]);
  });

  it.for([
    [{}, 0],
    [{ startTime: '09:00', endTime: '12:00' }, 0],
    [{ startTime: '13:00', endTime: '17:00' }, 1],
    [{ kind: 'unavailable' }, 1],
  ])(
    'with leave of %j is sent %i times',
    async ([fields, expectedCount], { api, connector, employee, subscriber }) => {
      await publishLeaveBlocks(connector, [
        buildLeaveBlock(employee, { ...UPCOMING_LEAVE, ...fields }),
      ]);

      expect(await listNotificationsAt(api, subscriber)).toHaveLength(expectedCount);
    },
  );

  it('is not sent for a reported absence', async ({ api, employee, subscriber }) => {
    const [shift] = await listUpcomingShifts(employee);
    await reportAbsence(employee, shift);

    expect(await listNotificationsAt(api, subscriber)).toEqual([]);
  });

  it('is not sent for someone who got the shift after its start', async ({
    api,
    connector,
    colleague,
    subscriber,
  }) => {
    api.setCurrentTime(toUpcomingInstant('09:10'));
    await publishUpcomingShift(connector, colleague);

    expect(await listNotificationsAt(api, subscriber)).toEqual([]);
  });
});

describe('the recipients of a late notification', () => {
  it('exclude a manager by default', async ({ api, subscriber }) => {
    const newManager = await createTestEmployee(subscriber.business, { role: 'manager' });

    expect(await listNotificationsAt(api, newManager)).toEqual([]);
  });

  it('exclude a manager who has turned it off again', async ({ api, subscriber }) => {
    await setSubscription(subscriber, false);

    expect(await listNotificationsAt(api, subscriber)).toEqual([]);
  });

  it('include a subscriber who has turned roster changes off', async ({ api, subscriber }) => {
    await subscriber.post('/me/notification-settings', { type: 'roster_change', isEnabled: false });

    expect(await listNotificationsAt(api, subscriber)).toHaveLength(1);
  });

  it('exclude the manager whose own shift it is', async ({ api, connector, subscriber }) => {
    await publishUpcomingShift(connector, subscriber);

    expect(await listNotificationsAt(api, subscriber)).toEqual([]);
  });

  it.for([
    ['Harbour St', 'Harbour St', 1],
    ['Harbour St', 'Airport', 0],
    ['Airport', 'Airport', 0],
  ])(
    'at Harbour St include the manager of %s, for staff of %s, %i times',
    async ([managedLocation, staffLocation, expectedCount], { api, employee, subscriber }) => {
      await updateEmployee(employee, { locations: [staffLocation] });
      const locationManager = await createLocationManager(subscriber.business, managedLocation);
      await setSubscription(locationManager, true);

      expect(await listNotificationsAt(api, locationManager)).toHaveLength(expectedCount);
    },
  );
});

describe('GET /me/late-notifications', () => {
  it('returns isEnabled false by default', async ({ manager }) => {
    expect((await manager.get('/me/late-notifications')).body).toEqual({ isEnabled: false });
  });
});
