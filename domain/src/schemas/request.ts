import { z } from 'zod';

import { idSchema, instantSchema, textSchema } from './common';

const MAX_DECISION_REASON_LENGTH = 500;

export const REQUEST_STATUSES = ['pending', 'approved', 'declined', 'withdrawn'] as const;

/** The fields that shift requests and leave requests share. */
export const requestSchema = z.object({
  id: idSchema,
  employeeId: idSchema,
  status: z.enum(REQUEST_STATUSES),
  createdAt: instantSchema,
});
export type RosterRequest = z.infer<typeof requestSchema>;

export const requestParamsSchema = requestSchema.pick({ id: true });

export const requestDecisionSchema = z.object({ status: z.enum(['approved', 'declined']) });
export type RequestDecision = z.infer<typeof requestDecisionSchema>;

/** The desktop system's reason for a decision, on any kind of request. */
export const decisionReasonSchema = textSchema.max(MAX_DECISION_REASON_LENGTH).nullish();
