import { DISABLED_CRASH_REPORTER } from '@shiftlark/frontend/src/services/crashReports';
import { scheduleBackgroundSync } from '@shiftlark/frontend/src/services/native/backgroundTask';
import { createNativeServices } from '@shiftlark/frontend/src/services/native/nativeServices';
import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import Constants from 'expo-constants';

import { buildDevApiUrl, DEV_PRIVACY_POLICY_URL, type DevEnvironment } from './DevEnvironment';
import { createFakeNetwork } from './fakes/fakeNetwork';
import { FakePushService } from './fakes/FakePushService';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const nativeServices = createNativeServices({
  apiUrl: buildDevApiUrl(hostname),
  crashReporter: DISABLED_CRASH_REPORTER,
  privacyPolicyUrl: DEV_PRIVACY_POLICY_URL,
});

const isOnline = new ObservableValue(nativeServices.isOnline.get());
nativeServices.isOnline.subscribe(isOnline.set);

const fakePushService = new FakePushService();

export const environment: DevEnvironment = {
  services: {
    ...nativeServices,
    ...createFakeNetwork(nativeServices.httpAdapter, isOnline),
    createPushChannel: fakePushService.createChannel,
  },
  isOnline,
  fakePushService,
};

scheduleBackgroundSync(environment.services);
