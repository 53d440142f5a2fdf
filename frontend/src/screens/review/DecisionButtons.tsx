import { zodResolver } from '@hookform/resolvers/zod';
import { correctionDecisionSchema, MAX_REASON_LENGTH } from '@shiftlark/domain/schemas/correction';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '../../components/forms/ActionButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormError } from '../../components/forms/FormError';
import { TextField } from '../../components/forms/TextField';
import { AppDialog } from '../../components/modals/AppDialog';
import { useDecideCorrection } from '../../hooks/useReviewItems';

interface DeclineDialogProps {
  correctionId: string;
  onClose: () => void;
}

/** Does not close itself on success: a decision unmounts the parent card. */
function DeclineDialog({ correctionId, onClose }: DeclineDialogProps): ReactNode {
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

interface DecisionButtonsProps {
  correctionId: string;
  canApprove: boolean;
}

export function DecisionButtons({ correctionId, canApprove }: DecisionButtonsProps): ReactNode {
  const { mutate, isPending } = useDecideCorrection(correctionId, 'approved');
  const [isDeclining, setIsDeclining] = useState(false);

  return (
    <>
      <FieldRow>
        <ActionButton
          mode="outlined"
          tone="error"
          label="Decline"
          isDisabled={isPending}
          onPress={() => setIsDeclining(true)}
        />
        <ActionButton
          label="Approve"
          isDisabled={!canApprove}
          isLoading={isPending}
          onPress={() => mutate({})}
        />
      </FieldRow>
      {isDeclining && (
        <DeclineDialog correctionId={correctionId} onClose={() => setIsDeclining(false)} />
      )}
    </>
  );
}
