import { requireSuccess } from '../harness/apiClient';
import type { Scene, SceneContext } from '../harness/scenes';
import {
  advanceOneHour,
  defineScene,
  discardDownloads,
  disconnectPhone,
  EMPLOYEE,
  NEW_STARTER,
  restartApp,
  type Step,
} from '../harness/sceneSteps';
import { buildAmountLine, buildHourlyLine, calculateSamplePay } from '../seed/samplePay';

const LATEST_SLIP_NAME = /^1 – 7 March/;

const AMENDED_PAY = calculateSamplePay([
  buildHourlyLine('Ordinary hours', '30.25', '30.00'),
  buildHourlyLine('Public holiday worked, including the late night loading', '7.6', '39.3036'),
  buildAmountLine('earning', 'Overpayment recovered', '-120.00'),
  buildAmountLine('deduction', 'Union fees', '10.00'),
  buildAmountLine('deduction', 'Uniform', '35.50'),
  buildAmountLine('reimbursement', 'Parking', '45.00'),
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
const advanceTwoDays: Step = ({ setTime }) => setTime('2027-03-12T02:10:00Z');
const stallPayRequests: Step = ({ phone }) => phone.page.route('**/payslips', () => undefined);
const openPayTab: Step = ({ phone }) => phone.openTab('Pay');
const waitForSlips: Step = ({ phone }) => phone.getButton(LATEST_SLIP_NAME).waitFor();
const openLatestSlip: Step = ({ phone }) => phone.pressButton(LATEST_SLIP_NAME);
const openUnclockedSlip: Step = ({ phone }) => phone.pressButton(/^2 – 8 November/);
const openLeaveBalances: Step = ({ phone }) => phone.pressButton('Leave balances');
const openClockedHours: Step = ({ phone }) => phone.pressButton(/See this period’s timesheets/);
const scrollToEnd: Step = ({ phone }) => phone.getText(/ABN/).scrollIntoViewIfNeeded();
const scrollToTotalPaid: Step = ({ phone }) => phone.getText('Total paid').scrollIntoViewIfNeeded();

export const scenes: Scene[] = [
  defineScene('pay', EMPLOYEE, openPayTab),
  defineScene('pay-loading', EMPLOYEE, stallPayRequests, discardDownloads, openPayTab),
  defineScene('pay-empty', NEW_STARTER, openPayTab),
  defineScene('pay-not-downloaded', EMPLOYEE, disconnectPhone, discardDownloads, openPayTab),
  defineScene('pay-outdated', EMPLOYEE, amendLatestSlip, advanceTwoDays, restartApp, openPayTab),
  defineScene('pay-slip', EMPLOYEE, openPayTab, openLatestSlip),
  defineScene('pay-slip-year-to-date', EMPLOYEE, openPayTab, openLatestSlip, scrollToEnd),
  defineScene('pay-slip-amended', EMPLOYEE, amendLatestSlip, openPayTab, openLatestSlip),
  defineScene(
    'pay-slip-reimbursements',
    EMPLOYEE,
    amendLatestSlip,
    openPayTab,
    openLatestSlip,
    scrollToTotalPaid,
  ),
  defineScene(
    'pay-slip-offline',
    EMPLOYEE,
    openPayTab,
    waitForSlips,
    disconnectPhone,
    advanceOneHour,
    openLatestSlip,
  ),
  defineScene(
    'pay-slip-voided',
    EMPLOYEE,
    openPayTab,
    waitForSlips,
    voidLatestSlip,
    openLatestSlip,
  ),
  defineScene('clocked-hours', EMPLOYEE, openPayTab, openLatestSlip, openClockedHours),
  defineScene(
    'clocked-hours-empty',
    EMPLOYEE,
    publishUnclockedSlip,
    openPayTab,
    openUnclockedSlip,
    openClockedHours,
  ),
  defineScene(
    'clocked-hours-not-downloaded',
    EMPLOYEE,
    publishUnclockedSlip,
    openPayTab,
    ({ phone }) => phone.waitUntilIdle(),
    disconnectPhone,
    openUnclockedSlip,
    openClockedHours,
  ),
  defineScene('leave-balances', EMPLOYEE, openPayTab, openLeaveBalances),
  defineScene('leave-balances-empty', NEW_STARTER, openPayTab, openLeaveBalances),
  defineScene(
    'leave-balances-not-downloaded',
    EMPLOYEE,
    disconnectPhone,
    discardDownloads,
    openPayTab,
    openLeaveBalances,
  ),
];
