import { useEffect } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { useLatestClockEvents } from '../clock/useLatestClockEvents';
import { useLocalClockEvents } from '../clock/useLocalClockEvents';
import { useRosterWindow } from '../roster/useRosterWindow';
import { useNotificationPermission } from './useNotificationPermission';
import { useReminderSettings } from './useReminderSettings';

/** Updates the scheduled reminders when the roster, clock state, settings or permission change. */
export function useReminderSchedule(): void {
  const { reminderScheduler } = useSession();
  const { timezone } = useBusinessTime();
  const { data: roster, dataUpdatedAt } = useRosterWindow();
  const { data: serverEvents } = useLatestClockEvents();
  const { data: localEvents } = useLocalClockEvents();
  const { data: settings } = useReminderSettings();
  const { data: permission } = useNotificationPermission();

  useEffect(() => {
    // The scheduler reads these three itself. Here they only trigger it.
    if (!localEvents || !settings || !permission) return;
    void reminderScheduler.updateSchedule({
      shiftDownload: { shifts: roster?.shifts ?? [], downloadedAtMs: dataUpdatedAt },
      serverEvents: serverEvents ?? [],
      timezone,
    });
  }, [
    dataUpdatedAt,
    localEvents,
    permission,
    reminderScheduler,
    roster,
    serverEvents,
    settings,
    timezone,
  ]);
}
