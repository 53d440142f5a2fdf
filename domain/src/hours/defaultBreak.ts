import { sumBy } from 'es-toolkit/math';

import { buildServerEvent } from '../clock/serverEvent';
import type { Business } from '../schemas/business';
import type { ClockEvent } from '../schemas/clockEvent';
import type { Employee } from '../schemas/employee';
import { calculateElapsedMinutes, hasBreakEvent, listWorkPeriods } from './workPeriod';

export interface DefaultBreakPolicy {
  defaultBreakMinutes: number | null;
  defaultBreakThresholdMinutes: number;
}

export function getDefaultBreakPolicy(
  employee: Pick<Employee, 'defaultBreakMinutes'>,
  business: Business,
): DefaultBreakPolicy {
  return {
    defaultBreakMinutes: employee.defaultBreakMinutes,
    defaultBreakThresholdMinutes: business.defaultBreakThresholdMinutes,
  };
}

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
  policy: DefaultBreakPolicy,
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
  policy: DefaultBreakPolicy,
  id: string,
): ClockEvent | null {
  const shiftOffEvent = listWorkPeriods(clockEvents)
    .flatMap((workPeriod) => workPeriod.events)
    .filter((event) => event.kind === 'shift_off')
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
