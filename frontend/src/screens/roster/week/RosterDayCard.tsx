import { countDays } from '@shiftlark/domain/businessDate';
import type { RosterDay } from '@shiftlark/domain/roster/rosterDays';
import { findClashingLeave } from '@shiftlark/domain/roster/shiftClashes';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { LeaveRequest } from '@shiftlark/domain/schemas/leaveRequest';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { StatusChip } from '../../../components/layouts/StatusChip';
import { DayCard } from '../../../components/lists/DayCard';
import { ListRow } from '../../../components/lists/ListRow';
import { DividedRows } from '../../../components/lists/RowGroup';
import type { IconName } from '../../../constants/icons';
import { spacing, type Tone, useAppTheme } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import {
  formatLeaveTimes,
  getLeaveReason,
  getLeaveTitle,
  joinParts,
} from '../../../formatting/roster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { IconLabel } from '../IconLabel';
import { REQUEST_APPEARANCES } from '../requestAppearance';
import { ShiftMessageButton } from '../ShiftMessageButton';
import { ShiftRow } from '../ShiftRow';

const LEAVE_APPEARANCES: Record<LeaveBlock['kind'], { icon: IconName; tone: Tone }> = {
  leave: { icon: 'beach', tone: 'leave' },
  unavailable: { icon: 'calendar-remove-outline', tone: 'neutral' },
};

function LeaveRow({ block, date }: { block: LeaveBlock | LeaveRequest; date: string }): ReactNode {
  const navigation = useAppNavigation();
  const { formatTimeOfDay } = useBusinessTime();
  const dayCount = countDays({ from: block.start, to: block.end });
  const dayNumber = countDays({ from: block.start, to: date });
  const extent = joinParts(
    formatLeaveTimes(block, formatTimeOfDay),
    dayCount > 1 && `Day ${dayNumber} of ${dayCount}`,
  );
  const requestAppearance = 'status' in block && REQUEST_APPEARANCES[block.status];

  function openDetail(): void {
    if (requestAppearance) navigation.navigate('LeaveRequest', { requestId: block.id });
    else navigation.navigate('LeaveDetail', { leaveBlockId: block.id, date });
  }

  return (
    <ListRow
      title={
        <IconLabel
          {...LEAVE_APPEARANCES[block.kind]}
          variant="titleSmall"
          label={getLeaveTitle(block)}
        />
      }
      subtitle={joinParts(extent || 'All day', getLeaveReason(block))}
      trailing={
        requestAppearance && (
          <StatusChip tone={requestAppearance.tone} label={requestAppearance.title} />
        )
      }
      onPress={openDetail}
    />
  );
}

interface RosterDayCardProps {
  day: RosterDay & { leaveRequests: LeaveRequest[] };
  /** Includes other dates, because an overnight shift can clash with the next day's block. */
  allLeaveBlocks: LeaveBlock[];
}

/** The tone of the day's first leave block, or undefined if the day has a rostered shift. */
function getLeaveTone({ shifts, leaveBlocks: [block] }: RosterDay): Tone | undefined {
  const isWorkingDay = shifts.some((shift) => shift.status === 'rostered');
  return block && !isWorkingDay ? LEAVE_APPEARANCES[block.kind].tone : undefined;
}

function NoShiftRow({ isToday }: { isToday: boolean }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <ListRow
      title={
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          No shift
        </Text>
      }
      trailing={isToday && <StatusChip tone="primary" label="Today" />}
    />
  );
}

export function RosterDayCard({ day, allLeaveBlocks }: RosterDayCardProps): ReactNode {
  const { timezone, today } = useBusinessTime();
  const shiftItems = day.shifts.map((shift) => ({
    shift,
    clashingLeave: findClashingLeave(shift, allLeaveBlocks, timezone),
  }));
  const clash = shiftItems.find((item) => item.clashingLeave);
  const leaveItems = [...day.leaveBlocks, ...day.leaveRequests];
  const rows = [
    ...leaveItems.map((block) => <LeaveRow key={block.id} block={block} date={day.date} />),
    ...shiftItems.map((item) => <ShiftRow key={item.shift.id} {...item} />),
  ];

  return (
    <DayCard date={day.date} tone={clash ? 'error' : getLeaveTone(day)}>
      {rows.length === 0 && <NoShiftRow isToday={day.date === today} />}
      <DividedRows>{rows}</DividedRows>
      {clash && day.date >= today && (
        <View style={styles.action}>
          <ShiftMessageButton {...clash} />
        </View>
      )}
    </DayCard>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
