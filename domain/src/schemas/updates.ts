import { z } from 'zod';

import { addCalendarDays, type DateRange, DAYS_PER_WEEK } from '../businessDate';
import { EMPLOYEE_ROLES, employeeSchema } from './employee';
import { notificationSchema } from './notification';

const RECENT_WEEKS_BACK = 4;

/** The dates whose timesheets a phone keeps downloaded. Revisions ignore earlier hours and shifts. */
export function getRecentRange(currentWeek: DateRange): DateRange {
  return {
    from: addCalendarDays(currentWeek.from, -RECENT_WEEKS_BACK * DAYS_PER_WEEK),
    to: currentWeek.to,
  };
}

/** The groups of the caller's records that a phone keeps downloaded. */
const RECORD_SETS = [
  'clockEvents',
  'rejectedEvents',
  'timesheets',
  'roster',
  'leaveRequests',
  'workSites',
  'teamRoster',
  'paySlips',
  'leaveBalances',
  'detailChanges',
  'messages',
] as const;
export type RecordSet = (typeof RECORD_SETS)[number];

/** The response of `GET /me/updates`, which is all that an open app polls. */
export const updatesSchema = z.object({
  notifications: z.array(notificationSchema),
  unreadMessageCount: z.int(),
  /** Counts the shift requests that the caller can decide. */
  requestCount: z.int(),
  /** Changes to `employee`, with no sign-out, when a manager's employment ends. */
  role: z.enum(EMPLOYEE_ROLES),
  managedLocations: employeeSchema.shape.managedLocations,
  /** Opaque values. Each changes whenever a record of its set does. A newer API may add sets. */
  revisions: z.looseRecord(z.enum(RECORD_SETS), z.string()),
});
export type Updates = z.infer<typeof updatesSchema>;
