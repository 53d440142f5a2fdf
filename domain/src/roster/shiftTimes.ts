import { addCalendarDays, toInstant } from '../businessDate';
import type { Shift } from '../schemas/shift';

/** The half-open interval `[start, end)`. */
export type Interval = Pick<Shift, 'start' | 'end'>;

export function hasSameTimes(left: Interval, right: Interval): boolean {
  return left.start === right.start && left.end === right.end;
}

/** Touching ends do not overlap. */
export function areTimesOverlapping(left: Interval, right: Interval): boolean {
  return left.start < right.end && right.start < left.end;
}

/** Converts wall-clock times to instants. An `endTime` at or before `startTime` is on the next date. */
export function toInterval(
  { date, startTime, endTime }: { date: string; startTime: string; endTime: string },
  timezone: string,
): Interval {
  const endDate = endTime <= startTime ? addCalendarDays(date, 1) : date;
  return {
    start: toInstant(date, startTime, timezone),
    end: toInstant(endDate, endTime, timezone),
  };
}

/** Whether `shift` can be requested at `now`: it is unfilled or offered, and its deadline is later. */
export function isShiftOpen(
  shift: Pick<Shift, 'start' | 'end' | 'status' | 'isOfferedForCover' | 'isCoverNeeded'>,
  now: Date,
): boolean {
  const isUnfilled = shift.status === 'available' || shift.status === 'requested';
  const deadline = shift.isCoverNeeded ? shift.end : shift.start;
  return (isUnfilled || shift.isOfferedForCover === true) && deadline > now.toISOString();
}
