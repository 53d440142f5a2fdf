import { z } from 'zod';

import { addCalendarDays } from '../businessDate';
import {
  dateSchema,
  decimalSchema,
  externalIdSchema,
  idSchema,
  MAX_PUBLISH_ROW_COUNT,
  textSchema,
} from './common';

/** Payroll can date a balance at the end of the current pay period. */
const MAX_DAYS_AHEAD = 31;

export function isPlausibleBalanceDate(asOf: string, today: string): boolean {
  return asOf <= addCalendarDays(today, MAX_DAYS_AHEAD);
}

export const leaveBalanceSchema = z.object({
  employeeId: idSchema,
  type: textSchema.min(1).max(200),
  /** Negative when leave was taken in advance. */
  hours: decimalSchema,
  asOf: dateSchema,
});
export type LeaveBalance = z.infer<typeof leaveBalanceSchema>;

export const publishedLeaveBalanceSchema = leaveBalanceSchema
  .omit({ employeeId: true })
  .extend({ employeeExternalId: externalIdSchema, removed: z.boolean().optional() });
export type PublishedLeaveBalance = z.infer<typeof publishedLeaveBalanceSchema>;

export const leaveBalancesPublishSchema = z.object({
  leaveBalances: z.array(publishedLeaveBalanceSchema).max(MAX_PUBLISH_ROW_COUNT),
  /** Removes each listed employee's unlisted types. */
  replaceTypes: z.boolean().optional(),
});
export type LeaveBalancesPublish = z.infer<typeof leaveBalancesPublishSchema>;
