import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Shift, ShiftChange, ShiftDetails } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { SplitRow } from '../../../components/layouts/SplitRow';
import { listValueChanges, ValueChange } from '../../../components/lists/ValueChange';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { getChangeLabel } from '../../../formatting/roster';
import { useAcknowledgeChange } from '../../../hooks/useShift';
import { IconLabel } from '../IconLabel';

function ChangedFields({ before, after }: Record<'before' | 'after', ShiftDetails>): ReactNode {
  const { timezone, formatTime } = useBusinessTime();

  function formatFinish({ start, end }: ShiftDetails): string {
    const endDate = toBusinessDate(end, timezone);
    const isSameDate = endDate === toBusinessDate(start, timezone);
    return isSameDate ? formatTime(end) : `${formatTime(end)} ${formatDate(endDate, 'weekday')}`;
  }

  return listValueChanges(before, after, {
    Date: ({ start }) => formatDate(toBusinessDate(start, timezone), 'short'),
    Start: ({ start }) => formatTime(start),
    Finish: formatFinish,
    Role: ({ role }) => role || 'None',
    Location: ({ location }) => location || 'None',
    Notes: ({ notes }) => notes || 'None',
  }).map((field) => <ValueChange key={field.label} {...field} />);
}

interface ShiftChangeCardProps {
  shift: Shift;
  change: ShiftChange;
}

export function ShiftChangeCard({ shift, change }: ShiftChangeCardProps): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const acknowledgement = useAcknowledgeChange(shift.id, change.id);
  const label = getChangeLabel(shift);

  return (
    <Card tone="warning">
      <SplitRow>
        <IconLabel icon="swap-horizontal" tone="warning" variant="titleSmall" label={label} />
        {shift.changedAt !== null && <Caption>{formatDateTime(shift.changedAt)}</Caption>}
      </SplitRow>
      {label === 'Cancelled' && (
        <Text variant="bodyMedium">You are no longer working this shift.</Text>
      )}
      {label === 'Covered' && (
        <Text variant="bodyMedium">
          A colleague has taken this shift. You are no longer working it.
        </Text>
      )}
      {label === 'Added' && <Text variant="bodyMedium">This shift is now on your roster.</Text>}
      {label !== 'Added' && change.previous && (
        <ChangedFields before={change.previous} after={shift} />
      )}
      <ActionButton
        label="Got it"
        isLoading={acknowledgement.isPending}
        onPress={acknowledgement.mutate}
      />
    </Card>
  );
}
