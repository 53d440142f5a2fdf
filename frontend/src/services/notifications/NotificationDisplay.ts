import type { Notification } from '@shiftlark/domain/schemas/notification';

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export type NotificationTap = Pick<Notification, 'employeeId' | 'target'>;

export type NotificationContent = NotificationTap & Pick<Notification, 'id' | 'title' | 'body'>;

export interface ScheduledNotification extends NotificationContent {
  dueAt: string;
}

/** The system's banners, notification list and scheduled notifications. */
export interface NotificationDisplay {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  showNotification: (notification: Notification) => Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  /** Whether the system denies exact alarms by default. The current grant cannot be read. */
  needsExactAlarmAccess: () => boolean;
  openExactAlarmSettings: () => void;
  listScheduledIds: () => Promise<string[]>;
  cancelScheduled: (id: string) => Promise<void>;
  cancelAllScheduled: () => Promise<void>;
  dismissAll: () => Promise<void>;
  /**
   * Calls `listener` for each tap, starting with one that no listener has had, such as the tap that
   * launched the app. Returns the function that unsubscribes.
   */
  onTap: (listener: (tap: NotificationTap) => void) => () => void;
}
