import { type CorrectionInput, correctionSchema } from '@shiftlark/domain/schemas/correction';

import { cacheCorrection } from '../clock/timesheetRecords';
import { queryKeys } from '../queryKeys';
import type { Session } from '../session/Session';

/** Skips a correction whose events still await a position: the sync of those events sends it. */
async function listSendableCorrections(session: Session): Promise<CorrectionInput[]> {
  const corrections = await session.correctionQueue.listPendingBodies();
  if (corrections.length === 0) return [];

  const localEvents = await session.clockQueue.listEvents();
  const unsyncedShiftOnEventIds = localEvents
    .filter((event) => event.syncState === 'local')
    .map((event) => event.shiftOnEventId);
  return corrections.filter(
    ({ replacedShiftOnEventIds = [] }) =>
      !replacedShiftOnEventIds.some((id) => unsyncedShiftOnEventIds.includes(id)),
  );
}

export async function sendCorrections(session: Session): Promise<void> {
  for (const body of await listSendableCorrections(session)) {
    const correction = await session.correctionQueue.sendRequest(body, correctionSchema);
    if (correction) cacheCorrection(session.queryClient, correction);
    void session.queryClient.invalidateQueries({ queryKey: queryKeys.clock });
  }
}
