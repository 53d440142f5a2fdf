import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { buildServerEvent } from '../clock/serverEvent';
import type { ClockEvent } from '../schemas/clockEvent';
import type { CorrectedWorkPeriod } from '../schemas/correction';
import type { DefaultBreakPolicy, HoursPolicy } from './policy';
import {
  calculateElapsedMinutes,
  type ClockedWorkPeriod,
  hasBreakEvent,
  listWorkPeriods,
  sumWorkedMinutes,
} from './workPeriod';

type DefaultBreakExemption = 'break_taken' | 'not_set' | 'below_threshold' | 'too_short';

/** Returns why `policy` deducts nothing from `elapsedMinutes` without a break, or null. */
export function findDurationExemption(
  elapsedMinutes: number,
  policy: DefaultBreakPolicy,
): DefaultBreakExemption | null {
  if (!policy.defaultBreakMinutes) return 'not_set';
  if (elapsedMinutes < policy.defaultBreakThresholdMinutes) return 'below_threshold';
  if (elapsedMinutes <= policy.defaultBreakMinutes) return 'too_short';
  return null;
}

/** Returns why `policy` deducts nothing from one date's `clockEvents`, or null when it applies. */
export function findDefaultBreakExemption(
  clockEvents: ClockEvent[],
  policy: HoursPolicy,
): DefaultBreakExemption | null {
  const workPeriods = listWorkPeriods(clockEvents);
  if (workPeriods.some(hasBreakEvent)) return 'break_taken';
  return findDurationExemption(sumBy(workPeriods, calculateElapsedMinutes), policy);
}

/**
 * Builds the `auto_break` that is due after a new `shift_off` among one date's `clockEvents`.
 * Returns null when the date is exempt or already has an `auto_break`.
 */
export function buildAutoBreakEvent(
  clockEvents: ClockEvent[],
  policy: HoursPolicy,
  id: string,
): ClockEvent | null {
  const shiftOffEvent = listWorkPeriods(clockEvents)
    .flatMap((workPeriod) => workPeriod.events)
    .filter((event) => event.kind === 'shift_off' && !event.isManualEntry)
    .at(-1);
  const hasAutoBreak = clockEvents.some((event) => event.kind === 'auto_break');
  if (!shiftOffEvent || hasAutoBreak || findDefaultBreakExemption(clockEvents, policy)) return null;

  return buildServerEvent(shiftOffEvent, {
    id,
    kind: 'auto_break',
    sequenceNumber: shiftOffEvent.sequenceNumber + 1,
    durationMinutes: policy.defaultBreakMinutes,
  });
}

/** Whether a correction leaves `countedPeriods` shorter than both `clockEvents` and the threshold. */
export function isShortenedBelowThreshold(
  clockEvents: ClockEvent[],
  countedPeriods: ClockedWorkPeriod[],
  { defaultBreakThresholdMinutes }: HoursPolicy,
): boolean {
  const countedMinutes = sumBy(countedPeriods, calculateElapsedMinutes);
  return (
    countedMinutes < defaultBreakThresholdMinutes &&
    countedMinutes < sumBy(listWorkPeriods(clockEvents), calculateElapsedMinutes)
  );
}

/** Returns the minutes that the `auto_break` among `clockEvents` deducts from `countedPeriods`. */
export function calculateAutoBreakMinutes(
  clockEvents: ClockEvent[],
  countedPeriods: ClockedWorkPeriod[],
): number {
  // Any real break replaces the auto_break, even one in a later work period.
  if (countedPeriods.some(hasBreakEvent)) return 0;
  const minutes = clockEvents.find((event) => event.kind === 'auto_break')?.durationMinutes ?? 0;
  // An adjacent date's correction can exclude the work period that the auto_break was recorded for.
  return sumWorkedMinutes(countedPeriods) > minutes ? minutes : 0;
}

/** Adds `defaultBreakMinutes` to the longest work period, and any remainder to the next longest. */
export function allocateDefaultBreak<Period extends CorrectedWorkPeriod>(
  workPeriods: Period[],
  defaultBreakMinutes: number,
): Period[] {
  const allocatedPeriods: Period[] = [];
  let remainingMinutes = defaultBreakMinutes;
  for (const workPeriod of orderBy(workPeriods, [calculateElapsedMinutes], ['desc'])) {
    const addedMinutes = Math.min(remainingMinutes, sumWorkedMinutes([workPeriod]));
    allocatedPeriods.push({ ...workPeriod, breakMinutes: workPeriod.breakMinutes + addedMinutes });
    remainingMinutes -= addedMinutes;
  }
  return sortBy(allocatedPeriods, ['start']);
}
