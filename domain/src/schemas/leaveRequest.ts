import { z } from 'zod';

import { addCalendarDays, countDays } from '../businessDate';
import { hasLeaveDates } from '../roster/leaveDates';
import type { Weekday } from '../weekdays';
import { createLimitedTextSchema, dateSchema, idSchema, timeOfDaySchema } from './common';
import {
  leaveBlockSchema,
  type LeavePeriod,
  MAX_LEAVE_TYPE_LENGTH,
  weekdaysSchema,
} from './leaveBlock';
import { requestSchema } from './request';

const MAX_LEAVE_DAY_COUNT = 366;
const MAX_BACKDATED_DAY_COUNT = 90;
const MAX_NOTE_LENGTH = 500;

export const leaveRequestSchema = leaveBlockSchema.extend({
  ...requestSchema.shape,
  note: z.string(),
  /** Given with the decision. */
  reason: z.string().nullable(),
});
export type LeaveRequest = z.infer<typeof leaveRequestSchema>;

/** A request may start in the past, because sick leave is requested afterwards. */
export function getEarliestLeaveDate(today: string): string {
  return addCalendarDays(today, -MAX_BACKDATED_DAY_COUNT);
}

/** Returns the message for an `end` that is invalid for `start`, or null. */
export function findLeaveEndError(start: string, end: string): string | null {
  if (end < start) return 'The last day can’t be before the first day';
  const isTooLong = countDays({ from: start, to: end }) > MAX_LEAVE_DAY_COUNT;
  return isTooLong ? `Request at most ${MAX_LEAVE_DAY_COUNT} days at a time` : null;
}

/** The fields and rules that the form and the API share. */
const leaveRequestFieldsSchema = z
  .object({
    kind: leaveBlockSchema.shape.kind,
    type: createLimitedTextSchema(MAX_LEAVE_TYPE_LENGTH),
    start: dateSchema,
    end: dateSchema,
    startTime: timeOfDaySchema.nullable().default(null),
    endTime: timeOfDaySchema.nullable().default(null),
    weekdays: weekdaysSchema.nullable().default(null),
    note: createLimitedTextSchema(MAX_NOTE_LENGTH).default(''),
  })
  .superRefine(({ kind, type, start, end, startTime, endTime, weekdays }, context) => {
    const addError = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const endError = findLeaveEndError(start, end);
    if (endError) addError('end', endError);
    if (kind === 'leave' && type === '') addError('type', 'Say which type of leave this is');
    if (kind === 'leave' && weekdays) addError('weekdays', 'Only an unavailable time can repeat');
    if (context.issues.length === 0 && !hasLeaveDates({ start, end, weekdays }))
      addError('weekdays', 'None of these days falls between the first and last day');
    if ((startTime === null) !== (endTime === null))
      addError(startTime === null ? 'startTime' : 'endTime', 'Give both times, or neither');
    if (startTime !== null && startTime === endTime)
      addError('endTime', 'Choose two different times');
  });
export type LeaveRequestFields = z.infer<typeof leaveRequestFieldsSchema>;

/** The client generates `id`, so a retry is idempotent. */
export const newLeaveRequestSchema = leaveRequestFieldsSchema.safeExtend({ id: idSchema });
export type NewLeaveRequest = z.infer<typeof newLeaveRequestSchema>;

/** The form keeps its times and `weekdays` while `extent` or `recurrence` hides their fields. */
export interface LeaveRequestForm extends LeaveRequestFields {
  startTime: string;
  endTime: string;
  weekdays: Weekday[];
  extent: 'allDay' | 'partDay';
  recurrence: 'once' | 'weekly';
}

export function toLeavePeriod(form: LeaveRequestForm): LeavePeriod {
  const isPartDay = form.extent === 'partDay';
  return {
    start: form.start,
    end: form.end,
    startTime: isPartDay ? form.startTime : null,
    endTime: isPartDay ? form.endTime : null,
    weekdays: form.kind === 'unavailable' && form.recurrence === 'weekly' ? form.weekdays : null,
  };
}

export function createLeaveRequestFormSchema(
  today: string,
): z.ZodType<LeaveRequestFields, LeaveRequestForm> {
  return z
    .custom<LeaveRequestForm>()
    .transform((form): z.input<typeof leaveRequestFieldsSchema> => ({
      ...form,
      ...toLeavePeriod(form),
    }))
    .pipe(leaveRequestFieldsSchema)
    .refine(({ start }) => start >= getEarliestLeaveDate(today), {
      path: ['start'],
      error: `Choose a day within the last ${MAX_BACKDATED_DAY_COUNT} days, or later`,
    });
}
