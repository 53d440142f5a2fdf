import { millisecondsInDay } from 'date-fns/constants';

import { addCalendarDays, type DateRange, toBusinessDate } from '../businessDate';
import { isEmployedOn } from '../schemas/employee';
import type { LeavePeriod } from '../schemas/leaveBlock';
import type { Shift } from '../schemas/shift';
import { listLeaveDates } from './leaveDates';
import { areTimesOverlapping, type Interval, toInterval } from './shiftTimes';

const MIDNIGHT = '00:00';

/** Returns the part of `date` that `block` covers, or the whole date when its times are null. */
export function getLeaveInterval(block: LeavePeriod, date: string, timezone: string): Interval {
  const times = { startTime: block.startTime ?? MIDNIGHT, endTime: block.endTime ?? MIDNIGHT };
  return toInterval({ date, ...times }, timezone);
}

/** Returns the interval of `block` on each of its dates in `range`. */
export function listLeaveIntervals(
  block: LeavePeriod,
  range: DateRange,
  timezone: string,
): Interval[] {
  return listLeaveDates(block, range).map((date) => getLeaveInterval(block, date, timezone));
}

/** Whether `block` could overlap `shift` in any time zone. It needs no zone conversion, which is slow. */
function isLeaveNearShift(block: LeavePeriod, shift: Interval): boolean {
  return (
    Date.parse(block.start) - millisecondsInDay < Date.parse(shift.end) &&
    Date.parse(shift.start) < Date.parse(block.end) + 3 * millisecondsInDay
  );
}

/** Returns the dates whose leave can overlap `shift`. The previous date's overnight leave can. */
export function getClashDateRange(shift: Interval, timezone: string): DateRange {
  return {
    from: addCalendarDays(toBusinessDate(shift.start, timezone), -1),
    to: toBusinessDate(shift.end, timezone),
  };
}

export function listLeaveIntervalsDuringShift(
  block: LeavePeriod,
  shift: Interval,
  timezone: string,
): Interval[] {
  if (!isLeaveNearShift(block, shift)) return [];
  return listLeaveIntervals(block, getClashDateRange(shift, timezone), timezone).filter(
    (interval) => areTimesOverlapping(interval, shift),
  );
}

export function isLeaveDuringShift(block: LeavePeriod, shift: Interval, timezone: string): boolean {
  return listLeaveIntervalsDuringShift(block, shift, timezone).length > 0;
}

/** Returns the first leave or unavailable block that overlaps an uncancelled `shift`. */
export function findClashingLeave<Block extends LeavePeriod>(
  shift: Shift,
  leaveBlocks: Block[],
  timezone: string,
): Block | undefined {
  if (shift.status === 'cancelled') return undefined;
  return leaveBlocks.find((block) => isLeaveDuringShift(block, shift, timezone));
}

/** Returns the first rostered shift that overlaps `interval`. Back-to-back shifts do not. */
export function findClashingShift(interval: Interval, shifts: Shift[]): Shift | undefined {
  return shifts.find(
    (shift) => shift.status === 'rostered' && areTimesOverlapping(interval, shift),
  );
}

type RosterClash = { code: 'shift_overlap'; otherShift: Shift } | { code: 'employment_ended' };

/** Returns why the employee of a rostered `shift` cannot work it. `ownShifts` may include `shift`. */
export function findRosterClash(
  shift: Shift,
  ownShifts: Shift[],
  employee: { employmentEndDate: string | null },
  timezone: string,
): RosterClash | undefined {
  if (shift.status !== 'rostered') return undefined;
  if (employee.employmentEndDate && !isEmployedOn(employee, toBusinessDate(shift.start, timezone)))
    return { code: 'employment_ended' };
  const otherShifts = ownShifts.filter(({ id }) => id !== shift.id);
  const otherShift = findClashingShift(shift, otherShifts);
  return otherShift && { code: 'shift_overlap', otherShift };
}
