import { buildWorkPeriod, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import { getButton, pressButton, setTime, setValue } from '../support/actions';
import { buildLeaveBlock, buildShift, setRoster } from '../support/shifts';
import { createSignedInPhone, renderApp, renderSignedInApp } from '../support/testPhone';

const BUTTON_NAMES = ['Clock on', 'Start break', 'End break', 'Clock off'];

describe('the clock card', () => {
  it.each([
    [[], ['Clock on']],
    [['Clock on'], ['Start break', 'Clock off']],
    [
      ['Clock on', 'Start break'],
      ['End break', 'Clock off'],
    ],
  ])('after %j enables %j', async (pressedNames, expectedNames) => {
    await renderSignedInApp();

    for (const name of pressedNames) await pressButton(name);

    const enabledNames = BUTTON_NAMES.filter(
      (name) => !getButton(name).props.accessibilityState.disabled,
    );
    expect(enabledNames).toEqual(expectedNames);
  });

  it('plays a haptic when a clock event is saved', async () => {
    const { services } = await renderSignedInApp();

    await pressButton('Clock on');

    expect(services.device.hapticCount).toBe(1);
  });

  it('counts the time worked', async () => {
    await renderSignedInApp();
    await pressButton('Clock on');

    await setTime('13:12');

    expect(screen.getByText('4 h 12 min')).toBeOnTheScreen();
  });

  it('shows the worked time after an offline clock off', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);
    await pressButton('Clock on');
    await setTime('17:00');

    await pressButton('Clock off');

    expect(
      screen.getByText('Clocked off. 7 h 30 min worked, 30 min default break.'),
    ).toBeOnTheScreen();
  });

  it('closes a work period that another phone opened', async () => {
    const phone = await createSignedInPhone();
    phone.serverClockEvents.push(...buildWorkPeriod({ date: '2027-03-07', start: '23:00' }));
    await renderApp(phone);

    await pressButton('Clock off');

    expect(phone.serverClockEvents[1]).toMatchObject({ kind: 'shift_off', syncState: 'synced' });
  });

  it('sets shiftId to the rostered shift', async () => {
    const phone = await createSignedInPhone();
    const shift = buildShift({ start: toTestInstant('10:00') });
    phone.server.setItems('/shifts', [shift]);
    await renderApp(phone);

    await pressButton('Clock on');

    expect(phone.serverClockEvents).toMatchObject([{ shiftId: shift.id }]);
  });
});

describe('Home', () => {
  it('shows the next shift in the business zone, with a zone notice', async () => {
    const phone = await createSignedInPhone();
    phone.services.device.timezone = 'Australia/Perth';
    phone.server.setItems('/shifts', [buildShift()]);

    await renderApp(phone);

    expect(screen.getByText('9:00 am – 5:00 pm')).toBeOnTheScreen();
    expect(screen.getByText('Times are in Sydney time')).toBeOnTheScreen();
  });

  it("follows the phone's 24-hour setting", async () => {
    const phone = await createSignedInPhone();
    phone.services.device.is24HourClock = true;
    phone.server.setItems('/shifts', [buildShift()]);

    await renderApp(phone);

    expect(screen.getByText('09:00 – 17:00')).toBeOnTheScreen();
  });

  it("uses the phone's zone when the system does not know the business's", async () => {
    await renderSignedInApp({ business: { timezone: 'Unknown/Zone' } });

    expect(screen.getByText('Times are in this phone’s time zone')).toBeOnTheScreen();
  });

  it("compares the week's hours with the roster", async () => {
    const phone = await createSignedInPhone();
    phone.server.setItems('/shifts', [buildShift()]);
    phone.serverClockEvents.push(...buildWorkPeriod({ start: '07:30' }));

    await renderApp(phone);

    expect(screen.getByText('1 h 30 min of 8 h rostered')).toBeOnTheScreen();
  });

  it("shows a notice when the week's hours include a day in review", async () => {
    const phone = await createSignedInPhone();
    phone.serverClockEvents.push(
      ...buildWorkPeriod({ start: '04:00', end: '08:00', hasClockSkew: true }),
    );

    await renderApp(phone);

    expect(
      screen.getByText('Includes 1 day in review, so the total may change.'),
    ).toBeOnTheScreen();
  });

  it('warns about events that are unsynced for over 7 days', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);
    await pressButton('Clock on');

    await setTime('10:05', '2027-03-15');

    expect(screen.getByText('1 clock time not sent for over 7 days')).toBeOnTheScreen();
  });

  it('warns when the connector was last seen over 24 hours ago', async () => {
    await renderSignedInApp({
      business: { connectorLastSeen: toTestInstant('08:59', '2027-03-07') },
    });

    expect(screen.getByText('Rosters and pay may be outdated')).toBeOnTheScreen();
  });

  it('shows no connector warning on a phone that is offline', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.isOnline, false);

    await setTime('09:00', '2027-03-11');

    expect(screen.queryByText('Rosters and pay may be outdated')).not.toBeOnTheScreen();
  });

  it('explains a rejected event', async () => {
    const phone = await renderSignedInApp();
    phone.serverClockEvents.push(...buildWorkPeriod({ start: '08:00' }));

    await pressButton('Clock on');

    expect(screen.getByText(/did not fit with your other clock times/)).toBeOnTheScreen();
  });

  it("warns when the phone's clock is behind the last clock event", async () => {
    await renderSignedInApp();
    await pressButton('Clock on');
    await setTime('08:00');

    await pressButton('Clock off');

    expect(
      screen.getByText(
        'That press may not count: it is earlier than your last one. Turn on automatic time on this phone.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Home, on a shift to 5 pm with time off from 1 pm', () => {
  async function renderWithTimeOff(kind) {
    const phone = await createSignedInPhone();
    const block = buildLeaveBlock('2027-03-08', { kind, startTime: '13:00', endTime: '17:00' });
    setRoster(phone.server, { shifts: [buildShift()], leaveBlocks: [block] });
    phone.serverClockEvents.push(...buildWorkPeriod({ start: '08:30' }));
    await renderApp(phone);
  }

  it('ends the shift when leave starts', async () => {
    await renderWithTimeOff('leave');

    expect(screen.getByText('since 8:30 am · rostered to 1:00 pm')).toBeOnTheScreen();
  });

  it("excludes leave from the week's rostered hours", async () => {
    await renderWithTimeOff('leave');

    expect(screen.getByText('30 min of 4 h rostered')).toBeOnTheScreen();
  });

  it("includes an unavailable time in the week's rostered hours", async () => {
    await renderWithTimeOff('unavailable');

    expect(screen.getByText('30 min of 8 h rostered')).toBeOnTheScreen();
  });
});
