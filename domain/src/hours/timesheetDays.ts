import { differenceBy } from 'es-toolkit/array';

import { mergeClockEvents } from '../clock/clockState';
import type { ClockEvent } from '../schemas/clockEvent';
import type { Correction, CorrectionInput } from '../schemas/correction';
import type { Timesheet, TimesheetTotals } from '../schemas/timesheet';
import type { DefaultBreakPolicy } from './defaultBreak';
import { isClockOffMissing } from './missedPress';
import { calculateTimesheet, type TimesheetSources } from './timesheet';
import { calculateTimesheetUpdates } from './timesheetUpdates';
import { calculateRunningMinutes, findOpenWorkPeriod } from './workPeriod';

/** One date's timesheet, including the phone's unsynced clock events. */
export interface TimesheetDay extends TimesheetTotals {
  date: string;
  /** In time order, including rejected events. */
  clockEvents: ClockEvent[];
  /** Oldest first. */
  corrections: Correction[];
  hasUnsyncedEvents: boolean;
}

interface TimesheetDayInput extends TimesheetSources {
  /** Fetched after `serverEvents`, so that the totals include every event in `serverEvents`. */
  serverTimesheets: Timesheet[];
  serverEvents: ClockEvent[];
  localEvents: ClockEvent[];
  corrections: Correction[];
  policy: DefaultBreakPolicy;
}

/** Returns the server's timesheet for `date`, recalculated if `localEvents` has additional events. */
export function buildTimesheetDay(date: string, input: TimesheetDayInput): TimesheetDay {
  const { corrections, shifts, policy } = input;
  const isOnDate = (record: { date: string }): boolean => record.date === date;
  const serverEvents = input.serverEvents.filter(isOnDate);
  const unfetchedEvents = differenceBy(
    input.localEvents.filter(isOnDate),
    input.serverEvents,
    (event) => event.id,
  );

  const [update] = calculateTimesheetUpdates({
    storedEvents: serverEvents,
    newEvents: unfetchedEvents.filter((event) => event.syncState !== 'rejected'),
    corrections,
    shifts,
    policy,
    createId: () => 'unsaved',
  });
  const totals =
    update?.totals ??
    input.serverTimesheets.find(isOnDate) ??
    calculateTimesheet(serverEvents, { date, corrections, shifts });

  const clockEvents = mergeClockEvents(serverEvents, unfetchedEvents);
  return {
    ...totals,
    date,
    clockEvents,
    corrections: corrections.filter(isOnDate),
    hasUnsyncedEvents: clockEvents.some((event) => event.syncState === 'local'),
  };
}

/** Returns the day's worked minutes plus those of a counted work period that is still running. */
export function calculateLiveMinutes(day: TimesheetDay, now: Date): number {
  const openWorkPeriod = findOpenWorkPeriod(day.clockEvents);
  const isCounted = day.workPeriods.some((workPeriod) => workPeriod.end === null);
  if (!openWorkPeriod || !isCounted || isClockOffMissing(day, now)) return day.workedMinutes;
  return day.workedMinutes + calculateRunningMinutes(openWorkPeriod, now);
}

/** Returns the totals that `day` has with `correction` applied. */
export function previewCorrection(day: TimesheetDay, correction: CorrectionInput): TimesheetTotals {
  const { date, workPeriods, replacedShiftOnEventIds = [] } = correction;
  return calculateTimesheet(day.clockEvents, {
    date,
    corrections: [
      { date, workPeriods, replacedShiftOnEventIds, status: 'approved', decidedAt: null },
    ],
    shifts: [],
  });
}
