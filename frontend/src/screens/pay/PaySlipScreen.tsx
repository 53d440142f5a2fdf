import type { PaySlip } from '@shiftlark/domain/schemas/paySlip';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/forms/ActionButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { MessageManagementButton } from '../../components/forms/MessageManagementButton';
import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { EmptyState } from '../../components/layouts/EmptyState';
import { Screen } from '../../components/layouts/Screen';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatDecimalHours } from '../../formatting/durations';
import { buildPaySlipSections, formatPayPeriod, formatTaxNumber } from '../../formatting/paySlips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaySlip, useSendPaySlip } from '../../hooks/usePaySlips';
import { useProfile } from '../../hooks/useProfile';
import { usePayPeriodTimesheets } from '../../hooks/useTimesheets';
import type { StackScreenProps } from '../../navigation/routes';
import { NetPayCard } from './NetPayCard';
import { Earnings, PaySummary, Reimbursements, Retirement, YearToDate } from './PaySlipFigures';

const SEND_BUTTONS = [
  { method: 'email', mode: 'contained', icon: 'email-outline', label: 'E-mail' },
  { method: 'share', mode: 'outlined', icon: 'share-variant-outline', label: 'Share' },
] as const;

function describeWorkedMinutes(workedMinutes: number): string {
  return workedMinutes === 0 ? 'No hours clocked' : `${formatDecimalHours(workedMinutes)} clocked`;
}

/** Does not compare clocked hours with paid units, which include leave and allowances. */
function ClockedHours({ paySlip }: { paySlip: PaySlip }): ReactNode {
  const navigation = useAppNavigation();
  const period = { from: paySlip.periodStart, to: paySlip.periodEnd };
  const { query, workedMinutes } = usePayPeriodTimesheets(period);
  return (
    <RowGroup>
      <DetailRow
        icon="clipboard-text-clock-outline"
        title={query.data === undefined ? 'Clocked hours' : describeWorkedMinutes(workedMinutes)}
        subtitle="See this period’s timesheets"
        onPress={() => navigation.navigate('ClockedHours', period)}
      />
    </RowGroup>
  );
}

function SendButtons({ paySlip }: { paySlip: PaySlip }): ReactNode {
  const { mutate, isPending, variables: lastMethod } = useSendPaySlip(paySlip);
  return (
    <FieldRow>
      {SEND_BUTTONS.map(({ method, ...buttonProps }) => (
        <ActionButton
          key={method}
          {...buttonProps}
          isLoading={isPending && method === lastMethod}
          isDisabled={isPending && method !== lastMethod}
          onPress={() => mutate(method)}
        />
      ))}
    </FieldRow>
  );
}

function PaySlipContent({ paySlip }: { paySlip: PaySlip }): ReactNode {
  const { business } = useProfile();
  const { today, formatDateTime } = useBusinessTime();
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
      <Reimbursements sections={sections} />
      <Retirement section={sections.retirement} />
      <SendButtons paySlip={paySlip} />
      <YearToDate sections={sections} />
      <MessageManagementButton
        draft={`About my pay slip for ${formatPayPeriod(paySlip, today)}: `}
      />
      <Caption isCentered>{taxNumber ? `${business.name} · ${taxNumber}` : business.name}</Caption>
    </>
  );
}

export function PaySlipScreen({ route }: StackScreenProps<'PaySlip'>): ReactNode {
  const { query, paySlip } = usePaySlip(route.params.paySlipId);
  return (
    <Screen query={query}>
      {paySlip && <PaySlipContent paySlip={paySlip} />}
      {paySlip === null && (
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
