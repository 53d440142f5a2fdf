import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, render } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ModalHost } from '../../src/components/modals/ModalPortal';
import { lightTheme } from '../../src/constants/theme';
import { observeForeground } from '../../src/services/native/appState';
import { nativeDevice } from '../../src/services/native/device';
import { nativeLocation } from '../../src/services/native/location';
import { NativeDateTimePicker } from '../../src/services/native/NativeDateTimePicker';
import { observeConnection } from '../../src/services/native/network';
import { nativeSecureStorage } from '../../src/services/native/secureStorage';
import { openSqliteConnection } from '../../src/services/native/sqlite';
import { flushPendingWork, pressButton } from '../support/actions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  getCalendars.mockReturnValue([{ timeZone: 'Australia/Perth', uses24hourClock: true }]);
});

describe('nativeLocation', () => {
  it.each([
    [{ status: 'undetermined', granted: false }, 'undetermined'],
    [{ status: 'denied', granted: false }, 'denied'],
    [{ status: 'granted', granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ status: 'granted', granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'granted', granted: true, android: { accuracy: 'fine' } }, 'precise'],
  ])('reads the permission %j as %s', async (response, expectedPermission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await nativeLocation.getPermission()).toBe(expectedPermission);
  });

  it('removes a subscription that resolves after the watch was stopped', async () => {
    const subscription = { remove: jest.fn() };
    Location.watchPositionAsync.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 11_000, subscription)),
    );
    const stopWatching = nativeLocation.watchPosition(jest.fn(), jest.fn());

    stopWatching();
    await jest.advanceTimersByTimeAsync(11_000);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a rejection', () => Promise.reject(new Error('LocationUnauthorizedException'))],
    [
      'the error handler, as on iOS',
      async (_options, _onPosition, onError) => void onError('denied'),
    ],
  ])('reports a watch failure that arrives through %s', async (_title, watchPosition) => {
    const onError = jest.fn();
    Location.watchPositionAsync.mockImplementation(watchPosition);

    nativeLocation.watchPosition(jest.fn(), onError);
    await jest.advanceTimersByTimeAsync(0);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it("carries Android's mock-location flag", async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({
      coords: { latitude: -33.8, longitude: 151.2, accuracy: 9 },
      mocked: true,
      timestamp: 1000,
    });

    expect(await nativeLocation.getLastKnownPosition(300_000)).toEqual({
      lat: -33.8,
      lng: 151.2,
      accuracyM: 9,
      isLocationMocked: true,
      timestamp: 1000,
    });
  });
});

describe('observeConnection', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])(
    'reads isConnected %s as %s, and ignores isInternetReachable',
    (isConnected, expectedIsOnline) => {
      const isOnline = observeConnection(observeForeground());
      const [notifyListener] = NetInfo.addEventListener.mock.lastCall;

      notifyListener({ isConnected, isInternetReachable: false });

      expect(isOnline.get()).toBe(expectedIsOnline);
    },
  );

  it('turns reachability polling off', () => {
    observeConnection(observeForeground());

    const [configuration] = NetInfo.configure.mock.lastCall;
    expect(configuration.reachabilityShouldRun()).toBe(false);
  });
});

describe('nativeSecureStorage', () => {
  it('stores items that a background task can read on a locked phone', async () => {
    await nativeSecureStorage.setItem('token', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('openSqliteConnection', () => {
  it('prepares a statement once, and runs it with the parameters of each query', async () => {
    const prepareAsync = jest.fn(async () => ({
      executeAsync: async ([value]) => ({ getAllAsync: async () => [{ value }] }),
    }));
    openDatabaseAsync.mockResolvedValue({ execAsync: jest.fn(), prepareAsync });
    const connection = await openSqliteConnection();

    await connection.query('select ? as value', [1]);
    const rows = await connection.query('select ? as value', [2]);

    expect(rows).toEqual([{ value: 2 }]);
    expect(prepareAsync).toHaveBeenCalledTimes(1);
  });
});

describe('NativeDateTimePicker', () => {
  const nativePicker = Platform.select({
    android: DateTimePickerAndroid.open,
    ios: DateTimePicker,
  });
  const getPickerOptions = () => nativePicker.mock.lastCall[0];

  function buildPicker(props) {
    return (
      <PaperProvider theme={lightTheme}>
        <ModalHost>
          <NativeDateTimePicker
            title="Start"
            mode="time"
            value="09:00"
            onClose={jest.fn()}
            {...props}
          />
        </ModalHost>
      </PaperProvider>
    );
  }

  async function renderPicker(props) {
    const view = render(buildPicker(props));
    await flushPendingWork();
    return view;
  }

  it.each([
    ['date', '2027-03-08', '2027-04-04'],
    ['time', '09:00', '17:05'],
  ])('returns the picked %s', async (mode, value, expectedValue) => {
    const onClose = jest.fn();
    await renderPicker({ mode, value, onClose });

    act(() => getPickerOptions().onValueChange({}, new Date(2027, 3, 4, 17, 5)));
    if (Platform.OS === 'ios') await pressButton('Done');

    expect(onClose.mock.calls).toEqual([[expectedValue]]);
  });

  it('returns null when it is cancelled', async () => {
    const onClose = jest.fn();
    await renderPicker({ onClose });

    if (Platform.OS === 'ios') await pressButton('Cancel');
    else getPickerOptions().onDismiss();

    expect(onClose.mock.calls).toEqual([[null]]);
  });

  it('allows the whole of minDate and maxDate', async () => {
    await renderPicker({
      mode: 'date',
      value: '2027-03-08',
      minDate: '2027-03-01',
      maxDate: '2027-03-08',
    });

    expect(getPickerOptions()).toMatchObject({
      minimumDate: new Date(2027, 2, 1),
      maximumDate: new Date(2027, 2, 8, 23, 59),
    });
  });

  it('centres the iOS spinner in its dialog', async () => {
    await renderPicker({});

    expect(getPickerOptions().style).toEqual(Platform.select({ ios: { alignSelf: 'center' } }));
  });

  it("does not reopen Android's dialog when its parent renders", async () => {
    const view = await renderPicker({});

    view.rerender(buildPicker({}));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 }),
    );
  });
});

describe('nativeDevice', () => {
  it.each([
    [{ timeZone: 'Australia/Perth', uses24hourClock: true }, ['Australia/Perth', true]],
    [{ timeZone: null, uses24hourClock: null }, ['UTC', false]],
  ])('reads the calendar %j as %j', (calendar, expectedSettings) => {
    getCalendars.mockReturnValue([calendar]);

    expect([nativeDevice.getTimezone(), nativeDevice.uses24HourClock()]).toEqual(expectedSettings);
  });
});

describe('observeForeground', () => {
  it.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('reads the state %s as %s', (state, expectedValue) => {
    const isForeground = observeForeground();
    const [, emitChange] = AppState.addEventListener.mock.lastCall;

    emitChange(state);

    expect(isForeground.get()).toBe(expectedValue);
  });
});
