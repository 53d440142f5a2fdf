import {
  type IssuedSubscription,
  issuedSubscriptionSchema,
} from '@shiftlark/domain/schemas/calendarSubscription';
import { type Profile, profileSchema } from '@shiftlark/domain/schemas/employee';
import {
  DEFAULT_REMINDER_SETTINGS,
  type ReminderSettings,
  reminderSettingsSchema,
} from '@shiftlark/domain/schemas/reminder';
import { shiftSchema } from '@shiftlark/domain/schemas/shift';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { QUERY_CACHE_KEY } from '../queryCache';
import type { Services } from '../Services';

const TOKEN_KEY = 'token';
const PROFILE_KEY = 'profile';
const DEVICE_ID_KEY = 'deviceId';
const BUSINESS_CODE_KEY = 'businessCode';
const RECEIVED_NOTIFICATION_IDS_KEY = 'receivedNotificationIds';
const NOTIFICATIONS_REQUESTED_KEY = 'hasRequestedNotifications';
const REMINDER_SETTINGS_KEY_PREFIX = 'reminderSettings/';
const BACKGROUND_SHIFTS_KEY = 'backgroundShifts';
const CALENDAR_SUBSCRIPTION_KEY = 'calendarSubscription';

const shiftDownloadSchema = z.object({ shifts: z.array(shiftSchema), downloadedAtMs: z.number() });
export type ShiftDownload = z.infer<typeof shiftDownloadSchema>;

export interface StoredSession {
  token: string;
  profile: Profile;
}

function parseStoredJson<Value>(schema: z.ZodType<Value>, json: string | null): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** The profile is stored outside the query cache, so that clocking works when that is discarded. */
export class SessionStorage {
  private readonly deviceIdMutex = new Mutex();

  constructor(private readonly services: Services) {}

  /**
   * A token without a profile is ignored: the iOS keychain outlives a reinstall. An earlier release
   * may have stored the profile, so a new field of `profileSchema` needs a default.
   */
  async loadSession(): Promise<StoredSession | null> {
    const token = await this.services.secureStorage.getItem(TOKEN_KEY);
    const profileJson = await this.services.storage.getItem(PROFILE_KEY);
    const profile = parseStoredJson(profileSchema, profileJson);
    return token && profile ? { token, profile } : null;
  }

  /** Clears first and writes the profile last, so a kill never pairs it with another's token. */
  async saveSession({ token, profile }: StoredSession): Promise<void> {
    await this.clearSession();
    await this.services.storage.setItem(BUSINESS_CODE_KEY, profile.business.code);
    await this.saveToken(token);
    await this.saveProfile(profile);
  }

  saveToken(token: string): Promise<void> {
    return this.services.secureStorage.setItem(TOKEN_KEY, token);
  }

  saveProfile(profile: Profile): Promise<void> {
    return this.services.storage.setItem(PROFILE_KEY, JSON.stringify(profile));
  }

  /** Attempts every step, so that one failure leaves no token, reminder or pay slip behind. */
  async clearSession(): Promise<void> {
    const { documents, notificationDisplay, secureStorage, storage } = this.services;
    await Promise.all([
      storage.removeItem(PROFILE_KEY),
      storage.removeItem(QUERY_CACHE_KEY),
      storage.removeItem(RECEIVED_NOTIFICATION_IDS_KEY),
      storage.removeItem(BACKGROUND_SHIFTS_KEY),
      secureStorage.removeItem(TOKEN_KEY),
      secureStorage.removeItem(CALENDAR_SUBSCRIPTION_KEY),
      notificationDisplay.cancelAllScheduled(),
      notificationDisplay.dismissAll(),
    ]).finally(() => documents.deleteAllFiles());
  }

  /** Also deletes the device id if it is unreadable, because every sync needs one. */
  async clearUnreadableSession(): Promise<void> {
    await this.clearSession();
    await this.getDeviceId().catch(() => this.services.secureStorage.removeItem(DEVICE_ID_KEY));
  }

  async hasRequestedNotifications(): Promise<boolean> {
    return (await this.services.storage.getItem(NOTIFICATIONS_REQUESTED_KEY)) !== null;
  }

  markNotificationsRequested(): Promise<void> {
    return this.services.storage.setItem(NOTIFICATIONS_REQUESTED_KEY, 'true');
  }

  async loadReceivedNotificationIds(): Promise<string[]> {
    const idList = await this.services.storage.getItem(RECEIVED_NOTIFICATION_IDS_KEY);
    return idList?.split(',') ?? [];
  }

  saveReceivedNotificationIds(ids: string[]): Promise<void> {
    return this.services.storage.setItem(RECEIVED_NOTIFICATION_IDS_KEY, ids.join(','));
  }

  /** Stored for each employee, and kept after sign-out, for shared phones. */
  async loadReminderSettings(employeeId: string): Promise<ReminderSettings> {
    const json = await this.services.storage.getItem(REMINDER_SETTINGS_KEY_PREFIX + employeeId);
    return parseStoredJson(reminderSettingsSchema, json) ?? DEFAULT_REMINDER_SETTINGS;
  }

  saveReminderSettings(employeeId: string, settings: ReminderSettings): Promise<void> {
    const key = REMINDER_SETTINGS_KEY_PREFIX + employeeId;
    return this.services.storage.setItem(key, JSON.stringify(settings));
  }

  async loadBackgroundShifts(): Promise<ShiftDownload | null> {
    const json = await this.services.storage.getItem(BACKGROUND_SHIFTS_KEY);
    return parseStoredJson(shiftDownloadSchema, json);
  }

  saveBackgroundShifts(download: ShiftDownload): Promise<void> {
    return this.services.storage.setItem(BACKGROUND_SHIFTS_KEY, JSON.stringify(download));
  }

  async loadCalendarSubscription(): Promise<IssuedSubscription | null> {
    const json = await this.services.secureStorage.getItem(CALENDAR_SUBSCRIPTION_KEY);
    return parseStoredJson(issuedSubscriptionSchema, json);
  }

  saveCalendarSubscription(subscription: IssuedSubscription): Promise<void> {
    const json = JSON.stringify(subscription);
    return this.services.secureStorage.setItem(CALENDAR_SUBSCRIPTION_KEY, json);
  }

  async loadBusinessCode(): Promise<string> {
    return (await this.services.storage.getItem(BUSINESS_CODE_KEY)) ?? '';
  }

  /** Kept in secure storage, which a backup does not copy to another phone. */
  getDeviceId(): Promise<string> {
    return this.deviceIdMutex.runExclusive(async () => {
      const storedId = await this.services.secureStorage.getItem(DEVICE_ID_KEY);
      if (storedId) return storedId;
      const deviceId = this.services.createId();
      await this.services.secureStorage.setItem(DEVICE_ID_KEY, deviceId);
      return deviceId;
    });
  }
}
