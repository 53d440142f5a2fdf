import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { ShiftDetails } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { joinParts } from '../../formatting/joinParts';
import { DayCard } from '../lists/DayCard';
import { ListRow } from '../lists/ListRow';

/** Identifies the shift that a form is about, in less height than `ShiftSummary`. */
export function ShiftHeading({ shift }: { shift: ShiftDetails }): ReactNode {
  const { timezone, formatTimeRange } = useBusinessTime();
  return (
    <DayCard date={toBusinessDate(shift.start, timezone)}>
      <ListRow
        title={formatTimeRange(shift.start, shift.end)}
        subtitle={joinParts(shift.role, shift.location)}
      />
    </DayCard>
  );
}
