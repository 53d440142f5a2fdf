import { z } from 'zod';

import { hasLeaveDates } from '../roster/leaveDates';
import { dateSchema, instantSchema } from './common';
import { leaveBlockSchema, type LeavePeriod } from './leaveBlock';

/** The part of a repeating unavailable time that its employee removed by ending it early. */
export const leaveEndingSchema = leaveBlockSchema.extend({ createdAt: instantSchema });
export type LeaveEnding = z.infer<typeof leaveEndingSchema>;

export const newLeaveEndingSchema = z.object({
  /** The first date to remove. */
  availableFrom: dateSchema,
});
export type NewLeaveEnding = z.infer<typeof newLeaveEndingSchema>;

export function createLeaveEndingFormSchema(
  series: LeavePeriod,
  today: string,
): z.ZodType<NewLeaveEnding, NewLeaveEnding> {
  return z.object({
    availableFrom: newLeaveEndingSchema.shape.availableFrom
      .refine((date) => date >= today, 'Choose today or a later day')
      .refine(
        (date) => hasLeaveDates({ ...series, start: date }),
        'It has already ended by then. Choose an earlier day',
      ),
  });
}
