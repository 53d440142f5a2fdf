import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';

import { buildPublishedShift, publishShifts } from '../backend/test/support/rosterRequests';
import { expect, test } from './support/fixtures';

function listDueInstants(phone) {
  return phone.page.evaluate(() =>
    window.devEnvironment.fakeNotificationDisplay.scheduledNotifications
      .get()
      .map(({ dueAt }) => dueAt),
  );
}

function deliverDueReminders(phone) {
  return phone.page.evaluate(() =>
    window.devEnvironment.fakeNotificationDisplay.deliverDueNotifications(),
  );
}

test('a roster change reschedules the reminder before the shift', async ({
  connector,
  employee,
  openPhone,
}) => {
  const shift = buildPublishedShift(employee, { start: toTestInstant('12:00') });
  await publishShifts(connector, [shift]);
  const phone = await openPhone(employee);

  await publishShifts(connector, [{ ...shift, start: toTestInstant('13:00') }]);

  await expect.poll(() => listDueInstants(phone)).toEqual([toTestInstant('12:00')]);
});

test('the reminder before a shift opens the shift', async ({
  connector,
  employee,
  openPhone,
  setTime,
}) => {
  await publishShifts(connector, [
    buildPublishedShift(employee, { start: toTestInstant('13:00'), notes: 'Bring keys' }),
  ]);
  const phone = await openPhone(employee);
  await expect.poll(() => listDueInstants(phone)).toEqual([toTestInstant('12:00')]);
  await setTime('12:00');
  await deliverDueReminders(phone);

  await phone.tapNotification('Your shift starts soon');

  await expect(phone.getText('Bring keys')).toBeVisible();
});

test('the reminder that follows an offline clock on opens Home', async ({
  connector,
  employee,
  openPhone,
  setTime,
}) => {
  await publishShifts(connector, [buildPublishedShift(employee)]);
  const phone = await openPhone(employee);
  await expect(phone.getText(/Harbour St/).first()).toBeVisible();
  await phone.setOnline(false);
  await phone.pressButton('Clock on');
  await expect.poll(() => listDueInstants(phone)).toEqual([toTestInstant('17:15')]);
  await phone.openTab('Roster');
  await setTime('17:15');
  await deliverDueReminders(phone);

  await phone.tapNotification('Your shift ended at 5:00 pm');

  await expect(phone.getButton('Clock off')).toBeVisible();
});
