import type { CorrectionInput } from '@shiftlark/domain/schemas/correction';

import { clockQueryKeys } from '../clock/clockQueryKeys';
import { type QueuedRequest, RequestQueue } from '../RequestQueue';
import type { Session } from '../session/Session';

export type QueuedCorrection = QueuedRequest<CorrectionInput>;

export function getCorrectionQueue(session: Session): RequestQueue<CorrectionInput> {
  return new RequestQueue(session, '/timesheet-corrections');
}

/** Resolves with false when the correction has already been sent. */
export async function discardQueuedCorrection(session: Session, id: string): Promise<boolean> {
  const wasQueued = await getCorrectionQueue(session).removeRequest(id);
  await session.queryClient.invalidateQueries({ queryKey: clockQueryKeys.queuedCorrections });
  return wasQueued;
}

/** Saves `correction` in place of a queued one with the same id, and starts a sync. */
export async function queueCorrection(
  session: Session,
  correction: CorrectionInput,
): Promise<void> {
  await getCorrectionQueue(session).addRequest(correction);
  await session.queryClient.invalidateQueries({ queryKey: clockQueryKeys.queuedCorrections });
  void session.syncEngine.requestSync();
}
