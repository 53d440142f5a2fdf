import {
  NOTIFICATION_TYPES,
  type NotificationToggle,
} from '@shiftlark/domain/schemas/notification';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { PrivacyPolicyButton } from '../../components/forms/PrivacyPolicyButton';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Caption } from '../../components/layouts/Caption';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { Screen } from '../../components/layouts/Screen';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { DetailRow } from '../../components/lists/DetailRow';
import { PersonRow } from '../../components/lists/PersonRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { NOTIFICATION_TYPE_APPEARANCES } from '../../constants/notificationTypes';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useNotificationSettings, useToggleNotification } from '../../hooks/useNotifications';
import { useProfile } from '../../hooks/useProfile';
import { useSignOut } from '../../hooks/useSignOut';
import type { StackScreenProps } from '../../navigation/routes';
import { LateNotificationToggle } from './LateNotificationToggle';
import { NotificationStatusBanner } from './NotificationStatusBanner';
import { SignOutEverywhereRow } from './SignOutEverywhereRow';
import { SyncCard } from './SyncCard';

function ToggleRow({ type, isEnabled }: NotificationToggle): ReactNode {
  const toggle = useToggleNotification(type);
  const isOn = toggle.isPending ? toggle.variables : isEnabled;
  return (
    <SwitchRow {...NOTIFICATION_TYPE_APPEARANCES[type]} isOn={isOn} onChange={toggle.mutate} />
  );
}

function NotificationToggles(): ReactNode {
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
          <Caption>With the app closed, notifications can take 15 minutes or more.</Caption>
        </>
      )}
    </>
  );
}

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const { device } = useServices();
  const profile = useProfile();
  const signOut = useSignOut();

  return (
    <Screen>
      <RowGroup>
        <PersonRow person={profile} subtitle={profile.business.name} />
        <DetailRow
          icon="lock-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutEverywhereRow />
      </RowGroup>

      <RowGroup title="Your shifts">
        <DetailRow
          icon="alarm"
          title="Reminders"
          subtitle="Shifts, breaks and clocking off"
          onPress={() => navigation.navigate('Reminders')}
        />
        <DetailRow
          icon="calendar-sync-outline"
          title="Calendar link"
          subtitle="Your roster in your own calendar"
          onPress={() => navigation.navigate('Calendar')}
        />
      </RowGroup>

      <SectionTitle>Notifications</SectionTitle>
      <NotificationStatusBanner />
      <NotificationToggles />
      {profile.role === 'manager' && <LateNotificationToggle />}

      <SectionTitle>Sync</SectionTitle>
      <SyncCard />

      <RowGroup title="Privacy">
        <DetailRow
          icon="map-marker-radius-outline"
          title="Your location"
          subtitle="Recorded only when you clock on, clock off, or start or end a break. You and your employer can see those places. Shiftlark never follows you in between."
        />
      </RowGroup>
      <PrivacyPolicyButton />

      <ActionButton
        mode="outlined"
        tone="error"
        icon="logout"
        label="Sign out"
        onPress={signOut}
        style={{ marginTop: spacing.sm }}
      />
      <Caption isCentered>Shiftlark version {device.appVersion}</Caption>
    </Screen>
  );
}
