import { delay } from 'es-toolkit/promise/delay';

import { useConfirmation } from '../contexts/ConfirmationContext';
import { useSession } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';
import { formatCount } from '../formatting/counts';
import type { Session } from '../services/session/Session';
import { useSessionManager } from './useAccount';

const SEND_TIMEOUT_MS = 5000;

const UNSENT_WARNING =
  'Nothing is lost if you sign out, but nothing more is sent until you sign in on this phone again.';
const OFFLINE_WARNING =
  'Signing in needs a connection, so nobody can clock on this phone until there is signal.';

/** Lists what is queued, such as "2 clock times". */
async function listUnsentItems(session: Session): Promise<string[]> {
  const clockEvents = await session.clockQueue.listEvents();
  const recordsByNoun = {
    'clock time': clockEvents.filter(({ syncState }) => syncState === 'local'),
    correction: await session.correctionQueue.listRequests(),
    message: await session.messageQueue.listRequests(),
  };
  return Object.entries(recordsByNoun)
    .filter(([, records]) => records.length > 0)
    .map(([noun, records]) => formatCount(records.length, noun));
}

/** Returns a function that sends what is queued, warns if offline or any remains, and signs out. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { isOnline } = session.services;

  /** Resolves with the items that are still unsent. */
  async function sendUnsentItems(): Promise<string[]> {
    const unsentItems = await listUnsentItems(session);
    if (unsentItems.length === 0 || !isOnline.get()) return unsentItems;
    showToast({
      tone: 'neutral',
      message: `Sending ${unsentItems.join(' and ')} before you sign out…`,
    });
    await session.waitForPresses();
    await Promise.race([session.sendQueues(), delay(SEND_TIMEOUT_MS)]);
    return listUnsentItems(session);
  }

  function confirmSignOut(unsentItems: string[]): Promise<boolean> | boolean {
    const warnings = [
      unsentItems.length > 0 && UNSENT_WARNING,
      !isOnline.get() && OFFLINE_WARNING,
    ].filter(Boolean);
    if (warnings.length === 0) return true;
    return requestConfirmation({
      icon: 'cloud-alert-outline',
      title:
        unsentItems.length > 0
          ? `${unsentItems.join(' and ')} not sent yet`
          : 'Sign out with no signal?',
      message: warnings.join(' '),
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay',
    });
  }

  return async () => {
    // An unreadable queue must not prevent signing out.
    const unsentItems = await sendUnsentItems().catch(session.reportError);
    if ((await confirmSignOut(unsentItems ?? [])) && session.isOpen) await sessionManager.signOut();
  };
}
