import { millisecondsInMinute } from 'date-fns/constants';

/** Returns the whole minutes from the Unix epoch to `instant`. */
export function toEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / millisecondsInMinute);
}

export function fromEpochMinute(epochMinute: number): string {
  return new Date(epochMinute * millisecondsInMinute).toISOString();
}

export function truncateToMinute(instant: string): string {
  return fromEpochMinute(toEpochMinute(instant));
}

/** Truncates each instant to its minute first, so displayed times add up to displayed totals. */
export function calculateMinutesBetween(start: string, end: string): number {
  return toEpochMinute(end) - toEpochMinute(start);
}
