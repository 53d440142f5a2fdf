import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

import type { Columns } from './columns';
import { parseDelimitedText } from './delimitedText';
import type { Diagnostic } from './FileError';
import type { HeaderRow } from './headerRow';

export interface TextRow {
  rowNumber: number;
  /** Trimmed, in the file's column order. */
  cells: string[];
}

/**
 * Some programs end every row with a delimiter, and people leave out a row's last, empty values.
 * But when only some rows are too long, or end before a required column, their values have moved.
 */
function getCellCountRange(
  rows: TextRow[],
  header: HeaderRow,
  columns: Columns,
): { minCellCount: number; maxCellCount: number } {
  const cellCounts = uniq(rows.map(({ cells }) => cells.length));
  const lastRequiredIndex = header.keys.findLastIndex((key) => key && !columns[key]?.isOptional);
  return {
    minCellCount: Math.min(lastRequiredIndex + 1, Math.max(...cellCounts)),
    maxCellCount: Math.max(header.cells.length, Math.min(...cellCounts)),
  };
}

/** Splits the text below the header. A row with ambiguous cell boundaries becomes an error. */
export function splitRows(
  text: string,
  header: HeaderRow,
  columns: Columns,
): { rows: TextRow[]; errors: Diagnostic[] } {
  const { delimiter } = header;
  const result = parseDelimitedText(text, delimiter);
  const misquotedIndexes = new Set(result.errors.map((error) => error.row));
  // A paginated report repeats its header on every page.
  const dataRows = result.data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some(Boolean) && !isEqual(cells, header.cells));
  const columnCount = header.cells.length;
  const { minCellCount, maxCellCount } = getCellCountRange(dataRows, header, columns);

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
    } else if (row.cells.length < minCellCount) {
      errors.push({
        rowNumber: row.rowNumber,
        message: `There are values for only ${row.cells.length} of the ${columnCount} columns. Add what is missing, or remove the row`,
      });
    } else {
      rows.push(row);
    }
  }
  return { rows, errors };
}
