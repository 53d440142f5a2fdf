import type { PaySlip } from '@shiftlark/domain/schemas/paySlip';
import type { ReactNode } from 'react';

import { SummaryCard } from '../../components/layouts/SummaryCard';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatPayDate, formatPayPeriod } from '../../formatting/paySlips';
import { useMoneyFormatter } from '../../hooks/usePaySlips';

export function NetPayCard({ label, paySlip }: { label: string; paySlip: PaySlip }): ReactNode {
  const { today } = useBusinessTime();
  const formatMoney = useMoneyFormatter();
  const accountSuffix = paySlip.bankLast4 ? ` to\u00A0••••\u00A0${paySlip.bankLast4}` : '';
  return (
    <SummaryCard
      label={label}
      value={formatMoney(paySlip.net)}
      caption={`${formatPayPeriod(paySlip, today)} · ${formatPayDate(paySlip, today)}${accountSuffix}`}
    />
  );
}
