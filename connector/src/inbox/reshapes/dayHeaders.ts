import { addCalendarDays, countDays } from '@shiftlark/domain/businessDate';
import { minBy } from 'es-toolkit/array/minBy';
import { attempt } from 'es-toolkit/util/attempt';

import { quoteText } from '../../formatting';
import type { ReadContext } from '../../table/columns';
import { FileError } from '../../table/Diagnostics';
import { CellError } from '../../values/CellError';
import { getWeekdayName, parseDate } from '../../values/dates';
import { listFileNameDates } from '../fileNameRange';

const WEEKDAY_PATTERN = /\b(mon|tues?|wed(s|nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/i;
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
/** Excludes 7-3 and 7.5, which are times and hours. */
const DATE_PATTERN = new RegExp(
  String.raw`^(\d\d?/\d\d?$|\d+[./-]\d+[./-]\d+|\d\d?(st|nd|rd|th)?[ -]?${MONTH}|${MONTH}[ -]\d\d?(?!\d))`,
  'i',
);
const MAX_HEADER_LENGTH = 40;
const FULL_DATE_PART_COUNT = 3;
/** A column without a year is within this many days of the column before it. */
const MAX_COLUMN_GAP_DAYS = 180;

function splitHeader(header: string): { weekday: string; dateText: string; partCount: number } {
  const [weekday = ''] = WEEKDAY_PATTERN.exec(header) ?? [];
  const dateText = header.replace(WEEKDAY_PATTERN, '').replaceAll(/^\W+|\W+$/g, '');
  return {
    weekday,
    dateText,
    partCount: dateText.match(/\d+(st|nd|rd|th)?|[a-z]+/gi)?.length ?? 0,
  };
}

/** Whether `text` is a date, a day of the week or both, as above a column of a grid. */
export function isDayHeader(text: string): boolean {
  if (text.length > MAX_HEADER_LENGTH) return false;
  const { weekday, dateText } = splitHeader(text);
  return DATE_PATTERN.test(dateText) || (weekday !== '' && /^(\d|$)/.test(dateText));
}

/** Returns the date nearest to `referenceDate` that `text`, which has no year, can be. */
function inferYear(
  text: string,
  referenceDate: string,
  maxDistanceDays: number,
  context: ReadContext,
): string {
  const year = Number(referenceDate.slice(0, 4));
  const getDistance = (date: string): number =>
    Math.abs(countDays({ from: referenceDate, to: date }));
  const dates = [year - 1, year, year + 1]
    .flatMap(
      (candidateYear) => attempt(() => parseDate(`${text} ${candidateYear}`, context))[1] ?? [],
    )
    .filter((date) => getDistance(date) <= maxDistanceDays);
  // Without a candidate, parseDate throws the reason.
  return minBy(dates, getDistance) ?? parseDate(`${text} ${year}`, context);
}

function findWeekdayOnOrAfter(date: string, weekday: string): string {
  const isMatch = getWeekdayName(date).toLowerCase().startsWith(weekday.slice(0, 3).toLowerCase());
  return isMatch ? date : findWeekdayOnOrAfter(addCalendarDays(date, 1), weekday);
}

/**
 * Returns the date of a column. `previousDate` is that of the column before it. `getFirstDate` is
 * called for a first column that has no month.
 */
export function parseDayHeader(
  header: string,
  previousDate: string | undefined,
  getFirstDate: (weekday: string) => string,
  context: ReadContext,
): string {
  const { weekday, dateText, partCount } = splitHeader(header);
  if (partCount <= 1) {
    const earliestDate = previousDate ? addCalendarDays(previousDate, 1) : getFirstDate(weekday);
    return findWeekdayOnOrAfter(earliestDate, weekday);
  }

  const text = `${weekday} ${dateText}`.trim();
  try {
    if (partCount >= FULL_DATE_PART_COUNT) return parseDate(text, context);
    if (previousDate) return inferYear(text, previousDate, MAX_COLUMN_GAP_DAYS, context);
    return inferYear(
      text,
      listFileNameDates(context.fileName)[0] ?? context.today,
      Infinity,
      context,
    );
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    throw new FileError(`The column ${quoteText(header)} ${error.message}`, error.settingAdvice);
  }
}
