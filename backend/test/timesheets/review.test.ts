import { listDates } from '@shiftlark/domain/businessDate';
import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { listAuditEntries } from '../support/auditEntries';
import { listTimesheets, syncClockEvents, syncWorkPeriod } from '../support/clockRequests';
import {
  listReviewItems,
  postCorrectionDecision,
  postReviewDecision,
  submitCorrection,
} from '../support/correctionRequests';
import { it } from '../support/fixtures';
import { buildPublishedShift, listShifts, publishShifts } from '../support/rosterRequests';

const SKEWED_SENT_AT = '2027-03-10T06:00:00Z';

async function syncRejectedEvent(employee) {
  const events = buildWorkPeriod({ start: '09:00', end: '17:00' }).slice(1);
  await syncClockEvents(employee, events);
  return events;
}

describe('GET /review-items', () => {
  it('omits a date without review reasons', async ({ employee, manager }) => {
    await syncWorkPeriod(employee);

    expect(await listReviewItems(manager)).toEqual([]);
  });

  it("groups a date's reasons in one item", async ({ employee, manager }) => {
    await syncWorkPeriod(employee, { isLocationMocked: true }, SKEWED_SENT_AT);
    await syncRejectedEvent(employee);
    await submitCorrection(employee);

    expect(await listReviewItems(manager)).toEqual([
      {
        employeeId: employee.id,
        firstName: 'Priya',
        lastName: 'Nair',
        date: '2027-03-08',
        reasons: ['pending_correction', 'clock_skew', 'rejected_event', 'mocked_location'],
      },
    ]);
  });

  it.for([
    ['19:00:59', []],
    ['19:01', [{ reasons: ['missing_clock_off'] }]],
  ])(
    'at %s lists %j for a work period open since 09:00',
    async ([time, expectedItems], { api, employee, manager }) => {
      await syncClockEvents(employee, buildWorkPeriod({ date: '2027-03-10', start: '09:00' }));

      api.setCurrentTime(toTestInstant(time, '2027-03-10'));

      expect(await listReviewItems(manager)).toMatchObject(expectedItems);
    },
  );

  it('lists a late shift_off whose shiftId is null', async ({ connector, employee, manager }) => {
    await publishShifts(connector, [buildPublishedShift(employee)]);
    const [shift] = await listShifts(employee);
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '20:01' });

    await syncClockEvents(employee, [{ ...shiftOn, shiftId: shift.id }]);
    await syncClockEvents(employee, [shiftOff]);

    expect(await listReviewItems(manager)).toMatchObject([{ reasons: ['outside_roster'] }]);
  });

  it("omits the caller's items when another manager can review them", async ({
    business,
    manager,
  }) => {
    await createTestEmployee(business, { role: 'manager' });
    await submitCorrection(manager);

    expect(await listReviewItems(manager)).toEqual([]);
  });

  it('continues after the 50 oldest items', async ({ employee, manager }) => {
    const events = listDates({ from: '2027-01-01', to: '2027-02-20' }).flatMap((date) =>
      buildWorkPeriod({ date, start: '05:00', end: '23:00' }),
    );
    await syncClockEvents(employee, events);
    const { body: firstPage } = await manager.get('/review-items');

    const { body } = await manager.get(`/review-items?cursor=${firstPage.nextCursor}`);

    expect(body).toMatchObject({ items: [{ date: '2027-02-20' }], nextCursor: null });
  });

  it('counts items, not reasons', async ({ employee, colleague, manager }) => {
    await syncRejectedEvent(employee);
    await submitCorrection(employee);
    await submitCorrection(colleague);

    expect((await manager.get('/review-items/count')).body).toEqual({
      itemCount: 2,
      canReviewOwnHours: true,
    });
  });

  it("does not count the caller's own item when there is another manager", async ({
    business,
    manager,
  }) => {
    await createTestEmployee(business, { role: 'manager' });
    await submitCorrection(manager);

    expect((await manager.get('/review-items/count')).body).toEqual({
      itemCount: 0,
      canReviewOwnHours: false,
    });
  });
});

