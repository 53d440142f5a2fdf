import type {
  NotificationContent,
  NotificationDisplay,
  NotificationPermission,
  NotificationTap,
  ScheduledNotification,
} from '@shiftlark/frontend/src/services/notifications/NotificationDisplay';
import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';
import { sortBy } from 'es-toolkit/array';

export class FakeNotificationDisplay implements NotificationDisplay {
  readonly permission = new ObservableValue<NotificationPermission>('granted');
  readonly isAndroid14 = new ObservableValue(false);
  /** The system's notification list, newest first. */
  readonly notifications = new ObservableValue<NotificationContent[]>([]);
  /** Earliest first. */
  readonly scheduledNotifications = new ObservableValue<ScheduledNotification[]>([]);
  private tapListener: ((tap: NotificationTap) => void) | undefined;
  private pendingTap: NotificationTap | undefined;

  getPermission = (): Promise<NotificationPermission> => Promise.resolve(this.permission.get());

  requestPermission = (): Promise<NotificationPermission> => {
    if (this.permission.get() === 'undetermined') this.permission.set('granted');
    return this.getPermission();
  };

  showNotification = (notification: NotificationContent): Promise<void> => {
    this.notifications.set([notification, ...this.notifications.get()]);
    return Promise.resolve();
  };

  scheduleNotification = (notification: ScheduledNotification): Promise<void> => {
    const others = this.scheduledNotifications.get().filter(({ id }) => id !== notification.id);
    this.scheduledNotifications.set(sortBy([...others, notification], ['dueAt']));
    return Promise.resolve();
  };

  needsExactAlarmAccess = (): boolean => this.isAndroid14.get();

  openExactAlarmSettings = (): void => undefined;

  listScheduledIds = (): Promise<string[]> =>
    Promise.resolve(this.scheduledNotifications.get().map(({ id }) => id));

  cancelScheduled = (cancelledId: string): Promise<void> => {
    const others = this.scheduledNotifications.get().filter(({ id }) => id !== cancelledId);
    this.scheduledNotifications.set(others);
    return Promise.resolve();
  };

  cancelAllScheduled = (): Promise<void> => {
    this.scheduledNotifications.set([]);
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

  deliverScheduled(notification: ScheduledNotification): void {
    void this.cancelScheduled(notification.id);
    void this.showNotification(notification);
  }

  deliverDueNotifications(): void {
    for (const notification of this.scheduledNotifications.get()) {
      if (Date.parse(notification.dueAt) <= Date.now()) this.deliverScheduled(notification);
    }
  }

  tapNotification(notification: NotificationContent): void {
    this.notifications.set(this.notifications.get().filter(({ id }) => id !== notification.id));
    if (this.tapListener) this.tapListener(notification);
    else this.pendingTap = notification;
  }
}
