import { previewCorrection } from '@shiftlark/domain/hours/timesheetDays';
import type { ReactNode } from 'react';

import { Caption } from '../../../components/layouts/Caption';
import { REVIEW_REASON_APPEARANCES } from '../../../constants/reviewAppearance';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import type { EmployeeDay } from '../../../hooks/useTimesheets';
import { DecisionButtons } from '../../review/DecisionButtons';
import { CorrectionCard } from './CorrectionCard';
import { WithdrawButton } from './WithdrawButton';

export function PendingCorrection({
  day,
  isReviewer,
}: {
  day: EmployeeDay;
  isReviewer: boolean;
}): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const correction = day.corrections.find(({ status }) => status === 'pending');
  if (!correction) return null;

  const sentText = `Sent: ${formatDateTime(correction.createdAt)}`;
  const { explanation } = REVIEW_REASON_APPEARANCES.pending_correction;
  return (
    <CorrectionCard
      title="Correction"
      status={{ label: 'Pending', tone: 'warning' }}
      before={day}
      after={previewCorrection(day, correction)}
      reason={correction.reason}
    >
      <Caption>{isReviewer ? sentText : `${sentText}. ${explanation}`}</Caption>
      {isReviewer ? (
        <DecisionButtons correctionId={correction.id} />
      ) : (
        <WithdrawButton id={correction.id} isQueued={false} />
      )}
    </CorrectionCard>
  );
}
