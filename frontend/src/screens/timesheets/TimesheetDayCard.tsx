import { findAppliedCorrection } from '@shiftlark/domain/hours/correction';
import { calculateLiveMinutes } from '@shiftlark/domain/hours/timesheetDays';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Caption } from '../../components/layouts/Caption';
import { Icon } from '../../components/layouts/Icon';
import { Row } from '../../components/layouts/Row';
import { SplitRow } from '../../components/layouts/SplitRow';
import { StatusChip } from '../../components/layouts/StatusChip';
import { useIsLargeText } from '../../components/layouts/useIsLargeText';
import { DayCard } from '../../components/lists/DayCard';
import { ListRow } from '../../components/lists/ListRow';
import { spacing, useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDuration } from '../../formatting/durations';
import { describeBreak, formatWorkPeriod } from '../../formatting/timesheets';
import type { EmployeeDay } from '../../hooks/useTimesheets';
import { describeProblem, getDayStatus, getUnworkedDayStatus, hasRecords } from './dayStatus';

function FixLabel(): ReactNode {
  const color = useAppTheme().colors.error;
  return (
    <Row gap={0}>
      <Text variant="titleSmall" style={{ color }}>
        Fix
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </Row>
  );
}

interface TimesheetDayCardProps {
  day: EmployeeDay;
  now: Date;
  onPress: () => void;
}

export function TimesheetDayCard({ day, now, onPress }: TimesheetDayCardProps): ReactNode {
  const formatters = useBusinessTime();
  const isLargeText = useIsLargeText();
  const noWorkText = findAppliedCorrection(day.corrections, day.date) ? 'Did not work' : 'No hours';
  const times =
    day.workPeriods.map((period) => formatWorkPeriod(period, formatters)).join('\n') || noWorkText;
  const problem = describeProblem(day, now);
  const status = getDayStatus(day);

  if (problem) {
    return (
      <DayCard date={day.date} tone="error">
        <ListRow title={times} subtitle={problem} trailing={<FixLabel />} onPress={onPress} />
      </DayCard>
    );
  }

  if (!hasRecords(day)) {
    const rosteredTimes = day.shifts.map((shift) => formatWorkPeriod(shift, formatters)).join(', ');
    const { label, tone } = getUnworkedDayStatus(day);
    return (
      <DayCard date={day.date} tone={tone}>
        <ListRow title={label} subtitle={`Rostered ${rosteredTimes}`} onPress={onPress} />
      </DayCard>
    );
  }

  return (
    <DayCard date={day.date}>
      <ListRow
        title={
          <View style={!isLargeText && styles.titleLine}>
            <Text variant="titleSmall" style={!isLargeText && styles.times}>
              {times}
            </Text>
            <Text variant="labelLarge">{formatDuration(calculateLiveMinutes(day, now))}</Text>
          </View>
        }
        subtitle={
          <SplitRow>
            <Caption>{day.workPeriods.length > 0 && describeBreak(day)}</Caption>
            {status && <StatusChip {...status} />}
          </SplitRow>
        }
        onPress={onPress}
      />
    </DayCard>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs, marginBottom: 2 },
  times: { flex: 1 },
});
