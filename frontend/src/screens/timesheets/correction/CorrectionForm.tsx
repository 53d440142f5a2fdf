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
import { IconCircle } from '../../../components/layouts/IconCircle';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import type { IconName } from '../../../constants/icons';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useClockPress } from '../../../hooks/useClockPress';
import { useSubmitCorrection } from '../../../hooks/useCorrections';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import type { EmployeeDay, TimesheetOwner } from '../../../hooks/useTimesheets';
import { OwnerRow } from '../OwnerRow';
import { EMPLOYEE_FORM_LABELS, MANAGER_FORM_LABELS } from './formLabels';
import { createFormSchema, toFormValues, type WorkPeriodValues } from './formValues';
import { TotalPreview } from './TotalPreview';
import { WorkPeriodFields } from './WorkPeriodFields';

const FIRST_WORK_PERIOD = { start: '09:00', end: '17:00', breakMinutes: '0' };

interface ShortcutRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** Has no chevron, unlike `DetailRow`, because `onPress` edits the form and does not navigate. */
function ShortcutRow({ icon, title, onPress }: ShortcutRowProps): ReactNode {
  return <ListRow leading={<IconCircle icon={icon} size={32} />} title={title} onPress={onPress} />;
}

interface CorrectionFormProps {
  day: EmployeeDay;
  owner: TimesheetOwner;
  draft: CorrectionInput;
}

export function CorrectionForm({ day, owner, draft }: CorrectionFormProps): ReactNode {
  const labels = owner.isSelf ? EMPLOYEE_FORM_LABELS : MANAGER_FORM_LABELS;
  const { timezone } = useBusinessTime();
  const now = useCurrentTime();
  const handlePress = useClockPress({ isConfirmationShown: false });
  const submission = useSubmitCorrection(owner.isSelf);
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
        onPress={submitForm}
      />
    </FormScreen>
  );
}
