import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { groupByEmployee } from '../groupByEmployee';
import type { PayLine } from '../payLine';
import type { Layout } from './Layout';
import { formatHundredths, getCategoryText, listEmployeeTexts, toHundredths } from './layoutCells';

function getHeader(line: PayLine): string {
  return line.units ? `${getCategoryText(line)} (units)` : getCategoryText(line);
}

function formatTotal(lines: PayLine[]): string {
  const units = sumBy(lines, (line) => line.units);
  if (units > 0) return String(units);
  return formatHundredths(toHundredths(sumBy(lines, (line) => line.minutes)));
}

export const TOTALS_LAYOUT: Layout = {
  label: 'Totals',
  extension: 'csv',
  defaultEncoding: 'utf-8',
  needsCategories: true,
  listTexts: (line) => [
    ...listEmployeeTexts(line),
    { label: 'category', text: getCategoryText(line) },
  ],
  buildRows({ payLines }) {
    const headers = uniq(payLines.map(getHeader)).sort();
    const rows = groupByEmployee(payLines, (line) => line).map(({ employee, items }) => [
      employee.employeeExternalId,
      employee.lastName,
      employee.firstName,
      ...headers.map((header) => formatTotal(items.filter((line) => getHeader(line) === header))),
    ]);
    return { headerRows: [['Employee number', 'Last name', 'First name', ...headers]], rows };
  },
};
