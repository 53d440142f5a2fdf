import { calculateMinutesBetween } from '@shiftlark/domain/duration';
import type { ExportedTimesheet, ExportedWorkPeriod } from '@shiftlark/domain/schemas/exportBatch';

import { formatHours, toZonedParts } from '../../outbox/cellFormats';
import type { Cell } from '../../table/formatCsv';
import { getDayKey } from '../payLine';
import type { Layout, LayoutInput } from './Layout';
import { formatNumericDate, listEmployeeTexts } from './layoutCells';

const HEADERS = [
  'Employee number',
  'Last name',
  'First name',
  'Date',
  'Start',
  'End date',
  'End',
  'Break minutes',
  'Hours',
  'Role',
  'Location',
  'Notes',
];

function buildRow(
  { employeeExternalId, lastName, firstName }: ExportedTimesheet,
  workPeriod: ExportedWorkPeriod,
  { settings: { dateOrder }, timezone }: LayoutInput,
): Cell[] {
  const formatDate = (date: string): string =>
    dateOrder ? formatNumericDate(date, dateOrder, 4) : date;
  const start = toZonedParts(workPeriod.start, timezone);
  const end = toZonedParts(workPeriod.end, timezone);
  const elapsedMinutes = calculateMinutesBetween(workPeriod.start, workPeriod.end);
  return [
    employeeExternalId,
    lastName,
    firstName,
    formatDate(start.date),
    start.time.slice(0, 5),
    formatDate(end.date),
    end.time.slice(0, 5),
    workPeriod.breakMinutes,
    formatHours(elapsedMinutes - workPeriod.breakMinutes),
    workPeriod.role,
    workPeriod.location,
    start.offset === end.offset ? null : 'The clocks changed: check that the Hours column is paid',
  ];
}

export const TIMES_LAYOUT: Layout = {
  label: 'Times',
  extension: 'csv',
  defaultEncoding: 'utf-8',
  needsCategories: false,
  listTexts: (line, { workPeriods }) => [
    ...listEmployeeTexts(line),
    ...workPeriods.flatMap(({ role, location }) => [
      { label: 'role', text: role },
      { label: 'location', text: location },
    ]),
  ],
  buildRows(input) {
    const dayKeys = new Set(input.payLines.map(getDayKey));
    const rows = input.timesheets
      .filter((timesheet) => dayKeys.has(getDayKey(timesheet)))
      .flatMap((timesheet) =>
        timesheet.workPeriods.map((workPeriod) => buildRow(timesheet, workPeriod, input)),
      );
    return { headerRows: [HEADERS], rows };
  },
};
