import { toBusinessDate } from '../businessDate';
import { isLeaveOnDate } from '../roster/rosterDays';
import { getLeaveInterval } from '../roster/shiftClashes';
import type { Interval } from '../roster/shiftTimes';
import type { LeavePeriod } from '../schemas/leaveBlock';

/** Whether one of `leavePeriods` covers the whole date on which `shift` starts, or all of `shift`. */
export function isCoveredByLeave(
  shift: Interval,
  leavePeriods: LeavePeriod[],
  timezone: string,
): boolean {
  return leavePeriods.some((leave) => {
    const date = toBusinessDate(shift.start, timezone);
    if (!isLeaveOnDate(leave, date)) return false;
    const { start, end } = getLeaveInterval(leave, date, timezone);
    return leave.startTime === null || (start <= shift.start && shift.end <= end);
  });
}
