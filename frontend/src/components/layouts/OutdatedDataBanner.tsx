import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useProfileQuery } from '../../hooks/session/useProfile';
import { Banner } from './Banner';

const MAX_CONNECTOR_SILENCE_MS = 24 * 60 * 60 * 1000;

/** Compares with the time of the fetch, so that an offline phone does not blame the connector. */
export function OutdatedDataBanner(): ReactNode {
  const { data: profile, dataUpdatedAt } = useProfileQuery();
  const { formatDateTime } = useBusinessTime();
  const { connectorLastSeen } = profile.business;
  if (
    !connectorLastSeen ||
    dataUpdatedAt - Date.parse(connectorLastSeen) <= MAX_CONNECTOR_SILENCE_MS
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
