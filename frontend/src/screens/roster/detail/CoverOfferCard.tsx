import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { Card } from '../../../components/layouts/Card';
import { useWithdrawCoverOffer } from '../../../hooks/useShift';
import { IconLabel } from '../IconLabel';

const WITHDRAWAL_CONFIRMATION = {
  icon: 'account-switch-outline',
  title: 'Withdraw your offer?',
  message: 'You keep the shift. Any requests to cover it are declined.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep offer',
} as const;

export function CoverOfferCard({ shiftId }: { shiftId: string }): ReactNode {
  const withdrawal = useWithdrawCoverOffer(shiftId);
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
      <ConfirmButton
        mode="outlined"
        tone="warning"
        label="Withdraw offer"
        isLoading={withdrawal.isPending}
        confirmation={WITHDRAWAL_CONFIRMATION}
        onPress={withdrawal.mutate}
      />
    </Card>
  );
}
