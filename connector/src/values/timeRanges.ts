import { attempt } from 'es-toolkit/util/attempt';

import { CellError } from './CellError';
import { getClockFormat, parseEndTime, parseTime } from './times';

const RANGE_SEPARATOR = /[,;/&+\n]|\band\b/i;
const TIME_SEPARATOR = /[-–—]|\bto\b/i;

/** Both times are as written. */
export interface TimeRange {
  start: string;
  end: string;
}

function matchTimeRange(text: string): TimeRange | undefined {
  const [start = '', end = '', ...otherParts] = text
    .split(TIME_SEPARATOR)
    .map((part) => part.trim());
  const [error] = attempt(() => [parseTime(start), parseEndTime(end)]);
  return error || otherParts.length > 0 ? undefined : { start, end };
}

/** Reads `11am-3pm, 5pm-10pm`. Returns undefined unless all of `text` is ranges. */
export function matchTimeRanges(text: string): TimeRange[] | undefined {
  const ranges = text.split(RANGE_SEPARATOR).map(matchTimeRange);
  return ranges.every((range) => range !== undefined) ? ranges : undefined;
}

/** Whether neither time shows that it is in the morning or the afternoon, as in 1:00 to 5:00. */
export function isAmbiguousRange({ start, end }: TimeRange): boolean {
  return getClockFormat(start) === 'either' && getClockFormat(end) === 'either';
}

function lacksPeriod({ start, end }: TimeRange): boolean {
  const formats = [start, end].map(getClockFormat);
  return formats.includes('either') && !formats.includes('24-hour');
}

function formatTwelveHourTime(text: string): string {
  const time = parseEndTime(text);
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}${hour < 12 ? 'am' : 'pm'}`;
}

/** Rewrites an answer with am and pm, so that it is no evidence of the file's own clock format. */
export function parseTypedRanges(text: string): string {
  const ranges = matchTimeRanges(text);
  if (!ranges || ranges.some(lacksPeriod)) {
    throw new CellError('is not a start and an end with am or pm');
  }
  return ranges.map(({ start, end }) => [start, end].map(formatTwelveHourTime).join('-')).join();
}
