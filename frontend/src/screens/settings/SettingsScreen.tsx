import { formatFullName } from '@shiftlark/domain/personName';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/forms/ActionButton';
import { Avatar } from '../../components/layouts/Avatar';
import { Caption } from '../../components/layouts/Caption';
import { Screen } from '../../components/layouts/Screen';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useSignOut } from '../../hooks/useAccount';
import { useProfile } from '../../hooks/useProfile';
import type { StackScreenProps } from '../../navigation/routes';
import { NotificationStatusBanner } from './NotificationStatusBanner';
import { NotificationToggles } from './NotificationToggles';
import { SyncCard } from './SyncCard';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactNode {
  const { device } = useServices();
  const profile = useProfile();
  const signOut = useSignOut();

  return (
    <Screen>
      <RowGroup>
        <ListRow
          leading={<Avatar person={profile} />}
          title={formatFullName(profile)}
          subtitle={profile.business.name}
        />
        <DetailRow
          icon="lock-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>

      <SectionTitle>Your shifts</SectionTitle>
      <RowGroup>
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

      <SectionTitle>Sync</SectionTitle>
      <SyncCard />

      <SectionTitle>Privacy</SectionTitle>
      <RowGroup>
        <DetailRow
          icon="map-marker-radius-outline"
          title="Your location"
          subtitle="Recorded only when you clock on, clock off, or start or end a break. You and your employer can see those places. Shiftlark never follows you in between."
        />
      </RowGroup>

      <ActionButton
        mode="outlined"
        tone="error"
        icon="logout"
        label="Sign out"
        onPress={signOut}
        style={styles.signOutButton}
      />
      <Caption isCentered>Shiftlark version {device.appVersion}</Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOutButton: { marginTop: spacing.sm },
});
