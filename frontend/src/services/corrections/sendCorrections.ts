import { type CorrectionInput, correctionSchema } from '@shiftlark/domain/schemas/correction';

import { clockQueryKeys } from '../clock/clockQueryKeys';
import { cacheCorrection } from '../clock/timesheetRecords';
import type { Session } from '../session/Session';
import { getCorrectionQueue } from './correctionQueue';

async function hasUnsyncedEvents(session: Session, correction: CorrectionInput): Promise<boolean> {
  const localEvents = await session.clockQueue.listEvents();
  return localEvents.some(
    ({ syncState, shiftOnEventId }) =>
      syncState === 'local' && correction.replacedShiftOnEventIds?.includes(shiftOnEventId),
  );
}

/** Skips a correction whose events still await a position: the sync of those events sends it. */
export async function sendCorrections(session: Session): Promise<void> {
  const queue = getCorrectionQueue(session);
  for (const { body, refusalCode } of await queue.listRequests()) {
    if (refusalCode !== null || (await hasUnsyncedEvents(session, body))) continue;
    const correction = await queue.sendRequest(body, correctionSchema);
    if (correction) cacheCorrection(session, correction);
    void session.queryClient.invalidateQueries({ queryKey: clockQueryKeys.all });
  }
}
