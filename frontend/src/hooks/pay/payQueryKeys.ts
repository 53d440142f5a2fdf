export const payQueryKeys = {
  paySlips: ['paySlips'],
  paySlip: (paySlipId: string) => ['paySlip', paySlipId] as const,
  leaveBalances: ['leaveBalances'],
} as const;
