import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';

import { exportedTimesheetSchema } from '@shiftlark/domain/schemas/exportBatch';
import { compact } from 'es-toolkit/array/compact';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import { ConnectorError } from '../errors';
import { getImportPrefix, type HoursRows, IMPORT_PREFIXES } from '../outbox/hoursFiles';
import { payAdjustmentSchema, payLineSchema } from '../payroll/payLine';
import { getLedgerPath, type LedgerScope, readLedgerFile } from './ledgerFiles';
import type { HoursPlan } from './planHours';

// Each delivery of hours leaves a directory `exports/<id>` in the ledger.

export const exportSummarySchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  period: z.object({ from: z.string(), to: z.string() }),
  importPrefix: z.enum(IMPORT_PREFIXES),
  /** The sum of the timesheets' `deltaMinutes`. */
  minutes: z.int(),
  timesheetCount: z.int(),
  /** Counts the timesheets that are revised, or dated before `period`. */
  lateCount: z.int(),
  /** The `workedMinutes` of each revised timesheet, by its id. */
  revisedMinutesById: z.record(z.string(), z.int()).default({}),
  /** The rows of the pay-adjustments file. */
  adjustments: z.array(payAdjustmentSchema),
});
export type ExportSummary = z.infer<typeof exportSummarySchema>;

const rowsSchema = z.object({
  timesheets: z.array(exportedTimesheetSchema),
  payLines: z.array(payLineSchema),
  adjustments: z.array(payAdjustmentSchema),
});

export function summarizeExport(
  { id, createdAt }: { id: string; createdAt: string },
  { period, settings, timesheets, adjustments }: HoursPlan,
): ExportSummary {
  const importPrefix = getImportPrefix(settings);
  const revisedTimesheets = timesheets.filter(({ revision }) => revision > 1);
  return {
    id,
    createdAt,
    period,
    importPrefix,
    minutes: sumBy(timesheets, (timesheet) => timesheet.deltaMinutes),
    timesheetCount: timesheets.length,
    lateCount: timesheets.filter(({ date, revision }) => date < period.from || revision > 1).length,
    revisedMinutesById: Object.fromEntries(
      revisedTimesheets.map((timesheet) => [timesheet.id, timesheet.workedMinutes]),
    ),
    adjustments: importPrefix === 'timesheets' ? [] : adjustments,
  };
}

function getRecordPath(scope: LedgerScope, id: string, name: 'rows' | 'summary'): string {
  return getLedgerPath(scope, 'exports', id, `${name}.json`);
}

export function buildExportRecordFiles(
  scope: LedgerScope,
  summary: ExportSummary,
  { timesheets, payLines, adjustments }: HoursRows,
): { path: string; content: string }[] {
  const rows: HoursRows = { timesheets, payLines, adjustments };
  return [
    { path: getRecordPath(scope, summary.id, 'rows'), content: JSON.stringify(rows) },
    { path: getRecordPath(scope, summary.id, 'summary'), content: JSON.stringify(summary) },
  ];
}

/** Returns the exports that this directory has written, newest first. */
export async function listExports(scope: LedgerScope): Promise<ExportSummary[]> {
  const directory = getLedgerPath(scope, 'exports');
  const ids = existsSync(directory) ? await readdir(directory) : [];
  const summaries = ids.map((id) =>
    readLedgerFile(scope, getRecordPath(scope, id, 'summary'), exportSummarySchema),
  );
  return orderBy(compact(summaries), ['createdAt'], ['desc']);
}

/** `resolvePath` can redirect the read to a file that is still staged. */
export function readExportRows(
  scope: LedgerScope,
  { id }: ExportSummary,
  resolvePath = (path: string): string => path,
): HoursRows {
  const rows = readLedgerFile(scope, resolvePath(getRecordPath(scope, id, 'rows')), rowsSchema);
  if (!rows)
    throw new ConnectorError(`The rows of export ${id} are missing from the ledger folder.`);
  return rows;
}
