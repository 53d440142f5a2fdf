import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { it } from '../support/fixtures';
import { listStoredNotifications } from '../support/notifications';
import {
  buildPublishedShift,
  buildUpcomingShift,
  listUpcomingShifts,
  publishShifts,
  publishUpcomingShift,
  toUpcomingInstant,
} from '../support/rosterRequests';

describe('roster_change', () => {
  it('describes the change and opens the shift', async ({ api, connector, employee }) => {
    await publishUpcomingShift(connector, employee);
    const [shift] = await listUpcomingShifts(employee);

    await publishUpcomingShift(connector, employee, { start: toUpcomingInstant('07:00') });

    expect(await listStoredNotifications(api, employee, 'roster_change')).toContainEqual(
      expect.objectContaining({
        body: 'Thu 11 March now starts at 7:00 am',
        target: { kind: 'shift', shiftId: shift.id },
      }),
    );
  });

  it('is sent once for several shifts and opens the list of changes', async ({
    api,
    connector,
    employee,
  }) => {
    const shifts = ['S1', 'S2', 'S3'].map((externalId) =>
      buildUpcomingShift(employee, { externalId }),
    );

    await publishShifts(connector, shifts);

    expect(await listStoredNotifications(api, employee, 'roster_change')).toMatchObject([
      {
        body: '3 shifts added, from Thu 11 March',
        target: { kind: 'roster', date: '2027-03-11', view: 'changes' },
      },
    ]);
  });

  it('is not sent again for a repeated publish', async ({ api, connector, employee }) => {
    await publishUpcomingShift(connector, employee);

    await publishUpcomingShift(connector, employee);

    expect(await listStoredNotifications(api, employee, 'roster_change')).toHaveLength(1);
  });

  it('is not sent for a shift that has ended', async ({ api, connector, employee }) => {
    await publishShifts(connector, [buildPublishedShift(employee)]);

    await publishShifts(connector, [buildPublishedShift(employee, { role: 'Floor' })]);

    expect(await listStoredNotifications(api, employee, 'roster_change')).toEqual([]);
  });

  it('notifies the employee who loses a shift', async ({ api, connector, employee, colleague }) => {
    await publishUpcomingShift(connector, employee);

    await publishUpcomingShift(connector, colleague);

    expect(await listStoredNotifications(api, employee, 'roster_change')).toContainEqual(
      expect.objectContaining({
        body: 'You are no longer working Thu 11 March, 9:00 am – 5:00 pm',
      }),
    );
  });
});

describe('available_shift', () => {
  it('is sent once for several shifts', async ({ api, connector, employee }) => {
    const shifts = ['S1', 'S2'].map((externalId) => buildUpcomingShift(null, { externalId }));

    await publishShifts(connector, shifts);

    expect(await listStoredNotifications(api, employee, 'available_shift')).toMatchObject([
      { title: '2 shifts available', target: { kind: 'available_shifts' } },
    ]);
  });

  it('is sent when a rostered shift becomes available', async ({
    api,
    connector,
    employee,
    colleague,
  }) => {
    await publishUpcomingShift(connector, colleague);

    await publishUpcomingShift(connector, null);

    expect(await listStoredNotifications(api, employee, 'available_shift')).toMatchObject([
      { body: 'Thu 11 March, 9:00 am – 5:00 pm · Barista · Harbour St' },
    ]);
  });

  it('is not sent again when the shift is edited', async ({ api, connector, employee }) => {
    await publishUpcomingShift(connector, null);

    await publishUpcomingShift(connector, null, { notes: 'Busy' });

    expect(await listStoredNotifications(api, employee, 'available_shift')).toHaveLength(1);
  });

  it('is not sent to an employee who has disabled it', async ({ api, connector, employee }) => {
    await employee.post('/me/notification-settings', { type: 'available_shift', isEnabled: false });

    await publishUpcomingShift(connector, null);

    expect(await listStoredNotifications(api, employee, 'available_shift')).toEqual([]);
  });

  it('is not sent to a former employee', async ({ api, business, connector }) => {
    const formerEmployee = await createTestEmployee(business, { employmentEndDate: '2027-03-09' });

    await publishUpcomingShift(connector, null);

    expect(await listStoredNotifications(api, formerEmployee, 'available_shift')).toEqual([]);
  });
});
