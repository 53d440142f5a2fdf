import { addCalendarDays, type DateRange } from '@shiftlark/domain/businessDate';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDateRange } from '../../formatting/dates';
import { IconAction } from '../forms/IconAction';

interface WeekSwitcherProps {
  week: DateRange;
  /** Receives a date in the week to show. */
  onSelectDate: (date: string) => void;
  maxDate?: string;
}

export function WeekSwitcher({ week, onSelectDate, maxDate }: WeekSwitcherProps): ReactNode {
  const { today } = useBusinessTime();
  return (
    <View style={styles.row}>
      <IconAction
        icon="chevron-left"
        label="Previous week"
        onPress={() => onSelectDate(addCalendarDays(week.from, -1))}
      />
      <Text role="heading" variant="titleMedium" style={styles.title}>
        {formatDateRange(week, today)}
      </Text>
      <IconAction
        icon="chevron-right"
        label="Next week"
        isDisabled={maxDate !== undefined && week.to >= maxDate}
        onPress={() => onSelectDate(addCalendarDays(week.to, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textAlign: 'center' },
});
