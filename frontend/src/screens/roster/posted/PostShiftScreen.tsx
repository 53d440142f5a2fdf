import { zodResolver } from '@hookform/resolvers/zod';
import { addCalendarDays } from '@shiftlark/domain/businessDate';
import { toInterval } from '@shiftlark/domain/roster/shiftTimes';
import { createPostShiftFormSchema } from '@shiftlark/domain/schemas/postedShift';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ActionButton } from '../../../components/forms/ActionButton';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormError } from '../../../components/forms/FormError';
import { FormScreen } from '../../../components/forms/FormScreen';
import { PickerField } from '../../../components/forms/PickerField';
import { TextField } from '../../../components/forms/TextField';
import { Caption } from '../../../components/layouts/Caption';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { joinParts } from '../../../formatting/joinParts';
import { describeShiftLength } from '../../../formatting/roster';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useManagedLocations } from '../../../hooks/useLocations';
import { usePostShift } from '../../../hooks/usePostedShifts';
import { useRevalidation } from '../../../hooks/useRevalidation';
import { LocationField } from './LocationField';

export function PostShiftScreen(): ReactNode {
  const { timezone, timezoneNotice, today } = useBusinessTime();
  const [firstLocation = '', ...otherLocations] = useManagedLocations();
  const now = useCurrentTime();
  const { mutate, errorMessage, isPending } = usePostShift();
  const form = useForm({
    resolver: zodResolver(createPostShiftFormSchema(timezone, now)),
    defaultValues: {
      date: addCalendarDays(today, 1),
      startTime: '09:00',
      endTime: '17:00',
      role: '',
      location: otherLocations.length === 0 ? firstLocation : '',
      notes: '',
    },
  });
  const { control, formState, handleSubmit } = form;
  useRevalidation(form);
  const closeForm = useDiscardConfirmation(formState.isDirty);
  const [date, startTime, endTime] = useWatch({ control, name: ['date', 'startTime', 'endTime'] });
  const interval = toInterval({ date, startTime, endTime }, timezone);

  return (
    <FormScreen>
      <PickerField control={control} name="date" mode="date" label="Date" minDate={today} />
      <FieldRow>
        <PickerField control={control} name="startTime" mode="time" label="Start" />
        <PickerField control={control} name="endTime" mode="time" label="Finish" />
      </FieldRow>
      <Caption>
        {joinParts(
          startTime !== endTime && `Length: ${describeShiftLength(interval, timezone)}`,
          timezoneNotice,
        )}
      </Caption>
      <TextField
        control={control}
        name="role"
        label="Role"
        icon="badge-account-outline"
        autoCapitalize="words"
      />
      <LocationField control={control} />
      <TextField
        control={control}
        name="notes"
        label="Notes (optional)"
        multiline
        numberOfLines={3}
      />
      <FormError message={errorMessage} />
      <ActionButton
        label="Post shift"
        isLoading={isPending}
        onPress={handleSubmit((details) => mutate(details, { onSuccess: closeForm }))}
      />
    </FormScreen>
  );
}
