import { type CorrectionInput, correctionSchema } from '@shiftlark/domain/schemas/correction';
import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import type { RequestQueue } from '../RequestQueue';
import type { ClockQueue } from './ClockQueue';
import { cacheCorrection } from './timesheetRecords';

/** Skips a correction whose clock events still await a position: the sync of those events sends it. */
export async function sendCorrections(
  correctionQueue: RequestQueue<CorrectionInput>,
  clockQueue: ClockQueue,
  queryClient: QueryClient,
): Promise<void> {
  for (const body of await correctionQueue.listPendingBodies()) {
    const hasUnsyncedEvents = (await clockQueue.listEvents()).some(
      ({ syncState, shiftOnEventId }) =>
        syncState === 'local' && body.replacedShiftOnEventIds?.includes(shiftOnEventId),
    );
    if (hasUnsyncedEvents) continue;

    const correction = await correctionQueue.sendRequest(body, correctionSchema);
    if (correction) cacheCorrection(queryClient, correction);
    void queryClient.invalidateQueries({ queryKey: queryKeys.clock });
  }
}
