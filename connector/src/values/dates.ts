import { getCountryLanguage } from '@shiftlark/domain/country';
import { dateSchema } from '@shiftlark/domain/schemas/common';
import { z } from 'zod';

import { formatDate } from '../formatting';
import { CellError } from './CellError';

export const DATE_ORDERS = ['DMY', 'MDY'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const dateOrderSchema = z
  .string()
  .toUpperCase()
  .pipe(z.enum(DATE_ORDERS, 'must be DMY or MDY'));

export interface DateContext {
  /** Null when neither the settings nor the business's country determine it. */
  dateOrder: DateOrder | null;
  /** Called while `dateOrder` is null, for a `text` that is one of two `dates`. */
  askDateOrder: (text: string, dates: Record<DateOrder, string>) => DateOrder;
}

export const PLACEHOLDER_DATE_MESSAGE =
  'is too far in the past or the future. If there is no date, leave the cell empty';

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[\s,.-]+/;
/** Spreadsheets and databases append midnight to a date that has no time. */
const MIDNIGHT_SUFFIX = /[\st](0?0:00(:00(\.0+)?)?|12:00(:00)?\s?am)$/;
const SERIAL_DATE_PATTERN = /^[45]\d{4}$/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/;

const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4}) (?<month>\d\d?|[a-z]{3,}) (?<day>\d\d?)$/,
  /^(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?) ?(?<month>[a-z]{3,}) ?(?<year>\d\d|\d{4})$/,
  /^(?<month>[a-z]{3,}) (?<day>\d\d?) (?<year>\d\d|\d{4})$/,
];
const PATTERNS_BY_DATE_ORDER = {
  DMY: /^(?<day>\d\d?) (?<month>\d\d?) (?<year>\d\d|\d{4})$/,
  MDY: /^(?<month>\d\d?) (?<day>\d\d?) (?<year>\d\d|\d{4})$/,
};

/** Returns null for a country that writes the year first, where 8/3/2027 is ambiguous. */
export function getCountryDateOrder(countryCode: string): DateOrder | null {
  const language = getCountryLanguage(countryCode);
  const [firstPart] = new Intl.DateTimeFormat([`${language}-${countryCode}`, 'en-CA'])
    .formatToParts(0)
    .filter((part) => part.type !== 'literal');
  if (firstPart?.type === 'day') return 'DMY';
  return firstPart?.type === 'month' ? 'MDY' : null;
}

function toMonthNumber(month: string): number {
  return Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
}

function matchDate(words: string, pattern: RegExp): string | undefined {
  const { year = '', month = '', day = '' } = pattern.exec(words)?.groups ?? {};
  const monthDigits = String(toMonthNumber(month)).padStart(2, '0');
  const date = `${year.padStart(4, '20')}-${monthDigits}-${day.padStart(2, '0')}`;
  return z.iso.date().safeParse(date).data;
}

function parseNumericDate(text: string, words: string, context: DateContext): string | undefined {
  const dates = {
    DMY: matchDate(words, PATTERNS_BY_DATE_ORDER.DMY),
    MDY: matchDate(words, PATTERNS_BY_DATE_ORDER.MDY),
  };
  const { DMY, MDY } = dates;
  const { dateOrder } = context;
  if (dateOrder === null) {
    return DMY && MDY && DMY !== MDY
      ? dates[context.askDateOrder(text, { DMY, MDY })]
      : (DMY ?? MDY);
  }
  if (dates[dateOrder] || !(DMY ?? MDY)) return dates[dateOrder];

  const [firstPart, otherOrder] = dateOrder === 'DMY' ? ['day', 'MDY'] : ['month', 'DMY'];
  throw new CellError(
    `is not a date with the ${firstPart} first`,
    `If all your files are written this way, set "dateOrder" to "${otherOrder}" in connector.json`,
  );
}

export function getWeekdayName(date: string): string {
  return new Date(date).toLocaleDateString('en', { weekday: 'long', timeZone: 'UTC' });
}

/** A day of the week that does not match shows a mistyped date, or the other date order. */
function checkWeekday(text: string, date: string): void {
  const [, writtenWeekday] = WEEKDAY_PREFIX.exec(text.toLowerCase()) ?? [];
  if (!writtenWeekday) return;
  const weekday = getWeekdayName(date);
  if (!weekday.toLowerCase().startsWith(writtenWeekday))
    throw new CellError(`has the wrong day of the week: ${formatDate(date)} is a ${weekday}`);
}

/** Returns `yyyy-MM-dd`. A two-digit year is in the 2000s. */
export function parseDate(text: string, context: DateContext): string {
  if (SERIAL_DATE_PATTERN.test(text)) {
    throw new CellError(
      "is not a date, but a spreadsheet's number for one. Format the column as dates",
    );
  }
  const words = text
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(MIDNIGHT_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replaceAll(/[\s,./-]+/g, ' ')
    .trim();
  const pattern = UNAMBIGUOUS_PATTERNS.find((candidate) => candidate.test(words));
  if (!pattern && !PATTERNS_BY_DATE_ORDER.DMY.test(words)) {
    throw new CellError('is not a date. Write it like 2027-03-08 or 8 Mar 2027');
  }

  const date = pattern ? matchDate(words, pattern) : parseNumericDate(text, words, context);
  if (!date) throw new CellError('is not a day on the calendar');
  if (!dateSchema.safeParse(date).success) throw new CellError(PLACEHOLDER_DATE_MESSAGE);
  checkWeekday(text, date);
  return date;
}
