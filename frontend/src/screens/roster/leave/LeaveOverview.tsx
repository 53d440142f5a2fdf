import { countDays } from '@shiftlark/domain/businessDate';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import { formatWeekdays } from '@shiftlark/domain/weekdays';
import type { ReactNode } from 'react';

import { SummaryCard } from '../../../components/layouts/SummaryCard';
import { DetailRow } from '../../../components/lists/DetailRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatCount } from '../../../formatting/counts';
import { formatDateRange, formatDateWithYear } from '../../../formatting/dates';
import { formatLeaveTimes, getLeaveReason, getLeaveTitle } from '../../../formatting/roster';

function describeExtent({ start, end, startTime, weekdays }: LeaveBlock): string {
  if (weekdays) return formatWeekdays(weekdays);
  return startTime ? 'Part of the day' : formatCount(countDays({ from: start, to: end }), 'day');
}

export function LeaveSummary({ block }: { block: LeaveBlock }): ReactNode {
  const { today } = useBusinessTime();
  const range = { from: block.start, to: block.end };
  return (
    <SummaryCard
      label={getLeaveTitle(block)}
      value={formatDateRange(range, today)}
      caption={describeExtent(block)}
    />
  );
}

export function LeaveFields({ block, note = '' }: { block: LeaveBlock; note?: string }): ReactNode {
  const { today, formatTimeOfDay } = useBusinessTime();
  const isSingleDay = block.start === block.end;
  const reason = getLeaveReason(block);
  return (
    <RowGroup>
      <DetailRow
        icon="calendar-outline"
        title={formatDateWithYear(block.start, 'long', today)}
        subtitle={isSingleDay ? 'Date' : 'First day'}
      />
      {!isSingleDay && (
        <DetailRow
          icon="calendar-check-outline"
          title={formatDateWithYear(block.end, 'long', today)}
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
