import { type CorrectionInput, correctionSchema } from '@shiftlark/domain/schemas/correction';

import { cacheCorrection } from '../../services/clock/timesheetRecords';
import { queueCorrection } from '../../services/corrections/correctionQueue';
import { type TimesheetMutation, useTimesheetMutation } from './useTimesheetMutation';

/** A manager's correction for another employee applies at once, so it is sent and never queued. */
export function useSubmitCorrection(): TimesheetMutation<CorrectionInput> {
  return useTimesheetMutation(async (session, input) => {
    if (input.employeeId === undefined) return queueCorrection(session, input);
    // A new id for each attempt, or an edit after a lost response would be taken for a retry.
    const body = { ...input, id: session.services.createId() };
    cacheCorrection(
      session,
      await session.api.post('/timesheet-corrections', correctionSchema, body),
    );
  });
}
