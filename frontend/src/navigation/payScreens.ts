import type { DateRange } from '@shiftlark/domain/businessDate';

import { ClockedHoursScreen } from '../screens/pay/ClockedHoursScreen';
import { LeaveBalancesScreen } from '../screens/pay/LeaveBalancesScreen';
import { PaySlipScreen } from '../screens/pay/PaySlipScreen';
import type { StackScreenDefinition } from './routes';

export type PayParamList = {
  PaySlip: { paySlipId: string };
  ClockedHours: DateRange;
  LeaveBalances: undefined;
};

export const PAY_SCREENS: StackScreenDefinition[] = [
  { name: 'PaySlip', title: 'Pay slip', component: PaySlipScreen },
  { name: 'ClockedHours', title: 'Clocked hours', component: ClockedHoursScreen },
  { name: 'LeaveBalances', title: 'Leave balances', component: LeaveBalancesScreen },
];
