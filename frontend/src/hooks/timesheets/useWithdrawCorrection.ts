import { correctionSchema } from '@shiftlark/domain/schemas/correction';

import { cacheCorrection } from '../../services/clock/timesheetRecords';
import { discardQueuedCorrection } from '../../services/corrections/correctionQueue';
import { type TimesheetMutation, useTimesheetMutation } from './useTimesheetMutation';

export function useWithdrawCorrection(): TimesheetMutation<{ id: string; isQueued: boolean }> {
  return useTimesheetMutation(async (session, { id, isQueued }) => {
    // The API may already have a correction that the screen shows as queued.
    if (isQueued && (await discardQueuedCorrection(session, id))) return;
    const url = `/timesheet-corrections/${id}/withdrawal`;
    cacheCorrection(session, await session.api.post(url, correctionSchema));
  });
}
