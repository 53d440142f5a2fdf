import {
  ATTENDANCE_STATES,
  type AttendanceState,
  type TeamMember,
} from '@shiftlark/domain/schemas/team';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { StatusChip } from '../../components/layouts/StatusChip';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../constants/theme';
import { ATTENDANCE_APPEARANCES } from './attendanceAppearance';

interface StateCountsProps {
  members: TeamMember[];
  selectedState: AttendanceState | null;
  onSelectState: (state: AttendanceState | null) => void;
}

/** The number of people in each state. Pressing a count toggles a filter by that state. */
export function StateCounts({
  members,
  selectedState,
  onSelectState,
}: StateCountsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {ATTENDANCE_STATES.map((state) => {
        const { countLabel, tone } = ATTENDANCE_APPEARANCES[state];
        const memberCount = members.filter((member) => member.state === state).length;
        const isSelected = state === selectedState;
        if (memberCount === 0 && !isSelected) return null;
        return (
          <TouchableRipple
            key={state}
            borderless
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onSelectState(isSelected ? null : state)}
            style={styles.count}
          >
            <StatusChip
              tone={tone}
              label={`${memberCount} ${countLabel}`}
              icon={isSelected ? 'check' : undefined}
            />
          </TouchableRipple>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  count: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, borderRadius: radius.chip },
});
