import { previewCorrection } from '@shiftlark/domain/hours/timesheetDays';
import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { FormError } from '../../../components/forms/FormError';
import { Caption } from '../../../components/layouts/Caption';
import { describeCorrectionError } from '../../../formatting/timesheets';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { EmployeeDay } from '../../../hooks/useTimesheets';
import { CorrectionCard } from './CorrectionCard';
import { WithdrawButton } from './WithdrawButton';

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
