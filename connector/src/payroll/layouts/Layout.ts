import type { EmployeeReference, ExportedTimesheet } from '@shiftlark/domain/schemas/exportBatch';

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
  /** Whether this text is the layout's `getIdentifier`. */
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
  /** Defined if the payroll program identifies an employee by a text that may not be unique. */
  getIdentifier?: (employee: EmployeeReference, settings: LayoutSettings) => string;
  listTexts: (
    line: PayLine,
    timesheet: ExportedTimesheet,
    settings: LayoutSettings,
  ) => LayoutText[];
  buildRows: (input: LayoutInput) => { headerRows: Cell[][]; rows: Cell[][] };
}
