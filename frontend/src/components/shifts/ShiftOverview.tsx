import { toBusinessDate } from '@shiftlark/domain/businessDate';
import type { Shift, ShiftDetails } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDate } from '../../formatting/dates';
import { joinParts } from '../../formatting/joinParts';
import { describeDayOffset, describeShiftLength } from '../../formatting/roster';
import { SummaryCard } from '../layouts/SummaryCard';
import { TimezoneNotice } from '../layouts/TimezoneNotice';
import { DetailRow } from '../lists/DetailRow';
import { RowGroup } from '../lists/RowGroup';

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
      {role !== '' && <DetailRow icon="badge-account-outline" title={role} subtitle="Role" />}
      {location !== '' && (
        <DetailRow icon="map-marker-outline" title={location} subtitle="Location" />
      )}
      {notes !== '' && (
        <DetailRow
          icon="note-text-outline"
          title={
            <Text selectable variant="bodyMedium">
              {notes}
            </Text>
          }
          subtitle="Notes"
        />
      )}
    </RowGroup>
  );
}
