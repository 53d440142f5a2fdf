import { zodResolver } from '@hookform/resolvers/zod';
import { correctionDecisionSchema, MAX_REASON_LENGTH } from '@shiftlark/domain/schemas/correction';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../components/forms/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { AppDialog } from '../../components/modals/AppDialog';
import { useDecideCorrection } from '../../hooks/useReviewItems';

/** A decision removes the pending correction's card, and this dialog with it. */
export function DeclineDialog({
  correctionId,
  onClose,
}: {
  correctionId: string;
  onClose: () => void;
}): ReactNode {
  const { mutate, isPending, errorMessage } = useDecideCorrection(correctionId, 'declined');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(correctionDecisionSchema.required()),
    defaultValues: { status: 'declined' as const, reason: '' },
  });
  const submitForm = handleSubmit((decision) => mutate(decision));

  return (
    <AppDialog
      title="Decline this correction?"
      onDismiss={onClose}
      actions={
        <>
          <ActionButton mode="text" label="Cancel" onPress={onClose} />
          <ActionButton
            tone="error"
            label="Decline"
            accessibilityLabel="Decline correction"
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="The employee sees this."
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <FormError message={errorMessage} />
    </AppDialog>
  );
}
