import { FileError } from '../../table/Diagnostics';
import { replaceRows, setCells, type TextTable } from '../../table/TextTable';

/** A key is the Category of the lines that the column becomes. */
export const REGISTER_COLUMNS = {
  earning: {
    header: 'Gross',
    synonyms: ['Gross pay', 'Gross wages', 'Gross earnings', 'Gross salary', 'Total gross'],
  },
  tax: { header: 'Tax', synonyms: ['Taxes', 'Tax withheld', 'Income tax', 'PAYG', 'PAYE'] },
  deduction: { header: 'Deductions', synonyms: ['Other deductions'] },
  retirement: { header: 'Super', synonyms: ['Superannuation', 'Employer pension'] },
  reimbursement: { header: 'Reimbursements', synonyms: ['Reimbursement'] },
  net: { header: 'Net', synonyms: ['Net pay', 'Net wages', 'Net salary', 'Take-home pay'] },
} as const;

const REQUIRED_CATEGORIES = ['earning', 'net'];
/** Also matches an empty cell, and the dash that accounting formats show for zero. */
const ZERO_PATTERN = /^[-\s\p{Sc}0.,]*$/u;

/**
 * Turns a pay run with a row for each person into one with a row for each line. Each source column
 * becomes a line with its header as the Label, so a layout can give a category several columns.
 */
export function unpivotPayRegister(table: TextTable): TextTable {
  const { headers, indexesByKey } = table;
  const hasLineColumns = indexesByKey.has('category') && indexesByKey.has('amount');
  if (hasLineColumns || !REQUIRED_CATEGORIES.some((key) => indexesByKey.has(key))) return table;
  if (!REQUIRED_CATEGORIES.every((key) => indexesByKey.has(key))) {
    throw new FileError(
      'A file with one row for each person needs a Gross and a Net column',
      'If your program has other names for them, add those to "layouts" in connector.json',
    );
  }

  const sources = Object.keys(REGISTER_COLUMNS).flatMap((category) =>
    (indexesByKey.get(category) ?? []).map((index) => ({ category, index })),
  );
  const rows = table.rows.flatMap((row) =>
    sources.flatMap(({ category, index }) => {
      const [header = '', text = ''] = [headers[index], row.texts[index]];
      if (category !== 'net' && ZERO_PATTERN.test(text)) return [];
      return setCells(row, {
        category: { header, text: category },
        label: { header, text: header },
        amount: { header, text },
        // These describe the whole row, not each of its amounts.
        units: undefined,
        rate: undefined,
        yearToDate: undefined,
      });
    }),
  );
  return replaceRows(table, rows, ['category', 'label', 'amount']);
}
