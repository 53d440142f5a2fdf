import type { PaySlip } from '@shiftlark/domain/schemas/paySlip';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { MessageManagementButton } from '../../components/forms/MessageManagementButton';
import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { EmptyState } from '../../components/layouts/EmptyState';
import { QueryStatus } from '../../components/layouts/QueryStatus';
import { Screen } from '../../components/layouts/Screen';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { buildPaySlipSections, formatPayPeriod, formatTaxNumber } from '../../formatting/paySlips';
import { useEmailPaySlip, usePaySlip } from '../../hooks/usePaySlips';
import { useProfile } from '../../hooks/useProfile';
import type { StackScreenProps } from '../../navigation/routes';
import { ClockedHours } from './ClockedHours';
import { NetPayCard } from './NetPayCard';
import { Earnings, PaySummary, Retirement, YearToDate } from './PaySlipFigures';

function PaySlipContent({ paySlip }: { paySlip: PaySlip }): ReactNode {
  const { business } = useProfile();
  const { today, formatDateTime } = useBusinessTime();
  const emailMutation = useEmailPaySlip(paySlip);
  const sections = buildPaySlipSections(paySlip, business.countryCode);
  const taxNumber = formatTaxNumber(business);

  return (
    <>
      <NetPayCard label="Net pay" paySlip={paySlip} />
      {paySlip.amendedAt !== null && (
        <Banner
          tone="warning"
          icon="file-edit-outline"
          title="Amended by your employer"
          message={formatDateTime(paySlip.amendedAt)}
        />
      )}
      <Earnings lines={sections.gross.lines} />
      <ClockedHours paySlip={paySlip} />
      <PaySummary sections={sections} />
      <Retirement section={sections.retirement} />
      <ActionButton
        icon="email-outline"
        label="E-mail"
        isLoading={emailMutation.isPending}
        onPress={emailMutation.mutate}
      />
      <YearToDate sections={sections} />
      <MessageManagementButton
        draft={`About my pay slip for ${formatPayPeriod(paySlip, today)}: `}
      />
      <Caption isCentered>{taxNumber ? `${business.name} · ${taxNumber}` : business.name}</Caption>
    </>
  );
}

export function PaySlipScreen({ route }: StackScreenProps<'PaySlip'>): ReactNode {
  const query = usePaySlip(route.params.paySlipId);
  return (
    <Screen>
      <QueryStatus query={query} />
      {query.data && <PaySlipContent paySlip={query.data} />}
      {query.data === null && (
        <EmptyState
          icon="file-cancel-outline"
          tone="neutral"
          title="Pay slip no longer available"
          message="Your employer has withdrawn it. If they issue a new one, it appears on the Pay tab."
          action={<MessageManagementButton draft="About my withdrawn pay slip: " />}
        />
      )}
    </Screen>
  );
}
