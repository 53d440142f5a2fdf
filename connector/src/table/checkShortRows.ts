import { partition } from 'es-toolkit/array/partition';

import type { Column, Columns, ReadContext } from './columns';
import type { TextRow, TextTable } from './TextTable';

function getColumnAt(index: number, table: TextTable, columns: Columns): Column | undefined {
  const [key = ''] = [...table.indexesByKey].find(([, indexes]) => indexes.includes(index)) ?? [];
  return columns[key];
}

/**
 * A short row either omits its last, empty values, or lacks one in the middle, which moves the
 * rest into the wrong columns.
 */
export function checkShortRows(table: TextTable, columns: Columns, context: ReadContext): void {
  const { headers, rows } = table;
  const { diagnostics, layoutKey, questionnaire } = context;
  const addError = (row: TextRow): void => {
    const { rowNumber, texts } = row;
    row.isSkipped = true;
    diagnostics.errors.push({
      rowNumber,
      message: `There are values for only ${texts.length} of the ${headers.length} columns. Add what is missing, or remove the row`,
    });
  };

  const headerColumns = headers.map((_, index) => getColumnAt(index, table, columns));
  const requiredCount = headerColumns.findLastIndex((column) => column && !column.isOptional) + 1;
  const expectedCount =
    headers.findLastIndex((header, index) => header && !headerColumns[index]?.isRemark) + 1;
  const shortRows = rows.filter(({ texts }) => texts.length < expectedCount);
  const [incompleteRows, otherRows] = partition(
    shortRows,
    ({ texts }) => texts.length < requiredCount && shortRows.length < rows.length,
  );
  incompleteRows.forEach(addError);

  // A row that ends at the last required column has no value in an optional one.
  const ambiguousRows = otherRows.filter(({ texts }) => texts.length !== requiredCount);
  if (ambiguousRows.length === 0) return;
  const answer = questionnaire.askQuestion({
    topic: 'short-rows',
    subject: layoutKey,
    text: `Row ${ambiguousRows[0]?.rowNumber} has fewer values than there are columns. In files like this, do short rows only leave off empty values at the end?`,
    rows: ambiguousRows,
    choices: [
      { value: 'yes', label: 'Yes, the last columns are empty' },
      { value: 'no', label: 'No, report them as errors' },
    ],
  });
  if (answer === 'no') ambiguousRows.forEach(addError);
}
