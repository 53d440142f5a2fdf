import {
  type Notification,
  NOTIFICATION_TYPES,
  notificationAcknowledgementSchema,
  notificationToggleSchema,
} from '@shiftlark/domain/schemas/notification';
import { remove } from 'es-toolkit/array';

import { buildPage, FakeResponse, type InMemoryServer } from './InMemoryServer';

/** Serves each of `pendingNotifications` to its employee, and removes it once acknowledged. */
export function addNotificationRoutes(
  server: InMemoryServer,
  pendingNotifications: Notification[],
): void {
  const settings = Object.fromEntries(NOTIFICATION_TYPES.map((type) => [type, true]));

  server.setHandler('PUT /me/push-token', () => new FakeResponse(204));
  server.setHandler('GET /me/notification-settings', () => settings);
  server.setHandler('POST /me/notification-settings', ({ body }) => {
    const { type, isEnabled } = notificationToggleSchema.parse(body);
    return Object.assign(settings, { [type]: isEnabled });
  });
  server.setHandler('GET /notifications', (request) => {
    const caller = server.getCaller(request);
    return buildPage(pendingNotifications.filter(({ employeeId }) => employeeId === caller.id));
  });
  server.setHandler('POST /notifications/ack', ({ body }) => {
    const { ids } = notificationAcknowledgementSchema.parse(body);
    remove(pendingNotifications, ({ id }) => ids.includes(id));
    return new FakeResponse(204);
  });
}
