import type { StackScreenDefinition } from './routes';

export type PayParamList = {
  PaySlip: { paySlipId: string };
};

export const PAY_SCREENS: StackScreenDefinition[] = [];
