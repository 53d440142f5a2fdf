import type { OverlappedWork } from '@shiftlark/domain/hours/correctionOverlap';
import type { Hours } from '@shiftlark/domain/hours/timesheetDays';
import { sumPaidBreakMinutes } from '@shiftlark/domain/hours/workPeriod';
import type { WorkPeriod } from '@shiftlark/domain/schemas/timesheet';
import { compact } from 'es-toolkit/array/compact';

import { formatDate } from './dates';
import { formatDuration } from './durations';
import type { TimeFormatters } from './times';

export const TIMESHEET_ERROR_MESSAGES: Record<string, string> = {
  correction_pending: 'This day already has a correction waiting for a manager.',
  correction_overlap: 'These times overlap other work. Open the day to see which.',
  start_not_first: 'The start has to be before the first break and the clock off.',
  timesheet_changed: 'This day changed after you opened the form. Go back and check it first.',
  correction_not_pending: 'This correction has already been decided or withdrawn.',
  already_reviewed: 'This has already been reviewed.',
  own_timesheet: 'Another manager has to review your own hours.',
  invalid_input: 'These times were not accepted. Check them, and this phone’s clock.',
};

/** Formats as "No break", "30 min default break" or "45 min break, 10 min paid break". */
export function describeBreak({ breakMinutes, isDefaultBreak, workPeriods }: Hours): string {
  const paidMinutes = sumPaidBreakMinutes(workPeriods);
  const descriptions = compact([
    breakMinutes > 0 &&
      `${formatDuration(breakMinutes)} ${isDefaultBreak ? 'default break' : 'break'}`,
    paidMinutes > 0 && `${formatDuration(paidMinutes)} paid break`,
  ]);
  return descriptions.join(', ') || 'No break';
}

/** Formats as "9:00 am – 5:00 pm", or "From 9:00 am" while the work period is open. */
export function formatWorkPeriod(
  { start, end }: Pick<WorkPeriod, 'start' | 'end'>,
  { formatTime, formatTimeRange }: TimeFormatters,
): string {
  return end === null ? `From ${formatTime(start)}` : formatTimeRange(start, end);
}

export function describeCorrectionError(errorCode: string): string {
  return TIMESHEET_ERROR_MESSAGES[errorCode] ?? 'Check the times and send it again.';
}

export function describeOverlappedWork(
  { date, start, end }: OverlappedWork,
  { formatTime, formatTimeRange }: TimeFormatters,
): string {
  const times =
    end === null ? `from ${formatTime(start)}, with no clock off` : formatTimeRange(start, end);
  return `These times overlap work on ${formatDate(date, 'long')} (${times}). One of the two has to be corrected first.`;
}
