import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
} from '@shiftlark/domain/businessDate';
import { type Interval, toInterval } from '@shiftlark/domain/roster/shiftTimes';
import type { PublishedShift } from '@shiftlark/domain/schemas/shift';

import { HISTORY_WEEK_COUNT, SEED_TIMEZONE, STAFF, type WeeklyPattern } from './staff';

const FUTURE_WEEK_COUNT = 3;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'] as const;

interface RegularShift extends PublishedShift {
  employeeExternalId: string;
  location: WeeklyPattern['location'];
}

/** Returns the date of `weekday`, `weekOffset` weeks after the week of `today`. */
export function getWeekdayDate(
  today: string,
  weekOffset: number,
  weekday: (typeof WEEKDAYS)[number],
): string {
  const monday = getWeekRange(today, 1).from;
  return addCalendarDays(monday, weekOffset * DAYS_PER_WEEK + WEEKDAYS.indexOf(weekday));
}

export function toSeedInterval(date: string, startTime: string, endTime: string): Interval {
  return toInterval({ date, startTime, endTime }, SEED_TIMEZONE);
}

function buildShift(
  employeeExternalId: string,
  date: string,
  pattern: WeeklyPattern,
): RegularShift {
  return {
    externalId: `${employeeExternalId}-${date}`,
    employeeExternalId,
    ...toSeedInterval(date, pattern.start, pattern.end),
    role: pattern.role,
    location: pattern.location,
  };
}

/** Expands the weekly patterns of `STAFF` for the weeks around `today`, earliest date first. */
export function listRegularShifts(today: string): RegularShift[] {
  const week = getWeekRange(today, 1);
  const dates = listDates({
    from: addCalendarDays(week.from, -HISTORY_WEEK_COUNT * DAYS_PER_WEEK),
    to: addCalendarDays(week.to, FUTURE_WEEK_COUNT * DAYS_PER_WEEK),
  });
  return dates.flatMap((date, dateIndex) =>
    STAFF.flatMap(({ employee, patterns }) =>
      patterns
        .filter((pattern) => pattern.dayIndexes.includes(dateIndex % DAYS_PER_WEEK))
        .map((pattern) => buildShift(employee.externalId, date, pattern)),
    ),
  );
}
