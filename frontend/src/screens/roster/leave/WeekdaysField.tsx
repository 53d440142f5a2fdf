import type { LeaveRequestFields, LeaveRequestForm } from '@shiftlark/domain/schemas/leaveRequest';
import {
  formatWeekdays,
  normalizeWeekdays,
  WEEKDAY_NAMES,
  WEEKDAYS,
} from '@shiftlark/domain/weekdays';
import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { FieldMessage } from '../../../components/forms/FieldMessage';
import { MIN_TOUCH_TARGET, radius, spacing, useAppTheme } from '../../../constants/theme';
import { useProfile } from '../../../hooks/useProfile';

export function WeekdaysField({
  control,
}: {
  control: Control<LeaveRequestForm, unknown, LeaveRequestFields>;
}): ReactNode {
  const { colors, tones, onSolid } = useAppTheme();
  const { weekStartsOn } = useProfile().business;
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'weekdays' });
  const weekdays = [...WEEKDAYS.slice(weekStartsOn), ...WEEKDAYS.slice(0, weekStartsOn)];
  const borderColor = fieldState.invalid ? colors.error : colors.outline;

  return (
    <View>
      <View role="group" aria-label="Days of the week" style={styles.group}>
        {weekdays.map((weekday) => {
          const isSelected = value.includes(weekday);
          const backgroundColor = isSelected ? tones.primary.solid : colors.surface;
          return (
            <TouchableRipple
              key={weekday}
              borderless
              role="checkbox"
              aria-label={WEEKDAY_NAMES[weekday]}
              aria-checked={isSelected}
              onPress={() => onChange(normalizeWeekdays(xor(value, [weekday])))}
              style={[styles.day, { backgroundColor, borderColor }]}
            >
              <Text variant="labelLarge" style={isSelected && { color: onSolid }}>
                {WEEKDAY_NAMES[weekday].slice(0, 3)}
              </Text>
            </TouchableRipple>
          );
        })}
      </View>
      <FieldMessage
        error={fieldState.error?.message}
        hint={formatWeekdays(value) || 'Choose the days'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    // Four to a row, because seven touch targets do not fit across most phones.
    minWidth: '22%',
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
});
