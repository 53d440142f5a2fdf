import { countDays, getWeekRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import type { LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import { findClashingLeave } from '@shiftlark/domain/shiftClashes';
import type { ReactNode } from 'react';

import { MessageManagementButton } from '../../../components/forms/MessageManagementButton';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { QueryStatus } from '../../../components/layouts/QueryStatus';
import { Screen } from '../../../components/layouts/Screen';
import { SectionTitle } from '../../../components/layouts/SectionTitle';
import { SummaryCard } from '../../../components/layouts/SummaryCard';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { DayCard } from '../../../components/lists/DayCard';
import { DetailRow } from '../../../components/lists/DetailRow';
import { RowGroup } from '../../../components/lists/RowGroup';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatCount } from '../../../formatting/counts';
import { formatDate, formatDateRange } from '../../../formatting/dates';
import {
  formatLeaveTimes,
  getLeaveNoun,
  getLeaveReason,
  getLeaveTitle,
} from '../../../formatting/roster';
import { useRosterWeek } from '../../../hooks/roster/useRosterWeek';
import { useProfile } from '../../../hooks/session/useProfile';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import type { StackScreenProps } from '../../../navigation/routes';
import { ShiftRow } from '../ShiftRow';

function LeaveFields({ block }: { block: LeaveBlock }): ReactNode {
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
    </RowGroup>
  );
}

function LeaveDetail({ block, shifts }: { block: LeaveBlock; shifts: Shift[] }): ReactNode {
  const { timezone, today } = useBusinessTime();
  const range = { from: block.start, to: block.end };
  const rangeText = formatDateRange(range, today);
  const clashingShifts = shifts.filter((shift) => findClashingLeave(shift, [block], timezone));

  return (
    <>
      <SummaryCard
        label={getLeaveTitle(block)}
        value={rangeText}
        caption={
          block.startTime === null ? formatCount(countDays(range), 'day') : 'Part of the day'
        }
      />
      <LeaveFields block={block} />
      <TimezoneNotice />
      {clashingShifts.length > 0 && <SectionTitle>Clashes with your roster</SectionTitle>}
      {clashingShifts.map((shift) => (
        <DayCard key={shift.id} date={toBusinessDate(shift.start, timezone)} tone="error">
          <ShiftRow shift={shift} />
        </DayCard>
      ))}
      <MessageManagementButton draft={`About my ${getLeaveNoun(block)} (${rangeText}): `} />
    </>
  );
}

export function LeaveDetailScreen({ route }: StackScreenProps<'LeaveDetail'>): ReactNode {
  const { leaveBlockId, date } = route.params;
  const { business } = useProfile();
  const query = useRosterWeek(getWeekRange(date, business.weekStartsOn));
  const block = query.data?.leaveBlocks.find(({ id }) => id === leaveBlockId);
  useScreenTitle(block?.kind === 'unavailable' ? 'Unavailable time' : undefined);

  return (
    <Screen>
      <QueryStatus query={query} />
      {query.data && block && <LeaveDetail block={block} shifts={query.data.shifts} />}
      {query.data && !block && (
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title="This is no longer on your roster"
          message="Your employer has moved or cancelled it."
        />
      )}
    </Screen>
  );
}
