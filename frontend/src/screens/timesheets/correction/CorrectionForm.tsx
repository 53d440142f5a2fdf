import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CorrectionInput,
  MAX_CORRECTED_WORK_PERIOD_COUNT,
  MAX_REASON_LENGTH,
} from '@shiftlark/domain/schemas/correction';
import type { ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';

import { ActionButton } from '../../../components/forms/ActionButton';
import { FormError } from '../../../components/forms/FormError';
import { FormScreen } from '../../../components/forms/FormScreen';
import { TextField } from '../../../components/forms/TextField';
import { Banner } from '../../../components/layouts/Banner';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useToast } from '../../../contexts/ToastContext';
import { describeTimesheetError } from '../../../formatting/timesheets';
import { useClockPress } from '../../../hooks/clock/useClockPress';
import { useSubmitCorrection } from '../../../hooks/timesheets/useSubmitCorrection';
import type { TimesheetOwner } from '../../../hooks/timesheets/useTimesheetOwner';
import type { EmployeeDay } from '../../../hooks/timesheets/useTimesheetWeek';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { OwnerRow } from '../OwnerRow';
import { createFormSchema, toFormValues, type WorkPeriodValues } from './formValues';
import { EMPLOYEE_WORDING, MANAGER_WORDING } from './formWording';
import { ShortcutRow } from './ShortcutRow';
import { TotalPreview } from './TotalPreview';
import { WorkPeriodFields } from './WorkPeriodFields';

const FIRST_WORK_PERIOD = { start: '09:00', end: '17:00', breakMinutes: '0' };

interface CorrectionFormProps {
  day: EmployeeDay;
  owner: TimesheetOwner;
  draft: CorrectionInput;
}

export function CorrectionForm({ day, owner, draft }: CorrectionFormProps): ReactNode {
  const wording = owner.isSelf ? EMPLOYEE_WORDING : MANAGER_WORDING;
  const { timezone } = useBusinessTime();
  const now = useCurrentTime();
  const showToast = useToast();
  const handlePress = useClockPress({ isConfirmationShown: false });
  const submission = useSubmitCorrection();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createFormSchema(draft, { timezone, now })),
    defaultValues: toFormValues(draft, timezone),
  });
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'workPeriods' });
  const workPeriods = useWatch({ control, name: 'workPeriods' });
  const closeForm = useDiscardConfirmation(formState.isDirty);

  const submitForm = handleSubmit((correction) =>
    submission.mutate(correction, {
      onSuccess: () => {
        if (owner.isSelf && day.status === 'open') void handlePress('shift_off');
        showToast({ tone: 'success', message: wording.savedMessage });
        closeForm();
      },
    }),
  );

  function addWorkPeriod(): void {
    const lastEnd = workPeriods.at(-1)?.end;
    const values = lastEnd
      ? { start: lastEnd, end: lastEnd, breakMinutes: '0' }
      : FIRST_WORK_PERIOD;
    append(values, { shouldFocus: false });
  }

  /** Also gives the shortcut's label as the reason, unless one has been typed. */
  function applyShortcut(label: string, newWorkPeriods: WorkPeriodValues[]): void {
    replace(newWorkPeriods);
    if (['', wording.noBreakLabel, wording.noWorkLabel].includes(getValues('reason')))
      setValue('reason', label, { shouldDirty: true, shouldValidate: true });
  }

  function clearBreaks(): void {
    applyShortcut(
      wording.noBreakLabel,
      workPeriods.map((values) => ({ ...values, breakMinutes: '0' })),
    );
  }

  return (
    <FormScreen>
      {!owner.isSelf && <OwnerRow owner={owner} />}
      <TotalPreview date={day.date} workPeriods={workPeriods} countedMinutes={day.workedMinutes} />
      {fields.map((field, index) => (
        <WorkPeriodFields
          key={field.id}
          control={control}
          index={index}
          date={day.date}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <TimezoneNotice />
      <RowGroup>
        {workPeriods.some((values) => Number(values.breakMinutes) > 0) && (
          <ShortcutRow
            icon="coffee-off-outline"
            title={wording.noBreakLabel}
            onPress={clearBreaks}
          />
        )}
        {fields.length < MAX_CORRECTED_WORK_PERIOD_COUNT && (
          <ShortcutRow
            icon="plus"
            title={fields.length > 0 ? 'Add another shift' : 'Add a shift'}
            onPress={addWorkPeriod}
          />
        )}
        {fields.length > 0 && (
          <ShortcutRow
            icon="calendar-remove-outline"
            title={wording.noWorkLabel}
            onPress={() => applyShortcut(wording.noWorkLabel, [])}
          />
        )}
      </RowGroup>
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint={wording.reasonHint}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      {day.status === 'open' && (
        <Banner tone="warning" icon="logout" message={wording.clockOffNotice} />
      )}
      <FormError message={submission.error && describeTimesheetError(submission.error)} />
      <FormError message={formState.errors.workPeriods && 'Check the times marked above.'} />
      <ActionButton
        label={wording.submitLabel}
        isLoading={submission.isPending}
        onPress={submitForm}
      />
    </FormScreen>
  );
}
