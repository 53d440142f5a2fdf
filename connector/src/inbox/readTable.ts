import { applyLayout } from '../columnLayouts/applyLayout';
import {
  type ColumnLayout,
  type ColumnSettings,
  selectLayout,
} from '../columnLayouts/ColumnLayout';
import {
  type ColumnMatch,
  isAmbiguousMatch,
  matchColumns,
  normalizeHeader,
} from '../columnLayouts/matchColumns';
import { formatCount, formatList, formatNumber } from '../formatting';
import { checkShortRows } from '../table/checkShortRows';
import type { Columns, ReadContext, RowValues } from '../table/columns';
import { type Diagnostic, type Diagnostics, FileError } from '../table/Diagnostics';
import { parseTable } from '../table/parseTable';
import { readSheet, type Sheet } from '../table/readSheet';
import type { Table } from '../table/Table';
import { listUsedIndexes, removeUnusedRows, type TextTable } from '../table/TextTable';
import { createDateContext } from './dateOrder';
import { type FileFormat, getColumnNames } from './FileFormat';
import type { FileContext } from './FileKind';
import { decodeSource, type FileSource, getSplitAdvice } from './FileSource';
import { skipUnconfirmedEmployees } from './reshapes/unconfirmedEmployees';

const LAYOUT_SETTING = '"layouts" in connector.json';

/** Splits `source` into rows of cells, and matches its headers to the columns of its kind. */
export function matchSheet(
  source: FileSource,
  configuration: ColumnSettings,
  diagnostics: Diagnostics,
): { sheet: Sheet; matches: ColumnMatch[]; layout: ColumnLayout } {
  const { kind } = source;
  const layout = selectLayout(configuration, kind.prefix, source.name);
  const { columnMap } = configuration;
  const settings = { prefix: kind.prefix, columns: getColumnNames(kind), layout, columnMap };
  const countHeaders = (texts: string[]): number =>
    matchColumns(texts, settings).filter(({ matchedBy }) => matchedBy).length +
    (kind.countDataHeaders?.(texts) ?? 0);

  const text = decodeSource(source, layout.encoding ?? configuration.encoding);
  const sheet = readSheet(text, countHeaders, diagnostics);
  return { sheet, matches: matchColumns(sheet.headers, settings), layout };
}

function requireHeaderRow({ headers }: Sheet, matches: ColumnMatch[], format: FileFormat): void {
  if (matches.some(({ matchedBy }) => matchedBy) || format.countDataHeaders?.(headers)) return;
  if (!headers.some(Boolean)) throw new FileError('The file is empty, with no row of column names');
  const requiredHeaders = Object.values(format.columns).flatMap(({ header, isOptional }) =>
    isOptional ? [] : header,
  );
  throw new FileError(
    `The file has no row of column names that Shiftlark knows. It needs ${formatList(requiredHeaders, 'conjunction')}, separated by commas, semicolons or tabs`,
    `If your program has other names for them, add those to ${LAYOUT_SETTING}`,
  );
}

function enforceRowLimit(rowCount: number, noun: string, format: FileFormat): void {
  if (rowCount <= format.maxRowCount) return;
  throw new FileError(
    `The file has ${formatCount(rowCount, noun)}, and the limit is ${formatNumber(format.maxRowCount)}. ${getSplitAdvice(format)}`,
  );
}

/** Reports each required column that is missing, and each column that appears twice. */
function checkColumns(table: TextTable, matches: ColumnMatch[], columns: Columns): Diagnostic[] {
  return matches.flatMap((match) => {
    const { key, header, indexes, matchedBy } = match;
    const column = columns[key];
    if (!column || table.indexesByKey.has(key)) return [];
    if (isAmbiguousMatch(match) && !(column.isOptional && matchedBy === 'synonym')) {
      const names = indexes.map((index) => `"${table.headers[index]}"`);
      return {
        message: `More than one column is the ${header} column: ${formatList(names, 'conjunction')}. Keep only one`,
        settingAdvice: matchedBy === 'header' ? undefined : `Or choose one under ${LAYOUT_SETTING}`,
      };
    }
    if (column.isOptional) return [];
    return {
      message: `The ${header} column is missing. Add it to the file`,
      settingAdvice: `Or under ${LAYOUT_SETTING} give your program's name for it or a constant`,
    };
  });
}

/** A misspelled optional column would otherwise go unnoticed. */
function describeUnusedColumns(table: TextTable): Diagnostic[] {
  const usedIndexes = new Set(listUsedIndexes(table));
  const unusedHeaders = table.headers.filter((header, index) => header && !usedIndexes.has(index));
  if (unusedHeaders.length === 0) return [];
  return [{ message: `Columns not used: ${formatList(unusedHeaders, 'conjunction')}` }];
}

/** Turns `source` into parsed rows. Errors in rows are added to `context.diagnostics`. */
export function readTable(source: FileSource, context: FileContext): Table<RowValues<Columns>> {
  const { kind } = source;
  const { configuration, diagnostics } = context;
  const { sheet, matches, layout } = matchSheet(source, configuration, diagnostics);
  requireHeaderRow(sheet, matches, kind);
  enforceRowLimit(sheet.rows.length, 'row', kind);

  const matchedHeaders = matches.flatMap(({ indexes }) =>
    indexes.map((index) => normalizeHeader(sheet.headers[index] ?? '')),
  );
  const layoutKey = [kind.prefix, ...matchedHeaders].join();
  const readContext: ReadContext = {
    ...context,
    ...createDateContext(layout.dateOrder ?? configuration.dateOrder, layoutKey, context),
    decimalMark: sheet.decimalMark,
    layoutKey,
  };

  let table = applyLayout(sheet, matches);
  checkShortRows(table, kind.columns, readContext);
  for (const reshape of kind.reshapes ?? []) table = reshape(table, readContext);
  table = skipUnconfirmedEmployees(table, context);
  enforceRowLimit(table.rows.filter((row) => !row.isSkipped).length, 'record', kind);

  diagnostics.errors.push(...checkColumns(table, matches, kind.columns));
  diagnostics.notes.push(...describeUnusedColumns(table));
  return parseTable(removeUnusedRows(table), kind.columns, readContext);
}
