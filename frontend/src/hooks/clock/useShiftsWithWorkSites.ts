import type { Shift } from '@shiftlark/domain/schemas/shift';
import { type WorkSite, workSiteSchema } from '@shiftlark/domain/schemas/workSite';
import type { ShiftWithWorkSite } from '@shiftlark/domain/workSite';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { rosterQueryKeys } from '../roster/rosterQueryKeys';
import { useRosteredShifts } from '../roster/useRosteredShifts';

/** Under the roster's key, because a roster change can add a location. */
const WORK_SITES_QUERY_KEY = [...rosterQueryKeys.all, 'workSites'];

function attachWorkSite(shift: Shift, workSites: WorkSite[]): ShiftWithWorkSite {
  const location = shift.location.toLowerCase();
  const workSite = workSites.find((site) => site.location.toLowerCase() === location) ?? null;
  return { ...shift, workSite };
}

/** The employee's rostered shifts with their sites. Both are cached, so a press is measured offline too. */
export function useShiftsWithWorkSites(): ShiftWithWorkSite[] {
  const { api } = useSession();
  const rosteredShifts = useRosteredShifts();
  const { data: workSites = [] } = useQuery({
    queryKey: WORK_SITES_QUERY_KEY,
    queryFn: () => api.getAllItems('/work-sites', workSiteSchema),
  });
  return rosteredShifts.map((shift) => attachWorkSite(shift, workSites));
}
