import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { OwnShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';
import type { ReactNode } from 'react';

import { StatusChip, type StatusChipProps } from '../../../components/layouts/StatusChip';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { joinParts } from '../../../formatting/roster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { AvailableShifts } from '../../../services/rosterDownloads';

/** Keeps the first available shifts in the viewport. */
const MAX_OUTCOME_COUNT = 3;

function getOutcomeChip({ status, isShiftAssigned }: OwnShiftRequest): StatusChipProps {
  if (isShiftAssigned) return { label: 'Approved', tone: 'success' };
  if (status === 'approved') return { label: 'Cancelled', tone: 'neutral' };
  // A request is still pending here when its shift started without a decision.
  return { label: status === 'pending' ? 'Not decided' : 'Declined', tone: 'neutral' };
}

function OutcomeRow({ request }: { request: OwnShiftRequest }): ReactNode {
  const navigation = useAppNavigation();
  const { timezone, formatTimeRange } = useBusinessTime();
  const { shift, shiftId, status } = request;
  return (
    <ListRow
      title={formatDate(toBusinessDate(shift.start, timezone), 'long')}
      subtitle={joinParts(formatTimeRange(shift.start, shift.end), shift.role)}
      trailing={<StatusChip {...getOutcomeChip(request)} />}
      onPress={
        status === 'approved' ? () => navigation.navigate('ShiftDetail', { shiftId }) : undefined
      }
    />
  );
}

/** The outcomes of `latestRequests` whose shift is not in `shifts`. */
export function RequestOutcomes({ shifts, latestRequests }: AvailableShifts): ReactNode {
  const listedShiftIds = new Set(shifts.map((shift) => shift.id));
  const requests = latestRequests
    .filter(({ shiftId, status }) => status !== 'withdrawn' && !listedShiftIds.has(shiftId))
    .slice(0, MAX_OUTCOME_COUNT);
  if (requests.length === 0) return null;

  return (
    <RowGroup title="Your latest requests">
      {requests.map((request) => (
        <OutcomeRow key={request.id} request={request} />
      ))}
    </RowGroup>
  );
}
