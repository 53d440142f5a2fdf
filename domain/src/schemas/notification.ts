import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, textSchema } from './common';

export const NOTIFICATION_TYPES = [
  'roster_change',
  'available_shift',
  'payroll_complete',
  'message',
  'request_update',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** What a tap on the notification opens. */
const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('home') }),
  z.object({ kind: z.literal('shift'), shiftId: idSchema }),
  // An app that does not know a `view` opens the screen of its `kind`.
  z.object({ kind: z.literal('roster'), date: dateSchema, view: z.literal('changes').optional() }),
  z.object({ kind: z.literal('available_shifts'), view: z.literal('requests').optional() }),
  // Opens Requests. Release 1 apps show requests in Posted shifts, and know only this name.
  z.object({ kind: z.literal('posted_shifts') }),
  z.object({ kind: z.literal('available_shift'), shiftId: idSchema }),
  z.object({ kind: z.literal('find_cover'), shiftId: idSchema }),
  z.object({ kind: z.literal('timesheet'), date: dateSchema }),
  z.object({ kind: z.literal('review_list') }),
  z.object({ kind: z.literal('team_today') }),
  z.object({ kind: z.literal('pay_slip'), paySlipId: idSchema }),
  z.object({ kind: z.literal('message_thread'), threadEmployeeId: idSchema }),
  z.object({ kind: z.literal('my_details') }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** The targets that only a manager can open. */
export const MANAGER_TARGET_KINDS: NotificationTarget['kind'][] = [
  'find_cover',
  'posted_shifts',
  'review_list',
  'team_today',
];

export const notificationSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  type: z.enum(NOTIFICATION_TYPES),
  /** The record that caused the notification, or the first of several. */
  refId: idSchema,
  target: notificationTargetSchema,
  /** `title` and `body` show on a locked screen, so they hold no pay figure or message text. */
  title: z.string(),
  body: z.string(),
  sentAt: instantSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const MAX_NOTIFICATION_BATCH_COUNT = 50;

export const notificationAcknowledgementSchema = z.object({
  ids: z.array(idSchema).max(MAX_NOTIFICATION_BATCH_COUNT),
});

export const pushTokenSchema = z.object({ pushToken: textSchema.min(1).max(500) });

/** Whether each type is sent. */
export const notificationSettingsSchema = z.record(z.enum(NOTIFICATION_TYPES), z.boolean());
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationToggleSchema = z.object({
  type: z.enum(NOTIFICATION_TYPES),
  isEnabled: z.boolean(),
});
export type NotificationToggle = z.infer<typeof notificationToggleSchema>;
