import type { DateRange } from '@shiftlark/domain/businessDate';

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
