import { toBusinessDate } from '@shiftlark/domain/businessDate';
import { formatFullName } from '@shiftlark/domain/personName';
import { isShiftUncovered } from '@shiftlark/domain/roster/cover';
import { isShiftOpen } from '@shiftlark/domain/roster/shiftTimes';
import type { ShiftWithRequests } from '@shiftlark/domain/schemas/teamRequest';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { Caption } from '../../components/layouts/Caption';
import { IconLabel } from '../../components/layouts/IconLabel';
import { StatusChip, type StatusChipProps } from '../../components/layouts/StatusChip';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatCount } from '../../formatting/counts';
import { formatDate } from '../../formatting/dates';
import { joinParts } from '../../formatting/joinParts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { FindCoverButton } from './FindCoverButton';
import { ShiftRequestRow } from './ShiftRequestRow';

function getStatusChip({ status, requests }: ShiftWithRequests, isOpen: boolean): StatusChipProps {
  if (!isOpen && status === 'rostered') return { label: 'Filled', tone: 'success' };
  if (!isOpen) return { label: 'Not filled', tone: 'neutral' };
  const requestCount = requests.filter((request) => request.status === 'pending').length;
  if (requestCount === 0) return { label: 'No requests', tone: 'primary' };
  return { label: formatCount(requestCount, 'request'), tone: 'warning' };
}

interface ShiftRequestsCardProps {
  shift: ShiftWithRequests;
  footer?: ReactNode;
}

/** A shift, with everyone who has asked for it. */
export function ShiftRequestsCard({ shift, footer }: ShiftRequestsCardProps): ReactNode {
  const { timezone, formatTimeRange } = useBusinessTime();
  const now = useCurrentTime();
  const isOpen = isShiftOpen(shift, now);
  const coveredEmployee = isOpen ? shift.employee : null;
  const requests = shift.requests.filter(({ status }) => status === 'pending' || !coveredEmployee);
  return (
    <RowGroup>
      <ListRow
        title={formatDate(toBusinessDate(shift.start, timezone), 'long')}
        subtitle={
          <>
            <Text variant="bodyMedium">{formatTimeRange(shift.start, shift.end)}</Text>
            <Caption numberOfLines={3}>
              {joinParts(shift.role, shift.location, shift.notes)}
            </Caption>
            {coveredEmployee && (
              <IconLabel
                icon="account-switch-outline"
                tone="primary"
                label={`Cover for ${formatFullName(coveredEmployee)}`}
              />
            )}
          </>
        }
        trailing={<StatusChip {...getStatusChip(shift, isOpen)} />}
      />
      {requests.map((request) => (
        <ShiftRequestRow key={request.id} request={request} isShiftOpen={isOpen} />
      ))}
      {isShiftUncovered(shift, now) && <FindCoverButton shift={shift} />}
      {footer}
    </RowGroup>
  );
}
