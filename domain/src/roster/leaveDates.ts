import {
  addCalendarDays,
  type DateRange,
  DAYS_PER_WEEK,
  isDateInRange,
  listDates,
} from '../businessDate';
import type { LeavePeriod } from '../schemas/leaveBlock';
import { getWeekday } from '../weekdays';

type LeaveSchedule = Pick<LeavePeriod, 'start' | 'end' | 'weekdays'>;

export function isLeaveOnDate({ start, end, weekdays }: LeaveSchedule, date: string): boolean {
  if (!isDateInRange(date, { from: start, to: end })) return false;
  return !weekdays || weekdays.includes(getWeekday(date));
}

/** Returns the dates in `range` on which `leave` applies. */
export function listLeaveDates(
  leave: LeaveSchedule,
  range: DateRange = { from: leave.start, to: leave.end },
): string[] {
  const from = leave.start > range.from ? leave.start : range.from;
  const to = leave.end < range.to ? leave.end : range.to;
  if (to < from) return [];
  return listDates({ from, to }).filter((date) => isLeaveOnDate(leave, date));
}

/** Returns undefined when no date from `start` to `end` is one of `weekdays`. */
export function findFirstLeaveDate(leave: LeaveSchedule): string | undefined {
  const firstWeek = { from: leave.start, to: addCalendarDays(leave.start, DAYS_PER_WEEK - 1) };
  return listLeaveDates(leave, firstWeek)[0];
}

export function hasLeaveDates(leave: LeaveSchedule): boolean {
  return leave.weekdays ? findFirstLeaveDate(leave) !== undefined : leave.start <= leave.end;
}
