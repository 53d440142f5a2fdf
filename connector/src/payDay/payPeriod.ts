import { addCalendarDays, type DateRange } from '@shiftlark/domain/businessDate';
import { dateSchema } from '@shiftlark/domain/schemas/common';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

const FREQUENCIES = ['weekly', 'fortnightly', 'four-weekly', 'semimonthly', 'monthly'] as const;
const DAY_COUNTS = { weekly: 7, fortnightly: 14, 'four-weekly': 28 };

/** The `payPeriod` section of connector.json. */
export const payScheduleSchema = z.strictObject({
  frequency: z.enum(FREQUENCIES, `must be one of ${FREQUENCIES.join(', ')}`),
  /** The first date of any one period. A semimonthly period starts on the 1st or the 16th regardless. */
  startDate: dateSchema,
});
export type PaySchedule = z.infer<typeof payScheduleSchema>;

function getHalfMonth(date: string): DateRange {
  const month = date.slice(0, 'yyyy-MM'.length);
  return date <= `${month}-15`
    ? { from: `${month}-01`, to: `${month}-15` }
    : { from: `${month}-16`, to: `${month}-${getDaysInMonth(parseISO(date))}` };
}

function getMonthlyPeriod(startDate: string, date: string): DateRange {
  const getPeriodStart = (index: number): string =>
    lightFormat(addMonths(parseISO(startDate), index), 'yyyy-MM-dd');
  const monthCount = differenceInCalendarMonths(parseISO(date), parseISO(startDate));
  const index = getPeriodStart(monthCount) <= date ? monthCount : monthCount - 1;
  return { from: getPeriodStart(index), to: addCalendarDays(getPeriodStart(index + 1), -1) };
}

/** Returns the period that contains `date`. */
export function getPayPeriod({ frequency, startDate }: PaySchedule, date: string): DateRange {
  if (frequency === 'semimonthly') return getHalfMonth(date);
  if (frequency === 'monthly') return getMonthlyPeriod(startDate, date);

  const dayCount = DAY_COUNTS[frequency];
  const index = Math.floor(
    differenceInCalendarDays(parseISO(date), parseISO(startDate)) / dayCount,
  );
  const from = addCalendarDays(startDate, index * dayCount);
  return { from, to: addCalendarDays(from, dayCount - 1) };
}

/** Returns the last period that has ended, until an export made after its end covers it. */
export function getDuePayPeriod(
  schedule: PaySchedule,
  today: string,
  exports: { period: DateRange; date: string }[],
): DateRange {
  const currentPeriod = getPayPeriod(schedule, today);
  const endedPeriod = getPayPeriod(schedule, addCalendarDays(currentPeriod.from, -1));
  const isExported = exports.some(
    ({ period, date }) => period.to >= endedPeriod.to && date > endedPeriod.to,
  );
  return isExported ? currentPeriod : endedPeriod;
}
