import { previewCorrection } from '@shiftlark/domain/hours/timesheetDays';
import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { FormError } from '../../../components/forms/FormError';
import { Caption } from '../../../components/layouts/Caption';
import { REVIEW_REASON_APPEARANCES } from '../../../constants/appearances';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { describeCorrectionError } from '../../../formatting/timesheets';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCorrectionOverlap } from '../../../hooks/useCorrectionOverlap';
import { useWithdrawCorrection } from '../../../hooks/useCorrections';
import type { EmployeeDay } from '../../../hooks/useTimesheets';
import { DecisionButtons } from '../../review/DecisionButtons';
import { CorrectionCard } from './CorrectionCard';

const WITHDRAWAL_CONFIRMATION = {
  icon: 'undo',
  title: 'Withdraw this correction?',
  message: 'The day keeps the hours that it has now.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep it',
} as const;

function WithdrawButton({ id, isQueued }: { id: string; isQueued: boolean }): ReactNode {
  const { mutate, isPending } = useWithdrawCorrection(id, isQueued);
  return (
    <ConfirmButton
      mode="outlined"
      label="Withdraw correction"
      isLoading={isPending}
      confirmation={WITHDRAWAL_CONFIRMATION}
      onPress={mutate}
    />
  );
}

interface QueuedCorrectionProps {
  day: EmployeeDay;
  employeeId: string;
}

export function QueuedCorrectionCard({ day, employeeId }: QueuedCorrectionProps): ReactNode {
  const navigation = useAppNavigation();
  const describeOverlap = useCorrectionOverlap(day.date, employeeId, 'submission');
  if (!day.queuedCorrection) return null;
  const { body, errorCode } = day.queuedCorrection;

  return (
    <CorrectionCard
      title="Correction"
      status={
        errorCode
          ? { label: 'Not sent', tone: 'error' }
          : { label: 'Saved on phone', tone: 'neutral' }
      }
      before={day.countedHours}
      after={previewCorrection(day, body)}
      reason={body.reason}
    >
      {errorCode ? (
        <FormError message={describeOverlap(body) ?? describeCorrectionError(errorCode)} />
      ) : (
        <Caption>It goes to your manager as soon as this phone is online.</Caption>
      )}
      {!day.pendingCorrection && (
        <ActionButton
          label="Edit and send again"
          onPress={() => navigation.navigate('Correction', { date: day.date })}
        />
      )}
      <WithdrawButton id={body.id} isQueued />
    </CorrectionCard>
  );
}

interface PendingCorrectionProps extends QueuedCorrectionProps {
  isReviewer: boolean;
}

export function PendingCorrection({
  day,
  employeeId,
  isReviewer,
}: PendingCorrectionProps): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const correction = day.corrections.find(({ status }) => status === 'pending');
  const describeOverlap = useCorrectionOverlap(day.date, employeeId, 'approval');
  if (!correction) return null;

  const overlapMessage = isReviewer ? describeOverlap(correction) : null;
  const sentText = `Sent: ${formatDateTime(correction.createdAt)}`;
  const { explanation } = REVIEW_REASON_APPEARANCES.pending_correction;
  return (
    <CorrectionCard
      title="Correction"
      status={{ label: 'Pending', tone: 'warning' }}
      before={day.countedHours}
      after={previewCorrection(day, correction)}
      reason={correction.reason}
    >
      <Caption>{isReviewer ? sentText : `${sentText}. ${explanation}`}</Caption>
      <FormError message={overlapMessage} />
      {isReviewer ? (
        <DecisionButtons correctionId={correction.id} canApprove={overlapMessage === null} />
      ) : (
        <WithdrawButton id={correction.id} isQueued={false} />
      )}
    </CorrectionCard>
  );
}
