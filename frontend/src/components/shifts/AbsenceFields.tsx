import { ABSENCE_REASONS, type AbsenceForm } from '@shiftlark/domain/schemas/absence';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ABSENCE_REASON_LABELS } from '../../formatting/absences';
import { FieldMessage } from '../forms/FieldMessage';
import { RadioRow } from '../forms/RadioRow';
import { TextField } from '../forms/TextField';
import { RowGroup } from '../lists/RowGroup';

export const DEFAULT_ABSENCE_VALUES = { note: '', isLeaveRequested: false, type: '' };

interface AbsenceFieldsProps {
  control: Control<AbsenceForm>;
  /** Says who can read the reason and the note. */
  privacyHint: string;
}

export function AbsenceFields({ control, privacyHint }: AbsenceFieldsProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <>
      <View role="radiogroup" aria-label="Reason">
        <RowGroup>
          {ABSENCE_REASONS.map((reason) => (
            <RadioRow
              key={reason}
              title={ABSENCE_REASON_LABELS[reason]}
              isSelected={reason === field.value}
              onSelect={() => field.onChange(reason)}
            />
          ))}
        </RowGroup>
        <FieldMessage error={fieldState.error?.message} />
      </View>
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        hint={privacyHint}
        multiline
      />
    </>
  );
}
