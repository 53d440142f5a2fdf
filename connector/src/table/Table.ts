import { hash } from 'node:crypto';

import { UnansweredQuestionError } from '../questions/Question';
import type { ReadContext } from './columns';
import { FileError } from './Diagnostics';
import type { TextRow } from './TextTable';

const CONTENT_HASH_LENGTH = 12;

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

/** A parsed file, with the checks that apply across its rows. */
export class Table<Values> {
  private readonly repeatedRows = new Set<TextRow>();

  /** A row's `values` lack the key of each cell that could not be read. */
  constructor(
    private readonly columnKeys: string[],
    private readonly rows: Row<Partial<Values>>[],
    private readonly context: Pick<ReadContext, 'diagnostics' | 'questionnaire'>,
  ) {}

  hasColumn(key: Key<Values>): boolean {
    return this.columnKeys.includes(key);
  }

  /** Returns a view of some rows, which adds its errors to this table. */
  filterRows(predicate: (values: Partial<Values>) => boolean): Table<Values> {
    const rows = this.rows.filter((row) => predicate(row.values));
    return new Table(this.columnKeys, rows, this.context);
  }

  /** Returns the unskipped rows whose cells for `keys` were read, even if other cells are invalid. */
  selectRows<Selected extends Key<Values>>(
    ...keys: Selected[]
  ): Row<Partial<Values> & Pick<Values, Selected>>[] {
    return this.rows.filter(
      (row): row is Row<Partial<Values> & Pick<Values, Selected>> =>
        !row.isSkipped && keys.every((key) => key in row.values),
    );
  }

  /** Returns the distinct values of a column, including those of skipped rows. */
  listDistinctValues<Selected extends Key<Values>>(key: Selected): NonNullable<Values[Selected]>[] {
    return [...new Set(this.rows.flatMap(({ values }) => values[key] ?? []))];
  }

  /** Ignores the order of rows, and whether they are skipped. */
  getContentHash(): string {
    const lines = this.rows.map(({ texts }) => JSON.stringify(texts)).sort();
    return hash('sha256', lines.join()).slice(0, CONTENT_HASH_LENGTH);
  }

  addNote(row: TextRow, key: Key<Values>, message: string): void {
    this.context.diagnostics.addNote(row, key, message);
  }

  addError(row: TextRow, key: Key<Values>, message: string): void {
    this.context.diagnostics.addError(row, key, message);
  }

  addFileError(message: string): void {
    this.context.diagnostics.errors.push({ message });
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

  /** Returns the rows to publish. Throws if the file has an error, or an open question blocks it. */
  requireValidRows(): Row<Values>[] {
    const { diagnostics, questionnaire } = this.context;
    if (diagnostics.errors.length > 0) throw new FileError(diagnostics.errors);
    const question = questionnaire.findBlockingQuestion();
    if (question) throw new UnansweredQuestionError(question);
    return this.selectRows() as Row<Values>[];
  }
}
