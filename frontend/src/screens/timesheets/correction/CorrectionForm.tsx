import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CorrectionInput,
  MAX_CORRECTED_WORK_PERIOD_COUNT,
  MAX_REASON_LENGTH,
} from '@shiftlark/domain/schemas/correction';
import { isEmployedOn } from '@shiftlark/domain/schemas/employee';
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
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { EmployeeDay, TimesheetOwner } from '../../../hooks/useTimesheets';
import { OwnerRow } from '../OwnerRow';
import { EMPLOYEE_FORM_LABELS, MANAGER_FORM_LABELS } from './formLabels';
import { createFormSchema, toFormValues, toWorkPeriods, type WorkPeriodValues } from './formValues';
import { ShortcutRow } from './ShortcutRow';
import { TotalPreview } from './TotalPreview';
import { useCorrectionSubmission } from './useCorrectionSubmission';
import { WorkPeriodFields } from './WorkPeriodFields';

const FIRST_WORK_PERIOD = { start: '09:00', end: '17:00', breakMinutes: '0' };

interface CorrectionFormProps {
  day: EmployeeDay;
  owner: TimesheetOwner;
  draft: CorrectionInput;
  /** Set while the employee is clocked on. */
  onSwitchForm?: () => void;
}

export function CorrectionForm({
  day,
  owner,
  draft,
  onSwitchForm,
}: CorrectionFormProps): ReactNode {
  const labels = owner.isSelf ? EMPLOYEE_FORM_LABELS : MANAGER_FORM_LABELS;
  const { timezone } = useBusinessTime();
  const now = useCurrentTime();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createFormSchema(draft, { timezone, now })),
    defaultValues: toFormValues(draft, timezone),
  });
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'workPeriods' });
  const workPeriods = useWatch({ control, name: 'workPeriods' });
  const submission = useCorrectionSubmission(day, owner, formState.isDirty);
  const enteredPeriods = toWorkPeriods(workPeriods, day.date, timezone);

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
    if (['', labels.noBreakLabel, labels.noWorkLabel].includes(getValues('reason')))
      setValue('reason', label, { shouldDirty: true, shouldValidate: true });
  }

  function clearBreaks(): void {
    applyShortcut(
      labels.noBreakLabel,
      workPeriods.map((values) => ({ ...values, breakMinutes: '0' })),
    );
  }

  return (
    <FormScreen>
      {!owner.isSelf && <OwnerRow owner={owner} />}
      {!isEmployedOn(owner, day.date) && (
        <Banner
          tone="warning"
          icon="calendar-remove-outline"
          message={labels.employmentEndNotice}
        />
      )}
      <TotalPreview
        date={day.date}
        workPeriods={enteredPeriods}
        countedMinutes={day.workedMinutes}
      />
      {fields.map((field, index) => (
        <WorkPeriodFields
          key={field.id}
          control={control}
          index={index}
          date={day.date}
          workPeriod={enteredPeriods[index]}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      <TimezoneNotice />
      <RowGroup>
        {workPeriods.some((values) => Number(values.breakMinutes) > 0) && (
          <ShortcutRow
            icon="coffee-off-outline"
            title={labels.noBreakLabel}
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
            title={labels.noWorkLabel}
            onPress={() => applyShortcut(labels.noWorkLabel, [])}
          />
        )}
        {onSwitchForm && (
          <ShortcutRow
            icon="clock-outline"
            title={labels.stillWorkingLabel}
            onPress={onSwitchForm}
          />
        )}
      </RowGroup>
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint={labels.reasonHint}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      {day.status === 'open' && (
        <Banner tone="warning" icon="logout" message={labels.clockOffNotice} />
      )}
      <FormError message={submission.errorMessage} />
      <FormError message={formState.errors.workPeriods && 'Check the times marked above.'} />
      <ActionButton
        label={labels.submitLabel}
        isLoading={submission.isPending}
        onPress={handleSubmit(submission.submitCorrection)}
      />
    </FormScreen>
  );
}
