import { compact } from 'es-toolkit/array/compact';

import { assertInitializedDirectory, type DirectoryOptions } from '../directory/paths';
import { formatCount, formatDate, formatDateRange } from '../formatting';
import type { ExitCode, Host } from '../Host';
import { type ExportSummary, listExports } from '../ledger/exportRecords';
import { toZonedParts } from '../outbox/cellFormats';
import { getExport, writeExportCopy } from '../payDay/exportCopies';
import type { LayoutName } from '../payroll/layoutSettings';
import { runInSession } from '../session';
import { formatHoursTotal, formatImportSteps, formatWrittenFile } from './formatDelivery';

const SHORT_ID_LENGTH = 8;

interface CopyExportOptions extends DirectoryOptions {
  id: string;
  layout?: LayoutName;
}

function formatSummary(summary: ExportSummary, timezone: string): string {
  const { id, createdAt, period, adjustments } = summary;
  const { date, time } = toZonedParts(createdAt, timezone);
  const contents = compact([
    formatHoursTotal(summary),
    adjustments.length > 0 && formatCount(adjustments.length, 'adjustment'),
  ]);
  return `${id.slice(0, SHORT_ID_LENGTH)}  ${formatDateRange(period)}, exported on ${formatDate(date)} at ${time.slice(0, 5)}: ${contents.join(', ')}.`;
}

export function runListExports(host: Host, options: DirectoryOptions): Promise<ExitCode> {
  assertInitializedDirectory(host, options);
  return runInSession<ExitCode>(host, options, async (session) => {
    const summaries = await listExports(session);
    if (summaries.length === 0) host.printResult('This folder has no record of an export.');
    for (const summary of summaries) {
      host.printResult(formatSummary(summary, session.business.timezone));
    }
    return 0;
  });
}

export function runCopyExport(host: Host, options: CopyExportOptions): Promise<ExitCode> {
  assertInitializedDirectory(host, options);
  return runInSession<ExitCode>(host, options, async (session) => {
    const summary = await getExport(session, options.id);
    const importPrefix = options.layout ?? summary.importPrefix;
    const files = await writeExportCopy(session, summary, importPrefix);
    const lines = [
      ...files.map(formatWrittenFile),
      'These are copies. Use them only if payroll has not had the originals.',
      ...formatImportSteps(files, importPrefix),
    ];
    for (const line of lines) host.printResult(line);
    return 0;
  });
}
