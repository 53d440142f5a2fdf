import { z } from 'zod';

import { idSchema, instantSchema } from './common';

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
