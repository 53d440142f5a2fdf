import { type DateRange, isDateInRange } from '@shiftlark/domain/businessDate';
import { MAX_PUBLISH_ROW_COUNT } from '@shiftlark/domain/schemas/common';
import type { PublishedShift } from '@shiftlark/domain/schemas/shift';
import { groupBy, sortBy, uniq } from 'es-toolkit/array';

import { formatDateRange } from '../../formatting';
import type { Row, Table } from '../../table/Table';
import { deriveExternalId } from '../derivedIds';
import { defineFileKind, type FileContext } from '../FileKind';
import { publishRecords, type SourceRecord } from '../publishing';
import { checkRangeLength, createMassCancelCheck, parseFileNameRange } from '../replaceRange';
import { checkAmbiguousTimes } from './ambiguousTimes';
import { ROSTER_COLUMNS, type RosterValues } from './rosterColumns';
import { ShiftTimeResolver } from './ShiftTimeResolver';

const RECORD_NOUN = 'shift';

type RosterRow = Row<RosterValues>;

/** Returns the range in the file's name, or else the one from its first to its last date. */
function determineRange(table: Table<RosterValues>, fileName: string): DateRange | undefined {
  const rows = table.selectRows('date');
  const fileNameRange = parseFileNameRange(fileName, table);
  if (fileNameRange) {
    const message = `is outside the dates in the file's name, ${formatDateRange(fileNameRange)}`;
    for (const row of rows) {
      if (!isDateInRange(row.values.date, fileNameRange)) table.addError(row, 'date', message);
    }
    return fileNameRange;
  }

  const dates = rows.map(({ values }) => values.date).sort();
  const [from, to] = [dates.at(0), dates.at(-1)];
  if (!from || !to) return undefined;
  checkRangeLength({ from, to }, table);
  return { from, to };
}

/**
 * A shift without a Shift ID is identified by its employee (its role, if it is available), date,
 * location and index among the shifts that share those. No time is included, so a changed time is
 * a changed shift. The id includes the group size, so adding or removing a shift changes every id
 * in the group, and the server matches those shifts by time instead of by a shifted index.
 */
function assignExternalIds(rows: RosterRow[]): { row: RosterRow; externalId: string }[] {
  const sortedRows = sortBy(rows, [({ values }) => values.start, ({ values }) => values.end]);
  const groups = groupBy(sortedRows, ({ values }) => {
    const { externalId, employeeExternalId, role, date, location } = values;
    return deriveExternalId([externalId, employeeExternalId ?? { role }, date, location]);
  });
  return Object.entries(groups).flatMap(([groupId, group]) =>
    group.map((row, index) => ({
      row,
      externalId: row.values.externalId ?? `${groupId}-${index + 1}of${group.length}`,
    })),
  );
}

async function publishRoster(table: Table<RosterValues>, context: FileContext): Promise<string> {
  const timeResolver = new ShiftTimeResolver(context.business.timezone);
  const range = determineRange(table, context.fileName);
  table.checkUnique('externalId');
  table.checkUnique('employeeExternalId', 'date', 'start', 'end');
  checkAmbiguousTimes(table, 'start', 'end');
  timeResolver.checkTimes(table);
  const rows = table.requireValidRows();
  if (rows.length === 0) return 'no shifts in the file, so nothing changes.';

  const records = assignExternalIds(rows).map(
    ({ row, externalId }): SourceRecord<PublishedShift> => {
      const { employeeExternalId, role, location, notes } = row.values;
      const start = timeResolver.getInstant(row.values, 'start');
      const end = timeResolver.getInstant(row.values, 'end');
      return { row, fields: { externalId, employeeExternalId, start, end, role, location, notes } };
    },
  );
  const locations = uniq(rows.map(({ values }) => values.location));
  return publishRecords(
    {
      table,
      records,
      recordNoun: RECORD_NOUN,
      path: '/connector/shifts',
      listName: 'shifts',
      otherFields: { replaceRange: { ...range, locations } },
      checkCounts: createMassCancelCheck(range, RECORD_NOUN, context.options),
    },
    context,
  );
}

export const rosterFile = defineFileKind({
  prefix: 'roster',
  columns: ROSTER_COLUMNS,
  maxRowCount: MAX_PUBLISH_ROW_COUNT,
  publishTable: publishRoster,
});
