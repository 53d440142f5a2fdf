import { LeaveBalancesScreen } from '../screens/pay/LeaveBalancesScreen';
import { PaySlipScreen } from '../screens/pay/PaySlipScreen';
import type { StackScreenDefinition } from './routes';

export type PayParamList = {
  PaySlip: { paySlipId: string };
  LeaveBalances: undefined;
};

export const PAY_SCREENS: StackScreenDefinition[] = [
  { name: 'PaySlip', title: 'Pay slip', component: PaySlipScreen },
  { name: 'LeaveBalances', title: 'Leave balances', component: LeaveBalancesScreen },
];
