import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import { findWorkSite } from '@shiftlark/domain/workSite';

import { useShiftsWithWorkSites } from './useShiftsWithWorkSites';

/** Gives this phone's copies of events their site. `relatedEvents` holds each one's `shift_on`. */
export function useEventsWithWorkSites(
  clockEvents: ClockEvent[],
  relatedEvents = clockEvents,
): ClockEvent[] {
  const rosteredShifts = useShiftsWithWorkSites();
  return clockEvents.map((event) => {
    const isServerCopy = event.workSite !== undefined;
    if (isServerCopy) return event;
    const workSite = findWorkSite(event, relatedEvents, rosteredShifts);
    return workSite ? { ...event, workSite } : event;
  });
}
