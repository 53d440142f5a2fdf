import type { DateRange } from '@shiftlark/domain/businessDate';
import { hasLeaveDates } from '@shiftlark/domain/roster/leaveDates';
import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import { LEAVE_BLOCK_KINDS, leaveBlocksPublishSchema } from '@shiftlark/domain/schemas/leaveBlock';

import { formatDateRange } from '../../../formatting';
import type { Columns, RowValues } from '../../../table/columns';
import { FileError } from '../../../table/Diagnostics';
import type { Row, Table } from '../../../table/Table';
import { createChoiceParser, parseYesOrNo } from '../../../values/choices';
import { parseDate } from '../../../values/dates';
import { parseEndTime, parseTime } from '../../../values/times';
import { parseWeekdays } from '../../../values/weekdays';
import type { FileFormat } from '../../FileFormat';
import { listCoveredDates, parseFileNameRange } from '../../fileNameRange';
import { createClockFormatCheck } from '../../reshapes/clockFormat';
import { createEmployeeLookup } from '../../reshapes/employeeNames';
import { EMPLOYEE_NUMBER, OPTIONAL_ID, PERSON_COLUMNS } from '../commonColumns';

const { shape } = leaveBlocksPublishSchema.shape.leaveBlocks.element;

const COLUMNS = {
  externalId: { header: 'Leave ID', ...OPTIONAL_ID },
  employeeExternalId: EMPLOYEE_NUMBER,
  kind: {
    header: 'Kind',
    parse: createChoiceParser(
      LEAVE_BLOCK_KINDS,
      'If your program has other words, add them as "values" under "layouts" in connector.json',
    ),
  },
  type: { header: 'Type', synonyms: ['Leave type'], emptyValue: '', schema: shape.type },
  start: { header: 'Start date', synonyms: ['From', 'From date', 'First day'], parse: parseDate },
  end: { header: 'End date', synonyms: ['To', 'To date', 'Last day'], parse: parseDate },
  startTime: { header: 'Start time', isOptional: true, emptyValue: null, parse: parseTime },
  endTime: { header: 'End time', isOptional: true, emptyValue: null, parse: parseEndTime },
  weekdays: {
    header: 'Weekdays',
    synonyms: ['Weekday', 'Days of the week', 'Days of week', 'Repeats on'],
    isOptional: true,
    emptyValue: null,
    parse: parseWeekdays,
  },
  cancelled: { header: 'Cancelled', isOptional: true, emptyValue: false, parse: parseYesOrNo },
} as const satisfies Columns;

/** The natural key of a row that has no Leave ID. */
const IDENTITY_KEYS = [
  'employeeExternalId',
  'kind',
  'type',
  'start',
  'startTime',
  'weekdays',
] as const;

type LeaveValues = RowValues<typeof COLUMNS>;
type LeaveTable = Table<LeaveValues>;

export interface Leave {
  rows: Row<LeaveValues>[];
  /** What the file replaces, if its name states that. */
  range: DateRange | undefined;
}

export const LEAVE_FORMAT: FileFormat<typeof COLUMNS> = {
  prefix: 'leave',
  columns: COLUMNS,
  alternativeColumns: PERSON_COLUMNS,
  reshapes: [
    createClockFormatCheck({ start: 'startTime', end: 'endTime' }),
    createEmployeeLookup(),
  ],
  maxRowCount: MAX_PUBLISH_ROW_COUNT,
  splitUnit: 'Start date',
};

function checkDatesAndTimes(table: LeaveTable): void {
  for (const row of table.selectRows('start', 'end')) {
    if (row.values.end < row.values.start) table.addError(row, 'end', 'is before the Start date');
  }
  for (const row of table.selectRows('start', 'end', 'weekdays')) {
    const { start, end, weekdays } = row.values;
    if (weekdays && start <= end && !hasLeaveDates({ start, end, weekdays }))
      table.addError(row, 'weekdays', 'has no day between the Start date and the End date');
  }
  for (const row of table.selectRows('startTime', 'endTime')) {
    const { startTime, endTime } = row.values;
    if (startTime && !endTime) table.addError(row, 'startTime', 'needs an End time');
    if (endTime && !startTime) table.addError(row, 'endTime', 'needs a Start time');
  }
}

/** Only a replaced range can remove the old dates of moved leave that has no Leave ID. */
function checkRowsWithoutId(table: LeaveTable, range: DateRange | undefined): void {
  if (!range && !table.hasColumn('externalId')) {
    table.addFileError(
      'Leave that moves to other dates would show twice. Add a Leave ID column, or put the dates that the file covers in its name, like leave-2027-03-01-2027-06-30.csv',
    );
    return;
  }
  for (const row of table.selectRows('externalId')) {
    const { externalId, start, end } = row.values;
    if (externalId) continue;
    if (!range) {
      table.addError(row, 'externalId', "must be filled in, unless the file's name has two dates");
    } else if (start && end && (end < range.from || start > range.to)) {
      const message = `is outside the dates in the file's name, ${formatDateRange(range)}`;
      table.addError(row, 'start', message);
    }
  }
}

/** "Leave balances.csv" has this kind's prefix, and its missing columns would not explain that. */
function rejectBalancesFile(table: LeaveTable, fileName: string): void {
  if (/balance/i.test(fileName) && !table.hasColumn('start')) {
    throw new FileError(
      'A file whose name starts with leave holds dates of leave. If this one holds leave balances, start its name with balances',
    );
  }
}

export function listLeaveKeys(table: LeaveTable, fileName: string): string[] {
  return [
    ...table.listDistinctValues('externalId'),
    ...table.listDistinctValues('start'),
    ...listCoveredDates(fileName, []),
  ];
}

/** Validates the rows, whose values are the fields of leave blocks. */
export function readLeave(table: LeaveTable, fileName: string): Leave {
  rejectBalancesFile(table, fileName);
  const range = parseFileNameRange(fileName, table);
  table.checkUnique('externalId');
  table.checkUnique(...IDENTITY_KEYS, 'externalId');
  checkDatesAndTimes(table);
  checkRowsWithoutId(table, range);
  return { rows: table.requireValidRows(), range };
}
