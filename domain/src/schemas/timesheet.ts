import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from './common';

export const TIMESHEET_STATUSES = ['open', 'closed', 'exported'] as const;

/** The reasons that block a timesheet's export. */
export const REVIEW_REASONS = [
  'pending_correction',
  'clock_skew',
  'correction_overlap',
  'long_work_period',
  'late_clock_off',
  'long_break',
  'missing_clock_off',
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

/** The times of a shift whose status is `rostered`. */
export const rosteredShiftSchema = z.object({
  id: idSchema,
  start: instantSchema,
  end: instantSchema,
});
export type RosteredShift = z.infer<typeof rosteredShiftSchema>;

const workPeriodSchema = z.object({
  /** Null for a work period that comes from a correction. */
  shiftOnEventId: idSchema.nullable(),
  shiftId: idSchema.nullable(),
  start: instantSchema,
  /** Null while the work period is open. */
  end: instantSchema.nullable(),
  /** Ended breaks only. The default break belongs to the date, not to a work period. */
  breakMinutes: z.int(),
});
export type WorkPeriod = z.infer<typeof workPeriodSchema>;

const timesheetTotalsSchema = z.object({
  workedMinutes: z.int(),
  breakMinutes: z.int(),
  isDefaultBreak: z.boolean(),
  status: z.enum(TIMESHEET_STATUSES),
  /** The work periods that count, after corrections. */
  workPeriods: z.array(workPeriodSchema),
  /** Never holds `missing_clock_off`, which applies from `clockOffOverdueAt`. */
  reviewReasons: z.array(z.enum(REVIEW_REASONS)),
  /** When the open work period's `shift_off` becomes overdue. Null for a closed timesheet. */
  clockOffOverdueAt: instantSchema.nullable(),
});
export type TimesheetTotals = z.infer<typeof timesheetTotalsSchema>;

export const timesheetSchema = timesheetTotalsSchema.extend({
  id: idSchema,
  employeeId: idSchema,
  date: dateSchema,
  needsReview: z.boolean(),
});
export type Timesheet = z.infer<typeof timesheetSchema>;
