import { sendClockEvents } from './clock/sendClockEvents';
import { sendCorrections } from './corrections/sendCorrections';
import { sendMessages } from './messages/sendMessages';
import type { Session } from './session/Session';

/** Clock events go first, because corrections refer to them. */
export async function sendQueuedRecords(session: Session): Promise<void> {
  await sendClockEvents(session);
  await sendCorrections(session);
  await sendMessages(session);
}
