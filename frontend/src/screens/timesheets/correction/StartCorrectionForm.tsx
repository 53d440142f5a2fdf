import { zodResolver } from '@hookform/resolvers/zod';
import { toWallClock } from '@shiftlark/domain/businessDate';
import { MAX_REASON_LENGTH } from '@shiftlark/domain/schemas/correction';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../../components/forms/ActionButton';
import { FormError } from '../../../components/forms/FormError';
import { FormScreen } from '../../../components/forms/FormScreen';
import { PickerField } from '../../../components/forms/PickerField';
import { TextField } from '../../../components/forms/TextField';
import { Banner } from '../../../components/layouts/Banner';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { EmployeeDay, TimesheetOwner } from '../../../hooks/useTimesheets';
import { OwnerRow } from '../OwnerRow';
import { EMPLOYEE_FORM_LABELS, MANAGER_FORM_LABELS } from './formLabels';
import { createStartFormSchema, type StartDraft } from './formValues';
import { ShortcutRow } from './ShortcutRow';
import { useCorrectionSubmission } from './useCorrectionSubmission';

interface StartCorrectionFormProps {
  day: EmployeeDay;
  owner: TimesheetOwner;
  draft: StartDraft;
  onSwitchForm: () => void;
}

/** Corrects only the start of a work period, which stays open. */
export function StartCorrectionForm({
  day,
  owner,
  draft,
  onSwitchForm,
}: StartCorrectionFormProps): ReactNode {
  const labels = owner.isSelf ? EMPLOYEE_FORM_LABELS : MANAGER_FORM_LABELS;
  const { timezone } = useBusinessTime();
  const now = useCurrentTime();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createStartFormSchema(draft, day.clockEvents, { timezone, now })),
    defaultValues: {
      correctedStart: toWallClock(draft.correctedStart.at, timezone).time,
      reason: draft.reason,
    },
  });
  const submission = useCorrectionSubmission(day, owner, formState.isDirty);

  return (
    <FormScreen>
      {!owner.isSelf && <OwnerRow owner={owner} />}
      <Banner tone="primary" icon="clock-outline" message={labels.startOnlyNotice} />
      <PickerField control={control} name="correctedStart" label="Start" mode="time" />
      <TimezoneNotice />
      <RowGroup>
        <ShortcutRow icon="logout" title={labels.finishedLabel} onPress={onSwitchForm} />
      </RowGroup>
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint={labels.reasonHint}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <FormError message={submission.errorMessage} />
      <ActionButton
        label={labels.submitLabel}
        isLoading={submission.isPending}
        onPress={handleSubmit(submission.submitCorrection)}
      />
    </FormScreen>
  );
}
