import { groupBy } from 'es-toolkit/array/groupBy';

import { type DateRange, listDates, toBusinessDate, toInstantRange } from '../businessDate';
import { sumMinutes } from '../hours/intervals';
import { listIntervalsOutsideLeave } from '../hours/shiftLeave';
import type { LeaveBlock } from '../schemas/leaveBlock';
import type { LeaveRequest } from '../schemas/leaveRequest';
import type { Shift } from '../schemas/shift';
import { findFirstLeaveDate, isLeaveOnDate } from './leaveDates';
import type { Interval } from './shiftTimes';

export interface Roster {
  shifts: Shift[];
  leaveBlocks: LeaveBlock[];
}

export interface RosterDay extends Roster {
  date: string;
}

/** Returns every date of `range`. A shift is on its start date only, and leave on each of its dates. */
export function buildRosterDays(roster: Roster, range: DateRange, timezone: string): RosterDay[] {
  const shiftsByDate = groupBy(roster.shifts, (shift) => toBusinessDate(shift.start, timezone));
  return listDates(range).map((date) => ({
    date,
    shifts: shiftsByDate[date] ?? [],
    leaveBlocks: roster.leaveBlocks.filter((block) => isLeaveOnDate(block, date)),
  }));
}

/**
 * A pending request is shown on each of its dates, and a declined request only on the first. An approved
 * request is shown as a leave block instead.
 */
export function isRequestShownOnDate(request: LeaveRequest, date: string): boolean {
  if (request.status === 'pending') return isLeaveOnDate(request, date);
  return request.status === 'declined' && findFirstLeaveDate(request) === date;
}

/** Lists the parts of the rostered shifts that no leave covers. An unavailable time is not leave. */
export function listRosteredIntervals(roster: Roster, timezone: string): Interval[] {
  const leavePeriods = roster.leaveBlocks.filter((block) => block.kind === 'leave');
  return roster.shifts
    .filter((shift) => shift.status === 'rostered')
    .flatMap((shift) => listIntervalsOutsideLeave(shift, leavePeriods, timezone));
}

/** Sums the minutes outside leave of the rostered shifts that start in `range` and have no absence. */
export function sumRosteredMinutes(roster: Roster, range: DateRange, timezone: string): number {
  const { start, end } = toInstantRange(range, timezone);
  const shifts = roster.shifts.filter(
    (shift) => !shift.isCoverNeeded && start <= shift.start && shift.start < end,
  );
  return sumMinutes(listRosteredIntervals({ ...roster, shifts }, timezone));
}
