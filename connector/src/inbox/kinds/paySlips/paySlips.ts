import type { PublishedPaySlip } from '@shiftlark/domain/schemas/paySlip';
import type { RecordValues } from '@shiftlark/domain/schemas/publish';
import { uniq } from 'es-toolkit/array/uniq';

import { formatCount, formatDate } from '../../../formatting';
import { groupRows, type RowGroup, type Table } from '../../../table/Table';
import { type FileChange, formatChange } from '../../fileChanges';
import { defineFileKind, type FileContext, type PublishResult } from '../../FileKind';
import {
  previewRecords,
  type Publication,
  sendPublications,
  type SourceRecord,
} from '../../publishing';
import { createEmployeeLookup } from '../../reshapes/employeeNames';
import { mapPayCategories } from '../../reshapes/payCategories';
import { expandPayMonths, PAY_MONTH_COLUMN } from '../../reshapes/payMonths';
import { REGISTER_COLUMNS, unpivotPayRegister } from '../../reshapes/payRegister';
import { PERSON_COLUMNS } from '../commonColumns';
import { getPayRunId, splitPayRuns } from './payRuns';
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

function describePaySlip({ gross, net }: RecordValues, payDate: string): Record<string, string> {
  return {
    payDate: `paid ${formatDate(payDate)}`,
    gross: `gross ${String(gross)}`,
    net: `net ${String(net)}`,
  };
}

function listPaySlipKeys(table: Table<PayLineValues>): string[] {
  const rows = table.selectRows('employeeExternalId', 'periodStart', 'periodEnd', 'payDate');
  return uniq(rows.map(({ values }) => `${getPayRunId(values)} ${values.employeeExternalId}`));
}

/** Without a Pay run ID, a run with the dates of a published one could amend it or be another. */
function askIsAmendment(
  amendments: FileChange[],
  subject: string[],
  { questionnaire }: FileContext,
): 'yes' | 'second' | 'no' {
  return questionnaire.requireAnswer({
    topic: AMEND_PAY_SLIPS_TOPIC,
    subject,
    text: `The file would change ${formatCount(amendments.length, 'published pay slip')} with the same dates, so it could be an amendment or a second pay run. Is it an amendment?`,
    records: amendments.map(formatChange),
    choices: [
      { value: 'yes', label: 'Yes, replace the published slips', isSingleUse: true },
      { value: 'second', label: 'No, publish it as a second pay run' },
      { value: 'no', label: 'No, do not publish it' },
    ],
  });
}

/** Checks one run with the API. Returns undefined if it has no rows or an answer excludes it. */
async function preparePayRun(
  payRun: Table<PayLineValues>,
  context: FileContext,
): Promise<Publication | undefined> {
  const rows = payRun.requireValidRows();
  if (!rows[0]) return undefined;

  const { externalId, periodStart, periodEnd, payDate } = rows[0].values;
  const path = `/connector/pay-runs/${encodeURIComponent(getPayRunId(rows[0].values))}`;
  const publication: Publication = {
    records: groupRows(rows, 'employeeExternalId').map(buildPaySlip),
    recordNoun: 'pay slip',
    path,
    listName: 'paySlips',
    otherFields: { periodStart, periodEnd, payDate },
    describeValues: (values) => describePaySlip(values, payDate),
  };
  const { changes } = await previewRecords(publication, context);
  const amendments = changes.filter(({ outcome }) => outcome !== 'added');
  if (externalId || amendments.length === 0) return publication;

  const contentHash = payRun.getContentHash();
  const answer = askIsAmendment(amendments, [path, contentHash], context);
  if (answer === 'yes') return publication;
  if (answer === 'second') return { ...publication, path: `${path}_${contentHash}` };
  context.diagnostics.notes.push({ message: `Skipped the pay run of ${formatDate(payDate)}` });
  return undefined;
}

async function publishPayRuns(
  table: Table<PayLineValues>,
  context: FileContext,
): Promise<PublishResult> {
  const payRuns = splitPayRuns(table);
  // A line that waits for its category would make its slip's net look wrong.
  if (!context.questionnaire.findBlockingQuestion()) payRuns.forEach(checkPayRun);
  if (table.requireValidRows().length === 0) {
    return { summary: 'no pay slips in the file, so nothing changes.' };
  }

  const publications: Publication[] = [];
  for (const payRun of payRuns) {
    const publication = await preparePayRun(payRun, context);
    if (publication) publications.push(publication);
  }
  if (publications.length === 0)
    return { summary: 'not published, as you answered.', isSkipped: true };
  return sendPublications(publications, 'pay slip', context);
}

export const paySlipsFile = defineFileKind({
  prefix: 'payslips',
  columns: PAY_SLIP_COLUMNS,
  alternativeColumns: { ...PERSON_COLUMNS, ...REGISTER_COLUMNS, payMonth: PAY_MONTH_COLUMN },
  reshapes: [createEmployeeLookup(), expandPayMonths, unpivotPayRegister, mapPayCategories],
  maxRowCount: MAX_ROW_COUNT,
  splitUnit: 'employee',
  listRecordKeys: listPaySlipKeys,
  publishTable: publishPayRuns,
});
