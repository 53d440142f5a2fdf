const MILLISECONDS_PER_MINUTE = 60_000;

function toEpochMinute(instant: string): number {
  return Math.floor(Date.parse(instant) / MILLISECONDS_PER_MINUTE);
}

/** Truncates each instant to its minute first, so displayed times add up to displayed totals. */
export function calculateMinutesBetween(start: string, end: string): number {
  return toEpochMinute(end) - toEpochMinute(start);
}
