import { isClockOffMissing } from '@shiftlark/domain/missedPress';
import { calculateLiveMinutes, type TimesheetDay } from '@shiftlark/domain/timesheetDays';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { StatusChip } from '../../components/layouts/StatusChip';
import { DayCard } from '../../components/lists/DayCard';
import { ListRow } from '../../components/lists/ListRow';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDuration } from '../../formatting/durations';
import { describeBreak } from '../../formatting/timesheets';

function DayStatusChip({ day }: { day: TimesheetDay }): ReactNode {
  if (day.hasUnsyncedEvents) return <StatusChip tone="neutral" label="Not synced" />;
  if (day.status === 'open') return <StatusChip tone="success" label="In progress" />;
  return null;
}

export function TimesheetDayCard({ day, now }: { day: TimesheetDay; now: Date }): ReactNode {
  const { formatTime, formatTimeRange } = useBusinessTime();
  const times = day.workPeriods
    .map(({ start, end }) =>
      end === null ? `${formatTime(start)} –` : formatTimeRange(start, end),
    )
    .join('\n');

  if (isClockOffMissing(day, now)) {
    return (
      <DayCard date={day.date} tone="error">
        <ListRow title={times} subtitle="No clock off yet" />
      </DayCard>
    );
  }

  return (
    <DayCard date={day.date}>
      <ListRow
        title={times}
        subtitle={describeBreak(day)}
        trailing={
          <View style={styles.total}>
            <Text variant="titleSmall">{formatDuration(calculateLiveMinutes(day, now))}</Text>
            <DayStatusChip day={day} />
          </View>
        }
      />
    </DayCard>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-end', gap: 2 },
});
