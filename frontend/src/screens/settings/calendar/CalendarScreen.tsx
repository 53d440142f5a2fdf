import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { QueryStatus } from '../../../components/layouts/QueryStatus';
import { Screen } from '../../../components/layouts/Screen';
import {
  useCalendarStatus,
  useIssueCalendarSubscription,
} from '../../../hooks/useCalendarSubscription';
import { CalendarLinkActions } from './CalendarLinkActions';
import { CalendarLinkCard } from './CalendarLinkCard';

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
    <Screen>
      <QueryStatus query={query} />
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
