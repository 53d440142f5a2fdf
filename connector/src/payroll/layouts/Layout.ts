import type { ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';

import type { Cell } from '../../table/formatCsv';
import type { LayoutSettings } from '../layoutSettings';
import type { PayLine } from '../payLine';

export interface LayoutInput {
  payLines: PayLine[];
  /** Includes the timesheet of each of `payLines`. */
  timesheets: ExportedTimesheet[];
  settings: LayoutSettings;
  timezone: string;
}

/** User-supplied text that a layout writes. `label` is user-facing. */
export interface LayoutText {
  label: string;
  text: string | null;
  maxLength?: number;
  /** Whether the payroll program identifies the employee by this text alone. */
  isIdentifier?: boolean;
}

/** The import format of one payroll program. */
export interface Layout {
  label: string;
  extension: 'csv' | 'txt' | 'iif';
  defaultEncoding: string;
  needsCategories: boolean;
  /** Whether the format would read a unit as an hour worked. */
  excludesUnits?: boolean;
  requiredSettings?: ('companyName' | 'companyCreateTime')[];
  listTexts: (
    line: PayLine,
    timesheet: ExportedTimesheet,
    settings: LayoutSettings,
  ) => LayoutText[];
  buildRows: (input: LayoutInput) => { headerRows: Cell[][]; rows: Cell[][] };
}
