import { getWeekRange, listDates } from '@shiftlark/domain/businessDate';
import { calculateLiveMinutes, type TimesheetDay } from '@shiftlark/domain/hours/timesheetDays';
import { hasOverlap } from '@shiftlark/domain/hours/workPeriod';
import type { RosteredShift } from '@shiftlark/domain/schemas/timesheet';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { Caption } from '../../components/layouts/Caption';
import { DateRangeSwitcher } from '../../components/layouts/DateRangeSwitcher';
import { EmptyState } from '../../components/layouts/EmptyState';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { Screen } from '../../components/layouts/Screen';
import { SummaryCard } from '../../components/layouts/SummaryCard';
import { TimezoneNotice } from '../../components/layouts/TimezoneNotice';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDecimalHours, formatDuration } from '../../formatting/durations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateTimePicker } from '../../hooks/useDateTimePicker';
import { useProfile } from '../../hooks/useProfile';
import { useTimesheetWeek } from '../../hooks/useTimesheets';
import { hasRecords } from './dayStatus';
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

interface TimesheetWeekProps {
  /** A date in the week to show. Defaults to today. */
  selectedDate: string | undefined;
  onSelectDate: (date: string) => void;
  employeeId?: string;
}

export function TimesheetWeek({
  selectedDate,
  onSelectDate,
  employeeId,
}: TimesheetWeekProps): ReactNode {
  const navigation = useAppNavigation();
  const { business } = useProfile();
  const { today } = useBusinessTime();
  const now = useCurrentTime();
  const week = getWeekRange(selectedDate ?? today, business.weekStartsOn);
  const { query, getDay } = useTimesheetWeek(week, employeeId);
  const isDownloaded = query.data !== undefined;
  const weekDays = listDates(week).map(getDay);
  const workPeriods = query.data?.timesheets.flatMap((timesheet) => timesheet.workPeriods) ?? [];
  const isUnworked = (shift: RosteredShift): boolean =>
    shift.end < now.toISOString() &&
    !workPeriods.some((period) => period.end && hasOverlap(period, shift));
  const days = weekDays.filter(
    (day) => hasRecords(day) || (isDownloaded && day.shifts.some(isUnworked)),
  );
  const hasDays = days.length > 0;
  const [picker, openPicker] = useDateTimePicker({
    mode: 'date',
    title: 'Which day is missing?',
    value: week.to < today ? week.to : today,
    maxDate: today,
    onPick: (date) => navigation.navigate('Correction', { date, employeeId }),
  });

  return (
    <Screen>
      <DateRangeSwitcher range={week} maxDate={today} onSelectDate={onSelectDate} />
      {isDownloaded && <QueryStatus query={query} />}
      {hasDays && <WeekSummary days={days} now={now} />}
      {days.map((day) => (
        <TimesheetDayCard
          key={day.date}
          day={day}
          now={now}
          onPress={() => navigation.navigate('TimesheetDetail', { date: day.date, employeeId })}
        />
      ))}
      {hasDays && <TimezoneNotice />}
      {!isDownloaded && hasDays && (
        <Caption isCentered>Showing only the times that are on this phone</Caption>
      )}
      {!isDownloaded && <QueryStatus query={query} />}
      {isDownloaded && !hasDays && (
        <EmptyState
          icon="clipboard-text-clock-outline"
          title="No timesheets this week"
          message="Each day with a clock on appears here, with its hours and breaks."
        />
      )}
      <ActionButton mode="text" icon="plus" label="Add a missing day" onPress={openPicker} />
      {picker}
    </Screen>
  );
}
