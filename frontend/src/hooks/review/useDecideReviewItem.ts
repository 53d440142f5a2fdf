import type { ReviewDecision } from '@shiftlark/domain/schemas/review';
import { z } from 'zod';

import { type TimesheetMutation, useTimesheetMutation } from '../timesheets/useTimesheetMutation';

export function useDecideReviewItem(): TimesheetMutation<ReviewDecision> {
  return useTimesheetMutation(({ api }, decision) =>
    api.post('/review-items/decision', z.undefined(), decision),
  );
}
