import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { useConfirmation } from '../../../contexts/ConfirmationContext';
import {
  useIssueCalendarSubscription,
  useRevokeCalendarSubscription,
} from '../../../hooks/calendar/useCalendarSubscription';

export function CalendarLinkActions(): ReactNode {
  const requestConfirmation = useConfirmation();
  const issueMutation = useIssueCalendarSubscription();
  const revokeMutation = useRevokeCalendarSubscription();

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'sync',
      title: 'Get a new link?',
      message: 'The old link stops working. Remove it from your calendar and add the new one.',
      confirmLabel: 'Replace link',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) issueMutation.mutate();
  }

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'calendar-remove-outline',
      title: 'Turn off your calendar link?',
      message: 'Your calendar stops updating. To clear the shifts it shows, remove the link there.',
      confirmLabel: 'Turn off',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) revokeMutation.mutate();
  }

  return (
    <>
      <ActionButton
        mode="outlined"
        icon="sync"
        label="Get a new link"
        isLoading={issueMutation.isPending}
        isDisabled={revokeMutation.isPending}
        onPress={confirmReplacement}
      />
      <ActionButton
        mode="outlined"
        tone="error"
        icon="calendar-remove-outline"
        label="Turn off calendar link"
        isLoading={revokeMutation.isPending}
        isDisabled={issueMutation.isPending}
        onPress={confirmRevocation}
      />
    </>
  );
}
