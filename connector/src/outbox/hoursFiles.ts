import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';

import { encodeLayout } from '../payroll/layouts/encodeLayout';
import { LAYOUTS } from '../payroll/layouts/layouts';
import { isLayoutName, LAYOUT_NAMES, type LayoutSettings } from '../payroll/layoutSettings';
import type { PayAdjustment, PayLine } from '../payroll/payLine';
import type { PayrollSettings } from '../payroll/payrollSettings';
import { formatHours } from './cellFormats';
import {
  EMPLOYEE_REFERENCE_COLUMNS,
  formatRows,
  type OutboxColumns,
  type OutboxFile,
} from './OutboxFile';
import { buildTimesheetFiles } from './timesheetFiles';

export const IMPORT_PREFIXES = ['timesheets', 'pay-lines', ...LAYOUT_NAMES] as const;
/** The prefix of the one file that the payroll program imports. */
export type ImportPrefix = (typeof IMPORT_PREFIXES)[number];

export interface HoursRows {
  timesheets: ExportedTimesheet[];
  payLines: PayLine[];
  adjustments: PayAdjustment[];
}

const PAY_LINE_COLUMNS: OutboxColumns<PayLine> = {
  ...EMPLOYEE_REFERENCE_COLUMNS,
  Date: (line) => line.date,
  Category: (line) => line.category,
  Location: (line) => line.location,
  Hours: (line) => (line.units ? null : formatHours(line.minutes)),
  Units: (line) => line.units || null,
};

export function getImportPrefix({ layout, payRules }: PayrollSettings): ImportPrefix {
  return layout ?? (payRules ? 'pay-lines' : 'timesheets');
}

/** Builds the files that hold hours, and omits each whose `rowCount` is 0. */
export function buildHoursFiles(
  { timesheets, payLines, adjustments }: HoursRows,
  importPrefix: ImportPrefix,
  settings: LayoutSettings,
  timezone: string,
): OutboxFile[] {
  const files = buildTimesheetFiles(timesheets, timezone);
  // The Hours column of a timesheets file includes the adjustments.
  if (importPrefix !== 'timesheets') {
    files.push(
      { prefix: 'pay-lines', rowNoun: 'pay line', ...formatRows(payLines, PAY_LINE_COLUMNS) },
      {
        prefix: 'pay-adjustments',
        rowNoun: 'adjustment',
        ...formatRows(adjustments, { ...PAY_LINE_COLUMNS, Reason: ({ reason }) => reason }),
      },
    );
  }
  if (isLayoutName(importPrefix)) {
    const layout = LAYOUTS[importPrefix];
    files.push({
      prefix: importPrefix,
      extension: layout.extension,
      rowNoun: 'row',
      ...encodeLayout(layout, { payLines, timesheets, settings, timezone }),
    });
  }
  return files.filter((file) => file.rowCount > 0);
}
