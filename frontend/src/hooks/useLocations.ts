import { type StaffLocation, staffLocationSchema } from '@shiftlark/domain/schemas/location';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';

/** For managers. The list is empty in a business whose staff have no locations. */
export function useLocations(): UseQueryResult<StaffLocation[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.staffLocations,
    queryFn: () => api.getAllItems('/locations', staffLocationSchema),
  });
}

/** Empty for a manager of the whole business. A change to it opens a new session. */
export function useManagedLocations(): string[] {
  return useSession().initialProfile.managedLocations;
}
