import { millisecondsInMinute } from 'date-fns/constants';

function toEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / millisecondsInMinute);
}

export function truncateToMinute(instant: string): string {
  return new Date(toEpochMinute(instant) * millisecondsInMinute).toISOString();
}

/** Truncates each instant to its minute first, so displayed times add up to displayed totals. */
export function calculateMinutesBetween(start: string, end: string): number {
  return toEpochMinute(end) - toEpochMinute(start);
}
