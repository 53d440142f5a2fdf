import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import type { NotificationPermission } from '../../services/notifications/NotificationDisplay';
import { LOCAL_QUERY_OPTIONS } from '../../services/queryClient';

export const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** Read again on returning to the foreground, such as from the phone's settings. */
export function useNotificationPermission(): UseQueryResult<NotificationPermission> {
  const { notificationDisplay } = useServices();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    refetchOnMount: 'always',
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notificationDisplay.getPermission(),
  });
}
