import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { nativeLocation } from '../../src/services/native/location';
import { observeConnection } from '../../src/services/native/network';
import { nativeSecureStorage } from '../../src/services/native/secureStorage';
import { openSqliteConnection } from '../../src/services/native/sqlite';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-location');
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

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
    ['a rejection, as on Android', () => Promise.reject(new Error('Location services are off'))],
    [
      'the error handler, as on iOS',
      async (_options, _onPosition, onError) => void onError('denied'),
    ],
  ])('reports disabled location services that arrive through %s', async (_title, watchPosition) => {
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
    'reads isConnected %s as %s, whatever isInternetReachable says',
    (isConnected, expectedIsOnline) => {
      const isOnline = observeConnection();
      const [notifyListener] = NetInfo.addEventListener.mock.lastCall;

      notifyListener({ isConnected, isInternetReachable: false });

      expect(isOnline.get()).toBe(expectedIsOnline);
    },
  );

  it('turns reachability polling off', () => {
    observeConnection();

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
  it('makes each commit durable', async () => {
    const execAsync = jest.fn();
    openDatabaseAsync.mockResolvedValue({ execAsync });

    await openSqliteConnection();

    expect(execAsync).toHaveBeenCalledWith(expect.stringContaining('synchronous = full'));
  });
});
