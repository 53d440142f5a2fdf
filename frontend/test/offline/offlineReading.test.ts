import { buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  selectAccountMenuItem,
  setValue,
} from '../support/actions';
import { buildDetailChange } from '../support/detailChanges';
import { addThreadRoutes, buildMessage } from '../support/messageRoutes';
import { tapNotification } from '../support/notifications';
import { buildLeaveBalance, buildPaySlip } from '../support/paySlips';
import { COLLEAGUE_PROFILE } from '../support/profiles';
import { buildShiftOn, setRoster } from '../support/shifts';
import {
  createSignedInPhone,
  POLL_INTERVAL_MS,
  renderApp,
  restartOffline,
} from '../support/testPhone';

async function renderAppWithPaySlips(paySlips, clockEvents = []) {
  const phone = await createSignedInPhone();
  phone.server.setItems('/payslips', paySlips);
  phone.serverClockEvents.push(...clockEvents);
  await renderApp(phone);
  return phone;
}

describe('offline, on a phone that has only shown Home', () => {
  async function renderOfflineApp() {
    const phone = await createSignedInPhone();
    const lastMessage = buildMessage();
    addThreadRoutes(phone.server, { employee: phone.profile, lastMessage, unreadCount: 1 });
    setRoster(phone.server, { shifts: [buildShiftOn('2027-03-16', '10:00', '16:00')] });
    phone.server.setItems('/detail-changes', [buildDetailChange()]);
    phone.server.setItems('/payslips', [buildPaySlip()]);
    phone.server.setItems('/leave-balances', [buildLeaveBalance('76.25')]);
    phone.serverClockEvents.push(
      ...buildWorkPeriod({ date: '2027-03-02', start: '05:00', end: '08:00' }),
    );
    await renderApp(phone);
    await restartOffline(phone);
  }

  it.each([
    ['Roster', 'Next week', '6 h rostered'],
    ['Timesheets', 'Previous week', '3.00 hours'],
    ['Pay', /15 – 28 February/, '56 × $30.00'],
    ['Pay', 'Leave balances', '76.25 hours'],
    ['Messages', /^Management/, 'See you at nine'],
  ])('%s > %s shows "%s"', async (tabName, buttonName, expectedText) => {
    await renderOfflineApp();
    await openTab(tabName);

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('My details shows a pending change, and when it was downloaded', async () => {
    await renderOfflineApp();

    await selectAccountMenuItem('My details');

    expect(screen.getByText('Change pending')).toBeOnTheScreen();
    expect(screen.getByText('Last updated: Today, 9:00 am')).toBeOnTheScreen();
  });
});

describe('a pay slip that was read from its notification', () => {
  async function readNotifiedSlip(phone, paySlips) {
    phone.server.setItems('/payslips', paySlips);
    await tapNotification(phone, { kind: 'pay_slip', paySlipId: paySlips[0].id });
    await restartOffline(phone);
    await openTab('Pay');
  }

  it('is the latest net pay offline', async () => {
    const olderSlip = buildPaySlip({
      periodStart: '2027-02-01',
      periodEnd: '2027-02-14',
      net: '1.00',
    });
    const phone = await renderAppWithPaySlips([olderSlip]);

    await readNotifiedSlip(phone, [buildPaySlip(), olderSlip]);

    expect(screen.getAllByText('$1,696.00')).toHaveLength(2);
  });

  it('has its amended amount in the list offline', async () => {
    const paySlip = buildPaySlip();
    const phone = await renderAppWithPaySlips([paySlip]);

    await readNotifiedSlip(phone, [{ ...paySlip, net: '1700.00' }]);

    expect(getButton(/15 – 28 February/)).toHaveTextContent(/\$1,700\.00/);
  });
});

describe('a thread that a manager’s list shows as "1 new"', () => {
  it('has the message offline', async () => {
    const phone = await createSignedInPhone({ role: 'manager' });
    await renderApp(phone);
    await openTab('Messages');
    const lastMessage = buildMessage({
      threadEmployeeId: COLLEAGUE_PROFILE.id,
      senderId: COLLEAGUE_PROFILE.id,
    });
    addThreadRoutes(phone.server, { employee: COLLEAGUE_PROFILE, lastMessage, unreadCount: 1 });
    await advanceTime(POLL_INTERVAL_MS);
    await setValue(phone.services.isOnline, false);

    await pressButton(/Tom Okafor/);

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
    expect(screen.getByText('See you at nine')).toBeOnTheScreen();
  });
});

describe('a day under the Clocked hours of an old pay period', () => {
  const DECEMBER_PERIOD = { periodStart: '2026-12-07', periodEnd: '2026-12-20' };

  it('opens offline', async () => {
    const clockEvents = buildWorkPeriod({ date: '2026-12-08', start: '05:00', end: '08:00' });
    const phone = await renderAppWithPaySlips([buildPaySlip(DECEMBER_PERIOD)], clockEvents);
    await openTab('Pay');
    await pressButton(/7 – 20 December/);
    await pressButton(/See this period’s timesheets/);
    await setValue(phone.services.isOnline, false);

    await pressButton(/5:00 am/);

    expect(getButton('Request a correction')).toBeOnTheScreen();
  });
});

describe('a pay period that overlaps the recent weeks', () => {
  it('counts hours offline that only the recent weeks have downloaded', async () => {
    const phone = await renderAppWithPaySlips([buildPaySlip({ periodStart: '2027-02-01' })]);
    await openTab('Pay');
    await pressButton(/1 – 28 February/);
    await pressButton('Back');
    phone.serverClockEvents.push(
      ...buildWorkPeriod({ date: '2027-02-16', start: '05:00', end: '08:00' }),
    );
    await advanceTime(POLL_INTERVAL_MS);
    await setValue(phone.services.isOnline, false);

    await pressButton(/1 – 28 February/);

    expect(screen.getByText('3.00 hours clocked')).toBeOnTheScreen();
  });
});

describe('a pay period of over a year', () => {
  async function renderLongPeriod() {
    const clockEvents = ['2025-08-05', '2027-02-16'].flatMap((date) =>
      buildWorkPeriod({ date, start: '05:00', end: '08:00' }),
    );
    const phone = await renderAppWithPaySlips(
      [buildPaySlip({ periodStart: '2025-07-01' })],
      clockEvents,
    );
    await openTab('Pay');
    await pressButton(/Paid 3 March/);
    return phone;
  }

  it('shows both years', async () => {
    await renderLongPeriod();

    expect(screen.getByText(/1 Jul 2025 – 28 Feb 2027/)).toBeOnTheScreen();
  });

  it('adds up clocked hours from ranges of at most 400 days', async () => {
    const { server } = await renderLongPeriod();

    expect(screen.getByText('6.00 hours clocked')).toBeOnTheScreen();
    expect(server.listRequests('GET /timesheet-records').slice(-2)).toMatchObject([
      { query: { from: '2025-07-01', to: '2026-08-04' } },
      { query: { from: '2026-08-05', to: '2027-02-28' } },
    ]);
  });
});
