import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { type WorkSite, workSiteSchema } from '@shiftlark/domain/schemas/workSite';
import { findWorkSite, type ShiftWithWorkSite } from '@shiftlark/domain/workSite';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { useRosteredShifts } from './useRoster';

function attachWorkSite(shift: Shift, workSites: WorkSite[]): ShiftWithWorkSite {
  const location = shift.location.toLowerCase();
  const workSite = workSites.find((site) => site.location.toLowerCase() === location) ?? null;
  return { ...shift, workSite };
}

/** The employee's rostered shifts with work sites. Both are persisted, so distances work offline. */
export function useShiftsWithWorkSites(): ShiftWithWorkSite[] {
  const { api } = useSession();
  const rosteredShifts = useRosteredShifts();
  const { data: workSites = [] } = useQuery({
    queryKey: queryKeys.workSites,
    queryFn: () => api.getAllItems('/work-sites', workSiteSchema),
  });
  return rosteredShifts.map((shift) => attachWorkSite(shift, workSites));
}

/** Sets `workSite` on local events. `relatedEvents` must include each event's `shift_on`. */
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
