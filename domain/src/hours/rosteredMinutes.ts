import { sumBy } from 'es-toolkit/math';

import { type DateRange, toInstantRange } from '../businessDate';
import type { Shift } from '../schemas/shift';
import { calculateElapsedMinutes } from './workPeriod';

/** Adds up the rostered shifts that start on a business date in `range`. */
export function sumRosteredMinutes(shifts: Shift[], range: DateRange, timezone: string): number {
  const { start, end } = toInstantRange(range, timezone);
  const rosteredShifts = shifts.filter(
    (shift) => shift.status === 'rostered' && start <= shift.start && shift.start < end,
  );
  return sumBy(rosteredShifts, calculateElapsedMinutes);
}
