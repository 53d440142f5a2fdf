import { getWeekRange } from '@shiftlark/domain/businessDate';
import { calculateLiveMinutes, type TimesheetDay } from '@shiftlark/domain/timesheetDays';
import { sumBy } from 'es-toolkit/math';
import { type ReactNode, useState } from 'react';

import { Caption } from '../../components/layouts/Caption';
import { EmptyState } from '../../components/layouts/EmptyState';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { Screen } from '../../components/layouts/Screen';
import { SummaryCard } from '../../components/layouts/SummaryCard';
import { TimezoneNotice } from '../../components/layouts/TimezoneNotice';
import { WeekSwitcher } from '../../components/layouts/WeekSwitcher';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDecimalHours, formatDuration } from '../../formatting/durations';
import { useProfile } from '../../hooks/session/useProfile';
import { useTimesheetWeek } from '../../hooks/timesheets/useTimesheetWeek';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { TimesheetDayCard } from './TimesheetDayCard';

function WeekSummary({ days, now }: { days: TimesheetDay[]; now: Date }): ReactNode {
  const workedMinutes = sumBy(days, (day) => calculateLiveMinutes(day, now));
  const breakMinutes = sumBy(days, (day) => day.breakMinutes);
  return (
    <SummaryCard
      label="Worked"
      value={formatDuration(workedMinutes)}
      caption={formatDecimalHours(workedMinutes)}
      secondary={{ label: 'Breaks', value: formatDuration(breakMinutes) }}
    />
  );
}

export function TimesheetsScreen(): ReactNode {
  const { business } = useProfile();
  const { today } = useBusinessTime();
  const now = useCurrentTime();
  const [selectedDate, setSelectedDate] = useState<string>();
  const week = getWeekRange(selectedDate ?? today, business.weekStartsOn);
  const { query, days } = useTimesheetWeek(week);
  const hasDays = days.length > 0;

  return (
    <Screen>
      <WeekSwitcher week={week} maxDate={today} onSelectDate={setSelectedDate} />
      {query.data && <QueryStatus query={query} />}
      {hasDays && <WeekSummary days={days} now={now} />}
      {days.map((day) => (
        <TimesheetDayCard key={day.date} day={day} now={now} />
      ))}
      {hasDays && <TimezoneNotice />}
      {!query.data && hasDays && (
        <Caption isCentered>Showing only the times that are on this phone</Caption>
      )}
      {!query.data && <QueryStatus query={query} />}
      {query.data && !hasDays && (
        <EmptyState
          icon="clipboard-text-clock-outline"
          title="No timesheets this week"
          message="Each day that you clock on appears here, with its hours and breaks."
        />
      )}
    </Screen>
  );
}
