import { type Diagnostic, FileError } from './FileError';
import type { HeaderRow } from './headerRow';
import type { TextRow } from './textRows';

export interface Row<Values> extends TextRow {
  values: Values;
}

export type RowGroup<Values> = [Row<Values>, ...Row<Values>[]];

type Key<Values> = keyof Values & string;

export function groupRows<Values>(rows: Row<Values>[], key: Key<Values>): RowGroup<Values>[] {
  const groups = new Map<unknown, RowGroup<Values>>();
  for (const row of rows) {
    const group = groups.get(row.values[key]);
    if (group) group.push(row);
    else groups.set(row.values[key], [row]);
  }
  return [...groups.values()];
}

/** A parsed file. It collects errors instead of throwing, so that one report lists them all. */
export class Table<Values> {
  /** Diagnostics that do not reject the file. */
  readonly notes: Diagnostic[] = [];
  private readonly repeatedRows = new Set<TextRow>();

  /** A row's `values` lack the key of each cell that could not be read. */
  constructor(
    private readonly header: HeaderRow,
    private readonly rows: Row<Partial<Values>>[],
    private readonly errors: Diagnostic[],
  ) {}

  hasColumn(key: Key<Values>): boolean {
    return this.header.keys.includes(key);
  }

  /** Returns a view of some rows, which adds its errors to this table. */
  filterRows(predicate: (values: Partial<Values>) => boolean): Table<Values> {
    const rows = this.rows.filter((row) => predicate(row.values));
    return new Table(this.header, rows, this.errors);
  }

  /** Returns the rows whose cells for `keys` were read, whatever is wrong with their other cells. */
  selectRows<Selected extends Key<Values>>(
    ...keys: Selected[]
  ): Row<Partial<Values> & Pick<Values, Selected>>[] {
    return this.rows.filter((row): row is Row<Partial<Values> & Pick<Values, Selected>> =>
      keys.every((key) => key in row.values),
    );
  }

  getCellText(row: TextRow, key: string): string {
    return row.cells[this.header.keys.indexOf(key)] ?? '';
  }

  /** Describes the whole row when the file has no column for `key`. */
  describeCell(row: TextRow, key: string, message: string): Diagnostic {
    const { rowNumber } = row;
    const header = this.header.cells[this.header.keys.indexOf(key)];
    if (header === undefined) return { rowNumber, message };
    return { rowNumber, cell: { header, text: this.getCellText(row, key) }, message };
  }

  addNote(row: TextRow, key: Key<Values>, message: string): void {
    this.notes.push(this.describeCell(row, key, message));
  }

  addError(row: TextRow, key: Key<Values>, message: string): void {
    this.errors.push(this.describeCell(row, key, message));
  }

  addFileError(message: string): void {
    this.errors.push({ message });
  }

  /**
   * Adds an error to each row that equals an earlier one in `key` and `otherKeys`. Rows with no
   * value for `key` are not compared, and a row is reported as a repeat only once.
   */
  checkUnique(key: Key<Values>, ...otherKeys: Key<Values>[]): void {
    const keys = [key, ...otherKeys];
    const firstRowNumbers = new Map<string, number>();
    for (const row of this.selectRows(...keys).filter(({ values }) => values[key])) {
      const identity = JSON.stringify(keys.map((comparedKey) => row.values[comparedKey]));
      const firstRowNumber = firstRowNumbers.get(identity);
      if (firstRowNumber === undefined) {
        firstRowNumbers.set(identity, row.rowNumber);
      } else if (!this.repeatedRows.has(row)) {
        this.repeatedRows.add(row);
        this.addError(row, key, `repeats row ${firstRowNumber}`);
      }
    }
  }

  /** Returns every row, or throws a FileError with every error so far. */
  requireValidRows(): Row<Values>[] {
    if (this.errors.length > 0) throw new FileError(this.errors);
    return this.rows as Row<Values>[];
  }
}
