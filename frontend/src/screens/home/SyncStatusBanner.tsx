import type { ReactNode } from 'react';

import { Banner } from '../../components/layouts/Banner';
import { StatusChip } from '../../components/layouts/StatusChip';
import type { IconName } from '../../constants/icons';
import { useUnsyncedEvents } from '../../hooks/useClockEvents';
import { useQueuedCorrections } from '../../hooks/useCorrections';
import { useIsOnline } from '../../hooks/useSync';

function describeSyncStatus(
  isOnline: boolean,
  unsyncedCount: number,
): { icon: IconName; message: string } {
  if (!isOnline) return { icon: 'cloud-off-outline', message: 'Offline. Clocking still works.' };
  if (unsyncedCount > 0)
    return { icon: 'cloud-upload-outline', message: 'Saved, waiting to send.' };
  return { icon: 'cloud-check-outline', message: 'Nothing waiting to send.' };
}

export function SyncStatusBanner(): ReactNode {
  const isOnline = useIsOnline();
  const unsentCorrections = useQueuedCorrections().filter(({ errorCode }) => !errorCode);
  const unsyncedCount = useUnsyncedEvents().length + unsentCorrections.length;
  return (
    <Banner
      tone="neutral"
      {...describeSyncStatus(isOnline, unsyncedCount)}
      trailing={
        unsyncedCount > 0 && <StatusChip tone="warning" label={`${unsyncedCount} unsynced`} />
      }
    />
  );
}
