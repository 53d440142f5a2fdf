import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';

import { addCalendarDays, listDates, toBusinessDate } from '../businessDate';
import type { LeavePeriod } from '../schemas/leaveBlock';
import type { Shift } from '../schemas/shift';
import { isLeaveOnDate } from './rosterDays';
import { type Interval, toInterval } from './shiftTimes';

const MIDNIGHT = '00:00';

/** Returns the part of `date` that `block` covers, or the whole date when its times are null. */
export function getLeaveInterval(block: LeavePeriod, date: string, timezone: string): Interval {
  const times = { startTime: block.startTime ?? MIDNIGHT, endTime: block.endTime ?? MIDNIGHT };
  return toInterval({ date, ...times }, timezone);
}

/** Returns the first leave or unavailable block that overlaps an uncancelled `shift`. */
export function findClashingLeave<Block extends LeavePeriod>(
  shift: Shift,
  leaveBlocks: Block[],
  timezone: string,
): Block | undefined {
  if (shift.status === 'cancelled') return undefined;
  // An overnight block on the previous date can overlap `shift`.
  const dates = listDates({
    from: addCalendarDays(toBusinessDate(shift.start, timezone), -1),
    to: toBusinessDate(shift.end, timezone),
  });
  return leaveBlocks.find((block) =>
    dates
      .filter((date) => isLeaveOnDate(block, date))
      .some((date) => areIntervalsOverlapping(shift, getLeaveInterval(block, date, timezone))),
  );
}

/** Returns the first rostered shift that overlaps `interval`. Back-to-back shifts do not. */
export function findClashingShift(interval: Interval, shifts: Shift[]): Shift | undefined {
  return shifts.find(
    (shift) => shift.status === 'rostered' && areIntervalsOverlapping(interval, shift),
  );
}

/** Whether two periods share a date on which their times overlap. */
export function areLeavePeriodsOverlapping(left: LeavePeriod, right: LeavePeriod): boolean {
  if (left.end < right.start || right.end < left.start) return false;
  // The times repeat on every date, so comparing one date in UTC is sufficient.
  return areIntervalsOverlapping(
    getLeaveInterval(left, left.start, 'UTC'),
    getLeaveInterval(right, left.start, 'UTC'),
  );
}
