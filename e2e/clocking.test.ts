import { listClockEvents, listTimesheets } from '../backend/test/support/clockRequests';
import { expect, test } from './support/fixtures';

const FAKE_POSITION = { lat: -33.8587, lng: 151.2086 };

test('clock on shows On shift and stores an event with coordinates', async ({
  employee,
  openPhone,
}) => {
  const phone = await openPhone(employee);

  await phone.pressButton('Clock on');

  await expect(phone.getText('On shift')).toBeVisible();
  await expect
    .poll(() => listClockEvents(employee))
    .toMatchObject([{ kind: 'shift_on', ...FAKE_POSITION }]);
});

test('a break appears on the timesheet', async ({ employee, openPhone, setTime }) => {
  const phone = await openPhone(employee);
  await phone.pressButton('Clock on');
  await expect(phone.getText('Sent')).toHaveCount(1);

  await setTime('12:00');
  await phone.pressButton('Start break');
  await expect(phone.getText('Sent')).toHaveCount(2);
  await setTime('12:25');
  await phone.pressButton('End break');

  await phone.openTab('Timesheets');
  await expect(phone.getText('25 min break')).toBeVisible();
  await expect.poll(() => listTimesheets(employee)).toMatchObject([{ breakMinutes: 25 }]);
});

test('offline clock events sync once after reconnecting', async ({ employee, openPhone }) => {
  const phone = await openPhone(employee);
  await phone.setOnline(false);
  await phone.pressButton('Clock on');
  await phone.pressButton('Clock off');
  await expect(phone.getText('2 unsynced')).toBeVisible();

  await phone.setOnline(true);

  await expect(phone.getText(/unsynced/)).toBeHidden();
  expect(await listClockEvents(employee)).toMatchObject([
    { kind: 'shift_on', capturedOffline: true, ...FAKE_POSITION },
    { kind: 'shift_off', capturedOffline: true, ...FAKE_POSITION },
  ]);
});

test('the default break is deducted from a day without breaks', async ({
  employee,
  openPhone,
  setTime,
}) => {
  const phone = await openPhone(employee);
  await setTime('09:00');
  await phone.pressButton('Clock on');
  await expect(phone.getText('Sent')).toBeVisible();

  await setTime('17:00');
  await phone.pressButton('Clock off');
  await phone.openTab('Timesheets');

  await expect(phone.getText('30 min default break')).toBeVisible();
  await expect
    .poll(() => listTimesheets(employee))
    .toMatchObject([{ workedMinutes: 450, breakMinutes: 30 }]);
});

test('with location denied, the event has no position and a warning shows', async ({
  employee,
  openPhone,
}) => {
  const phone = await openPhone(employee);
  await phone.setSwitch('fakeLocation.permission', 'denied');

  await phone.pressButton('Clock on');

  await expect(phone.getText('Clocked on. No location: access is off.')).toBeVisible();
  await expect.poll(() => listClockEvents(employee)).toMatchObject([{ lat: null, lng: null }]);
});

test('an offline cold start restores the queued clock event', async ({ employee, openPhone }) => {
  const phone = await openPhone(employee);
  await phone.setOnline(false);
  await phone.pressButton('Clock on');
  await expect(phone.getText('Clocked on.')).toBeVisible();

  await phone.launchApp();

  await expect(phone.getText('On shift')).toBeVisible();
  await expect(phone.getText('1 unsynced')).toBeVisible();
});

test('the app resends a clock event that the database has lost', async ({
  api,
  employee,
  openPhone,
}) => {
  const phone = await openPhone(employee);
  await phone.pressButton('Clock on');
  await expect(phone.getText('Sent')).toBeVisible();
  await api.database.$client.query('delete from clock_events where employee_id = $1', [
    employee.id,
  ]);

  await phone.launchApp();

  await expect
    .poll(() => listClockEvents(employee))
    .toMatchObject([{ kind: 'shift_on', ...FAKE_POSITION }]);
});
