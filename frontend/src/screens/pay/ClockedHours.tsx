import type { PaySlip } from '@shiftlark/domain/schemas/paySlip';
import type { ReactNode } from 'react';

import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { formatDecimalHours } from '../../formatting/durations';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePayPeriodTimesheets } from '../../hooks/useTimesheets';

function describeWorkedMinutes(workedMinutes: number): string {
  return workedMinutes === 0 ? 'No hours clocked' : `${formatDecimalHours(workedMinutes)} clocked`;
}

/** States the hours without comparing them: leave and allowances also make paid units differ. */
export function ClockedHours({ paySlip }: { paySlip: PaySlip }): ReactNode {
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
