import { countDays } from '@shiftlark/domain/businessDate';
import type { ChangedLeaveBlock, LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { LeaveRequest } from '@shiftlark/domain/schemas/leaveRequest';
import type { ReactNode } from 'react';

import { IconLabel } from '../../components/layouts/IconLabel';
import { StatusChip } from '../../components/layouts/StatusChip';
import { ListRow } from '../../components/lists/ListRow';
import { LEAVE_APPEARANCES } from '../../constants/appearances';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { joinParts } from '../../formatting/joinParts';
import {
  formatLeaveDates,
  formatLeaveTimes,
  getLeaveChangeLabel,
  getLeaveReason,
  getLeaveTitle,
} from '../../formatting/roster';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { REQUEST_APPEARANCES } from './requestAppearance';

export type LeaveItem = LeaveBlock | ChangedLeaveBlock | LeaveRequest;

function renderStatus(block: LeaveItem): ReactNode {
  if ('unacknowledgedChange' in block)
    return <StatusChip tone="warning" label={getLeaveChangeLabel(block)} />;
  if (!('status' in block)) return null;
  const { tone, title } = REQUEST_APPEARANCES[block.status];
  return <StatusChip tone={tone} label={title} />;
}

function describeDate({ start, end, startTime, weekdays }: LeaveItem, date: string): string {
  if (weekdays) return joinParts(!startTime && 'All day', 'Every week');
  return `Day ${countDays({ from: start, to: date })} of ${countDays({ from: start, to: end })}`;
}

interface LeaveRowProps {
  block: LeaveItem;
  /** The one date to show. If undefined, the row shows every date of `block`. */
  date?: string;
}

/** Leave, an unavailable time or a request for either, for a `DayCard`. It opens the detail. */
export function LeaveRow({ block, date }: LeaveRowProps): ReactNode {
  const navigation = useAppNavigation();
  const { today, formatTimeOfDay } = useBusinessTime();
  const datesText = date ? describeDate(block, date) : formatLeaveDates(block, today);
  const extent = joinParts(
    formatLeaveTimes(block, formatTimeOfDay),
    block.start < block.end && datesText,
  );

  function openDetail(): void {
    if ('status' in block) navigation.navigate('LeaveRequest', { requestId: block.id });
    else navigation.navigate('LeaveDetail', { leaveBlockId: block.id, date: date ?? block.start });
  }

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
      trailing={renderStatus(block)}
      onPress={openDetail}
    />
  );
}
