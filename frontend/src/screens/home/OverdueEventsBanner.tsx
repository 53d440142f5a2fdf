import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';

import { Banner } from '../../components/layouts/Banner';
import { formatCount } from '../../formatting/counts';
import { useUnsyncedEvents } from '../../hooks/useClockEvents';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const OVERDUE_DAY_COUNT = 7;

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
