import type { ReactNode } from 'react';

import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { useOfferCover } from '../../../hooks/useShift';

const OFFER_CONFIRMATION = {
  icon: 'account-switch-outline',
  title: 'Offer this shift for cover?',
  message:
    'Your team can request it, without seeing your name or its notes. It stays your shift until a request is approved.',
  confirmLabel: 'Offer shift',
  cancelLabel: 'Cancel',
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
