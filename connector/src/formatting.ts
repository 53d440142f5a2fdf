import type { DateRange } from '@shiftlark/domain/businessDate';

const MAX_QUOTED_TEXT_LENGTH = 80;

export function formatNumber(value: number): string {
  return value.toLocaleString('en');
}

/** `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatList(items: readonly string[], type: Intl.ListFormatType): string {
  return new Intl.ListFormat('en-GB', { type }).format(items);
}

/** Spells out the month, so that the result is unambiguous in every locale: `8 Mar 2027`. */
export function formatDate(date: string): string {
  return new Date(date).toLocaleDateString('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });
}

export function formatDateRange({ from, to }: DateRange): string {
  return `${formatDate(from)} to ${formatDate(to)}`;
}

/** Returns one date if `start` equals `end`. */
export function formatDateOrRange(start: string, end: string): string {
  return start === end ? formatDate(start) : formatDateRange({ from: start, to: end });
}

/** Replaces the items after the first `maxCount` with one that counts them. */
export function truncateList(items: string[], maxCount: number): string[] {
  if (items.length <= maxCount) return items;
  return [...items.slice(0, maxCount), `and ${formatNumber(items.length - maxCount)} more`];
}

export function quoteText(text: string): string {
  const isTooLong = text.length > MAX_QUOTED_TEXT_LENGTH;
  // JSON escapes line breaks and the control characters that a terminal would interpret.
  return JSON.stringify(isTooLong ? `${text.slice(0, MAX_QUOTED_TEXT_LENGTH)}...` : text);
}
