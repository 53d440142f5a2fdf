import { type ActivationCode, activationCodeSchema } from '@shiftlark/domain/schemas/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';

/** The code is a secret, so it is kept only in memory and only while its screen is open. */
export function useIssueActivationCode(
  employeeId: string,
): UseMutationResult<ActivationCode, Error, void> {
  const { api } = useSession();
  return useMutation({
    mutationFn: () => api.post(`/staff/${employeeId}/activation-codes`, activationCodeSchema),
    gcTime: 0,
  });
}
