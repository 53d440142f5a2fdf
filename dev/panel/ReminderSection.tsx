import { useObservableValue } from '@shiftlark/frontend/src/hooks/useObservableValue';
import type { ReactNode } from 'react';

import type { FakeNotificationDisplay } from '../fakes/FakeNotificationDisplay';
import { PanelSection } from './PanelSection';

const LISTED_REMINDER_COUNT = 3;

export function ReminderSection({ display }: { display: FakeNotificationDisplay }): ReactNode {
  const reminders = useObservableValue(display.scheduledNotifications);
  const actions = reminders.slice(0, LISTED_REMINDER_COUNT).map((reminder) => ({
    label: `${reminder.title} (${new Date(reminder.dueAt).toLocaleString()})`,
    run: () => display.deliverScheduled(reminder),
  }));
  return (
    <PanelSection
      title={`Deliver a reminder now (${reminders.length} scheduled)`}
      actions={actions}
    />
  );
}
