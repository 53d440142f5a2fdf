import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeResponse } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  flushPendingWork,
  getButton,
  pressButton,
  selectAccountMenuItem,
  setTime,
  setValue,
  submitSignIn,
} from '../support/actions';
import { buildShiftOn } from '../support/shifts';
import {
  dropNextResponse,
  POLL_INTERVAL_MS,
  renderSignedInApp,
  restartApp,
} from '../support/testPhone';
import { renderTuesdayAt, TUESDAY } from '../support/timesheetPhone';

const FIRST_RETRY_DELAY_MS = 2000;

function listServerKinds(phone) {
  return phone.serverClockEvents.map((event) => event.kind);
}

describe('saving a clock event', () => {
  it('records one event for a double tap', async () => {
    const phone = await renderSignedInApp();
    const clockOnButton = getButton('Clock on');

    fireEvent.press(clockOnButton);
    fireEvent.press(clockOnButton);
    await flushPendingWork();

    expect(listServerKinds(phone)).toEqual(['shift_on']);
  });

  it('shows the new state, and sends nothing, while it waits for GPS', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.location.hasSignal, false);

    await pressButton('Clock on');
    // Reconnecting starts a sync.
    await setValue(phone.services.isOnline, false);
    await setValue(phone.services.isOnline, true);

    expect(screen.getByText('On shift')).toBeOnTheScreen();
    expect(phone.serverClockEvents).toEqual([]);
  });

  it('saves a second event while the first waits for GPS', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.location.hasSignal, false);
    await pressButton('Clock on');
    await pressButton('Start break');

    await setValue(phone.services.location.hasSignal, true);

    expect(phone.serverClockEvents).toMatchObject([
      { kind: 'shift_on', syncState: 'synced', lat: -33.8587 },
      { kind: 'break_on', syncState: 'synced', lat: -33.8587 },
    ]);
  });

  it('syncs with no position after a kill during the fix', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.location.hasSignal, false);
    await pressButton('Clock on');

    await restartApp(phone);

    expect(phone.serverClockEvents).toMatchObject([{ kind: 'shift_on', lat: null, lng: null }]);
  });

  it('ends a break at the time and position of a clock off', async () => {
    const phone = await renderSignedInApp();
    await pressButton('Clock on');
    await pressButton('Start break');

    await pressButton('Clock off');

    const [breakOff, shiftOff] = phone.serverClockEvents.slice(2);
    expect(breakOff).toMatchObject({ kind: 'break_off', at: shiftOff.at, lat: -33.8587 });
    expect(shiftOff).toMatchObject({ kind: 'shift_off', syncState: 'synced', lat: -33.8587 });
  });

  it('sends a crash report when the SQLite write fails', async () => {
    const { services, sqlConnection } = await renderSignedInApp();
    await sqlConnection.execute('pragma query_only = true');

    await pressButton('Clock on');

    expect(services.crashReporter.errors).toHaveLength(1);
  });

  it('shows an error toast when the SQLite write fails', async () => {
    const phone = await renderSignedInApp();
    await phone.sqlConnection.execute('pragma query_only = true');

    await pressButton('Clock on');

    expect(screen.getByText(/That press was not saved/)).toBeOnTheScreen();
    expect(screen.getByText('Off')).toBeOnTheScreen();
  });
});

describe('a clock on', () => {
  it('is sent with the date of a shift that starts at midnight', async () => {
    const shifts = [buildShiftOn('2027-03-10', '00:00', '08:00')];
    const { serverClockEvents } = await renderTuesdayAt('23:57', { shifts });

    await pressButton('Clock on');

    expect(serverClockEvents).toMatchObject([{ date: '2027-03-10' }]);
  });

  it('is flagged when the clock was set back offline and is right again at the sync', async () => {
    const phone = await renderTuesdayAt('09:30');
    await setValue(phone.services.isOnline, false);
    await setTime('09:00', TUESDAY);
    await restartApp(phone);

    await pressButton('Clock on');
    await setTime('09:35', TUESDAY);
    await setValue(phone.services.isOnline, true);

    expect(phone.serverClockEvents).toMatchObject([{ hasClockSkew: true }]);
  });
});

