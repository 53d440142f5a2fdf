import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import { advanceTime, openTab, pressButton, waitForCacheWrite } from '../support/actions';
import { buildPaySlip } from '../support/paySlips';
import { buildShiftOn, setRoster } from '../support/shifts';
import {
  dropNextResponse,
  POLL_INTERVAL_MS,
  renderSignedInApp,
  restartApp,
} from '../support/testPhone';

const SHIFT_TIMES = '10:00 am – 4:00 pm';

/** An app that has stored the revision of every download. */
async function renderSyncedApp() {
  const phone = await renderSignedInApp();
  await advanceTime(POLL_INTERVAL_MS);
  await waitForCacheWrite();
  return phone;
}

function publishShift(server) {
  setRoster(server, { shifts: [buildShiftOn('2027-03-09', '10:00', '16:00')] });
}

describe('a cold start', () => {
  it('downloads only what a clock event changes', async () => {
    const phone = await renderSyncedApp();
    const httpAdapter = jest.spyOn(phone.services, 'httpAdapter');

    await restartApp(phone);
    await pressButton('Clock on');
    await advanceTime(60_000);

    const routes = httpAdapter.mock.calls.map(([{ method, url }]) => `${method} ${url}`);
    expect(routes.filter((route) => route !== 'get /me/updates').sort()).toEqual([
      'get /clock-events/latest',
      'get /me',
      'get /timesheet-records',
      'post /clock-events',
      'put /me/push-token',
    ]);
  });

  it('shows a shift that was published while the app was closed', async () => {
    const phone = await renderSyncedApp();
    publishShift(phone.server);

    await restartApp(phone);

    expect(screen.getByText(SHIFT_TIMES)).toBeOnTheScreen();
  });

  it('repeats a download that the previous run did not finish', async () => {
    const phone = await renderSyncedApp();
    publishShift(phone.server);
    phone.server.interceptOnce('GET /shifts', () => new Promise(() => undefined));
    await advanceTime(POLL_INTERVAL_MS + 2000);

    await restartApp(phone);

    expect(screen.getByText(SHIFT_TIMES)).toBeOnTheScreen();
  });
});

describe('a change that sends no notification', () => {
  it('shows after one poll', async () => {
    const { server } = await renderSyncedApp();
    publishShift(server);

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText(SHIFT_TIMES)).toBeOnTheScreen();
  });

  it('shows on opening its screen, without waiting for a poll', async () => {
    const { server } = await renderSyncedApp();
    server.setItems('/payslips', [buildPaySlip()]);

    await openTab('Pay');

    expect(screen.getByText('Latest net pay')).toBeOnTheScreen();
  });

  it('shows after a second poll when its download fails', async () => {
    const { server } = await renderSyncedApp();
    publishShift(server);
    dropNextResponse(server, 'GET /shifts');

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(screen.getByText(SHIFT_TIMES)).toBeOnTheScreen();
  });

  it('shows when it was made during a slow download', async () => {
    const { server } = await renderSyncedApp();
    setRoster(server, { shifts: [buildShiftOn('2027-03-12')] });
    server.interceptOnce('GET /shifts', async (passThrough) => {
      const response = passThrough();
      publishShift(server);
      await delay(POLL_INTERVAL_MS + 1000);
      return response;
    });

    await advanceTime(3 * POLL_INTERVAL_MS);

    expect(screen.getByText(SHIFT_TIMES)).toBeOnTheScreen();
  });
});
