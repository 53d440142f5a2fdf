import { useConfirmation } from '../../contexts/ConfirmationContext';
import { formatCount } from '../../formatting/counts';
import { useUnsyncedEvents } from '../clock/useLocalClockEvents';
import { useSessionManager } from './useSessionManager';

/** Returns a function that signs out, after a warning if any clock event is unsynced. */
export function useSignOut(): () => Promise<void> {
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();
  const unsyncedCount = useUnsyncedEvents().length;

  return async () => {
    const isConfirmed =
      unsyncedCount === 0 ||
      (await requestConfirmation({
        icon: 'cloud-alert-outline',
        title: `${formatCount(unsyncedCount, 'clock time')} not sent yet`,
        message:
          'Nothing is lost if you sign out, but your employer will not get these hours until you sign in on this phone again.',
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay',
      }));
    if (isConfirmed) await sessionManager.signOut();
  };
}
