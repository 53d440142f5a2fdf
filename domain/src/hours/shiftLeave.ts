import { toBusinessDate } from '../businessDate';
import { isLeaveOnDate } from '../roster/leaveDates';
import { getLeaveInterval, listLeaveIntervals } from '../roster/shiftClashes';
import type { Interval } from '../roster/shiftTimes';
import type { LeavePeriod } from '../schemas/leaveBlock';
import { subtractIntervals, sumMinutes } from './intervals';

export function sumLeaveMinutes(leave: LeavePeriod, timezone: string): number {
  return sumMinutes(listLeaveIntervals(leave, { from: leave.start, to: leave.end }, timezone));
}

/** Leave for the whole date on which `shift` starts covers all of it, also past midnight. */
export function sumMinutesOutsideLeave(
  shift: Interval,
  leavePeriods: LeavePeriod[],
  timezone: string,
): number {
  const date = toBusinessDate(shift.start, timezone);
  const leaveIntervals = leavePeriods
    .filter((leave) => isLeaveOnDate(leave, date))
    .map((leave) => (leave.startTime === null ? shift : getLeaveInterval(leave, date, timezone)));
  return sumMinutes(subtractIntervals([shift], leaveIntervals));
}

export function isCoveredByLeave(
  shift: Interval,
  leavePeriods: LeavePeriod[],
  timezone: string,
): boolean {
  return sumMinutesOutsideLeave(shift, leavePeriods, timezone) === 0;
}
