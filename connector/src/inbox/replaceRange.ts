import { countDays, type DateRange } from '@shiftlark/domain/businessDate';
import { dateSchema, MAX_DATE_RANGE_DAYS } from '@shiftlark/domain/schemas/common';

import { formatCount, formatDateRange, formatNumber } from '../formatting';
import { FileError } from '../table/FileError';
import type { Table } from '../table/Table';
import type { InboxOptions } from './FileKind';
import type { Publication } from './publishing';

const ISO_DATE_PATTERN = /\d{4}-\d\d-\d\d/g;
const MAX_ROUTINE_CANCELLATION_COUNT = 5;

type ErrorCollector = Pick<Table<unknown>, 'addFileError'>;

export function checkRangeLength(range: DateRange, table: ErrorCollector): void {
  if (countDays(range) <= MAX_DATE_RANGE_DAYS) return;
  table.addFileError(
    `The file covers ${formatDateRange(range)}, which is over ${MAX_DATE_RANGE_DAYS} days. Check the years, or split the file`,
  );
}

/** Returns the range that two dates in `fileName` state. One date is only the day of the export. */
export function parseFileNameRange(fileName: string, table: ErrorCollector): DateRange | undefined {
  const dates = fileName.match(ISO_DATE_PATTERN) ?? [];
  const [from, to] = dates;
  if (!from || !to) return undefined;

  if (dates.length > 2 || to < from || !dateSchema.array().safeParse(dates).success) {
    table.addFileError(
      `The dates in the file's name (${dates.join(', ')}) must be just its first day and its last day, in that order`,
    );
    return undefined;
  }
  checkRangeLength({ from, to }, table);
  return { from, to };
}

/** Guards against a partial export, which would cancel every omitted record in `range`. */
export function createMassCancelCheck(
  range: DateRange | undefined,
  recordNoun: string,
  options: InboxOptions,
): Publication['checkCounts'] {
  if (!range || options.allowMassCancel) return undefined;
  return ({ cancelledCount, changedCount, unchangedCount }) => {
    const storedCount = cancelledCount + changedCount + unchangedCount;
    if (cancelledCount > MAX_ROUTINE_CANCELLATION_COUNT && cancelledCount > storedCount / 2) {
      throw new FileError(
        `The file would cancel ${formatNumber(cancelledCount)} of the ${formatCount(storedCount, recordNoun)} from ${formatDateRange(range)}. Check that it is complete. If it is, put it back in the inbox and run sync with --allow-mass-cancel`,
      );
    }
  };
}
