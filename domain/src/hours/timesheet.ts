import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { ClockEvent } from '../schemas/clockEvent';
import type { RosteredShift, TimesheetTotals } from '../schemas/timesheet';
import {
  applyCorrectedStarts,
  type CorrectionEffect,
  findAppliedCorrection,
  listAppliedCorrectionsAround,
  listReplacedShiftOnEventIds,
} from './correction';
import { calculateAutoBreakMinutes, isShortenedBelowThreshold } from './defaultBreak';
import { calculateClockOffOverdueAt } from './missedPress';
import type { HoursPolicy } from './policy';
import { findMatchingShift } from './shiftMatching';
import {
  findOverlappedCorrection,
  hasUnreviewedShortBreak,
  listWorkPeriodReviewReasons,
} from './timesheetReview';
import { isOpen, listWorkPeriods, sumWorkedMinutes } from './workPeriod';

/** A timesheet's inputs other than clock events. Both lists may include other dates. */
export interface TimesheetSources {
  /** Oldest first. */
  corrections: CorrectionEffect[];
  shifts: RosteredShift[];
  policy: HoursPolicy;
}

/** Calculates one employee's totals from the `clockEvents` of one business `date`. */
export function calculateTimesheet(
  clockEvents: ClockEvent[],
  sources: TimesheetSources & { date: string },
): TimesheetTotals {
  const { date, corrections, shifts, policy } = sources;
  const correction = findAppliedCorrection(corrections, date);
  const nearbyCorrections = listAppliedCorrectionsAround(corrections, date);
  const replacedIds = listReplacedShiftOnEventIds(corrections, date);
  const unreplacedPeriods = listWorkPeriods(applyCorrectedStarts(clockEvents, corrections)).filter(
    ({ shiftOnEventId }) => !replacedIds.includes(shiftOnEventId),
  );
  const countedPeriods = unreplacedPeriods.filter(
    (workPeriod) => !findOverlappedCorrection(workPeriod, nearbyCorrections),
  );
  const workPeriods = [
    ...countedPeriods.map(({ date, events, ...workPeriod }) => workPeriod),
    ...(correction?.workPeriods ?? []).map((corrected) => ({ ...corrected, shiftOnEventId: null })),
  ].map((period) => ({ ...period, shiftId: findMatchingShift(period, shifts)?.id ?? null }));

  // A corrected date has no default break.
  const hasDefaultBreak =
    !correction && !isShortenedBelowThreshold(clockEvents, countedPeriods, policy);
  const autoBreakMinutes = hasDefaultBreak
    ? calculateAutoBreakMinutes(clockEvents, countedPeriods)
    : 0;
  const openWorkPeriod = unreplacedPeriods.find(isOpen);

  const reviewReasons = unreplacedPeriods.flatMap((workPeriod) =>
    listWorkPeriodReviewReasons(workPeriod, nearbyCorrections, sources),
  );
  if (!correction && !openWorkPeriod && hasUnreviewedShortBreak(countedPeriods, policy))
    reviewReasons.push('short_break');
  if (corrections.some((other) => other.date === date && other.status === 'pending'))
    reviewReasons.unshift('pending_correction');

  return {
    workedMinutes: sumWorkedMinutes(workPeriods) - autoBreakMinutes,
    breakMinutes: sumBy(workPeriods, (workPeriod) => workPeriod.breakMinutes) + autoBreakMinutes,
    isDefaultBreak: autoBreakMinutes > 0,
    status: openWorkPeriod ? 'open' : 'closed',
    workPeriods: sortBy(workPeriods, ['start']),
    reviewReasons: uniq(reviewReasons),
    clockOffOverdueAt: openWorkPeriod ? calculateClockOffOverdueAt(openWorkPeriod, sources) : null,
  };
}
