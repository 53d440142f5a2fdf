import type { ReactNode } from 'react';

import { SectionTitle } from '../../components/layouts/SectionTitle';
import { StatusChip } from '../../components/layouts/StatusChip';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { AbsenceSummaryCard } from '../../components/shifts/AbsenceSummaryCard';
import { useUncoveredAbsences } from '../../hooks/useAbsences';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useProfile } from '../../hooks/useProfile';
import { useReviewItemCount } from '../../hooks/useReviewItems';
import { useRequestCount } from '../../hooks/useTeamRequests';

/** The Requests screen lists every absence. */
const MAX_ABSENCE_COUNT = 2;

function UncoveredAbsences(): ReactNode {
  const absences = useUncoveredAbsences().slice(0, MAX_ABSENCE_COUNT);
  if (absences.length === 0) return null;
  return (
    <>
      <SectionTitle>Needs cover</SectionTitle>
      {absences.map((absence) => (
        <AbsenceSummaryCard key={absence.id} absence={absence} />
      ))}
    </>
  );
}

function RequestsRow(): ReactNode {
  const navigation = useAppNavigation();
  const requestCount = useRequestCount() + useUncoveredAbsences().length;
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
    <>
      <UncoveredAbsences />
      <RowGroup title="Team">
        <DetailRow
          icon="map-marker-radius-outline"
          title="Team today"
          onPress={() => navigation.navigate('TeamToday')}
        />
        <RequestsRow />
        <ManageRow />
      </RowGroup>
    </>
  );
}
