const MINUTES_PER_HOUR = 60;

/** Formats as "45 min", "8 h" or "7 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Formats as "29.67 hours", the form that a pay slip uses. */
export function formatDecimalHours(totalMinutes: number): string {
  return `${(totalMinutes / MINUTES_PER_HOUR).toFixed(2)} hours`;
}
