import type { Position } from '@shiftlark/domain/schemas/clockEvent';
import type { ComponentType } from 'react';

import type { ApiConnection } from './api/ApiClient';
import type { CrashReporter } from './crashReports';
import type { DateTimePickerProps } from './DateTimePicker';
import type { NotificationDisplay } from './notifications/NotificationDisplay';
import type { PushChannelFactory } from './notifications/PushChannel';
import type { ReadonlyObservableValue } from './ObservableValue';
import type { DocumentService } from './pay/DocumentService';
import type { PinMapProps } from './PinMap';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type SqlValue = string | number | null;

/** One SQLite connection. Use it through `LocalDatabase`, which serializes access. */
export interface SqlConnection {
  execute: (script: string) => Promise<void>;
  query: <Row>(statement: string, parameters?: SqlValue[]) => Promise<Row[]>;
  /** Inserts one row, and resolves with its rowid. */
  insert: (statement: string, parameters: SqlValue[]) => Promise<number>;
}

export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'precise';

export interface LocationFix extends Position {
  isLocationMocked: boolean;
  /** Unix milliseconds. */
  timestamp: number;
}

export interface LocationProvider {
  /** Whether the system's Location switch, which applies to every app, is on. */
  isServiceEnabled: () => Promise<boolean>;
  openServiceSettings: () => void;
  getPermission: () => Promise<LocationPermission>;
  /** Requests foreground access. The system shows no prompt after a permanent denial. */
  requestPermission: () => Promise<LocationPermission>;
  /** Returns the function that stops watching. */
  watchPosition: (onFix: (fix: LocationFix) => void, onError: () => void) => () => void;
  getLastKnownPosition: (maxAgeMs: number) => Promise<LocationFix | null>;
}

export interface Device {
  appVersion: string;
  getTimezone: () => string;
  uses24HourClock: () => boolean;
  playHaptic: () => void;
  openSettings: () => void;
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /**
   * Calls `listener` with each URL that opens the app, starting with the one that launched it, if any.
   * Returns the function that unsubscribes.
   */
  onIncomingUrl: (listener: (url: string) => void) => () => void;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>;
}

/** The device adapters, which the entry point injects. Adapters contain no business rules. */
export interface Services extends ApiConnection {
  privacyPolicyUrl: string;
  openDatabase: () => Promise<SqlConnection>;
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  location: LocationProvider;
  device: Device;
  documents: DocumentService;
  createPushChannel: PushChannelFactory;
  notificationDisplay: NotificationDisplay;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PinMap: ComponentType<PinMapProps>;
  isOnline: ReadonlyObservableValue<boolean>;
  isForeground: ReadonlyObservableValue<boolean>;
  createId: () => string;
  getCurrentTime: () => Date;
}
