import { z } from 'zod';

import { idSchema, instantSchema, textSchema } from './common';

export const MAX_DECISION_REASON_LENGTH = 500;

export const REQUEST_STATUSES = ['pending', 'approved', 'declined', 'withdrawn'] as const;

/** The fields that all four kinds of request share. */
export const requestSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  status: z.enum(REQUEST_STATUSES),
  createdAt: instantSchema,
});
export type RosterRequest = z.infer<typeof requestSchema>;

export const requestParamsSchema = requestSchema.pick({ id: true });

export const decisionReasonSchema = textSchema.max(MAX_DECISION_REASON_LENGTH).nullish();

export const requestDecisionSchema = z.object({
  status: z.enum(['approved', 'declined']),
  reason: decisionReasonSchema,
});
export type RequestDecision = z.infer<typeof requestDecisionSchema>;
