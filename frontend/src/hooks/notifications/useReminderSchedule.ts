import { useDeferredValue, useEffect } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { useLocalClockEvents } from '../clock/useLocalClockEvents';
import { useRecentClockEvents } from '../clock/useRecentClockEvents';
import { useRosterWindow } from '../roster/useRosterWindow';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderSettings } from './useReminderSettings';

/** Updates the scheduled reminders when the roster, clock state, settings or permission change. */
export function useReminderSchedule(): void {
  const { reminderScheduler } = useSession();
  const { timezone } = useBusinessTime();
  const { data: roster, dataUpdatedAt } = useRosterWindow();
  const isQueueLoaded = useLocalClockEvents().data !== undefined;
  const recentEvents = useRecentClockEvents();
  // Deferred, so that Home shows a press before the reminders are recalculated.
  const clockEvents = useDeferredValue(isQueueLoaded ? recentEvents : undefined);
  const { data: settings } = useReminderSettings();
  const { data: permission } = useNotificationPermission();

  useEffect(() => {
    // The scheduler reads `settings` and `permission` itself. Here they only trigger it.
    if (!clockEvents || !settings || !permission) return;
    void reminderScheduler.updateSchedule({
      shiftDownload: { shifts: roster?.shifts ?? [], downloadedAtMs: dataUpdatedAt },
      clockEvents,
      timezone,
    });
  }, [clockEvents, dataUpdatedAt, permission, reminderScheduler, roster, settings, timezone]);
}
