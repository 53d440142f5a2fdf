import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
} from '@shiftlark/domain/businessDate';
import type { Business } from '@shiftlark/domain/schemas/business';
import { memoize } from 'es-toolkit/function';

/** How many days after its timesheet's date a work period can end. */
const MAX_OVERRUN_DAYS = 3;

/** A business's weeks. The functions are memoized, because every employee has the same dates. */
export interface PayCalendar {
  timezone: string;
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
    getWeekStart: memoize((date: string) => getWeekRange(date, weekStartsOn).from),
    listDatesAroundWeek: memoize((weekStart: string) =>
      listDates({
        from: addCalendarDays(weekStart, -MAX_OVERRUN_DAYS),
        to: addCalendarDays(weekStart, DAYS_PER_WEEK),
      }),
    ),
  };
}
