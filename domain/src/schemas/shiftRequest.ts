import { z } from 'zod';

import { idSchema } from './common';
import { requestSchema } from './request';
import { shiftDetailsSchema } from './shift';

export const shiftRequestSchema = requestSchema.extend({ shiftId: idSchema });
export type ShiftRequest = z.infer<typeof shiftRequestSchema>;

export const ownShiftRequestSchema = shiftRequestSchema.extend({
  /** As it was when requested, unless the caller has it: by now it may be a colleague's. */
  shift: shiftDetailsSchema.omit({ notes: true }),
  /** Whether the caller has the shift now: an approved one can be cancelled or reassigned later. */
  isShiftAssigned: z.boolean(),
});
export type OwnShiftRequest = z.infer<typeof ownShiftRequestSchema>;

export const newShiftRequestSchema = shiftRequestSchema.pick({ shiftId: true });
