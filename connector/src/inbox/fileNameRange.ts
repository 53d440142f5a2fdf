import { countDays, type DateRange, listDates } from '@shiftlark/domain/businessDate';
import { dateSchema, MAX_DATE_RANGE_DAYS } from '@shiftlark/domain/schemas/common';

import { formatDateRange } from '../formatting';
import type { Table } from '../table/Table';

const ISO_DATE_PATTERN = /\d{4}-\d\d-\d\d/g;

type ErrorCollector = Pick<Table<unknown>, 'addFileError'>;

export function checkRangeLength(range: DateRange, table: ErrorCollector): void {
  if (countDays(range) <= MAX_DATE_RANGE_DAYS) return;
  table.addFileError(
    `The file covers ${formatDateRange(range)}, which is over ${MAX_DATE_RANGE_DAYS} days. Check the years, or split the file`,
  );
}

export function listFileNameDates(fileName: string): string[] {
  return fileName.match(ISO_DATE_PATTERN) ?? [];
}

/** Returns the range that two dates in `fileName` state. One date is only the day of the export. */
export function parseFileNameRange(fileName: string, table: ErrorCollector): DateRange | undefined {
  const dates = listFileNameDates(fileName);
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

/** Returns the range from the first of `dates` to the last. */
export function findDateSpan(dates: string[]): DateRange | undefined {
  const sortedDates = dates.toSorted();
  const [from, to] = [sortedDates.at(0), sortedDates.at(-1)];
  return from && to ? { from, to } : undefined;
}

/** Returns every date from the first to the last of `rowDates` and the range in `fileName`. */
export function listCoveredDates(fileName: string, rowDates: string[]): string[] {
  const fileNameDates = dateSchema.array().length(2).safeParse(listFileNameDates(fileName)).data;
  const span = findDateSpan([...rowDates, ...(fileNameDates ?? [])]);
  return span && countDays(span) <= MAX_DATE_RANGE_DAYS ? listDates(span) : rowDates;
}
