import type { PasswordChangeInput } from '@shiftlark/domain/schemas/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';

export function useChangePassword(): UseMutationResult<void, Error, PasswordChangeInput> {
  const session = useSession();
  // Without gcTime, the mutation cache would keep both passwords in memory for five minutes.
  return useMutation({ mutationFn: (input) => session.changePassword(input), gcTime: 0 });
}
