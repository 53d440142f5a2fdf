import { type ReactNode, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { DateTimePickerProps } from '../services/DateTimePicker';

interface PickerOptions extends Omit<DateTimePickerProps, 'onClose'> {
  onPick: (value: string) => void;
}

/** Returns the element to render, and the function that opens the phone's picker. */
export function useDateTimePicker({ onPick, ...props }: PickerOptions): [ReactNode, () => void] {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function closePicker(value: string | null): void {
    setIsOpen(false);
    if (value !== null) onPick(value);
  }

  const picker = isOpen && <DateTimePicker {...props} onClose={closePicker} />;
  return [picker, () => setIsOpen(true)];
}
