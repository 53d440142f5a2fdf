import { formatList } from './listText';

/** In the order of `Date.getDay`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

const WEEKDAYS_FROM_MONDAY: Weekday[] = [...WEEKDAYS.slice(1), 'sun'];

export function getWeekday(date: string): Weekday {
  return WEEKDAYS[new Date(date).getUTCDay()] as Weekday;
}

/** Sorts from Monday and removes duplicates, so that equal sets are equal arrays. */
export function normalizeWeekdays(weekdays: Weekday[]): Weekday[] {
  return WEEKDAYS_FROM_MONDAY.filter((weekday) => weekdays.includes(weekday));
}

/** Formats as "Mondays, Tuesdays and Thursdays". */
export function formatWeekdays(weekdays: Weekday[]): string {
  return formatList(weekdays.map((weekday) => `${WEEKDAY_NAMES[weekday]}s`));
}
