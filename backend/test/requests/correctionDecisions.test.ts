import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { timesheets } from '../../src/models/timesheets';
import { listAuditEntries } from '../support/auditEntries';
import { listClockEvents, listTimesheets, syncClockEvents } from '../support/clockRequests';
import { postCorrectionDecision, submitCorrection } from '../support/correctionRequests';
import { it } from '../support/fixtures';
import { listStoredNotifications } from '../support/notifications';

const DECLINE = { status: 'declined', reason: 'You took lunch' };

describe('POST /timesheet-corrections/{id}/decision', () => {
  it.for([
    [{ status: 'approved' }, 480],
    [DECLINE, 450],
  ])('after %j counts %i minutes', async ([decision, workedMinutes], { employee, manager }) => {
    await syncClockEvents(employee, buildWorkPeriod({ start: '09:00', end: '17:00' }));

    await postCorrectionDecision(manager, await submitCorrection(employee), decision);

    expect(await listTimesheets(employee)).toMatchObject([{ workedMinutes, needsReview: false }]);
  });

  it.for([
    [{ status: 'approved' }, 'closed'],
    [DECLINE, 'exported'],
  ])(
    'after %j leaves an exported timesheet %s',
    async ([decision, status], { api, employee, manager }) => {
      await syncClockEvents(employee, buildWorkPeriod({ start: '09:00', end: '17:00' }));
      await api.database
        .update(timesheets)
        .set({ status: 'exported' })
        .where(eq(timesheets.employeeId, employee.id));

      await postCorrectionDecision(manager, await submitCorrection(employee), decision);

      expect(await listTimesheets(employee)).toMatchObject([{ status }]);
    },
  );

  it('returns 400 for a decline without a reason', async ({ employee, manager }) => {
    const response = await postCorrectionDecision(manager, await submitCorrection(employee), {
      status: 'declined',
    });

    expect(response).toMatchObject({ status: 400, body: { details: [{ path: ['reason'] }] } });
  });

  it('applies one of two concurrent decisions', async ({ employee, manager }) => {
    const correction = await submitCorrection(employee);

    const responses = await Promise.all([
      postCorrectionDecision(manager, correction),
      postCorrectionDecision(manager, correction, DECLINE),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.for([
    [403, 'a current', null],
    [200, 'only a former', '2027-03-01'],
  ])(
    "returns %i for the caller's own correction with %s second manager",
    async ([status, , employmentEndDate], { business, manager }) => {
      await createTestEmployee(business, { role: 'manager', employmentEndDate });

      expect(await postCorrectionDecision(manager, await submitCorrection(manager))).toMatchObject({
        status,
      });
    },
  );

  it('notifies the employee, without the reason', async ({ api, employee, manager }) => {
    await postCorrectionDecision(manager, await submitCorrection(employee), DECLINE);

    expect(await listStoredNotifications(api, employee, 'request_update')).toMatchObject([
      {
        body: 'Grace Chen declined your correction for Mon 8 March.',
        target: { kind: 'timesheet', date: '2027-03-08' },
      },
    ]);
  });

  it('writes an audit entry', async ({ api, business, employee, manager }) => {
    const correction = await submitCorrection(employee);

    await postCorrectionDecision(manager, correction);

    expect(await listAuditEntries(api, business, 'correction.approved')).toMatchObject([
      { actorEmployeeId: manager.id, subjectEmployeeId: employee.id, recordId: correction.id },
    ]);
  });
});

describe('an approved correction of 09:00 to 17:00', () => {
  it.for([
    ['at the corrected end', [], [['shift_off', '17:00']]],
    [
      'and its break',
      [['12:00']],
      [
        ['break_off', '17:00'],
        ['shift_off', '17:00'],
      ],
    ],
    ['at its last event when that is later', [['18:00', '18:30']], [['shift_off', '18:30']]],
  ])(
    'closes a replaced open work period %s',
    async ([, breaks, expectedEvents], { employee, manager }) => {
      const events = buildWorkPeriod({ start: '09:00', breaks });
      await syncClockEvents(employee, events);

      await submitCorrection(manager, { employeeId: employee.id });

      expect(await listClockEvents(employee)).toMatchObject([
        ...events.map(({ id, at }) => ({ id, at })),
        ...expectedEvents.map(([kind, time]) => ({
          kind,
          at: toTestInstant(time),
          deviceId: null,
          lat: null,
        })),
      ]);
    },
  );

  it('lets the employee clock on after it closed their work period', async ({
    employee,
    manager,
  }) => {
    await syncClockEvents(employee, buildWorkPeriod({ start: '09:00' }));
    await submitCorrection(manager, { employeeId: employee.id });

    const results = await syncClockEvents(
      employee,
      buildWorkPeriod({ date: '2027-03-09', start: '09:00' }),
    );

    expect(results).toMatchObject([{ syncState: 'synced' }]);
  });

  it('adds a work period that syncs later, with no default break', async ({
    employee,
    manager,
  }) => {
    await submitCorrection(manager, { employeeId: employee.id });

    await syncClockEvents(employee, buildWorkPeriod({ start: '18:00', end: '20:00' }));

    expect(await listTimesheets(employee)).toMatchObject([
      { workedMinutes: 600, needsReview: false },
    ]);
  });

  it('does not double the same hours when they sync later', async ({ employee, manager }) => {
    await submitCorrection(manager, { employeeId: employee.id });

    await syncClockEvents(employee, buildWorkPeriod({ start: '08:58', end: '17:03' }));

    expect(await listTimesheets(employee)).toMatchObject([
      { workedMinutes: 480, reviewReasons: ['correction_overlap'] },
    ]);
  });
});

it("flags for review a work period that syncs into the previous date's overnight correction", async ({
  employee,
  manager,
}) => {
  await submitCorrection(manager, {
    employeeId: employee.id,
    date: '2027-03-07',
    times: [['23:00', '10:00']],
  });

  await syncClockEvents(employee, buildWorkPeriod({ start: '09:00', end: '17:00' }));

  expect(await listTimesheets(employee)).toMatchObject([{ reviewReasons: ['correction_overlap'] }]);
});
