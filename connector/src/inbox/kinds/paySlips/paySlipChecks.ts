import { isSameDecimal } from '@shiftlark/domain/decimal';
import { maxBy } from 'es-toolkit/array/maxBy';

import { groupRows, type RowGroup, type Table } from '../../../table/Table';
import { PAY_RUN_KEYS } from './payRuns';
import type { PayLineValues } from './paySlipColumns';
import { calculateTotals, sumAmounts } from './paySlipTotals';

type PayTable = Table<PayLineValues>;
type SlipRows = RowGroup<Partial<PayLineValues>>;

function checkSinglePayRun(table: PayTable): void {
  for (const key of PAY_RUN_KEYS) {
    const rows = table.selectRows(key);
    // Comparing with the most frequent value keeps a typo in the first row to one error.
    const [typicalRow] = maxBy(groupRows(rows, key), (group) => group.length) ?? [];
    if (!typicalRow) continue;
    const message = `differs from row ${typicalRow.rowNumber}. Correct it, or save each pay run in its own file`;
    for (const row of rows) {
      if (row.values[key] !== typicalRow.values[key]) table.addError(row, key, message);
    }
  }
  const [row] = table.selectRows('periodStart', 'periodEnd');
  if (row && row.values.periodEnd < row.values.periodStart) {
    table.addError(row, 'periodEnd', 'is before the Period start');
  }
}

function checkLabels(table: PayTable): void {
  for (const row of table.selectRows('category', 'label')) {
    const { category, label } = row.values;
    if (category !== 'net' && label === '') table.addError(row, 'label', 'must be filled in');
  }
}

function checkVoided(table: PayTable, rows: SlipRows): void {
  const voidedRow = rows.find(({ values }) => values.voided);
  if (!voidedRow) return;
  const message = `differs from row ${voidedRow.rowNumber}. Void all the rows of a pay slip or none`;
  for (const row of rows) {
    if (row.values.voided === false) table.addError(row, 'voided', message);
  }
}

/** The net row shows a missing or repeated earning, tax or deduction, or one with the wrong sign. */
function checkNet(table: PayTable, rows: SlipRows): void {
  const hasUnreadRow = rows.some(({ values }) => !values.category || !values.amount);
  if (hasUnreadRow || rows.some(({ values }) => values.voided)) return;

  const netRow = rows.find(({ values }) => values.category === 'net');
  if (!netRow?.values.amount) {
    table.addError(rows[0], 'employeeExternalId', 'has no row with the Category net');
    return;
  }
  const lines = rows.map((row) => row.values);
  const { gross, tax, deductions, net } = calculateTotals(lines);
  // Some programs call the whole bank payment net pay.
  const payment = sumAmounts(lines, 'reimbursement').plus(net);
  if (!isSameDecimal(netRow.values.amount, net) && !payment.eq(netRow.values.amount)) {
    table.addError(
      netRow,
      'amount',
      `is not the net pay of employee ${netRow.values.employeeExternalId}: earnings ${gross}, less tax ${tax}, less deductions ${deductions}, is ${net}`,
    );
  }
}

/** Other categories may repeat, as two equal days of overtime do, and `checkNet` covers them. */
function checkRepeatedRows(table: PayTable): void {
  table
    .filterRows(({ category }) => category === 'net')
    .checkUnique('category', 'employeeExternalId');
  table
    .filterRows(({ category }) => category === 'retirement')
    .checkUnique('label', 'amount', 'employeeExternalId');
}

export function checkPayRun(table: PayTable): void {
  checkSinglePayRun(table);
  checkLabels(table);
  checkRepeatedRows(table);
  for (const rows of groupRows(table.selectRows('employeeExternalId'), 'employeeExternalId')) {
    checkVoided(table, rows);
    checkNet(table, rows);
  }
}
