import {
  NOTIFICATION_TYPES,
  type NotificationSettings,
  type NotificationType,
} from '@shiftlark/domain/schemas/notification';
import {
  type LateNotificationSetting,
  lateNotificationSettingSchema,
} from '@shiftlark/domain/schemas/team';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type {
  NotificationDisplay,
  NotificationPermission,
} from '../services/notifications/NotificationDisplay';
import { LOCAL_QUERY_OPTIONS } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import type { SessionStorage } from '../services/session/SessionStorage';
import { type AppMutation, useAppMutation } from './useAppMutation';
import { useObservableValue } from './useObservableValue';
import { useIsOnline } from './useSync';

const SETTINGS_URL = '/me/notification-settings';
const LATE_SETTING_URL = '/me/late-notifications';
const REGISTRATION_RETRY_INTERVAL_MS = 30_000;

/** A newer API may return additional notification types. */
const receivedSettingsSchema = z.looseRecord(z.enum(NOTIFICATION_TYPES), z.boolean());

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.notificationSettings,
    queryFn: () => api.get(SETTINGS_URL, receivedSettingsSchema),
  });
}

export function useToggleNotification(type: NotificationType): AppMutation<boolean> {
  const { api, queryClient } = useSession();
  return useAppMutation({
    // One scope serializes the toggles, so the last response includes them all.
    scope: { id: SETTINGS_URL },
    mutationFn: (isEnabled) => api.post(SETTINGS_URL, receivedSettingsSchema, { type, isEnabled }),
    onSuccess: async (settings) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.notificationSettings });
      queryClient.setQueryData(queryKeys.notificationSettings, settings);
    },
    errorPrefix: 'Not saved. ',
  });
}

export function useLateNotificationSetting(): UseQueryResult<LateNotificationSetting> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.lateNotificationSetting,
    queryFn: () => api.get(LATE_SETTING_URL, lateNotificationSettingSchema),
  });
}

export function useToggleLateNotifications(): AppMutation<boolean> {
  const { api } = useSession();
  return useAppMutation({
    scope: { id: LATE_SETTING_URL },
    mutationFn: (isEnabled) =>
      api.put(LATE_SETTING_URL, lateNotificationSettingSchema, { isEnabled }),
    invalidatedKey: queryKeys.lateNotificationSetting,
    errorPrefix: 'Not saved. ',
  });
}

/** Read again on returning to the foreground, such as from the phone's settings. */
export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { notificationDisplay } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    refetchOnMount: 'always',
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notificationDisplay.getPermission(),
  });
}

/** Shows the system's prompt while it is available, and otherwise opens the phone's settings. */
export function useEnableNotifications(): AppMutation {
  const { device, notificationDisplay } = useServices();
  return useAppMutation({
    mutationFn: async () => {
      if ((await notificationDisplay.getPermission()) === 'denied') device.openSettings();
      else await notificationDisplay.requestPermission();
    },
    invalidatedKey: queryKeys.notificationPermission,
  });
}

/** The request is stored, because Android's permission is still 'undetermined' after one denial. */
async function requestPermissionOnce(
  display: NotificationDisplay,
  storage: SessionStorage,
): Promise<void> {
  if ((await display.getPermission()) !== 'undetermined') return;
  if (await storage.hasRequestedNotifications()) return;
  await display.requestPermission();
  await storage.markNotificationsRequested();
}

/** Requests the notification permission, and retries registration until it succeeds. */
export function useNotificationDelivery(): void {
  const { notificationReceiver, queryClient, reportError, services, storage } = useSession();
  const isRegistered = useObservableValue(notificationReceiver.registrationStatus) === 'registered';
  const isOnline = useIsOnline();

  useEffect(() => {
    requestPermissionOnce(services.notificationDisplay, storage)
      .then(() => queryClient.invalidateQueries({ queryKey: queryKeys.notificationPermission }))
      .catch(reportError);
  }, [queryClient, reportError, services, storage]);

  useEffect(() => {
    if (isRegistered) return;
    const attemptRegistration = (): void => void notificationReceiver.register();
    attemptRegistration();
    const retryTimer = setInterval(attemptRegistration, REGISTRATION_RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [isOnline, isRegistered, notificationReceiver]);
}
