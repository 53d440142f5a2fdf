import { type CorrectionDecision, correctionSchema } from '@shiftlark/domain/schemas/correction';

import { cacheCorrection } from '../../services/clock/timesheetRecords';
import { type TimesheetMutation, useTimesheetMutation } from '../timesheets/useTimesheetMutation';

export function useDecideCorrection(correctionId: string): TimesheetMutation<CorrectionDecision> {
  return useTimesheetMutation(async (session, decision) => {
    const url = `/timesheet-corrections/${correctionId}/decision`;
    cacheCorrection(session, await session.api.post(url, correctionSchema, decision));
  });
}
