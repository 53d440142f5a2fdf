import type { ReactNode } from 'react';

import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { useWithdrawCorrection } from '../../../hooks/useCorrections';

const WITHDRAWAL_CONFIRMATION = {
  icon: 'undo',
  title: 'Withdraw this correction?',
  message: 'The day keeps the hours that it has now.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep it',
} as const;

export function WithdrawButton({ id, isQueued }: { id: string; isQueued: boolean }): ReactNode {
  const { mutate, isPending } = useWithdrawCorrection(id, isQueued);
  return (
    <ConfirmButton
      mode="outlined"
      label="Withdraw correction"
      isLoading={isPending}
      confirmation={WITHDRAWAL_CONFIRMATION}
      onPress={mutate}
    />
  );
}
