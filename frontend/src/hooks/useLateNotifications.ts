import {
  type LateNotificationSetting,
  lateNotificationSettingSchema,
} from '@shiftlark/domain/schemas/team';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../contexts/SessionContext';
import { queryKeys } from '../services/queryKeys';
import { type AppMutation, useAppMutation } from './useAppMutation';

const SETTING_URL = '/me/late-notifications';

export function useLateNotificationSetting(): UseQueryResult<LateNotificationSetting> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.lateNotificationSetting,
    queryFn: () => api.get(SETTING_URL, lateNotificationSettingSchema),
  });
}

export function useToggleLateNotifications(): AppMutation<boolean> {
  const { api } = useSession();
  return useAppMutation({
    scope: { id: SETTING_URL },
    mutationFn: (isEnabled) => api.put(SETTING_URL, lateNotificationSettingSchema, { isEnabled }),
    invalidatedKey: queryKeys.lateNotificationSetting,
    errorPrefix: 'Not saved. ',
  });
}
