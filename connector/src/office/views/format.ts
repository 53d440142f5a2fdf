import { type DateRange, toWallClock } from '@shiftlark/domain/businessDate';
import { formatFullName, type PersonName } from '@shiftlark/domain/personName';
import type { Interval } from '@shiftlark/domain/roster/shiftTimes';
import type { LeavePeriod } from '@shiftlark/domain/schemas/leaveBlock';
import { minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { compact } from 'es-toolkit/array/compact';

import { formatCount } from '../../formatting';
import type { PayAmount } from '../../payroll/payLine';

const HOURS_FORMAT = new Intl.NumberFormat('en', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});
const PERIOD_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Such as `Thu 11 March`. */
export function formatDay(date: string, pattern = 'EEE d MMMM'): string {
  return format(parseISO(date), pattern);
}

/** Such as `8 – 21 March 2027`. */
export function formatPeriod({ from, to }: DateRange): string {
  return PERIOD_FORMAT.formatRange(new Date(from), new Date(to)).replace(/\s*–\s*/, ' – ');
}

/** Formats `HH:mm` as `9:05 am`. */
export function formatTimeOfDay(time: string): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm aaa');
}

export function formatTime(instant: string | Date, timezone: string): string {
  return formatTimeOfDay(toWallClock(instant, timezone).time);
}

export function formatDayOfInstant(instant: string, timezone: string): string {
  return formatDay(toWallClock(instant, timezone).date);
}

export function formatTimes({ start, end }: Interval, timezone: string): string {
  return `${formatTime(start, timezone)} – ${formatTime(end, timezone)}`;
}

/** Such as `1,284.50`. */
export function formatHours(minutes: number): string {
  return HOURS_FORMAT.format(minutes / minutesInHour);
}

export function formatQuantity({ minutes, units }: PayAmount): string {
  return units ? formatCount(units, 'unit') : `${formatHours(minutes)} hours`;
}

/** Such as `1 day is` and `2 days are`. */
export function formatSubject(count: number, noun: string): string {
  return `${formatCount(count, noun)} ${count === 1 ? 'is' : 'are'}`;
}

export function joinDetails(...texts: (string | false | null | undefined)[]): string {
  return compact(texts).join(' · ');
}

export function sortByName<Person extends PersonName>(people: Person[]): Person[] {
  const collator = new Intl.Collator('en');
  return people.toSorted((left, right) =>
    collator.compare(formatFullName(left), formatFullName(right)),
  );
}

/** Returns null for whole days. */
export function formatLeaveTimes({ startTime, endTime }: LeavePeriod): string | null {
  return startTime && endTime && `${formatTimeOfDay(startTime)} – ${formatTimeOfDay(endTime)}`;
}
