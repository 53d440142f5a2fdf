import type { ExportedTimesheet, ExportedWorkPeriod } from '@shiftlark/domain/schemas/exportBatch';
import { partition } from 'es-toolkit/array/partition';

import { formatHours, formatYesOrNo, formatZonedDateTime } from './cellFormats';
import {
  EMPLOYEE_REFERENCE_COLUMNS,
  formatRows,
  type OutboxColumns,
  type OutboxFile,
} from './OutboxFile';

type WorkPeriodRow = ExportedTimesheet & { workPeriod: ExportedWorkPeriod | null };

const TIMESHEET_COLUMNS: OutboxColumns<ExportedTimesheet> = {
  ...EMPLOYEE_REFERENCE_COLUMNS,
  Date: (timesheet) => timesheet.date,
  Hours: (timesheet) => formatHours(timesheet.deltaMinutes),
  'Worked minutes': (timesheet) => timesheet.workedMinutes,
  'Break minutes': (timesheet) => timesheet.breakMinutes,
  'Default break': (timesheet) => formatYesOrNo(timesheet.isDefaultBreak),
  Revision: (timesheet) => timesheet.revision,
};

/** A revision without work periods gets a row without times, which removes the date's earlier ones. */
function listWorkPeriodRows(timesheet: ExportedTimesheet): WorkPeriodRow[] {
  const { workPeriods, revision } = timesheet;
  if (workPeriods.length === 0 && revision > 1) return [{ ...timesheet, workPeriod: null }];
  return workPeriods.map((workPeriod) => ({ ...timesheet, workPeriod }));
}

function buildWorkPeriodFile(
  prefix: string,
  timesheets: ExportedTimesheet[],
  timezone: string,
): OutboxFile {
  return {
    prefix,
    rowNoun: 'work period',
    ...formatRows(timesheets.flatMap(listWorkPeriodRows), {
      ...EMPLOYEE_REFERENCE_COLUMNS,
      Date: ({ date }) => date,
      Start: ({ workPeriod }) => workPeriod && formatZonedDateTime(workPeriod.start, timezone),
      End: ({ workPeriod }) => workPeriod && formatZonedDateTime(workPeriod.end, timezone),
      'Break minutes': ({ workPeriod }) => workPeriod && workPeriod.breakMinutes,
      Role: ({ workPeriod }) => workPeriod && workPeriod.role,
      Location: ({ workPeriod }) => workPeriod && workPeriod.location,
      Revision: ({ revision }) => revision,
    }),
  };
}

export function buildTimesheetFiles(
  timesheets: ExportedTimesheet[],
  timezone: string,
): OutboxFile[] {
  const [firstRevisions, laterRevisions] = partition(timesheets, ({ revision }) => revision === 1);
  return [
    { prefix: 'timesheets', rowNoun: 'timesheet', ...formatRows(timesheets, TIMESHEET_COLUMNS) },
    buildWorkPeriodFile('work-periods', firstRevisions, timezone),
    buildWorkPeriodFile('revised-work-periods', laterRevisions, timezone),
  ];
}
