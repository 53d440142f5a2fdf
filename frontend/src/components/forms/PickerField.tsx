import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { radius, spacing, useAppTheme } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDateWithYear } from '../../formatting/dates';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { Caption } from '../layouts/Caption';
import { Icon } from '../layouts/Icon';
import { FieldMessage } from './FieldMessage';

interface PickerFieldProps<Values extends FieldValues, Output> extends Pick<
  DateTimePickerProps,
  'mode' | 'minDate' | 'maxDate'
> {
  control: Control<Values, unknown, Output>;
  /** A field that holds `yyyy-MM-dd` or `HH:mm`, by `mode`. */
  name: FieldPathByValue<Values, string>;
  label: string;
}

/** A react-hook-form field that opens the phone's date or time picker. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...props
}: PickerFieldProps<Values, Output>): ReactNode {
  const { formatTimeOfDay, today } = useBusinessTime();
  const { colors } = useAppTheme();
  const {
    field: { value, onChange: onPick },
    fieldState,
  } = useController({ control, name });

  const isDate = props.mode === 'date';
  const valueText = isDate ? formatDateWithYear(value, 'long', today) : formatTimeOfDay(value);
  const [picker, showPicker] = useDateTimePicker({ ...props, title: label, value, onPick });

  function openPicker(): void {
    Keyboard.dismiss();
    showPicker();
  }

  return (
    <View>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={openPicker}
        style={[
          styles.field,
          {
            backgroundColor: colors.surface,
            borderColor: fieldState.invalid ? colors.error : colors.outline,
          },
        ]}
      >
        <>
          <Icon
            name={isDate ? 'calendar-outline' : 'clock-outline'}
            color={colors.onSurfaceVariant}
          />
          <View style={styles.text}>
            <Caption>{label}</Caption>
            <Text variant="bodyLarge">{valueText}</Text>
          </View>
        </>
      </TouchableRipple>
      <FieldMessage error={fieldState.error?.message} />
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
