import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { ConfirmButton } from '../../../components/forms/ConfirmButton';
import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { Screen } from '../../../components/layouts/Screen';
import {
  useCalendarStatus,
  useIssueCalendarSubscription,
  useRevokeCalendarSubscription,
} from '../../../hooks/useCalendarSubscription';
import { CalendarLinkCard } from './CalendarLinkCard';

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

function CalendarLinkActions(): ReactNode {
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

function CalendarOffCard(): ReactNode {
  const issueMutation = useIssueCalendarSubscription();
  return (
    <Card isPadded={false}>
      <EmptyState
        icon="calendar-sync-outline"
        title="See your roster in your own calendar"
        message="You get a private link that keeps your shifts and leave up to date in Apple Calendar, Google Calendar or Outlook."
        action={
          <ActionButton
            label="Turn on calendar link"
            isLoading={issueMutation.isPending}
            onPress={issueMutation.mutate}
          />
        }
      />
    </Card>
  );
}

export function CalendarScreen(): ReactNode {
  const query = useCalendarStatus();
  const subscription = query.data?.subscription;
  return (
    <Screen query={query}>
      {subscription === null && <CalendarOffCard />}
      {subscription && (
        <>
          <CalendarLinkCard subscriptionId={subscription.id} createdAt={subscription.createdAt} />
          <CalendarLinkActions />
          <Caption isCentered>
            Calendars can take up to a day to show a change. Check Shiftlark for your latest roster.
          </Caption>
        </>
      )}
    </Screen>
  );
}
