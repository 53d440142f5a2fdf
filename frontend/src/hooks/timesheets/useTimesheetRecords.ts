import type { DateRange } from '@shiftlark/domain/businessDate';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';
import {
  fetchTimesheetRecords,
  type TimesheetRecords,
} from '../../services/clock/timesheetRecords';

export function useTimesheetRecords(
  employeeId: string,
  range: DateRange,
): UseQueryResult<TimesheetRecords> {
  const session = useSession();
  return useQuery({
    queryKey: clockQueryKeys.timesheets(employeeId, range),
    queryFn: () => fetchTimesheetRecords(session, employeeId, range),
  });
}
