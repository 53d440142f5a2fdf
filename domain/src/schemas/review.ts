import { z } from 'zod';

import { dateSchema, idSchema } from './common';
import { REVIEW_REASONS } from './timesheet';

/** Only `REVIEW_REASONS` block a timesheet's export. */
const REVIEW_ITEM_REASONS = [
  ...REVIEW_REASONS,
  'rejected_event',
  'mocked_location',
  'off_site',
] as const;
export type ReviewItemReason = (typeof REVIEW_ITEM_REASONS)[number];

/** One employee's date that is pending a manager's review. */
export const reviewItemSchema = z.object({
  employeeId: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  date: dateSchema,
  reasons: z.array(z.enum(REVIEW_ITEM_REASONS)),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const reviewItemCountSchema = z.object({
  itemCount: z.int(),
  /** True when no other manager can review the caller's hours. */
  canReviewOwnHours: z.boolean(),
});
export type ReviewItemCount = z.infer<typeof reviewItemCountSchema>;

export const reviewDecisionSchema = z.object({
  employeeId: idSchema,
  date: dateSchema,
  /** Accepted events are confirmed; rejected ones are dismissed. */
  status: z.enum(['confirmed', 'dismissed']),
  /** The events that were displayed, so that an event received later stays unreviewed. */
  clockEventIds: z.array(idSchema).min(1).max(2000),
});
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export const recountInputSchema = z.object({ employeeId: idSchema });

/** The dates whose rejected events a recount accepts, earliest first. */
export const recountSchema = z.object({ dates: z.array(dateSchema) });
export type Recount = z.infer<typeof recountSchema>;
