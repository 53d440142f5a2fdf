import { addHours } from 'date-fns/addHours';
import { minBy } from 'es-toolkit/array';

import type { Shift } from '../schemas/shift';

const EARLY_PRESS_HOURS = 2;

type ShiftTimes = Pick<Shift, 'start' | 'end' | 'status'>;

/** Returns the rostered shift that is under way at `instant`, or else the next one to start. */
export function findNextShift<Candidate extends ShiftTimes>(
  shifts: Candidate[],
  instant: string,
): Candidate | undefined {
  const unfinishedShifts = shifts.filter(
    (shift) => shift.status === 'rostered' && shift.end > instant,
  );
  return minBy(unfinishedShifts, (shift) => Date.parse(shift.start));
}

/** Returns the rostered shift that contains `pressedAt`, or else one that starts within 2 hours. */
export function findShiftForPress<Candidate extends ShiftTimes>(
  shifts: Candidate[],
  pressedAt: string,
): Candidate | undefined {
  const shift = findNextShift(shifts, pressedAt);
  const latestStart = addHours(pressedAt, EARLY_PRESS_HOURS).toISOString();
  return shift && shift.start <= latestStart ? shift : undefined;
}
