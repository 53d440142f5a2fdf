import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';

import { SummaryCard } from '../../components/layouts/SummaryCard';
import { TimezoneNotice } from '../../components/layouts/TimezoneNotice';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { describeDayOffset, describeShiftLength, joinParts } from '../../formatting/roster';

export function ShiftSummary({ shift }: { shift: Shift }): ReactNode {
  const { timezone, today, formatTime } = useBusinessTime();
  const date = toBusinessDate(shift.start, timezone);
  const times = `${formatTime(shift.start)} – ${formatTime(shift.end)}`;
  const text =
    shift.status === 'cancelled'
      ? { value: shift.isCovered ? 'Shift covered' : 'Shift cancelled', caption: `Was ${times}` }
      : { value: times, caption: describeShiftLength(shift, timezone) };

  return (
    <>
      <SummaryCard
        label={joinParts(formatDate(date, 'long'), describeDayOffset(date, today))}
        {...text}
      />
      <TimezoneNotice />
    </>
  );
}
