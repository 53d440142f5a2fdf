import { listTimesheets } from '../backend/test/support/clockRequests';
import { expect, test } from './support/fixtures';

const TUESDAY = '2027-03-09';

test('the timesheet map shows the pins in the order on, break, off', async ({
  employee,
  openPhone,
  setTime,
}) => {
  const phone = await openPhone(employee);
  const presses = [
    ['09:00', 'Clock on'],
    ['12:00', 'Start break'],
    ['12:30', 'End break'],
    ['17:00', 'Clock off'],
  ];
  for (const [index, [time, buttonName]] of presses.entries()) {
    await setTime(time);
    await phone.pressButton(buttonName);
    await expect(phone.getText('Sent')).toHaveCount(index + 1);
  }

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

test('a forgotten clock off is corrected offline the next morning and approved', async ({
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

  const managerPhone = await openPhone(manager);
  await managerPhone.openManagerTool('Hours to review');
  await managerPhone.pressButton(/^Priya Nair/);
  await managerPhone.pressButton('Approve');
  await expect(managerPhone.getText('Nothing to review')).toBeVisible();
  await setTime('17:00', TUESDAY);
  await phone.pressButton('Clock off');

  await expect
    .poll(() => listTimesheets(employee, '2027-03-08', TUESDAY))
    .toMatchObject([
      { workedMinutes: 480, breakMinutes: 30, status: 'closed', needsReview: false },
      { workedMinutes: 450, breakMinutes: 30, status: 'closed', needsReview: false },
    ]);
});

test('a day whose real times are declined needs times again', async ({
  employee,
  manager,
  openPhone,
  setTime,
}) => {
  const phone = await openPhone(employee);
  await phone.pressButton('Clock on');
  await expect(phone.getText('Sent')).toBeVisible();
  await setTime('19:30', '2027-03-10');
  await phone.pressButton('Enter the real times');
  await phone.pressButton('Send to manager');
  await expect
    .poll(() => listTimesheets(employee))
    .toMatchObject([{ reviewReasons: ['pending_correction', 'missing_clock_off'] }]);

  const managerPhone = await openPhone(manager);
  await managerPhone.openManagerTool('Hours to review');
  await managerPhone.pressButton(/^Priya Nair/);
  await managerPhone.pressButton('Decline');
  await managerPhone.fillField('Reason', 'You left at three');
  await managerPhone.pressButton('Decline correction');
  await managerPhone.pressButton(/^Priya Nair.*No clock off/);

  await expect(managerPhone.getText(/Needs a finish time/)).toBeVisible();
  await expect(managerPhone.getButton('Confirm these hours')).toBeHidden();
});

test('a start is corrected at work, and the day counts from it', async ({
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

  const managerPhone = await openPhone(manager);
  await managerPhone.openManagerTool('Hours to review');
  await managerPhone.pressButton(/^Priya Nair/);
  await managerPhone.pressButton('Approve');
  await setTime('17:00');
  await phone.launchApp();
  await phone.pressButton('Clock off');

  await expect
    .poll(() => listTimesheets(employee))
    .toMatchObject([{ workedMinutes: 450, needsReview: false }]);
});

test("a press is flagged after the phone's clock is set back offline", async ({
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
