import type { PayLine } from '../payLine';
import type { Layout } from './Layout';
import {
  findJob,
  formatHundredths,
  formatNumericDate,
  getCategoryText,
  listEmployeeTexts,
  toHundredths,
} from './layoutCells';

const MAX_CARD_ID_LENGTH = 15;
const MAX_CATEGORY_LENGTH = 31;

const HEADERS = [
  'Employee Co./Last Name',
  'Employee First Name',
  'Payroll Category',
  'Job',
  'Customer Co./Last Name',
  'Customer First Name',
  'Notes',
  'Date',
  'Units',
  'Employee Card ID',
  'Employee Record ID',
  'Start/Stop Time',
  'Customer Card ID',
  'Customer Record ID',
] as const;

/** Rounds running totals, so that an employee's rows add up to the category's rounded total. */
function createRunningTotalRounder(): (line: PayLine) => number {
  const minutesByKey = new Map<string, number>();
  return (line) => {
    const key = JSON.stringify([line.employeeExternalId, getCategoryText(line)]);
    const earlierMinutes = minutesByKey.get(key) ?? 0;
    minutesByKey.set(key, earlierMinutes + line.minutes);
    return toHundredths(earlierMinutes + line.minutes) - toHundredths(earlierMinutes);
  };
}

export const MYOB_LAYOUT: Layout = {
  label: 'MYOB',
  extension: 'txt',
  defaultEncoding: 'windows-1252',
  needsCategories: true,
  listTexts: (line, _timesheet, settings) => [
    ...listEmployeeTexts(line, MAX_CARD_ID_LENGTH),
    { label: 'category', text: getCategoryText(line), maxLength: MAX_CATEGORY_LENGTH },
    { label: 'job', text: findJob(line, settings) },
  ],
  buildRows({ payLines, settings }) {
    const roundHours = createRunningTotalRounder();
    const rows = payLines.map((line) => {
      const cells: Partial<Record<(typeof HEADERS)[number], string | null>> = {
        'Employee Co./Last Name': line.lastName,
        'Employee First Name': line.firstName,
        'Payroll Category': getCategoryText(line),
        Job: findJob(line, settings),
        Date: formatNumericDate(line.date, 'DMY', 4),
        Units: line.units ? line.units.toFixed(2) : formatHundredths(roundHours(line)),
        'Employee Card ID': line.employeeExternalId,
      };
      return HEADERS.map((header) => cells[header] ?? null);
    });
    return { headerRows: [['{}'], [...HEADERS]], rows };
  },
};
