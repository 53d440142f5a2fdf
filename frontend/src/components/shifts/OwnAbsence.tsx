import type { Absence } from '@shiftlark/domain/schemas/absence';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { describeAbsence } from '../../formatting/absences';
import { useWithdrawAbsence } from '../../hooks/useAbsences';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { ActionButton, type ActionButtonProps } from '../forms/ActionButton';
import { ConfirmButton } from '../forms/ConfirmButton';
import { Banner } from '../layouts/Banner';
import { Caption } from '../layouts/Caption';
import { Card } from '../layouts/Card';

/** Says whether a manager has seen the employee's own `absence`. */
export function AbsenceStatusBanner({ absence }: { absence: Absence }): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const { seenAt, seenByName, isRecordedByManager } = absence;
  if (seenAt === null) {
    return (
      <Banner
        tone="warning"
        icon="timer-sand"
        title="No manager has seen this yet"
        message="If it can’t wait, phone them as well."
      />
    );
  }
  return (
    <Banner
      tone="success"
      icon="check-all"
      title={`${isRecordedByManager ? 'Recorded' : 'Seen'} by ${seenByName}`}
      message={formatDateTime(seenAt)}
    />
  );
}

export function OwnAbsence({ shift, absence }: { shift: Shift; absence: Absence }): ReactNode {
  const withdrawal = useWithdrawAbsence(absence.id);
  const hasEnded = shift.end <= useCurrentTime().toISOString();
  const leaveMessage = absence.leaveRequestId
    ? ' Your leave request is withdrawn, unless it has been decided.'
    : '';
  return (
    <Card>
      <Text role="heading" variant="titleMedium">
        {hasEnded ? 'You were absent' : 'You can’t work this shift'}
      </Text>
      <Caption>{describeAbsence(absence)}</Caption>
      {absence.note !== '' && <Text variant="bodyMedium">{absence.note}</Text>}
      <AbsenceStatusBanner absence={absence} />
      {!hasEnded && (
        <ConfirmButton
          mode="outlined"
          icon="undo"
          label="I can work after all"
          isLoading={withdrawal.isPending}
          confirmation={{
            icon: 'calendar-check-outline',
            title: 'Work this shift after all?',
            message: `Your managers are told, and it is no longer offered to your team.${leaveMessage}`,
            confirmLabel: 'I’ll work it',
            cancelLabel: 'Cancel',
          }}
          onPress={withdrawal.mutate}
        />
      )}
    </Card>
  );
}

interface ReportAbsenceButtonProps extends Partial<Pick<ActionButtonProps, 'label' | 'mode'>> {
  shiftId: string;
}

export function ReportAbsenceButton({ shiftId, ...props }: ReportAbsenceButtonProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ActionButton
      mode="outlined"
      icon="account-off-outline"
      label="I can’t work this shift"
      {...props}
      onPress={() => navigation.navigate('ReportAbsence', { shiftId })}
    />
  );
}
