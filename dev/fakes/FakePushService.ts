import type { Notification } from '@shiftlark/domain/schemas/notification';
import { PollingPushChannel } from '@shiftlark/frontend/src/services/notifications/PollingPushChannel';
import type {
  NotificationHandler,
  PushChannelFactory,
} from '@shiftlark/frontend/src/services/notifications/PushChannel';
import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';

/** Makes channels that poll the API as in production, and also emit notifications on demand. */
export class FakePushService {
  readonly canRegister = new ObservableValue(true);
  /** Read when a session opens. Shorter than production's, so that browser tests wait less. */
  readonly pollIntervalMs = new ObservableValue(2000);
  private handler: NotificationHandler | undefined;

  createChannel: PushChannelFactory = (dependencies) => {
    const channel = new PollingPushChannel(dependencies, this.pollIntervalMs.get());
    return {
      register: () =>
        this.canRegister.get()
          ? channel.register()
          : Promise.reject(new Error('canRegister is false')),
      deliverPending: () => channel.deliverPending(),
      onReceive: (handler) => {
        this.handler = handler;
        const stopPolling = channel.onReceive(handler);
        return () => {
          this.handler = undefined;
          stopPolling();
        };
      },
    };
  };

  async emitNotification(notification: Notification): Promise<void> {
    if (!this.handler) throw new Error('The app has not registered for notifications');
    await this.handler([notification]);
  }
}
