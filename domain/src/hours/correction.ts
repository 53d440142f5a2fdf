import { addCalendarDays, type DateRange, listDates } from '../businessDate';
import { buildManualClockOff } from '../clock/serverEvent';
import type { ClockEvent } from '../schemas/clockEvent';
import type { CorrectedStart, Correction } from '../schemas/correction';
import { findOpenWorkPeriod } from './workPeriod';

/** The fields of a correction that a timesheet depends on. */
export type CorrectionEffect = Pick<
  Correction,
  'date' | 'status' | 'workPeriods' | 'replacedShiftOnEventIds' | 'correctedStart' | 'decidedAt'
>;

/** Extends `range` by one date at each end, to include overlapping overnight work periods. */
export function includeAdjacentDates({ from, to }: DateRange): DateRange {
  return { from: addCalendarDays(from, -1), to: addCalendarDays(to, 1) };
}

export function isActiveCorrection({ status }: CorrectionEffect): boolean {
  return status === 'pending' || status === 'approved';
}

/** Lists the approved corrections that replace work periods of `date`. */
function listApprovedCorrections(
  corrections: CorrectionEffect[],
  date: string,
): CorrectionEffect[] {
  return corrections.filter(
    (correction) =>
      correction.date === date && correction.status === 'approved' && !correction.correctedStart,
  );
}

/** Returns the last approved correction for `date`. `corrections` must be sorted oldest first. */
export function findAppliedCorrection(
  corrections: CorrectionEffect[],
  date: string,
): CorrectionEffect | undefined {
  return listApprovedCorrections(corrections, date).at(-1);
}

/** Combines all approved corrections of `date`, so a later correction restores no work period. */
export function listReplacedShiftOnEventIds(
  corrections: CorrectionEffect[],
  date: string,
): string[] {
  return listApprovedCorrections(corrections, date).flatMap(
    (correction) => correction.replacedShiftOnEventIds,
  );
}

/** Returns the applied corrections of `date` and of the dates on each side of it. */
export function listAppliedCorrectionsAround(
  corrections: CorrectionEffect[],
  date: string,
): CorrectionEffect[] {
  if (corrections.length === 0) return [];
  return listDates(includeAdjacentDates({ from: date, to: date })).flatMap(
    (nearbyDate) => findAppliedCorrection(corrections, nearbyDate) ?? [],
  );
}

/** Whether the work period of `shiftOnEventId` is among `clockEvents`, with no other event before `at`. */
export function canMoveStart(
  clockEvents: ClockEvent[],
  { shiftOnEventId, at }: CorrectedStart,
): boolean {
  const events = clockEvents.filter(
    (event) => event.shiftOnEventId === shiftOnEventId && event.syncState !== 'rejected',
  );
  return events.length > 0 && events.every((event) => event.kind === 'shift_on' || event.at > at);
}

/** Returns `clockEvents` with each `shift_on` at its last approved `correctedStart`. */
export function applyCorrectedStarts(
  clockEvents: ClockEvent[],
  corrections: CorrectionEffect[],
): ClockEvent[] {
  const startsById = new Map(
    corrections.flatMap(({ status, correctedStart }) =>
      status === 'approved' && correctedStart && canMoveStart(clockEvents, correctedStart)
        ? [[correctedStart.shiftOnEventId, correctedStart.at]]
        : [],
    ),
  );
  return clockEvents.map((event) => ({ ...event, at: startsById.get(event.id) ?? event.at }));
}

/**
 * Builds the events that close the open work period among `clockEvents`, if `correction` replaces it:
 * at the corrected end, or at the work period's last event when that is later.
 */
export function buildClosingEvents(
  clockEvents: ClockEvent[],
  correction: Correction,
  createId: () => string,
): ClockEvent[] {
  const lastEvent = findOpenWorkPeriod(clockEvents)?.events.at(-1);
  if (!lastEvent || !correction.replacedShiftOnEventIds.includes(lastEvent.shiftOnEventId))
    return [];

  return buildManualClockOff(lastEvent, correction.workPeriods, createId);
}
