import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { PickerDialog } from '../../components/modals/PickerDialog';
import type { DateTimePickerProps } from '../DateTimePicker';
import { nativeDevice } from './device';

// A time is picked on a date that has no daylight saving change in any zone.
const REFERENCE_DATE = '2025-01-15';
const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, minDate, maxDate, onClose } = props;

  const renderInput = (value: string, onChange: (value: string) => void): ReactNode => (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      is24Hour={nativeDevice.uses24HourClock()}
      value={parseISO(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`)}
      minimumDate={minDate === undefined ? undefined : parseISO(minDate)}
      maximumDate={maxDate === undefined ? undefined : parseISO(`${maxDate}T23:59`)}
      onValueChange={(_event, date) => onChange(lightFormat(date, VALUE_PATTERNS[mode]))}
      onDismiss={() => onClose(null)}
    />
  );

  // Android's picker is a dialog. The iOS one is a bare view.
  if (Platform.OS === 'android') return renderInput(props.value, onClose);
  return <PickerDialog {...props} renderInput={renderInput} />;
}
