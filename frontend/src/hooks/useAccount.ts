import type { PasswordChangeInput } from '@shiftlark/domain/schemas/auth';

import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { getSessionManager, type SessionManager } from '../services/session/SessionManager';
import { type AppMutation, useAppMutation, useRecordId } from './useAppMutation';

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}

export function useChangePassword(): AppMutation<PasswordChangeInput> {
  const session = useSession();
  const requestId = useRecordId();
  return useAppMutation({
    isForm: true,
    mutationFn: (input) => session.changePassword({ ...input, requestId }),
    successMessage: 'Password changed.',
    // The default gcTime would keep both passwords in memory for five minutes.
    gcTime: 0,
  });
}

export function useSignOutEverywhere(): AppMutation {
  const sessionManager = useSessionManager();
  return useAppMutation({ mutationFn: () => sessionManager.signOutEverywhere() });
}
