import type { PasswordChangeInput } from '@shiftlark/domain/schemas/auth';

import { useConfirmation } from '../contexts/ConfirmationContext';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { formatCount } from '../formatting/counts';
import { getSessionManager, type SessionManager } from '../services/session/SessionManager';
import { type AppMutation, useAppMutation } from './useAppMutation';
import { useUnsyncedEvents } from './useClockEvents';
import { useQueuedCorrections } from './useCorrections';
import { useUnsentMessages } from './useUnsentMessages';

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}

/** Returns a function that signs out, after a warning if anything is still queued. */
export function useSignOut(): () => Promise<void> {
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();
  const unsentCounts = {
    'clock time': useUnsyncedEvents().length,
    correction: useQueuedCorrections().length,
    message: useUnsentMessages().length,
  };
  const unsentItems = Object.entries(unsentCounts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));

  return async () => {
    const isConfirmed =
      unsentItems.length === 0 ||
      (await requestConfirmation({
        icon: 'cloud-alert-outline',
        title: `${unsentItems.join(' and ')} not sent yet`,
        message:
          'Nothing is lost if you sign out, but nothing more is sent until you sign in on this phone again.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay',
      }));
    if (isConfirmed) await sessionManager.signOut();
  };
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
