import type { ExportedWorkPeriod } from '@shiftlark/domain/schemas/exportBatch';
import { type Weekday, WEEKDAYS } from '@shiftlark/domain/weekdays';
import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { PayCalendar } from './payCalendar';

/** Half-open, in minutes since the epoch. */
interface MinuteRange {
  start: number;
  end: number;
}

/** Consecutive paid minutes on one calendar date and at one UTC offset. */
export interface PaidSpan {
  /** In minutes since the epoch. */
  start: number;
  minuteCount: number;
  calendarDate: string;
  weekday: Weekday;
  /** The local time of `start`. */
  minuteOfDay: number;
}

function toMinuteRange({ start, end }: { start: string; end: string }): MinuteRange {
  return {
    start: Math.floor(Date.parse(start) / millisecondsInMinute),
    end: Math.floor(Date.parse(end) / millisecondsInMinute),
  };
}

/** A default or corrected break has no times, so it is placed in the middle of `workPeriod`. */
function listBreakRanges(workPeriod: ExportedWorkPeriod): MinuteRange[] {
  const { breakMinutes } = workPeriod;
  const clockedRanges = workPeriod.breaks.map(toMinuteRange);
  if (sumBy(clockedRanges, ({ start, end }) => end - start) === breakMinutes) return clockedRanges;

  const { start, end } = toMinuteRange(workPeriod);
  const breakStart = Math.floor((start + end - breakMinutes) / 2);
  return [{ start: breakStart, end: breakStart + breakMinutes }];
}

function splitIntoSpans({ start, end }: MinuteRange, calendar: PayCalendar): PaidSpan[] {
  if (start >= end) return [];
  const offsetMinutes = calendar.getOffsetMinutes(start);
  const wallClock = new Date((start + offsetMinutes) * millisecondsInMinute);
  const calendarDate = wallClock.toISOString().slice(0, 10);
  const weekday = WEEKDAYS[wallClock.getUTCDay()] as Weekday;
  const minuteOfDay = (wallClock.getTime() - Date.parse(calendarDate)) / millisecondsInMinute;

  let minuteCount = Math.min(end - start, minutesInDay - minuteOfDay);
  // Shortens a span in which daylight saving starts or ends.
  while (calendar.getOffsetMinutes(start + minuteCount - 1) !== offsetMinutes) minuteCount -= 1;
  return [
    { start, minuteCount, calendarDate, weekday, minuteOfDay },
    ...splitIntoSpans({ start: start + minuteCount, end }, calendar),
  ];
}

/** Returns the minutes of `workPeriod` without its unpaid breaks, in time order. */
export function listPaidSpans(workPeriod: ExportedWorkPeriod, calendar: PayCalendar): PaidSpan[] {
  const { start, end } = toMinuteRange(workPeriod);
  const breakRanges = listBreakRanges(workPeriod);
  return [start, ...breakRanges.map((range) => range.end)].flatMap((paidStart, index) =>
    splitIntoSpans({ start: paidStart, end: breakRanges[index]?.start ?? end }, calendar),
  );
}
