import { TEST_DATE } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressButton, selectAccountMenuItem } from '../support/actions';
import { buildNotification } from '../support/notifications';
import {
  createProductionPhone,
  launchAndSignIn,
  launchSignedInApp,
  relaunchApp,
  setAppState,
} from '../support/productionPhone';
import { buildShiftOn, setRoster } from '../support/shifts';
import { POLL_INTERVAL_MS } from '../support/testPhone';

const isAndroid = Platform.OS === 'android';

async function launchRosteredApp(notificationState = {}) {
  const phone = await createProductionPhone();
  Object.assign(phone.notifications, notificationState);
  setRoster(phone.server, { shifts: [buildShiftOn(TEST_DATE, '14:00', '20:00')] });
  await launchAndSignIn(phone);
  return phone;
}

describe('notification display', () => {
  it('uses the fallback channel when channel creation rejects', async () => {
    const phone = await launchRosteredApp({ canCreateChannels: false });
    phone.pendingNotifications.push(buildNotification());

    await advanceTime(POLL_INTERVAL_MS);

    expect(phone.notifications.requests).toMatchObject([
      { title: 'Your shift starts soon', channelId: 'fallback' },
      { title: 'Details updated', channelId: 'fallback' },
    ]);
  });

  it('does not block acknowledgement when it fails', async () => {
    const phone = await launchSignedInApp();
    phone.notifications.scheduleNotificationAsync.mockRejectedValue(
      new Error('Failed to schedule'),
    );
    phone.pendingNotifications.push(buildNotification());

    await advanceTime(POLL_INTERVAL_MS);

    expect(phone.pendingNotifications).toEqual([]);
  });
});

describe('a denied notification permission', () => {
  it('is not requested again at the next launch', async () => {
    const phone = await launchRosteredApp({ isGranted: false });

    await relaunchApp(phone);

    expect(phone.notifications.promptCount).toBe(1);
  });

  it("is turned on through Android's second prompt, or the app's settings on iOS", async () => {
    const phone = await launchRosteredApp({ isGranted: false });
    await selectAccountMenuItem('Settings');

    await pressButton('Turn on');

    expect(phone.notifications.promptCount).toBe(isAndroid ? 2 : 1);
    expect(phone.linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });
});

describe('exact alarm access', () => {
  async function openReminders() {
    const phone = await launchRosteredApp();
    await selectAccountMenuItem('Settings');
    await pressButton(/Reminders/);
    return phone;
  }

  it('is offered only on Android', async () => {
    await openReminders();

    expect(screen.queryAllByText('Get reminders on time')).toHaveLength(isAndroid ? 1 : 0);
  });

  if (!isAndroid) return;

  it("is requested on the system's Alarms & reminders page", async () => {
    const { linking } = await openReminders();

    await pressButton(/Get reminders on time/);

    expect(linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  it('applies to existing reminders on returning to the app', async () => {
    const phone = await openReminders();
    await setAppState(phone, 'background');
    phone.notifications.canScheduleExactAlarms = true;

    await setAppState(phone, 'active');

    expect(phone.notifications.requests).toMatchObject([{ isExact: false }, { isExact: true }]);
  });
});
