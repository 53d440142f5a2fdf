import { sumDecimals } from '@shiftlark/domain/decimal';
import type { Business } from '@shiftlark/domain/schemas/business';
import type { PaySlip, PaySlipLine, PayTotals } from '@shiftlark/domain/schemas/paySlip';

import { formatDate, formatDateRange } from './dates';

type CountryCode = Business['countryCode'];

const RETIREMENT_LABELS: Partial<Record<CountryCode, string>> = { AU: 'Super', NZ: 'KiwiSaver' };

/** One published total, and the lines that itemize it. They need not add up to it. */
export interface PaySlipSection {
  label: string;
  amount: string;
  yearToDate: string | null;
  lines: PaySlipLine[];
}

export type PaySlipSections = Record<keyof PayTotals | 'reimbursements', PaySlipSection>;

export function buildPaySlipSections(paySlip: PaySlip, countryCode: CountryCode): PaySlipSections {
  const buildSection = (
    label: string,
    totalName: keyof PayTotals,
    category?: PaySlipLine['category'],
  ): PaySlipSection => ({
    label,
    amount: paySlip[totalName],
    yearToDate: paySlip.yearToDate[totalName] ?? null,
    lines: paySlip.lines.filter((line) => line.category === category),
  });
  const retirementLabel = RETIREMENT_LABELS[countryCode] ?? 'Pension';
  const { reimbursements = [] } = paySlip;
  return {
    gross: buildSection('Gross pay', 'gross', 'earning'),
    tax: buildSection('Tax', 'tax', 'tax'),
    deductions: buildSection('Deductions', 'deductions', 'deduction'),
    net: buildSection('Net pay', 'net'),
    retirement: buildSection(retirementLabel, 'retirement', 'retirement'),
    reimbursements: {
      label: 'Reimbursements',
      amount: sumDecimals(reimbursements.map((line) => line.amount)),
      yearToDate: null,
      lines: reimbursements,
    },
  };
}

export function calculateTotalPaid({
  net,
  reimbursements,
}: PaySlipSections): Pick<PaySlipLine, 'label' | 'amount'> {
  return { label: 'Total paid', amount: sumDecimals([net.amount, reimbursements.amount]) };
}

/** Formats as "15 – 28 February". */
export function formatPayPeriod({ periodStart, periodEnd }: PaySlip, today: string): string {
  return formatDateRange({ from: periodStart, to: periodEnd }, today);
}

/** Formats as "15 February 2027 to 28 February 2027", for text that leaves the app. */
export function formatFullPayPeriod({ periodStart, periodEnd }: PaySlip): string {
  return `${formatDate(periodStart, 'dayMonthYear')} to ${formatDate(periodEnd, 'dayMonthYear')}`;
}

/** Formats as "paid 3 March", or as "due 3 March" before that date. */
export function formatPayDate({ payDate }: PaySlip, today: string): string {
  const date = formatDateRange({ from: payDate, to: payDate }, today);
  return `${payDate > today ? 'due' : 'paid'} ${date}`;
}

/** Formats as "ABN 12 345 678 901". Returns null for a business without a tax number. */
export function formatTaxNumber({ taxNumber, countryCode }: Business): string | null {
  if (!taxNumber) return null;
  return `${countryCode === 'AU' ? 'ABN' : 'Tax number'} ${taxNumber}`;
}
