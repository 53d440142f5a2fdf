import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Shift, ShiftDetails } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { joinParts } from '../../formatting/joinParts';
import { describeDayOffset, describeShiftLength } from '../../formatting/roster';
import { SummaryCard } from '../layouts/SummaryCard';
import { TimezoneNotice } from '../layouts/TimezoneNotice';
import { RowGroup } from '../lists/RowGroup';
import { ValueRow } from '../lists/ValueRow';

interface ShiftSummaryProps {
  shift: Shift;
  /** Shown before the shift's length. */
  captionPrefix?: string;
}

export function ShiftSummary({ shift, captionPrefix }: ShiftSummaryProps): ReactNode {
  const { timezone, today, formatTime } = useBusinessTime();
  const date = toBusinessDate(shift.start, timezone);
  const times = `${formatTime(shift.start)} – ${formatTime(shift.end)}`;
  const text =
    shift.status === 'cancelled'
      ? { value: shift.isCovered ? 'Shift covered' : 'Shift cancelled', caption: `Was ${times}` }
      : { value: times, caption: joinParts(captionPrefix, describeShiftLength(shift, timezone)) };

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

export function ShiftFields({
  shift: { role, location, notes },
}: {
  shift: ShiftDetails;
}): ReactNode {
  return (
    <RowGroup>
      {role !== '' && <ValueRow icon="badge-account-outline" label="Role" value={role} />}
      {location !== '' && <ValueRow icon="map-marker-outline" label="Location" value={location} />}
      {notes !== '' && <ValueRow icon="note-text-outline" label="Notes" value={notes} isNote />}
    </RowGroup>
  );
}
