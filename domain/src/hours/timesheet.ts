import { sortBy, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import type { ClockEvent } from '../schemas/clockEvent';
import type { CorrectedWorkPeriod } from '../schemas/correction';
import type { RosteredShift, TimesheetTotals, WorkPeriod } from '../schemas/timesheet';
import {
  type CorrectionEffect,
  findAppliedCorrection,
  listAppliedCorrectionsAround,
  listReplacedShiftOnEventIds,
} from './correction';
import { calculateClockOffOverdueAt } from './missedPress';
import { findOverlappedCorrection, listWorkPeriodReviewReasons } from './timesheetReview';
import {
  type ClockedWorkPeriod,
  hasBreakEvent,
  hasOverlap,
  listWorkPeriods,
  sumWorkedMinutes,
} from './workPeriod';

/** A timesheet's inputs other than clock events. Both lists may include other dates. */
export interface TimesheetSources {
  /** Oldest first. */
  corrections: CorrectionEffect[];
  shifts: RosteredShift[];
}

function toWorkPeriod(corrected: CorrectedWorkPeriod, shifts: RosteredShift[]): WorkPeriod {
  const shift = shifts.find((candidate) => hasOverlap(candidate, corrected));
  return { ...corrected, shiftOnEventId: null, shiftId: shift?.id ?? null };
}

/** Returns the minutes that the `auto_break` among `clockEvents` deducts from `countedPeriods`. */
function calculateAutoBreakMinutes(
  clockEvents: ClockEvent[],
  countedPeriods: ClockedWorkPeriod[],
): number {
  // Any real break replaces the auto_break, even one in a later work period.
  if (countedPeriods.some(hasBreakEvent)) return 0;
  const minutes = clockEvents.find((event) => event.kind === 'auto_break')?.durationMinutes ?? 0;
  // An adjacent date's correction can exclude the work period that the auto_break was recorded for.
  return sumWorkedMinutes(countedPeriods) > minutes ? minutes : 0;
}

/** Calculates one employee's totals from the `clockEvents` of one business `date`. */
export function calculateTimesheet(
  clockEvents: ClockEvent[],
  { date, corrections, shifts }: TimesheetSources & { date: string },
): TimesheetTotals {
  const correction = findAppliedCorrection(corrections, date);
  const nearbyCorrections = listAppliedCorrectionsAround(corrections, date);
  const replacedIds = listReplacedShiftOnEventIds(corrections, date);
  const unreplacedPeriods = listWorkPeriods(clockEvents).filter(
    ({ shiftOnEventId }) => !replacedIds.includes(shiftOnEventId),
  );
  const countedPeriods = unreplacedPeriods.filter(
    (workPeriod) => !findOverlappedCorrection(workPeriod, nearbyCorrections),
  );
  const workPeriods: WorkPeriod[] = [
    ...countedPeriods.map(({ date, events, ...workPeriod }) => workPeriod),
    ...(correction?.workPeriods ?? []).map((corrected) => toWorkPeriod(corrected, shifts)),
  ];

  // A corrected date has no default break.
  const autoBreakMinutes = correction ? 0 : calculateAutoBreakMinutes(clockEvents, countedPeriods);

  const openWorkPeriod = unreplacedPeriods.find((workPeriod) => workPeriod.end === null);
  const reviewReasons = unreplacedPeriods.flatMap((workPeriod) =>
    listWorkPeriodReviewReasons(workPeriod, nearbyCorrections, shifts),
  );
  if (corrections.some((other) => other.date === date && other.status === 'pending'))
    reviewReasons.unshift('pending_correction');

  return {
    workedMinutes: sumWorkedMinutes(workPeriods) - autoBreakMinutes,
    breakMinutes: sumBy(workPeriods, (workPeriod) => workPeriod.breakMinutes) + autoBreakMinutes,
    isDefaultBreak: autoBreakMinutes > 0,
    status: openWorkPeriod ? 'open' : 'closed',
    workPeriods: sortBy(workPeriods, ['start']),
    reviewReasons: uniq(reviewReasons),
    clockOffOverdueAt: openWorkPeriod ? calculateClockOffOverdueAt(openWorkPeriod, shifts) : null,
  };
}
