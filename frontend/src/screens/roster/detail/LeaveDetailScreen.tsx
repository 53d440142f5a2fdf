import { getWeekRange, toBusinessDate } from '@shiftlark/domain/businessDate';
import { hasLeaveDates } from '@shiftlark/domain/roster/leaveDates';
import { findSeries, sliceLeave } from '@shiftlark/domain/roster/leaveEndings';
import { findClashingLeave } from '@shiftlark/domain/roster/shiftClashes';
import type { ChangedLeaveBlock, LeaveBlock } from '@shiftlark/domain/schemas/leaveBlock';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { ReactNode } from 'react';

import { ActionButton } from '../../../components/forms/ActionButton';
import { MessageManagementButton } from '../../../components/forms/MessageManagementButton';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { Screen } from '../../../components/layouts/Screen';
import { SectionTitle } from '../../../components/layouts/SectionTitle';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { DayCard } from '../../../components/lists/DayCard';
import { ShiftRow } from '../../../components/shifts/ShiftRow';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatLeaveDates, getLeaveNoun } from '../../../formatting/roster';
import { useAppNavigation, useScreenTitle } from '../../../hooks/useAppNavigation';
import { useLeaveRequests } from '../../../hooks/useLeave';
import { useProfile } from '../../../hooks/useProfile';
import { useRosterWeek } from '../../../hooks/useRoster';
import { useChangedLeave } from '../../../hooks/useRosterChanges';
import type { StackScreenProps } from '../../../navigation/routes';
import { LeaveChangeCard } from '../changes/ChangeCards';
import { LeaveFields, LeaveSummary } from '../leave/LeaveOverview';

interface LeaveDetailProps {
  block: LeaveBlock | ChangedLeaveBlock;
  shifts: Shift[];
  /** The date from which the block was opened. */
  date: string;
}

/** Renders nothing unless `block` has dates left and belongs to a repeating unavailable time. */
function EndEarlyButton({ block, date }: Omit<LeaveDetailProps, 'shifts'>): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useBusinessTime();
  const { data: requests = [] } = useLeaveRequests();
  const series = findSeries(block, requests);
  const isCancelled = 'isCancelled' in block && block.isCancelled;
  if (!series || isCancelled || !hasLeaveDates(sliceLeave(block, today))) return null;
  return (
    <ActionButton
      mode="tonal"
      icon="calendar-check-outline"
      label="End early"
      onPress={() =>
        navigation.navigate('EndUnavailability', { leaveBlockId: block.id, series, date })
      }
    />
  );
}

function LeaveDetail({ block, shifts, date }: LeaveDetailProps): ReactNode {
  const { timezone, today } = useBusinessTime();
  const rangeText = formatLeaveDates(block, today);
  const clashingShifts = shifts.filter((shift) => findClashingLeave(shift, [block], timezone));

  return (
    <>
      <LeaveSummary block={block} />
      {'unacknowledgedChange' in block && <LeaveChangeCard block={block} />}
      <LeaveFields block={block} />
      <TimezoneNotice />
      {clashingShifts.length > 0 && <SectionTitle>Clashes with your roster</SectionTitle>}
      {clashingShifts.map((shift) => (
        <DayCard key={shift.id} date={toBusinessDate(shift.start, timezone)} tone="error">
          <ShiftRow shift={shift} />
        </DayCard>
      ))}
      <EndEarlyButton block={block} date={date} />
      <MessageManagementButton draft={`About my ${getLeaveNoun(block)} (${rangeText}): `} />
    </>
  );
}

export function LeaveDetailScreen({ route }: StackScreenProps<'LeaveDetail'>): ReactNode {
  const { leaveBlockId, date } = route.params;
  const { business } = useProfile();
  const query = useRosterWeek(getWeekRange(date, business.weekStartsOn));
  const changedBlock = useChangedLeave().data?.find(({ id }) => id === leaveBlockId);
  const shifts = changedBlock?.isCancelled ? [] : (query.data?.shifts ?? []);
  const block = changedBlock ?? query.data?.leaveBlocks.find(({ id }) => id === leaveBlockId);
  useScreenTitle(block?.kind === 'unavailable' ? 'Unavailable time' : undefined);

  return (
    <Screen query={query}>
      {query.data && block && <LeaveDetail block={block} shifts={shifts} date={date} />}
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
