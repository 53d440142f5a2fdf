import { groupBy } from 'es-toolkit/array';

import { buildAutoBreakEvent, type DefaultBreakPolicy } from './defaultBreak';
import type { ClockEvent } from './schemas/clockEvent';
import type { TimesheetTotals } from './schemas/timesheet';
import { calculateTimesheet } from './timesheet';

export interface TimesheetUpdate {
  date: string;
  totals: TimesheetTotals;
  /** The `auto_break` that the new events caused. `totals` includes it. */
  autoBreakEvent: ClockEvent | null;
}

interface TimesheetUpdateInput {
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
  const storedEventsByDate = groupBy(input.storedEvents, (event) => event.date);
  const newEventsByDate = groupBy(input.newEvents, (event) => event.date);

  return Object.entries(newEventsByDate).map(([date, newEvents]) => {
    const events = [...(storedEventsByDate[date] ?? []), ...newEvents];
    const autoBreakEvent = newEvents.some((event) => event.kind === 'shift_off')
      ? buildAutoBreakEvent(events, input.policy, input.createId())
      : null;
    const totals = calculateTimesheet(autoBreakEvent ? [...events, autoBreakEvent] : events);
    return { date, totals, autoBreakEvent };
  });
}
