import type { PaySlip } from '@shiftlark/domain/schemas/paySlip';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/layouts/EmptyState';
import { OutdatedDataBanner } from '../../components/layouts/OutdatedDataBanner';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListScreen } from '../../components/lists/ListScreen';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaySlips } from '../../hooks/usePaySlips';
import { NetPayCard } from './NetPayCard';
import { PaySlipCard } from './PaySlipCard';

function PayHeader({ latestPaySlip }: { latestPaySlip: PaySlip | undefined }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <>
      <OutdatedDataBanner />
      {latestPaySlip && <NetPayCard label="Latest net pay" paySlip={latestPaySlip} />}
      <RowGroup>
        <DetailRow
          icon="beach"
          title="Leave balances"
          onPress={() => navigation.navigate('LeaveBalances')}
        />
      </RowGroup>
      {latestPaySlip && <SectionTitle>Pay slips</SectionTitle>}
    </>
  );
}

export function PayScreen(): ReactNode {
  const query = usePaySlips();
  return (
    <ListScreen
      query={query}
      items={query.data}
      getKey={(paySlip) => paySlip.id}
      renderItem={(paySlip) => <PaySlipCard paySlip={paySlip} />}
      header={<PayHeader latestPaySlip={query.data?.[0]} />}
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title="No pay slips yet"
          message="Each pay slip appears here when your employer finishes the payroll."
        />
      }
    />
  );
}
