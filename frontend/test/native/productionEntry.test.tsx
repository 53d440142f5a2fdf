import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { render } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as SplashScreen from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, Platform } from 'react-native';

import { startCrashlytics } from '../../src/services/native/crashlytics';
import { createNotificationDisplay } from '../../src/services/native/notificationDisplay';
import { flushPendingWork, getButton } from '../support/actions';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn(() => []) }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => {
    throw new Error('getCrashlytics requires a Firebase app');
  }),
  recordError: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

describe('the production entry, in a build without Firebase files', () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  beforeAll(() => {
    process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
    // React Native defines XMLHttpRequest at start-up, and Jest's environment does not.
    globalThis.XMLHttpRequest = jest.fn();
    jest.requireActual('../../index');
  });

  async function renderRootComponent() {
    const [, getRootComponent] = registerComponent.mock.lastCall;
    const RootComponent = getRootComponent();
    render(<RootComponent />);
    await flushPendingWork();
  }

  it('starts at the sign-in screen', async () => {
    await renderRootComponent();

    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it("sanitizes a React error that the app's own boundary cannot catch", async () => {
    SplashScreen.hide.mockImplementationOnce(() => {
      throw new RangeError('net 1696.00');
    });

    await expect(renderRootComponent()).rejects.toEqual(new Error('RangeError'));
  });

  it('defines a background task that runs without a screen', async () => {
    const [, runTask] = defineTask.mock.lastCall;

    expect(await runTask()).toBe(1);
  });

  it('schedules the background task every 15 minutes', () => {
    const [taskName] = defineTask.mock.lastCall;

    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });
});

describe('the notification display', () => {
  const tap = {
    employeeId: '0b9f1c52-7a5e-4c0e-9d53-2f1f6f0f8a11',
    target: { kind: 'my_details' },
  };
  const buildResponse = (data) => ({ notification: { request: { content: { data } } } });

  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reads the permission %j as %s', async (response, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await createNotificationDisplay().getPermission()).toBe(expectedPermission);
  });

  it("creates Android's channels before it requests the permission", async () => {
    Notifications.setNotificationChannelAsync.mockClear();
    let channelCountAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
      return { status: 'granted' };
    });

    await createNotificationDisplay().requestPermission();

    expect(channelCountAtPrompt).toBe(Platform.select({ android: 5, ios: 0 }));
  });

  it('allows a banner with sound in the foreground', async () => {
    createNotificationDisplay();

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
    });
  });

  it("shows a notification under its id, on its type's channel", async () => {
    const notification = { ...tap, id: 'id-1', type: 'message', title: 'Title', body: 'Body' };

    await createNotificationDisplay().showNotification(notification);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'id-1',
      content: { title: 'Title', body: 'Body', sound: true, data: tap },
      trigger: { channelId: 'message' },
    });
  });

  it('schedules a notification for its dueAt, on the reminder channel', async () => {
    const dueAt = '2027-03-08T21:00:00.000Z';

    await createNotificationDisplay().scheduleNotification({
      ...tap,
      id: 'id-2',
      title: 'Title',
      body: 'Body',
      dueAt,
    });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'id-2',
      content: { title: 'Title', body: 'Body', sound: true, data: tap },
      trigger: { type: 'date', date: new Date(dueAt), channelId: 'reminder' },
    });
  });

  it('passes the tap that launched the app to the first listener only', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(buildResponse(tap));
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null),
    );
    const display = createNotificationDisplay();
    const [firstListener, secondListener] = [jest.fn(), jest.fn()];

    display.onTap(firstListener);
    display.onTap(secondListener);

    expect(firstListener.mock.calls).toEqual([[tap]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('forwards only the taps whose data is valid', () => {
    const listener = jest.fn();
    createNotificationDisplay().onTap(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(buildResponse({ target: { kind: 'unknown' } }));
    emitResponse(buildResponse(tap));

    expect(listener.mock.calls).toEqual([[tap]]);
  });
});

describe('startCrashlytics', () => {
  const originalHandler = ErrorUtils.getGlobalHandler();
  const crashlyticsHandler = jest.fn();

  beforeEach(() => {
    getApps.mockReturnValueOnce([{ name: '[DEFAULT]' }]);
    getCrashlytics.mockImplementationOnce(() => {
      ErrorUtils.setGlobalHandler(crashlyticsHandler);
      return 'crashlytics';
    });
  });
  afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

  it("sanitizes an uncaught error before Crashlytics's handler gets it", () => {
    startCrashlytics();

    ErrorUtils.getGlobalHandler()(new TypeError('net 1696.00'), true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });

  it('records a non-fatal error', () => {
    const error = new Error('TypeError');

    startCrashlytics().recordError(error);

    expect(recordError).toHaveBeenCalledWith('crashlytics', error);
  });
});
