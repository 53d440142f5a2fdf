import type { Notification } from '@shiftlark/domain/schemas/notification';

import type { ApiClient } from '../api/ApiClient';
import type { UpdatePoller } from '../offline/UpdatePoller';

/** A channel may deliver a notification more than once. */
export type NotificationHandler = (notifications: Notification[]) => Promise<void>;

/** Carries one employee's notifications to this phone. */
export interface PushChannel {
  /** Stores this installation's token on the employee, and returns it. */
  register: () => Promise<string>;
  /** Starts delivery to the channel's one handler. Returns the function that stops it. */
  onReceive: (handler: NotificationHandler) => () => void;
  /** Delivers what is waiting now, also in the background. */
  deliverPending: () => Promise<void>;
}

export interface PushChannelDependencies {
  api: ApiClient;
  updatePoller: UpdatePoller;
  storage: { getDeviceId: () => Promise<string> };
  reportError: (error: unknown) => void;
}

export type PushChannelFactory = (dependencies: PushChannelDependencies) => PushChannel;
