import { differenceBy, keyBy, sortBy } from 'es-toolkit/array';

import { mergeClockEvents } from './clockState';
import type { DefaultBreakPolicy } from './defaultBreak';
import { calculateMinutesBetween } from './duration';
import type { ClockEvent } from './schemas/clockEvent';
import type { Timesheet, TimesheetTotals } from './schemas/timesheet';
import { calculateTimesheetUpdates } from './timesheetUpdates';
import { calculateRunningMinutes, findOpenWorkPeriod } from './workPeriod';

const MAX_PLAUSIBLE_WORK_PERIOD_MINUTES = 14 * 60;

/** One date as the phone shows it. */
export interface TimesheetDay extends TimesheetTotals {
  date: string;
  /** In order, rejected ones included. */
  clockEvents: ClockEvent[];
  hasUnsyncedEvents: boolean;
}

interface TimesheetDaysInput {
  /** Fetched after `serverEvents`, so that they account for all of those. */
  serverTimesheets: Timesheet[];
  serverEvents: ClockEvent[];
  localEvents: ClockEvent[];
  policy: DefaultBreakPolicy;
}

/** Returns the server's timesheets, recalculated for each date with events that the fetch lacks. */
export function buildTimesheetDays(input: TimesheetDaysInput): TimesheetDay[] {
  const { serverTimesheets, serverEvents, localEvents, policy } = input;
  const unfetchedEvents = differenceBy(localEvents, serverEvents, (event) => event.id);
  const recalculatedTimesheets = calculateTimesheetUpdates({
    storedEvents: serverEvents,
    newEvents: unfetchedEvents.filter((event) => event.syncState !== 'rejected'),
    policy,
    createId: () => 'unsaved',
  }).map(({ date, totals }) => ({ date, ...totals }));

  const timesheetsByDate = keyBy(
    [...serverTimesheets, ...recalculatedTimesheets],
    (timesheet) => timesheet.date,
  );
  const allEvents = mergeClockEvents(serverEvents, localEvents);
  return sortBy(Object.values(timesheetsByDate), ['date']).map((timesheet) => {
    const clockEvents = allEvents.filter((event) => event.date === timesheet.date);
    const hasUnsyncedEvents = clockEvents.some((event) => event.syncState === 'local');
    return { ...timesheet, clockEvents, hasUnsyncedEvents };
  });
}

/** Whether the day has a work period that has been open for implausibly long. */
export function isClockOffMissing(day: TimesheetTotals, now: Date): boolean {
  return day.workPeriods.some(
    ({ start, end }) =>
      end === null &&
      calculateMinutesBetween(start, now.toISOString()) > MAX_PLAUSIBLE_WORK_PERIOD_MINUTES,
  );
}

/** Returns the day's worked minutes plus those of a work period that is still running. */
export function calculateLiveMinutes(day: TimesheetDay, now: Date): number {
  const openWorkPeriod = findOpenWorkPeriod(day.clockEvents);
  if (!openWorkPeriod || isClockOffMissing(day, now)) return day.workedMinutes;
  return day.workedMinutes + calculateRunningMinutes(openWorkPeriod, now);
}
