import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { CellError } from './CellError';

const TWELVE_HOUR_PATTERN =
  /^(?<hour>0?[1-9]|1[0-2])([:.](?<minute>[0-5]\d)(:[0-5]\d)?)?\s*(?<period>[ap])\.?m\.?$/i;
// Excludes 9.30, which could be decimal hours, and a bare 5, which could be 5 pm.
const TWENTY_FOUR_HOUR_PATTERN = /^(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(:[0-5]\d)?$/;
const FOUR_DIGIT_PATTERN = /^(?<hour>[01]\d|2[0-3])(?<minute>[0-5]\d)$/;
const EITHER_CLOCK_PATTERN = /^([1-9]|1[0-2])(:\d\d)+$/;
const END_OF_DAY_PATTERN = /^24:?00(:00)?$/;
const UTC_OFFSET_PATTERN = /[+-]\d\d:\d\d$/;

export type ClockFormat = '12-hour' | '24-hour' | 'either';

/** Returns `HH:mm`. Seconds are dropped, as they are from clock events. */
export function parseTime(text: string): string {
  const match =
    TWENTY_FOUR_HOUR_PATTERN.exec(text) ??
    TWELVE_HOUR_PATTERN.exec(text) ??
    FOUR_DIGIT_PATTERN.exec(text);
  if (!match?.groups) throw new CellError('is not a time. Write it like 17:30 or 5:30 PM');

  const { hour, minute = '00', period } = match.groups;
  const periodStartHour = period?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = period ? periodStartHour + (Number(hour) % 12) : Number(hour);
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

/** Also reads 24:00, as midnight. */
export function parseEndTime(text: string): string {
  return END_OF_DAY_PATTERN.test(text) ? '00:00' : parseTime(text);
}

/** `offset` is empty when `text` has none. */
export function splitUtcOffset(text: string): { time: string; offset: string } {
  const [offset = ''] = UTC_OFFSET_PATTERN.exec(text) ?? [];
  return { time: text.replace(UTC_OFFSET_PATTERN, '').trim(), offset };
}

/** Extends a time parser to keep a trailing UTC offset: `2:30am +10:00` becomes `02:30+10:00`. */
export function allowUtcOffset(parse: (text: string) => string): (text: string) => string {
  return (text) => {
    const { time, offset } = splitUtcOffset(text);
    return parse(time) + offset;
  };
}

/** Returns the clock that a valid time is written in. `5:00` could be 5 pm without its "pm". */
export function getClockFormat(text: string): ClockFormat | undefined {
  if (text === '') return undefined;
  if (EITHER_CLOCK_PATTERN.test(text)) return 'either';
  return TWELVE_HOUR_PATTERN.test(text) ? '12-hour' : '24-hour';
}

/** `time` starts with `HH:mm`. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3, 5));
}

/** Both times start with `HH:mm`. An `endTime` at or before `startTime` is on the next day. */
export function countMinutesBetween(startTime: string, endTime: string): number {
  const minutes = toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
  return minutes > 0 ? minutes : minutes + minutesInDay;
}
