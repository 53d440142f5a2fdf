import { includeAdjacentDates } from '@shiftlark/domain/hours/correction';
import type {
  TimesheetRecordsQuery,
  TimesheetRecordsResponse,
} from '@shiftlark/domain/schemas/timesheetRecords';

import { listClockEvents } from '../clock/clockEventService';
import type { EmployeeContext } from '../context';
import { listAllItems } from '../pagination';
import { listCorrections } from '../requests/correction';
import { listRosteredShifts, listTimesheets } from './timesheetService';

export async function getTimesheetRecords(
  context: EmployeeContext,
  { employeeId, ...range }: TimesheetRecordsQuery,
): Promise<TimesheetRecordsResponse> {
  const query = { ...includeAdjacentDates(range), employeeId };
  const [clockEvents, corrections, shifts] = await Promise.all([
    listAllItems((cursor) => listClockEvents(context, { ...query, cursor })),
    listAllItems((cursor) => listCorrections(context, { ...query, cursor })),
    listAllItems((cursor) => listRosteredShifts(context, { ...query, cursor })),
  ]);
  // Read last, so that `timesheets` account for all of `clockEvents` and `corrections`.
  const timesheets = await listAllItems((cursor) => listTimesheets(context, { ...query, cursor }));
  return { clockEvents, corrections, shifts, timesheets };
}
