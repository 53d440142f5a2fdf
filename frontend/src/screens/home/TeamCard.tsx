import type { ReactNode } from 'react';

import { StatusChip } from '../../components/layouts/StatusChip';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { formatCount } from '../../formatting/counts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePostedShiftRequestCount } from '../../hooks/usePostedShifts';
import { useProfile } from '../../hooks/useProfile';
import { useReviewItemCount } from '../../hooks/useReviewItems';

function ManagerTools(): ReactNode {
  const navigation = useAppNavigation();
  const reviewItemCount = useReviewItemCount();
  const requestCount = usePostedShiftRequestCount();

  return (
    <RowGroup title="Team">
      <DetailRow
        icon="clipboard-check-outline"
        title="To review"
        trailing={
          reviewItemCount > 0 && <StatusChip tone="warning" label={`${reviewItemCount} waiting`} />
        }
        onPress={() => navigation.navigate('ReviewList')}
      />
      <DetailRow
        icon="map-marker-radius-outline"
        title="Team today"
        onPress={() => navigation.navigate('TeamToday')}
      />
      <DetailRow
        icon="calendar-plus"
        title="Posted shifts"
        trailing={
          requestCount > 0 && (
            <StatusChip tone="warning" label={formatCount(requestCount, 'request')} />
          )
        }
        onPress={() => navigation.navigate('PostedShifts')}
      />
      <DetailRow
        icon="account-group-outline"
        title="Staff"
        onPress={() => navigation.navigate('Staff')}
      />
    </RowGroup>
  );
}

export function TeamCard(): ReactNode {
  return useProfile().role === 'manager' ? <ManagerTools /> : null;
}
