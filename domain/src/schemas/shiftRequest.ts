import { z } from 'zod';

import { idSchema, instantSchema } from './common';
import { shiftDetailsSchema } from './shift';

export const SHIFT_REQUEST_STATUSES = ['pending', 'approved', 'declined', 'withdrawn'] as const;

export const shiftRequestSchema = z.object({
  id: idSchema,
  shiftId: idSchema,
  employeeId: idSchema,
  status: z.enum(SHIFT_REQUEST_STATUSES),
  createdAt: instantSchema,
});
export type ShiftRequest = z.infer<typeof shiftRequestSchema>;

export const ownShiftRequestSchema = shiftRequestSchema.extend({
  /** As it was when requested, unless the caller has it: by now it may be a colleague's. */
  shift: shiftDetailsSchema.omit({ notes: true }),
  /** Whether the caller has the shift now: an approved one can be cancelled or reassigned later. */
  isShiftAssigned: z.boolean(),
});
export type OwnShiftRequest = z.infer<typeof ownShiftRequestSchema>;

export const shiftRequestParamsSchema = shiftRequestSchema.pick({ id: true });
export const newShiftRequestSchema = shiftRequestSchema.pick({ shiftId: true });

export const shiftRequestDecisionSchema = z.object({ status: z.enum(['approved', 'declined']) });
export type ShiftRequestDecision = z.infer<typeof shiftRequestDecisionSchema>;
