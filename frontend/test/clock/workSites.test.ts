import { buildClockEvent } from '@shiftlark/domain/testing/clockEventBuilders';
import {
  buildCoordinates,
  SECOND_WORK_SITE,
  TEST_WORK_SITE,
} from '@shiftlark/domain/testing/workSites';
import { screen } from '@testing-library/react-native';

import { advanceTime, openTab, pressButton, setTime, setValue } from '../support/actions';
import { buildShift } from '../support/shifts';
import {
  createSignedInPhone,
  LOCATION_TIMEOUT_MS,
  renderApp,
  restartOffline,
} from '../support/testPhone';

async function renderRosteredApp(serverEvents = []) {
  const phone = await createSignedInPhone();
  phone.server.setItems('/shifts', [buildShift({ location: 'harbour st' })]);
  phone.server.setItems('/work-sites', [TEST_WORK_SITE]);
  phone.serverClockEvents.push(...serverEvents);
  await renderApp(phone);
  return phone;
}

describe('the distance from the work site', () => {
  it.each([
    [40, 12, '40 m from Harbour St'],
    [400, 2000, 'About 400 m from Harbour St'],
    [2400, 12, 'Off site, 2.4 km from Harbour St'],
  ])(
    'of a clock event at %i m with accuracyM %i is "%s"',
    async (distanceM, accuracyM, expectedText) => {
      const { services } = await renderRosteredApp();
      await setValue(services.location.position, { ...buildCoordinates(distanceM), accuracyM });

      await pressButton('Clock on');
      await advanceTime(LOCATION_TIMEOUT_MS);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('is in the confirmation toast of a clock event', async () => {
    await renderRosteredApp();

    await pressButton('Clock on');

    expect(screen.getByText('Clocked on. At Harbour St.')).toBeOnTheScreen();
  });

  it('is shown for a clock event after an offline restart', async () => {
    const phone = await renderRosteredApp();
    await restartOffline(phone);

    await pressButton('Clock on');

    expect(screen.getByText('At Harbour St')).toBeOnTheScreen();
  });

  it("uses the site on the server's copy of an event, not the current one", async () => {
    await renderRosteredApp([buildClockEvent({ workSite: SECOND_WORK_SITE })]);

    expect(screen.getByText('Off site, 2.0 km from Market Lane')).toBeOnTheScreen();
  });
});

describe('the timesheet map', () => {
  it('draws the work site of two clock events once', async () => {
    await renderRosteredApp();
    await pressButton('Clock on');
    await setTime('17:10');
    await pressButton('Clock off');

    await openTab('Timesheets');
    await pressButton(/9:00 am – 5:10 pm/);

    expect(screen.getAllByTestId(/^work-site-/)).toHaveLength(1);
  });
});
