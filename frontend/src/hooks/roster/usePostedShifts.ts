import { type PostedShift, postedShiftSchema } from '@shiftlark/domain/schemas/postedShift';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { useProfile } from '../session/useProfile';
import { rosterQueryKeys } from './rosterQueryKeys';

export function usePostedShifts(): UseQueryResult<PostedShift[]> {
  const { api } = useSession();
  const { role } = useProfile();
  return useQuery({
    queryKey: rosterQueryKeys.postedShifts,
    queryFn: () => api.getAllItems('/posted-shifts', postedShiftSchema),
    enabled: role === 'manager',
  });
}
