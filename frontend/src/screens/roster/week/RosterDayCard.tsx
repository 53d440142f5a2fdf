import type { Roster, RosterDay } from '@shiftlark/domain/roster/rosterDays';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { StatusChip } from '../../../components/layouts/StatusChip';
import { DayCard } from '../../../components/lists/DayCard';
import { ListRow } from '../../../components/lists/ListRow';
import { DividedRows } from '../../../components/lists/RowGroup';
import { ShiftRow } from '../../../components/shifts/ShiftRow';
import { LEAVE_APPEARANCES } from '../../../constants/appearances';
import { spacing, type Tone, useAppTheme } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { joinParts } from '../../../formatting/joinParts';
import { describeShiftClash } from '../../../formatting/roster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useProfile } from '../../../hooks/useProfile';
import { type LeaveItem, LeaveRow } from '../LeaveRow';
import { ShiftMessageButton } from '../ShiftMessageButton';

export interface DisplayedRosterDay extends RosterDay {
  /** `leaveBlocks` with their changes, cancellations to acknowledge, and requests. */
  leaveItems: LeaveItem[];
  /** The shifts in progress that started on an earlier date. Only today has any. */
  overnightShifts: Shift[];
}

interface RosterDayCardProps {
  day: DisplayedRosterDay;
  /** Includes other dates, because an overnight shift can clash with the next day's records. */
  roster: Roster;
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

function OvernightShiftRow({ shift }: { shift: Shift }): ReactNode {
  const navigation = useAppNavigation();
  const { today, formatTimeWithWeekday } = useBusinessTime();

  return (
    <ListRow
      title={`Until ${formatTimeWithWeekday(shift.end, today)}`}
      subtitle={joinParts(
        `From ${formatTimeWithWeekday(shift.start, today)}`,
        shift.role,
        shift.location,
      )}
      trailing={<StatusChip tone="success" label="Now" />}
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    />
  );
}

export function RosterDayCard({ day, roster }: RosterDayCardProps): ReactNode {
  const profile = useProfile();
  const { timezone, today } = useBusinessTime();
  const shiftItems = day.shifts.map((shift) => ({
    shift,
    clash: describeShiftClash(shift, roster, profile, timezone),
  }));
  const clashingItem = shiftItems.find((item) => item.clash);
  const rows = [
    ...day.overnightShifts.map((shift) => <OvernightShiftRow key={shift.id} shift={shift} />),
    ...day.leaveItems.map((block) => <LeaveRow key={block.id} block={block} date={day.date} />),
    ...shiftItems.map((item) => <ShiftRow key={item.shift.id} {...item} />),
  ];

  return (
    <DayCard date={day.date} tone={clashingItem ? 'error' : getLeaveTone(day)}>
      {rows.length === 0 && <NoShiftRow isToday={day.date === today} />}
      <DividedRows>{rows}</DividedRows>
      {clashingItem && day.date >= today && (
        <View style={styles.action}>
          <ShiftMessageButton {...clashingItem} />
        </View>
      )}
    </DayCard>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
