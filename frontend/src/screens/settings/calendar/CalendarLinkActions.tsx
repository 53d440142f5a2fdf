import type { ReactNode } from 'react';

import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import {
  useIssueCalendarSubscription,
  useRevokeCalendarSubscription,
} from '../../../hooks/useCalendarSubscription';

const REPLACEMENT_CONFIRMATION = {
  icon: 'sync',
  title: 'Get a new link?',
  message: 'The old link stops working. Remove it from your calendar and add the new one.',
  confirmLabel: 'Replace link',
  cancelLabel: 'Cancel',
} as const;

const REVOCATION_CONFIRMATION = {
  icon: 'calendar-remove-outline',
  title: 'Turn off your calendar link?',
  message: 'Your calendar stops updating. To clear the shifts it shows, remove the link there.',
  confirmLabel: 'Turn off',
  cancelLabel: 'Cancel',
} as const;

export function CalendarLinkActions(): ReactNode {
  const issueMutation = useIssueCalendarSubscription();
  const revokeMutation = useRevokeCalendarSubscription();
  return (
    <>
      <ConfirmButton
        mode="outlined"
        icon="sync"
        label="Get a new link"
        isLoading={issueMutation.isPending}
        isDisabled={revokeMutation.isPending}
        confirmation={REPLACEMENT_CONFIRMATION}
        onPress={issueMutation.mutate}
      />
      <ConfirmButton
        mode="outlined"
        tone="error"
        icon="calendar-remove-outline"
        label="Turn off calendar link"
        isLoading={revokeMutation.isPending}
        isDisabled={issueMutation.isPending}
        confirmation={REVOCATION_CONFIRMATION}
        onPress={revokeMutation.mutate}
      />
    </>
  );
}
