const MINUTES_PER_HOUR = 60;

/** Formats as "45 min", "8 h" or "7 h 30 min", with a no-break space before each unit. */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes}\u00A0min`;
  return minutes === 0 ? `${hours}\u00A0h` : `${hours}\u00A0h ${minutes}\u00A0min`;
}

/** Formats as "29.67 hours", the form that a pay slip uses. */
export function formatDecimalHours(totalMinutes: number): string {
  return `${(totalMinutes / MINUTES_PER_HOUR).toFixed(2)} hours`;
}
