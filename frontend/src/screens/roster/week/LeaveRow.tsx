import { countDays } from '@shiftlark/domain/businessDate';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { LeaveRequest } from '@shiftlark/domain/schemas/leaveRequest';
import type { ReactNode } from 'react';

import { StatusChip } from '../../../components/layouts/StatusChip';
import { ListRow, type ListRowProps } from '../../../components/lists/ListRow';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import {
  formatLeaveTimes,
  getLeaveReason,
  getLeaveTitle,
  joinParts,
} from '../../../formatting/roster';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { IconLabel } from '../IconLabel';
import { LEAVE_APPEARANCES } from '../leaveAppearance';
import { REQUEST_APPEARANCES } from '../requestAppearance';

interface LeaveDayRowProps extends Pick<ListRowProps, 'trailing' | 'onPress'> {
  block: LeaveBlock;
  date: string;
}

function LeaveDayRow({ block, date, ...rowProps }: LeaveDayRowProps): ReactNode {
  const { formatTimeOfDay } = useBusinessTime();
  const dayCount = countDays({ from: block.start, to: block.end });
  const dayNumber = countDays({ from: block.start, to: date });
  const extent = joinParts(
    formatLeaveTimes(block, formatTimeOfDay),
    dayCount > 1 && `Day ${dayNumber} of ${dayCount}`,
  );

  return (
    <ListRow
      title={
        <IconLabel
          {...LEAVE_APPEARANCES[block.kind]}
          variant="titleSmall"
          label={getLeaveTitle(block)}
        />
      }
      subtitle={joinParts(extent || 'All day', getLeaveReason(block))}
      {...rowProps}
    />
  );
}

export function LeaveRow({ block, date }: { block: LeaveBlock; date: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <LeaveDayRow
      block={block}
      date={date}
      onPress={() => navigation.navigate('LeaveDetail', { leaveBlockId: block.id, date })}
    />
  );
}

export function LeaveRequestRow({
  request,
  date,
}: {
  request: LeaveRequest;
  date: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const { tone, title } = REQUEST_APPEARANCES[request.status];
  return (
    <LeaveDayRow
      block={request}
      date={date}
      trailing={<StatusChip tone={tone} label={title} />}
      onPress={() => navigation.navigate('LeaveRequest', { requestId: request.id })}
    />
  );
}
