import { toBusinessDate } from '../businessDate';
import type { Business } from '../schemas/business';
import type { ClockEvent, ClockEventBatch } from '../schemas/clockEvent';
import type { Employee } from '../schemas/employee';
import { findRejections, hasClockSkew } from './eventRejection';

interface BatchContext {
  employee: Employee;
  business: Business;
  now: Date;
  acceptedEvents: ClockEvent[];
}

/** Sets the business date, flags and sync result of each event. `batch` holds only new events. */
export function evaluateBatch(
  batch: ClockEventBatch,
  { employee, business, now, acceptedEvents }: BatchContext,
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
      date: toBusinessDate(shiftOnEvent.at, business.timezone),
      durationMinutes: null,
      hasClockSkew: hasClockSkew(batch.deviceSentAt, now),
      syncState: rejections.has(event.id) ? 'rejected' : 'synced',
      rejectionReason: rejections.get(event.id) ?? null,
    };
  });
}
