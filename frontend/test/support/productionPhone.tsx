import { randomUUID } from 'node:crypto';

import { act, render } from '@testing-library/react-native';
import React from 'react';
import { Platform } from 'react-native';

import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { flushPendingWork, submitSignIn } from './actions';
import { createMapsMock } from './mapsMock';
import {
  createFileSystemMock,
  createLocationMock,
  createNetInfoMock,
  createNotificationsMock,
  createPrintMock,
  createSecureStoreMock,
  createSharingMock,
  createSqliteMock,
} from './nativeMocks';
import { createTestServer, killApp } from './testPhone';

const ANDROID_14_API_LEVEL = 34;
const platform = Platform.OS;

/** Creates a signed-out phone for the production entry: native library mocks, and a server. */
export async function createProductionPhone(profileOverrides = {}) {
  const fileSystem = createFileSystemMock();
  return {
    ...createTestServer(profileOverrides),
    asyncStorage: new FakeStorage(),
    fileSystem,
    launchUrl: null,
    location: createLocationMock(),
    maps: createMapsMock(platform),
    netInfo: createNetInfoMock(),
    notifications: createNotificationsMock(platform),
    secureStore: createSecureStoreMock(),
    sharing: createSharingMock(fileSystem),
    sqlite: await createSqliteMock(),
  };
}

function mockLibraries(phone) {
  const modulesByName = {
    // The renderer was loaded before `resetModules`, and must share its React with the app.
    react: React,
    '@react-native-async-storage/async-storage': phone.asyncStorage,
    '@react-native-community/datetimepicker': {},
    '@react-native-community/netinfo': phone.netInfo,
    '@react-native-firebase/app': { getApps: () => [] },
    '@react-native-firebase/crashlytics': {},
    'expo-background-task': { registerTaskAsync: async () => undefined },
    'expo-constants': {
      expoConfig: { extra: { hasAndroidMapsKey: true } },
      ExecutionEnvironment: {},
    },
    'expo-crypto': { randomUUID },
    'expo-file-system': phone.fileSystem,
    'expo-localization': { getCalendars: () => [{ timeZone: 'Australia/Sydney' }] },
    'expo-location': phone.location,
    'expo-mail-composer': { isAvailableAsync: async () => true },
    'expo-notifications': phone.notifications,
    'expo-print': createPrintMock(phone.fileSystem),
    'expo-secure-store': phone.secureStore,
    'expo-sharing': phone.sharing,
    'expo-splash-screen': { hide: jest.fn(), preventAutoHideAsync: jest.fn() },
    'expo-sqlite': phone.sqlite,
    'expo-task-manager': { defineTask: jest.fn() },
    'react-native-maps': phone.maps,
  };
  for (const [name, module] of Object.entries(modulesByName)) jest.doMock(name, () => module);
  jest.spyOn(jest.requireActual('axios'), 'getAdapter').mockReturnValue(phone.server.httpAdapter);

  const reactNative = jest.requireActual('react-native');
  if (platform === 'android')
    jest.spyOn(reactNative.Platform, 'Version', 'get').mockReturnValue(ANDROID_14_API_LEVEL);
  phone.appState = reactNative.AppState;
  phone.linking = reactNative.Linking;
  phone.linking.getInitialURL.mockImplementation(async () => phone.launchUrl);
  phone.linking.sendIntent.mockImplementation(async () => {
    if (platform === 'ios') throw new Error('Unsupported');
  });
}

/** Mounts the registered component, as a new Android activity does in a running process. */
export async function mountRootComponent(phone) {
  render(<phone.RootComponent />);
  await flushPendingWork();
}

/** A cold start: evaluates `index.ts` and every module again, so only `phone` carries over. */
export async function launchApp(phone) {
  jest.resetModules();
  mockLibraries(phone);
  process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
  process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL = 'http://127.0.0.1/privacy';
  const registerComponent = jest.spyOn(
    jest.requireActual('react-native').AppRegistry,
    'registerComponent',
  );
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  phone.RootComponent = getRootComponent();
  await mountRootComponent(phone);
}

export async function relaunchApp(phone) {
  killApp();
  await launchApp(phone);
}

export async function launchAndSignIn(phone) {
  await launchApp(phone);
  await submitSignIn();
}

export async function launchSignedInApp() {
  const phone = await createProductionPhone();
  await launchAndSignIn(phone);
  return phone;
}

async function emitEvent(emitter, eventName, payload) {
  const subscriptions = emitter.addEventListener.mock.calls.filter(([name]) => name === eventName);
  act(() => subscriptions.forEach(([, listener]) => listener(payload)));
  await flushPendingWork();
}

export function setAppState(phone, state) {
  return emitEvent(phone.appState, 'change', state);
}

export function openLink(phone, url) {
  return emitEvent(phone.linking, 'url', { url });
}
