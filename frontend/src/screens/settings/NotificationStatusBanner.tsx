import type { ReactNode } from 'react';

import { Banner } from '../../components/layouts/Banner';
import { useSession } from '../../contexts/SessionContext';
import { useEnableNotifications, useNotificationPermission } from '../../hooks/useNotifications';
import { useObservableValue } from '../../hooks/useObservableValue';

export function NotificationPermissionBanner(): ReactNode {
  const { mutate: enableNotifications } = useEnableNotifications();
  const { data: permission = 'granted' } = useNotificationPermission();
  if (permission === 'granted') return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      message="Allow them in your phone’s settings."
      action={{ tone: 'warning', label: 'Turn on', onPress: enableNotifications }}
    />
  );
}

/** Renders a banner if the permission is not granted or registration failed. */
export function NotificationStatusBanner(): ReactNode {
  const { notificationReceiver } = useSession();
  const registrationStatus = useObservableValue(notificationReceiver.registrationStatus);
  const { data: permission = 'granted' } = useNotificationPermission();

  if (permission !== 'granted') return <NotificationPermissionBanner />;
  if (registrationStatus !== 'failed') return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Notifications aren’t connected"
      message="This phone won’t get any for now. Shiftlark keeps trying."
    />
  );
}
