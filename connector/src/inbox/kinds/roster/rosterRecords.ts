import { countDays, type DateRange, isDateInRange } from '@shiftlark/domain/businessDate';
import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import type { PublishedShift } from '@shiftlark/domain/schemas/shift';

import { formatDateRange } from '../../../formatting';
import type { Row, Table } from '../../../table/Table';
import type { FileFormat } from '../../FileFormat';
import type { FileContext } from '../../FileKind';
import {
  checkRangeLength,
  findDateSpan,
  listCoveredDates,
  parseFileNameRange,
} from '../../fileNameRange';
import { createClockFormatCheck } from '../../reshapes/clockFormat';
import { splitDateTimes } from '../../reshapes/dateTimes';
import { createEmployeeLookup } from '../../reshapes/employeeNames';
import { skipNonShiftRows } from '../../reshapes/nonShiftRows';
import { countDayHeaders, unpivotRosterGrid } from '../../reshapes/rosterGrid';
import { expandShiftCells } from '../../reshapes/shiftCells';
import { PERSON_COLUMNS } from '../commonColumns';
import { ROSTER_COLUMNS, type RosterValues } from './rosterColumns';
import { ShiftTimeResolver } from './ShiftTimeResolver';

/** A row that spans more dates is probably the same hours on each of them. */
const MAX_SHIFT_DATE_COUNT = 4;

type RosterTable = Table<RosterValues>;

interface ShiftRecord {
  row: Row<RosterValues>;
  fields: PublishedShift;
}

export interface Roster {
  records: ShiftRecord[];
  /** What the file replaces, including days and locations that have only skipped rows. */
  range: DateRange;
  locations: string[];
}

export const ROSTER_FORMAT: FileFormat<typeof ROSTER_COLUMNS> = {
  prefix: 'roster',
  columns: ROSTER_COLUMNS,
  alternativeColumns: {
    ...PERSON_COLUMNS,
    shift: { header: 'Shift', synonyms: ['Shift time', 'Shift times', 'Shift type', 'Shift name'] },
    status: { header: 'Status' },
  },
  countDataHeaders: countDayHeaders,
  reshapes: [
    splitDateTimes,
    skipNonShiftRows,
    unpivotRosterGrid,
    expandShiftCells,
    createClockFormatCheck({ start: 'start', end: 'end' }),
    createEmployeeLookup({ allowsUnassigned: true }),
  ],
  maxRowCount: MAX_PUBLISH_ROW_COUNT,
  splitUnit: 'day',
};

function listLocations(table: RosterTable): string[] {
  return table.hasColumn('location') ? table.listDistinctValues('location') : [''];
}

export function listRosterKeys(table: RosterTable, fileName: string): string[] {
  const dates = listCoveredDates(fileName, table.listDistinctValues('date'));
  return [
    ...table.listDistinctValues('externalId'),
    ...listLocations(table).flatMap((location) =>
      dates.map((date) => `${date} ${location.toLowerCase()}`),
    ),
  ];
}

/** Returns the range in the file's name, or else `dateSpan`. */
function determineRange(
  table: RosterTable,
  fileName: string,
  dateSpan: DateRange | undefined,
): DateRange | undefined {
  const fileNameRange = parseFileNameRange(fileName, table);
  if (!fileNameRange) {
    if (dateSpan) checkRangeLength(dateSpan, table);
    return dateSpan;
  }

  const message = `is outside the dates in the file's name, ${formatDateRange(fileNameRange)}`;
  for (const row of table.selectRows('date')) {
    if (!isDateInRange(row.values.date, fileNameRange)) table.addError(row, 'date', message);
  }
  return fileNameRange;
}

function checkEndDates(table: RosterTable): void {
  for (const row of table.selectRows('date', 'endDate')) {
    const { date, endDate = date } = row.values;
    if (endDate < date) {
      table.addError(row, 'endDate', 'is before the day on which the shift starts');
    } else if (endDate > date && countDays({ from: date, to: endDate }) > MAX_SHIFT_DATE_COUNT) {
      table.addError(row, 'endDate', 'is too late for one shift. Give each shift its own row');
    }
  }
}

/** Validates the rows and turns them into shifts. Returns undefined for a file without rows. */
export function readRoster(table: RosterTable, context: FileContext): Roster | undefined {
  const timeResolver = new ShiftTimeResolver(context.business.timezone);
  const dateSpan = findDateSpan(table.listDistinctValues('date'));
  const range = determineRange(table, context.fileName, dateSpan);
  table.checkUnique('externalId');
  table.checkUnique('employeeExternalId', 'date', 'start', 'end');
  checkEndDates(table);
  timeResolver.checkTimes(table);

  const records = table.requireValidRows().map((row): ShiftRecord => {
    const { externalId, employeeExternalId, role = '', location = '', notes } = row.values;
    const start = timeResolver.getInstant(row.values, 'start');
    const end = timeResolver.getInstant(row.values, 'end');
    return { row, fields: { externalId, employeeExternalId, start, end, role, location, notes } };
  });
  return dateSpan && range && { records, range, locations: listLocations(table) };
}
