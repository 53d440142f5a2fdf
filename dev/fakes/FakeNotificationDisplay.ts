import type { Notification } from '@shiftlark/domain/schemas/notification';
import type {
  NotificationDisplay,
  NotificationPermission,
  NotificationTap,
} from '@shiftlark/frontend/src/services/notifications/NotificationDisplay';
import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';

export class FakeNotificationDisplay implements NotificationDisplay {
  readonly permission = new ObservableValue<NotificationPermission>('granted');
  /** The system's notification list, newest first. */
  readonly notifications = new ObservableValue<Notification[]>([]);
  private tapListener: ((tap: NotificationTap) => void) | undefined;
  private pendingTap: NotificationTap | undefined;

  getPermission = (): Promise<NotificationPermission> => Promise.resolve(this.permission.get());

  requestPermission = (): Promise<NotificationPermission> => {
    if (this.permission.get() === 'undetermined') this.permission.set('granted');
    return this.getPermission();
  };

  showNotification = (notification: Notification): Promise<void> => {
    this.notifications.set([notification, ...this.notifications.get()]);
    return Promise.resolve();
  };

  dismissAll = (): Promise<void> => {
    this.notifications.set([]);
    return Promise.resolve();
  };

  onTap = (listener: (tap: NotificationTap) => void): (() => void) => {
    this.tapListener = listener;
    if (this.pendingTap) listener(this.pendingTap);
    this.pendingTap = undefined;
    return () => {
      this.tapListener = undefined;
    };
  };

  tapNotification(notification: Notification): void {
    this.notifications.set(this.notifications.get().filter(({ id }) => id !== notification.id));
    if (this.tapListener) this.tapListener(notification);
    else this.pendingTap = notification;
  }
}
