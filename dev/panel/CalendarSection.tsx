import { getCalendarFeedPath } from '@shiftlark/domain/schemas/calendarSubscription';
import type { Services } from '@shiftlark/frontend/src/services/Services';
import type { ReactNode } from 'react';

import { getDesktopSystem } from './desktopSystem';
import { PanelSection } from './PanelSection';

/** Requests the feed as a calendar app would: with no credential but its URL. */
async function fetchFeedSummary(services: Services): Promise<string> {
  const subscription = await getDesktopSystem(services).session.storage.loadCalendarSubscription();
  if (!subscription) return 'Turn on the calendar link in Settings first';
  const response = await fetch(services.apiUrl + getCalendarFeedPath(subscription.token));
  const eventCount = (await response.text()).match(/^BEGIN:VEVENT/gm)?.length ?? 0;
  return `Status ${response.status}, ${eventCount} events`;
}

export function CalendarSection({ services }: { services: Services }): ReactNode {
  const actions = [{ label: 'Fetch the feed', run: () => fetchFeedSummary(services) }];
  return <PanelSection title="Calendar app" actions={actions} />;
}
