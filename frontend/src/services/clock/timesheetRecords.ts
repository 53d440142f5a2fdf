import { type DateRange, isDateInRange } from '@shiftlark/domain/businessDate';
import { includeAdjacentDates } from '@shiftlark/domain/hours/correction';
import { type ClockEvent, clockEventSchema } from '@shiftlark/domain/schemas/clockEvent';
import { type Correction, correctionSchema } from '@shiftlark/domain/schemas/correction';
import {
  type RosteredShift,
  rosteredShiftSchema,
  type Timesheet,
  timesheetSchema,
} from '@shiftlark/domain/schemas/timesheet';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/ApiClient';
import { queryKeys } from '../queryKeys';

/** What the server holds about one employee's dates in `range`, and the date on each side. */
export interface TimesheetRecords {
  range: DateRange;
  clockEvents: ClockEvent[];
  corrections: Correction[];
  shifts: RosteredShift[];
  timesheets: Timesheet[];
}

export async function fetchTimesheetRecords(
  api: ApiClient,
  employeeId: string,
  range: DateRange,
): Promise<TimesheetRecords> {
  const params = { ...includeAdjacentDates(range), employeeId };
  const [clockEvents, corrections, shifts] = await Promise.all([
    api.getAllItems('/clock-events', clockEventSchema, params),
    api.getAllItems('/timesheet-corrections', correctionSchema, params),
    api.getAllItems('/timesheets/rostered-shifts', rosteredShiftSchema, params),
  ]);
  // Fetched last, so that they account for every fetched event and correction.
  const timesheets = await api.getAllItems('/timesheets', timesheetSchema, params);
  return { range, clockEvents, corrections, shifts, timesheets };
}

/** Shows the server's copy of a changed `correction` at once, even if the refetch then fails. */
export function cacheCorrection(queryClient: QueryClient, correction: Correction): void {
  queryClient.setQueriesData<TimesheetRecords>(
    { queryKey: [...queryKeys.timesheets, correction.employeeId] },
    (records) => {
      if (!records || !isDateInRange(correction.date, includeAdjacentDates(records.range)))
        return undefined;
      const otherCorrections = records.corrections.filter(({ id }) => id !== correction.id);
      return { ...records, corrections: [...otherCorrections, correction] };
    },
  );
}
