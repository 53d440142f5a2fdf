import { type CorrectionInput, correctionSchema } from '@shiftlark/domain/schemas/correction';

import { clockQueryKeys } from '../clock/clockQueryKeys';
import { cacheCorrection } from '../clock/timesheetRecords';
import type { Session } from '../session/Session';
import { getCorrectionQueue } from './correctionQueue';

/** Skips a correction whose events still await a position: the sync of those events sends it. */
async function findSendableCorrection(session: Session): Promise<CorrectionInput | undefined> {
  const corrections = await getCorrectionQueue(session).listPendingBodies();
  if (corrections.length === 0) return undefined;

  const localEvents = await session.clockQueue.listEvents();
  const unsyncedShiftOnEventIds = localEvents
    .filter((event) => event.syncState === 'local')
    .map((event) => event.shiftOnEventId);
  return corrections.find(
    ({ replacedShiftOnEventIds = [] }) =>
      !replacedShiftOnEventIds.some((id) => unsyncedShiftOnEventIds.includes(id)),
  );
}

/** Reads the queue again before each correction, so that one withdrawn in the meantime is not sent. */
export async function sendCorrections(session: Session): Promise<void> {
  while (true) {
    const body = await findSendableCorrection(session);
    if (!body) return;

    const correction = await getCorrectionQueue(session).sendRequest(body, correctionSchema);
    if (correction) cacheCorrection(session, correction);
    void session.queryClient.invalidateQueries({ queryKey: clockQueryKeys.all });
  }
}
