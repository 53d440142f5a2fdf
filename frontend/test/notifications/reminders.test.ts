import { toWallClock } from '@shiftlark/domain/businessDate';
import {
  TEST_DATE,
  TEST_TIMEZONE,
  toTestInstant,
} from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import appConfig from '../../app.json';
import { runBackgroundSync } from '../../src/services/backgroundSync';
import {
  pressButton,
  pressElement,
  selectAccountMenuItem,
  selectOption,
  setTime,
  setValue,
  submitSignIn,
  waitForCacheWrite,
} from '../support/actions';
import { buildShiftOn, setRoster } from '../support/shifts';
import {
  createSignedInPhone,
  renderApp,
  restartApp,
  restartOffline,
  signOut,
} from '../support/testPhone';

const AFTERNOON_SHIFT = buildShiftOn(TEST_DATE, '14:00', '20:00');
const MOVED_SHIFT = { ...AFTERNOON_SHIFT, start: toTestInstant('16:00') };

async function createRosteredPhone(shift = AFTERNOON_SHIFT) {
  const phone = await createSignedInPhone();
  setRoster(phone.server, { shifts: [shift] });
  return phone;
}

async function renderRosteredApp(shift?) {
  const phone = await createRosteredPhone(shift);
  await renderApp(phone);
  return phone;
}

function listSchedule(phone) {
  return phone.services.notificationDisplay.scheduledNotifications
    .get()
    .map(({ dueAt, title }) => `${toWallClock(dueAt, TEST_TIMEZONE).time} ${title}`);
}

async function openReminders() {
  await selectAccountMenuItem('Settings');
  await pressButton(/Reminders/);
}

async function selectLeadTime(name) {
  await openReminders();
  await pressButton(/before it starts/);
  await selectOption(name);
}

async function moveShiftInBackground(phone) {
  await waitForCacheWrite();
  screen.unmount();
  setRoster(phone.server, { shifts: [MOVED_SHIFT] });
  await runBackgroundSync({ ...phone.services });
}

describe('scheduled reminders', () => {
  it('are updated by offline clock events', async () => {
    const phone = await renderRosteredApp(buildShiftOn(TEST_DATE));
    await restartOffline(phone);

    await pressButton('Clock on');
    await setTime('12:00');
    await pressButton('Start break');

    expect(listSchedule(phone)).toEqual([
      '12:45 Still on your break?',
      '17:15 You’re still clocked on',
    ]);
  });

  it('are updated by a roster change in the background task', async () => {
    const phone = await renderRosteredApp();

    await moveShiftInBackground(phone);

    expect(listSchedule(phone)).toEqual(['15:00 Your shift starts soon']);
  });

  it('are set by the background task when the business zone is unsupported', async () => {
    const phone = await createSignedInPhone({ business: { timezone: 'Unknown/Zone' } });
    setRoster(phone.server, { shifts: [AFTERNOON_SHIFT] });

    await runBackgroundSync(phone.services);

    expect(listSchedule(phone)).toEqual(['13:00 Your shift starts soon']);
  });

  it('do not revert to an older cached roster at an offline launch', async () => {
    const phone = await renderRosteredApp();
    await moveShiftInBackground(phone);

    phone.services.isOnline.set(false);
    await renderApp(phone);

    expect(listSchedule(phone)).toEqual(['15:00 Your shift starts soon']);
  });

  it('keep a reminder that the system delivers late', async () => {
    const phone = await renderRosteredApp();

    await setTime('13:05');
    await restartApp(phone);

    expect(listSchedule(phone)).toEqual(['13:00 Your shift starts soon']);
  });

  it('do not repeat a delivered reminder', async () => {
    const phone = await renderRosteredApp();
    await setTime('13:05');
    phone.services.notificationDisplay.deliverDueNotifications();

    await restartApp(phone);

    expect(listSchedule(phone)).toEqual([]);
  });

  it('start once the permission is granted', async () => {
    const phone = await createRosteredPhone();
    phone.services.notificationDisplay.permission.set('denied');
    await renderApp(phone);
    expect(listSchedule(phone)).toEqual([]);

    await setValue(phone.services.isForeground, false);
    phone.services.notificationDisplay.permission.set('granted');
    await setValue(phone.services.isForeground, true);

    expect(listSchedule(phone)).toEqual(['13:00 Your shift starts soon']);
  });

  it('are cancelled at sign-out', async () => {
    const phone = await renderRosteredApp();

    await signOut(phone);

    expect(listSchedule(phone)).toEqual([]);
  });

  it('are cancelled at sign-out when storage cannot be cleared', async () => {
    const phone = await renderRosteredApp();
    jest.spyOn(phone.services.storage, 'removeItem').mockRejectedValue(new Error('Disk is full'));

    await signOut(phone);

    expect(listSchedule(phone)).toEqual([]);
  });

  it('may use exact alarms on Android', () => {
    expect(appConfig.expo.android.permissions).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  });
});

describe('reminder settings', () => {
  it('cancel a kind that is turned off', async () => {
    const phone = await renderRosteredApp();
    await openReminders();

    await pressElement(screen.getByText('Before a shift'));

    expect(listSchedule(phone)).toEqual([]);
  });

  it('keep the lead time for the next sign-in', async () => {
    const phone = await renderRosteredApp();
    await selectLeadTime('2 h before it starts');

    await signOut(phone);
    await submitSignIn();

    expect(listSchedule(phone)).toEqual(['12:00 Your shift starts soon']);
  });
});
