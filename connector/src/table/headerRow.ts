import { maxBy } from 'es-toolkit/array';

import { formatList } from '../formatting';
import type { Columns } from './columns';
import { parseDelimitedText } from './delimitedText';
import { type Diagnostic, FileError } from './FileError';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_ROW_COUNT = 50;

export interface HeaderRow {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  /** The key of each cell's column, or undefined for an extra column. */
  keys: (string | undefined)[];
}

/** Drops letter case, spaces and punctuation, so that `E-mail` matches `Email`. */
export function normalizeHeader(header: string): string {
  return header.toLowerCase().replaceAll(/[^\p{L}\p{N}#%]/gu, '');
}

/**
 * Returns the row, and the delimiter, that match the most of `columns`. The delimiter cannot be
 * inferred from the first rows alone, because they may be titles. `columnMap` is normalized.
 */
export function findHeaderRow(
  text: string,
  columns: Columns,
  columnMap: Map<string, string>,
): HeaderRow {
  const keysByHeader = new Map<string | undefined, string>(
    Object.entries(columns).map(([key, { header }]) => [normalizeHeader(header), key]),
  );
  const findKey = (header: string): string | undefined =>
    keysByHeader.get(columnMap.get(header)) ?? keysByHeader.get(header);

  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseDelimitedText(text, delimiter, HEADER_SEARCH_ROW_COUNT).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      keys: cells.map(normalizeHeader).map(findKey),
    })),
  );
  const headerRow = maxBy(candidates, ({ keys }) => keys.filter(Boolean).length);
  if (headerRow?.keys.some(Boolean)) return headerRow;

  const headers = Object.values(columns).flatMap((column) =>
    column.isOptional ? [] : column.header,
  );
  throw new FileError(
    `The file has no row of column names. It needs ${formatList(headers, 'conjunction')}`,
  );
}

/** Reports each required column that is missing, and each column that appears twice. */
export function checkHeaderRow({ cells, keys }: HeaderRow, columns: Columns): Diagnostic[] {
  return Object.entries(columns).flatMap(([key, { header, isOptional }]) => {
    const matches = cells.filter((_, index) => keys[index] === key).map((cell) => `"${cell}"`);
    if (matches.length > 1) {
      const names = formatList(matches, 'conjunction');
      return { message: `More than one column is the ${header} column: ${names}. Keep only one` };
    }
    if (matches.length === 1 || isOptional) return [];
    return {
      message: `The ${header} column is missing. If your program has another name for it, add that to "columnMap" in connector.json`,
    };
  });
}
