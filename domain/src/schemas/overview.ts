import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from './common';
import { personNameSchema } from './employee';
import { exportedLeaveEndingSchema, exportedRequestsSchema } from './exportBatch';
import { leaveBalanceSchema } from './leaveBalance';
import { leaveDetailsSchema } from './leaveBlock';
import { shiftDetailsSchema } from './shift';

/** What waits for the desktop system, and how far its published data reaches. */
export const overviewSchema = z.object({
  pendingRequestCount: z.int(),
  oldestRequest: personNameSchema
    .extend({ employeeId: idSchema, createdAt: instantSchema })
    .nullable(),
  lastRosterDate: dateSchema.nullable(),
  lastLeaveDate: dateSchema.nullable(),
  /** The latest `asOf` of any leave balance. */
  balanceDate: dateSchema.nullable(),
  lastPayRun: z
    .object({ periodStart: dateSchema, periodEnd: dateSchema, payDate: dateSchema })
    .nullable(),
  workSiteCount: z.int(),
  /** Those that removed today or a later date. */
  leaveEndings: z.array(exportedLeaveEndingSchema),
});
export type Overview = z.infer<typeof overviewSchema>;

export const dueHoursQuerySchema = z.object({ to: dateSchema });

/** The totals of the timesheets up to a date that are new or changed since their last export. */
export const dueHoursSchema = z.object({
  /** The sum of the `deltaMinutes` that a batch would hold. */
  readyMinutes: z.int(),
  /** Counts the timesheets that a batch would exclude. */
  reviewDayCount: z.int(),
});
export type DueHours = z.infer<typeof dueHoursSchema>;

const colleagueLeaveSchema = leaveDetailsSchema.extend({
  ...personNameSchema.shape,
  isPending: z.boolean(),
});
export type ColleagueLeave = z.infer<typeof colleagueLeaveSchema>;

const { leaveRequests, shiftRequests } = exportedRequestsSchema.shape;

const pendingLeaveRequestSchema = leaveRequests.element.extend({
  /** The employee's balance of the requested type. */
  balance: leaveBalanceSchema.pick({ hours: true, asOf: true }).nullable(),
  /** The first few of the colleagues' leave blocks and pending requests that overlap the request. */
  otherAbsences: z.array(colleagueLeaveSchema),
  otherAbsenceCount: z.int(),
});
export type PendingLeaveRequest = z.infer<typeof pendingLeaveRequestSchema>;

const pendingShiftRequestSchema = shiftRequests.element.extend({
  /** The employee's rostered minutes in the shift's week, if the request were approved. */
  weekMinutes: z.int(),
});
export type PendingShiftRequest = z.infer<typeof pendingShiftRequestSchema>;

export const pendingRequestsSchema = exportedRequestsSchema.extend({
  leaveRequests: z.array(pendingLeaveRequestSchema),
  shiftRequests: z.array(pendingShiftRequestSchema),
});
export type PendingRequests = z.infer<typeof pendingRequestsSchema>;

/** A shift that a manager posted, filled or cancelled, and that the desktop system has not published since. */
export const appDecisionSchema = shiftDetailsSchema.omit({ notes: true }).extend({
  id: idSchema,
  outcome: z.enum(['posted', 'filled', 'cancelled']),
  /** False once the desktop system has published the shift. */
  isPosted: z.boolean(),
  /** The approved requests for the shift, oldest first. */
  approvals: z.array(
    z.object({
      requestId: idSchema,
      employee: personNameSchema,
      coveredEmployee: personNameSchema.nullable(),
      decidedByName: z.string().nullable(),
    }),
  ),
});
export type AppDecision = z.infer<typeof appDecisionSchema>;
