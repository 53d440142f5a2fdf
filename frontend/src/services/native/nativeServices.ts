import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../Services';
import { observeForeground } from './appState';
import { nativeDevice } from './device';
import { nativeDocuments } from './documents';
import { nativeLocation } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativePinMap } from './NativePinMap';
import { observeConnection } from './network';
import { nativeSecureStorage } from './secureStorage';
import { openSqliteConnection } from './sqlite';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    openDatabase: openSqliteConnection,
    secureStorage: nativeSecureStorage,
    storage: AsyncStorage,
    location: nativeLocation,
    device: nativeDevice,
    documents: nativeDocuments,
    DateTimePicker: NativeDateTimePicker,
    PinMap: NativePinMap,
    isOnline: observeConnection(),
    isForeground: observeForeground(),
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