describe('confirming events', () => {
  it('clears needsReview and keeps the hours', async ({ employee, manager }) => {
    const events = await syncWorkPeriod(employee, { start: '05:00', end: '23:00' }, SKEWED_SENT_AT);

    await postReviewDecision(manager, employee, 'confirmed', events);

    expect(await listTimesheets(employee)).toMatchObject([
      { workedMinutes: 1050, needsReview: false },
    ]);
  });

  it('keeps an event in review that the manager did not see', async ({ employee, manager }) => {
    const [shiftOn] = await syncWorkPeriod(employee, {}, SKEWED_SENT_AT);

    await postReviewDecision(manager, employee, 'confirmed', [shiftOn]);

    expect(await listReviewItems(manager)).toMatchObject([{ reasons: ['clock_skew'] }]);
  });

  it('confirms events again after a correction overlaps them', async ({
    api,
    employee,
    manager,
  }) => {
    const events = await syncWorkPeriod(employee, {}, SKEWED_SENT_AT);
    await postReviewDecision(manager, employee, 'confirmed', events);
    api.setCurrentTime('2027-03-10T08:00:00Z');
    await submitCorrection(manager, { employeeId: employee.id, replacedShiftOnEventIds: [] });

    await postReviewDecision(manager, employee, 'confirmed', events);

    expect(await listReviewItems(manager)).toEqual([]);
  });

  it('applies one of two concurrent confirmations', async ({ employee, manager }) => {
    const events = await syncWorkPeriod(employee, { isLocationMocked: true });

    const responses = await Promise.all([
      postReviewDecision(manager, employee, 'confirmed', events),
      postReviewDecision(manager, employee, 'confirmed', events),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('writes an audit entry', async ({ api, business, employee, manager }) => {
    const events = await syncWorkPeriod(employee, {}, SKEWED_SENT_AT);

    await postReviewDecision(manager, employee, 'confirmed', events);

    expect(await listAuditEntries(api, business, 'work_period.confirmed')).toMatchObject([
      { actorEmployeeId: manager.id, recordId: events[0].id },
    ]);
  });

  it("returns 403 for the caller's own events when there is another manager", async ({
    business,
    manager,
  }) => {
    await createTestEmployee(business, { role: 'manager' });
    const events = await syncWorkPeriod(manager, {}, SKEWED_SENT_AT);

    expect(await postReviewDecision(manager, manager, 'confirmed', events)).toMatchObject({
      status: 403,
    });
  });
});

describe('a rejected event', () => {
  it('is listed for its employee', async ({ employee }) => {
    const [event] = await syncRejectedEvent(employee);

    expect((await employee.get('/clock-events/rejected')).body.items).toMatchObject([
      { id: event.id },
    ]);
  });

  it("leaves its employee's list when it is dismissed", async ({ employee, manager }) => {
    await postReviewDecision(manager, employee, 'dismissed', await syncRejectedEvent(employee));

    expect((await employee.get('/clock-events/rejected')).body.items).toEqual([]);
  });

  it('leaves the review list when its date is corrected', async ({ employee, manager }) => {
    await syncRejectedEvent(employee);

    await postCorrectionDecision(
      manager,
      await submitCorrection(employee, { replacedShiftOnEventIds: [] }),
    );

    expect(await listReviewItems(manager)).toEqual([]);
  });

  it('stays in review when the correction is declined', async ({ employee, manager }) => {
    await syncRejectedEvent(employee);

    await postCorrectionDecision(manager, await submitCorrection(employee), {
      status: 'declined',
      reason: 'Wrong day',
    });

    expect(await listReviewItems(manager)).toMatchObject([{ reasons: ['rejected_event'] }]);
  });

  it('is resolved by a correction of another date that references it', async ({
    employee,
    manager,
  }) => {
    const [shiftOn] = await syncWorkPeriod(employee, { date: '2027-04-08' });

    await submitCorrection(manager, {
      employeeId: employee.id,
      replacedShiftOnEventIds: [shiftOn.id],
    });

    expect(await listReviewItems(manager)).toEqual([]);
  });
});
