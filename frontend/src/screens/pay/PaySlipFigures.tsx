import { isSameDecimal, negateDecimal } from '@shiftlark/domain/decimal';
import type { PaySlipLine } from '@shiftlark/domain/schemas/paySlip';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { AmountRow } from '../../components/lists/AmountRow';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { formatDecimal, type MoneyFormatter } from '../../formatting/decimals';
import {
  calculateTotalPaid,
  type PaySlipSection,
  type PaySlipSections,
} from '../../formatting/paySlips';
import { useMoneyFormatter } from '../../hooks/usePaySlips';

type LabelledAmount = Pick<PaySlipLine, 'label' | 'amount'>;

interface ItemizedAmount extends LabelledAmount {
  lines?: LabelledAmount[];
}

/** Formats as "56 × $30.00", or as whichever of the two was published. */
function describeUnitsAndRate(
  { units, rate }: PaySlipLine,
  formatMoney: MoneyFormatter,
): string | undefined {
  if (units && rate) return `${formatDecimal(units)} × ${formatMoney(rate)}`;
  if (units) return `Units: ${formatDecimal(units)}`;
  return rate ? `Rate: ${formatMoney(rate)}` : undefined;
}

/** Formats the `lines` of a total. A single line that equals the total does not repeat its amount. */
function describeLines(
  { amount, lines = [] }: ItemizedAmount,
  formatMoney: MoneyFormatter,
): string | undefined {
  if (lines.length === 0) return undefined;
  return lines
    .map((line) =>
      lines.length === 1 && isSameDecimal(line.amount, amount)
        ? line.label
        : `${line.label}: ${formatMoney(line.amount)}`,
    )
    .join('\n');
}

/** Without a year-to-date total, each line that has such a figure is a row of its own. */
function listYearToDateRows(section: PaySlipSection): ItemizedAmount[] {
  const lines = section.lines.flatMap(({ label, yearToDate }) =>
    yearToDate ? { label, amount: yearToDate } : [],
  );
  return section.yearToDate ? [{ label: section.label, amount: section.yearToDate, lines }] : lines;
}

function renderLines(lines: PaySlipLine[], formatMoney: MoneyFormatter): ReactNode[] {
  return lines.map((line, index) => (
    <AmountRow
      key={index}
      label={line.label}
      detail={describeUnitsAndRate(line, formatMoney)}
      amount={formatMoney(line.amount)}
    />
  ));
}

export function Earnings({ lines }: { lines: PaySlipLine[] }): ReactNode {
  const formatMoney = useMoneyFormatter();
  if (lines.length === 0) return null;
  return <RowGroup title="Earnings">{renderLines(lines, formatMoney)}</RowGroup>;
}

export function PaySummary({ sections }: { sections: PaySlipSections }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { gross, tax, deductions, net } = sections;
  return (
    <RowGroup title="Summary">
      <AmountRow label={gross.label} amount={formatMoney(gross.amount)} />
      {[tax, deductions].map((section) => (
        <AmountRow
          key={section.label}
          label={section.label}
          detail={describeLines(section, formatMoney)}
          amount={formatMoney(negateDecimal(section.amount))}
        />
      ))}
      <AmountRow isTotal label={net.label} amount={formatMoney(net.amount)} />
    </RowGroup>
  );
}

export function Reimbursements({ sections }: { sections: PaySlipSections }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { label, lines } = sections.reimbursements;
  if (lines.length === 0) return null;
  const totalPaid = calculateTotalPaid(sections);
  return (
    <RowGroup title={`${label}, paid on top`}>
      {renderLines(lines, formatMoney)}
      <AmountRow
        isTotal
        label={totalPaid.label}
        detail="Including net pay"
        amount={formatMoney(totalPaid.amount)}
      />
    </RowGroup>
  );
}

export function Retirement({ section }: { section: PaySlipSection }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const details = ['Paid on top of your wages', describeLines(section, formatMoney)];
  return (
    <RowGroup>
      <DetailRow
        icon="piggy-bank-outline"
        title={<Text variant="bodyMedium">{section.label}</Text>}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={<Text variant="bodyMedium">{formatMoney(section.amount)}</Text>}
      />
    </RowGroup>
  );
}

export function YearToDate({ sections }: { sections: PaySlipSections }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const rows = Object.values(sections).flatMap(listYearToDateRows);
  if (rows.length === 0) return null;
  return (
    <RowGroup title="Year to date">
      {rows.map((row, index) => (
        <AmountRow
          key={index}
          label={row.label}
          detail={describeLines(row, formatMoney)}
          amount={formatMoney(row.amount)}
        />
      ))}
    </RowGroup>
  );
}
