import Big from 'big.js';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { PayRunDates, PaySlip, PayTotals } from './schemas/paySlip';

type PaySlipContent = PayRunDates & PayTotals & Pick<PaySlip, 'lines' | 'yearToDate'>;

function normalizeDecimal(decimal: string | null | undefined): string | null {
  return decimal ? Big(decimal).toFixed() : null;
}

function normalizeTotals(totals: Partial<PayTotals>): (string | null)[] {
  const { gross, tax, deductions, net, retirement } = totals;
  return [gross, tax, deductions, net, retirement].map(normalizeDecimal);
}

function normalizeContent(content: PaySlipContent): object {
  const serializedLines = content.lines.map(
    ({ category, label, units, rate, amount, yearToDate }) =>
      JSON.stringify([category, label, ...[units, rate, amount, yearToDate].map(normalizeDecimal)]),
  );
  return {
    dates: [content.periodStart, content.periodEnd, content.payDate],
    totals: normalizeTotals(content),
    yearToDate: normalizeTotals(content.yearToDate),
    lines: serializedLines.sort(),
  };
}

/** Ignores trailing zeros and line order, so that a different export format amends nothing. */
export function isSamePaySlipContent(left: PaySlipContent, right: PaySlipContent): boolean {
  return isEqual(normalizeContent(left), normalizeContent(right));
}
