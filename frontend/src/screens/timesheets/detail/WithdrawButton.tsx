import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { useConfirmation } from '../../../contexts/ConfirmationContext';
import { useOutcomeToast } from '../../../hooks/timesheets/useOutcomeToast';
import { useWithdrawCorrection } from '../../../hooks/timesheets/useWithdrawCorrection';

const WITHDRAW_QUESTION = {
  icon: 'undo',
  title: 'Withdraw this correction?',
  message: 'The day keeps the hours that it has now.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep it',
} as const;

export function WithdrawButton({ id, isQueued }: { id: string; isQueued: boolean }): ReactNode {
  const requestConfirmation = useConfirmation();
  const reportOutcome = useOutcomeToast();
  const { mutateAsync, isPending } = useWithdrawCorrection();

  async function withdrawCorrection(): Promise<void> {
    if (await requestConfirmation(WITHDRAW_QUESTION))
      await reportOutcome(mutateAsync({ id, isQueued }), 'Correction withdrawn.');
  }

  return (
    <ActionButton
      mode="outlined"
      label="Withdraw correction"
      isLoading={isPending}
      onPress={withdrawCorrection}
    />
  );
}
