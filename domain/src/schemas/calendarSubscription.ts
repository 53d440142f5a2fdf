import { z } from 'zod';

import { idSchema, instantSchema } from './common';

const calendarSubscriptionSchema = z.object({ id: idSchema, createdAt: instantSchema });

export const calendarStatusSchema = z.object({
  /** Null while the calendar is off. */
  subscription: calendarSubscriptionSchema.nullable(),
});
export type CalendarStatus = z.infer<typeof calendarStatusSchema>;

/** The server keeps only a hash, so it returns `token` once. */
export const issuedSubscriptionSchema = calendarSubscriptionSchema.extend({ token: z.string() });
export type IssuedSubscription = z.infer<typeof issuedSubscriptionSchema>;

export function getCalendarFeedPath(token: string): string {
  return `/calendars/${token}/roster.ics`;
}
