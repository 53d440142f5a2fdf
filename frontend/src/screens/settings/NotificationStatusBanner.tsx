import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { Banner } from '../../components/layouts/Banner';
import { useSession } from '../../contexts/SessionContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useObservableValue } from '../../hooks/useObservableValue';

/** Says why this phone shows no notifications, if it does not. */
export function NotificationStatusBanner(): ReactNode {
  const { notificationReceiver, services } = useSession();
  const registrationStatus = useObservableValue(notificationReceiver.registrationStatus);
  const { data: permission = 'granted' } = useNotificationPermission();

  if (permission !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title="Notifications are off"
        message="Allow them in your phone’s settings."
        trailing={
          <ActionButton
            mode="text"
            tone="warning"
            label="Turn on"
            onPress={services.device.openSettings}
          />
        }
      />
    );
  }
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
