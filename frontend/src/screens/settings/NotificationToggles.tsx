import {
  NOTIFICATION_TYPES,
  type NotificationToggle,
} from '@shiftlark/domain/schemas/notification';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';

import { Caption } from '../../components/layouts/Caption';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { NOTIFICATION_TYPE_APPEARANCE } from '../../constants/notificationTypes';
import {
  useNotificationSettings,
  useNotificationToggle,
} from '../../hooks/notifications/useNotificationSettings';

/** The whole row is the touch target. Assistive technology operates the switch itself. */
function ToggleRow({ type, isEnabled }: NotificationToggle): ReactNode {
  const { name, description, icon } = NOTIFICATION_TYPE_APPEARANCE[type];
  const toggle = useNotificationToggle(type);
  const isOn = toggle.isPending ? toggle.variables : isEnabled;
  const invertToggle = (): void => toggle.mutate(!isOn);

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={invertToggle}>
      <DetailRow
        icon={icon}
        title={name}
        subtitle={description}
        trailing={<Switch accessibilityLabel={name} value={isOn} onValueChange={invertToggle} />}
      />
    </Pressable>
  );
}

export function NotificationToggles(): ReactNode {
  const settingsQuery = useNotificationSettings();
  const settings = settingsQuery.data;
  return (
    <>
      <QueryStatus query={settingsQuery} skeletonCardCount={4} />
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
