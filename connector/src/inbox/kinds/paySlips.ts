import type { PublishedPaySlip } from '@shiftlark/domain/schemas/paySlip';
import type { PublishCounts } from '@shiftlark/domain/schemas/publish';

import { formatCount } from '../../formatting';
import { FileError } from '../../table/FileError';
import { groupRows, type RowGroup, type Table } from '../../table/Table';
import { defineFileKind, type FileContext } from '../FileKind';
import { publishRecords, type SourceRecord } from '../publishing';
import { checkPayRun } from './paySlipChecks';
import { PAY_SLIP_COLUMNS, type PayLineValues } from './paySlipColumns';
import { calculateTotals } from './paySlipTotals';

/** The API limits pay slips, and each has several rows. */
const MAX_ROW_COUNT = 100_000;

function buildPaySlip(rows: RowGroup<PayLineValues>): SourceRecord<PublishedPaySlip> {
  const [firstRow] = rows;
  const lineValues = rows.map((row) => row.values);
  const lines = lineValues.flatMap(
    ({ category, label, amount, units = null, rate = null, yearToDate = null }) =>
      category === 'net' ? [] : { category, label, amount, units, rate, yearToDate },
  );
  // The other year-to-date totals are not sums of these lines: a slip omits what was not paid in it.
  const netYearToDate = lineValues.find(({ category }) => category === 'net')?.yearToDate;

  return {
    row: firstRow,
    nestedRows: rows.filter(({ values }) => values.category !== 'net'),
    fields: {
      employeeExternalId: firstRow.values.employeeExternalId,
      ...calculateTotals(lineValues),
      lines,
      yearToDate: netYearToDate === undefined ? undefined : { net: netYearToDate ?? undefined },
      voided: firstRow.values.voided,
    },
  };
}

function rejectAmendments({ changedCount, cancelledCount }: PublishCounts): void {
  const amendedCount = changedCount + cancelledCount;
  if (amendedCount === 0) return;
  throw new FileError(
    `The file would change ${formatCount(amendedCount, 'published pay slip')} with the same dates, so it could be an amendment or a second pay run. For an amendment, put it back in the inbox and run sync with --amend-pay-slips. For a second pay run, give it a Pay run ID`,
  );
}

async function publishPayRun(table: Table<PayLineValues>, context: FileContext): Promise<string> {
  checkPayRun(table);
  const rows = table.requireValidRows();
  if (!rows[0]) return 'no pay slips in the file, so nothing changes.';

  const { externalId, periodStart, periodEnd, payDate } = rows[0].values;
  const payRunId = externalId ?? `${periodStart}_${periodEnd}_${payDate}`;
  return publishRecords(
    {
      table,
      records: groupRows(rows, 'employeeExternalId').map(buildPaySlip),
      recordNoun: 'pay slip',
      path: `/connector/pay-runs/${encodeURIComponent(payRunId)}`,
      listName: 'paySlips',
      otherFields: { periodStart, periodEnd, payDate },
      checkCounts: externalId || context.options.amendPaySlips ? undefined : rejectAmendments,
    },
    context,
  );
}

export const paySlipsFile = defineFileKind({
  prefix: 'payslips',
  columns: PAY_SLIP_COLUMNS,
  maxRowCount: MAX_ROW_COUNT,
  publishTable: publishPayRun,
});
