import type { DateRange } from '@shiftlark/domain/businessDate';
import { compact } from 'es-toolkit/array/compact';

import { formatCount, formatDate, formatDateRange } from '../formatting';
import type { ExportSummary } from '../ledger/exportRecords';
import { formatEmployee, formatHours } from '../outbox/cellFormats';
import type { ImportPrefix } from '../outbox/hoursFiles';
import type { Delivery, WrittenFile } from '../outbox/staging';
import type { PayDayException } from '../payDay/exceptions';

export function formatWrittenFile({ path, rowCount, rowNoun }: WrittenFile): string {
  return `${path}: ${formatCount(rowCount, rowNoun)}.`;
}

/** Without rules or a layout, the choice between timesheets and work periods is the user's. */
export function formatImportSteps(files: WrittenFile[], importPrefix: ImportPrefix): string[] {
  if (importPrefix === 'timesheets') return [];
  const importFile = files.find(({ prefix }) => prefix === importPrefix);
  const adjustmentFile = files.find(({ prefix }) => prefix === 'pay-adjustments');
  return compact([
    importFile ? `Import only ${importFile.path}` : 'There is no file to import.',
    adjustmentFile && `Enter by hand the rows of ${adjustmentFile.path}`,
  ]);
}

export function formatHoursTotal(total: Pick<ExportSummary, 'minutes' | 'timesheetCount'>): string {
  return `${formatHours(total.minutes)} hours in ${formatCount(total.timesheetCount, 'timesheet')}`;
}

export function formatDelivery({ files, duplicateCount, summary }: Delivery): string[] {
  const lines = files.map(formatWrittenFile);
  if (duplicateCount > 0) {
    lines.unshift(
      `Left out ${formatCount(duplicateCount, 'timesheet')} that an earlier export held.`,
    );
  }
  if (!summary) return lines;

  lines.push(`Exported ${formatHoursTotal(summary)}.`);
  if (summary.lateCount > 0) {
    lines.push(
      `That includes ${formatCount(summary.lateCount, 'day')} from before ${formatDate(summary.period.from)} or changed since an earlier export.`,
    );
  }
  return [...lines, ...formatImportSteps(files, summary.importPrefix)];
}

export function formatExceptions(exceptions: PayDayException[], period: DateRange): string[] {
  const lines = [
    `${formatDateRange(period)} has ${formatCount(exceptions.length, 'exception')}.`,
    ...exceptions.map((exception) => {
      const effect = exception.isHeldBack ? ' Held back.' : '';
      return `  ${formatDate(exception.date)}, ${formatEmployee(exception)}: ${exception.reason}.${effect}`;
    }),
  ];
  if (exceptions.some((exception) => exception.isHeldBack)) {
    lines.push('A day that is held back goes in the first export after it is settled in the app.');
  }
  return lines;
}
