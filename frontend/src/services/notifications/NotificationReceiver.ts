import {
  MAX_NOTIFICATION_BATCH_COUNT,
  type Notification,
} from '@shiftlark/domain/schemas/notification';
import type { QueryClient } from '@tanstack/react-query';

import { ObservableValue } from '../ObservableValue';
import { invalidateUnpolledQueries } from '../offline/offlineQueries';
import type { Services } from '../Services';
import type { SessionStorage } from '../session/SessionStorage';
import type { PushChannel } from './PushChannel';

/** Only an unacknowledged batch is delivered again, so older ids need not be kept. */
const MAX_STORED_ID_COUNT = 2 * MAX_NOTIFICATION_BATCH_COUNT;

interface ReceiverDependencies {
  queryClient: QueryClient;
  services: Pick<Services, 'isForeground' | 'notificationDisplay'>;
  storage: SessionStorage;
  reportError: (error: unknown) => void;
}

/** Shows each of one session's notifications once, and refreshes the data that they are about. */
export class NotificationReceiver {
  readonly registrationStatus = new ObservableValue<'pending' | 'registered' | 'failed'>('pending');
  private stopDelivery: (() => void) | undefined;
  private isStopped = false;

  constructor(
    private readonly channel: PushChannel,
    private readonly dependencies: ReceiverDependencies,
  ) {}

  /** Starts delivery if it succeeds. Never rejects: the outcome is in `registrationStatus`. */
  async register(): Promise<void> {
    try {
      await this.channel.register();
      if (this.isStopped) return;
      this.stopDelivery ??= this.channel.onReceive((batch) => this.receiveBatch(batch));
      this.registrationStatus.set('registered');
    } catch (error) {
      this.dependencies.reportError(error);
      this.registrationStatus.set('failed');
    }
  }

  /** Receives what is waiting, registering first if necessary. Never rejects. */
  async receivePending(): Promise<void> {
    if (this.registrationStatus.get() !== 'registered') await this.register();
    if (this.stopDelivery) await this.channel.deliverPending().catch(this.dependencies.reportError);
  }

  stop(): void {
    this.isStopped = true;
    this.stopDelivery?.();
  }

  private async receiveBatch(batch: Notification[]): Promise<void> {
    const { queryClient, reportError, services, storage } = this.dependencies;
    const receivedIds = await storage.loadReceivedNotificationIds();
    const newNotifications = batch.filter(({ id }) => !receivedIds.includes(id));
    if (newNotifications.length === 0) return;

    const refetchType = services.isForeground.get() ? 'active' : 'none';
    invalidateUnpolledQueries(queryClient, { refetchType });

    for (const notification of newNotifications) {
      // A rejection would leave the batch unacknowledged, and block every later notification.
      await this.showIfPermitted(notification).catch(reportError);
      if (this.isStopped) return;
      receivedIds.push(notification.id);
      await storage.saveReceivedNotificationIds(receivedIds.slice(-MAX_STORED_ID_COUNT));
    }
  }

  private async showIfPermitted(notification: Notification): Promise<void> {
    const { notificationDisplay } = this.dependencies.services;
    const isPermitted = (await notificationDisplay.getPermission()) === 'granted';
    if (isPermitted && !this.isStopped) await notificationDisplay.showNotification(notification);
  }
}
