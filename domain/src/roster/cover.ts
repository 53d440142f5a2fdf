import { orderBy } from 'es-toolkit/array/orderBy';

import { toWallClock } from '../businessDate';
import { truncateToMinute } from '../duration';
import type { CoverCandidate } from '../schemas/cover';
import type { LeavePeriod } from '../schemas/leaveBlock';
import type { Shift } from '../schemas/shift';
import { areTimesOverlapping, type Interval, toInterval } from './shiftTimes';

/** Whether `shift` has not ended and nobody is working it: it is unfilled, or its employee is absent. */
export function isShiftUncovered(
  { status, isCoverNeeded = false, end }: Pick<Shift, 'status' | 'isCoverNeeded' | 'end'>,
  now: Date,
): boolean {
  if (status === 'cancelled' || end <= now.toISOString()) return false;
  return status !== 'rostered' || isCoverNeeded;
}

/** Returns the part of `shift` after the last of `workPeriods` in it. An open one ends at `now`. */
export function getUnworkedInterval(
  shift: Interval,
  workPeriods: { start: string; end: string | null }[],
  now: Date,
): Interval {
  const lastWorkedAt = workPeriods
    .map(({ start, end }) => ({ start, end: truncateToMinute(end ?? now.toISOString()) }))
    .filter((workPeriod) => areTimesOverlapping(workPeriod, shift))
    .map(({ end }) => end)
    .sort()
    .at(-1);
  return { start: lastWorkedAt ?? shift.start, end: shift.end };
}

/** Returns the leave that covers `interval`: its times, or whole days if it lasts a day or more. */
export function toCoveringLeavePeriod(
  interval: Interval,
  timezone: string,
): Pick<LeavePeriod, 'start' | 'end' | 'startTime' | 'endTime'> {
  const start = toWallClock(interval.start, timezone);
  const end = toWallClock(interval.end, timezone);
  const times = { startTime: start.time, endTime: end.time };
  const partDayEnd = toInterval({ date: start.date, ...times }, timezone).end;
  const isPartDay = start.time !== end.time && toWallClock(partDayEnd, timezone).date === end.date;
  return isPartDay
    ? { start: start.date, end: start.date, ...times }
    : { start: start.date, end: end.date, startTime: null, endTime: null };
}

/** Orders by who has asked for the shift, has no leave pending, knows the role, and has fewest hours. */
export function rankCandidates(candidates: CoverCandidate[]): CoverCandidate[] {
  return orderBy(
    candidates,
    ['hasPendingRequest', 'hasPendingLeave', 'hasWorkedRole', 'weekMinutes', 'firstName', 'id'],
    ['desc', 'asc', 'desc', 'asc'],
  );
}
