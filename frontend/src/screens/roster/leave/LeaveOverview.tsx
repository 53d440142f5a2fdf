import { countDays } from '@shiftlark/domain/businessDate';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import { formatWeekdays } from '@shiftlark/domain/weekdays';
import type { ReactNode } from 'react';

import { SummaryCard } from '../../../components/layouts/SummaryCard';
import { RowGroup } from '../../../components/lists/RowGroup';
import { ValueRow } from '../../../components/lists/ValueRow';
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
      <ValueRow
        icon="calendar-outline"
        label={isSingleDay ? 'Date' : 'First day'}
        value={formatDateWithYear(block.start, 'long', today)}
      />
      {!isSingleDay && (
        <ValueRow
          icon="calendar-check-outline"
          label="Last day"
          value={formatDateWithYear(block.end, 'long', today)}
        />
      )}
      <ValueRow
        icon="clock-outline"
        label={isSingleDay ? 'Time' : 'Time each day'}
        value={formatLeaveTimes(block, formatTimeOfDay) ?? 'All day'}
      />
      {reason !== null && <ValueRow icon="note-text-outline" label="Reason" value={reason} />}
      {note !== '' && <ValueRow icon="message-outline" label="Your note" value={note} isNote />}
    </RowGroup>
  );
}
