import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function/memoize';
import { attempt } from 'es-toolkit/util/attempt';

import type { ReadContext } from '../../table/columns';
import { replaceRows, setCells, type TextTable } from '../../table/TextTable';
import { parseDate } from '../../values/dates';

export const PAY_MONTH_COLUMN = { header: 'Pay month', synonyms: ['Salary month'] } as const;

/** Reads `2027-03`, `3/2027` or `March 2027`. Returns null for any other `text`. */
function findFirstDate(text: string, context: ReadContext): string | null {
  const dateText = /^\d{4}/.test(text) ? `${text} 1` : `1 ${text}`;
  const [, date] = attempt(() => parseDate(dateText, { ...context, dateOrder: 'DMY' }));
  return date;
}

/** In a file without Period start and Period end, reads them from a Pay month. */
export function expandPayMonths(table: TextTable, context: ReadContext): TextTable {
  const { indexesByKey } = table;
  const periodKeys = ['periodStart', 'periodEnd'];
  if (!indexesByKey.has('payMonth') || periodKeys.some((key) => indexesByKey.has(key)))
    return table;

  const findDate = memoize((text: string) => findFirstDate(text, context));
  const rows = table.rows.map((row) => {
    const { header = '', text = '' } = row.cells.payMonth ?? {};
    const firstDate = findDate(text);
    if (!firstDate) {
      context.diagnostics.addError(
        row,
        'payMonth',
        'is not a month. Write it like 2027-03 or March 2027',
      );
      return { ...row, isSkipped: true };
    }
    const lastDate = `${firstDate.slice(0, -2)}${getDaysInMonth(parseISO(firstDate))}`;
    return setCells(row, {
      periodStart: { header, text: firstDate },
      periodEnd: { header, text: lastDate },
    });
  });
  return replaceRows(table, rows, periodKeys);
}
