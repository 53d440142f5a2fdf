import { requireSuccess } from '../harness/apiClient';
import type { Scene, SceneContext } from '../harness/scenes';
import { buildAmountLine, buildHourlyLine, calculateSamplePay } from '../seed/samplePay';

type Step = (context: SceneContext) => Promise<unknown>;

const LATEST_SLIP_NAME = /^1 – 7 March/;

const AMENDED_PAY = calculateSamplePay([
  buildHourlyLine('Ordinary hours', '30.25', '30.00'),
  buildHourlyLine('Public holiday worked, including the late night loading', '7.6', '39.3036'),
  buildAmountLine('earning', 'Overpayment recovered', '-120.00'),
  buildAmountLine('deduction', 'Union fees', '10.00'),
  buildAmountLine('deduction', 'Uniform', '35.50'),
]);

function republishLatestSlip({ connector }: SceneContext, changes: object): Promise<unknown> {
  const { totals, lines } = AMENDED_PAY;
  return requireSuccess(
    connector.put('/connector/pay-runs/week-2027-03-07', {
      periodStart: '2027-03-01',
      periodEnd: '2027-03-07',
      payDate: '2027-03-10',
      paySlips: [{ employeeExternalId: '1001', ...totals, lines, ...changes }],
    }),
  );
}

/** Its period is earlier than every seeded clock event. */
const publishUnclockedSlip: Step = ({ connector }) =>
  requireSuccess(
    connector.put('/connector/pay-runs/week-2026-11-08', {
      periodStart: '2026-11-02',
      periodEnd: '2026-11-08',
      payDate: '2026-11-11',
      paySlips: [{ employeeExternalId: '1001', ...AMENDED_PAY.totals, lines: AMENDED_PAY.lines }],
    }),
  );

const amendLatestSlip: Step = (context) => republishLatestSlip(context, {});
const voidLatestSlip: Step = (context) => republishLatestSlip(context, { voided: true });
const restartApp: Step = ({ phone }) => phone.launchApp();
const disconnectPhone: Step = ({ phone }) => phone.setOnline(false);
const advanceTwoDays: Step = ({ setTime }) => setTime('2027-03-12T02:10:00Z');
const stallPayRequests: Step = ({ phone }) => phone.page.route('**/payslips', () => undefined);
const openPayTab: Step = ({ phone }) => phone.openTab('Pay');
const waitForSlips: Step = ({ phone }) => phone.getButton(LATEST_SLIP_NAME).waitFor();
const openLatestSlip: Step = ({ phone }) => phone.pressButton(LATEST_SLIP_NAME);
const openUnclockedSlip: Step = ({ phone }) => phone.pressButton(/^2 – 8 November/);
const openLeaveBalances: Step = ({ phone }) => phone.pressButton('Leave balances');
const openClockedHours: Step = ({ phone }) => phone.pressButton(/See this period’s timesheets/);
const scrollToEnd: Step = ({ phone }) => phone.getText(/ABN/).scrollIntoViewIfNeeded();

function defineScene(name: string, steps: Step[], username = '1001'): Scene {
  return {
    name,
    username,
    prepare: async (context) => {
      for (const runStep of steps) await runStep(context);
    },
  };
}

export const scenes: Scene[] = [
  defineScene('pay', [openPayTab]),
  defineScene('pay-loading', [stallPayRequests, openPayTab]),
  defineScene('pay-empty', [openPayTab], '1012'),
  defineScene('pay-not-downloaded', [disconnectPhone, openPayTab]),
  defineScene('pay-outdated', [amendLatestSlip, advanceTwoDays, restartApp, openPayTab]),
  defineScene('pay-slip', [openPayTab, openLatestSlip]),
  defineScene('pay-slip-year-to-date', [openPayTab, openLatestSlip, scrollToEnd]),
  defineScene('pay-slip-amended', [amendLatestSlip, openPayTab, openLatestSlip]),
  defineScene('pay-slip-offline', [openPayTab, waitForSlips, disconnectPhone, openLatestSlip]),
  defineScene('pay-slip-voided', [openPayTab, waitForSlips, voidLatestSlip, openLatestSlip]),
  defineScene('clocked-hours', [openPayTab, openLatestSlip, openClockedHours]),
  defineScene('clocked-hours-empty', [
    publishUnclockedSlip,
    openPayTab,
    openUnclockedSlip,
    openClockedHours,
  ]),
  defineScene('clocked-hours-not-downloaded', [
    openPayTab,
    waitForSlips,
    disconnectPhone,
    openLatestSlip,
    openClockedHours,
  ]),
  defineScene('leave-balances', [openPayTab, openLeaveBalances]),
  defineScene('leave-balances-empty', [openPayTab, openLeaveBalances], '1012'),
  defineScene('leave-balances-not-downloaded', [disconnectPhone, openPayTab, openLeaveBalances]),
];
