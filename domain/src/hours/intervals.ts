import { sumBy } from 'es-toolkit/math/sumBy';

import { calculateMinutesBetween } from '../duration';
import type { Interval } from '../roster/shiftTimes';

export function sumMinutes(intervals: Interval[]): number {
  return sumBy(intervals, ({ start, end }) => calculateMinutesBetween(start, end));
}

function subtractInterval({ start, end }: Interval, removed: Interval): Interval[] {
  const partBefore = { start, end: end < removed.start ? end : removed.start };
  const partAfter = { start: start > removed.end ? start : removed.end, end };
  return [partBefore, partAfter].filter((part) => part.start < part.end);
}

/** Returns the parts of `intervals` that none of `removedIntervals` covers, in their order. */
export function subtractIntervals(intervals: Interval[], removedIntervals: Interval[]): Interval[] {
  return removedIntervals.reduce(
    (parts, removed) => parts.flatMap((part) => subtractInterval(part, removed)),
    intervals,
  );
}

/** Returns the minutes of `intervals` that fall within `bounds`. */
export function sumSharedMinutes(intervals: Interval[], bounds: Interval): number {
  return sumMinutes(intervals) - sumMinutes(subtractIntervals(intervals, [bounds]));
}
