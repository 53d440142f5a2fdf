import type { PaySlipLine, PayTotals } from '@shiftlark/domain/schemas/paySlip';
import Big from 'big.js';

/** A weekly pay period ends on Sunday and is paid on Wednesday. */
export const PAY_DELAY_DAYS = 3;

const WEEKLY_TAX_FREE_AMOUNT = '350';
const TAX_RATE = '0.21';
const RETIREMENT_RATE = '0.12';

interface SamplePay {
  totals: PayTotals;
  lines: PaySlipLine[];
}

export function buildAmountLine(
  category: PaySlipLine['category'],
  label: string,
  amount: string,
): PaySlipLine {
  return { category, label, units: null, rate: null, amount, yearToDate: null };
}

export function buildHourlyLine(label: string, units: string, rate: string): PaySlipLine {
  return { ...buildAmountLine('earning', label, Big(units).times(rate).toFixed(2)), units, rate };
}

function sumAmounts(lines: PaySlipLine[]): string {
  return lines.reduce((total, line) => total.plus(line.amount), Big(0)).toFixed(2);
}

/** Derives a week's tax, super and totals from earnings and deductions. */
export function calculateSamplePay(inputLines: PaySlipLine[]): SamplePay {
  const earningLines = inputLines.filter((line) => line.category === 'earning');
  const deductionLines = inputLines.filter((line) => line.category === 'deduction');
  const gross = sumAmounts(earningLines);
  const deductions = sumAmounts(deductionLines);
  const taxableAmount = Big(gross).minus(WEEKLY_TAX_FREE_AMOUNT);
  const tax = taxableAmount.gt(0) ? taxableAmount.times(TAX_RATE).round().toFixed(2) : '0.00';
  const net = Big(gross).minus(tax).minus(deductions).toFixed(2);
  const retirement = Big(gross).times(RETIREMENT_RATE).toFixed(2);

  return {
    totals: { gross, tax, deductions, net, retirement },
    lines: [
      ...earningLines,
      buildAmountLine('tax', 'PAYG withholding', tax),
      ...deductionLines,
      ...inputLines.filter((line) => line.category === 'reimbursement'),
      buildAmountLine('retirement', 'Banksia Super Fund', retirement),
    ],
  };
}
