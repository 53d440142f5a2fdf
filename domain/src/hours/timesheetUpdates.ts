import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';

import type { ClockEvent } from '../schemas/clockEvent';
import type { TimesheetTotals } from '../schemas/timesheet';
import { applyCorrectedStarts, findAppliedCorrection } from './correction';
import { buildAutoBreakEvent } from './defaultBreak';
import { calculateTimesheet, type TimesheetSources } from './timesheet';

interface TimesheetUpdate {
  date: string;
  totals: TimesheetTotals;
  /** The `auto_break` that `newEvents` caused, already counted in `totals`. */
  autoBreakEvent: ClockEvent | null;
}

interface AutoBreakInput extends Pick<TimesheetSources, 'corrections' | 'policy'> {
  /** The server's accepted events: at least all those on the dates of `newEvents`. */
  storedEvents: ClockEvent[];
  newEvents: ClockEvent[];
  createId: () => string;
}

/** Builds the `auto_break` of each uncorrected date on which `newEvents` has a `shift_off`. */
export function listDueAutoBreakEvents(input: AutoBreakInput): ClockEvent[] {
  const { storedEvents, newEvents, corrections, policy, createId } = input;
  const eventsByDate = groupBy(
    applyCorrectedStarts([...storedEvents, ...newEvents], corrections),
    (event) => event.date,
  );
  const shiftOffEvents = newEvents.filter((event) => event.kind === 'shift_off');
  return uniq(shiftOffEvents.map((event) => event.date))
    .filter((date) => !findAppliedCorrection(corrections, date))
    .flatMap((date) => buildAutoBreakEvent(eventsByDate[date] ?? [], policy, createId()) ?? []);
}

/** Calculates the timesheet that the server will store for each date of `newEvents`. */
export function calculateTimesheetUpdates(
  input: AutoBreakInput & TimesheetSources,
): TimesheetUpdate[] {
  const { storedEvents, newEvents } = input;
  const autoBreakEvents = listDueAutoBreakEvents(input);
  const eventsByDate = groupBy(
    [...storedEvents, ...newEvents, ...autoBreakEvents],
    (event) => event.date,
  );

  return uniq(newEvents.map((event) => event.date)).map((date) => ({
    date,
    totals: calculateTimesheet(eventsByDate[date] ?? [], { ...input, date }),
    autoBreakEvent: autoBreakEvents.find((event) => event.date === date) ?? null,
  }));
}
