import { groupBy } from 'es-toolkit/array';

import type { ClockEvent } from '../schemas/clockEvent';
import type { TimesheetTotals } from '../schemas/timesheet';
import { findAppliedCorrection } from './correction';
import { buildAutoBreakEvent, type DefaultBreakPolicy } from './defaultBreak';
import { calculateTimesheet, type TimesheetSources } from './timesheet';

interface TimesheetUpdate {
  date: string;
  totals: TimesheetTotals;
  /** The `auto_break` that the new events caused. `totals` includes it. */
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
 * Recalculates each date that `newEvents` touch. The server stores the result; the phone shows it
 * until the server's arrives, so the two cannot disagree.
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
