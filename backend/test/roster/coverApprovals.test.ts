import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { listStoredNotifications } from '../support/notifications';
import {
  assignPublishedShift,
  buildUpcomingShift,
  listUpcomingShifts,
  offerShift,
  postFilledShift,
  publishAvailableShift,
  publishOfferedShift,
  publishShifts,
  publishUpcomingShift,
  requestShift,
  sendManagerDecision,
  UPCOMING_DATE,
} from '../support/rosterRequests';

async function coverPostedShift({ manager, employee, colleague }) {
  const shift = await postFilledShift(manager, employee);
  await offerShift(employee, shift);
  await sendManagerDecision(manager, await requestShift(colleague, shift), 'approved');
}

describe('an approved cover', () => {
  it('moves the shift to the colleague', async ({ employee, colleague }) => {
    await assignPublishedShift(colleague, await publishOfferedShift(employee));

    expect(await listUpcomingShifts(colleague)).toMatchObject([
      { status: 'rostered', isOfferedForCover: false },
    ]);
    expect(await listUpcomingShifts(employee)).toMatchObject([
      { status: 'cancelled', isCovered: true },
    ]);
  });

  it('notifies the owner', async ({ api, employee, colleague }) => {
    await assignPublishedShift(colleague, await publishOfferedShift(employee));

    expect(await listStoredNotifications(api, employee, 'roster_change')).toContainEqual(
      expect.objectContaining({
        title: 'Shift covered',
        body: 'You are no longer working Thu 11 March, 9:00 am – 5:00 pm',
      }),
    );
  });

  it("rejects the former owner's withdrawal of the colleague's offer", async ({
    employee,
    colleague,
  }) => {
    const shift = await publishOfferedShift(employee);
    await assignPublishedShift(colleague, shift);
    await offerShift(colleague, shift);

    const response = await employee.post(`/shifts/${shift.id}/cover-offer/withdrawal`);

    expect(response).toMatchObject({ status: 409, body: { code: 'shift_not_rostered' } });
  });

  it.for(['S1', 'renumbered'])(
    'survives a stale export with the externalId %s',
    async (externalId, { connector, employee, colleague }) => {
      await assignPublishedShift(colleague, await publishOfferedShift(employee));

      await publishShifts(connector, [buildUpcomingShift(employee, { externalId })], {
        from: UPCOMING_DATE,
        to: UPCOMING_DATE,
      });

      expect(await listUpcomingShifts(colleague)).toMatchObject([{ status: 'rostered' }]);
      expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'cancelled' }]);
    },
  );

  it('is kept by a publish that lists only the previous approval', async ({
    connector,
    employee,
    colleague,
  }) => {
    const shift = await publishAvailableShift(employee);
    await assignPublishedShift(employee, shift);
    await assignPublishedShift(colleague, await offerShift(employee, shift));

    await publishUpcomingShift(connector, employee);

    expect(await listUpcomingShifts(colleague)).toMatchObject([{ status: 'rostered' }]);
  });

  it('can be reversed once the desktop system has listed it', async ({
    connector,
    employee,
    colleague,
  }) => {
    await assignPublishedShift(colleague, await publishOfferedShift(employee));
    await publishUpcomingShift(connector, colleague);

    await publishUpcomingShift(connector, employee);

    expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'rostered' }]);
  });
});

describe('an approved cover of a posted shift', () => {
  it('shows managers only who has the shift now', async ({ manager, employee, colleague }) => {
    await coverPostedShift({ manager, employee, colleague });

    expect(await listItems(manager, '/posted-shifts')).toMatchObject([
      { requests: [{ employeeId: colleague.id }] },
    ]);
  });

  it('is kept when a matching row references the former owner', async ({
    connector,
    manager,
    employee,
    colleague,
  }) => {
    await coverPostedShift({ manager, employee, colleague });

    await publishUpcomingShift(connector, employee);

    expect(await listUpcomingShifts(employee)).toMatchObject([{ status: 'cancelled' }]);
  });
});
