import { type DateRange, listDates } from '@shiftlark/domain/businessDate';
import { getDefaultBreakPolicy } from '@shiftlark/domain/defaultBreak';
import { buildTimesheetDay, type TimesheetDay } from '@shiftlark/domain/timesheetDays';
import type { UseQueryResult } from '@tanstack/react-query';

import { useRecentClockEvents } from '../clock/useRecentClockEvents';
import { useProfile } from '../session/useProfile';
import { type ServerTimesheets, useServerTimesheets } from './useServerTimesheets';

interface TimesheetWeek {
  query: UseQueryResult<ServerTimesheets>;
  /** Includes the days clocked on this phone, even when `query` has no data. */
  days: TimesheetDay[];
}

export function useTimesheetWeek(week: DateRange): TimesheetWeek {
  const profile = useProfile();
  const query = useServerTimesheets(week);
  const localEvents = useRecentClockEvents();
  const days = listDates(week)
    .map((date) =>
      buildTimesheetDay(date, {
        serverTimesheets: query.data?.timesheets ?? [],
        serverEvents: query.data?.clockEvents ?? [],
        localEvents,
        corrections: [],
        shifts: [],
        policy: getDefaultBreakPolicy(profile, profile.business),
      }),
    )
    .filter((day) => day.workPeriods.length > 0);
  return { query, days };
}
