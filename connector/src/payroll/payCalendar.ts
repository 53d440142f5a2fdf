import { tzOffset } from '@date-fns/tz';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
} from '@shiftlark/domain/businessDate';
import type { Business } from '@shiftlark/domain/schemas/business';
import { millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit/function/memoize';

/** How many days after its timesheet's date a work period can end. */
const MAX_OVERRUN_DAYS = 3;

/** A business's time zone and weeks. Memoized, because every employee has the same dates and times. */
export interface PayCalendar {
  timezone: string;
  getOffsetMinutes: (epochMinute: number) => number;
  getWeekStart: (date: string) => string;
  /** Lists the timesheet dates whose work can fall in the week. */
  listDatesAroundWeek: (weekStart: string) => string[];
}

export function createPayCalendar({
  timezone,
  weekStartsOn,
}: Pick<Business, 'timezone' | 'weekStartsOn'>): PayCalendar {
  return {
    timezone,
    getOffsetMinutes: memoize((epochMinute: number) =>
      tzOffset(timezone, new Date(epochMinute * millisecondsInMinute)),
    ),
    getWeekStart: memoize((date: string) => getWeekRange(date, weekStartsOn).from),
    listDatesAroundWeek: memoize((weekStart: string) =>
      listDates({
        from: addCalendarDays(weekStart, -MAX_OVERRUN_DAYS),
        to: addCalendarDays(weekStart, DAYS_PER_WEEK),
      }),
    ),
  };
}
