import { zodResolver } from '@hookform/resolvers/zod';
import {
  createLeaveRequestFormSchema,
  findLeaveEndError,
  getEarliestLeaveDate,
  type LeaveRequestForm,
  toLeavePeriod,
} from '@shiftlark/domain/schemas/leaveRequest';
import { type ReactNode, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ActionButton } from '../../../components/forms/ActionButton';
import { FormError } from '../../../components/forms/FormError';
import { FormScreen } from '../../../components/forms/FormScreen';
import { PickerField } from '../../../components/forms/PickerField';
import { TextField } from '../../../components/forms/TextField';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useRequestLeave } from '../../../hooks/useLeave';
import type { StackScreenProps } from '../../../navigation/routes';
import { Segments } from '../Segments';
import { AffectedShifts } from './AffectedShifts';
import { LeaveTypeField } from './LeaveTypeField';
import { UnavailableFields } from './UnavailableFields';

const KIND_SEGMENTS: [LeaveRequestForm['kind'], string][] = [
  ['leave', 'Leave'],
  ['unavailable', 'Unavailable'],
];

const DEFAULT_VALUES: Omit<LeaveRequestForm, 'start' | 'end'> = {
  kind: 'leave',
  type: '',
  extent: 'allDay',
  startTime: '09:00',
  endTime: '17:00',
  note: '',
};

export function RequestLeaveScreen({
  navigation,
  route,
}: StackScreenProps<'RequestLeave'>): ReactNode {
  const { today } = useBusinessTime();
  const { mutate, data: sentRequest, errorMessage, isPending } = useRequestLeave();
  const { control, formState, handleSubmit, getValues, setValue, resetField } = useForm({
    resolver: zodResolver(createLeaveRequestFormSchema(today)),
    defaultValues: { ...DEFAULT_VALUES, start: route.params.date, end: route.params.date },
  });
  const kind = useWatch({ control, name: 'kind' });
  const period = useWatch({ control, compute: toLeavePeriod });
  const { start, end } = period;
  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  useDiscardConfirmation(formState.isDirty && !sentRequest);

  useEffect(() => {
    if (getValues('end') < start) setValue('end', start, { shouldValidate: true });
  }, [start, getValues, setValue]);

  // In an effect, so that the discard confirmation is already off.
  useEffect(() => {
    if (sentRequest)
      navigation.popTo('Tabs', {
        screen: 'Roster',
        params: { segment: 'roster', date: sentRequest.start },
      });
  }, [sentRequest, navigation]);

  function selectKind(selectedKind: LeaveRequestForm['kind']): void {
    // `type` holds the type of leave for one kind, and the reason for the other.
    if (selectedKind !== kind) resetField('type');
    setValue('kind', selectedKind);
  }

  return (
    <FormScreen>
      <Segments
        accessibilityLabel="Kind of request"
        segments={KIND_SEGMENTS}
        value={kind}
        onChange={selectKind}
      />
      {kind === 'leave' && <LeaveTypeField control={control} />}
      <PickerField
        control={control}
        name="start"
        mode="date"
        label="First day"
        minDate={getEarliestLeaveDate(today)}
      />
      <PickerField control={control} name="end" mode="date" label="Last day" minDate={start} />
      {kind === 'unavailable' && <UnavailableFields control={control} />}
      {findLeaveEndError(start, end) === null && <AffectedShifts period={period} />}
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        multiline
        numberOfLines={3}
      />
      <FormError message={hasFieldErrors ? 'Check the fields marked above.' : errorMessage} />
      <ActionButton
        label="Send request"
        isLoading={isPending}
        onPress={handleSubmit((fields) => mutate(fields))}
      />
    </FormScreen>
  );
}
