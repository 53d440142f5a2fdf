import { type ReactNode, useState } from 'react';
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
import { useServices } from '../../contexts/ServicesContext';
import { formatDate } from '../../formatting/dates';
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
  ...pickerProps
}: PickerFieldProps<Values, Output>): ReactNode {
  const { DateTimePicker } = useServices();
  const { formatTimeOfDay } = useBusinessTime();
  const { colors } = useAppTheme();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const isDate = pickerProps.mode === 'date';
  const valueText = isDate ? formatDate(value, 'long') : formatTimeOfDay(value);

  function closePicker(pickedValue: string | null): void {
    setIsPickerOpen(false);
    if (pickedValue !== null) onChange(pickedValue);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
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
      {isPickerOpen && (
        <DateTimePicker {...pickerProps} title={label} value={value} onClose={closePicker} />
      )}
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
