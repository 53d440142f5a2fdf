import type { ReactNode } from 'react';

import { StatusChip } from '../../components/layouts/StatusChip';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfile } from '../../hooks/useProfile';
import { useReviewItemCount } from '../../hooks/useReviewItems';
import { useRequestCount } from '../../hooks/useTeamRequests';

function RequestsRow(): ReactNode {
  const navigation = useAppNavigation();
  const requestCount = useRequestCount();
  return (
    <DetailRow
      icon="account-switch-outline"
      title="Requests"
      trailing={requestCount > 0 && <StatusChip tone="warning" label={`${requestCount} waiting`} />}
      onPress={() => navigation.navigate('Requests')}
    />
  );
}

function ManageRow(): ReactNode {
  const navigation = useAppNavigation();
  const reviewItemCount = useReviewItemCount();
  return (
    <DetailRow
      icon="clipboard-check-outline"
      title="Manage"
      trailing={
        reviewItemCount > 0 && <StatusChip tone="warning" label={`${reviewItemCount} to review`} />
      }
      onPress={() => navigation.navigate('Manage')}
    />
  );
}

export function TeamCard(): ReactNode {
  const navigation = useAppNavigation();
  if (useProfile().role !== 'manager') return null;
  return (
    <RowGroup title="Team">
      <DetailRow
        icon="map-marker-radius-outline"
        title="Team today"
        onPress={() => navigation.navigate('TeamToday')}
      />
      <RequestsRow />
      <ManageRow />
    </RowGroup>
  );
}
