import { correctionSchema } from '@shiftlark/domain/schemas/correction';

import { cacheCorrection } from '../../services/clock/timesheetRecords';
import { discardQueuedCorrection } from '../../services/corrections/correctionQueue';
import { type TimesheetMutation, useTimesheetMutation } from './useTimesheetMutation';

export function useWithdrawCorrection(): TimesheetMutation<{ id: string; isQueued: boolean }> {
  return useTimesheetMutation(async (session, { id, isQueued }) => {
    if (isQueued) return discardQueuedCorrection(session, id);
    const url = `/timesheet-corrections/${id}/withdrawal`;
    cacheCorrection(session, await session.api.post(url, correctionSchema));
  });
}
