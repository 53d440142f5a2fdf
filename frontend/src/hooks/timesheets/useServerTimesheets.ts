import type { DateRange } from '@shiftlark/domain/businessDate';
import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';
import { type Timesheet, timesheetSchema } from '@shiftlark/domain/schemas/timesheet';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../contexts/SessionContext';
import { clockQueryKeys } from '../../services/clock/clockQueryKeys';

export interface ServerTimesheets {
  clockEvents: ClockEvent[];
  timesheets: Timesheet[];
}

export function useServerTimesheets(range: DateRange): UseQueryResult<ServerTimesheets> {
  const { api } = useSession();
  return useQuery({
    queryKey: clockQueryKeys.timesheets(range),
    // In this order, so that the timesheets account for every fetched event.
    queryFn: async () => ({
      clockEvents: await api.getAllItems('/clock-events', clockEventSchema, range),
      timesheets: await api.getAllItems('/timesheets', timesheetSchema, range),
    }),
  });
}
