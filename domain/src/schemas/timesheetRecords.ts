import { z } from 'zod';

import { clockEventSchema } from './clockEvent';
import { dateRangeSchema, idSchema } from './common';
import { correctionSchema } from './correction';
import { rosteredShiftSchema, timesheetSchema } from './timesheet';

export const timesheetRecordsQuerySchema = dateRangeSchema.safeExtend({
  employeeId: idSchema.optional(),
});
export type TimesheetRecordsQuery = z.infer<typeof timesheetRecordsQuerySchema>;

/** Each list also covers the date on each side of the requested range. */
export const timesheetRecordsSchema = z.object({
  clockEvents: z.array(clockEventSchema),
  corrections: z.array(correctionSchema),
  shifts: z.array(rosteredShiftSchema),
  timesheets: z.array(timesheetSchema),
});
export type TimesheetRecordsResponse = z.infer<typeof timesheetRecordsSchema>;
