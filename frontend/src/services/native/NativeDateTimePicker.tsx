import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { PickerDialog } from '../../components/modals/PickerDialog';
import type { DateTimePickerProps } from '../DateTimePicker';
import { nativeDevice } from './device';

// A time is picked on a date that has no daylight saving change in any zone.
const REFERENCE_DATE = '2025-01-15';
const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

interface PickerOptions extends Pick<DateTimePickerProps, 'mode'> {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

function buildPickerOptions(
  { mode, value, minDate, maxDate }: DateTimePickerProps,
  onChange: (value: string) => void,
): PickerOptions {
  return {
    mode,
    value: parseISO(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`),
    minimumDate: minDate === undefined ? undefined : parseISO(minDate),
    maximumDate: maxDate === undefined ? undefined : parseISO(`${maxDate}T23:59`),
    onValueChange: (_event, date) => onChange(lightFormat(date, VALUE_PATTERNS[mode])),
  };
}

/** Opens the dialog once. The library's component reopens it on a render, which resets the selection. */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const [initialProps] = useState(props);
  const closePicker = useEffectEvent((value: string | null) => props.onClose(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...buildPickerOptions(initialProps, (value) => closePicker(value)),
      is24Hour: nativeDevice.uses24HourClock(),
      onDismiss: () => closePicker(null),
    });
    return () => void DateTimePickerAndroid.dismiss(initialProps.mode);
  }, [initialProps]);
  return null;
}

/** The iOS picker is a bare view, without a dialog of its own. */
function IosPicker(props: DateTimePickerProps): ReactNode {
  return (
    <PickerDialog
      {...props}
      renderInput={(value, onChange) => (
        <DateTimePicker
          {...buildPickerOptions({ ...props, value }, onChange)}
          display="spinner"
          style={styles.spinner}
        />
      )}
    />
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  // The spinner sets its own width, which exceeds the dialog's content width on most iPhones.
  spinner: { alignSelf: 'center' },
});
