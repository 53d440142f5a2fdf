import type { Services } from './Services';
import { getSessionManager } from './session/SessionManager';

/** Sends the queue and shows waiting notifications. Resolves with false if sending failed. */
export async function runBackgroundSync(services: Services): Promise<boolean> {
  const sessionManager = getSessionManager(services);
  await sessionManager.restoreSession();
  return sessionManager.getSession()?.synchronizeRecords() ?? true;
}
