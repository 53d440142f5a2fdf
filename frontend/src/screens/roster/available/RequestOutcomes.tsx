import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { getRequestOutcome, REQUEST_END_REASON_TEXTS } from '@shiftlark/domain/notificationText';
import type { OwnShiftRequest } from '@shiftlark/domain/schemas/shiftRequest';
import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { Caption } from '../../../components/layouts/Caption';
import { StatusChip, type StatusChipProps } from '../../../components/layouts/StatusChip';
import { ListRow } from '../../../components/lists/ListRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { joinParts } from '../../../formatting/joinParts';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { AvailableShifts } from '../../../services/rosterDownloads';
import { REQUEST_APPEARANCES } from '../requestAppearance';

/** Keeps the first available shifts in the viewport. */
const MAX_OUTCOME_COUNT = 3;

function getOutcomeChip(request: OwnShiftRequest): StatusChipProps {
  const outcome = getRequestOutcome(request);
  if (outcome === 'approved' && !request.isShiftAssigned)
    return { label: 'Cancelled', tone: 'neutral' };
  // A request is still pending here when its shift started without a decision.
  if (outcome === 'pending') return { label: 'Not decided', tone: 'neutral' };
  const { title, tone } = REQUEST_APPEARANCES[outcome];
  return { label: title, tone };
}

function OutcomeRow({ request }: { request: OwnShiftRequest }): ReactNode {
  const navigation = useAppNavigation();
  const { timezone, formatTimeRange } = useBusinessTime();
  const { shift, shiftId, status, endReason, reason } = request;
  return (
    <ListRow
      title={formatDate(toBusinessDate(shift.start, timezone), 'long')}
      subtitle={
        <>
          <Caption>{joinParts(formatTimeRange(shift.start, shift.end), shift.role)}</Caption>
          {endReason && <Caption>{REQUEST_END_REASON_TEXTS[endReason]}</Caption>}
          {reason ? <Caption>{`“${reason}”`}</Caption> : null}
        </>
      }
      trailing={<StatusChip {...getOutcomeChip(request)} />}
      onPress={
        status === 'approved' ? () => navigation.navigate('ShiftDetail', { shiftId }) : undefined
      }
    />
  );
}

export interface RequestExpansionProps {
  showsAllRequests: boolean;
  onShowAllRequests: () => void;
}

/** The outcomes of `latestRequests`. A pending request is shown on its shift instead. */
export function RequestOutcomes({
  shifts,
  latestRequests,
  showsAllRequests,
  onShowAllRequests,
}: AvailableShifts & RequestExpansionProps): ReactNode {
  const listedShiftIds = new Set(shifts.map((shift) => shift.id));
  const requests = latestRequests.filter(
    ({ shiftId, status }) =>
      status === 'declined' || (status !== 'withdrawn' && !listedShiftIds.has(shiftId)),
  );
  if (requests.length === 0) return null;

  const shownRequests = showsAllRequests ? requests : requests.slice(0, MAX_OUTCOME_COUNT);
  return (
    <RowGroup title="Your latest requests">
      {shownRequests.map((request) => (
        <OutcomeRow key={request.id} request={request} />
      ))}
      {shownRequests.length < requests.length && (
        <ActionButton
          mode="text"
          label={`Show all ${requests.length}`}
          onPress={onShowAllRequests}
        />
      )}
    </RowGroup>
  );
}