describe('syncing the queue', () => {
  it('keeps a full day across an offline restart and sends it once', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isOnline, false);
    for (const name of ['Clock on', 'Start break', 'End break', 'Clock off'])
      await pressButton(name);

    await restartApp(phone);
    await setValue(phone.services.isOnline, true);

    expect(listServerKinds(phone)).toEqual(['shift_on', 'break_on', 'break_off', 'shift_off']);
  });

  it('stores one event when the response is lost after the server committed', async () => {
    const phone = await renderSignedInApp();
    dropNextResponse(phone.server, 'POST /clock-events');
    await pressButton('Clock on');

    await advanceTime(FIRST_RETRY_DELAY_MS);

    expect(listServerKinds(phone)).toEqual(['shift_on']);
    expect(screen.queryByText(/unsynced/)).not.toBeOnTheScreen();
  });

  it('keeps the state when signal is lost just after a sync', async () => {
    const phone = await renderSignedInApp();
    phone.server.interceptOnce('POST /clock-events', (passThrough) => {
      phone.services.isOnline.set(false);
      return passThrough();
    });
    await pressButton('Clock on');

    await restartApp(phone);

    expect(screen.getByText('On shift')).toBeOnTheScreen();
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  it.each([
    ["a captive portal's 200", '<html>Accept our terms</html>'],
    ["a proxy's 401", new FakeResponse(401, '<html>Log in</html>')],
    ['a 429', buildErrorResponse(429, 'throttled')],
    ['a 503', buildErrorResponse(503, 'database_unavailable')],
  ])('retries after %s', async (_title, response) => {
    const phone = await renderSignedInApp();
    phone.server.interceptOnce('POST /clock-events', () => response);
    await pressButton('Clock on');

    await advanceTime(FIRST_RETRY_DELAY_MS);

    expect(listServerKinds(phone)).toEqual(['shift_on']);
  });

  it('starts no second sync while one is in flight', async () => {
    const phone = await renderSignedInApp();
    phone.server.interceptOnce('POST /clock-events', () => new Promise(() => {}));
    await pressButton('Clock on');

    await pressButton('Start break');

    expect(phone.server.listRequests('POST /clock-events')).toHaveLength(1);
  });

  it('aborts a request after 15 s and retries', async () => {
    const phone = await renderSignedInApp();
    phone.server.interceptOnce('POST /clock-events', () => new Promise(() => {}));
    await pressButton('Clock on');

    await advanceTime(15_000 + FIRST_RETRY_DELAY_MS);

    expect(listServerKinds(phone)).toEqual(['shift_on']);
  });

  it('backs off while the server keeps failing', async () => {
    const phone = await renderSignedInApp();
    phone.server.setHandler('POST /clock-events', () =>
      buildErrorResponse(503, 'database_unavailable'),
    );
    await pressButton('Clock on');

    await advanceTime(30_000);

    // The retry delays are 1–2, 2–4, 4–8, 8–16 and 16–32 s.
    expect(phone.server.listRequests('POST /clock-events')).toHaveLength(5);
  });

  it('sends at once on returning to the foreground', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isForeground, false);
    phone.server.interceptOnce('POST /clock-events', () =>
      buildErrorResponse(503, 'database_unavailable'),
    );
    await pressButton('Clock on');

    await setValue(phone.services.isForeground, true);

    expect(listServerKinds(phone)).toEqual(['shift_on']);
  });

  it('keeps the queue through a 401 and sends it after the next sign-in', async () => {
    const phone = await renderSignedInApp();
    phone.server.profilesByToken.clear();
    await pressButton('Clock on');

    await submitSignIn();

    expect(listServerKinds(phone)).toEqual(['shift_on']);
  });
});

describe('a shared phone', () => {
  async function signOutWithQueuedEvent() {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isOnline, false);
    await pressButton('Clock on');
    await selectAccountMenuItem('Sign out');
    await pressButton('Sign out anyway');
    await setValue(phone.services.isOnline, true);
    return phone;
  }

  it("shows the next employee nothing of the first one's clock events", async () => {
    await signOutWithQueuedEvent();

    await submitSignIn({ username: '1002' });

    expect(screen.getByText('Off')).toBeOnTheScreen();
    expect(screen.queryByText(/unsynced|Clocked on|Priya/)).not.toBeOnTheScreen();
  });

  it("does not send the first employee's clock events as the next one's", async () => {
    const phone = await signOutWithQueuedEvent();

    await submitSignIn({ username: '1002' });
    await advanceTime(POLL_INTERVAL_MS);

    expect(phone.serverClockEvents).toEqual([]);
  });

  it('sends queued events when their employee signs in again', async () => {
    const phone = await signOutWithQueuedEvent();

    await submitSignIn({ username: '1001' });

    expect(phone.serverClockEvents).toMatchObject([{ employeeId: phone.profile.id }]);
  });
});

describe('a version 1 API', () => {
  it('receives a clock event although it has no GET /me/updates', async () => {
    const phone = await renderSignedInApp();
    phone.server.setHandler('GET /me/updates', () => buildErrorResponse(404, 'not_found'));
    await restartApp(phone);

    await pressButton('Clock on');

    expect(listServerKinds(phone)).toEqual(['shift_on']);
  });
});
