import {
  isUnresolvedRejection,
  listReviewItemReasons,
} from '@shiftlark/domain/hours/timesheetReview';
import type { ClockEvent } from '@shiftlark/domain/schemas/clockEvent';
import type { ReviewDecision, ReviewItemReason } from '@shiftlark/domain/schemas/review';
import { difference } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useDecideReviewItem } from '../../hooks/review/useDecideReviewItem';
import type { EmployeeDay } from '../../hooks/timesheets/useTimesheetWeek';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDecisionOutcome } from './useDecisionOutcome';

const UNCONFIRMABLE_REASONS: ReviewItemReason[] = [
  'pending_correction',
  'missing_clock_off',
  'rejected_event',
];

const DISMISS_QUESTION = {
  icon: 'close-circle-outline',
  title: 'Dismiss the uncounted times?',
  message: 'They stay on record but add no hours. If they were real work, correct the day instead.',
  confirmLabel: 'Dismiss',
  cancelLabel: 'Cancel',
} as const;

/** A manager's ways to settle a day without changing its hours. */
export function ReviewActions({
  day,
  employeeId,
}: {
  day: EmployeeDay;
  employeeId: string;
}): ReactNode {
  const reasons = listReviewItemReasons(day, useCurrentTime());
  const requestConfirmation = useConfirmation();
  const reportOutcome = useDecisionOutcome();
  const { mutateAsync, isPending, variables } = useDecideReviewItem();
  if (day.hasPendingCorrection) return null;

  function sendDecision(status: ReviewDecision['status'], events: ClockEvent[]): Promise<void> {
    const clockEventIds = events.map((event) => event.id);
    return reportOutcome(
      mutateAsync({ employeeId, date: day.date, status, clockEventIds }),
      `Times ${status}.`,
    );
  }

  async function dismissRejectedEvents(): Promise<void> {
    if (await requestConfirmation(DISMISS_QUESTION))
      await sendDecision('dismissed', day.clockEvents.filter(isUnresolvedRejection));
  }

  return (
    <>
      {difference(reasons, UNCONFIRMABLE_REASONS).length > 0 && (
        <ActionButton
          icon="check"
          label="Confirm these hours"
          isLoading={isPending && variables.status === 'confirmed'}
          onPress={() => sendDecision('confirmed', day.clockEvents)}
        />
      )}
      {reasons.includes('rejected_event') && (
        <ActionButton
          mode="outlined"
          icon="close"
          label="Dismiss uncounted times"
          isLoading={isPending && variables.status === 'dismissed'}
          onPress={dismissRejectedEvents}
        />
      )}
    </>
  );
}
