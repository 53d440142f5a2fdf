import { isEqual } from 'es-toolkit/predicate';

import { parseDelimitedText } from './delimitedText';
import type { Diagnostic } from './FileError';
import type { HeaderRow } from './headerRow';

export interface TextRow {
  rowNumber: number;
  /** Trimmed, in the file's column order. */
  cells: string[];
}

/** Splits the text below the header. A row whose cells cannot be told apart becomes an error. */
export function splitRows(
  text: string,
  header: HeaderRow,
): { rows: TextRow[]; errors: Diagnostic[] } {
  const { delimiter } = header;
  const result = parseDelimitedText(text, delimiter);
  const misquotedIndexes = new Set(result.errors.map((error) => error.row));
  // A paginated report repeats its header on every page.
  const dataRows = result.data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some(Boolean) && !isEqual(cells, header.cells));

  // Some programs end every row with a delimiter. When only some rows are longer, an unquoted
  // delimiter has moved their values to the right, even if the surplus cell is empty.
  const columnCount = header.cells.length;
  const minCellCount = dataRows.reduce((min, { cells }) => Math.min(min, cells.length), Infinity);
  const maxCellCount = Math.max(columnCount, minCellCount);

  const rows: TextRow[] = [];
  const errors: Diagnostic[] = [...misquotedIndexes].map((index = 0) => ({
    rowNumber: index + 1,
    message: 'A quotation mark (") is out of place or is never closed',
  }));
  for (const row of dataRows) {
    if (misquotedIndexes.has(row.rowNumber - 1)) continue;
    if (row.cells.length > maxCellCount || row.cells.slice(columnCount).some(Boolean)) {
      errors.push({
        rowNumber: row.rowNumber,
        message: `There are ${row.cells.length} values for ${columnCount} columns. Put quotation marks around a value that contains ${JSON.stringify(delimiter)}`,
      });
    } else {
      rows.push(row);
    }
  }
  return { rows, errors };
}
