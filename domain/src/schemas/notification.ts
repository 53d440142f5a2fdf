import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from './common';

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
  z.object({ kind: z.literal('shift'), shiftId: idSchema }),
  z.object({ kind: z.literal('roster'), date: dateSchema }),
  z.object({ kind: z.literal('available_shifts') }),
  z.object({ kind: z.literal('posted_shifts') }),
  z.object({ kind: z.literal('timesheet'), date: dateSchema }),
  z.object({ kind: z.literal('review_list') }),
  z.object({ kind: z.literal('pay_slip'), paySlipId: idSchema }),
  z.object({ kind: z.literal('message_thread'), threadEmployeeId: idSchema }),
  z.object({ kind: z.literal('my_details') }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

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
