import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { canFollow, type SequencedEvent, sortClockEvents } from '../clock/clockState';
import { calculateMinutesBetween } from '../duration';
import type { ClockEvent } from '../schemas/clockEvent';
import type { WorkPeriod } from '../schemas/timesheet';

type Interval = Pick<WorkPeriod, 'start' | 'end'>;

/** A work period with its clock events, in time order. */
export interface ClockedWorkPeriod extends WorkPeriod {
  shiftOnEventId: string;
  date: string;
  events: ClockEvent[];
}

/** Returns `shiftOnEvent` and those of `sortedEvents` that validly continue its work period. */
export function collectWorkPeriodEvents<Event extends SequencedEvent>(
  shiftOnEvent: Event,
  sortedEvents: Event[],
): Event[] {
  const events = [shiftOnEvent];
  for (const event of sortedEvents.slice(sortedEvents.indexOf(shiftOnEvent) + 1)) {
    if (event.kind !== 'shift_on' && canFollow(events.at(-1), event)) events.push(event);
  }
  return events;
}

function sumEndedBreakMinutes(events: ClockEvent[]): number {
  let breakMinutes = 0;
  for (const [index, event] of events.entries()) {
    const nextEvent = events[index + 1];
    if (event.kind === 'break_on' && nextEvent) {
      breakMinutes += calculateMinutesBetween(event.at, nextEvent.at);
    }
  }
  return breakMinutes;
}

/**
 * Groups `clockEvents` into work periods, earliest first. Excludes rejected events, and unsynced
 * events that are invalid state transitions, which the server will reject.
 */
export function listWorkPeriods(clockEvents: ClockEvent[]): ClockedWorkPeriod[] {
  const sortedEvents = sortClockEvents(
    clockEvents.filter((event) => event.syncState !== 'rejected'),
  );
  const eventsByShiftOnId = groupBy(sortedEvents, (event) => event.shiftOnEventId);

  return sortedEvents
    .filter((event) => event.kind === 'shift_on')
    .map((shiftOnEvent) => {
      const events = collectWorkPeriodEvents(
        shiftOnEvent,
        eventsByShiftOnId[shiftOnEvent.id] ?? [],
      );
      return {
        shiftOnEventId: shiftOnEvent.id,
        shiftId: shiftOnEvent.shiftId,
        date: shiftOnEvent.date,
        start: shiftOnEvent.at,
        end: events.find((event) => event.kind === 'shift_off')?.at ?? null,
        breakMinutes: sumEndedBreakMinutes(events),
        events,
      };
    });
}

/** Returns the latest work period if it is still open. */
export function findOpenWorkPeriod(clockEvents: ClockEvent[]): ClockedWorkPeriod | undefined {
  const latestShiftOnEvent = sortClockEvents(
    clockEvents.filter((event) => event.kind === 'shift_on' && event.syncState !== 'rejected'),
  ).at(-1);
  const latestWorkPeriod = listWorkPeriods(
    clockEvents.filter((event) => event.shiftOnEventId === latestShiftOnEvent?.id),
  ).at(-1);
  return latestWorkPeriod?.end === null ? latestWorkPeriod : undefined;
}

/** Returns the minutes worked in `openWorkPeriod` up to `now`, excluding breaks. */
export function calculateRunningMinutes(openWorkPeriod: ClockedWorkPeriod, now: Date): number {
  const lastEvent = openWorkPeriod.events.at(-1);
  const workedUntil = lastEvent?.kind === 'break_on' ? lastEvent.at : now.toISOString();
  const elapsedMinutes = calculateMinutesBetween(openWorkPeriod.start, workedUntil);
  return Math.max(0, elapsedMinutes - openWorkPeriod.breakMinutes);
}

/** Returns the minutes from start to end, breaks included: 0 while the work period is open. */
export function calculateElapsedMinutes({ start, end }: Interval): number {
  return end === null ? 0 : calculateMinutesBetween(start, end);
}

export function hasBreakEvent(workPeriod: ClockedWorkPeriod): boolean {
  return workPeriod.events.some((event) => event.kind === 'break_on');
}

/** Sums the minutes of the closed `workPeriods`, minus `breakMinutes`. */
export function sumWorkedMinutes(workPeriods: (Interval & { breakMinutes: number })[]): number {
  return sumBy(
    workPeriods.filter((workPeriod) => workPeriod.end !== null),
    (workPeriod) => calculateElapsedMinutes(workPeriod) - workPeriod.breakMinutes,
  );
}

function startsBeforeEnd({ start }: Interval, { end }: Interval): boolean {
  return end === null || calculateMinutesBetween(start, end) > 0;
}

/** Whether the intervals share a minute. A null `end` is unbounded. */
export function hasOverlap(left: Interval, right: Interval): boolean {
  return startsBeforeEnd(left, right) && startsBeforeEnd(right, left);
}
