import { useEffect } from 'react';

import { useSession } from '../../contexts/SessionContext';
import type { NotificationDisplay } from '../../services/notifications/NotificationDisplay';
import { useIsOnline } from '../useIsOnline';
import { useObservableValue } from '../useObservableValue';
import { PERMISSION_QUERY_KEY } from './useNotificationPermission';

const REGISTRATION_RETRY_INTERVAL_MS = 30_000;

async function requestPermissionOnce(display: NotificationDisplay): Promise<void> {
  if ((await display.getPermission()) === 'undetermined') await display.requestPermission();
}

/** Asks for the notification permission, and registers for notifications until that succeeds. */
export function useNotificationDelivery(): void {
  const { notificationReceiver, queryClient, reportError, services } = useSession();
  const isRegistered = useObservableValue(notificationReceiver.registrationStatus) === 'registered';
  const isOnline = useIsOnline();

  useEffect(() => {
    requestPermissionOnce(services.notificationDisplay)
      .then(() => queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY }))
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
