import { type ReactNode, useState } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { useDecideCorrection } from '../../hooks/review/useDecideCorrection';
import { DeclineDialog } from './DeclineDialog';
import { useDecisionOutcome } from './useDecisionOutcome';

export function DecisionButtons({ correctionId }: { correctionId: string }): ReactNode {
  const reportOutcome = useDecisionOutcome();
  const { mutateAsync, isPending } = useDecideCorrection(correctionId);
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
          isLoading={isPending}
          onPress={() => reportOutcome(mutateAsync({ status: 'approved' }), 'Correction approved.')}
        />
      </FieldRow>
      {isDeclining && (
        <DeclineDialog correctionId={correctionId} onClose={() => setIsDeclining(false)} />
      )}
    </>
  );
}
