import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { describe, expect } from 'vitest';

import { listTimesheets, syncClockEvents, syncWorkPeriod } from '../support/clockRequests';
import { listReviewItems, submitCorrection } from '../support/correctionRequests';
import { it } from '../support/fixtures';

/** Monday's clock off is lost, so the work periods of Tuesday and Wednesday are rejected. */
async function syncAfterLostClockOff(employee) {
  await syncWorkPeriod(employee, { end: undefined });
  await syncWorkPeriod(employee, { date: '2027-03-09' });
  await syncWorkPeriod(employee, { date: '2027-03-10', end: undefined });
}

function postRecount(manager, employee) {
  return manager.post('/review-items/recount', { employeeId: employee.id });
}

describe('a recount', () => {
  it('is previewed by its dates', async ({ employee, manager }) => {
    await syncAfterLostClockOff(employee);

    const { body } = await manager.get(`/review-items/recount?employeeId=${employee.id}`);

    expect(body).toEqual({ dates: ['2027-03-09', '2027-03-10'] });
  });

  it('counts the later days, and leaves the day without a clock off in review', async ({
    employee,
    manager,
  }) => {
    await syncAfterLostClockOff(employee);

    await postRecount(manager, employee);

    expect(await listTimesheets(employee, '2027-03-08', '2027-03-10')).toMatchObject([
      { workedMinutes: 0, reviewReasons: ['missing_clock_off'] },
      { workedMinutes: 450, needsReview: false },
      { status: 'open', needsReview: false },
    ]);
  });

  it('leaves nothing to review after the clock off is entered again', async ({
    employee,
    manager,
  }) => {
    await syncAfterLostClockOff(employee);
    await submitCorrection(manager, { employeeId: employee.id });

    await postRecount(manager, employee);

    expect(await listReviewItems(manager)).toEqual([]);
  });

  it('counts the days before a Clock off that was pressed to end the restored work period', async ({
    employee,
    manager,
  }) => {
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00' });
    await syncClockEvents(employee, [shiftOn]);
    await syncWorkPeriod(employee, { date: '2027-03-09' });
    await syncClockEvents(employee, [{ ...shiftOff, at: toTestInstant('08:59', '2027-03-10') }]);
    await syncWorkPeriod(employee, { date: '2027-03-10' });

    await postRecount(manager, employee);

    expect(await listTimesheets(employee, '2027-03-08', '2027-03-10')).toMatchObject([
      { workedMinutes: 0, reviewReasons: ['missing_clock_off'] },
      { workedMinutes: 450, needsReview: false },
      { workedMinutes: 450, needsReview: false },
    ]);
  });

  it('counts a night whose events were rejected one by one, without a date', async ({
    employee,
    manager,
  }) => {
    await syncWorkPeriod(employee, { end: undefined });
    for (const event of buildWorkPeriod({ date: '2027-03-09', start: '22:00', end: '06:00' }))
      await syncClockEvents(employee, [{ ...event, date: undefined }]);

    await postRecount(manager, employee);

    expect(await listTimesheets(employee, '2027-03-09', '2027-03-10')).toMatchObject([
      { date: '2027-03-09', workedMinutes: 450 },
    ]);
  });

  it('finds nothing the second time', async ({ employee, manager }) => {
    await syncAfterLostClockOff(employee);
    await postRecount(manager, employee);

    expect((await postRecount(manager, employee)).body).toEqual({ dates: [] });
  });

  it.for([undefined, '17:00'])(
    "skips a second phone's copy of a work period with end %s",
    async (end, { employee, manager }) => {
      await syncWorkPeriod(employee, { end });
      await syncWorkPeriod(employee, { start: '09:05' });

      expect((await postRecount(manager, employee)).body).toEqual({ dates: [] });
    },
  );
});
