import { memoize } from 'es-toolkit/function/memoize';

import { quoteText } from '../../formatting';
import type { ReadContext } from '../../table/columns';
import { replaceRows, setCells, type TextRow, type TextTable } from '../../table/TextTable';

const CATEGORY_CHOICES = [
  {
    value: 'earning',
    label: 'Earnings',
    pattern: /^(earnings?|wages?|salary|ordinary( hours)?|overtime|allowances?|bonus)$/i,
  },
  { value: 'tax', label: 'Tax', pattern: /^((income )?tax(es)?|pay[ge]( tax| withholding)?)$/i },
  { value: 'deduction', label: 'Another deduction', pattern: /^deductions?$/i },
  {
    value: 'retirement',
    label: 'Super or pension that the employer pays on top',
    pattern: /^(retirement|super(annuation)?( guarantee)?)$/i,
  },
  { value: 'reimbursement', label: 'An expense paid back', pattern: /^reimbursements?$/i },
  { value: 'net', label: 'Net pay', pattern: /^net( pay)?$/i },
];
const SKIP_CHOICE = { value: 'skip', label: 'A subtotal or a note, leave it out' };

function askCategory(text: string, row: TextRow, context: ReadContext): string | undefined {
  return context.questionnaire.askQuestion({
    topic: 'pay-category',
    subject: text.toLowerCase(),
    text: `What is the category ${quoteText(text)} on a pay slip?`,
    rows: [row],
    choices: [...CATEGORY_CHOICES.map(({ value, label }) => ({ value, label })), SKIP_CHOICE],
  });
}

/** Maps each Category to Shiftlark's. Without a Label column, the file's own word is the label. */
export function mapPayCategories(table: TextTable, context: ReadContext): TextTable {
  if (!table.indexesByKey.has('category')) return table;
  const findCategory = memoize(
    (text: string) => CATEGORY_CHOICES.find(({ pattern }) => pattern.test(text))?.value,
  );

  const rows = table.rows.map((row) => {
    const { category: cell, label = cell } = row.cells;
    if (!cell?.text) return row;
    const category = findCategory(cell.text) ?? askCategory(cell.text, row, context);
    if (category === undefined || category === SKIP_CHOICE.value)
      return { ...row, isSkipped: true };
    return setCells(row, { category: { ...cell, text: category }, label });
  });
  return replaceRows(table, rows, ['label']);
}
