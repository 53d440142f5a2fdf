import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useProfileQuery } from '../../hooks/useProfile';
import { Banner } from './Banner';

const CONNECTOR_OFFLINE_THRESHOLD_MS = 24 * 60 * 60 * 1000;

/** Compares with the time of the fetch, so that an offline phone shows no false warning. */
export function OutdatedDataBanner(): ReactNode {
  const { data: profile, dataUpdatedAt } = useProfileQuery();
  const { formatDateTime } = useBusinessTime();
  const { connectorLastSeen } = profile.business;
  if (
    !connectorLastSeen ||
    dataUpdatedAt - Date.parse(connectorLastSeen) <= CONNECTOR_OFFLINE_THRESHOLD_MS
  )
    return null;

  return (
    <Banner
      tone="warning"
      icon="update"
      title="Rosters and pay may be outdated"
      message={`Last update from your employer: ${formatDateTime(connectorLastSeen)}. Clocking still works.`}
    />
  );
}
