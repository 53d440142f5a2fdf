import type { Services } from './Services';
import { getSessionManager } from './session/SessionManager';

/** Sends the queue, shows notifications and updates reminders. Resolves with false if sending failed. */
export async function runBackgroundSync(services: Services): Promise<boolean> {
  const sessionManager = getSessionManager(services);
  await sessionManager.restoreSession();
  const session = sessionManager.getSession();
  if (!session) return true;
  const isQueueSent = await session.synchronizeRecords();
  const { timezone } = session.initialProfile.business;
  await session.reminderScheduler.updateScheduleFromServer(timezone);
  return isQueueSent;
}
