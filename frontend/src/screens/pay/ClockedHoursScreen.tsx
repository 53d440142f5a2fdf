import type { ReactNode } from 'react';

import { Caption } from '../../components/layouts/Caption';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Screen } from '../../components/layouts/Screen';
import { SummaryCard } from '../../components/layouts/SummaryCard';
import { TimezoneNotice } from '../../components/layouts/TimezoneNotice';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDateRange } from '../../formatting/dates';
import { formatDecimalHours, formatDuration } from '../../formatting/durations';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePayPeriodTimesheets } from '../../hooks/useTimesheets';
import type { StackScreenProps } from '../../navigation/routes';
import { hasRecords } from '../timesheets/dayStatus';
import { TimesheetDayCard } from '../timesheets/TimesheetDayCard';

/** The timesheets of one pay period, which can span several weeks. */
export function ClockedHoursScreen({
  navigation,
  route,
}: StackScreenProps<'ClockedHours'>): ReactNode {
  const { today } = useBusinessTime();
  const now = useCurrentTime();
  const { query, days, workedMinutes, breakMinutes } = usePayPeriodTimesheets(route.params);
  const isDownloaded = query.data !== undefined;
  const clockedDays = days.filter(hasRecords);

  return (
    <Screen query={query}>
      {isDownloaded && clockedDays.length === 0 && (
        <EmptyState
          icon="clipboard-text-clock-outline"
          title="No timesheets in this pay period"
          message="Only work recorded in Shiftlark appears here."
        />
      )}
      {isDownloaded && clockedDays.length > 0 && (
        <>
          <SummaryCard
            label={formatDateRange(route.params, today)}
            value={formatDuration(workedMinutes)}
            caption={formatDecimalHours(workedMinutes)}
            secondary={{ label: 'Breaks', value: formatDuration(breakMinutes) }}
          />
          <Caption>
            Paid hours can differ from clocked hours, for example with leave, allowances or
            rounding.
          </Caption>
          {clockedDays.map((day) => (
            <TimesheetDayCard
              key={day.date}
              day={day}
              now={now}
              onPress={() => navigation.navigate('TimesheetDetail', { date: day.date })}
            />
          ))}
          <TimezoneNotice />
        </>
      )}
    </Screen>
  );
}
