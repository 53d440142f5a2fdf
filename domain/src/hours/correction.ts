import { addCalendarDays, type DateRange, listDates } from '../businessDate';
import { getStateAfter, listKindsForPress } from '../clock/clockState';
import { buildServerEvent } from '../clock/serverEvent';
import type { ClockEvent } from '../schemas/clockEvent';
import type { Correction } from '../schemas/correction';
import { findOpenWorkPeriod } from './workPeriod';

/** The fields of a correction that a timesheet depends on. */
export type CorrectionEffect = Pick<
  Correction,
  'date' | 'status' | 'workPeriods' | 'replacedShiftOnEventIds' | 'decidedAt'
>;

/** Extends `range` by one date at each end, to include overlapping overnight work periods. */
export function includeAdjacentDates({ from, to }: DateRange): DateRange {
  return { from: addCalendarDays(from, -1), to: addCalendarDays(to, 1) };
}

export function isActiveCorrection({ status }: CorrectionEffect): boolean {
  return status === 'pending' || status === 'approved';
}

function listApprovedCorrections(
  corrections: CorrectionEffect[],
  date: string,
): CorrectionEffect[] {
  return corrections.filter(
    (correction) => correction.date === date && correction.status === 'approved',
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

  const at = correction.workPeriods.reduce(
    (latest, { end }) => (end > latest ? end : latest),
    lastEvent.at,
  );
  return listKindsForPress(getStateAfter(lastEvent), 'shift_off').map((kind, index) =>
    buildServerEvent(lastEvent, {
      id: createId(),
      kind,
      at,
      sequenceNumber: lastEvent.sequenceNumber + index + 1,
    }),
  );
}
