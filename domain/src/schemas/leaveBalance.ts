import { z } from 'zod';

import {
  dateSchema,
  decimalSchema,
  externalIdSchema,
  idSchema,
  MAX_PUBLISH_ROW_COUNT,
  textSchema,
} from './common';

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
  .extend({ employeeExternalId: externalIdSchema });
export type PublishedLeaveBalance = z.infer<typeof publishedLeaveBalanceSchema>;

export const leaveBalancesPublishSchema = z.object({
  leaveBalances: z.array(publishedLeaveBalanceSchema).max(MAX_PUBLISH_ROW_COUNT),
});
export type LeaveBalancesPublish = z.infer<typeof leaveBalancesPublishSchema>;
