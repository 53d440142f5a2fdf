import { addHours } from 'date-fns/addHours';
import { minBy } from 'es-toolkit/array';

import type { Shift } from '../schemas/shift';

const MAX_HOURS_BEFORE_SHIFT = 2;

type ShiftTimes = Pick<Shift, 'start' | 'end' | 'status'>;

/** Returns the rostered shift that contains `instant`, or else the next rostered shift. */
export function findNextShift<Candidate extends ShiftTimes>(
  shifts: Candidate[],
  instant: string,
): Candidate | undefined {
  const unfinishedShifts = shifts.filter(
    (shift) => shift.status === 'rostered' && shift.end > instant,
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
