import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { canFollow, type SequencedEvent, sortClockEvents } from '../clock/clockState';
import { calculateMinutesBetween } from '../duration';
import type { ClockEvent } from '../schemas/clockEvent';
import type { ClockedBreak, WorkPeriod } from '../schemas/timesheet';
import { sumMinutes } from './intervals';

type Interval = Pick<WorkPeriod, 'start' | 'end'>;

/** A work period with its clock events, in time order. */
export interface ClockedWorkPeriod extends Omit<WorkPeriod, 'shiftId'> {
  shiftOnEventId: string;
  breaks: ClockedBreak[];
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

function listEndedBreaks(events: ClockEvent[]): ClockedBreak[] {
  return events.flatMap(({ kind, at: start }, index) => {
    const breakOffEvent = events[index + 1];
    if (kind !== 'break_on' || !breakOffEvent || breakOffEvent.isManualEntry) return [];
    const { at: end, maxPaidBreakMinutes = 0 } = breakOffEvent;
    const isPaid =
      maxPaidBreakMinutes > 0 && calculateMinutesBetween(start, end) <= maxPaidBreakMinutes;
    return { start, end, isPaid };
  });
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
      const breaks = listEndedBreaks(events);
      return {
        shiftOnEventId: shiftOnEvent.id,
        date: shiftOnEvent.date,
        start: shiftOnEvent.at,
        end: events.find((event) => event.kind === 'shift_off' && !event.isManualEntry)?.at ?? null,
        breakMinutes: sumMinutes(breaks.filter(({ isPaid }) => !isPaid)),
        breaks,
        events,
      };
    });
}

/** Whether the employee is still clocked on. After a manual clock off, they are not and `end` is null. */
export function isOpen({ events }: ClockedWorkPeriod): boolean {
  return events.at(-1)?.kind !== 'shift_off';
}

export function findOpenBreakStart({ events }: ClockedWorkPeriod): string | undefined {
  const lastEvent = events.at(-1);
  return lastEvent?.kind === 'break_on' ? lastEvent.at : undefined;
}

/** Returns the latest work period if it is still open. */
export function findOpenWorkPeriod(clockEvents: ClockEvent[]): ClockedWorkPeriod | undefined {
  const latestShiftOnEvent = sortClockEvents(
    clockEvents.filter((event) => event.kind === 'shift_on' && event.syncState !== 'rejected'),
  ).at(-1);
  const latestWorkPeriod = listWorkPeriods(
    clockEvents.filter((event) => event.shiftOnEventId === latestShiftOnEvent?.id),
  ).at(-1);
  return latestWorkPeriod && isOpen(latestWorkPeriod) ? latestWorkPeriod : undefined;
}

/** Returns the minutes worked in `openWorkPeriod` up to `now`, excluding breaks. */
export function calculateRunningMinutes(openWorkPeriod: ClockedWorkPeriod, now: Date): number {
  const workedUntil = findOpenBreakStart(openWorkPeriod) ?? now.toISOString();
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

export function sumPaidBreakMinutes(workPeriods: WorkPeriod[]): number {
  return sumMinutes(
    workPeriods.flatMap(({ breaks = [] }) => breaks).filter(({ isPaid }) => isPaid),
  );
}
