import { z } from 'zod';

import { toInterval } from '../roster/shiftTimes';
import {
  createLimitedTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeOfDaySchema,
} from './common';
import {
  checkEndIsAfterStart,
  MAX_SHIFT_LABEL_LENGTH,
  MAX_SHIFT_NOTES_LENGTH,
  type ShiftDetails,
} from './shift';

/** The fields that the manager's form and the API share. */
const postedShiftTextSchema = z.object({
  role: createLimitedTextSchema(MAX_SHIFT_LABEL_LENGTH).min(1, 'Enter the role'),
  location: createLimitedTextSchema(MAX_SHIFT_LABEL_LENGTH).min(1, 'Say where the shift is'),
  notes: createLimitedTextSchema(MAX_SHIFT_NOTES_LENGTH),
});

const postShiftFormSchema = postedShiftTextSchema.extend({
  date: dateSchema,
  startTime: timeOfDaySchema,
  endTime: timeOfDaySchema,
});
export type PostShiftForm = z.input<typeof postShiftFormSchema>;

/** Validates the manager's form, and converts its date and times in `timezone` to instants. */
export function createPostShiftFormSchema(
  timezone: string,
  now: Date,
): z.ZodType<ShiftDetails, PostShiftForm> {
  return postShiftFormSchema
    .refine((form) => toInterval(form, timezone).start > now.toISOString(), {
      path: ['startTime'],
      error: 'This time has already passed',
    })
    .refine(({ startTime, endTime }) => startTime !== endTime, {
      path: ['endTime'],
      error: 'Choose two different times',
    })
    .transform(({ role, location, notes, ...times }) => ({
      ...toInterval(times, timezone),
      role,
      location,
      notes,
    }));
}

/** The client generates `id`, so a retry is idempotent. */
export const newPostedShiftSchema = postedShiftTextSchema
  .extend({ id: idSchema, start: instantSchema, end: instantSchema })
  .superRefine(checkEndIsAfterStart);
export type NewPostedShift = z.infer<typeof newPostedShiftSchema>;
