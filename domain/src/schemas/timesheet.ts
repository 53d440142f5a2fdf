import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from './common';

export const TIMESHEET_STATUSES = ['open', 'closed', 'exported'] as const;

/** The reasons that come from a comparison with the roster and the settings, which can change. */
export const MISSED_PRESS_REASONS = [
  'outside_roster',
  'roster_gap_worked',
  'long_work_period',
  'long_break',
  'short_break',
] as const;

/** The reasons that block a timesheet's export. */
export const REVIEW_REASONS = [
  'pending_correction',
  'clock_skew',
  'correction_overlap',
  ...MISSED_PRESS_REASONS,
  'missing_clock_off',
] as const;
export type ReviewReason = (typeof REVIEW_REASONS)[number];

/** The times of a shift whose status is `rostered`. */
export const rosteredShiftSchema = z.object({
  id: idSchema,
  start: instantSchema,
  end: instantSchema,
  /** Whether leave covers the shift. Set only by `GET /timesheets/rostered-shifts`. */
  isOnLeave: z.boolean().optional(),
  /** Whether an absence is recorded for the shift. */
  isAbsent: z.boolean().optional(),
});
export type RosteredShift = z.infer<typeof rosteredShiftSchema>;

const clockedBreakSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  isPaid: z.boolean(),
});
export type ClockedBreak = z.infer<typeof clockedBreakSchema>;

const workPeriodSchema = z.object({
  /** Null for a work period that comes from a correction. */
  shiftOnEventId: idSchema.nullable(),
  /** The rostered shift that the work period overlaps most. */
  shiftId: idSchema.nullable(),
  start: instantSchema,
  /** Null until a clock off is pressed. */
  end: instantSchema.nullable(),
  /** Ended unpaid breaks only. The default break belongs to the date, not to a work period. */
  breakMinutes: z.int(),
  /** The ended clocked breaks. Undefined for a corrected work period, or one that 1.0.0 exported. */
  breaks: z.array(clockedBreakSchema).optional(),
});
export type WorkPeriod = z.infer<typeof workPeriodSchema>;

const timesheetTotalsSchema = z.object({
  workedMinutes: z.int(),
  breakMinutes: z.int(),
  isDefaultBreak: z.boolean(),
  status: z.enum(TIMESHEET_STATUSES),
  /** The work periods that count, after corrections. */
  workPeriods: z.array(workPeriodSchema),
  /** Omits an open work period's `missing_clock_off`, which applies from `clockOffOverdueAt`. */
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
