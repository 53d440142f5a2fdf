import { correctionSchema } from '@shiftlark/domain/schemas/correction';

import { cacheCorrection } from '../../services/clock/timesheetRecords';
import { discardQueuedCorrection } from '../../services/corrections/correctionQueue';
import { type TimesheetMutation, useTimesheetMutation } from './useTimesheetMutation';

export function useWithdrawCorrection(): TimesheetMutation<{ id: string; isQueued: boolean }> {
  return useTimesheetMutation(async (session, { id, isQueued }) => {
    // A sync may have sent a queued correction while its confirmation dialog was open.
    if (isQueued && (await discardQueuedCorrection(session, id))) return;
    const url = `/timesheet-corrections/${id}/withdrawal`;
    cacheCorrection(session, await session.api.post(url, correctionSchema));
  });
}
