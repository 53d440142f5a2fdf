import type { Updates } from '@shiftlark/domain/schemas/updates';
import { z } from 'zod';

import type { NotificationHandler, PushChannel, PushChannelDependencies } from './PushChannel';

/** A push channel over the app's own API. Its notifications arrive in the responses of `updatePoller`. */
export class PollingPushChannel implements PushChannel {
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
    const { updatePoller, reportError } = this.dependencies;
    // A response that arrives during a delivery is skipped. The next one repeats its notifications.
    return updatePoller.subscribe((updates) => {
      this.currentDelivery ??= this.deliverBatch(updates, handler)
        .catch(reportError)
        .finally(() => {
          this.currentDelivery = undefined;
        });
    }, this.pollIntervalMs);
  }

  async deliverPending(): Promise<void> {
    await this.dependencies.updatePoller.fetchUpdates();
    await this.currentDelivery;
  }

  private async deliverBatch(
    { notifications }: Updates,
    handler: NotificationHandler,
  ): Promise<void> {
    if (notifications.length === 0) return;
    await handler(notifications);
    const ids = notifications.map(({ id }) => id);
    await this.dependencies.api.post('/notifications/ack', z.undefined(), { ids });
  }
}
