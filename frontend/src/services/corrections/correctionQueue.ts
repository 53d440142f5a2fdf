import type { CorrectionInput } from '@shiftlark/domain/schemas/correction';

import { ConnectionError } from '../api/apiErrors';
import { clockQueryKeys } from '../clock/clockQueryKeys';
import type { QueuedRequest } from '../RequestQueue';
import type { Session } from '../session/Session';

export type QueuedCorrection = QueuedRequest<CorrectionInput>;

async function cancelCorrection(session: Session, id: string): Promise<boolean> {
  const isCancelled = await session.correctionQueue.cancelRequest(id);
  await session.queryClient.invalidateQueries({ queryKey: clockQueryKeys.queuedCorrections });
  return isCancelled;
}

/** Resolves with false when the API has the correction. Rejects when that cannot be determined. */
export async function discardQueuedCorrection(session: Session, id: string): Promise<boolean> {
  if (await cancelCorrection(session, id)) return true;

  // An unanswered request could reach the API after its withdrawal, so it needs a response first.
  const isQueueSent = await session.syncEngine.requestSync();
  if (!isQueueSent) throw new ConnectionError('The sync before a withdrawal failed');

  // A correction that the sync found refused is still queued.
  return cancelCorrection(session, id);
}

/** Saves `correction` in place of a queued one with the same id, and starts a sync. */
export async function queueCorrection(
  session: Session,
  correction: CorrectionInput,
): Promise<void> {
  await session.correctionQueue.addRequest(correction);
  await session.queryClient.invalidateQueries({ queryKey: clockQueryKeys.queuedCorrections });
  void session.syncEngine.requestSync();
}
