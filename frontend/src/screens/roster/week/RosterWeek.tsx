import {
  addCalendarDays,
  type DateRange,
  getWeekRange,
  isDateInRange,
  toBusinessDate,
} from '@shiftlark/domain/businessDate';
import {
  buildRosterDays,
  isRequestShownOnDate,
  sumRosteredMinutes,
} from '@shiftlark/domain/roster/rosterDays';
import type { ReactNode } from 'react';

import { CreateButton } from '../../../components/forms/CreateButton';
import { Banner } from '../../../components/layouts/Banner';
import { EmptyState } from '../../../components/layouts/EmptyState';
import { QueryStatus } from '../../../components/layouts/QueryStatus';
import { Screen } from '../../../components/layouts/Screen';
import { TimezoneNotice } from '../../../components/layouts/TimezoneNotice';
import { WeekSwitcher } from '../../../components/layouts/WeekSwitcher';
import { useBusinessTime } from '../../../contexts/BusinessTimeContext';
import { formatDate } from '../../../formatting/dates';
import { formatDuration } from '../../../formatting/durations';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLeaveRequests } from '../../../hooks/useLeave';
import { useProfile } from '../../../hooks/useProfile';
import { useChangedShifts, useRosterWeek } from '../../../hooks/useRoster';
import { RosterDayCard } from './RosterDayCard';
import { WeekSwipeArea } from './WeekSwipeArea';

interface OtherWeekChangesProps {
  week: DateRange;
  onSelectDate: (date: string) => void;
}

/** Links to the unacknowledged changes outside `week`. The button cycles through their weeks. */
function OtherWeekChanges({ week, onSelectDate }: OtherWeekChangesProps): ReactNode {
  const { timezone } = useBusinessTime();
  const dates = useChangedShifts()
    .map((shift) => toBusinessDate(shift.start, timezone))
    .filter((date) => !isDateInRange(date, week));
  const nextDate = dates.find((date) => date > week.to) ?? dates[0];
  if (nextDate === undefined) return null;

  return (
    <Banner
      tone="warning"
      icon="swap-horizontal"
      message={
        dates.length === 1
          ? `1 change on ${formatDate(nextDate, 'short')}`
          : `${dates.length} changes in other weeks`
      }
      action={{
        tone: 'warning',
        label: 'Show',
        accessibilityLabel: `Show the change on ${formatDate(nextDate, 'long')}`,
        onPress: () => onSelectDate(nextDate),
      }}
    />
  );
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
  const { data: leaveRequests = [] } = useLeaveRequests();

  const days = buildRosterDays(roster, week, timezone).map((day) => ({
    ...day,
    leaveRequests: leaveRequests.filter((request) => isRequestShownOnDate(request, day.date)),
  }));
  const hasItems = days.some(
    (day) => day.shifts.length > 0 || day.leaveBlocks.length > 0 || day.leaveRequests.length > 0,
  );
  const rosteredMinutes = sumRosteredMinutes(roster.shifts, week, timezone);

  return (
    <WeekSwipeArea week={week} onSelectDate={onSelectDate}>
      <Screen createButton={<RequestLeaveButton weekStart={week.from} />}>
        {header}
        <WeekSwitcher
          week={week}
          caption={rosteredMinutes > 0 ? `${formatDuration(rosteredMinutes)} rostered` : undefined}
          onSelectDate={onSelectDate}
        />
        <OtherWeekChanges week={week} onSelectDate={onSelectDate} />
        <QueryStatus query={query} />
        {hasItems && <TimezoneNotice />}
        {hasItems &&
          days.map((day, weekdayIndex) => (
            <RosterDayCard key={weekdayIndex} day={day} allLeaveBlocks={roster.leaveBlocks} />
          ))}
        {query.data && !hasItems && (
          <EmptyState
            icon="calendar-blank-outline"
            title="No shifts rostered"
            message="Your shifts, leave and unavailable times for this week appear here once they are published."
          />
        )}
      </Screen>
    </WeekSwipeArea>
  );
}
