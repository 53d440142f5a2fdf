import type { PublishedPaySlip } from '@shiftlark/domain/schemas/paySlip';
import { uniq } from 'es-toolkit/array';

import { formatCount } from '../../formatting';
import { groupRows, type RowGroup, type Table } from '../../table/Table';
import { defineFileKind, type FileContext, type PublishResult } from '../FileKind';
import { previewRecords, type Publication, publishRecords, type SourceRecord } from '../publishing';
import { createEmployeeLookup } from '../reshapes/employeeNames';
import { mapPayCategories } from '../reshapes/payCategories';
import { REGISTER_COLUMNS, unpivotPayRegister } from '../reshapes/payRegister';
import { PERSON_COLUMNS } from './commonColumns';
import { checkPayRun } from './paySlipChecks';
import { PAY_SLIP_COLUMNS, type PayLineValues } from './paySlipColumns';
import { calculateTotals } from './paySlipTotals';

export const AMEND_PAY_SLIPS_TOPIC = 'amend-pay-slips';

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

function getPayRunId(values: Partial<PayLineValues>): string {
  return values.externalId ?? `${values.periodStart}_${values.periodEnd}_${values.payDate}`;
}

function listPaySlipKeys(table: Table<PayLineValues>): string[] {
  const rows = table.selectRows('employeeExternalId', 'periodStart', 'periodEnd', 'payDate');
  return uniq(rows.map(({ values }) => `${getPayRunId(values)} ${values.employeeExternalId}`));
}

/** Without a Pay run ID, a file with the dates of a published run could amend it or be another. */
async function publishByDates(
  publication: Publication,
  contentHash: string,
  context: FileContext,
): Promise<PublishResult> {
  const { changedCount, cancelledCount } = await previewRecords(publication, context);
  const amendedCount = changedCount + cancelledCount;
  if (amendedCount === 0) return publishRecords(publication, context);

  const answer = context.questionnaire.requireAnswer({
    topic: AMEND_PAY_SLIPS_TOPIC,
    subject: [publication.path, contentHash],
    text: `The file would change ${formatCount(amendedCount, 'published pay slip')} with the same dates, so it could be an amendment or a second pay run. Is it an amendment?`,
    choices: [
      { value: 'yes', label: 'Yes, replace the published slips', isSingleUse: true },
      { value: 'second', label: 'No, publish it as a second pay run' },
      { value: 'no', label: 'No, do not publish it' },
    ],
  });
  if (answer === 'no') return { summary: 'not published, as you answered.', isSkipped: true };
  const path = answer === 'second' ? `${publication.path}_${contentHash}` : publication.path;
  return publishRecords({ ...publication, path }, context);
}

async function publishPayRun(
  table: Table<PayLineValues>,
  context: FileContext,
): Promise<PublishResult> {
  // A line that waits for its category would make its slip's net look wrong.
  if (!context.questionnaire.findBlockingQuestion()) checkPayRun(table);
  const rows = table.requireValidRows();
  if (!rows[0]) return { summary: 'no pay slips in the file, so nothing changes.' };

  const { externalId, periodStart, periodEnd, payDate } = rows[0].values;
  const publication = {
    records: groupRows(rows, 'employeeExternalId').map(buildPaySlip),
    recordNoun: 'pay slip',
    path: `/connector/pay-runs/${encodeURIComponent(getPayRunId(rows[0].values))}`,
    listName: 'paySlips',
    otherFields: { periodStart, periodEnd, payDate },
  };
  if (externalId) return publishRecords(publication, context);
  return publishByDates(publication, table.getContentHash(), context);
}

export const paySlipsFile = defineFileKind({
  prefix: 'payslips',
  columns: PAY_SLIP_COLUMNS,
  alternativeColumns: { ...PERSON_COLUMNS, ...REGISTER_COLUMNS },
  reshapes: [createEmployeeLookup(), unpivotPayRegister, mapPayCategories],
  maxRowCount: MAX_ROW_COUNT,
  splitUnit: 'employee',
  listRecordKeys: listPaySlipKeys,
  publishTable: publishPayRun,
});
