import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { buildInterval } from '@shiftlark/domain/testing/correctionBuilders';
import { describe, expect } from 'vitest';

import { listTimesheets, syncClockEvents, syncWorkPeriod } from '../support/clockRequests';
import {
  postCorrection,
  postCorrectionDecision,
  submitCorrection,
} from '../support/correctionRequests';
import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';

const SUNDAY_NIGHT = { date: '2027-03-07', start: '23:00', end: '09:05' };
const SHORTER_SUNDAY = { date: '2027-03-07', times: [['23:00', '09:00']] };
const SUNDAY_OVERLAP_ERROR = {
  code: 'correction_overlap',
  message: 'The corrected times overlap the work of 2027-03-07 (23:00 to 09:05)',
};

function listIds(records) {
  return records.map(({ id }) => id);
}

function buildStartCorrection(shiftOnEvent, time) {
  return {
    times: [],
    correctedStart: { shiftOnEventId: shiftOnEvent.id, at: toTestInstant(time) },
  };
}

describe("a correction that overlaps another date's work", () => {
  it('is rejected with the date and times of that work', async ({ employee }) => {
    await syncWorkPeriod(employee, SUNDAY_NIGHT);

    expect(await postCorrection(employee)).toMatchObject({
      status: 409,
      body: SUNDAY_OVERLAP_ERROR,
    });
  });

  it("is accepted when that date's pending correction removes the overlap", async ({
    employee,
  }) => {
    await syncWorkPeriod(employee, SUNDAY_NIGHT);
    await submitCorrection(employee, SHORTER_SUNDAY);

    expect((await postCorrection(employee)).status).toBe(200);
  });

  it("cannot be approved before that date's correction", async ({ employee, manager }) => {
    await syncWorkPeriod(employee, SUNDAY_NIGHT);
    await submitCorrection(employee, SHORTER_SUNDAY);
    const correction = await submitCorrection(employee);

    const { body } = await postCorrectionDecision(manager, correction);

    expect(body).toMatchObject(SUNDAY_OVERLAP_ERROR);
  });
});

it('counts a corrected work period that starts on the date before', async ({
  employee,
  manager,
}) => {
  const workPeriods = [{ ...buildInterval('23:50', '08:00', '2027-03-07'), breakMinutes: 30 }];

  await submitCorrection(manager, { employeeId: employee.id, workPeriods });

  expect(await listTimesheets(employee)).toMatchObject([{ workedMinutes: 460 }]);
});

describe('seenRecordIds', () => {
  it("accepts a manager's correction when it lists every record", async ({ employee, manager }) => {
    const seenRecordIds = listIds(await syncWorkPeriod(employee));

    expect((await postCorrection(manager, { employeeId: employee.id, seenRecordIds })).status).toBe(
      200,
    );
  });

  it('makes a save over an unseen correction a conflict', async ({ employee, manager }) => {
    const input = { employeeId: employee.id, seenRecordIds: [] };
    await submitCorrection(manager, input);

    expect((await postCorrection(manager, input)).body.code).toBe('timesheet_changed');
  });

  it('makes a save over an unseen clock off a conflict', async ({ employee, manager }) => {
    const [shiftOn] = await syncWorkPeriod(employee);

    const { body } = await postCorrection(manager, {
      employeeId: employee.id,
      seenRecordIds: [shiftOn.id],
    });

    expect(body.code).toBe('timesheet_changed');
  });

  it('does not make a retry conflict with itself', async ({ employee, manager }) => {
    const input = { employeeId: employee.id, seenRecordIds: [] };
    const { id } = await submitCorrection(manager, input);

    expect((await postCorrection(manager, { ...input, id })).status).toBe(200);
  });

  it("withdraws the employee's pending correction that it lists", async ({ employee }) => {
    const { id } = await submitCorrection(employee);

    await submitCorrection(employee, { seenRecordIds: [id] });

    expect(
      await listItems(employee, '/timesheet-corrections?from=2027-03-08&to=2027-03-08'),
    ).toMatchObject([{ status: 'withdrawn' }, { status: 'pending' }]);
  });
});

describe('a corrected start', () => {
  it('counts to the clock off that follows its approval', async ({
    employee,
    manager,
    connector,
  }) => {
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '11:00', end: '17:00' });
    await syncClockEvents(employee, [shiftOn]);

    await submitCorrection(manager, {
      employeeId: employee.id,
      ...buildStartCorrection(shiftOn, '09:00'),
    });
    await syncClockEvents(employee, [shiftOff]);

    expect(await exportRecords(connector, 'timesheets')).toMatchObject([{ workedMinutes: 450 }]);
  });

  it('makes the default break due on a day that was too short for it', async ({
    employee,
    manager,
  }) => {
    const [shiftOn] = await syncWorkPeriod(employee, { start: '16:50' });
    const correction = await submitCorrection(employee, buildStartCorrection(shiftOn, '09:00'));

    await postCorrectionDecision(manager, correction);

    expect(await listTimesheets(employee)).toMatchObject([{ workedMinutes: 450 }]);
  });

  it('is rejected after the first break', async ({ employee }) => {
    const [shiftOn] = await syncWorkPeriod(employee, { breaks: [['10:00', '10:30']] });

    const { body } = await postCorrection(employee, buildStartCorrection(shiftOn, '11:00'));

    expect(body.code).toBe('start_not_first');
  });

  it("is rejected within the same date's earlier work period", async ({ employee }) => {
    await syncWorkPeriod(employee, { start: '06:00', end: '10:00' });
    const [shiftOn] = await syncWorkPeriod(employee, { start: '11:00', end: undefined });

    const { body } = await postCorrection(employee, buildStartCorrection(shiftOn, '09:00'));

    expect(body.code).toBe('correction_overlap');
  });
});
