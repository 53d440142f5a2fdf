import type { TimesheetTotals, WorkPeriod } from '@shiftlark/domain/schemas/timesheet';

import { formatDuration } from './durations';
import type { TimeFormatters } from './times';

export const TIMESHEET_ERROR_MESSAGES: Record<string, string> = {
  correction_pending: 'This day already has a correction waiting for a manager.',
  correction_overlap: 'These times overlap a correction for the day before or after.',
  correction_not_pending: 'This correction has already been decided or withdrawn.',
  already_reviewed: 'This has already been reviewed.',
  own_timesheet: 'Another manager has to review your own hours.',
  invalid_input: 'These times were not accepted. Check them, and this phone’s clock.',
};

/** Formats as "No break", "45 min break" or "30 min default break". */
export function describeBreak(
  totals: Pick<TimesheetTotals, 'breakMinutes' | 'isDefaultBreak'>,
): string {
  if (totals.breakMinutes === 0) return 'No break';
  return `${formatDuration(totals.breakMinutes)} ${totals.isDefaultBreak ? 'default break' : 'break'}`;
}

/** Formats as "9:00 am – 5:00 pm", or "9:00 am –" while the work period is open. */
export function formatWorkPeriod(
  { start, end }: Pick<WorkPeriod, 'start' | 'end'>,
  { formatTime, formatTimeRange }: TimeFormatters,
): string {
  return end === null ? `${formatTime(start)} –` : formatTimeRange(start, end);
}

export function describeCorrectionError(errorCode: string): string {
  return TIMESHEET_ERROR_MESSAGES[errorCode] ?? 'Check the times and send it again.';
}
