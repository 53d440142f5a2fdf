import { zodResolver } from '@hookform/resolvers/zod';
import type { PersonName } from '@shiftlark/domain/personName';
import { type AbsenceForm, absenceFormSchema } from '@shiftlark/domain/schemas/absence';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../components/forms/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { FormScreen } from '../../components/forms/FormScreen';
import { Caption } from '../../components/layouts/Caption';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Screen } from '../../components/layouts/Screen';
import { PersonRow } from '../../components/lists/PersonRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { AbsenceFields, DEFAULT_ABSENCE_VALUES } from '../../components/shifts/AbsenceFields';
import { ShiftHeading } from '../../components/shifts/ShiftHeading';
import { useReportAbsence } from '../../hooks/useAbsences';
import { useShiftCover } from '../../hooks/useCover';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { StackScreenProps } from '../../navigation/routes';

interface RecordAbsenceFormProps {
  shift: Shift;
  assignee: PersonName & { id: string };
}

function RecordAbsenceForm({ shift, assignee }: RecordAbsenceFormProps): ReactNode {
  const report = useReportAbsence(
    { shiftId: shift.id, employeeId: assignee.id },
    'Absence recorded.',
  );
  const { control, formState, handleSubmit } = useForm<AbsenceForm>({
    resolver: zodResolver(absenceFormSchema),
    defaultValues: DEFAULT_ABSENCE_VALUES,
  });
  const closeForm = useDiscardConfirmation(formState.isDirty);

  return (
    <FormScreen>
      <RowGroup>
        <PersonRow person={assignee} />
      </RowGroup>
      <ShiftHeading shift={shift} />
      <AbsenceFields
        control={control}
        privacyHint={`Only managers and ${assignee.firstName} see the reason and note.`}
      />
      <FormError title="Not recorded" message={report.errorMessage} />
      <ActionButton
        label="Record absence"
        isLoading={report.isPending}
        onPress={handleSubmit(({ reason, note }) =>
          report.mutate({ reason, note }, { onSuccess: closeForm }),
        )}
      />
      <Caption isCentered>The team is offered the shift, without a name.</Caption>
    </FormScreen>
  );
}

export function RecordAbsenceScreen({ route }: StackScreenProps<'RecordAbsence'>): ReactNode {
  const query = useShiftCover(route.params.shiftId);
  const cover = query.data;
  // The key discards a reason that was entered for the shift's previous employee.
  if (cover?.assignee)
    return (
      <RecordAbsenceForm key={cover.assignee.id} shift={cover.shift} assignee={cover.assignee} />
    );
  return (
    <Screen query={query}>
      {cover && (
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title="Nobody is rostered on this shift"
          message="It has been cancelled, or taken off their roster."
        />
      )}
    </Screen>
  );
}
