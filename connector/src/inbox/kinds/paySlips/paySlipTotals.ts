import type { PayTotals } from '@shiftlark/domain/schemas/paySlip';
import Big from 'big.js';

import type { PayLineValues } from './paySlipColumns';

const MIN_DECIMAL_PLACES = 2;

/** Pads to cents and never rounds. */
function formatAmount(amount: Big): string {
  const isWholeCents = amount.round(MIN_DECIMAL_PLACES).eq(amount);
  return amount.toFixed(isWholeCents ? MIN_DECIMAL_PLACES : undefined);
}

export function sumAmounts(
  lines: Partial<PayLineValues>[],
  category: PayLineValues['category'],
): Big {
  return lines
    .filter((line) => line.category === category)
    .reduce((sum, { amount = 0 }) => sum.plus(amount), Big(0));
}

/** Sums one employee's `lines`. Reimbursements are in none of the totals. */
export function calculateTotals(lines: Partial<PayLineValues>[]): PayTotals {
  const gross = sumAmounts(lines, 'earning');
  const tax = sumAmounts(lines, 'tax');
  const deductions = sumAmounts(lines, 'deduction');
  return {
    gross: formatAmount(gross),
    tax: formatAmount(tax),
    deductions: formatAmount(deductions),
    retirement: formatAmount(sumAmounts(lines, 'retirement')),
    net: formatAmount(gross.minus(tax).minus(deductions)),
  };
}
