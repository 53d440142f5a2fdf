import type { ReminderSettings } from '@shiftlark/domain/schemas/reminder';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useRecentClockEvents } from '../contexts/ClockEventsContext';
import { useSession } from '../contexts/SessionContext';
import { LOCAL_QUERY_OPTIONS } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';
import { useNotificationPermission } from './useNotifications';
import { useRosterWindow } from './useRoster';

export function useReminderSettings(): UseQueryResult<ReminderSettings> {
  const { employeeId, storage } = useSession();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: queryKeys.reminderSettings,
    queryFn: () => storage.loadReminderSettings(employeeId),
  });
}

export function useSaveReminderSettings(): AppMutation<ReminderSettings> {
  const { employeeId, storage } = useSession();
  return useAppMutation({
    mutationFn: (settings) => storage.saveReminderSettings(employeeId, settings),
    invalidatedKey: queryKeys.reminderSettings,
    errorMessages: { unknown: 'Not saved. Check that this phone has free storage.' },
  });
}

/** Updates the scheduled reminders when the roster, clock state, settings or permission change. */
export function useReminderSchedule(): void {
  const { reminderScheduler } = useSession();
  const { timezone } = useBusinessTime();
  const { data: roster, dataUpdatedAt } = useRosterWindow();
  const { recentEvents, isQueueLoaded } = useRecentClockEvents();
  const clockEvents = isQueueLoaded ? recentEvents : undefined;
  const { data: settings } = useReminderSettings();
  const { data: permission } = useNotificationPermission();

  useEffect(() => {
    // `settings` and `permission` only trigger this effect: `updateSchedule` loads both.
    if (!clockEvents || !settings || !permission) return;
    void reminderScheduler.updateSchedule({
      shiftDownload: { shifts: roster?.shifts ?? [], downloadedAtMs: dataUpdatedAt },
      clockEvents,
      timezone,
    });
  }, [clockEvents, dataUpdatedAt, permission, reminderScheduler, roster, settings, timezone]);
}
