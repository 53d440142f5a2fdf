import { calculateDifferenceMinutes } from '@shiftlark/domain/hours/teamHours';
import { formatFullName } from '@shiftlark/domain/personName';
import type { MemberHours } from '@shiftlark/domain/schemas/teamHours';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { Caption } from '../../../components/layouts/Caption';
import { IconLabel } from '../../../components/layouts/IconLabel';
import { SplitRow } from '../../../components/layouts/SplitRow';
import { StatusChip } from '../../../components/layouts/StatusChip';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { formatCount } from '../../../formatting/counts';
import { formatDuration } from '../../../formatting/durations';
import { joinParts } from '../../../formatting/joinParts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** A smaller difference over a week is not highlighted. */
const MIN_HIGHLIGHTED_MINUTES = 30;

function DifferenceChip({ minutes }: { minutes: number }): ReactNode {
  if (minutes === 0) return <StatusChip tone="success" label="As rostered" />;
  return (
    <StatusChip
      tone={Math.abs(minutes) < MIN_HIGHLIGHTED_MINUTES ? 'neutral' : 'warning'}
      label={`${formatDuration(Math.abs(minutes))} ${minutes > 0 ? 'over' : 'under'}`}
    />
  );
}

interface MemberHoursRowProps {
  member: MemberHours;
  weekStart: string;
}

export const MemberHoursRow = memo(function MemberHoursRow({
  member,
  weekStart,
}: MemberHoursRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { workedMinutes, rosteredMinutes, upcomingMinutes, leaveMinutes } = member;
  const hasComparedHours = workedMinutes > 0 || rosteredMinutes > 0;
  const notes = joinParts(
    upcomingMinutes > 0 && `${formatDuration(upcomingMinutes)} to come`,
    leaveMinutes > 0 && `${formatDuration(leaveMinutes)} leave`,
    member.absenceCount > 0 && formatCount(member.absenceCount, 'absence'),
  );

  return (
    <RowGroup>
      <ListRow
        title={
          <SplitRow>
            <Text variant="titleSmall" style={styles.name}>
              {formatFullName(member)}
            </Text>
            {hasComparedHours && <DifferenceChip minutes={calculateDifferenceMinutes(member)} />}
          </SplitRow>
        }
        subtitle={
          <>
            {hasComparedHours && (
              <Text variant="bodyMedium">
                {`Worked ${formatDuration(workedMinutes)} of ${formatDuration(rosteredMinutes)}`}
              </Text>
            )}
            {notes !== '' && <Caption>{notes}</Caption>}
            {member.reviewDayCount > 0 && (
              <IconLabel
                icon="alert-outline"
                tone="error"
                label={`${formatCount(member.reviewDayCount, 'day')} to review`}
              />
            )}
          </>
        }
        onPress={() =>
          navigation.navigate('EmployeeTimesheets', { employeeId: member.id, date: weekStart })
        }
      />
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
