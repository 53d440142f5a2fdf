import { memoize } from 'es-toolkit/function/memoize';
import { attempt } from 'es-toolkit/util/attempt';

import { UnansweredQuestionError } from '../questions/Question';
import { CellError } from '../values/CellError';
import { type DecimalMark, inferDecimalMark } from '../values/decimals';
import { type Column, type Columns, parseCell, type ReadContext, type RowValues } from './columns';
import { type Row, Table } from './Table';
import { getCellText, type TextTable } from './TextTable';

type ParsedRow = Row<Record<string, unknown>>;

function findDecimalMark({ rows }: TextTable, columns: Columns): DecimalMark | null {
  const decimalTexts = Object.entries(columns).flatMap(([key, { isDecimal }]) =>
    isDecimal ? rows.map((row) => getCellText(row, key)) : [],
  );
  return inferDecimalMark(decimalTexts);
}

function parseColumn(rows: ParsedRow[], key: string, column: Column, context: ReadContext): void {
  // Errors are memoized too: slow parsing would keep the directory lock from being refreshed.
  const parseText = memoize((text: string) =>
    attempt<unknown, Error>(() => parseCell(column, text, context)),
  );
  for (const row of rows) {
    const [error, value] = parseText(getCellText(row, key));
    if (!error) {
      row.values[key] = value;
    } else if (error instanceof UnansweredQuestionError) {
      error.question.rowNumbers.push(row.rowNumber);
    } else if (!(error instanceof CellError)) {
      throw error;
    } else if (row.isSkipped) {
      continue;
    } else if (column.isLenient) {
      row.values[key] = undefined;
      context.diagnostics.addNote(row, key, `${error.message}. This field was left as it is`);
    } else {
      context.diagnostics.addError(row, key, error.message, error.settingAdvice);
    }
  }
}

/** Parses each cell as `columns` define it. Errors are added to `context.diagnostics`. */
export function parseTable<Definitions extends Columns>(
  textTable: TextTable,
  columns: Definitions,
  context: ReadContext,
): Table<RowValues<Definitions>> {
  const rows = textTable.rows.map((row): ParsedRow => ({ ...row, values: {} }));
  const decimalMark = context.decimalMark ?? findDecimalMark(textTable, columns);
  for (const [key, column] of Object.entries(columns)) {
    if (textTable.indexesByKey.has(key)) {
      parseColumn(rows, key, column, { ...context, decimalMark });
    } else if (column.isOptional) {
      for (const row of rows) row.values[key] = undefined;
    }
  }
  const table = new Table([...textTable.indexesByKey.keys()], rows, context);
  return table as Table<RowValues<Definitions>>;
}
