import { z } from 'zod';

import { clockEventSchema } from './clockEvent';
import {
  dateSchema,
  externalIdSchema,
  idSchema,
  instantSchema,
  MAX_PUBLISH_ROW_COUNT,
  textSchema,
} from './common';
import { detailChangeSchema } from './detailChange';
import { leaveEndingSchema } from './leaveEnding';
import { leaveRequestSchema } from './leaveRequest';
import { shiftDetailsSchema, shiftSchema } from './shift';
import { clashingLeaveSchema, shiftRequestSchema } from './shiftRequest';

/** Identifies the employee of a record that goes to the desktop system. */
export const employeeReferenceSchema = z.object({
  employeeExternalId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
});
export type EmployeeReference = z.infer<typeof employeeReferenceSchema>;

const exportedClockEventSchema = clockEventSchema
  .omit({
    syncState: true,
    rejectionReason: true,
    deviceId: true,
    reviewedAt: true,
    maxPaidBreakMinutes: true,
  })
  .extend(employeeReferenceSchema.shape);
export type ExportedClockEvent = z.infer<typeof exportedClockEventSchema>;

const exportedWorkPeriodSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  /** Includes this work period's share of the default break. */
  breakMinutes: z.int(),
  /** The clocked unpaid breaks. A default or corrected break has no times. */
  breaks: z.array(z.object({ start: instantSchema, end: instantSchema })).default([]),
  /** Null, like `location`, for work outside a rostered shift. */
  role: z.string().nullable(),
  location: z.string().nullable(),
});
export type ExportedWorkPeriod = z.infer<typeof exportedWorkPeriodSchema>;

export const exportedTimesheetSchema = employeeReferenceSchema.extend({
  id: idSchema,
  /** Identifies the employee across a change of number. A batch that release 1 stored lacks it. */
  ledgerKey: z.string().optional(),
  payGroup: z.string().nullable().default(null),
  date: dateSchema,
  /** 1 for the first export. */
  revision: z.int(),
  workedMinutes: z.int(),
  breakMinutes: z.int(),
  isDefaultBreak: z.boolean(),
  /** The change in `workedMinutes` since the previous revision. */
  deltaMinutes: z.int(),
  /** When a correction of the date was last approved. */
  correctedAt: instantSchema.nullable().default(null),
  workPeriods: z.array(exportedWorkPeriodSchema),
});
export type ExportedTimesheet = z.infer<typeof exportedTimesheetSchema>;

const exportedDetailChangeSchema = detailChangeSchema.extend(employeeReferenceSchema.shape);
export type ExportedDetailChange = z.infer<typeof exportedDetailChangeSchema>;

export const exportedShiftRequestSchema = shiftRequestSchema.extend({
  ...employeeReferenceSchema.shape,
  /** `shiftId`, for a shift that was published without an `externalId`. */
  shiftExternalId: z.string(),
  shift: shiftDetailsSchema.omit({ notes: true }),
  /** The employee who offered the shift for cover. Null for an unfilled shift. */
  coveredEmployee: employeeReferenceSchema.nullable(),
  /** Whether the requester has the shift. It can be cancelled or reassigned after approval. */
  isShiftAssigned: z.boolean().optional(),
  clashingLeave: z.array(clashingLeaveSchema).optional(),
});
export type ExportedShiftRequest = z.infer<typeof exportedShiftRequestSchema>;

const exportedLeaveRequestSchema = leaveRequestSchema.extend({
  ...employeeReferenceSchema.shape,
  /** The employee's rostered shifts during a pending request. */
  clashingShifts: z.array(shiftDetailsSchema.omit({ notes: true })).optional(),
});
export type ExportedLeaveRequest = z.infer<typeof exportedLeaveRequestSchema>;

export const exportedLeaveEndingSchema = leaveEndingSchema.extend(employeeReferenceSchema.shape);
export type ExportedLeaveEnding = z.infer<typeof exportedLeaveEndingSchema>;

const exportedPostedShiftSchema = shiftDetailsSchema.extend({
  id: idSchema,
  employeeExternalId: z.string().nullable(),
  status: shiftSchema.shape.status,
});
export type ExportedPostedShift = z.infer<typeof exportedPostedShiftSchema>;

/** One list for each kind of request that the desktop system decides. */
export const exportedRequestsSchema = z.object({
  detailChanges: z.array(exportedDetailChangeSchema),
  shiftRequests: z.array(exportedShiftRequestSchema),
  leaveRequests: z.array(exportedLeaveRequestSchema),
});
export type ExportedRequests = z.infer<typeof exportedRequestsSchema>;
export type RequestListName = keyof ExportedRequests;
export const REQUEST_LIST_NAMES = exportedRequestsSchema.keyof().options;

export const requestLookupSchema = z.object({ ids: z.array(idSchema).max(MAX_PUBLISH_ROW_COUNT) });

export const exportBatchSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  /** Whether a list reached its size limit, so that records may be waiting for the next batch. */
  hasMore: z.boolean(),
  /** Null unless the batch was requested with a `payPeriodStart`. */
  payPeriod: z.object({ from: dateSchema, to: dateSchema }).nullable().default(null),
  clockEvents: z.array(exportedClockEventSchema),
  timesheets: z.array(exportedTimesheetSchema),
  ...exportedRequestsSchema.shape,
  postedShifts: z.array(exportedPostedShiftSchema),
  leaveEndings: z.array(exportedLeaveEndingSchema).default([]),
});
export type ExportBatch = z.infer<typeof exportBatchSchema>;

/** A receiver of batches. `name` is shown to the user of any other receiver. */
export const exportConsumerSchema = z.object({
  id: externalIdSchema,
  name: textSchema.min(1).max(1000),
});
export type ExportConsumer = z.infer<typeof exportConsumerSchema>;

export const consumerReplacementSchema = z.object({
  previousConsumer: exportConsumerSchema.nullable(),
  unacknowledgedBatchId: idSchema.nullable(),
});
export type ConsumerReplacement = z.infer<typeof consumerReplacementSchema>;

export const exportOptionsSchema = z.object({
  timesheetEndDate: dateSchema.nullish(),
  payPeriodStart: dateSchema.optional(),
  /** From a preview. No batch is made unless its timesheets have this hash. */
  timesheetsHash: z.hash('sha256').optional(),
  consumer: exportConsumerSchema.optional(),
});
export type ExportOptions = z.infer<typeof exportOptionsSchema>;
