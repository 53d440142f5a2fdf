import { compact } from 'es-toolkit/array';

import type { ClockEvent } from '../schemas/clockEvent';
import type { ReviewItem } from '../schemas/review';
import type { ReviewReason, RosteredShift, TimesheetTotals } from '../schemas/timesheet';
import { isOffSite } from '../workSite';
import type { CorrectionEffect } from './correction';
import { findMissedPress, isClockOffMissing } from './missedPress';
import { type ClockedWorkPeriod, hasOverlap } from './workPeriod';

export function findOverlappedCorrection(
  workPeriod: ClockedWorkPeriod,
  appliedCorrections: CorrectionEffect[],
): CorrectionEffect | undefined {
  return appliedCorrections.find((correction) =>
    correction.workPeriods.some((corrected) => hasOverlap(corrected, workPeriod)),
  );
}

/** Lists the unresolved review reasons of a `workPeriod` that no correction replaces. */
export function listWorkPeriodReviewReasons(
  workPeriod: ClockedWorkPeriod,
  appliedCorrections: CorrectionEffect[],
  shifts: RosteredShift[],
): ReviewReason[] {
  const { events, end } = workPeriod;
  const unreviewedEvents = events.filter((event) => !event.reviewedAt);
  // A `reviewedAt` before the correction's `decidedAt` does not resolve the overlap.
  const overlappedAt = findOverlappedCorrection(workPeriod, appliedCorrections)?.decidedAt;
  const hasUnreviewedOverlap =
    overlappedAt && events.some(({ reviewedAt }) => !reviewedAt || reviewedAt < overlappedAt);

  return compact([
    unreviewedEvents.some((event) => event.hasClockSkew) ? 'clock_skew' : null,
    hasUnreviewedOverlap ? 'correction_overlap' : null,
    end && unreviewedEvents.length > 0 ? findMissedPress(workPeriod, end, shifts) : null,
  ]);
}

/** Returns `reviewReasons`, plus `missing_clock_off` once `now` reaches `clockOffOverdueAt`. */
export function listCurrentReviewReasons(totals: TimesheetTotals, now: Date): ReviewReason[] {
  return isClockOffMissing(totals, now)
    ? [...totals.reviewReasons, 'missing_clock_off']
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
