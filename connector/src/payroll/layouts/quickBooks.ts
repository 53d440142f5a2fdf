import { formatFullName } from '@shiftlark/domain/personName';
import type { EmployeeReference } from '@shiftlark/domain/schemas/exportBatch';
import { minutesInDay, minutesInHour } from 'date-fns/constants';

import type { Cell } from '../../table/formatCsv';
import type { LayoutSettings } from '../layoutSettings';
import type { PayLine } from '../payLine';
import type { Layout } from './Layout';
import { findJob, formatNumericDate, getCategoryText } from './layoutCells';

const MAX_ROW_MINUTES = minutesInDay - 1;
const FILE_HEADERS = '!TIMERHDR VER REL COMPANYNAME IMPORTEDBEFORE FROMTIMER COMPANYCREATETIME';
const ACTIVITY_HEADERS =
  '!TIMEACT DATE JOB EMP ITEM PITEM DURATION PROJ NOTE XFERTOPAYROLL BILLINGSTATUS';

function getEmployeeName(employee: EmployeeReference, { employeeNames }: LayoutSettings): string {
  return employeeNames.get(employee.employeeExternalId.toLowerCase()) ?? formatFullName(employee);
}

function splitDuration(minutes: number): number[] {
  if (minutes <= MAX_ROW_MINUTES) return [minutes];
  return [MAX_ROW_MINUTES, ...splitDuration(minutes - MAX_ROW_MINUTES)];
}

function formatDuration(minutes: number): string {
  const minuteText = String(minutes % minutesInHour).padStart(2, '0');
  return `${Math.floor(minutes / minutesInHour)}:${minuteText}`;
}

function buildActivityRows(line: PayLine, settings: LayoutSettings): Cell[][] {
  return splitDuration(line.minutes).map((minutes) => [
    'TIMEACT',
    formatNumericDate(line.date, settings.dateOrder ?? 'MDY', 2),
    findJob(line, settings),
    getEmployeeName(line, settings),
    null,
    getCategoryText(line),
    formatDuration(minutes),
    null,
    null,
    'Y',
    0,
  ]);
}

export const QUICKBOOKS_LAYOUT: Layout = {
  label: 'QuickBooks Desktop',
  extension: 'iif',
  defaultEncoding: 'windows-1252',
  needsCategories: true,
  excludesUnits: true,
  requiredSettings: ['companyName', 'companyCreateTime'],
  getIdentifier: getEmployeeName,
  listTexts: (line, _timesheet, settings) => [
    { label: 'name', text: getEmployeeName(line, settings), isIdentifier: true },
    { label: 'category', text: getCategoryText(line) },
    { label: 'job', text: findJob(line, settings) },
  ],
  buildRows({ payLines, settings }) {
    const { companyName = null, companyCreateTime = null } = settings;
    const headerRows = [
      FILE_HEADERS.split(' '),
      ['TIMERHDR', 8, 0, companyName, 'N', 'Y', companyCreateTime],
      ACTIVITY_HEADERS.split(' '),
    ];
    return { headerRows, rows: payLines.flatMap((line) => buildActivityRows(line, settings)) };
  },
};
