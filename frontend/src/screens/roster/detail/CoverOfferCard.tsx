import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Card } from '../../../components/layouts/Card';
import { useConfirmation } from '../../../contexts/ConfirmationContext';
import { useWithdrawCoverOffer } from '../../../hooks/roster/useWithdrawCoverOffer';
import { IconLabel } from '../IconLabel';

const WITHDRAWAL_QUESTION = {
  icon: 'account-switch-outline',
  title: 'Withdraw your offer?',
  message: 'You keep the shift. Any requests to cover it are declined.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep offer',
} as const;

export function CoverOfferCard({ shiftId }: { shiftId: string }): ReactNode {
  const requestConfirmation = useConfirmation();
  const withdrawal = useWithdrawCoverOffer(shiftId);

  async function withdrawOffer(): Promise<void> {
    if (await requestConfirmation(WITHDRAWAL_QUESTION)) withdrawal.run();
  }

  return (
    <Card tone="warning">
      <IconLabel
        icon="account-switch-outline"
        tone="warning"
        variant="titleSmall"
        label="Offered for cover"
      />
      <Text variant="bodyMedium">
        This is still your shift until a colleague’s request is approved. The offer ends if the
        shift changes or starts.
      </Text>
      <ActionButton
        mode="outlined"
        tone="warning"
        label="Withdraw offer"
        isLoading={withdrawal.isPending}
        onPress={withdrawOffer}
      />
    </Card>
  );
}
