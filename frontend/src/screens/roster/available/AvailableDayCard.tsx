import { calculateElapsedMinutes } from '@shiftlark/domain/hours/workPeriod';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Caption } from '../../../components/layouts/Caption';
import { DayCard } from '../../../components/lists/DayCard';
import { ListRow } from '../../../components/lists/ListRow';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDuration } from '../../../formatting/durations';
import { joinParts } from '../../../formatting/roster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { AvailableShift } from '../../../services/roster/fetchAvailableShifts';
import { IconLabel } from '../IconLabel';
import { listShiftNotices } from './availableShiftNotices';
import { ShiftRequestButton } from './ShiftRequestButton';

/** On a narrower window, at normal font size, the button moves below the text. */
const MIN_INLINE_BUTTON_WINDOW_WIDTH = 375;

function AvailableShiftRow({ shift }: { shift: AvailableShift }): ReactNode {
  const navigation = useAppNavigation();
  const { formatTimeRange } = useBusinessTime();
  const { width, fontScale } = useWindowDimensions();
  const isInline = width >= MIN_INLINE_BUTTON_WINDOW_WIDTH * fontScale;
  const duration = formatDuration(calculateElapsedMinutes(shift));

  return (
    <View style={isInline && styles.inlineRow}>
      <View style={isInline && styles.inlineText}>
        <ListRow
          title={formatTimeRange(shift.start, shift.end)}
          subtitle={
            <>
              <Caption>{joinParts(shift.role, shift.location, duration)}</Caption>
              {listShiftNotices(shift).map(({ icon, tone, title }) => (
                <IconLabel key={title} icon={icon} tone={tone} label={title} />
              ))}
            </>
          }
          onPress={() => navigation.navigate('AvailableShift', { shiftId: shift.id })}
        />
      </View>
      <View style={isInline ? styles.inlineButton : styles.stackedButton}>
        <ShiftRequestButton shift={shift} />
      </View>
    </View>
  );
}

export function AvailableDayCard({
  date,
  shifts,
}: {
  date: string;
  shifts: AvailableShift[];
}): ReactNode {
  return (
    <DayCard date={date}>
      {shifts.map((shift, index) => (
        <Fragment key={shift.id}>
          {index > 0 && <Divider style={styles.divider} />}
          <AvailableShiftRow shift={shift} />
        </Fragment>
      ))}
    </DayCard>
  );
}

const styles = StyleSheet.create({
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineText: { flex: 1 },
  inlineButton: { minWidth: 124, paddingVertical: spacing.sm, paddingRight: spacing.md },
  stackedButton: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  divider: { marginHorizontal: spacing.md },
});
