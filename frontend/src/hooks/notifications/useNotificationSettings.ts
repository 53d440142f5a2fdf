import {
  NOTIFICATION_TYPES,
  type NotificationSettings,
  type NotificationType,
} from '@shiftlark/domain/schemas/notification';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';

import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { describeError } from '../../formatting/errors';

const SETTINGS_URL = '/me/notification-settings';
const SETTINGS_QUERY_KEY = ['notificationSettings'];

/** A newer API may also list types that this version does not know. */
const receivedSettingsSchema = z.looseRecord(z.enum(NOTIFICATION_TYPES), z.boolean());

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  const { api } = useSession();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => api.get(SETTINGS_URL, receivedSettingsSchema),
  });
}

/** Turns `type` on or off, and reports a failure in a toast. */
export function useNotificationToggle(
  type: NotificationType,
): UseMutationResult<NotificationSettings, Error, boolean> {
  const { api, queryClient } = useSession();
  const showToast = useToast();
  return useMutation({
    // One scope sends the toggles in turn, so the last response holds them all.
    scope: { id: SETTINGS_URL },
    mutationFn: (isEnabled) => api.post(SETTINGS_URL, receivedSettingsSchema, { type, isEnabled }),
    onSuccess: async (settings) => {
      await queryClient.cancelQueries({ queryKey: SETTINGS_QUERY_KEY });
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
    },
    onError: (error) => showToast({ tone: 'error', message: `Not saved. ${describeError(error)}` }),
  });
}
