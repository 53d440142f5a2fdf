import { formatFullName } from '@shiftlark/domain/personName';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '../../components/forms/ActionButton';
import { Avatar } from '../../components/layouts/Avatar';
import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { Card } from '../../components/layouts/Card';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { Screen } from '../../components/layouts/Screen';
import { useIsLargeText } from '../../components/layouts/useIsLargeText';
import { RowGroup } from '../../components/lists/RowGroup';
import { ValueRow } from '../../components/lists/ValueRow';
import { spacing } from '../../constants/theme';
import { useLatestDetailChange } from '../../hooks/useDetailChanges';
import { useProfile } from '../../hooks/useProfile';
import type { StackScreenProps } from '../../navigation/routes';
import { DetailChangeStatus } from './DetailChangeStatus';
import { DETAIL_LABELS, formatDetailFields } from './detailFields';

export function MyDetailsScreen({ navigation }: StackScreenProps<'MyDetails'>): ReactNode {
  const profile = useProfile();
  const changeQuery = useLatestDetailChange();
  const isLargeText = useIsLargeText();
  const texts = formatDetailFields(profile, profile.business);

  return (
    <Screen>
      {changeQuery.isRefetchError && <QueryStatus query={changeQuery} />}
      {changeQuery.isLoadingError && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="Couldn’t check for recent changes."
          action={{ label: 'Retry', onPress: changeQuery.refetch }}
        />
      )}
      <Card style={styles.profileCard}>
        <View style={isLargeText ? styles.stackedIdentity : styles.identity}>
          <Avatar person={profile} size={56} />
          <View style={styles.name}>
            <Text variant="titleLarge" maxFontSizeMultiplier={1.6}>
              {formatFullName(profile)}
            </Text>
            <Caption>{profile.business.name}</Caption>
            <Caption>Employee number {profile.externalId}</Caption>
          </View>
        </View>
        <ActionButton
          mode="tonal"
          icon="pencil-outline"
          label="Edit details"
          isDisabled={changeQuery.data?.status === 'pending'}
          isLoading={changeQuery.isPending}
          onPress={() => navigation.navigate('EditDetails', {})}
        />
      </Card>
      {changeQuery.data && <DetailChangeStatus change={changeQuery.data} />}

      <RowGroup title="Contact">
        <ValueRow icon="phone-outline" label={DETAIL_LABELS.phone} value={texts.phone} />
        <ValueRow icon="email-outline" label={DETAIL_LABELS.email} value={texts.email} />
        <ValueRow icon="home-outline" label={DETAIL_LABELS.address} value={texts.address} />
      </RowGroup>

      <RowGroup title="Emergency contact">
        <ValueRow icon="account-heart-outline" label="Name" value={texts.emergencyName} />
        <ValueRow icon="phone-outline" label={DETAIL_LABELS.phone} value={texts.emergencyPhone} />
      </RowGroup>

      <RowGroup title="Bank">
        <ValueRow
          icon="bank-outline"
          label="Account"
          value={profile.bankLast4 && `Ending in ${profile.bankLast4}`}
        />
      </RowGroup>
      <Caption>To keep your pay safe, only payroll can change your bank account.</Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profileCard: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedIdentity: { gap: spacing.sm },
  name: { flexShrink: 1 },
});
