import { findAppliedCorrection } from '@shiftlark/domain/hours/correction';
import {
  type DefaultBreakPolicy,
  findDefaultBreakExemption,
} from '@shiftlark/domain/hours/defaultBreak';
import type { TimesheetDay } from '@shiftlark/domain/hours/timesheetDays';

import { formatDuration } from '../../../formatting/durations';

/** Says why the default break was or was not deducted from `day`. */
export function explainDefaultBreak(day: TimesheetDay, policy: DefaultBreakPolicy): string {
  if (day.isDefaultBreak) return 'Deducted because no break was clocked.';
  if (findAppliedCorrection(day.corrections, day.date)) return 'As given in the correction.';

  const exemption = findDefaultBreakExemption(day.clockEvents, policy);
  if (exemption === 'break_taken') return 'No default break, because a break was clocked.';
  if (exemption === 'not_set') return 'No default break is set.';

  const threshold = formatDuration(policy.defaultBreakThresholdMinutes);
  if (day.status === 'open') {
    const condition =
      policy.defaultBreakThresholdMinutes > 0 ? ` in a day of ${threshold} or more` : '';
    return `With no break clocked${condition}, ${formatDuration(policy.defaultBreakMinutes ?? 0)} is deducted at clock off.`;
  }
  if (exemption === 'below_threshold') return `No default break on a day under ${threshold}.`;
  if (exemption === 'too_short') return 'No default break on a day this short.';
  return 'No default break applied on this day.';
}
