import {
  NOTIFICATION_TYPES,
  type NotificationToggle,
} from '@shiftlark/domain/schemas/notification';
import type { ReactNode } from 'react';

import { Caption } from '../../components/layouts/Caption';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { RowGroup } from '../../components/lists/RowGroup';
import { NOTIFICATION_TYPE_APPEARANCES } from '../../constants/notificationTypes';
import { useNotificationSettings, useToggleNotification } from '../../hooks/useNotifications';
import { SwitchRow } from './SwitchRow';

function ToggleRow({ type, isEnabled }: NotificationToggle): ReactNode {
  const toggle = useToggleNotification(type);
  const isOn = toggle.isPending ? toggle.variables : isEnabled;
  return (
    <SwitchRow {...NOTIFICATION_TYPE_APPEARANCES[type]} isOn={isOn} onChange={toggle.mutate} />
  );
}

export function NotificationToggles(): ReactNode {
  const settingsQuery = useNotificationSettings();
  const settings = settingsQuery.data;
  return (
    <>
      <QueryStatus query={settingsQuery} skeletonCardCount={4} isCompact />
      {settings && (
        <>
          <RowGroup>
            {NOTIFICATION_TYPES.map((type) => (
              <ToggleRow key={type} type={type} isEnabled={settings[type]} />
            ))}
          </RowGroup>
          <Caption>With the app closed, they can take 15 minutes or more.</Caption>
        </>
      )}
    </>
  );
}
