import { z } from 'zod';

import { personNameSchema } from './employee';
import { leaveRequestSchema } from './leaveRequest';
import { shiftSchema } from './shift';
import { clashingLeaveSchema, shiftRequestSchema } from './shiftRequest';

/** `clashingLeave` and `weekMinutes` are set if the request is pending and its employee is in scope. */
const teamShiftRequestSchema = shiftRequestSchema.extend({
  employee: personNameSchema,
  clashingLeave: z.array(clashingLeaveSchema).optional(),
  /** The employee's rostered minutes in the shift's week, if the request were approved. */
  weekMinutes: z.int().optional(),
  isAfterEmployment: z.boolean().optional(),
  /** Who must decide the request, if the caller may not. */
  otherDecider: z.enum(['manager', 'desktop']).nullish(),
});
export type TeamShiftRequest = z.infer<typeof teamShiftRequestSchema>;

export const shiftWithRequestsSchema = shiftSchema.extend({
  /** The name of `employeeId`. */
  employee: personNameSchema.nullish(),
  /** The assignee's approved request, then the pending requests, oldest first. */
  requests: z.array(teamShiftRequestSchema),
});
export type ShiftWithRequests = z.infer<typeof shiftWithRequestsSchema>;

export const teamLeaveRequestSchema = leaveRequestSchema.extend({
  employee: personNameSchema,
  /** Counts the employee's rostered shifts during the leave. */
  clashingShiftCount: z.int(),
});
export type TeamLeaveRequest = z.infer<typeof teamLeaveRequestSchema>;
