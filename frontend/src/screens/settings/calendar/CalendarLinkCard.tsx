import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Banner } from '../../../components/layouts/Banner';
import { Caption } from '../../../components/layouts/Caption';
import { Card } from '../../../components/layouts/Card';
import { QueryStatus } from '../../../components/layouts/QueryStatus';
import { radius, spacing, useAppTheme } from '../../../constants/theme';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { useCalendarFeedUrl } from '../../../hooks/useCalendarSubscription';

function FeedUrlCard({ feedUrl }: { feedUrl: string }): ReactNode {
  const backgroundColor = useAppTheme().colors.primaryContainer;
  const { device } = useServices();
  const showToast = useToast();
  const showError = (message: string): void => showToast({ tone: 'error', message });

  // A calendar app subscribes to a webcal: URL. It would import an https: URL only once.
  const openCalendarApp = (): Promise<void> =>
    device
      .openUrl(feedUrl.replace(/^https?:/, 'webcal:'))
      .catch(() => showError('No app on this phone can add it. Use Share link instead.'));
  const shareFeedUrl = (): Promise<void> =>
    device
      .shareText(feedUrl)
      .catch(() => showError('Couldn’t share the link. Press and hold it to copy it.'));

  return (
    <Card>
      <Text variant="titleSmall">Your private link</Text>
      <Text selectable variant="bodySmall" style={[styles.url, { backgroundColor }]}>
        {feedUrl}
      </Text>
      <Caption>Anyone who has it can see your shifts, their notes and your leave.</Caption>
      <ActionButton icon="calendar-plus" label="Add to calendar" onPress={openCalendarApp} />
      <ActionButton
        mode="tonal"
        icon="share-variant-outline"
        label="Share link"
        onPress={shareFeedUrl}
      />
      <Caption>
        For Google Calendar, send the link to a computer and add it there under Other calendars,
        From URL.
      </Caption>
    </Card>
  );
}

interface CalendarLinkCardProps {
  subscriptionId: string;
  createdAt: string;
}

export function CalendarLinkCard({ subscriptionId, createdAt }: CalendarLinkCardProps): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const feedUrlQuery = useCalendarFeedUrl(subscriptionId);
  return (
    <>
      <Banner
        tone="success"
        icon="check-circle-outline"
        title="Calendar link is on"
        message={`Created: ${formatDateTime(createdAt)}`}
      />
      <QueryStatus query={feedUrlQuery} />
      {feedUrlQuery.data && <FeedUrlCard feedUrl={feedUrlQuery.data} />}
      {feedUrlQuery.data === null && (
        <Card>
          <Text variant="titleSmall">Your link isn’t saved on this phone</Text>
          <Caption>
            Calendars that already have it keep updating. To add another calendar, get a new link.
          </Caption>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  url: { padding: spacing.md, borderRadius: radius.card, overflow: 'hidden' },
});
