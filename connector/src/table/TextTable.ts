import type { TextCell } from './Diagnostics';
import type { SheetRow } from './readSheet';

export interface TextRow extends SheetRow {
  /** By column key. */
  cells: Partial<Record<string, TextCell>>;
  /** The row is neither validated nor published, but its dates are still part of the file. */
  isSkipped?: boolean;
}

/** A sheet whose columns have been matched to column keys. */
export interface TextTable {
  headers: string[];
  /** For each column that the table has, the indexes of the `headers` that supply it. */
  indexesByKey: ReadonlyMap<string, number[]>;
  rows: TextRow[];
  /** Applies the layout's `values` for the column `key`, for a reshape that makes its cells. */
  mapValue: (key: string, text: string) => string;
}

export function getCellText(row: TextRow, key: string): string {
  return row.cells[key]?.text ?? '';
}

export function setCells(row: TextRow, cells: TextRow['cells']): TextRow {
  return { ...row, cells: { ...row.cells, ...cells } };
}

/** Returns `table` with `rows`, in which a reshape has filled the columns `addedKeys`. */
export function replaceRows(table: TextTable, rows: TextRow[], addedKeys: string[]): TextTable {
  const addedEntries = addedKeys.map((key): [string, number[]] => [key, []]);
  return { ...table, rows, indexesByKey: new Map([...addedEntries, ...table.indexesByKey]) };
}

/** Returns the indexes of the `headers` that supply any column. */
export function listUsedIndexes({ indexesByKey }: TextTable): number[] {
  return [...indexesByKey.values()].flat();
}

/** Removes the rows whose only values are in unused columns, such as a shift's second break. */
export function removeUnusedRows(table: TextTable): TextTable {
  const usedIndexes = listUsedIndexes(table);
  const rows = table.rows.filter(({ texts }) => usedIndexes.some((index) => texts[index]));
  return { ...table, rows };
}
