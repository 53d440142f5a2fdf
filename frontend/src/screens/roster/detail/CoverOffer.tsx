import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { Card } from '../../../components/layouts/Card';
import { IconLabel } from '../../../components/layouts/IconLabel';
import { useOfferCover, useWithdrawCoverOffer } from '../../../hooks/useShift';

const OFFER_CONFIRMATION = {
  icon: 'account-switch-outline',
  title: 'Offer this shift for cover?',
  message:
    'Your team can request it, without seeing your name or its notes. It stays your shift until a request is approved.',
  confirmLabel: 'Offer shift',
  cancelLabel: 'Cancel',
} as const;

const WITHDRAWAL_CONFIRMATION = {
  icon: 'account-switch-outline',
  title: 'Withdraw your offer?',
  message: 'You keep the shift. Any requests to cover it end.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep offer',
} as const;

export function OfferCoverButton({ shiftId }: { shiftId: string }): ReactNode {
  const offer = useOfferCover(shiftId);
  return (
    <ConfirmButton
      mode="outlined"
      icon="account-switch-outline"
      label="Offer for cover"
      isLoading={offer.isPending}
      confirmation={OFFER_CONFIRMATION}
      onPress={offer.mutate}
    />
  );
}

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
