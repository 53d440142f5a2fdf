import type { PaySlip } from '@shiftlark/domain/schemas/paySlip';
import { upperFirst } from 'es-toolkit/string';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { StatusChip } from '../../components/layouts/StatusChip';
import { useIsLargeText } from '../../components/layouts/useIsLargeText';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useBusinessTime } from '../../contexts/BusinessTimeContext';
import { formatPayDate, formatPayPeriod } from '../../formatting/paySlips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoneyFormatter } from '../../hooks/usePaySlips';

export function PaySlipCard({ paySlip }: { paySlip: PaySlip }): ReactNode {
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

const styles = StyleSheet.create({
  besideTitle: { alignItems: 'flex-end' },
  belowTitle: { alignItems: 'flex-start' },
});
