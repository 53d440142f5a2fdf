import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { useSession } from '../../contexts/SessionContext';
import { useObservableValue } from '../../hooks/useObservableValue';
import { useProfileQuery } from '../../hooks/useProfile';
import { Banner } from './Banner';

const CONNECTOR_OFFLINE_THRESHOLD_MS = 24 * 60 * 60 * 1000;

/** Compares `connectorLastSeen` with the fetch time, so an offline phone shows no false warning. */
export function OutdatedDataBanner(): ReactNode {
  const { data: profile, dataUpdatedAt } = useProfileQuery();
  const { formatDateTime } = useBusinessTime();
  const isAppOutdated = useObservableValue(useSession().api.isAppOutdated);
  if (isAppOutdated) {
    const message = 'This version can’t show everything that your employer has sent.';
    return <Banner tone="warning" icon="update" title="Update Shiftlark" message={message} />;
  }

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
