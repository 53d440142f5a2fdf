import {
  NOTIFICATION_TYPES,
  type NotificationSettings,
  type NotificationType,
} from '@shiftlark/domain/schemas/notification';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';

import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import type { NotificationDisplay } from '../services/notifications/NotificationDisplay';
import { LOCAL_QUERY_OPTIONS } from '../services/queryClient';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';
import { useObservableValue } from './useObservableValue';
import { useIsOnline } from './useSync';

const SETTINGS_URL = '/me/notification-settings';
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

async function requestPermissionOnce(display: NotificationDisplay): Promise<void> {
  if ((await display.getPermission()) === 'undetermined') await display.requestPermission();
}

/** Requests the notification permission, and retries registration until it succeeds. */
export function useNotificationDelivery(): void {
  const { notificationReceiver, queryClient, reportError, services } = useSession();
  const isRegistered = useObservableValue(notificationReceiver.registrationStatus) === 'registered';
  const isOnline = useIsOnline();

  useEffect(() => {
    requestPermissionOnce(services.notificationDisplay)
      .then(() => queryClient.invalidateQueries({ queryKey: queryKeys.notificationPermission }))
      .catch(reportError);
  }, [queryClient, reportError, services]);

  useEffect(() => {
    if (isRegistered) return;
    const attemptRegistration = (): void => void notificationReceiver.register();
    attemptRegistration();
    const retryTimer = setInterval(attemptRegistration, REGISTRATION_RETRY_INTERVAL_MS);
    return () => clearInterval(retryTimer);
  }, [isOnline, isRegistered, notificationReceiver]);
}
