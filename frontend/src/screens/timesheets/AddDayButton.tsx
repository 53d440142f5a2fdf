import { type ReactNode, useState } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Asks for a date, then opens its correction form. */
export function AddDayButton({
  initialDate,
  employeeId,
}: {
  initialDate: string;
  employeeId?: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const { DateTimePicker } = useServices();
  const { today } = useBusinessTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function closePicker(date: string | null): void {
    setIsPickerOpen(false);
    if (date !== null) navigation.navigate('Correction', { date, employeeId });
  }

  return (
    <>
      <ActionButton
        mode="text"
        icon="plus"
        label="Add a missing day"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Which day is missing?"
          value={initialDate}
          maxDate={today}
          onClose={closePicker}
        />
      )}
    </>
  );
}
