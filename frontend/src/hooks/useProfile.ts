import type { Profile } from '@shiftlark/domain/schemas/employee';
import { type DefinedUseQueryResult, useQuery } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';

export function useProfileQuery(): DefinedUseQueryResult<Profile> {
  const session = useSession();
  return useQuery({
    queryKey: queryKeys.profile,
    queryFn: () => session.fetchProfile(),
    initialData: session.initialProfile,
    initialDataUpdatedAt: 0,
  });
}

/** The signed-in employee and their business. Always available, offline too. */
export function useProfile(): Profile {
  return useProfileQuery().data;
}
