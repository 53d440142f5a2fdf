import {
  isUnresolvedRejection,
  listCurrentReviewReasons,
} from '@shiftlark/domain/hours/timesheetReview';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';

import type { Tone } from '../../constants/theme';
import { formatCount } from '../../formatting/counts';
import type { EmployeeDay } from '../../hooks/useTimesheets';

export function hasRecords(day: EmployeeDay): boolean {
  return (
    day.clockEvents.length > 0 ||
    day.workPeriods.length > 0 ||
    day.queuedCorrection !== undefined ||
    day.corrections.some(({ status }) => status !== 'withdrawn')
  );
}

/** Returns the status of a rostered day for which `hasRecords` is false. */
export function getUnworkedDayStatus({ shifts }: EmployeeDay): { label: string; tone: Tone } {
  if (shifts.every(({ isOnLeave }) => isOnLeave)) return { label: 'On leave', tone: 'leave' };
  const isExplained = shifts.every(({ isOnLeave, isAbsent }) => isOnLeave === true || isAbsent);
  return { label: isExplained ? 'Absent' : 'Not clocked', tone: 'neutral' };
}

/** Returns what is wrong with a day that nobody has asked to correct yet, or null. */
export function describeProblem(day: EmployeeDay, now: Date): string | null {
  if (day.queuedCorrection?.errorCode) return 'Correction not sent';
  if (day.pendingCorrection) return null;
  if (listCurrentReviewReasons(day, now).includes('missing_clock_off')) return 'No clock off yet';
  if (day.clockEvents.some(isUnresolvedRejection)) return 'A time was not counted';
  return null;
}

/** Whether an earlier date's `cutOffEvents` suggest work on `day` that it has no record of. */
export function lacksCutOffWork(day: EmployeeDay, cutOffEvents: ClockEvent[]): boolean {
  if (day.corrections.length > 0 || day.queuedCorrection) return false;
  // A clock off alone, on a day with its own clock on, only ended the forgotten work period.
  const hasBreak = cutOffEvents.some(({ date, kind }) => date === day.date && kind === 'break_on');
  return hasBreak || day.workPeriods.length === 0;
}

function isInReview(day: EmployeeDay): boolean {
  return day.pendingCorrection !== undefined || day.reviewReasons.length > 0;
}

/** Explains a total of `days` that a manager may still change, or returns null. */
export function describeDaysInReview(days: EmployeeDay[]): string | null {
  const dayCount = days.filter(isInReview).length;
  return dayCount > 0
    ? `Includes ${formatCount(dayCount, 'day')} in review, so the total may change.`
    : null;
}

export function getDayStatus(day: EmployeeDay): { label: string; tone: Tone } | null {
  const lastDecision = day.corrections.filter(({ decidedAt }) => decidedAt).at(-1)?.status;
  if (day.hasUnsyncedEvents || day.queuedCorrection)
    return { label: 'Not synced', tone: 'neutral' };
  if (day.hasPendingTimes) return { label: 'Pending', tone: 'warning' };
  if (isInReview(day)) return { label: 'In review', tone: 'warning' };
  if (day.status === 'exported') return { label: 'Sent to payroll', tone: 'success' };
  if (day.status === 'open') return { label: 'In progress', tone: 'success' };
  if (lastDecision === 'approved') return { label: 'Corrected', tone: 'primary' };
  if (lastDecision === 'declined') return { label: 'Declined', tone: 'error' };
  return null;
}

/** Returns why `day` cannot be corrected, or null. An employee who is clocked on can always give times. */
export function findCorrectionBlocker(
  day: EmployeeDay,
  isOwnDay: boolean,
  today: string,
): 'future' | 'pending' | null {
  if (day.date > today && day.workPeriods.length === 0) return 'future';
  return day.pendingCorrection && !(isOwnDay && day.status === 'open') ? 'pending' : null;
}
