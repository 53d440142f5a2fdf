import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Formats a `yyyy-MM-dd` date as "Thu 11 March". */
export function formatNotificationDate(date: string): string {
  return format(parseISO(date), 'EEE d MMMM');
}
