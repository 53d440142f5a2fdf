import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { calculateElapsedMinutes } from '@shiftlark/domain/hours/workPeriod';
import { groupBy } from 'es-toolkit/array/groupBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Caption } from '../../../components/layouts/Caption';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { IconLabel } from '../../../components/layouts/IconLabel';
import { SectionTitle } from '../../../components/layouts/SectionTitle';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { DayCard } from '../../../components/lists/DayCard';
import { ListRow } from '../../../components/lists/ListRow';
import { ListScreen } from '../../../components/lists/ListScreen';
import { DividedRows } from '../../../components/lists/RowGroup';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { formatDuration } from '../../../formatting/durations';
import { joinParts } from '../../../formatting/joinParts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAvailableShifts } from '../../../hooks/useAvailableShifts';
import type { AvailableShift } from '../../../services/rosterDownloads';
import { listShiftNotices } from './availableShiftNotices';
import { type RequestExpansionProps, RequestOutcomes } from './RequestOutcomes';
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

function AvailableDayCard({ date, shifts }: { date: string; shifts: AvailableShift[] }): ReactNode {
  return (
    <DayCard date={date}>
      <DividedRows>
        {shifts.map((shift) => (
          <AvailableShiftRow key={shift.id} shift={shift} />
        ))}
      </DividedRows>
    </DayCard>
  );
}

export function AvailableShiftList({
  header,
  ...expansionProps
}: RequestExpansionProps & { header: ReactNode }): ReactNode {
  const { timezone } = useBusinessTime();
  const query = useAvailableShifts();
  const shiftsByDate = groupBy(query.data?.shifts ?? [], (shift) =>
    toBusinessDate(shift.start, timezone),
  );
  const firstDatesOfMonths = uniqBy(Object.keys(shiftsByDate), (date) => formatDate(date, 'month'));

  return (
    <ListScreen
      query={query}
      items={query.data && Object.entries(shiftsByDate)}
      getKey={([date]) => date}
      renderItem={([date, shifts]) => (
        <View style={styles.day}>
          {firstDatesOfMonths.includes(date) && (
            <SectionTitle>{formatDate(date, 'month')}</SectionTitle>
          )}
          <AvailableDayCard date={date} shifts={shifts} />
        </View>
      )}
      header={
        <>
          {header}
          <TimezoneNotice />
          {query.data && <RequestOutcomes {...query.data} {...expansionProps} />}
        </>
      }
      emptyState={
        <EmptyState
          icon="calendar-plus"
          title="No available shifts"
          message="When there is an extra shift to fill, or a colleague needs cover, you can request it here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  inlineText: { flex: 1 },
  inlineButton: { minWidth: 124, paddingVertical: spacing.sm, paddingRight: spacing.md },
  stackedButton: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  day: { gap: spacing.sm },
});
