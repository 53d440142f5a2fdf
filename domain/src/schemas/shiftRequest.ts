import { z } from 'zod';

import { idSchema } from './common';
import { requestSchema } from './request';
import { shiftDetailsSchema } from './shift';

export const shiftRequestSchema = requestSchema.extend({ shiftId: idSchema });
export type ShiftRequest = z.infer<typeof shiftRequestSchema>;

export const ownShiftRequestSchema = shiftRequestSchema.extend({
  /** The shift at `createdAt`, or its current values if `isShiftAssigned`. */
  shift: shiftDetailsSchema.omit({ notes: true }),
  /** Whether the shift is assigned to the caller. It can be cancelled or reassigned after approval. */
  isShiftAssigned: z.boolean(),
});
export type OwnShiftRequest = z.infer<typeof ownShiftRequestSchema>;

export const newShiftRequestSchema = shiftRequestSchema.pick({ shiftId: true });
