import { addCalendarDays, type DateRange, isDateInRange } from '@shiftlark/domain/businessDate';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDateRange, formatDateWithYear } from '../../formatting/dates';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { ActionButton } from '../forms/ActionButton';
import { IconAction } from '../forms/IconAction';
import { Caption } from './Caption';
import { Icon } from './Icon';
import { useIsLargeText } from './useIsLargeText';

const TODAY_BUTTON_WIDTH = 58;

interface DateRangeSwitcherProps {
  /** One date or one week. */
  range: DateRange;
  /** Receives a date in the range to show. */
  onSelectDate: (date: string) => void;
  maxDate?: string;
  caption?: string;
}

/** Previous and next, a title that opens the date picker, and Today on any other range. */
export function DateRangeSwitcher({
  range,
  onSelectDate,
  maxDate,
  caption,
}: DateRangeSwitcherProps): ReactNode {
  const { today } = useBusinessTime();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const includesToday = isDateInRange(today, range);
  const unit = range.from === range.to ? 'Day' : 'Week';
  const title =
    unit === 'Day' ? formatDateWithYear(range.from, 'short', today) : formatDateRange(range, today);
  const [picker, openPicker] = useDateTimePicker({
    mode: 'date',
    title: 'Go to a date',
    value: includesToday ? today : range.from,
    maxDate,
    onPick: onSelectDate,
  });

  const todayButton = !includesToday && (
    <ActionButton
      mode="text"
      label="Today"
      onPress={() => onSelectDate(today)}
      style={styles.todayButton}
    />
  );
  const inlineTodayButton = !isLargeText && todayButton;

  return (
    <View>
      <View style={[styles.row, styles.bar]}>
        <IconAction
          icon="chevron-left"
          label={`Previous ${unit.toLowerCase()}`}
          onPress={() => onSelectDate(addCalendarDays(range.from, -1))}
        />
        <View style={styles.side} />
        <TouchableRipple
          borderless
          role="button"
          aria-label={`${unit}: ${caption ? `${title}, ${caption}` : title}`}
          accessibilityHint="Opens a calendar"
          onPress={openPicker}
          style={styles.titleButton}
        >
          <>
            <View style={styles.row}>
              <Text variant="titleMedium" maxFontSizeMultiplier={1.5} style={styles.title}>
                {title}
              </Text>
              <Icon name="menu-down" size={20} color={colors.onSurfaceVariant} />
            </View>
            {caption !== undefined && (
              <Caption isCentered maxFontSizeMultiplier={1.5}>
                {caption}
              </Caption>
            )}
          </>
        </TouchableRipple>
        <View style={[styles.side, inlineTodayButton && { minWidth: TODAY_BUTTON_WIDTH }]}>
          {inlineTodayButton}
        </View>
        <IconAction
          icon="chevron-right"
          label={`Next ${unit.toLowerCase()}`}
          isDisabled={maxDate !== undefined && range.to >= maxDate}
          onPress={() => onSelectDate(addCalendarDays(range.to, 1))}
        />
      </View>
      {isLargeText && todayButton}
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  // The margin cancels the arrows' padding, which aligns them with the cards below.
  bar: { marginHorizontal: -spacing.md },
  side: { flex: 1, alignItems: 'flex-end' },
  titleButton: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: spacing.xs,
    borderRadius: radius.card,
  },
  title: { flexShrink: 1, textAlign: 'center' },
  todayButton: { minWidth: TODAY_BUTTON_WIDTH, padding: 0 },
});
