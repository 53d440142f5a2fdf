import type { PayTotals } from '@shiftlark/domain/schemas/paySlip';
import Big from 'big.js';

import type { PayLineValues } from './paySlipColumns';

const MIN_DECIMAL_PLACES = 2;

/** Pads to cents and never rounds. */
function formatAmount(amount: Big): string {
  const isWholeCents = amount.round(MIN_DECIMAL_PLACES).eq(amount);
  return amount.toFixed(isWholeCents ? MIN_DECIMAL_PLACES : undefined);
}

/** Sums one employee's `lines`. The net row must equal the returned `net`. */
export function calculateTotals(lines: Partial<PayLineValues>[]): PayTotals {
  const sumCategory = (category: PayLineValues['category']): Big =>
    lines
      .filter((line) => line.category === category)
      .reduce((sum, { amount = 0 }) => sum.plus(amount), Big(0));

  const gross = sumCategory('earning');
  const tax = sumCategory('tax');
  const deductions = sumCategory('deduction');
  return {
    gross: formatAmount(gross),
    tax: formatAmount(tax),
    deductions: formatAmount(deductions),
    retirement: formatAmount(sumCategory('retirement')),
    net: formatAmount(gross.minus(tax).minus(deductions)),
  };
}
