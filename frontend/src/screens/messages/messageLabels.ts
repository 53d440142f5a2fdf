import type { BusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';

export const OWN_THREAD_TITLE = 'Management';

/** Formats as "Today", "Yesterday" or "Mon 8 Mar", and as "8 March 2026" in another year. */
export function formatMessageDate(
  date: string,
  { today, formatRelativeDate }: BusinessTime,
): string {
  const isCurrentYear = formatDate(date, 'year') === formatDate(today, 'year');
  return isCurrentYear ? formatRelativeDate(date) : formatDate(date, 'dayMonthYear');
}
