import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import { PollingPushChannel } from '../notifications/PollingPushChannel';
import type { Services } from '../Services';
import { observeForeground } from './appState';
import { nativeDevice } from './device';
import { nativeDocuments } from './documents';
import { nativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePinMap } from './NativePinMap';
import { observeConnection } from './network';
import { createNotificationDisplay } from './notificationDisplay';
import { nativeSecureStorage } from './secureStorage';
import { openSqliteConnection } from './sqlite';

const POLL_INTERVAL_MS = 10_000;

type EntryServices = Pick<Services, 'apiUrl' | 'crashReporter' | 'privacyPolicyUrl'>;

export function createNativeServices(entryServices: EntryServices): Services {
  const isForeground = observeForeground();
  return {
    ...entryServices,
    httpAdapter: axios.getAdapter('xhr'),
    openDatabase: openSqliteConnection,
    secureStorage: nativeSecureStorage,
    storage: AsyncStorage,
    location: nativeLocation,
    device: nativeDevice,
    documents: nativeDocuments,
    createPushChannel: (dependencies) => new PollingPushChannel(dependencies, POLL_INTERVAL_MS),
    notificationDisplay: createNotificationDisplay(),
    DateTimePicker: NativeDateTimePicker,
    PinMap: NativePinMap,
    isOnline: observeConnection(isForeground),
    isForeground,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
