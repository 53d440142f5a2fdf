import { notificationSchema } from '@shiftlark/domain/schemas/notification';
import { type Updates, updatesSchema } from '@shiftlark/domain/schemas/updates';

import type { ApiClient } from '../api/ApiClient';
import type { ReadonlyObservableValue } from '../ObservableValue';

/** A newer API may send a notification `type` or `target` that this version does not know. */
const receivedUpdatesSchema = updatesSchema.extend({
  notifications: notificationSchema
    .extend({
      type: notificationSchema.shape.type.catch('request_update'),
      target: notificationSchema.shape.target.catch({ kind: 'home' }),
    })
    .array(),
});

interface Subscription {
  listener: (updates: Updates) => void;
  intervalMs: number;
}

interface PollerDependencies {
  api: ApiClient;
  services: Record<'isForeground' | 'isOnline', ReadonlyObservableValue<boolean>>;
  reportError: (error: unknown) => void;
}

/** The app's only poll. It runs in the foreground and online, at its subscribers' shortest interval. */
export class UpdatePoller {
  latestUpdates: Updates | undefined;
  private readonly subscriptions = new Set<Subscription>();
  private currentPoll: Promise<Updates> | undefined;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly dependencies: PollerDependencies) {}

  /** Calls `listener` with `latestUpdates` and each later response. Returns the function that stops it. */
  subscribe(listener: Subscription['listener'], intervalMs: number): () => void {
    const subscription = { listener, intervalMs };
    this.subscriptions.add(subscription);
    this.schedulePoll();
    if (this.latestUpdates) listener(this.latestUpdates);
    else this.pollIfActive();

    return () => {
      this.subscriptions.delete(subscription);
      this.schedulePoll();
    };
  }

  /** Concurrent calls share one request, so that polls do not accumulate on a slow connection. */
  fetchUpdates(): Promise<Updates> {
    this.currentPoll ??= this.requestUpdates().finally(() => {
      this.currentPoll = undefined;
      this.schedulePoll();
    });
    return this.currentPoll;
  }

  /** Also resumes polling, which stops in the background and offline. */
  pollIfActive(): void {
    const { services, reportError } = this.dependencies;
    if (services.isForeground.get() && services.isOnline.get())
      this.fetchUpdates().catch(reportError);
  }

  private async requestUpdates(): Promise<Updates> {
    const updates = await this.dependencies.api.get('/me/updates', receivedUpdatesSchema);
    this.latestUpdates = updates;
    for (const { listener } of this.subscriptions) listener(updates);
    return updates;
  }

  private schedulePoll(): void {
    clearTimeout(this.pollTimer);
    if (this.subscriptions.size === 0) return;
    const intervalsMs = [...this.subscriptions].map(({ intervalMs }) => intervalMs);
    this.pollTimer = setTimeout(() => this.pollIfActive(), Math.min(...intervalsMs));
  }
}
