import { z } from 'zod';

import { dateRangeSchema, dateSchema, textSchema } from './common';
import { employeeNameSchema } from './employee';
import { leaveDetailsSchema } from './leaveBlock';
import { MAX_SHIFT_LABEL_LENGTH, shiftSchema } from './shift';
import { teamRangeQuerySchema } from './team';

export const teamShiftQuerySchema = teamRangeQuerySchema.safeExtend({
  location: textSchema.min(1).max(MAX_SHIFT_LABEL_LENGTH).optional(),
});
export type TeamShiftQuery = z.infer<typeof teamShiftQuerySchema>;

export const teamRosterQuerySchema = teamShiftQuerySchema.safeExtend({
  /** `start` orders by each person's first shift, and lists those who have only leave last. */
  order: z.enum(['name', 'start']).default('name'),
});
export type TeamRosterQuery = z.infer<typeof teamRosterQuerySchema>;

const teamShiftSchema = shiftSchema.pick({
  id: true,
  start: true,
  end: true,
  role: true,
  location: true,
});
export type TeamShift = z.infer<typeof teamShiftSchema>;

export const uncoveredShiftSchema = teamShiftSchema.extend({
  /** Null for an unfilled shift. */
  absentEmployee: employeeNameSchema.nullable(),
});
export type UncoveredShift = z.infer<typeof uncoveredShiftSchema>;

export const rosterMemberSchema = employeeNameSchema.extend({
  /** False for someone who only works a shift at the caller's location. Their other lists are empty. */
  isInScope: z.boolean(),
  /** Null unless `isInScope`. */
  employmentEndDate: dateSchema.nullable(),
  locations: z.array(z.string()),
  /** Earliest first. */
  shifts: z.array(teamShiftSchema.extend({ isAbsent: z.boolean() })),
  leaveBlocks: z.array(leaveDetailsSchema),
});
export type RosterMember = z.infer<typeof rosterMemberSchema>;

export const teamRosterOverviewSchema = z.object({
  /** The locations of the shifts of this week and the next. */
  locations: z.array(z.string()),
  /** The dates of those weeks that a phone keeps downloaded. Null if even today has too many shifts. */
  offlineRange: dateRangeSchema.nullable(),
});
export type TeamRosterOverview = z.infer<typeof teamRosterOverviewSchema>;
