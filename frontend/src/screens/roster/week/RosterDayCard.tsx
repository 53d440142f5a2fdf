import type { RosterDay } from '@shiftlark/domain/roster/rosterDays';
import { findClashingLeave } from '@shiftlark/domain/roster/shiftClashes';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { LeaveRequest } from '@shiftlark/domain/schemas/leaveRequest';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { StatusChip } from '../../../components/layouts/StatusChip';
import { DayCard } from '../../../components/lists/DayCard';
import { ListRow } from '../../../components/lists/ListRow';
import { spacing, type Tone, useAppTheme } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { LEAVE_APPEARANCES } from '../leaveAppearance';
import { ShiftMessageButton } from '../ShiftMessageButton';
import { ShiftRow } from '../ShiftRow';
import { LeaveRequestRow, LeaveRow } from './LeaveRow';

interface RosterDayCardProps {
  day: RosterDay & { leaveRequests: LeaveRequest[] };
  /** Not only the day's own: an overnight shift can clash with the next day's. */
  allLeaveBlocks: LeaveBlock[];
}

/** A day takes the colour of its leave only when it has no shift to work. */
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
  const rows = [
    ...day.leaveBlocks.map((block) => <LeaveRow key={block.id} block={block} date={day.date} />),
    ...day.leaveRequests.map((request) => (
      <LeaveRequestRow key={request.id} request={request} date={day.date} />
    )),
    ...shiftItems.map((item) => <ShiftRow key={item.shift.id} {...item} />),
  ];

  return (
    <DayCard date={day.date} tone={clash ? 'error' : getLeaveTone(day)}>
      {rows.length === 0 && <NoShiftRow isToday={day.date === today} />}
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
      {clash && day.date >= today && (
        <View style={styles.action}>
          <ShiftMessageButton {...clash} />
        </View>
      )}
    </DayCard>
  );
}

const styles = StyleSheet.create({
  divider: { marginHorizontal: spacing.md },
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
