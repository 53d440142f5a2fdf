import { type ReactNode, useState } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { useDecideCorrection } from '../../hooks/useReviewItems';
import { DeclineDialog } from './DeclineDialog';

export function DecisionButtons({ correctionId }: { correctionId: string }): ReactNode {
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
        <ActionButton label="Approve" isLoading={isPending} onPress={() => mutate({})} />
      </FieldRow>
      {isDeclining && (
        <DeclineDialog correctionId={correctionId} onClose={() => setIsDeclining(false)} />
      )}
    </>
  );
}
