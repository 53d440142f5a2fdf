import type { ReactNode } from 'react';

import { DetailRow } from '../../components/lists/DetailRow';
import type { ConfirmationContent } from '../../components/modals/ConfirmationDialog';
import { useConfirmation } from '../../contexts/ConfirmationContext';
import { useSignOutEverywhere } from '../../hooks/useAccount';

const CONFIRMATION: ConfirmationContent = {
  icon: 'logout',
  title: 'Sign out everywhere?',
  message:
    'You’ll be signed out on every phone, including this one, and your calendar link will stop working. You’ll need your password to sign in again.',
  confirmLabel: 'Sign me out',
  cancelLabel: 'Cancel',
};

export function SignOutEverywhereRow(): ReactNode {
  const requestConfirmation = useConfirmation();
  const { mutate, isPending } = useSignOutEverywhere();

  async function confirmSignOut(): Promise<void> {
    if (!isPending && (await requestConfirmation(CONFIRMATION))) mutate();
  }

  return (
    <DetailRow
      icon="cellphone"
      title="Sign out everywhere"
      subtitle={isPending ? 'Signing out…' : 'If you’ve lost a phone'}
      onPress={() => void confirmSignOut()}
    />
  );
}
