import type { Hours } from '@shiftlark/domain/hours/timesheetDays';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { SplitRow } from '../../../components/layouts/SplitRow';
import { StatusChip, type StatusChipProps } from '../../../components/layouts/StatusChip';
import { listValueChanges, ValueChange } from '../../../components/lists/ValueChange';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDuration } from '../../../formatting/durations';
import { describeBreak, formatWorkPeriod } from '../../../formatting/timesheets';

interface CorrectionCardProps extends PropsWithChildren {
  title: string;
  status: StatusChipProps;
  before: Hours;
  after: Hours;
  reason: string;
  /** The original values still stand, so they are not struck out. */
  isDeclined?: boolean;
}

/** The differences between `before` and `after`. `children` are the outcome or the buttons. */
export function CorrectionCard({
  title,
  status,
  before,
  after,
  reason,
  isDeclined = false,
  children,
}: CorrectionCardProps): ReactNode {
  const formatters = useBusinessTime();
  const changes = listValueChanges(before, after, {
    Times: ({ workPeriods }) =>
      workPeriods.map((period) => formatWorkPeriod(period, formatters)).join(', ') || 'No hours',
    Break: describeBreak,
    Worked: ({ workedMinutes }) => formatDuration(workedMinutes),
  });

  return (
    <Card>
      <SplitRow>
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
        <StatusChip {...status} />
      </SplitRow>
      {changes.map((change) =>
        isDeclined ? (
          <View key={change.label}>
            <Caption>{`${change.label}, as requested`}</Caption>
            <Text variant="bodyMedium">{change.after}</Text>
          </View>
        ) : (
          <ValueChange key={change.label} {...change} />
        ),
      )}
      {changes.length === 0 && <Caption>No change to the hours</Caption>}
      <Text variant="bodyMedium">{`“${reason}”`}</Text>
      {children}
    </Card>
  );
}
