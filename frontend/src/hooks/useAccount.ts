import type { PasswordChangeInput } from '@shiftlark/domain/schemas/auth';

import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { getSessionManager, type SessionManager } from '../services/session/SessionManager';
import { type AppMutation, useAppMutation } from './useAppMutation';

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}

export function useChangePassword(): AppMutation<PasswordChangeInput> {
  const session = useSession();
  return useAppMutation({
    isForm: true,
    mutationFn: (input) => session.changePassword(input),
    successMessage: 'Password changed.',
    // The default gcTime would keep both passwords in memory for five minutes.
    gcTime: 0,
  });
}
