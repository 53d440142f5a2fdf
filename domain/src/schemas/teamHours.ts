import { z } from 'zod';

import { employeeNameSchema } from './employee';

/** All minutes exclude unpaid breaks. */
const hoursComparisonSchema = z.object({
  /** `rosteredMinutes` and `workedMinutes` cover the same dates: those that are finished. */
  rosteredMinutes: z.int(),
  workedMinutes: z.int(),
  /** Rostered on the dates that are not finished. */
  upcomingMinutes: z.int(),
  /** Rostered, but covered by leave, and so in none of the other figures. */
  leaveMinutes: z.int(),
  absenceCount: z.int(),
  reviewDayCount: z.int(),
});
export type HoursComparison = z.infer<typeof hoursComparisonSchema>;

export const memberHoursSchema = employeeNameSchema.extend(hoursComparisonSchema.shape);
export type MemberHours = z.infer<typeof memberHoursSchema>;
