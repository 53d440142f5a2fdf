import { z } from 'zod';

import { dateSchema } from './common';
import { employeeReferenceSchema } from './exportBatch';
import { reviewItemSchema } from './review';

const exceptionReasonSchema = z.enum([
  'open',
  ...reviewItemSchema.shape.reasons.element.options,
  'not_clocked',
  'partly_clocked',
  'on_leave',
  'absent',
  'unrostered',
  'number_reused',
]);
export type ExceptionReason = z.infer<typeof exceptionReasonSchema>;

/** One employee's date whose hours payroll would miss, or should check. */
export const timesheetExceptionSchema = employeeReferenceSchema.extend({
  date: dateSchema,
  reasons: z.array(exceptionReasonSchema),
  /** Whether exports exclude the date's timesheet until `reasons` are resolved. */
  isHeldBack: z.boolean(),
});
export type TimesheetException = z.infer<typeof timesheetExceptionSchema>;
