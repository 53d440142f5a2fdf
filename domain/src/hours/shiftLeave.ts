import { toBusinessDate } from '../businessDate';
import { isLeaveOnDate } from '../roster/leaveDates';
import { getLeaveInterval } from '../roster/shiftClashes';
import type { Interval } from '../roster/shiftTimes';
import type { LeavePeriod } from '../schemas/leaveBlock';
import { subtractIntervals, sumMinutes } from './intervals';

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
