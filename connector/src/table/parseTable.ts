import { memoize } from 'es-toolkit/function';
import { attempt } from 'es-toolkit/util';

import { formatCount, formatList, formatNumber } from '../formatting';
import { CellError } from '../values/CellError';
import { type DecimalMark, inferDecimalMark } from '../values/decimals';
import { type CellContext, type Columns, parseCell, type RowValues } from './columns';
import { FileError } from './FileError';
import { checkHeaderRow, findHeaderRow, type HeaderRow } from './headerRow';
import { type Row, Table } from './Table';
import { splitRows, type TextRow } from './textRows';

export interface TableFormat<Definitions extends Columns> {
  columns: Definitions;
  maxRowCount: number;
}

interface TableContext extends Omit<CellContext, 'decimalMark'> {
  columnMap: Map<string, string>;
}

function findDecimalMark(header: HeaderRow, rows: TextRow[], columns: Columns): DecimalMark | null {
  if (header.delimiter === ',') return '.';
  const decimalTexts = header.keys.flatMap((key, index) =>
    key && columns[key]?.isDecimal ? rows.map(({ cells }) => cells[index] ?? '') : [],
  );
  return inferDecimalMark(decimalTexts);
}

/** Reads delimited text as `columns` define it. Errors in rows are collected in the result. */
export function parseTable<Definitions extends Columns>(
  text: string,
  { columns, maxRowCount }: TableFormat<Definitions>,
  context: TableContext,
): Table<RowValues<Definitions>> {
  const header = findHeaderRow(text, columns, context.columnMap);
  const { rows: textRows, errors } = splitRows(text, header, columns);
  if (textRows.length > maxRowCount) {
    throw new FileError(
      `The file has ${formatCount(textRows.length, 'row')}, and the limit is ${formatNumber(maxRowCount)}. Split it into smaller files`,
    );
  }

  const rows = textRows.map((row): Row<Record<string, unknown>> => ({ ...row, values: {} }));
  const table = new Table(header, rows, [...checkHeaderRow(header, columns), ...errors]);
  const cellContext = { ...context, decimalMark: findDecimalMark(header, rows, columns) };
  for (const [key, column] of Object.entries(columns)) {
    const index = header.keys.indexOf(key);
    if (index === -1 && !column.isOptional) continue;
    // Errors are memoized too: slow parsing would keep the directory lock from being refreshed.
    const parseText = memoize((cellText: string) =>
      attempt<unknown, Error>(() =>
        index === -1 ? undefined : parseCell(column, cellText, cellContext),
      ),
    );
    for (const row of rows) {
      const [error, value] = parseText(row.cells[index] ?? '');
      if (!error) row.values[key] = value;
      else if (error instanceof CellError) table.addError(row, key, error.message);
      else throw error;
    }
  }

  // A misspelled optional column would otherwise go unnoticed.
  const extraHeaders = header.cells.filter((cell, index) => cell && !header.keys[index]);
  if (extraHeaders.length > 0) {
    table.notes.push({ message: `Columns not used: ${formatList(extraHeaders, 'conjunction')}` });
  }
  return table as Table<RowValues<Definitions>>;
}
