import { randomUUID } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';

import { FakeCrashReporter } from '../../../dev/fakes/FakeCrashReporter';
import { FakeDateTimePicker } from '../../../dev/fakes/FakeDateTimePicker';
import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { FakeDocuments } from '../../../dev/fakes/FakeDocuments';
import { FakeLocation } from '../../../dev/fakes/FakeLocation';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { FakeNotificationDisplay } from '../../../dev/fakes/FakeNotificationDisplay';
import { FakePinMap } from '../../../dev/fakes/FakePinMap';
import { createFakeSqlConnection } from '../../../dev/fakes/fakeSqlConnection';
import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { addAccountRoutes } from '../../../dev/fakes/inMemoryAccountRoutes';
import { addClockRoutes } from '../../../dev/fakes/inMemoryClockRoutes';
import { addNotificationRoutes } from '../../../dev/fakes/inMemoryNotificationRoutes';
import { InMemoryServer } from '../../../dev/fakes/InMemoryServer';
import { addTeamRoutes } from '../../../dev/fakes/inMemoryTeamRoutes';
import { addUpdateRoutes } from '../../../dev/fakes/inMemoryUpdateRoutes';
import { DEV_PASSWORD } from '../../../dev/testLogins';
import { App } from '../../src/App';
import { PollingPushChannel } from '../../src/services/notifications/PollingPushChannel';
import { ObservableValue } from '../../src/services/ObservableValue';
import { getSessionManager } from '../../src/services/session/SessionManager';
import { flushPendingWork, setValue, waitForCacheWrite } from './actions';
import { buildProfile, COLLEAGUE_PROFILE } from './profiles';

export const POLL_INTERVAL_MS = 10_000;
export const LOCATION_TIMEOUT_MS = 10_000;

/** `profileOverrides` change the employee or business. */
export function createTestServer(profileOverrides) {
  const profile = buildProfile(profileOverrides);
  const server = new InMemoryServer();
  const serverClockEvents = [];
  const pendingNotifications = [];
  addAccountRoutes(server, [profile, COLLEAGUE_PROFILE]);
  addClockRoutes(server, serverClockEvents);
  addNotificationRoutes(server, pendingNotifications);
  addTeamRoutes(server);
  addUpdateRoutes(server);
  return { profile, server, serverClockEvents, pendingNotifications };
}

/** Creates a signed-out phone and its server. */
export async function createTestPhone(profileOverrides = {}) {
  const testServer = createTestServer(profileOverrides);
  const sqlConnection = await createFakeSqlConnection();
  const services = {
    apiUrl: 'http://127.0.0.1',
    ...createFakeNetwork(testServer.server.httpAdapter, new ObservableValue(true)),
    openDatabase: async () => sqlConnection,
    secureStorage: new FakeStorage(),
    storage: new FakeStorage(),
    location: new FakeLocation(),
    device: new FakeDevice('Australia/Sydney'),
    documents: new FakeDocuments(),
    createPushChannel: (dependencies) => new PollingPushChannel(dependencies, POLL_INTERVAL_MS),
    notificationDisplay: new FakeNotificationDisplay(),
    crashReporter: new FakeCrashReporter(),
    DateTimePicker: FakeDateTimePicker,
    PinMap: FakePinMap,
    isForeground: new ObservableValue(true),
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
  return { ...testServer, services, sqlConnection };
}

/** Creates a phone that holds a session from an earlier sign-in. */
export async function createSignedInPhone(profileOverrides = {}) {
  const phone = await createTestPhone(profileOverrides);
  await getSessionManager(phone.services).signIn({
    businessCode: 'HARBOUR',
    username: '1001',
    password: DEV_PASSWORD,
  });
  return phone;
}

/** A cold start: the app gets a new services object, so only stored data carries over. */
export async function renderApp(phone) {
  getSessionManager(phone.services).getSession()?.close();
  phone.services = { ...phone.services };
  render(<App services={phone.services} />);
  await flushPendingWork();
}

/** Unmounts the app and clears its timers. */
export function killApp() {
  screen.unmount();
  // clearAllTimers also resets the fake clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

export async function restartApp(phone) {
  killApp();
  await renderApp(phone);
}

export async function restartOffline(phone) {
  await waitForCacheWrite();
  await setValue(phone.services.isOnline, false);
  await restartApp(phone);
}

/** Moves the app to the background, and back to the foreground. */
export async function resumeApp({ services }) {
  await setValue(services.isForeground, false);
  await setValue(services.isForeground, true);
}

/** The server handles the next request to `route`, and the connection drops before its response. */
export function dropNextResponse(server, route) {
  server.interceptOnce(route, (passThrough) => {
    passThrough();
    throw new Error('Connection dropped');
  });
}

/** Signs out from any screen, without the account menu. */
export async function signOut(phone) {
  await act(() => getSessionManager(phone.services).signOut());
  await flushPendingWork();
}

export async function renderSignedInApp(profileOverrides = {}) {
  const phone = await createSignedInPhone(profileOverrides);
  await renderApp(phone);
  return phone;
}

export async function renderSignedOutApp() {
  const phone = await createTestPhone();
  await renderApp(phone);
  return phone;
}
