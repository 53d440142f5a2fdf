import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { describe, expect } from 'vitest';

import { listTimesheets, syncClockEvents } from '../support/clockRequests';
import {
  postCorrection,
  postCorrectionDecision,
  postCorrectionWithdrawal,
  submitCorrection,
} from '../support/correctionRequests';
import { it } from '../support/fixtures';
import { listStoredNotifications } from '../support/notifications';

const WORK_PERIOD = { ...buildInterval('09:00', '17:00'), breakMinutes: 0 };

describe('POST /timesheet-corrections', () => {
  it.for([
    [
      'a start two dates later',
      { date: '2027-03-06', workPeriods: [WORK_PERIOD] },
      'workPeriods.0.start',
    ],
    [
      'an end in the future',
      { date: '2027-03-10', times: [['09:00', '18:01']] },
      'workPeriods.0.end',
    ],
    ['an empty work period', { times: [['09:00', '09:00']] }, 'workPeriods.0.end'],
    [
      'an end two dates later',
      { workPeriods: [{ ...WORK_PERIOD, end: toTestInstant('01:00', '2027-03-10') }] },
      'workPeriods.0.end',
    ],
    [
      'a malformed start',
      { workPeriods: [{ ...WORK_PERIOD, start: '9am' }] },
      'workPeriods.0.start',
    ],
    [
      'a break as long as its work period',
      { times: [['09:00', '10:00', 60]] },
      'workPeriods.0.breakMinutes',
    ],
    ['a negative break', { times: [['09:00', '10:00', -1]] }, 'workPeriods.0.breakMinutes'],
    [
      'overlapping work periods',
      {
        times: [
          ['09:00', '13:00'],
          ['12:59', '17:00'],
        ],
      },
      'workPeriods.1.start',
    ],
    ['a blank reason', { reason: ' ' }, 'reason'],
    ['a future date', { date: '2027-03-11', times: [] }, 'date'],
  ])('returns 400 for %s', async ([, overrides, expectedPath], { employee }) => {
    const { status, body } = await postCorrection(employee, overrides);

    expect(status).toBe(400);
    expect(body.details.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
  });

  it("accepts tomorrow's date once a clock on can belong to it", async ({ api, employee }) => {
    api.setCurrentTime('2027-03-10T22:00:00+11:00');

    const correction = await submitCorrection(employee, { date: '2027-03-11', times: [] });

    expect(correction.status).toBe('pending');
  });

  it('sets needsReview and keeps its hours', async ({ employee }) => {
    await syncClockEvents(employee, buildWorkPeriod({ start: '09:00', end: '17:00' }));

    await submitCorrection(employee);

    expect(await listTimesheets(employee)).toMatchObject([
      { workedMinutes: 450, needsReview: true, reviewReasons: ['pending_correction'] },
    ]);
  });

  it('accepts one of two concurrent corrections for a date', async ({ employee }) => {
    const responses = await Promise.all([postCorrection(employee), postCorrection(employee)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('returns the stored correction for a retry', async ({ employee, manager }) => {
    const correction = await submitCorrection(employee);
    await postCorrectionDecision(manager, correction);

    expect(await submitCorrection(employee, { id: correction.id })).toMatchObject({
      status: 'approved',
    });
  });

  it("returns 409 for the id of a colleague's correction", async ({ employee, colleague }) => {
    const { id } = await submitCorrection(colleague);

    expect(await postCorrection(employee, { id })).toMatchObject({
      status: 409,
      body: { code: 'id_conflict' },
    });
  });

  it("returns 409 for an overlap with the previous date's correction", async ({ employee }) => {
    await submitCorrection(employee, { date: '2027-03-07', times: [['22:00', '09:01']] });

    expect(await postCorrection(employee)).toMatchObject({
      status: 409,
      body: { code: 'correction_overlap' },
    });
  });

  it('notifies a manager once, despite a retry', async ({ api, employee, manager }) => {
    const { id } = await submitCorrection(employee);
    await submitCorrection(employee, { id });

    expect(await listStoredNotifications(api, manager, 'request_update')).toMatchObject([
      { body: 'Priya Nair asked to correct Mon 8 March.', target: { kind: 'review_list' } },
    ]);
  });

  it("applies a manager's correction for an employee at once", async ({ employee, manager }) => {
    await submitCorrection(manager, { employeeId: employee.id });

    expect(await listTimesheets(employee)).toMatchObject([
      { workedMinutes: 480, needsReview: false },
    ]);
  });

  it("leaves a manager's own correction pending", async ({ manager }) => {
    expect(await submitCorrection(manager, { employeeId: manager.id })).toMatchObject({
      status: 'pending',
    });
  });
});

describe('reading corrections', () => {
  it('shows the employee who corrected their date', async ({ employee, manager }) => {
    await submitCorrection(manager, { employeeId: employee.id });

    const { body } = await employee.get('/timesheet-corrections?from=2027-03-08&to=2027-03-08');

    expect(body.items).toMatchObject([{ createdById: manager.id, decidedByName: 'Grace Chen' }]);
  });
});

describe('POST /timesheet-corrections/{id}/withdrawal', () => {
  it('allows a new correction for the date', async ({ employee }) => {
    await postCorrectionWithdrawal(employee, await submitCorrection(employee));

    expect(await postCorrection(employee)).toMatchObject({ status: 200 });
  });

  it('leaves no timesheet on a date without events', async ({ employee }) => {
    await postCorrectionWithdrawal(employee, await submitCorrection(employee));

    expect(await listTimesheets(employee)).toEqual([]);
  });
});
