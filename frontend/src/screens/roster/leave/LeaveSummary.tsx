import { countDays } from '@shiftlark/domain/businessDate';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { ReactNode } from 'react';

import { SummaryCard } from '../../../components/layouts/SummaryCard';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatCount } from '../../../formatting/counts';
import { formatDateRange } from '../../../formatting/dates';
import { getLeaveTitle } from '../../../formatting/roster';

export function LeaveSummary({ block }: { block: LeaveBlock }): ReactNode {
  const { today } = useBusinessTime();
  const range = { from: block.start, to: block.end };
  return (
    <SummaryCard
      label={getLeaveTitle(block)}
      value={formatDateRange(range, today)}
      caption={block.startTime === null ? formatCount(countDays(range), 'day') : 'Part of the day'}
    />
  );
}
