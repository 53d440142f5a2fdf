import { randomUUID } from 'node:crypto';

import { createFakeSqlConnection } from '../../../dev/fakes/fakeSqlConnection';

// Each mock follows its library's native source, and keeps its state in public fields.

/** expo-location forwards every position from the system, cached or not. */
export function createLocationMock() {
  const listeners = new Set();
  const mock = {
    isSwitchOn: true,
    emitPosition({ latitude, accuracy, ageMs = 0 }) {
      const coords = { latitude, longitude: 151.2, accuracy };
      for (const listener of listeners) listener({ coords, timestamp: Date.now() - ageMs });
    },

    Accuracy: { High: 4 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: async () => ({ status: 'granted', granted: true }),
    getLastKnownPositionAsync: async () => null,
    hasServicesEnabledAsync: async () => mock.isSwitchOn,
    // LocationModule.kt resolves whether or not the switch is on.
    watchPositionAsync: async (_options, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return mock;
}

/** `requests` holds every scheduled request, with the channel and alarm type that Android gives it. */
export function createNotificationsMock(platform) {
  const channelIds = new Set();
  const maxPromptCount = platform === 'android' ? 2 : 1;
  const getPermission = async () => ({
    status: mock.isGranted ? 'granted' : 'denied',
    granted: mock.isGranted,
    canAskAgain: mock.promptCount < maxPromptCount,
  });
  const mock = {
    isGranted: true,
    promptCount: 0,
    canCreateChannels: true,
    canScheduleExactAlarms: platform === 'ios',
    requests: [],

    AndroidImportance: { HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [],
    getLastNotificationResponse: () => null,
    getPermissionsAsync: getPermission,
    requestPermissionsAsync: () => {
      mock.promptCount = Math.min(mock.promptCount + 1, maxPromptCount);
      return getPermission();
    },
    scheduleNotificationAsync: jest.fn(async ({ content, trigger }) => {
      mock.requests.push({
        title: content.title,
        channelId: channelIds.has(trigger.channelId) ? trigger.channelId : 'fallback',
        isExact: mock.canScheduleExactAlarms,
      });
    }),
    setNotificationChannelAsync: async (channelId) => {
      if (!mock.canCreateChannels) throw new Error('NotificationsChannelsProvider is null');
      channelIds.add(channelId);
    },
    setNotificationHandler: jest.fn(),
  };
  return mock;
}

/** Assigning `isConnected` emits no event, as for a change while an iOS app is in the background. */
export function createNetInfoMock() {
  let listener;
  const mock = {
    isConnected: true,

    configure: jest.fn(),
    refresh: async () => listener({ isConnected: mock.isConnected }),
    addEventListener: (newListener) => {
      listener = newListener;
      void mock.refresh();
    },
  };
  return mock;
}

/** SecureStoreModule.kt rejects each read of an undecryptable item until it is replaced or deleted. */
export function createSecureStoreMock() {
  const items = new Map();
  return {
    corruptItems() {
      for (const key of items.keys()) items.set(key, new Error('DecryptException'));
    },

    getItemAsync: async (key) => {
      if (items.get(key) instanceof Error) throw items.get(key);
      return items.get(key) ?? null;
    },
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
}

/** expo-sqlite's interface over real SQLite. */
export async function createSqliteMock() {
  const connection = await createFakeSqlConnection();
  const prepareAsync = async (sql) => ({
    executeAsync: async (parameters) => {
      const rows = await connection.query(sql, parameters);
      const [{ rowId }] = await connection.query('select last_insert_rowid() as rowId');
      return { getAllAsync: async () => rows, lastInsertRowId: rowId };
    },
  });
  return {
    connection,
    openDatabaseAsync: async () => ({ execAsync: connection.execute, prepareAsync }),
  };
}

/** expo-file-system's classes, over the files in `contentsByUri`. */
export function createFileSystemMock() {
  const contentsByUri = new Map();

  class Path {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
  }

  class File extends Path {
    async move(target, { overwrite = false } = {}) {
      if (contentsByUri.has(target.uri) && !overwrite) throw new Error(`${target.uri} exists`);
      contentsByUri.set(target.uri, contentsByUri.get(this.uri));
      contentsByUri.delete(this.uri);
    }
  }

  class Directory extends Path {
    get fileUris() {
      return [...contentsByUri.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }

    get exists() {
      return this.fileUris.length > 0;
    }

    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.fileUris) contentsByUri.delete(uri);
    }
  }

  return { contentsByUri, File, Directory, Paths: { cache: new Directory('file:///cache') } };
}

/** expo-print writes to the cache's Print directory, under a random name. */
export function createPrintMock({ contentsByUri }) {
  return {
    printToFileAsync: jest.fn(async ({ html }) => {
      const uri = `file:///cache/Print/${randomUUID()}.pdf`;
      contentsByUri.set(uri, html);
      return { uri };
    }),
  };
}

/** SharingModule.swift rejects a URI that is not a readable file. */
export function createSharingMock({ contentsByUri }) {
  const sharedFiles = [];
  return {
    sharedFiles,

    shareAsync: async (uri, options) => {
      if (!contentsByUri.has(uri)) throw new Error('FilePermissionException');
      sharedFiles.push({ uri, contents: contentsByUri.get(uri), ...options });
    },
  };
}
