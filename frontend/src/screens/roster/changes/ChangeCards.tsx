import type { ChangedLeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { Shift, ShiftChange } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { IconLabel } from '../../../components/layouts/IconLabel';
import { SplitRow } from '../../../components/layouts/SplitRow';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { getChangeLabel, getLeaveChangeLabel } from '../../../formatting/roster';
import { useAcknowledgeChanges } from '../../../hooks/useRosterChanges';
import { ChangedLeaveFields, ChangedShiftFields } from './ChangedFields';

const SHIFT_MESSAGES_BY_LABEL = {
  Added: 'This shift is now on your roster.',
  Changed: null,
  Cancelled: 'You are no longer working this shift.',
  Covered: 'A colleague has taken this shift. You are no longer working it.',
};

const LEAVE_MESSAGES_BY_LABEL = {
  Added: 'Your employer has added this to your roster.',
  Changed: null,
  Cancelled: 'Your employer has taken this off your roster.',
};

interface ChangeCardProps {
  changeId: string;
  label: string;
  message: string | null;
  changedAt?: string | null;
  children: ReactNode;
}

function ChangeCard({ changeId, label, message, changedAt, children }: ChangeCardProps): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const acknowledgement = useAcknowledgeChanges([changeId]);
  return (
    <Card tone="warning">
      <SplitRow>
        <IconLabel icon="swap-horizontal" tone="warning" variant="titleSmall" label={label} />
        {changedAt ? <Caption>{formatDateTime(changedAt)}</Caption> : null}
      </SplitRow>
      {message !== null && <Text variant="bodyMedium">{message}</Text>}
      {children}
      <ActionButton
        label="Got it"
        isLoading={acknowledgement.isPending}
        onPress={acknowledgement.mutate}
      />
    </Card>
  );
}

export function ShiftChangeCard({
  shift,
  change,
}: {
  shift: Shift;
  change: ShiftChange;
}): ReactNode {
  const label = getChangeLabel(shift);
  return (
    <ChangeCard
      changeId={change.id}
      label={label}
      message={SHIFT_MESSAGES_BY_LABEL[label]}
      changedAt={shift.changedAt}
    >
      {label !== 'Added' && change.previous && (
        <ChangedShiftFields before={change.previous} after={shift} />
      )}
    </ChangeCard>
  );
}

export function LeaveChangeCard({ block }: { block: ChangedLeaveBlock }): ReactNode {
  const { id, previous } = block.unacknowledgedChange;
  const label = getLeaveChangeLabel(block);
  return (
    <ChangeCard changeId={id} label={label} message={LEAVE_MESSAGES_BY_LABEL[label]}>
      {previous && <ChangedLeaveFields before={previous} after={block} />}
    </ChangeCard>
  );
}
