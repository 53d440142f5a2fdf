import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { ReactNode } from 'react';

import { DetailRow } from '../../../components/lists/DetailRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { formatLeaveTimes, getLeaveReason } from '../../../formatting/roster';

export function LeaveFields({ block, note = '' }: { block: LeaveBlock; note?: string }): ReactNode {
  const { formatTimeOfDay } = useBusinessTime();
  const isSingleDay = block.start === block.end;
  const reason = getLeaveReason(block);
  return (
    <RowGroup>
      <DetailRow
        icon="calendar-outline"
        title={formatDate(block.start, 'long')}
        subtitle={isSingleDay ? 'Date' : 'First day'}
      />
      {!isSingleDay && (
        <DetailRow
          icon="calendar-check-outline"
          title={formatDate(block.end, 'long')}
          subtitle="Last day"
        />
      )}
      <DetailRow
        icon="clock-outline"
        title={formatLeaveTimes(block, formatTimeOfDay) ?? 'All day'}
        subtitle={isSingleDay ? 'Time' : 'Time each day'}
      />
      {reason !== null && <DetailRow icon="note-text-outline" title={reason} subtitle="Reason" />}
      {note !== '' && <DetailRow icon="message-outline" title={note} subtitle="Your note" />}
    </RowGroup>
  );
}
