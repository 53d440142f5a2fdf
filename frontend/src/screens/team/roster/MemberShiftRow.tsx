import { type DateInterval, toBusinessDate } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import { isLeaveDuringShift } from '@shiftlark/domain/roster/shiftClashes';
import { buildMemberDay, type MemberShift } from '@shiftlark/domain/roster/teamRoster';
import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { IconAction } from '../../../components/forms/IconAction';
import { Avatar } from '../../../components/layouts/Avatar';
import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { IconLabel } from '../../../components/layouts/IconLabel';
import { useIsLargeText } from '../../../components/layouts/useIsLargeText';
import { ListRow } from '../../../components/lists/ListRow';
import { useAppTheme } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { joinParts } from '../../../formatting/joinParts';
import { getLeaveNoun } from '../../../formatting/roster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { ABSENCE_APPEARANCE, AFTER_EMPLOYMENT_APPEARANCE } from './rosterLabels';
import { useStaffPageLink } from './useStaffPageLink';

function FindCoverAction({ member, shift }: MemberShift): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useAppTheme();
  const hasEnded = shift.end <= useCurrentTime().toISOString();
  return (
    !hasEnded && (
      <IconAction
        icon="account-switch-outline"
        color={colors.primary}
        label={`Find cover for ${formatFullName(member)}`}
        onPress={() => navigation.navigate('FindCover', { shiftId: shift.id })}
      />
    )
  );
}

export function MemberShiftRow({
  member,
  shift,
  day,
}: MemberShift & { day: DateInterval }): ReactNode {
  const { timezone, formatTime, formatTimeRange } = useBusinessTime();
  const isLargeText = useIsLargeText();
  const openStaffPage = useStaffPageLink(member);
  const dayShifts = buildMemberDay(member, day).shifts;
  const partNumber = dayShifts.indexOf(shift) + 1;
  const clashingLeave = member.leaveBlocks.find((block) =>
    isLeaveDuringShift(block, shift, timezone),
  );
  const isAfterEmployment = !isEmployedOn(member, toBusinessDate(shift.start, timezone));

  const subtitle = (
    <>
      <Text variant="bodyMedium">
        {shift.start < day.start
          ? `Until ${formatTime(shift.end)}`
          : formatTimeRange(shift.start, shift.end)}
      </Text>
      <Caption>{joinParts(shift.role, shift.location)}</Caption>
      {partNumber > 0 && dayShifts.length > 1 && (
        <Caption>{`Shift ${partNumber} of ${dayShifts.length} this day`}</Caption>
      )}
      {isAfterEmployment && <IconLabel {...AFTER_EMPLOYMENT_APPEARANCE} />}
      {shift.isAbsent && <IconLabel {...ABSENCE_APPEARANCE} />}
      {!shift.isAbsent && clashingLeave && (
        <IconLabel
          icon="alert-outline"
          tone="error"
          label={`Clashes with ${getLeaveNoun(clashingLeave)}`}
        />
      )}
    </>
  );

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.person}>
        <ListRow
          leading={!isLargeText && <Avatar person={member} />}
          title={formatFullName(member)}
          subtitle={subtitle}
          onPress={openStaffPage}
        />
      </View>
      <FindCoverAction member={member} shift={shift} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  person: { flex: 1 },
});
