import { zodResolver } from '@hookform/resolvers/zod';
import { createLimitedTextSchema } from '@shiftlark/domain/schemas/common';
import { MAX_DECISION_REASON_LENGTH } from '@shiftlark/domain/schemas/request';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ActionButton } from '../forms/ActionButton';
import { FormError } from '../forms/FormError';
import { TextField } from '../forms/TextField';
import { AppDialog } from './AppDialog';

const reasonSchema = createLimitedTextSchema(MAX_DECISION_REASON_LENGTH);

interface DeclineDialogProps {
  title: string;
  /** Distinguishes the dialog's Decline button from the one that opened it. */
  accessibilityLabel: string;
  isReasonRequired: boolean;
  mutation: {
    mutate: (input: { reason: string }, options: { onSuccess: () => void }) => void;
    isPending: boolean;
    errorMessage: string | null;
  };
  onClose: () => void;
}

/** Asks for the reason that the employee sees. It stays open, with its text, after an error. */
export function DeclineDialog({
  title,
  accessibilityLabel,
  isReasonRequired,
  mutation: { mutate, isPending, errorMessage },
  onClose,
}: DeclineDialogProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ reason: reasonSchema.min(isReasonRequired ? 1 : 0, 'Give a reason') }),
    ),
    defaultValues: { reason: '' },
  });

  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          <ActionButton mode="text" label="Cancel" onPress={onClose} />
          <ActionButton
            tone="error"
            label="Decline"
            accessibilityLabel={accessibilityLabel}
            isLoading={isPending}
            onPress={handleSubmit((values) => mutate(values, { onSuccess: onClose }))}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="reason"
        label={isReasonRequired ? 'Reason' : 'Reason (optional)'}
        hint="The employee sees this."
        maxLength={MAX_DECISION_REASON_LENGTH}
        multiline
      />
      <FormError message={errorMessage} />
    </AppDialog>
  );
}
