import type { DateRange } from '@shiftlark/domain/businessDate';
import { getRecentRange } from '@shiftlark/domain/schemas/updates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useBusinessTime } from '../contexts/BusinessTimeContext';
import { useSession } from '../contexts/SessionContext';
import {
  downloadTimesheetRecords,
  type TimesheetRecords,
} from '../services/clock/timesheetRecords';
import { queryKeys } from '../services/queryKeys';

/** The signed-in employee's recent weeks. The key has no date, so it is valid after midnight. */
export function useRecentTimesheetRecords(): UseQueryResult<TimesheetRecords> {
  const session = useSession();
  const { currentWeek } = useBusinessTime();
  return useQuery({
    queryKey: queryKeys.recentTimesheets,
    queryFn: () =>
      downloadTimesheetRecords(session, session.employeeId, getRecentRange(currentWeek)),
  });
}

/** Returns the query of the recent weeks if they cover `range`, otherwise a query for `range` alone. */
export function useTimesheetRecords(
  employeeId: string,
  range: DateRange,
): UseQueryResult<TimesheetRecords> {
  const session = useSession();
  const { currentWeek } = useBusinessTime();
  const recentQuery = useRecentTimesheetRecords();
  const { from, to } = recentQuery.data?.range ?? getRecentRange(currentWeek);
  const isRecent = employeeId === session.employeeId && from <= range.from && range.to <= to;

  const rangeQuery = useQuery({
    queryKey: [...queryKeys.timesheets, employeeId, range],
    queryFn: () => downloadTimesheetRecords(session, employeeId, range),
    enabled: !isRecent,
  });
  return isRecent ? recentQuery : rangeQuery;
}
