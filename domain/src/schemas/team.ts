import { z } from 'zod';

import { countDays } from '../businessDate';
import { clockEventSchema } from './clockEvent';
import { dateRangeQuerySchema, dateSchema, idSchema, instantSchema } from './common';
import { staffMemberSchema } from './staff';

export const LATE_THRESHOLD_MINUTES = 15;
const MAX_TEAM_RANGE_DAYS = 31;

export const teamRangeQuerySchema = dateRangeQuerySchema.refine(
  (range) => countDays(range) <= MAX_TEAM_RANGE_DAYS,
  { path: ['to'], error: `from and to must span at most ${MAX_TEAM_RANGE_DAYS} days` },
);

export const lateNotificationSettingSchema = z.object({ isEnabled: z.boolean() });
export type LateNotificationSetting = z.infer<typeof lateNotificationSettingSchema>;

/** In sort order: states that need a manager's attention come first. */
export const ATTENDANCE_STATES = [
  'not_clocked_on',
  'absent',
  'missing_clock_off',
  'on_shift',
  'on_break',
  'rostered_later',
  'finished',
  'on_leave',
  'not_worked',
] as const;
export type AttendanceState = (typeof ATTENDANCE_STATES)[number];

const teamClockEventSchema = clockEventSchema.pick({
  id: true,
  kind: true,
  at: true,
  date: true,
  lat: true,
  lng: true,
  accuracyM: true,
  workSite: true,
});
export type TeamClockEvent = z.infer<typeof teamClockEventSchema>;

const intervalSchema = z.object({ start: instantSchema, end: instantSchema });

const attendanceSchema = z.object({
  state: z.enum(ATTENDANCE_STATES),
  /** The start of the work period, break or rostered shift that `state` refers to. */
  start: instantSchema,
  /** Null while the work period is open. */
  end: instantSchema.nullable(),
  /** The date of the timesheet that `state` refers to. Before today for overnight work. */
  date: dateSchema,
  /** Today's shifts and today's ended work periods, earliest first. */
  rosteredShifts: z.array(
    intervalSchema.extend({
      role: z.string().default(''),
      location: z.string().default(''),
      /** The shift's id, if the employee is absent from it. */
      absentShiftId: idSchema.nullish(),
    }),
  ),
  finishedWorkPeriods: z.array(intervalSchema),
  /** In order: today's accepted events, and the earlier events of an open work period. */
  clockEvents: z.array(teamClockEventSchema),
});
export type Attendance = z.infer<typeof attendanceSchema>;

export const teamMemberSchema = staffMemberSchema
  .pick({ id: true, externalId: true, firstName: true, lastName: true })
  .extend(attendanceSchema.shape);
export type TeamMember = z.infer<typeof teamMemberSchema>;
