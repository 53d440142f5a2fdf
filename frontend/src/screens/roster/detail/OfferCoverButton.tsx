import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { useConfirmation } from '../../../contexts/ConfirmationContext';
import { useOfferCover } from '../../../hooks/roster/useOfferCover';

const OFFER_QUESTION = {
  icon: 'account-switch-outline',
  title: 'Offer this shift for cover?',
  message:
    'Your team can request it, without seeing your name or its notes. It stays your shift until a request is approved.',
  confirmLabel: 'Offer shift',
  cancelLabel: 'Cancel',
} as const;

export function OfferCoverButton({ shiftId }: { shiftId: string }): ReactNode {
  const requestConfirmation = useConfirmation();
  const offer = useOfferCover(shiftId);

  async function offerShift(): Promise<void> {
    if (await requestConfirmation(OFFER_QUESTION)) offer.run();
  }

  return (
    <ActionButton
      mode="outlined"
      icon="account-switch-outline"
      label="Offer for cover"
      isLoading={offer.isPending}
      onPress={offerShift}
    />
  );
}
