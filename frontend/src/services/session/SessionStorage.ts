import { type Profile, profileSchema } from '@shiftlark/domain/schemas/employee';

import { QUERY_CACHE_KEY } from '../queryCache';
import type { Services } from '../Services';

const TOKEN_KEY = 'token';
const PROFILE_KEY = 'profile';
const DEVICE_ID_KEY = 'deviceId';
const BUSINESS_CODE_KEY = 'businessCode';
const RECEIVED_NOTIFICATION_IDS_KEY = 'receivedNotificationIds';

export interface StoredSession {
  token: string;
  profile: Profile;
}

function parseProfile(profileJson: string): Profile | null {
  try {
    return profileSchema.parse(JSON.parse(profileJson));
  } catch {
    return null;
  }
}

/** The profile is stored outside the query cache, so that clocking works when that is discarded. */
export class SessionStorage {
  constructor(private readonly services: Services) {}

  /** A token without a profile is a leftover: the iOS keychain outlives a reinstall. */
  async loadSession(): Promise<StoredSession | null> {
    const token = await this.services.secureStorage.getItem(TOKEN_KEY);
    const profileJson = await this.services.storage.getItem(PROFILE_KEY);
    const profile = profileJson === null ? null : parseProfile(profileJson);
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

  async clearSession(): Promise<void> {
    await this.services.storage.removeItem(PROFILE_KEY);
    await this.services.storage.removeItem(QUERY_CACHE_KEY);
    await this.services.storage.removeItem(RECEIVED_NOTIFICATION_IDS_KEY);
    await this.services.secureStorage.removeItem(TOKEN_KEY);
    this.services.documents.deleteAllFiles();
    await this.services.notificationDisplay.dismissAll();
  }

  async loadReceivedNotificationIds(): Promise<string[]> {
    const idList = await this.services.storage.getItem(RECEIVED_NOTIFICATION_IDS_KEY);
    return idList?.split(',') ?? [];
  }

  saveReceivedNotificationIds(ids: string[]): Promise<void> {
    return this.services.storage.setItem(RECEIVED_NOTIFICATION_IDS_KEY, ids.join(','));
  }

  async loadBusinessCode(): Promise<string> {
    return (await this.services.storage.getItem(BUSINESS_CODE_KEY)) ?? '';
  }

  /** Kept in secure storage, which a backup does not copy to another phone. */
  async getDeviceId(): Promise<string> {
    const storedId = await this.services.secureStorage.getItem(DEVICE_ID_KEY);
    if (storedId) return storedId;
    const deviceId = this.services.createId();
    await this.services.secureStorage.setItem(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }
}
