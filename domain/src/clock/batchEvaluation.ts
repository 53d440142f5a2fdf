import { isSameOrAdjacentDate, toBusinessDate } from '../businessDate';
import { getWorkPeriodDate } from '../hours/shiftMatching';
import type { Business } from '../schemas/business';
import type { ClockEvent, ClockEventBatch } from '../schemas/clockEvent';
import type { Employee } from '../schemas/employee';
import type { RosteredShift } from '../schemas/timesheet';
import { findRejections, hasClockSkew } from './eventRejection';

interface BatchContext {
  employee: Employee;
  business: Business;
  now: Date;
  acceptedEvents: ClockEvent[];
  rosteredShifts: RosteredShift[];
}

/** Keeps the `date` that the phone fixed, so that a resend gets it whatever the roster says by then. */
function resolveDate(
  { at, date }: { at: string; date?: string },
  rosteredShifts: RosteredShift[],
  timezone: string,
): string {
  return date && isSameOrAdjacentDate(date, toBusinessDate(at, timezone))
    ? date
    : getWorkPeriodDate(at, rosteredShifts, timezone);
}

/** Sets the business date, flags and sync result of each event. `batch` holds only new events. */
export function evaluateBatch(
  batch: ClockEventBatch,
  { employee, business, now, acceptedEvents, rosteredShifts }: BatchContext,
): ClockEvent[] {
  const eventsById = new Map(
    [...acceptedEvents, ...batch.events].map((event) => [event.id, event]),
  );
  const rejections = findRejections({
    acceptedEvents,
    newEvents: batch.events,
    now,
    timezone: business.timezone,
    employmentEndDate: employee.employmentEndDate,
  });

  return batch.events.map((event) => {
    const shiftOnEvent = eventsById.get(event.shiftOnEventId) ?? event;
    return {
      ...event,
      employeeId: employee.id,
      date: resolveDate(shiftOnEvent, rosteredShifts, business.timezone),
      durationMinutes: null,
      hasClockSkew: event.hasClockSkew === true || hasClockSkew(batch.deviceSentAt, now),
      maxPaidBreakMinutes: business.maxPaidBreakMinutes,
      syncState: rejections.has(event.id) ? 'rejected' : 'synced',
      rejectionReason: rejections.get(event.id) ?? null,
    };
  });
}
