import {
  isUnresolvedRejection,
  listReviewItemReasons,
} from '@shiftlark/domain/hours/timesheetReview';
import type { ReviewItemReason } from '@shiftlark/domain/schemas/review';
import { difference } from 'es-toolkit/array';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDecideReviewItem } from '../../hooks/useReviewItems';
import type { EmployeeDay } from '../../hooks/useTimesheets';

const UNCONFIRMABLE_REASONS: ReviewItemReason[] = [
  'pending_correction',
  'missing_clock_off',
  'rejected_event',
];

const DISMISSAL_CONFIRMATION = {
  icon: 'close-circle-outline',
  title: 'Dismiss the uncounted times?',
  message: 'They stay on record but add no hours. If they were real work, correct the day instead.',
  confirmLabel: 'Dismiss',
  cancelLabel: 'Cancel',
} as const;

interface ReviewActionsProps {
  day: EmployeeDay;
  employeeId: string;
}

/** The decisions that mark `day` as reviewed without changing its hours. */
export function ReviewActions({ day, employeeId }: ReviewActionsProps): ReactNode {
  const reasons = listReviewItemReasons(day, useCurrentTime());
  const confirmation = useDecideReviewItem({ employeeId, date: day.date, status: 'confirmed' });
  const dismissal = useDecideReviewItem({ employeeId, date: day.date, status: 'dismissed' });
  if (day.hasPendingCorrection) return null;

  return (
    <>
      {difference(reasons, UNCONFIRMABLE_REASONS).length > 0 && (
        <ActionButton
          icon="check"
          label="Confirm these hours"
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(day.clockEvents)}
        />
      )}
      {reasons.includes('rejected_event') && (
        <ConfirmButton
          mode="outlined"
          icon="close"
          label="Dismiss uncounted times"
          isLoading={dismissal.isPending}
          confirmation={DISMISSAL_CONFIRMATION}
          onPress={() => dismissal.mutate(day.clockEvents.filter(isUnresolvedRejection))}
        />
      )}
    </>
  );
}
