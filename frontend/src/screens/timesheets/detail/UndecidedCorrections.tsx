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

export function QueuedCorrectionCard({ day }: { day: EmployeeDay }): ReactNode {
  const navigation = useAppNavigation();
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
      before={day}
      after={previewCorrection(day, body)}
      reason={body.reason}
    >
      {errorCode ? (
        <FormError message={describeCorrectionError(errorCode)} />
      ) : (
        <Caption>It goes to your manager as soon as this phone is online.</Caption>
      )}
      {!day.hasPendingCorrection && (
        <ActionButton
          label="Edit and send again"
          onPress={() => navigation.navigate('Correction', { date: day.date })}
        />
      )}
      <WithdrawButton id={body.id} isQueued />
    </CorrectionCard>
  );
}

interface PendingCorrectionProps {
  day: EmployeeDay;
  isReviewer: boolean;
}

export function PendingCorrection({ day, isReviewer }: PendingCorrectionProps): ReactNode {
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
