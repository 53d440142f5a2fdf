import { addHours } from 'date-fns/addHours';
import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';

import { isSameOrAdjacentDate, toBusinessDate } from '../businessDate';
import type { Interval } from '../roster/shiftTimes';
import type { Shift } from '../schemas/shift';
import type { WorkPeriod } from '../schemas/timesheet';
import { sumSharedMinutes } from './intervals';
import { type ClockedWorkPeriod, hasOverlap, isOpen } from './workPeriod';

export const MAX_HOURS_BEFORE_SHIFT = 2;

/** A shift without `status` is rostered. */
type ShiftTimes = Interval & Partial<Pick<Shift, 'status'>>;

/** Returns the rostered shift that contains `instant`, or else the next rostered shift. */
export function findNextShift<Candidate extends ShiftTimes>(
  shifts: Candidate[],
  instant: string,
): Candidate | undefined {
  const unfinishedShifts = shifts.filter(
    ({ status = 'rostered', end }) => status === 'rostered' && end > instant,
  );
  return minBy(unfinishedShifts, (shift) => Date.parse(shift.start));
}

/** Returns the rostered shift that contains `eventAt`, or else one that starts within 2 hours. */
export function findShiftForClockEvent<Candidate extends ShiftTimes>(
  shifts: Candidate[],
  eventAt: string,
): Candidate | undefined {
  const shift = findNextShift(shifts, eventAt);
  const latestStart = addHours(eventAt, MAX_HOURS_BEFORE_SHIFT).toISOString();
  return shift && shift.start <= latestStart ? shift : undefined;
}

/** Returns the business date of a work period that begins at `start`: its shift's, or else its own. */
export function getWorkPeriodDate(start: string, shifts: ShiftTimes[], timezone: string): string {
  const startDate = toBusinessDate(start, timezone);
  const shiftDate = toBusinessDate(findShiftForClockEvent(shifts, start)?.start ?? start, timezone);
  return isSameOrAdjacentDate(shiftDate, startDate) ? shiftDate : startDate;
}

/** Returns the shift that gives a work period its role and location: the one it overlaps most. */
export function findMatchingShift<Candidate extends Interval>(
  { start, end }: Pick<WorkPeriod, 'start' | 'end'>,
  rosteredShifts: Candidate[],
): Candidate | undefined {
  if (end === null) return findShiftForClockEvent(rosteredShifts, start);
  const overlappedShifts = rosteredShifts.filter((shift) => hasOverlap(shift, { start, end }));
  return maxBy(overlappedShifts, (shift) => sumSharedMinutes([{ start, end }], shift));
}

/** Lists the shifts that one of `workPeriods` was clocked on for, or has reached by `now`. */
export function listStartedShifts<Candidate extends ShiftTimes>(
  workPeriods: ClockedWorkPeriod[],
  shifts: Candidate[],
  now: Date,
): Candidate[] {
  return workPeriods.flatMap((workPeriod) => {
    const { start } = workPeriod;
    const end = isOpen(workPeriod) ? now.toISOString() : start;
    const clockedOnShift = findShiftForClockEvent(shifts, start);
    return shifts.filter(
      (shift) => shift === clockedOnShift || (start < shift.start && shift.start <= end),
    );
  });
}

export function isContinuedBy(shift: Interval, nextShift: Interval): boolean {
  return shift.start < nextShift.start && nextShift.start <= shift.end && shift.end < nextShift.end;
}

function findLastConsecutiveShift<Candidate extends Interval>(
  shift: Candidate,
  shifts: Candidate[],
): Candidate {
  const nextShift = shifts.find((candidate) => isContinuedBy(shift, candidate));
  return nextShift ? findLastConsecutiveShift(nextShift, shifts) : shift;
}

/** Returns the shift at whose end the employee is due to clock off from `openWorkPeriod`. */
export function findFinalShift<Candidate extends Interval>(
  { start, events }: ClockedWorkPeriod,
  rosteredShifts: Candidate[],
  now: Date,
): Candidate | undefined {
  const shift =
    findShiftForClockEvent(rosteredShifts, events.at(-1)?.at ?? start) ??
    findMatchingShift({ start, end: now.toISOString() }, rosteredShifts);
  return shift && findLastConsecutiveShift(shift, rosteredShifts);
}
