import type { PaySlip } from '@shiftlark/domain/schemas/paySlip';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { EmptyState } from '../../components/layouts/EmptyState';
import { OutdatedDataBanner } from '../../components/layouts/OutdatedDataBanner';
import { SectionTitle } from '../../components/layouts/SectionTitle';
import { StatusChip } from '../../components/layouts/StatusChip';
import { useIsLargeText } from '../../components/layouts/useIsLargeText';
import { DetailRow } from '../../components/lists/DetailRow';
import { ListScreen } from '../../components/lists/ListScreen';
import { RowGroup } from '../../components/lists/RowGroup';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatPayDate, formatPayPeriod } from '../../formatting/paySlips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoneyFormatter, usePaySlips } from '../../hooks/usePaySlips';
import { NetPayCard } from './NetPayCard';

function PaySlipCard({ paySlip }: { paySlip: PaySlip }): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useBusinessTime();
  const formatMoney = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  return (
    <RowGroup>
      <DetailRow
        icon="file-document-outline"
        title={formatPayPeriod(paySlip, today)}
        subtitle={upperFirst(formatPayDate(paySlip, today))}
        trailing={
          <View style={isLargeText ? styles.belowTitle : styles.besideTitle}>
            <Text variant="titleSmall">{formatMoney(paySlip.net)}</Text>
            {paySlip.amendedAt !== null && <StatusChip tone="warning" label="Amended" />}
          </View>
        }
        onPress={() => navigation.navigate('PaySlip', { paySlipId: paySlip.id })}
      />
    </RowGroup>
  );
}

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

const styles = StyleSheet.create({
  besideTitle: { alignItems: 'flex-end' },
  belowTitle: { alignItems: 'flex-start' },
});
