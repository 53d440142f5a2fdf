import type { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import type { Services } from '@shiftlark/frontend/src/services/Services';

import type { FakeLocation } from './fakes/FakeLocation';
import type { FakeNotificationDisplay } from './fakes/FakeNotificationDisplay';
import type { FakePushService } from './fakes/FakePushService';

export const DEV_PRIVACY_POLICY_URL = 'https://shiftlark.example/privacy';

/** The app's services, and the switches that the dev panel operates. */
export interface DevEnvironment {
  services: Services;
  isOnline: ObservableValue<boolean>;
  fakePushService: FakePushService;
  /** Absent on a phone, which shows real notifications. */
  fakeNotificationDisplay?: FakeNotificationDisplay;
  /** Absent on a phone, which has the real permission and GPS. */
  fakeLocation?: FakeLocation;
  isPanelHidden?: boolean;
}

/** The API runs on the computer that serves the bundle. */
export function buildDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
