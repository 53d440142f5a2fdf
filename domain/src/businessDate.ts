import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { uniq } from 'es-toolkit/array/uniq';

/** Inclusive `yyyy-MM-dd` dates. */
export interface DateRange {
  from: string;
  to: string;
}

/** A business date, and the half-open interval `[start, end)` that it covers. */
export interface DateInterval {
  date: string;
  start: string;
  end: string;
}

export const DAYS_PER_WEEK = 7;

/** Returns the local `yyyy-MM-dd` date and `HH:mm` time of `instant` in `timezone`. */
export function toWallClock(
  instant: string | Date,
  timezone: string,
): { date: string; time: string } {
  const instantMs = new Date(instant).getTime();
  const isoText = new Date(instantMs + getOffsetMs(instantMs, timezone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function toBusinessDate(instant: string | Date, timezone: string): string {
  return toWallClock(instant, timezone).date;
}

function getOffsetMs(instantMs: number, timezone: string): number {
  return tzOffset(timezone, new Date(instantMs)) * millisecondsInMinute;
}

/**
 * Returns each instant whose local time in `timezone` is `time` on `date`, earliest first: none in
 * a daylight saving gap, and two in an overlap.
 */
export function listInstants(date: string, time: string, timezone: string): string[] {
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const nearbyOffsetsMs = uniq([
    getOffsetMs(wallClockMs - millisecondsInDay, timezone),
    getOffsetMs(wallClockMs + millisecondsInDay, timezone),
  ]);
  return nearbyOffsetsMs
    .filter((offsetMs) => getOffsetMs(wallClockMs - offsetMs, timezone) === offsetMs)
    .map((offsetMs) => new Date(wallClockMs - offsetMs).toISOString());
}

/**
 * Returns the first instant whose local time in `timezone` is `time` (`HH:mm`) on `date`. A `time`
 * in a daylight saving gap uses the offset from before the transition.
 */
export function toInstant(date: string, time: string, timezone: string): string {
  const [firstInstant] = listInstants(date, time, timezone);
  if (firstInstant) return firstInstant;
  const wallClockMs = Date.parse(`${date}T${time}Z`);
  const earlierOffsetMs = getOffsetMs(wallClockMs - millisecondsInDay, timezone);
  return new Date(wallClockMs - earlierOffsetMs).toISOString();
}

/** Returns the half-open interval `[start, end)` that `range` covers in `timezone`. */
export function toInstantRange(range: DateRange, timezone: string): { start: string; end: string } {
  return {
    start: toInstant(range.from, '00:00', timezone),
    end: toInstant(addCalendarDays(range.to, 1), '00:00', timezone),
  };
}

/** A `yyyy-MM-dd` date parses as midnight in UTC, where every day has 24 hours. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

export function countDays(range: DateRange): number {
  return (Date.parse(range.to) - Date.parse(range.from)) / millisecondsInDay + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => addCalendarDays(range.from, index));
}

export function toDateInterval(date: string, timezone: string): DateInterval {
  return { date, ...toInstantRange({ from: date, to: date }, timezone) };
}

export function listDateIntervals(range: DateRange, timezone: string): DateInterval[] {
  return listDates(range).map((date) => toDateInterval(date, timezone));
}

/** Splits `range` into consecutive ranges of at most `maxDayCount` days. */
export function splitDateRange(range: DateRange, maxDayCount: number): DateRange[] {
  if (countDays(range) <= maxDayCount) return [range];
  const nextDate = addCalendarDays(range.from, maxDayCount);
  return [
    { from: range.from, to: addCalendarDays(nextDate, -1) },
    ...splitDateRange({ from: nextDate, to: range.to }, maxDayCount),
  ];
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return range.from <= date && date <= range.to;
}

/** Returns the week that contains `date`. `weekStartsOn` is 0 for Sunday to 6 for Saturday. */
export function getWeekRange(date: string, weekStartsOn: number): DateRange {
  const dayIndex = (new Date(date).getUTCDay() - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const from = addCalendarDays(date, -dayIndex);
  return { from, to: addCalendarDays(from, DAYS_PER_WEEK - 1) };
}

export function isSameOrAdjacentDate(left: string, right: string): boolean {
  return Math.abs(Date.parse(left) - Date.parse(right)) <= millisecondsInDay;
}
