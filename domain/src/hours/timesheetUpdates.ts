import { groupBy } from 'es-toolkit/array';

import type { ClockEvent } from '../schemas/clockEvent';
import type { TimesheetTotals } from '../schemas/timesheet';
import { findAppliedCorrection } from './correction';
import { buildAutoBreakEvent, type DefaultBreakPolicy } from './defaultBreak';
import { calculateTimesheet, type TimesheetSources } from './timesheet';

interface TimesheetUpdate {
  date: string;
  totals: TimesheetTotals;
  /** The `auto_break` that `newEvents` caused, already counted in `totals`. */
  autoBreakEvent: ClockEvent | null;
}

interface TimesheetUpdateInput extends TimesheetSources {
  /** The server's accepted events: at least all those on the dates of `newEvents`. */
  storedEvents: ClockEvent[];
  newEvents: ClockEvent[];
  policy: DefaultBreakPolicy;
  createId: () => string;
}

/**
 * Recalculates the timesheet of each date in `newEvents`. The server and the offline phone both call
 * this function, so their totals are equal.
 */
export function calculateTimesheetUpdates(input: TimesheetUpdateInput): TimesheetUpdate[] {
  const { corrections, shifts } = input;
  const storedEventsByDate = groupBy(input.storedEvents, (event) => event.date);
  const newEventsByDate = groupBy(input.newEvents, (event) => event.date);

  return Object.entries(newEventsByDate).map(([date, newEvents]) => {
    const events = [...(storedEventsByDate[date] ?? []), ...newEvents];
    const isAutoBreakDue =
      newEvents.some((event) => event.kind === 'shift_off') &&
      !findAppliedCorrection(corrections, date);
    const autoBreakEvent = isAutoBreakDue
      ? buildAutoBreakEvent(events, input.policy, input.createId())
      : null;
    const totals = calculateTimesheet(autoBreakEvent ? [...events, autoBreakEvent] : events, {
      date,
      corrections,
      shifts,
    });
    return { date, totals, autoBreakEvent };
  });
}
