import { minBy } from 'es-toolkit/array/minBy';

import {
  addCalendarDays,
  listDates,
  listInstants,
  toBusinessDate,
  toInstant,
} from '../businessDate';
import { calculateMinutesBetween } from '../duration';
import type { Interval } from '../roster/shiftTimes';
import { includeAdjacentDates } from './correction';

const MAX_START_OFFSET_MINUTES = 6 * 60;
const MAX_END_OFFSET_MINUTES = 2 * 60;

/** A work period as a form holds it. `start` and `end` are `HH:mm`. */
export interface EnteredTimes {
  start: string;
  end: string;
  /** The instants that the form started with. Undefined for an added work period. */
  suggested?: Interval;
}

/** Returns the instant with local `time` that is nearest to `anchor`, within `maxOffsetMinutes`. */
function findInstantNear(
  time: string,
  anchor: string | undefined,
  maxOffsetMinutes: number,
  timezone: string,
): string | undefined {
  if (!anchor) return undefined;
  const date = toBusinessDate(anchor, timezone);
  const getOffset = (instant: string): number => Math.abs(calculateMinutesBetween(anchor, instant));
  const instants = listDates(includeAdjacentDates({ from: date, to: date }))
    .flatMap((nearbyDate) => listInstants(nearbyDate, time, timezone))
    .filter((instant) => getOffset(instant) <= maxOffsetMinutes);
  return minBy(instants, getOffset);
}

/** Returns the first instant with local `time` that is not before `start`. */
function findInstantFrom(time: string, start: string, timezone: string): string {
  const date = toBusinessDate(start, timezone);
  const instants = [toInstant(date, time, timezone), ...listInstants(date, time, timezone)];
  return (
    instants.find((instant) => instant >= start) ??
    toInstant(addCalendarDays(date, 1), time, timezone)
  );
}

function findInstantFollowing(
  time: string,
  previous: Interval,
  timezone: string,
): string | undefined {
  const instant = findInstantFrom(time, previous.start, timezone);
  return calculateMinutesBetween(previous.end, instant) <= MAX_START_OFFSET_MINUTES
    ? instant
    : undefined;
}

interface StartContext {
  date: string;
  timezone: string;
  suggestedStart: string | undefined;
  /** The work period above this one in the form. */
  previous?: Interval;
}

/** Returns the instant of a start `time`: near `suggestedStart`, else soon after `previous`, else on `date`. */
export function resolveEnteredStart(
  time: string,
  { date, timezone, suggestedStart, previous }: StartContext,
): string {
  return (
    findInstantNear(time, suggestedStart, MAX_START_OFFSET_MINUTES, timezone) ??
    (previous && findInstantFollowing(time, previous, timezone)) ??
    toInstant(date, time, timezone)
  );
}

/** Converts a form's times to instants. An end is the first after its start, unless it is near the suggested end. */
export function resolveEnteredTimes<Entry extends EnteredTimes>(
  entries: Entry[],
  date: string,
  timezone: string,
): Entry[] {
  const resolvedEntries: Entry[] = [];
  for (const entry of entries) {
    const start = resolveEnteredStart(entry.start, {
      date,
      timezone,
      suggestedStart: entry.suggested?.start,
      previous: resolvedEntries.at(-1),
    });
    const isStartKept =
      entry.suggested &&
      Math.abs(calculateMinutesBetween(entry.suggested.start, start)) <= MAX_END_OFFSET_MINUTES;
    const endAnchor = isStartKept ? entry.suggested?.end : undefined;
    const end =
      findInstantNear(entry.end, endAnchor, MAX_END_OFFSET_MINUTES, timezone) ??
      findInstantFrom(entry.end, start, timezone);
    resolvedEntries.push({ ...entry, start, end });
  }
  return resolvedEntries;
}
