import { isNegativeDecimal, negateDecimal } from '@shiftlark/domain/decimal';
import type { LeaveBalance } from '@shiftlark/domain/schemas/leaveBalance';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { Banner } from '../../components/layouts/Banner';
import { Caption } from '../../components/layouts/Caption';
import { Card } from '../../components/layouts/Card';
import { EmptyState } from '../../components/layouts/EmptyState';
import { IconCircle } from '../../components/layouts/IconCircle';
import { Row } from '../../components/layouts/Row';
import { Screen } from '../../components/layouts/Screen';
import { useIsLargeText } from '../../components/layouts/useIsLargeText';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../formatting/dates';
import { formatHours } from '../../formatting/decimals';
import { useLeaveBalances } from '../../hooks/useLeave';

function LeaveBalanceCard({ balance }: { balance: LeaveBalance }): ReactNode {
  const { type, hours, asOf } = balance;
  const isLargeText = useIsLargeText();
  return (
    <Card accessible>
      <Row gap={spacing.md}>
        <View style={{ flex: 1 }}>
          <Text variant="bodyMedium">{type}</Text>
          <Text variant="headlineSmall" maxFontSizeMultiplier={1.6}>
            {formatHours(hours)}
          </Text>
          <Caption>As of {formatDate(asOf, 'dayMonthYear')}</Caption>
        </View>
        {!isLargeText && <IconCircle icon="calendar-clock-outline" tone="leave" size={44} />}
      </Row>
      {isNegativeDecimal(hours) && (
        <Banner
          tone="warning"
          icon="information-outline"
          message={`You have taken ${formatHours(negateDecimal(hours))} in advance.`}
        />
      )}
    </Card>
  );
}

export function LeaveBalancesScreen(): ReactNode {
  const query = useLeaveBalances();
  return (
    <Screen query={query}>
      {query.data?.map((balance) => (
        <LeaveBalanceCard key={balance.type} balance={balance} />
      ))}
      {query.data?.length === 0 && (
        <EmptyState
          icon="beach"
          tone="leave"
          title="No leave balances yet"
          message="Your hours for each type of leave appear here when your employer sends them."
        />
      )}
    </Screen>
  );
}
