import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekRange,
  listDates,
  toInstant,
} from '@shiftlark/domain/businessDate';
import type { PublishedShift } from '@shiftlark/domain/schemas/shift';

import { HISTORY_WEEK_COUNT, SEED_TIMEZONE, STAFF, type WeeklyPattern } from './staff';

const FUTURE_WEEK_COUNT = 3;

export interface RegularShift extends PublishedShift {
  employeeExternalId: string;
  location: WeeklyPattern['location'];
}

function buildShift(
  employeeExternalId: string,
  date: string,
  pattern: WeeklyPattern,
): RegularShift {
  const endDate = pattern.end < pattern.start ? addCalendarDays(date, 1) : date;
  return {
    externalId: `${employeeExternalId}-${date}`,
    employeeExternalId,
    start: toInstant(date, pattern.start, SEED_TIMEZONE),
    end: toInstant(endDate, pattern.end, SEED_TIMEZONE),
    role: pattern.role,
    location: pattern.location,
  };
}

/** Lays the staff's weekly patterns over the weeks around `today`, earliest date first. */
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
