import { countDays, type DateRange } from '@shiftlark/domain/businessDate';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERNS = {
  weekday: 'EEE',
  day: 'd',
  month: 'MMMM yyyy',
  year: 'yyyy',
  dayShortMonth: 'd MMM',
  dayShortMonthYear: 'd MMM yyyy',
  dayMonth: 'd MMMM',
  dayMonthYear: 'd MMMM yyyy',
  short: 'EEE d MMM',
  long: 'EEEE d MMMM',
} as const;

/** Up to this length, the first year of a range across New Year is evident. */
const MAX_SHORT_RANGE_DAYS = 62;

/** Formats a `yyyy-MM-dd` date, which belongs to no time zone. */
export function formatDate(date: string, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

/** Formats as `formatDate` does, with the year when it is not that of `today`. */
export function formatDateWithYear(date: string, style: 'short' | 'long', today: string): string {
  const year = formatDate(date, 'year');
  return formatDate(date, style) + (year === formatDate(today, 'year') ? '' : ` ${year}`);
}

/** Formats as "8 – 14 March" or "29 Mar – 4 Apr", with the year when it is not that of `today`. */
export function formatDateRange({ from, to }: DateRange, today: string): string {
  const year = formatDate(to, 'year');
  if (formatDate(from, 'year') !== year && countDays({ from, to }) > MAX_SHORT_RANGE_DAYS)
    return `${formatDate(from, 'dayShortMonthYear')} – ${formatDate(to, 'dayShortMonthYear')}`;
  const yearSuffix = year === formatDate(today, 'year') ? '' : ` ${year}`;
  if (from === to) return formatDate(to, 'dayMonth') + yearSuffix;
  if (formatDate(from, 'month') === formatDate(to, 'month')) {
    return `${formatDate(from, 'day')} – ${formatDate(to, 'dayMonth')}${yearSuffix}`;
  }
  return `${formatDate(from, 'dayShortMonth')} – ${formatDate(to, 'dayShortMonth')}${yearSuffix}`;
}
