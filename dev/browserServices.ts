import AsyncStorage from '@react-native-async-storage/async-storage';
import { DISABLED_CRASH_REPORTER } from '@shiftlark/frontend/src/services/crashReports';
import { observeForeground } from '@shiftlark/frontend/src/services/native/appState';
import { openSqliteConnection } from '@shiftlark/frontend/src/services/native/sqlite';
import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import axios from 'axios';

import { buildDevApiUrl, DEV_PRIVACY_POLICY_URL, type DevEnvironment } from './DevEnvironment';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { FakeDevice } from './fakes/FakeDevice';
import { FakeDocuments } from './fakes/FakeDocuments';
import { FakeLocation } from './fakes/FakeLocation';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { FakeNotificationDisplay } from './fakes/FakeNotificationDisplay';
import { FakePinMap } from './fakes/FakePinMap';
import { FakePushService } from './fakes/FakePushService';
import { installPageInspector } from './panel/inspection/pageInspector';

const REMINDER_CHECK_INTERVAL_MS = 1000;

/** Keeps a switch across reloads, so that a reload acts as a cold start of the same phone. */
function persistSwitch<Value>(key: string, observable: ObservableValue<Value>): void {
  const storedJson = localStorage.getItem(key);
  if (storedJson !== null) observable.set(JSON.parse(storedJson) as Value);
  observable.subscribe((value) => localStorage.setItem(key, JSON.stringify(value)));
}

const isOnline = new ObservableValue(true);
persistSwitch('dev.isOnline', isOnline);
window.addEventListener('online', () => isOnline.set(true));
window.addEventListener('offline', () => isOnline.set(false));

const fakeLocation = new FakeLocation();
persistSwitch('dev.locationPermission', fakeLocation.permission);
persistSwitch('dev.hasGpsSignal', fakeLocation.hasSignal);

const fakePushService = new FakePushService();
persistSwitch('dev.canRegisterPush', fakePushService.canRegister);
persistSwitch('dev.pollIntervalMs', fakePushService.pollIntervalMs);

const fakeNotificationDisplay = new FakeNotificationDisplay();
persistSwitch('dev.notificationPermission', fakeNotificationDisplay.permission);

// Browser tests pass ?apiUrl= for their own API, and screenshots pass ?hidePanel.
const pageUrl = new URL(window.location.href);

export const environment: DevEnvironment = {
  services: {
    apiUrl: pageUrl.searchParams.get('apiUrl') ?? buildDevApiUrl(pageUrl.hostname),
    ...createFakeNetwork(axios.getAdapter('xhr'), isOnline),
    privacyPolicyUrl: DEV_PRIVACY_POLICY_URL,
    openDatabase: openSqliteConnection,
    secureStorage: AsyncStorage,
    storage: AsyncStorage,
    location: fakeLocation,
    device: new FakeDevice(Intl.DateTimeFormat().resolvedOptions().timeZone),
    documents: new FakeDocuments(),
    createPushChannel: fakePushService.createChannel,
    notificationDisplay: fakeNotificationDisplay,
    crashReporter: DISABLED_CRASH_REPORTER,
    DateTimePicker: FakeDateTimePicker,
    PinMap: FakePinMap,
    isForeground: observeForeground(),
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
  },
  isOnline,
  fakePushService,
  fakeNotificationDisplay,
  fakeLocation,
  isPanelHidden: pageUrl.searchParams.has('hidePanel'),
};

// Tests and scenes deliver reminders themselves, so that a jump of the clock shows no banner.
if (!environment.isPanelHidden) {
  setInterval(() => fakeNotificationDisplay.deliverDueNotifications(), REMINDER_CHECK_INTERVAL_MS);
}

// A phone's multiline input grows with its text, and shows no focus ring.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>textarea { field-sizing: content; outline: none }</style>',
);

// Lets browser tests and the console operate the switches.
Object.assign(window, { devEnvironment: environment });
installPageInspector();
