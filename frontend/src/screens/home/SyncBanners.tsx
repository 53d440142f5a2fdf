import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';

import { Banner } from '../../components/layouts/Banner';
import { StatusChip } from '../../components/layouts/StatusChip';
import type { IconName } from '../../constants/icons';
import { formatCount } from '../../formatting/counts';
import { useUnsyncedEvents } from '../../hooks/useClockEvents';
import { useQueuedCorrections } from '../../hooks/useCorrections';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useSync';

const OVERDUE_DAY_COUNT = 7;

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
      chip={unsyncedCount > 0 && <StatusChip tone="warning" label={`${unsyncedCount} unsynced`} />}
    />
  );
}

export function OverdueEventsBanner(): ReactNode {
  const cutoff = subDays(useCurrentTime(), OVERDUE_DAY_COUNT).toISOString();
  const overdueCount = useUnsyncedEvents().filter((event) => event.at < cutoff).length;
  if (overdueCount === 0) return null;

  return (
    <Banner
      tone="error"
      icon="cloud-alert-outline"
      title={`${formatCount(overdueCount, 'clock time')} not sent for over ${OVERDUE_DAY_COUNT} days`}
      message="Connect to the internet so that these hours reach payroll."
    />
  );
}
