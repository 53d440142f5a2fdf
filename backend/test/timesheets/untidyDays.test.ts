import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { describe, expect } from 'vitest';

import { listTimesheets, syncClockEvents, syncWorkPeriod } from '../support/clockRequests';
import {
  listReviewItems,
  postCorrectionDecision,
  postReviewDecision,
  submitCorrection,
} from '../support/correctionRequests';
import { acknowledgeBatch, exportRecords, PAY_DAY, pullBatch } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';
import {
  assignPublishedShift,
  buildPostedShift,
  buildPublishedShift,
  listShifts,
  offerShift,
  publishShifts,
  requestShift,
  sendManagerDecision,
} from '../support/rosterRequests';

const TUESDAY = '2027-03-09';
const TODAY = '2027-03-10';

function publishShift(employee, overrides = {}) {
  return publishShifts(employee.business.connector, [buildPublishedShift(employee, overrides)]);
}

function setDate(events, date) {
  return events.map((event) => ({ ...event, date }));
}

describe("a work period's date", () => {
  const buildNight = () => buildWorkPeriod({ start: '23:57', end: '08:00' });

  it('is that of its shift when the phone sends none', async ({ employee }) => {
    await publishShift(employee, buildInterval('00:00', '08:00'));
    await publishShift(employee, { externalId: 'S2', ...buildInterval('00:00', '08:00', TUESDAY) });
    const events = [...buildWorkPeriod({ start: '00:00', end: '08:00' }), ...buildNight()];

    for (const event of setDate(events, undefined)) await syncClockEvents(employee, [event]);

    expect(await listTimesheets(employee, '2027-03-08', TUESDAY)).toMatchObject([
      { date: '2027-03-08', workedMinutes: 450, needsReview: false },
      { date: '2027-03-09', workedMinutes: 453, needsReview: false },
    ]);
  });

  it.for([
    [TUESDAY, '2027-03-09'],
    ['2027-03-01', '2027-03-08'],
  ])('without a roster, sent as %s, is %s', async ([sentDate, expectedDate], { employee }) => {
    await syncClockEvents(employee, setDate(buildNight(), sentDate));

    expect(await listTimesheets(employee, '2027-03-01', TODAY)).toMatchObject([
      { date: expectedDate },
    ]);
  });

  it('can precede that of the work period before it', async ({ employee }) => {
    await syncClockEvents(
      employee,
      setDate(buildWorkPeriod({ start: '22:10', end: '22:20' }), TUESDAY),
    );

    await syncWorkPeriod(employee, { start: '23:00', end: undefined });

    expect(await listItems(employee, '/clock-events/latest')).toMatchObject([
      { date: '2027-03-08', syncState: 'synced' },
    ]);
  });
});

describe('a roster change', () => {
  it('gives unrostered work the role and location of a later shift', async ({
    employee,
    connector,
  }) => {
    await syncWorkPeriod(employee);

    await publishShift(employee);

    expect(await exportRecords(connector, 'timesheets')).toMatchObject([
      { workPeriods: [{ role: 'Barista', location: 'Harbour St' }] },
    ]);
  });

  it('that extends the shift of an open work period makes its clock off due later', async ({
    employee,
  }) => {
    await publishShift(employee, buildInterval('07:00', '11:00', TODAY));
    await syncWorkPeriod(employee, { date: TODAY, start: '07:00', end: undefined });

    await publishShift(employee, buildInterval('07:00', '17:00', TODAY));

    expect(await listTimesheets(employee, TODAY)).toMatchObject([
      { needsReview: false, clockOffOverdueAt: toTestInstant('19:01', TODAY) },
    ]);
  });

  it('that shortens a worked shift puts the day in review', async ({ employee }) => {
    await publishShift(employee);
    await syncWorkPeriod(employee);

    await publishShift(employee, buildInterval('09:00', '12:00'));

    expect(await listTimesheets(employee)).toMatchObject([{ reviewReasons: ['outside_roster'] }]);
  });

  it("that reassigns a long shift puts the former owner's day in review", async ({
    employee,
    colleague,
  }) => {
    await publishShift(employee, buildInterval('07:00', '19:00'));
    await syncWorkPeriod(employee, { start: '07:00', end: '19:00' });

    await publishShift(colleague, buildInterval('07:00', '19:00'));

    expect(await listTimesheets(employee)).toMatchObject([{ reviewReasons: ['long_work_period'] }]);
  });

  it('by an approved cover matches the open work period', async ({ employee, colleague }) => {
    await publishShift(colleague, buildInterval('18:30', '23:00', TODAY));
    const [shift] = await listShifts(colleague, TODAY);
    await syncWorkPeriod(employee, { date: TODAY, start: '17:55', end: undefined });

    await assignPublishedShift(employee, await offerShift(colleague, shift));

    expect(await listTimesheets(employee, TODAY)).toMatchObject([
      { workPeriods: [{ shiftId: shift.id }] },
    ]);
  });

  it('by an approved request for a posted shift matches the open work period', async ({
    employee,
    manager,
  }) => {
    const shift = buildPostedShift(buildInterval('18:30', '23:00', TODAY));
    await manager.post('/posted-shifts', shift);
    await syncWorkPeriod(employee, { date: TODAY, start: '17:55', end: undefined });

    await sendManagerDecision(manager, await requestShift(employee, shift), 'approved');

    expect(await listTimesheets(employee, TODAY)).toMatchObject([
      { workPeriods: [{ shiftId: shift.id }] },
    ]);
  });

  it('does not reopen a confirmed day', async ({ employee, manager }) => {
    const events = await syncWorkPeriod(employee, { end: '22:00' });
    await postReviewDecision(manager, employee, 'confirmed', events);

    await publishShift(employee);

    expect(await listReviewItems(manager)).toEqual([]);
  });

  it('does not reopen a day in an unacknowledged batch', async ({ employee, connector }) => {
    await syncWorkPeriod(employee);
    const batch = await pullBatch(connector, PAY_DAY);

    await publishShift(employee, buildInterval('09:00', '12:00'));
    await acknowledgeBatch(connector, batch);

    expect(await listTimesheets(employee)).toMatchObject([
      { status: 'exported', reviewReasons: [] },
    ]);
  });

  it('does not reopen an exported day, even when the next is corrected', async ({
    employee,
    manager,
    connector,
  }) => {
    await syncWorkPeriod(employee);
    await exportRecords(connector, 'timesheets');

    await publishShift(employee, buildInterval('09:00', '12:00'));
    await submitCorrection(manager, { employeeId: employee.id, date: TUESDAY });

    expect(await listTimesheets(employee)).toMatchObject([
      { status: 'exported', reviewReasons: [] },
    ]);
  });
});

