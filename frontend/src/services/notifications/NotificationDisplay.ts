import type { Notification } from '@shiftlark/domain/schemas/notification';

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export type NotificationTap = Pick<Notification, 'employeeId' | 'target'>;

/** The system's banners and notification list. */
export interface NotificationDisplay {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  showNotification: (notification: Notification) => Promise<void>;
  dismissAll: () => Promise<void>;
  /**
   * Calls `listener` for each tap, starting with one that no listener has had, such as the tap that
   * launched the app. Returns the function that unsubscribes.
   */
  onTap: (listener: (tap: NotificationTap) => void) => () => void;
}
