import {
  buildWorkPeriod,
  TEST_DATE,
  toTestInstant,
} from '@shiftlark/domain/testing/clockEventBuilders';

import {
  listTimesheets,
  syncClockEvents,
  syncWorkPeriod,
} from '../backend/test/support/clockRequests';
import {
  postCorrectionDecision,
  submitCorrection,
} from '../backend/test/support/correctionRequests';
import { listItems } from '../backend/test/support/listItems';
import { requireSuccess } from '../dev/harness/apiClient';
import { expect, test } from './support/fixtures';

const TUESDAY = '2027-03-09';

async function approveCorrection(manager, employee) {
  const path = `/timesheet-corrections?from=${TEST_DATE}&to=${TEST_DATE}`;
  await expect.poll(() => listItems(employee, path)).toHaveLength(1);
  const [correction] = await listItems(employee, path);
  await requireSuccess(postCorrectionDecision(manager, correction));
}

test('the timesheet map shows the pins in the order on, break, off', async ({
  employee,
  openPhone,
  setTime,
}) => {
  await setTime('17:00');
  await syncWorkPeriod(employee, { breaks: [['12:00', '12:30']] }, toTestInstant('17:00'));
  const phone = await openPhone(employee);

  await phone.openTab('Timesheets');
  await phone.pressButton(/9:00 am – 5:00 pm/);

  const pins = phone.getButton(/^\d\. /);
  await expect(pins).toHaveText(['1', '2', '3', '4']);
  expect(await pins.evaluateAll((elements) => elements.map((pin) => pin.ariaLabel))).toEqual([
    '1. Clocked on',
    '2. Break started',
    '3. Break ended',
    '4. Clocked off',
  ]);
});

test('an offline correction of a forgotten clock off syncs before the next clock on', async ({
  employee,
  manager,
  openPhone,
  setTime,
}) => {
  const phone = await openPhone(employee);
  await phone.pressButton('Clock on');
  await expect(phone.getText('Sent')).toBeVisible();

  await phone.setOnline(false);
  await setTime('08:55', TUESDAY);
  await phone.launchApp();
  await phone.pressButton('Enter the real times');
  await phone.pickValue('Finish', '17:30');
  await phone.pressButton('Send to manager');
  await expect(phone.getText('2 unsynced')).toBeVisible();
  await setTime('09:00', TUESDAY);
  await phone.pressButton('Clock on');
  await expect(phone.getText('3 unsynced')).toBeVisible();
  await phone.setOnline(true);
  await expect(phone.getText('Nothing waiting to send.')).toBeVisible();

  await approveCorrection(manager, employee);

  expect(await listTimesheets(employee, TEST_DATE, TUESDAY)).toMatchObject([
    { workedMinutes: 480, breakMinutes: 30, status: 'closed', needsReview: false },
    { status: 'open', needsReview: false },
  ]);
});

test('an approved correction replaces the clocked hours', async ({
  employee,
  manager,
  openPhone,
  setTime,
}) => {
  await setTime('17:00');
  await syncWorkPeriod(employee, {}, toTestInstant('17:00'));
  await submitCorrection(employee, { times: [['09:00', '17:00', 0]] });
  const phone = await openPhone(manager);
  await phone.openManagerTool('Hours to review');
  await phone.pressButton(/^Priya Nair/);

  await phone.pressButton('Approve');

  await expect.poll(() => listTimesheets(employee)).toMatchObject([{ workedMinutes: 480 }]);
});

test('a manual clock off needs a finish time again after its correction is declined', async ({
  employee,
  manager,
  openPhone,
  setTime,
}) => {
  await setTime('19:30');
  const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00' });
  const clockEvents = [shiftOn, { ...shiftOff, isManualEntry: true }];
  await syncClockEvents(employee, clockEvents, toTestInstant('19:30'));
  await submitCorrection(employee);
  const phone = await openPhone(manager);
  await phone.openManagerTool('Hours to review');
  await phone.pressButton(/^Priya Nair/);

  await phone.pressButton('Decline');
  await phone.fillField('Reason', 'You left at three');
  await phone.pressButton('Decline correction');
  await phone.pressButton(/^Priya Nair.*No clock off/);

  await expect(phone.getText(/Needs a finish time/)).toBeVisible();
  await expect(phone.getButton('Confirm these hours')).toBeHidden();
});

test('an open work period counts from its corrected start', async ({
  employee,
  manager,
  openPhone,
  setTime,
}) => {
  const phone = await openPhone(employee);
  await setTime('11:00');
  await phone.pressButton('Clock on');
  await phone.openTab('Timesheets');
  await phone.pressButton(/In progress/);
  await phone.pressButton('Request a correction');
  await phone.pickValue('Start', '09:00');
  await phone.fillField('Reason', 'I forgot to clock on');
  await phone.pressButton('Send to manager');
  await expect(phone.getText('Pending')).toBeVisible();

  await approveCorrection(manager, employee);
  await setTime('17:00');
  await phone.launchApp();
  await phone.pressButton('Clock off');

  await expect
    .poll(() => listTimesheets(employee))
    .toMatchObject([{ workedMinutes: 450, needsReview: false }]);
});

test("a clock event is flagged after the phone's clock is set back offline", async ({
  employee,
  openPhone,
  setTime,
}) => {
  const phone = await openPhone(employee);
  await phone.waitUntilIdle();
  await phone.setOnline(false);

  await setTime('08:30');
  await phone.pressButton('Clock on');
  await expect(phone.getText('1 unsynced')).toBeVisible();
  await setTime('09:05');
  await phone.setOnline(true);

  await expect
    .poll(() => listTimesheets(employee))
    .toMatchObject([{ reviewReasons: ['clock_skew'] }]);
});
