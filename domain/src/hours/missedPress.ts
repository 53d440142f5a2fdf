import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';

import { calculateMinutesBetween, truncateToMinute } from '../duration';
import type { RosteredShift, TimesheetTotals, WorkPeriod } from '../schemas/timesheet';
import type { ClockedWorkPeriod } from './workPeriod';

const MAX_WORK_PERIOD_MINUTES = 14 * 60;
const MAX_MINUTES_AFTER_SHIFT = 3 * 60;
const MAX_FINAL_BREAK_MINUTES = 60;

export type MissedPress = 'long_work_period' | 'late_clock_off' | 'long_break';

/** Returns the minutes of the break that runs until `end`, or 0 when there is none. */
function calculateFinalBreakMinutes({ events }: ClockedWorkPeriod, end: string): number {
  const breakOnIndex = events.map((event) => event.kind).lastIndexOf('break_on');
  const breakStart = events[breakOnIndex]?.at;
  const breakEnd = events[breakOnIndex + 1]?.at ?? end;
  if (!breakStart || calculateMinutesBetween(breakEnd, end) > 0) return 0;
  return calculateMinutesBetween(breakStart, end);
}

/** Returns why `workPeriod` looks like a missed press if it ends at `end`, or null when it does not. */
export function findMissedPress(
  workPeriod: ClockedWorkPeriod,
  end: string,
  shifts: RosteredShift[],
): MissedPress | null {
  const shift = shifts.find(({ id }) => id === workPeriod.shiftId);
  if (calculateMinutesBetween(workPeriod.start, end) > MAX_WORK_PERIOD_MINUTES)
    return 'long_work_period';
  if (shift && calculateMinutesBetween(shift.end, end) > MAX_MINUTES_AFTER_SHIFT)
    return 'late_clock_off';
  if (calculateFinalBreakMinutes(workPeriod, end) > MAX_FINAL_BREAK_MINUTES) return 'long_break';
  return null;
}

/** Returns the first instant at which `openWorkPeriod` is too long, or too far past its shift. */
export function calculateClockOffOverdueAt(
  openWorkPeriod: WorkPeriod,
  shifts: RosteredShift[],
): string {
  const shift = shifts.find(({ id }) => id === openWorkPeriod.shiftId);
  const lastPlausibleEnd = min([
    addMinutes(openWorkPeriod.start, MAX_WORK_PERIOD_MINUTES),
    ...(shift ? [addMinutes(shift.end, MAX_MINUTES_AFTER_SHIFT)] : []),
  ]);
  return truncateToMinute(addMinutes(lastPlausibleEnd, 1).toISOString());
}

export function isClockOffMissing(
  { clockOffOverdueAt }: Pick<TimesheetTotals, 'clockOffOverdueAt'>,
  now: Date,
): boolean {
  return clockOffOverdueAt !== null && clockOffOverdueAt <= now.toISOString();
}
