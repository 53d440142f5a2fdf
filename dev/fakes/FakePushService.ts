import type { Notification } from '@shiftlark/domain/schemas/notification';
import { PollingPushChannel } from '@shiftlark/frontend/src/services/notifications/PollingPushChannel';
import type {
  NotificationHandler,
  PushChannelFactory,
} from '@shiftlark/frontend/src/services/notifications/PushChannel';
import { ObservableValue } from '@shiftlark/frontend/src/services/ObservableValue';

const POLL_INTERVAL_MS = 2000;

/** Makes channels that poll the API as in production, and also emit notifications on demand. */
export class FakePushService {
  readonly canRegister = new ObservableValue(true);
  private handler: NotificationHandler | undefined;

  createChannel: PushChannelFactory = (dependencies) => {
    const channel = new PollingPushChannel(dependencies, POLL_INTERVAL_MS);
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
