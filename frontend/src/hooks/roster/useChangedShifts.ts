import { type Shift, shiftSchema } from '@shiftlark/domain/schemas/shift';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { rosterQueryKeys } from './rosterQueryKeys';

/** The shifts of any date that have an unacknowledged change, earliest first. */
export function useChangedShifts(): Shift[] {
  const { api } = useSession();
  const { data = [] } = useQuery({
    queryKey: rosterQueryKeys.changedShifts,
    queryFn: () => api.getAllItems('/changed-shifts', shiftSchema),
  });
  return data;
}
