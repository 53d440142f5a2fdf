import { addMinutes } from 'date-fns/addMinutes';
import { compact } from 'es-toolkit/array/compact';

import { calculateMinutesBetween, truncateToMinute } from '../duration';
import type { Interval } from '../roster/shiftTimes';
import type { ReviewReason } from '../schemas/timesheet';
import { subtractIntervals, sumMinutes, sumSharedMinutes } from './intervals';
import type { HoursPolicy } from './policy';
import { type ClockedWorkPeriod, findOpenBreakStart, hasOverlap } from './workPeriod';

const MAX_GAP_WORK_MINUTES = 60;
const MAX_BREAK_MINUTES = 120;
const MAX_FINAL_BREAK_MINUTES = 60;
const FINAL_BREAK_TOLERANCE_MINUTES = 5;
/** A gap of this length or more separates two working days, so it is never a rostered break. */
export const MIN_REST_MINUTES = 12 * 60;
const MAX_INSTANT = '9999-12-31T00:00:00.000Z';

/** What a work period is compared with. */
export interface RosterRules {
  /** The employee's rostered shifts, as the roster is now. */
  shifts: Interval[];
  policy: HoursPolicy;
}

interface RosterComparison {
  isRostered: boolean;
  /** The minutes of work outside every overlapped shift. */
  outsideMinutes: number;
  isGapWorked: boolean;
}

/** Lists the intervals between `shifts` that none of them covers. */
function listGaps(shifts: Interval[]): Interval[] {
  const [start] = shifts.map((shift) => shift.start).sort();
  return start ? subtractIntervals([{ start, end: MAX_INSTANT }], shifts).slice(0, -1) : [];
}

function listRosteredBreaks(shifts: Interval[]): Interval[] {
  return listGaps(shifts).filter((gap) => sumMinutes([gap]) < MIN_REST_MINUTES);
}

function listOverlappedShifts(interval: Interval, shifts: Interval[]): Interval[] {
  return shifts.filter((shift) => hasOverlap(shift, interval));
}

function compareWithRoster(
  { start, breaks }: ClockedWorkPeriod,
  end: string,
  shifts: Interval[],
): RosterComparison {
  const overlappedShifts = listOverlappedShifts({ start, end }, shifts);
  const unpaidBreaks = breaks.filter(({ isPaid }) => !isPaid);
  const workedIntervals = subtractIntervals([{ start, end }], unpaidBreaks);
  return {
    isRostered: overlappedShifts.length > 0,
    outsideMinutes: sumMinutes(subtractIntervals(workedIntervals, overlappedShifts)),
    isGapWorked: listGaps(overlappedShifts).some(
      (gap) => sumSharedMinutes(workedIntervals, gap) > MAX_GAP_WORK_MINUTES,
    ),
  };
}

function findExcessWork(
  workPeriod: ClockedWorkPeriod,
  end: string,
  { shifts, policy }: RosterRules,
): ReviewReason | null {
  const { isRostered, outsideMinutes, isGapWorked } = compareWithRoster(workPeriod, end, shifts);
  if (isGapWorked) return 'roster_gap_worked';
  if (isRostered) return outsideMinutes > policy.maxMinutesOutsideRoster ? 'outside_roster' : null;
  const elapsedMinutes = calculateMinutesBetween(workPeriod.start, end);
  return elapsedMinutes > policy.maxUnrosteredMinutes ? 'long_work_period' : null;
}

function isLongBreak(clockedBreak: Interval, maxMinutes: number, shifts: Interval[]): boolean {
  return sumMinutes(subtractIntervals([clockedBreak], listRosteredBreaks(shifts))) > maxMinutes;
}

/** Lists why a `workPeriod` that ended at `end` looks like a missed press. */
export function listMissedPressReasons(
  workPeriod: ClockedWorkPeriod,
  end: string,
  rules: RosterRules,
): ReviewReason[] {
  const overlappedShifts = listOverlappedShifts({ start: workPeriod.start, end }, rules.shifts);
  const hasLongBreak = workPeriod.breaks.some((clockedBreak) =>
    calculateMinutesBetween(clockedBreak.end, end) <= FINAL_BREAK_TOLERANCE_MINUTES
      ? sumMinutes([clockedBreak]) > MAX_FINAL_BREAK_MINUTES
      : isLongBreak(clockedBreak, MAX_BREAK_MINUTES, overlappedShifts),
  );
  return compact([findExcessWork(workPeriod, end, rules), hasLongBreak ? 'long_break' : null]);
}

/** Returns the press that `openWorkPeriod` seems to lack at `now`, or null. */
export function findMissedPress(
  openWorkPeriod: ClockedWorkPeriod,
  now: Date,
  rules: RosterRules,
): 'shift_off' | 'break_off' | null {
  const end = now.toISOString();
  const breakStart = findOpenBreakStart(openWorkPeriod);
  const isOverdue = calculateClockOffOverdueAt(openWorkPeriod, rules) <= end;
  if (isOverdue || findExcessWork(openWorkPeriod, breakStart ?? end, rules)) return 'shift_off';

  const { shifts } = rules;
  const hasLongBreak =
    openWorkPeriod.breaks.some((ended) => isLongBreak(ended, MAX_BREAK_MINUTES, shifts)) ||
    (breakStart && isLongBreak({ start: breakStart, end }, MAX_FINAL_BREAK_MINUTES, shifts));
  return hasLongBreak ? 'break_off' : null;
}

/** Returns the first minute at which unrostered work from `start` puts `workPeriod` in review. */
function calculateExcessWorkAt(
  workPeriod: ClockedWorkPeriod,
  start: string,
  { shifts, policy }: RosterRules,
): string {
  const { isRostered, outsideMinutes, isGapWorked } = compareWithRoster(workPeriod, start, shifts);
  const remainingMinutes = isGapWorked ? 0 : policy.maxMinutesOutsideRoster - outsideMinutes;
  const lastPlausibleEnd = isRostered
    ? addMinutes(start, Math.max(0, remainingMinutes))
    : addMinutes(workPeriod.start, policy.maxUnrosteredMinutes);
  return truncateToMinute(addMinutes(lastPlausibleEnd, 1).toISOString());
}

/**
 * Returns the first minute at which a clock off would put `openWorkPeriod` in review for its length.
 * That minute is never in a rostered shift, nor in a rostered break that the employee is taking.
 */
export function calculateClockOffOverdueAt(
  openWorkPeriod: ClockedWorkPeriod,
  rules: RosterRules,
): string {
  const lastEventAt = openWorkPeriod.events.at(-1)?.at ?? openWorkPeriod.start;
  const rosteredBreaks = findOpenBreakStart(openWorkPeriod)
    ? listRosteredBreaks(rules.shifts).filter(({ end }) => end > lastEventAt)
    : [];
  const breaks = [
    ...openWorkPeriod.breaks,
    ...rosteredBreaks.map((gap) => ({ ...gap, isPaid: false })),
  ];
  const unrosteredIntervals = subtractIntervals(
    [{ start: lastEventAt, end: MAX_INSTANT }],
    [...rules.shifts, ...rosteredBreaks],
  );
  for (const { start, end } of unrosteredIntervals) {
    const excessWorkAt = calculateExcessWorkAt({ ...openWorkPeriod, breaks }, start, rules);
    if (excessWorkAt < end) return excessWorkAt;
  }
  return MAX_INSTANT;
}
