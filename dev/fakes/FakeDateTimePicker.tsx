import { PickerDialog } from '@shiftlark/frontend/src/components/modals/PickerDialog';
import type { DateTimePickerProps } from '@shiftlark/frontend/src/services/DateTimePicker';
import type { ReactNode } from 'react';

/** The browser's own date or time input. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <PickerDialog
      {...props}
      renderInput={(value, onChange) => (
        <input
          aria-label="Picker value"
          type={props.mode}
          min={props.minDate}
          max={props.maxDate}
          defaultValue={value}
          onChange={(event) => onChange(event.target.value)}
          style={{ padding: 12, fontSize: 18 }}
        />
      )}
    />
  );
}