describe('a manual clock off', () => {
  async function syncManuallyEndedPeriod(employee) {
    const [shiftOn, shiftOff] = buildWorkPeriod({ date: TUESDAY, start: '18:00', end: '02:00' });
    await syncClockEvents(employee, [shiftOn, { ...shiftOff, isManualEntry: true }]);
  }

  it('counts no hours after its correction is declined', async ({ employee, manager }) => {
    await syncManuallyEndedPeriod(employee);
    const correction = await submitCorrection(employee, {
      date: TUESDAY,
      times: [['18:00', '02:00']],
    });

    await postCorrectionDecision(manager, correction, {
      status: 'declined',
      reason: 'We closed at 11',
    });

    expect(await listTimesheets(employee, TUESDAY)).toMatchObject([
      { workedMinutes: 0, reviewReasons: ['missing_clock_off'] },
    ]);
  });

  it("is not today's attendance in Team today", async ({ employee, manager }) => {
    await publishShift(employee, buildInterval('01:00', '09:00', TODAY));

    await syncManuallyEndedPeriod(employee);

    expect(await listItems(manager, '/team/today')).toMatchObject([
      { state: 'not_clocked_on', clockEvents: [] },
    ]);
  });
});

it('keeps hasClockSkew on an event whose phone clock is correct at its sync', async ({
  employee,
}) => {
  await syncWorkPeriod(employee, { hasClockSkew: true });

  expect(await listTimesheets(employee)).toMatchObject([{ reviewReasons: ['clock_skew'] }]);
});

it('flags unrostered work over maxUnrosteredMinutes', async ({ employee, connector }) => {
  await connector.patch('/connector/business', { maxUnrosteredMinutes: 420 });

  await syncWorkPeriod(employee);

  expect(await listTimesheets(employee)).toMatchObject([{ reviewReasons: ['long_work_period'] }]);
});

it('accepts work outside the roster up to maxMinutesOutsideRoster', async ({
  employee,
  connector,
}) => {
  await connector.patch('/connector/business', { maxMinutesOutsideRoster: 180 });
  await publishShift(employee);

  await syncWorkPeriod(employee, { end: '20:00' });

  expect(await listTimesheets(employee)).toMatchObject([{ reviewReasons: [] }]);
});

it('keeps a break paid after maxPaidBreakMinutes changes', async ({ employee, connector }) => {
  await connector.patch('/connector/business', { maxPaidBreakMinutes: 10 });
  await syncWorkPeriod(employee, { end: '12:00', breaks: [['10:00', '10:10']] });

  await connector.patch('/connector/business', { maxPaidBreakMinutes: 0 });
  await syncWorkPeriod(employee, { start: '14:00', breaks: [['15:00', '15:10']] });

  expect(await listTimesheets(employee)).toMatchObject([{ workedMinutes: 350, breakMinutes: 10 }]);
});
