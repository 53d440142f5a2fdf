import { z } from 'zod';

import { dateSchema, idSchema, instantSchema } from './common';

export const TIMESHEET_STATUSES = ['open', 'closed', 'exported'] as const;

const workPeriodSchema = z.object({
  shiftOnEventId: idSchema,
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
  workPeriods: z.array(workPeriodSchema),
});
export type TimesheetTotals = z.infer<typeof timesheetTotalsSchema>;

export const timesheetSchema = timesheetTotalsSchema.extend({
  id: idSchema,
  employeeId: idSchema,
  date: dateSchema,
});
export type Timesheet = z.infer<typeof timesheetSchema>;
