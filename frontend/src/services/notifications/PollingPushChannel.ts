import { notificationSchema } from '@shiftlark/domain/schemas/notification';
import { z } from 'zod';

import type { NotificationHandler, PushChannel, PushChannelDependencies } from './PushChannel';

/** A newer API may send a `type` or a `target` that this version does not know. */
const receivedNotificationSchema = notificationSchema.extend({
  type: notificationSchema.shape.type.catch('request_update'),
  target: notificationSchema.shape.target.catch({ kind: 'home' }),
});

/** A push channel over the app's own API. It polls while the app is in the foreground and online. */
export class PollingPushChannel implements PushChannel {
  private handler: NotificationHandler | undefined;
  private currentDelivery: Promise<void> | undefined;

  constructor(
    private readonly dependencies: PushChannelDependencies,
    private readonly pollIntervalMs: number,
  ) {}

  async register(): Promise<string> {
    const pushToken = await this.dependencies.storage.getDeviceId();
    await this.dependencies.api.put('/me/push-token', z.undefined(), { pushToken });
    return pushToken;
  }

  onReceive(handler: NotificationHandler): () => void {
    const { isForeground, isOnline } = this.dependencies.services;
    const pollIfActive = (): void => {
      if (isForeground.get() && isOnline.get())
        this.deliverPending().catch(this.dependencies.reportError);
    };

    this.handler = handler;
    const pollTimer = setInterval(pollIfActive, this.pollIntervalMs);
    const unsubscribeFromForeground = isForeground.subscribe(pollIfActive);
    const unsubscribeFromOnline = isOnline.subscribe(pollIfActive);
    pollIfActive();

    return () => {
      this.handler = undefined;
      clearInterval(pollTimer);
      unsubscribeFromForeground();
      unsubscribeFromOnline();
    };
  }

  /** Concurrent calls share one promise, so that polls do not accumulate on a slow connection. */
  deliverPending(): Promise<void> {
    this.currentDelivery ??= this.deliverBatch().finally(() => {
      this.currentDelivery = undefined;
    });
    return this.currentDelivery;
  }

  private async deliverBatch(): Promise<void> {
    const { api } = this.dependencies;
    const { items } = await api.getPage('/notifications', receivedNotificationSchema);
    if (items.length === 0 || !this.handler) return;
    await this.handler(items);
    await api.post('/notifications/ack', z.undefined(), { ids: items.map(({ id }) => id) });
  }
}
