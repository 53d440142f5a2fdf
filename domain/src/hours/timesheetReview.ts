import { compact } from 'es-toolkit/array/compact';
import { union } from 'es-toolkit/array/union';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { ClockEvent } from '../schemas/clockEvent';
import type { ReviewItem } from '../schemas/review';
import type { ReviewReason, TimesheetTotals } from '../schemas/timesheet';
import { isOffSite } from '../workSite';
import type { CorrectionEffect } from './correction';
import { findDurationExemption } from './defaultBreak';
import { sumMinutes } from './intervals';
import { listMissedPressReasons, type RosterRules } from './missedPress';
import type { HoursPolicy } from './policy';
import { calculateElapsedMinutes, type ClockedWorkPeriod, hasOverlap, isOpen } from './workPeriod';

const MIN_TOTAL_BREAK_MINUTES = 5;

export function findOverlappedCorrection(
  workPeriod: ClockedWorkPeriod,
  appliedCorrections: CorrectionEffect[],
): CorrectionEffect | undefined {
  if (workPeriod.end === null && !isOpen(workPeriod)) return undefined;
  return appliedCorrections.find((correction) =>
    correction.workPeriods.some((corrected) => hasOverlap(corrected, workPeriod)),
  );
}

/** Lists the unresolved review reasons of a `workPeriod` that no correction replaces. */
export function listWorkPeriodReviewReasons(
  workPeriod: ClockedWorkPeriod,
  appliedCorrections: CorrectionEffect[],
  rules: RosterRules,
): ReviewReason[] {
  const { events, end } = workPeriod;
  if (end === null && !isOpen(workPeriod)) return ['missing_clock_off'];

  const unreviewedEvents = events.filter((event) => !event.reviewedAt);
  // A `reviewedAt` before the correction's `decidedAt` does not resolve the overlap.
  const overlappedAt = findOverlappedCorrection(workPeriod, appliedCorrections)?.decidedAt;
  const hasUnreviewedOverlap =
    overlappedAt && events.some(({ reviewedAt }) => !reviewedAt || reviewedAt < overlappedAt);

  return compact([
    unreviewedEvents.some((event) => event.hasClockSkew) ? 'clock_skew' : null,
    hasUnreviewedOverlap ? 'correction_overlap' : null,
    ...(end && unreviewedEvents.length > 0 ? listMissedPressReasons(workPeriod, end, rules) : []),
  ]);
}

/** Whether the clocked breaks of one date's `workPeriods` are too short to replace its default break. */
export function hasUnreviewedShortBreak(
  workPeriods: ClockedWorkPeriod[],
  policy: HoursPolicy,
): boolean {
  const breaks = workPeriods.flatMap((workPeriod) => workPeriod.breaks);
  return (
    breaks.length > 0 &&
    sumMinutes(breaks) < MIN_TOTAL_BREAK_MINUTES &&
    !findDurationExemption(sumBy(workPeriods, calculateElapsedMinutes), policy) &&
    workPeriods.some(({ events }) => events.some((event) => !event.reviewedAt))
  );
}

export function isClockOffOverdue(
  { clockOffOverdueAt }: Pick<TimesheetTotals, 'clockOffOverdueAt'>,
  now: Date,
): boolean {
  return clockOffOverdueAt !== null && clockOffOverdueAt <= now.toISOString();
}

/** Returns `reviewReasons`, plus `missing_clock_off` once `now` reaches `clockOffOverdueAt`. */
export function listCurrentReviewReasons(
  totals: Pick<TimesheetTotals, 'reviewReasons' | 'clockOffOverdueAt'>,
  now: Date,
): ReviewReason[] {
  return isClockOffOverdue(totals, now)
    ? union(totals.reviewReasons, ['missing_clock_off'])
    : totals.reviewReasons;
}

export function isUnresolvedRejection(event: ClockEvent): boolean {
  return event.syncState === 'rejected' && !event.reviewedAt;
}

/** Lists the same reasons for `day` as `GET /review-items` returns. */
export function listReviewItemReasons(
  day: TimesheetTotals & { clockEvents: ClockEvent[] },
  now: Date,
): ReviewItem['reasons'] {
  const reasons: ReviewItem['reasons'] = [...listCurrentReviewReasons(day, now)];
  const unreviewedEvents = day.clockEvents.filter(
    (event) => event.syncState === 'synced' && !event.reviewedAt,
  );
  if (day.clockEvents.some(isUnresolvedRejection)) reasons.push('rejected_event');
  if (unreviewedEvents.some((event) => event.isLocationMocked)) reasons.push('mocked_location');
  if (unreviewedEvents.some(isOffSite)) reasons.push('off_site');
  return reasons;
}
