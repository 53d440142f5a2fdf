import { createPageSchema } from '@shiftlark/domain/schemas/common';
import {
  notificationAcknowledgementSchema,
  notificationSchema,
  notificationSettingsSchema,
  notificationToggleSchema,
  pushTokenSchema,
} from '@shiftlark/domain/schemas/notification';
import { lateNotificationSettingSchema } from '@shiftlark/domain/schemas/team';
import { z } from 'zod';

import type { Api } from '../http/api';
import { access } from '../http/authorization';
import {
  acknowledgeNotifications,
  getNotificationSettings,
  listPendingNotifications,
  saveNotificationToggle,
  savePushToken,
} from '../services/notifications/notificationService';
import {
  getLateNotificationSetting,
  saveLateNotificationSetting,
} from '../services/team/lateSubscriptionService';

export function registerNotificationRoutes(api: Api): void {
  api.put('/me/push-token', {
    config: access.employees,
    schema: {
      summary: "Store this phone's installation token",
      body: pushTokenSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await savePushToken(request.employeeContext, request.body.pushToken);
      return reply.code(204).send();
    },
  });

  api.get('/me/notification-settings', {
    config: access.employees,
    schema: {
      summary: 'Get the toggle of each notification type',
      response: { 200: notificationSettingsSchema },
    },
    handler: (request) => getNotificationSettings(request.employeeContext),
  });

  api.post('/me/notification-settings', {
    config: access.employees,
    schema: {
      summary: 'Turn one notification type on or off',
      body: notificationToggleSchema,
      response: { 200: notificationSettingsSchema },
    },
    handler: (request) => saveNotificationToggle(request.employeeContext, request.body),
  });

  api.get('/me/late-notifications', {
    config: access.managers,
    schema: {
      summary: 'Get whether the caller is notified when someone has not clocked on',
      response: { 200: lateNotificationSettingSchema },
    },
    handler: (request) => getLateNotificationSetting(request.employeeContext),
  });

  api.put('/me/late-notifications', {
    config: access.managers,
    schema: {
      summary: "Turn the caller's late notifications on or off",
      body: lateNotificationSettingSchema,
      response: { 200: lateNotificationSettingSchema },
    },
    handler: (request) => saveLateNotificationSetting(request.employeeContext, request.body),
  });

  api.get('/notifications', {
    config: access.employees,
    schema: {
      summary: 'List the next batch of recent, unacknowledged notifications',
      response: { 200: createPageSchema(notificationSchema) },
    },
    handler: (request) => listPendingNotifications(request.employeeContext),
  });

  api.post('/notifications/ack', {
    config: access.employees,
    schema: {
      summary: 'Acknowledge received notifications; safe to repeat',
      body: notificationAcknowledgementSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await acknowledgeNotifications(request.employeeContext, request.body.ids);
      return reply.code(204).send();
    },
  });
}
