import { buildClockEvent, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import {
  advanceTime,
  getButton,
  pressButton,
  selectAccountMenuItem,
  setValue,
} from '../support/actions';
import {
  createSignedInPhone,
  LOCATION_TIMEOUT_MS,
  POLL_INTERVAL_MS,
  renderApp,
  renderSignedInApp,
} from '../support/testPhone';

describe('Home after its first request for clock events fails', () => {
  async function renderUncheckedHome() {
    const phone = await createSignedInPhone();
    phone.server.setHandler('GET /clock-events/latest', () =>
      buildErrorResponse(503, 'unavailable'),
    );
    await renderApp(phone);
    return phone;
  }

  it('shows "Checking…" instead of "Off"', async () => {
    await renderUncheckedHome();

    expect(screen.getByText('Checking…')).toBeOnTheScreen();
    expect(screen.queryByText('Off')).not.toBeOnTheScreen();
  });

  it('retries until it has the clock state', async () => {
    const { server } = await renderUncheckedHome();
    server.setItems('/clock-events/latest', [buildClockEvent({ at: toTestInstant('08:00') })]);

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('On shift')).toBeOnTheScreen();
  });

  it('allows clocking on', async () => {
    const { serverClockEvents } = await renderUncheckedHome();

    await pressButton('Clock on');

    expect(serverClockEvents).toMatchObject([{ kind: 'shift_on' }]);
  });
});

describe('the end of employment', () => {
  it('shows on Home after the last day', async () => {
    await renderSignedInApp({ employmentEndDate: '2027-03-07' });

    expect(screen.getByText('Your employment ended on 7 March 2027')).toBeOnTheScreen();
  });

  it('does not show on the last day', async () => {
    await renderSignedInApp({ employmentEndDate: '2027-03-08' });

    expect(screen.queryByText(/employment ended/)).not.toBeOnTheScreen();
  });
});

describe('while a clock event awaits its position', () => {
  async function clockOnWithoutFix() {
    const phone = await renderSignedInApp();
    await setValue(phone.services.location.hasSignal, false);
    await pressButton('Clock on');
    return phone;
  }

  it('Sync now reports success only after the event is sent', async () => {
    const { serverClockEvents } = await clockOnWithoutFix();
    await selectAccountMenuItem('Settings');

    await pressButton('Sync now');
    expect(screen.queryByText('Everything is up to date.')).not.toBeOnTheScreen();
    await advanceTime(LOCATION_TIMEOUT_MS);

    expect(serverClockEvents).toHaveLength(1);
    expect(screen.getByText('Everything is up to date.')).toBeOnTheScreen();
  });

  it('Sign out sends the event with its position first', async () => {
    const { serverClockEvents, services } = await clockOnWithoutFix();

    await selectAccountMenuItem('Sign out');
    await setValue(services.location.hasSignal, true);

    expect(serverClockEvents).toMatchObject([{ kind: 'shift_on', lat: -33.8587 }]);
    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  it('a later clock off suppresses the "Clocked on" toast', async () => {
    await clockOnWithoutFix();
    await advanceTime(LOCATION_TIMEOUT_MS / 2);
    await pressButton('Clock off');

    await advanceTime(LOCATION_TIMEOUT_MS / 2);

    expect(screen.queryByText(/^Clocked on\./)).not.toBeOnTheScreen();
  });
});

describe('Sign out while offline', () => {
  it('warns that nobody can clock on', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);

    await selectAccountMenuItem('Sign out');

    expect(
      screen.getByText(/nobody can clock on this phone until there is signal/),
    ).toBeOnTheScreen();
  });
});
