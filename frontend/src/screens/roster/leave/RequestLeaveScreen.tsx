import { zodResolver } from '@hookform/resolvers/zod';
import { addCalendarDays, DAYS_PER_WEEK } from '@shiftlark/domain/businessDate';
import { findFirstLeaveDate, hasLeaveDates } from '@shiftlark/domain/roster/leaveDates';
import {
  createLeaveRequestFormSchema,
  findLeaveEndError,
  getEarliestLeaveDate,
  type LeaveRequestForm,
  toLeavePeriod,
} from '@shiftlark/domain/schemas/leaveRequest';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { type ReactNode, useEffect, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ActionButton } from '../../../components/forms/ActionButton';
import { FormError } from '../../../components/forms/FormError';
import { FormScreen } from '../../../components/forms/FormScreen';
import { PickerField } from '../../../components/forms/PickerField';
import { Segments } from '../../../components/forms/Segments';
import { TextField } from '../../../components/forms/TextField';
import { Caption } from '../../../components/layouts/Caption';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatLeaveLength } from '../../../formatting/roster';
import { useRecordId } from '../../../hooks/useAppMutation';
import { useOpenRoster } from '../../../hooks/useAppNavigation';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useRequestLeave } from '../../../hooks/useLeave';
import { useRevalidation } from '../../../hooks/useRevalidation';
import type { StackScreenProps } from '../../../navigation/routes';
import { AffectedShifts } from './AffectedShifts';
import { LeaveTimeFields } from './LeaveTimeFields';
import { LeaveTypeField } from './LeaveTypeField';
import { useLeaveOverlap } from './useLeaveOverlap';
import { WeekdaysField } from './WeekdaysField';

const KIND_SEGMENTS: [LeaveRequestForm['kind'], string][] = [
  ['leave', 'Leave'],
  ['unavailable', 'Unavailable'],
];

const RECURRENCE_SEGMENTS: [LeaveRequestForm['recurrence'], string][] = [
  ['once', 'Just once'],
  ['weekly', 'Every week'],
];

const DEFAULT_WEEK_COUNT = 12;

const DEFAULT_VALUES: Omit<LeaveRequestForm, 'start' | 'end'> = {
  kind: 'leave',
  type: '',
  extent: 'allDay',
  startTime: '09:00',
  endTime: '17:00',
  recurrence: 'once',
  weekdays: [],
  note: '',
};

export function RequestLeaveScreen({ route }: StackScreenProps<'RequestLeave'>): ReactNode {
  const { today, timezone } = useBusinessTime();
  const openRoster = useOpenRoster();
  const requestId = useRecordId();
  const {
    mutate,
    data: sentRequest,
    errorMessage,
    isPending,
    variables: sentFields,
  } = useRequestLeave(requestId);
  const form = useForm({
    resolver: zodResolver(createLeaveRequestFormSchema(today)),
    defaultValues: { ...DEFAULT_VALUES, start: route.params.date, end: route.params.date },
  });
  const { control, formState, handleSubmit, getValues, setValue, resetField } = form;
  const [kind, type, recurrence] = useWatch({ control, name: ['kind', 'type', 'recurrence'] });
  const period = useWatch({ control, compute: toLeavePeriod });
  const { start, end } = period;
  const isPeriodValid = findLeaveEndError(start, end) === null && hasLeaveDates(period);
  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  const leave = { ...period, kind, type: type.trim() };
  const overlapMessage = useLeaveOverlap(leave, requestId);
  const isSentLeave = isEqual(sentFields, { ...sentFields, ...leave });
  const submitError = isSentLeave ? errorMessage : null;
  useRevalidation(form);
  useDiscardConfirmation(formState.isDirty && !sentRequest);

  // A one-day request stays one day long, whichever way `start` moves.
  const previousStart = useRef(start);
  useEffect(() => {
    const currentEnd = getValues('end');
    if (currentEnd < start || currentEnd === previousStart.current) setValue('end', start);
    previousStart.current = start;
  }, [start, getValues, setValue]);

  // In an effect, so that the discard confirmation is already off.
  useEffect(() => {
    if (sentRequest) openRoster(findFirstLeaveDate(sentRequest));
  }, [sentRequest, openRoster]);

  function selectRecurrence(selectedRecurrence: LeaveRequestForm['recurrence']): void {
    if (selectedRecurrence === recurrence) return;
    const dayCount = selectedRecurrence === 'weekly' ? DEFAULT_WEEK_COUNT * DAYS_PER_WEEK : 1;
    setValue('end', addCalendarDays(start, dayCount - 1));
    setValue('recurrence', selectedRecurrence);
  }

  function selectKind(selectedKind: LeaveRequestForm['kind']): void {
    // `type` holds the type of leave for one kind, and the reason for the other.
    if (selectedKind !== kind) resetField('type');
    if (selectedKind === 'leave') selectRecurrence('once');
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
      {kind === 'leave' && <LeaveTypeField control={control} name="type" />}
      {kind === 'unavailable' && (
        <Segments
          accessibilityLabel="How often"
          segments={RECURRENCE_SEGMENTS}
          value={recurrence}
          onChange={selectRecurrence}
        />
      )}
      {recurrence === 'weekly' && <WeekdaysField control={control} />}
      <PickerField
        control={control}
        name="start"
        mode="date"
        label="First day"
        minDate={getEarliestLeaveDate(today)}
      />
      <PickerField control={control} name="end" mode="date" label="Last day" minDate={start} />
      <LeaveTimeFields control={control} />
      {isPeriodValid && <Caption>{`Length: ${formatLeaveLength(period, timezone)}`}</Caption>}
      {kind === 'unavailable' && (
        <TextField
          control={control}
          name="type"
          label="Reason (optional)"
          hint="A word or two, shown on your roster"
        />
      )}
      <FormError message={overlapMessage} />
      {overlapMessage === null && isPeriodValid && <AffectedShifts period={period} />}
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="For whoever decides your request"
        multiline
        numberOfLines={3}
      />
      <FormError message={hasFieldErrors ? 'Check the fields marked above.' : submitError} />
      <ActionButton
        label="Send request"
        isDisabled={overlapMessage !== null}
        isLoading={isPending}
        onPress={handleSubmit((fields) => mutate(fields))}
      />
    </FormScreen>
  );
}
