import { uniq } from 'es-toolkit/array/uniq';

import { formatCount } from '../../../formatting';
import { FileError } from '../../../table/Diagnostics';
import { groupRows, type Row, type Table } from '../../../table/Table';
import type { PayLineValues } from './paySlipColumns';

export const PAY_RUN_KEYS = ['externalId', 'periodStart', 'periodEnd', 'payDate'] as const;

/** Each run takes its own requests. A year of weekly pay is 53. */
const MAX_PAY_RUN_COUNT = 100;

export function getPayRunId(values: Partial<PayLineValues>): string {
  return values.externalId ?? `${values.periodStart}_${values.periodEnd}_${values.payDate}`;
}

function listPayRunIds(rows: Row<Partial<PayLineValues>>[]): string[] {
  return uniq(rows.map(({ values }) => getPayRunId(values)));
}

/**
 * Returns a view of `table` for each pay run. A file has several only if an employee has a net row
 * in more than one. In any other file, a date that differs is probably mistyped.
 */
export function splitPayRuns(table: Table<PayLineValues>): Table<PayLineValues>[] {
  const netRows = table
    .filterRows(({ category }) => category === 'net')
    .selectRows('employeeExternalId', ...PAY_RUN_KEYS);
  const rowGroups = groupRows(netRows, 'employeeExternalId');
  if (rowGroups.every((rows) => listPayRunIds(rows).length === 1)) return [table];

  const payRunIds = listPayRunIds(table.requireValidRows());
  if (payRunIds.length > MAX_PAY_RUN_COUNT) {
    throw new FileError(
      `The file has ${formatCount(payRunIds.length, 'pay run')}, and the limit is ${MAX_PAY_RUN_COUNT}. Export a shorter range of dates`,
    );
  }
  return payRunIds.map((id) => table.filterRows((values) => getPayRunId(values) === id));
}
