import type { ColumnName, Columns, ReadContext } from '../table/columns';
import type { TextTable } from '../table/TextTable';

/** Rewrites rows ahead of validation, so that they have the cells that the kind's columns define. */
export type Reshape = (table: TextTable, context: ReadContext) => TextTable;

/** How one kind of file is read. */
export interface FileFormat<Definitions extends Columns = Columns> {
  /** The start of the file's name, in lower case. */
  prefix: string;
  /** For a file that the connector wrote, which the desktop program's `encoding` does not describe. */
  encoding?: string;
  columns: Definitions;
  /** Columns that only `reshapes` read. */
  alternativeColumns?: Record<string, ColumnName>;
  /** Applied in order. */
  reshapes?: Reshape[];
  /** Counts the headers that are data, such as the dates of a grid. */
  countDataHeaders?: (texts: string[]) => number;
  maxRowCount: number;
  /** What each part of a file that is too large must hold in full. */
  splitUnit?: string;
}

export function getColumnNames(format: FileFormat): Record<string, ColumnName> {
  return { ...format.columns, ...format.alternativeColumns };
}
