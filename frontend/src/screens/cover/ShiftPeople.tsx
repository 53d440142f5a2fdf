import { formatFullName } from '@shiftlark/domain/personName';
import type { ShiftCover, TeamAbsence } from '@shiftlark/domain/schemas/cover';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ActionButton } from '../../components/forms/ActionButton';
import { CallButton } from '../../components/forms/CallButton';
import { ConfirmButton } from '../../components/forms/ConfirmButton';
import { Caption } from '../../components/layouts/Caption';
import { IconLabel } from '../../components/layouts/IconLabel';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { describeAbsence } from '../../formatting/absences';
import { joinParts } from '../../formatting/joinParts';
import { useAbsenceAcknowledgement, useWithdrawAbsence } from '../../hooks/useAbsences';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime } from '../../hooks/useCurrentTime';

function WithdrawAbsenceButton({ absence }: { absence: TeamAbsence }): ReactNode {
  const withdrawal = useWithdrawAbsence(absence.id);
  const { firstName } = absence.employee;
  return (
    <ConfirmButton
      mode="text"
      label="Remove absence"
      isLoading={withdrawal.isPending}
      confirmation={{
        icon: 'calendar-check-outline',
        title: `Can ${firstName} work after all?`,
        message: `${firstName} is told to come in, and the shift is no longer offered to anyone.`,
        confirmLabel: 'Remove',
        cancelLabel: 'Cancel',
      }}
      onPress={withdrawal.mutate}
    />
  );
}

interface AbsenceCardProps {
  absence: TeamAbsence;
  isWithdrawable: boolean;
  fetchedAt: number;
}

function AbsenceCard({ absence, isWithdrawable, fetchedAt }: AbsenceCardProps): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const { employee, note, createdAt, seenByName, isRecordedByManager } = absence;
  const name = formatFullName(employee);
  const seenLabel = seenByName && `${isRecordedByManager ? 'Recorded' : 'Seen'} by ${seenByName}`;
  useAbsenceAcknowledgement(absence, fetchedAt);
  return (
    <RowGroup>
      <ListRow
        title={`${name} can’t work`}
        subtitle={
          <>
            <IconLabel icon="account-off-outline" tone="error" label={describeAbsence(absence)} />
            {note !== '' && <Text variant="bodyMedium">{note}</Text>}
            <Caption>{joinParts(formatDateTime(createdAt), seenLabel)}</Caption>
          </>
        }
        accessory={<CallButton name={name} phone={employee.phone} />}
      />
      {isWithdrawable && <WithdrawAbsenceButton absence={absence} />}
    </RowGroup>
  );
}

/** Who is absent from a shift, and who is working it. `fetchedAt` is when `cover` was downloaded. */
export function ShiftPeople({
  cover: { shift, assignee, absences },
  fetchedAt,
}: {
  cover: ShiftCover;
  fetchedAt: number;
}): ReactNode {
  const navigation = useAppNavigation();
  const now = useCurrentTime().toISOString();
  const isChangeable = shift.status === 'rostered' && shift.end > now;
  return (
    <>
      {absences.map((absence) => (
        <AbsenceCard
          key={absence.id}
          absence={absence}
          isWithdrawable={isChangeable && absence.employeeId === shift.employeeId}
          fetchedAt={fetchedAt}
        />
      ))}
      {assignee && !shift.isCoverNeeded && (
        <RowGroup>
          <ListRow
            title={formatFullName(assignee)}
            subtitle={
              <IconLabel
                icon="check-circle-outline"
                tone="success"
                label={absences.length > 0 ? 'Covering this shift' : 'Rostered on'}
              />
            }
            accessory={<CallButton name={formatFullName(assignee)} phone={assignee.phone} />}
          />
          {isChangeable && (
            <ActionButton
              mode="text"
              label="Record an absence"
              onPress={() => navigation.navigate('RecordAbsence', { shiftId: shift.id })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
