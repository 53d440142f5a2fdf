import type { TimesheetTotals } from '@shiftlark/domain/schemas/timesheet';

import { formatDuration } from './durations';

/** Formats as "No break", "45 min break" or "30 min default break". */
export function describeBreak(
  totals: Pick<TimesheetTotals, 'breakMinutes' | 'isDefaultBreak'>,
): string {
  if (totals.breakMinutes === 0) return 'No break';
  return `${formatDuration(totals.breakMinutes)} ${totals.isDefaultBreak ? 'default break' : 'break'}`;
}
