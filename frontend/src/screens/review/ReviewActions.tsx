import {
  isUnresolvedRejection,
  listReviewItemReasons,
} from '@shiftlark/domain/hours/timesheetReview';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { formatCount } from '../../formatting/counts';
import { formatDate } from '../../formatting/dates';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import {
  useDecideReviewItem,
  useRecountableDates,
  useRecountClockEvents,
} from '../../hooks/useReviewItems';
import type { EmployeeDay } from '../../hooks/useTimesheets';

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

function RecountButton({ day, employeeId }: ReviewActionsProps): ReactNode {
  const dates = useRecountableDates(employeeId);
  const { mutate, isPending } = useRecountClockEvents(employeeId);
  if (!dates.includes(day.date)) return null;

  const dayCount = formatCount(dates.length, 'day');
  const dateList = dates.map((date) => formatDate(date, 'short')).join(', ');
  return (
    <ConfirmButton
      icon="check-all"
      label={`Count ${dayCount} as clocked`}
      isLoading={isPending}
      confirmation={{
        icon: 'check-all',
        title: `Count ${dayCount} as clocked?`,
        message: `${dateList}: the times were not counted because an earlier clock off is missing. If that day still has no finish time, it stays in review.`,
        confirmLabel: 'Count them',
        cancelLabel: 'Cancel',
      }}
      onPress={mutate}
    />
  );
}

/** The decisions that resolve `day` without typing times. */
export function ReviewActions({ day, employeeId }: ReviewActionsProps): ReactNode {
  const reasons = listReviewItemReasons(day, useCurrentTime());
  const confirmation = useDecideReviewItem({ employeeId, date: day.date, status: 'confirmed' });
  const dismissal = useDecideReviewItem({ employeeId, date: day.date, status: 'dismissed' });
  if (day.pendingCorrection) return null;

  const hasAllTimes = day.status !== 'open' && !reasons.includes('missing_clock_off');
  const isConfirmable =
    hasAllTimes &&
    reasons.some((reason) => reason !== 'rejected_event' && reason !== 'pending_correction');
  return (
    <>
      {isConfirmable && (
        <ActionButton
          icon="check"
          label="Confirm these hours"
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(day.clockEvents)}
        />
      )}
      {reasons.includes('rejected_event') && <RecountButton day={day} employeeId={employeeId} />}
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
