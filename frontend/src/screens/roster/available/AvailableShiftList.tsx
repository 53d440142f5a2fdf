import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { groupBy, uniqBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/layouts/EmptyState';
import { SectionTitle } from '../../../components/layouts/SectionTitle';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { ListScreen } from '../../../components/lists/ListScreen';
import { spacing } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { useAvailableShifts } from '../../../hooks/useAvailableShifts';
import { AvailableDayCard } from './AvailableDayCard';
import { RequestOutcomes } from './RequestOutcomes';

export function AvailableShiftList({ header }: { header: ReactNode }): ReactNode {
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
          {query.data && <RequestOutcomes {...query.data} />}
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
  day: { gap: spacing.sm },
});
