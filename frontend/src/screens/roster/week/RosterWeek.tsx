import {
  addCalendarDays,
  type DateRange,
  getWeekRange,
  toBusinessDate,
} from '@shiftlark/domain/businessDate';
import { isLeaveOnDate } from '@shiftlark/domain/roster/leaveDates';
import {
  buildRosterDays,
  isRequestShownOnDate,
  type Roster,
  sumRosteredMinutes,
} from '@shiftlark/domain/roster/rosterDays';
import { unionBy } from 'es-toolkit/array/unionBy';
import type { ReactNode } from 'react';

import { CreateButton } from '../../../components/forms/CreateButton';
import { Banner } from '../../../components/layouts/Banner';
import { DateRangeSwipeArea } from '../../../components/layouts/DateRangeSwipeArea';
import { DateRangeSwitcher } from '../../../components/layouts/DateRangeSwitcher';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { QueryStatus } from '../../../components/layouts/QueryStatus';
import { Screen } from '../../../components/layouts/Screen';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatCount } from '../../../formatting/counts';
import { formatDuration } from '../../../formatting/durations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useLeaveRequests } from '../../../hooks/useLeave';
import { useProfile } from '../../../hooks/useProfile';
import { useRosterWeek } from '../../../hooks/useRoster';
import { useChangedLeave, useRosterChangeCount } from '../../../hooks/useRosterChanges';
import { type DisplayedRosterDay, RosterDayCard } from './RosterDayCard';

function RosterChangesBanner(): ReactNode {
  const navigation = useAppNavigation();
  const changeCount = useRosterChangeCount();
  if (changeCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="swap-horizontal"
      message={`${formatCount(changeCount, 'change')} to your roster`}
      action={{
        tone: 'warning',
        label: 'Show',
        accessibilityLabel: 'Show roster changes',
        onPress: () => navigation.navigate('RosterChanges'),
      }}
    />
  );
}

function useDisplayedDays(roster: Roster, week: DateRange): DisplayedRosterDay[] {
  const { timezone, today } = useBusinessTime();
  const now = useCurrentTime().toISOString();
  const { data: leaveRequests = [] } = useLeaveRequests();
  const { data: changedLeave = [] } = useChangedLeave();
  const overnightShifts = roster.shifts.filter(
    ({ status, start, end }) =>
      status === 'rostered' && start < now && now < end && toBusinessDate(start, timezone) < today,
  );

  return buildRosterDays(roster, week, timezone).map((day) => {
    const changedBlocks = changedLeave.filter((block) => isLeaveOnDate(block, day.date));
    return {
      ...day,
      overnightShifts: day.date === today ? overnightShifts : [],
      leaveItems: [
        ...unionBy(changedBlocks, day.leaveBlocks, (block) => block.id),
        ...leaveRequests.filter((request) => isRequestShownOnDate(request, day.date)),
      ],
    };
  });
}

interface RosterWeekProps {
  header: ReactNode;
  /** Any date in the week to show. */
  date: string;
  onSelectDate: (date: string) => void;
}

/** The form starts on the first day of a future week, and otherwise on tomorrow. */
function RequestLeaveButton({ weekStart }: { weekStart: string }): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useBusinessTime();
  const date = weekStart > today ? weekStart : addCalendarDays(today, 1);
  return (
    <CreateButton
      label="Request time off"
      icon="calendar-plus"
      onPress={() => navigation.navigate('RequestLeave', { date })}
    />
  );
}

export function RosterWeek({ header, date, onSelectDate }: RosterWeekProps): ReactNode {
  const { business } = useProfile();
  const { timezone } = useBusinessTime();
  const week = getWeekRange(date, business.weekStartsOn);
  const query = useRosterWeek(week);
  const roster = query.data ?? { shifts: [], leaveBlocks: [] };
  const days = useDisplayedDays(roster, week);
  const hasItems = days.some(
    (day) => day.shifts.length > 0 || day.leaveItems.length > 0 || day.overnightShifts.length > 0,
  );
  const rosteredMinutes = sumRosteredMinutes(roster, week, timezone);

  return (
    <DateRangeSwipeArea range={week} onSelectDate={onSelectDate}>
      <Screen createButton={<RequestLeaveButton weekStart={week.from} />}>
        {header}
        <DateRangeSwitcher
          range={week}
          caption={rosteredMinutes > 0 ? `${formatDuration(rosteredMinutes)} rostered` : undefined}
          onSelectDate={onSelectDate}
        />
        <RosterChangesBanner />
        <QueryStatus query={query} />
        {hasItems && <TimezoneNotice />}
        {hasItems &&
          days.map((day, weekdayIndex) => (
            <RosterDayCard key={weekdayIndex} day={day} roster={roster} />
          ))}
        {query.data && !hasItems && (
          <EmptyState
            icon="calendar-blank-outline"
            title="No shifts rostered"
            message="Your shifts, leave and unavailable times for this week appear here once they are published."
          />
        )}
      </Screen>
    </DateRangeSwipeArea>
  );
}
