import { z } from 'zod';

import { idSchema, instantSchema, textSchema } from './common';
import {
  checkEndIsAfterStart,
  MAX_SHIFT_LABEL_LENGTH,
  MAX_SHIFT_NOTES_LENGTH,
  shiftSchema,
} from './shift';
import { shiftRequestSchema } from './shiftRequest';

function createLimitedTextSchema(maxLength: number): typeof textSchema {
  return textSchema.max(maxLength, `Use at most ${maxLength} characters`);
}

/** The fields that the manager's form and the API share. */
export const postedShiftTextSchema = z.object({
  role: createLimitedTextSchema(MAX_SHIFT_LABEL_LENGTH).min(1, 'Enter the role'),
  location: createLimitedTextSchema(MAX_SHIFT_LABEL_LENGTH).min(1, 'Enter the location'),
  notes: createLimitedTextSchema(MAX_SHIFT_NOTES_LENGTH),
});

/** The client makes `id`, so a retry posts nothing twice. */
export const newPostedShiftSchema = postedShiftTextSchema
  .extend({ id: idSchema, start: instantSchema, end: instantSchema })
  .superRefine(checkEndIsAfterStart);
export type NewPostedShift = z.infer<typeof newPostedShiftSchema>;

const postedShiftRequestSchema = shiftRequestSchema.extend({
  employee: z.object({ firstName: z.string(), lastName: z.string() }),
});
export type PostedShiftRequest = z.infer<typeof postedShiftRequestSchema>;

export const postedShiftSchema = shiftSchema.extend({
  /** The pending requests, oldest first, or the approved one. */
  requests: z.array(postedShiftRequestSchema),
});
export type PostedShift = z.infer<typeof postedShiftSchema>;
