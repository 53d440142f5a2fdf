import { differenceBy } from 'es-toolkit/array/differenceBy';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { pick } from 'es-toolkit/object/pick';

import { mergeClockEvents } from '../clock/clockState';
import type { HoursSettings } from '../schemas/business';
import type { ClockEvent } from '../schemas/clockEvent';
import type { Correction, CorrectionInput } from '../schemas/correction';
import type { Timesheet, TimesheetTotals } from '../schemas/timesheet';
import type { CorrectionEffect } from './correction';
import { applyPaidBreakSetting } from './policy';
import { calculateTimesheet, type TimesheetSources } from './timesheet';
import { isClockOffOverdue } from './timesheetReview';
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
  settings: HoursSettings;
}

interface TimesheetDayInput extends TimesheetSources {
  /** Fetched after `serverEvents`, so that the totals include every event in `serverEvents`. */
  serverTimesheets: Timesheet[];
  serverEvents: ClockEvent[];
  localEvents: ClockEvent[];
  corrections: Correction[];
}

/** Returns the server's timesheet for `date`, recalculated if `localEvents` has additional events. */
export function buildTimesheetDay(date: string, input: TimesheetDayInput): TimesheetDay {
  const { corrections, shifts, policy } = input;
  const isOnDate = (record: { date: string }): boolean => record.date === date;
  const serverEvents = input.serverEvents.filter(isOnDate);
  const unfetchedEvents = differenceBy(
    applyPaidBreakSetting(input.localEvents.filter(isOnDate), policy),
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
    calculateTimesheet(serverEvents, { date, corrections, shifts, policy });

  const clockEvents = mergeClockEvents(serverEvents, unfetchedEvents);
  return {
    ...totals,
    date,
    clockEvents,
    corrections: corrections.filter(isOnDate),
    hasUnsyncedEvents: clockEvents.some((event) => event.syncState === 'local'),
    settings: policy,
  };
}

/** Returns the day's worked minutes plus those of a counted work period that is still running. */
export function calculateLiveMinutes(day: TimesheetDay, now: Date): number {
  const openWorkPeriod = findOpenWorkPeriod(day.clockEvents);
  const countedPeriod = day.workPeriods.find(
    ({ shiftOnEventId }) => shiftOnEventId === openWorkPeriod?.shiftOnEventId,
  );
  if (!openWorkPeriod || countedPeriod?.end !== null || isClockOffOverdue(day, now))
    return day.workedMinutes;
  // `countedPeriod` has the corrected start, if there is one.
  return (
    day.workedMinutes +
    calculateRunningMinutes({ ...openWorkPeriod, start: countedPeriod.start }, now)
  );
}

/** The totals that do not depend on the roster. */
export type Hours = Pick<
  TimesheetTotals,
  'workedMinutes' | 'breakMinutes' | 'isDefaultBreak' | 'workPeriods'
>;

export function calculateHours(
  { date, clockEvents, settings }: TimesheetDay,
  corrections: CorrectionEffect[],
): Hours {
  const policy = { ...settings, defaultBreakMinutes: null };
  const totals = calculateTimesheet(clockEvents, { date, corrections, shifts: [], policy });
  return pick(totals, ['workedMinutes', 'breakMinutes', 'isDefaultBreak', 'workPeriods']);
}

/** Returns the hours that `day` has with `correction` approved, after the corrections before it. */
export function previewCorrection(day: TimesheetDay, correction: CorrectionInput): Hours {
  const earlierCorrections = takeWhile(day.corrections, ({ id }) => id !== correction.id);
  return calculateHours(day, [
    ...earlierCorrections,
    { replacedShiftOnEventIds: [], ...correction, status: 'approved', decidedAt: null },
  ]);
}
