import { type StaffMember, staffMemberSchema } from '@shiftlark/domain/schemas/staff';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';

/** For managers. Fetches nothing while `employeeId` is undefined. */
export function useStaffMember(employeeId: string | undefined): UseQueryResult<StaffMember> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['staff', 'member', employeeId],
    queryFn: () => api.get(`/staff/${employeeId}`, staffMemberSchema),
    enabled: employeeId !== undefined,
  });
}
