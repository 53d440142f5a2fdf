import { millisecondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit/math/sumBy';

import { type DateRange, listDateIntervals } from '../businessDate';
import { fromEpochMinute, toEpochMinute } from '../duration';
import { formatFullName } from '../personName';
import type { LeavePeriod } from '../schemas/leaveBlock';
import type { HoursComparison, MemberHours } from '../schemas/teamHours';
import type { Timesheet } from '../schemas/timesheet';
import { findDurationExemption } from './defaultBreak';
import type { DefaultBreakPolicy } from './policy';
import { sumMinutesOutsideLeave } from './shiftLeave';
import { listCurrentReviewReasons } from './timesheetReview';

/** In `toEpochMinute` values, because formatting and parsing a team's ISO strings is slow. */
interface MinuteInterval {
  start: number;
  end: number;
}

/** One employee's records for the compared dates. */
export interface HoursRecords {
  shifts: (MinuteInterval & { isAbsent: boolean })[];
  timesheets: Pick<
    Timesheet,
    'date' | 'workedMinutes' | 'breakMinutes' | 'reviewReasons' | 'clockOffOverdueAt'
  >[];
  leavePeriods: LeavePeriod[];
  policy: DefaultBreakPolicy;
}

interface ComparedPeriod {
  days: (MinuteInterval & { date: string })[];
  now: Date;
  timezone: string;
}

export function createComparedPeriod(
  range: DateRange,
  now: Date,
  timezone: string,
): ComparedPeriod {
  const days = listDateIntervals(range, timezone).map(({ date, start, end }) => ({
    date,
    start: toEpochMinute(start),
    end: toEpochMinute(end),
  }));
  return { days, now, timezone };
}

/** A roster has no breaks. An employee without a default break gets the break that they took. */
function subtractBreak(minutes: number, policy: DefaultBreakPolicy, takenBreakMinutes = 0): number {
  if (!policy.defaultBreakMinutes) return Math.max(0, minutes - takenBreakMinutes);
  return findDurationExemption(minutes, policy) ? minutes : minutes - policy.defaultBreakMinutes;
}

function compareDay(
  records: HoursRecords,
  day: ComparedPeriod['days'][number],
  { now, timezone }: ComparedPeriod,
): HoursComparison {
  const { leavePeriods, policy } = records;
  const shifts = records.shifts.filter(({ start }) => day.start <= start && start < day.end);
  const timesheet = records.timesheets.find(({ date }) => date === day.date);
  const reviewReasons = timesheet ? listCurrentReviewReasons(timesheet, now) : [];

  const elapsedMinutes = sumBy(shifts, ({ start, end }) => end - start);
  const minutesOutsideLeave =
    leavePeriods.length === 0
      ? elapsedMinutes
      : sumBy(shifts, ({ start, end }) =>
          sumMinutesOutsideLeave(
            { start: fromEpochMinute(start), end: fromEpochMinute(end) },
            leavePeriods,
            timezone,
          ),
        );
  const shiftMinutes = subtractBreak(elapsedMinutes, policy, timesheet?.breakMinutes);
  const dueMinutes = subtractBreak(minutesOutsideLeave, policy, timesheet?.breakMinutes);

  const hasUnknownHours = reviewReasons.includes('missing_clock_off');
  const isAtWork = Boolean(timesheet?.clockOffOverdueAt) && !hasUnknownHours;
  const isUpcoming =
    isAtWork || shifts.some(({ end }) => end * millisecondsInMinute > now.getTime());
  const isCompared = !isUpcoming && !hasUnknownHours;

  return {
    rosteredMinutes: isCompared ? dueMinutes : 0,
    workedMinutes: isCompared ? (timesheet?.workedMinutes ?? 0) : 0,
    upcomingMinutes: isUpcoming ? dueMinutes : 0,
    leaveMinutes: Math.max(0, shiftMinutes - dueMinutes),
    absenceCount: shifts.filter(({ isAbsent }) => isAbsent).length,
    reviewDayCount: reviewReasons.length > 0 ? 1 : 0,
  };
}

export function sumComparisons(comparisons: HoursComparison[]): HoursComparison {
  const sumField = (name: keyof HoursComparison): number =>
    sumBy(comparisons, (comparison) => comparison[name]);
  return {
    rosteredMinutes: sumField('rosteredMinutes'),
    workedMinutes: sumField('workedMinutes'),
    upcomingMinutes: sumField('upcomingMinutes'),
    leaveMinutes: sumField('leaveMinutes'),
    absenceCount: sumField('absenceCount'),
    reviewDayCount: sumField('reviewDayCount'),
  };
}

/**
 * Compares a date once its shifts have ended and the employee has clocked off. A date with a missing
 * clock off is on neither side, because its worked minutes are unknown.
 */
export function compareHours(records: HoursRecords, period: ComparedPeriod): HoursComparison {
  return sumComparisons(period.days.map((day) => compareDay(records, day, period)));
}

export function calculateDifferenceMinutes(comparison: HoursComparison): number {
  return comparison.workedMinutes - comparison.rosteredMinutes;
}

/** Returns a copy of `members`: the largest difference first, then most days to review, then by name. */
export function sortByDifference(
  members: MemberHours[],
  language: string | undefined,
): MemberHours[] {
  const collator = new Intl.Collator(language);
  return [...members].sort(
    (left, right) =>
      Math.abs(calculateDifferenceMinutes(right)) - Math.abs(calculateDifferenceMinutes(left)) ||
      right.reviewDayCount - left.reviewDayCount ||
      collator.compare(formatFullName(left), formatFullName(right)),
  );
}
