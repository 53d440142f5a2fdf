import { partition } from 'es-toolkit/array/partition';

import { toBusinessDate } from '../businessDate';
import { isLeaveOnDate } from '../roster/leaveDates';
import { listLeaveIntervals, listLeaveIntervalsDuringShift } from '../roster/shiftClashes';
import type { Interval } from '../roster/shiftTimes';
import type { LeavePeriod } from '../schemas/leaveBlock';
import { subtractIntervals, sumMinutes } from './intervals';

export function sumLeaveMinutes(leave: LeavePeriod, timezone: string): number {
  return sumMinutes(listLeaveIntervals(leave, { from: leave.start, to: leave.end }, timezone));
}

/** Leave for the whole date on which `shift` starts covers all of it, also past midnight. */
export function listIntervalsOutsideLeave(
  shift: Interval,
  leavePeriods: LeavePeriod[],
  timezone: string,
): Interval[] {
  if (leavePeriods.length === 0) return [shift];
  const date = toBusinessDate(shift.start, timezone);
  const [wholeDayLeave, partDayLeave] = partition(
    leavePeriods,
    (leave) => leave.startTime === null,
  );
  if (wholeDayLeave.some((leave) => isLeaveOnDate(leave, date))) return [];

  const leaveIntervals = partDayLeave.flatMap((leave) =>
    listLeaveIntervalsDuringShift(leave, shift, timezone),
  );
  return subtractIntervals([shift], leaveIntervals);
}

export function sumMinutesOutsideLeave(
  shift: Interval,
  leavePeriods: LeavePeriod[],
  timezone: string,
): number {
  return sumMinutes(listIntervalsOutsideLeave(shift, leavePeriods, timezone));
}

export function isCoveredByLeave(
  shift: Interval,
  leavePeriods: LeavePeriod[],
  timezone: string,
): boolean {
  return sumMinutesOutsideLeave(shift, leavePeriods, timezone) === 0;
}
