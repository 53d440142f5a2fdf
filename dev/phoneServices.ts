import { createNativeServices } from '@shiftlark/frontend/src/services/native/nativeServices';
import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import Constants from 'expo-constants';

import { buildDevApiUrl, type DevEnvironment } from './DevEnvironment';
import { createFakeNetwork } from './fakes/fakeNetwork';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const nativeServices = createNativeServices(buildDevApiUrl(hostname));

const isOnline = new ObservableValue(nativeServices.isOnline.get());
nativeServices.isOnline.subscribe(isOnline.set);

export const environment: DevEnvironment = {
  services: { ...nativeServices, ...createFakeNetwork(nativeServices.httpAdapter, isOnline) },
  isOnline,
};
