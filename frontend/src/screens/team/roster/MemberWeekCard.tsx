import { sumMinutes } from '@shiftlark/domain/hours/intervals';
import { formatFullName } from '@shiftlark/domain/personName';
import type { MemberDay } from '@shiftlark/domain/roster/teamRoster';
import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
import type { RosterMember } from '@shiftlark/domain/schemas/teamRoster';
import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { IconLabel } from '../../../components/layouts/IconLabel';
import { useIsLargeText } from '../../../components/layouts/useIsLargeText';
import { ListRow } from '../../../components/lists/ListRow';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDuration } from '../../../formatting/durations';
import { joinParts } from '../../../formatting/joinParts';
import { DayCell } from './DayCell';
import { AFTER_EMPLOYMENT_APPEARANCE, describeMemberDay } from './rosterLabels';
import { useStaffPageLink } from './useStaffPageLink';

interface MemberWeekCardProps {
  member: RosterMember;
  days: MemberDay[];
}

/** One person's week in seven columns, or in lines with large text. */
export function MemberWeekCard({ member, days }: MemberWeekCardProps): ReactNode {
  const businessTime = useBusinessTime();
  const isLargeText = useIsLargeText();
  const openStaffPage = useStaffPageLink(member);

  const shifts = days.flatMap((day) => day.shifts);
  const joinValues = (field: 'role' | 'location'): string =>
    compact(uniq(shifts.map((shift) => shift[field]))).join(', ');
  const name = formatFullName(member);
  const subtitle = joinParts(joinValues('role'), joinValues('location')) || undefined;
  const minutes = sumMinutes(shifts.filter((shift) => !shift.isAbsent));
  const duration = minutes > 0 && formatDuration(minutes);
  const lines = days.flatMap((day) => describeMemberDay(day, businessTime));
  const warning =
    days.some((day) => day.shifts.length > 0 && !isEmployedOn(member, day.date)) &&
    AFTER_EMPLOYMENT_APPEARANCE.label;

  return (
    <Card isPadded={false}>
      <TouchableRipple
        role="button"
        aria-label={compact([name, subtitle, duration, warning, ...lines]).join('. ')}
        onPress={openStaffPage}
      >
        <>
          <ListRow
            title={name}
            subtitle={subtitle}
            trailing={duration && <Caption>{duration}</Caption>}
          />
          {warning && (
            <View style={styles.lines}>
              <IconLabel {...AFTER_EMPLOYMENT_APPEARANCE} />
            </View>
          )}
          {isLargeText ? (
            <View style={styles.lines}>
              {lines.map((line, index) => (
                <Text key={index} variant="bodySmall">
                  {line}
                </Text>
              ))}
            </View>
          ) : (
            <View style={styles.cells}>
              {days.map((day) => (
                <DayCell key={day.date} day={day} />
              ))}
            </View>
          )}
        </>
      </TouchableRipple>
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  cells: { flexDirection: 'row', gap: 2, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
