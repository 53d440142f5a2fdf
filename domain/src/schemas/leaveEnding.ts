import { z } from 'zod';

import { dateSchema, instantSchema } from './common';
import { leaveBlockSchema } from './leaveBlock';

/** The part of a repeating unavailable time that its employee removed by ending it early. */
export const leaveEndingSchema = leaveBlockSchema.extend({ createdAt: instantSchema });
export type LeaveEnding = z.infer<typeof leaveEndingSchema>;

export const newLeaveEndingSchema = z.object({
  /** The first date to remove. */
  availableFrom: dateSchema,
});
export type NewLeaveEnding = z.infer<typeof newLeaveEndingSchema>;
