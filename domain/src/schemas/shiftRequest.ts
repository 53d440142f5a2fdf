import { z } from 'zod';

import { idSchema } from './common';
import { leaveDetailsSchema } from './leaveBlock';
import { requestSchema } from './request';
import { shiftDetailsSchema } from './shift';

export const REQUEST_END_REASONS = [
  'shift_filled',
  'shift_cancelled',
  'shift_changed',
  'shift_overlap',
  'offer_ended',
] as const;
export type RequestEndReason = (typeof REQUEST_END_REASONS)[number];

/** The requester's leave that overlaps the shift. `isPending` marks an undecided leave request. */
export const clashingLeaveSchema = leaveDetailsSchema.extend({ isPending: z.boolean() });
export type ClashingLeave = z.infer<typeof clashingLeaveSchema>;

export const shiftRequestSchema = requestSchema.extend({
  shiftId: idSchema,
  /** Set when `status` became `declined` through a change to the roster, and not by a decision. */
  endReason: z.enum(REQUEST_END_REASONS).nullish(),
  /** Given with the decision. */
  reason: z.string().nullish(),
  /** The manager who decided the request, or who approved a competing one. */
  decidedByName: z.string().nullish(),
});
export type ShiftRequest = z.infer<typeof shiftRequestSchema>;

export const ownShiftRequestSchema = shiftRequestSchema.extend({
  /** The shift at `createdAt`, or its current values if `isShiftAssigned`. */
  shift: shiftDetailsSchema.omit({ notes: true }),
  /** Whether the shift is assigned to the caller. It can be cancelled or reassigned after approval. */
  isShiftAssigned: z.boolean(),
});
export type OwnShiftRequest = z.infer<typeof ownShiftRequestSchema>;

export const newShiftRequestSchema = shiftRequestSchema.pick({ shiftId: true });
