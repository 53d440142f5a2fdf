import { describe, expect } from 'vitest';

import { getOwnShift, publishAbsentShift, sendAssignment } from '../support/coverRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { listStoredNotifications } from '../support/notifications';
import { publishUpcomingShift, toUpcomingInstant, UPCOMING_DATE } from '../support/rosterRequests';

it("marks an absence in the timesheets' rostered shifts", async ({ employee }) => {
  await publishAbsentShift(employee);

  const path = `/timesheets/rostered-shifts?from=${UPCOMING_DATE}&to=${UPCOMING_DATE}`;

  expect(await listItems(employee, path)).toMatchObject([{ isAbsent: true }]);
});

describe('a publish after an absence', () => {
  it.for([
    ['repeats the shift', {}],
    ['changes its notes', { notes: 'Deliveries at 10' }],
    ['moves its start', { start: toUpcomingInstant('07:00') }],
  ])('keeps the absence and the offer if it %s', async ([, changes], { connector, employee }) => {
    await publishAbsentShift(employee);

    await publishUpcomingShift(connector, employee, changes);

    expect(await getOwnShift(employee)).toMatchObject({
      isOfferedForCover: true,
      absence: { reason: 'sick' },
    });
  });

  it('ends the absence, with a notification, if it moves the shift clear of its times', async ({
    api,
    connector,
    employee,
  }) => {
    await publishAbsentShift(employee);

    const times = { start: toUpcomingInstant('18:00'), end: toUpcomingInstant('22:00') };
    await publishUpcomingShift(connector, employee, times);

    expect(await getOwnShift(employee)).not.toHaveProperty('absence');
    expect(await listStoredNotifications(api, employee, 'roster_change')).toContainEqual(
      expect.objectContaining({ body: expect.stringContaining('tell your managers again') }),
    );
  });

  it("removes the absence from the manager's list if it cancels the shift", async ({
    connector,
    employee,
    manager,
  }) => {
    await publishAbsentShift(employee);

    await publishUpcomingShift(connector, employee, { cancelled: true });

    expect(await listItems(manager, '/absences')).toEqual([]);
  });

  it('ends a covered absence if it moves the shift clear of its times', async ({
    connector,
    employee,
    colleague,
    manager,
  }) => {
    await sendAssignment(manager, await publishAbsentShift(employee), colleague);

    const times = { start: toUpcomingInstant('18:00'), end: toUpcomingInstant('22:00') };
    await publishUpcomingShift(connector, colleague, times);

    expect(await listItems(manager, '/absences')).toEqual([]);
  });

  it('lists the absence as covered if it reassigns the shift', async ({
    connector,
    employee,
    colleague,
    manager,
  }) => {
    await publishAbsentShift(employee);

    await publishUpcomingShift(connector, colleague);

    expect(await listItems(manager, '/absences')).toMatchObject([
      { coveredBy: { id: colleague.id } },
    ]);
  });
});

describe('an uncovered absence', () => {
  it('replaces not_clocked_on in Team today', async ({ api, employee, manager }) => {
    await publishAbsentShift(employee);

    api.setCurrentTime(toUpcomingInstant('10:00'));

    expect(await listItems(manager, '/team/today')).toMatchObject([{ state: 'absent' }]);
  });

  it('replaces not_clocked in the exceptions', async ({ api, connector, employee }) => {
    await publishAbsentShift(employee);

    api.setCurrentTime(toUpcomingInstant('18:00'));

    const path = `/connector/timesheet-exceptions?from=${UPCOMING_DATE}&to=${UPCOMING_DATE}`;
    expect(await listItems(connector, path)).toMatchObject([{ reasons: ['absent'] }]);
  });
});
