import { type ReactNode, useState } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { DeclineDialog } from '../../components/modals/DeclineDialog';
import { useDecideCorrection } from '../../hooks/useReviewItems';

interface DecisionButtonsProps {
  correctionId: string;
  canApprove: boolean;
}

export function DecisionButtons({ correctionId, canApprove }: DecisionButtonsProps): ReactNode {
  const { mutate, isPending } = useDecideCorrection(correctionId, 'approved');
  const decline = useDecideCorrection(correctionId, 'declined');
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
        <DeclineDialog
          title="Decline this correction?"
          accessibilityLabel="Decline correction"
          isReasonRequired
          mutation={decline}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  );
}
