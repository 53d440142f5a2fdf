import { addCalendarDays, getWeekRange } from '@shiftlark/domain/businessDate';
import {
  type PaySlip,
  paySlipSchema,
  type PublishedPaySlip,
} from '@shiftlark/domain/schemas/paySlip';
import { randomInt } from 'es-toolkit/math';

import { requireSuccess } from '../harness/apiClient';
import {
  buildAmountLine,
  buildHourlyLine,
  calculateSamplePay,
  PAY_DELAY_DAYS,
} from '../seed/samplePay';
import { type DesktopSystem, getToday } from './desktopSystem';

async function republishLatestPaySlip(
  { connector, session, profile }: DesktopSystem,
  buildChanges: (paySlip: PaySlip) => Partial<PublishedPaySlip>,
): Promise<void> {
  const { items } = await session.api.getPage('/payslips', paySlipSchema);
  const [paySlip] = items;
  if (!paySlip) throw new Error('Publish a pay run first');

  const { payRunExternalId, periodStart, periodEnd, payDate } = paySlip;
  const paySlips = [
    { ...paySlip, employeeExternalId: profile.externalId, ...buildChanges(paySlip) },
  ];
  const path = `/connector/pay-runs/${encodeURIComponent(payRunExternalId)}`;
  await requireSuccess(connector.put(path, { periodStart, periodEnd, payDate, paySlips }));
}

export async function publishPayRun(desktopSystem: DesktopSystem): Promise<string> {
  const { connector, profile } = desktopSystem;
  const week = getWeekRange(getToday(desktopSystem), profile.business.weekStartsOn);
  const hours = String(randomInt(20, 39));
  const { totals, lines } = calculateSamplePay([buildHourlyLine('Ordinary hours', hours, '30.00')]);
  await requireSuccess(
    connector.put(`/connector/pay-runs/panel-${Date.now()}`, {
      periodStart: week.from,
      periodEnd: week.to,
      payDate: addCalendarDays(week.to, PAY_DELAY_DAYS),
      paySlips: [{ employeeExternalId: profile.externalId, ...totals, lines }],
    }),
  );
  return `Published a pay slip for ${hours} hours this week.`;
}

export async function amendLatestPaySlip(desktopSystem: DesktopSystem): Promise<string> {
  await republishLatestPaySlip(desktopSystem, (paySlip) => {
    const allowance = buildAmountLine('earning', 'Meal allowance', '16.50');
    const { totals, lines } = calculateSamplePay([...paySlip.lines, allowance]);
    // The stored year-to-date totals exclude the allowance.
    return { ...totals, lines, yearToDate: {} };
  });
  return 'Added a meal allowance to the latest pay slip.';
}

export async function voidLatestPaySlip(desktopSystem: DesktopSystem): Promise<string> {
  await republishLatestPaySlip(desktopSystem, () => ({ voided: true }));
  return 'Voided the latest pay slip.';
}

export async function publishLeaveBalance(desktopSystem: DesktopSystem): Promise<string> {
  const { connector, profile } = desktopSystem;
  const hours = `${randomInt(10, 120)}.5`;
  const leaveBalances = [
    {
      employeeExternalId: profile.externalId,
      type: 'Annual leave',
      hours,
      asOf: getToday(desktopSystem),
    },
  ];
  await requireSuccess(connector.put('/connector/leave-balances', { leaveBalances }));
  return `${profile.firstName} now has ${hours} hours of annual leave.`;
}
