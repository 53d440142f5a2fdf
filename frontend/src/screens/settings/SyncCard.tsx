import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/forms/ActionButton';
import { FormError } from '../../components/forms/FormError';
import { Banner } from '../../components/layouts/Banner';
import { Card } from '../../components/layouts/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { spacing } from '../../constants/theme';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatCount } from '../../formatting/counts';
import { useUnsyncedEvents } from '../../hooks/useClockEvents';
import { useProfileQuery } from '../../hooks/useProfile';
import { useManualSync } from '../../hooks/useSync';

export function SyncCard(): ReactNode {
  const { formatDateTime } = useBusinessTime();
  const unsyncedCount = useUnsyncedEvents().length;
  const sync = useManualSync();
  // The profile is fetched at start-up, on reconnecting, in the foreground and by Sync now.
  const lastSyncTime = useProfileQuery().dataUpdatedAt;

  return (
    <Card isPadded={false}>
      <DetailRow
        icon={unsyncedCount === 0 ? 'cloud-check-outline' : 'cloud-upload-outline'}
        title={
          unsyncedCount === 0
            ? 'No clock times waiting'
            : `${formatCount(unsyncedCount, 'clock time')} not sent yet`
        }
        subtitle={
          lastSyncTime === 0
            ? 'Not synced yet'
            : `Last synced: ${formatDateTime(new Date(lastSyncTime).toISOString())}`
        }
      />
      <View style={styles.footer}>
        {sync.data === true && (
          <Banner tone="success" icon="check-circle-outline" message="Everything is up to date." />
        )}
        {sync.data === false && (
          <Banner
            tone="warning"
            icon="cloud-alert-outline"
            message="Not everything could be sent. It is safe on this phone, and Shiftlark keeps trying."
          />
        )}
        <FormError message={sync.errorMessage} />
        <ActionButton
          mode="tonal"
          icon="sync"
          label="Sync now"
          isLoading={sync.isPending}
          onPress={sync.mutate}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
});
