import { useConfirmation } from '../../contexts/ConfirmationContext';
import { formatCount } from '../../formatting/counts';
import { useUnsyncedEvents } from '../clock/useLocalClockEvents';
import { useUnsentMessages } from '../messages/useUnsentMessages';
import { useQueuedCorrections } from '../timesheets/useQueuedCorrections';
import { useSessionManager } from './useSessionManager';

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
