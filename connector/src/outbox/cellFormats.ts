import { tzOffset } from '@date-fns/tz';
import { formatFullName } from '@shiftlark/domain/personName';
import type { EmployeeReference } from '@shiftlark/domain/schemas/exportBatch';
import { addMinutes } from 'date-fns/addMinutes';
import { minutesInHour } from 'date-fns/constants';

export function formatYesOrNo(value: boolean): string {
  return value ? 'yes' : 'no';
}

export function formatHours(minutes: number): string {
  return (minutes / minutesInHour).toFixed(4);
}

/** Returns `yyyy-MM-dd`, `HH:mm:ss` and `±HH:mm`. */
export function toZonedParts(
  instant: string,
  timezone: string,
): { date: string; time: string; offset: string } {
  const offsetMinutes = tzOffset(timezone, new Date(instant));
  const isoText = addMinutes(instant, offsetMinutes).toISOString();
  const sign = offsetMinutes < 0 ? '-' : '+';
  const offsetText = addMinutes(0, Math.abs(offsetMinutes)).toISOString().slice(11, 16);
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 19), offset: sign + offsetText };
}

/** Such as `2027-03-08T09:00:00+11:00`. */
export function formatZonedDateTime(instant: string, timezone: string): string {
  const { date, time, offset } = toZonedParts(instant, timezone);
  return `${date}T${time}${offset}`;
}

/** Such as `09:00+11:00`, which a roster file accepts. */
export function formatZonedTime(instant: string, timezone: string): string {
  const { time, offset } = toZonedParts(instant, timezone);
  return time.slice(0, 5) + offset;
}

/** Such as `Priya Nair (1001)`. */
export function formatEmployee(employee: EmployeeReference): string {
  return `${formatFullName(employee)} (${employee.employeeExternalId})`;
}
