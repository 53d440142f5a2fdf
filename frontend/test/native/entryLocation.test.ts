import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTime, pressButton } from '../support/actions';
import { launchSignedInApp } from '../support/productionPhone';

const isAndroid = Platform.OS === 'android';
const STALE_POSITION = { latitude: -33.1, accuracy: 5, ageMs: 240_000 };
const COARSE_POSITION = { latitude: -33.2, accuracy: 1400 };

/** Emits `positions` one second apart. */
async function clockOnWithPositions(positions) {
  const phone = await launchSignedInApp();
  await pressButton('Clock on');
  for (const position of positions) {
    phone.location.emitPosition(position);
    await advanceTime(1000);
  }
  return phone;
}

describe('the position of a clock event', () => {
  it('is the first fresh and accurate fix, sent without waiting for the timeout', async () => {
    const phone = await clockOnWithPositions([
      STALE_POSITION,
      COARSE_POSITION,
      { latitude: -33.3, accuracy: 5 },
    ]);

    expect(phone.serverClockEvents).toMatchObject([{ lat: -33.3, accuracyM: 5 }]);
  });

  it('is the best fix after 10 s when none is both fresh and accurate', async () => {
    const phone = await clockOnWithPositions([
      STALE_POSITION,
      { latitude: -33.3, accuracy: 120 },
      COARSE_POSITION,
    ]);

    await advanceTime(7000);

    expect(phone.serverClockEvents).toMatchObject([{ lat: -33.3, accuracyM: 120 }]);
  });
});

describe('a press with the Location switch off', () => {
  async function clockOnWithSwitchOff() {
    const phone = await launchSignedInApp();
    phone.location.isSwitchOn = false;
    await pressButton('Clock on');
    return phone;
  }

  it('shows the cause at once', async () => {
    await clockOnWithSwitchOff();

    expect(screen.getByText('Clocked on. Location is off on this phone.')).toBeOnTheScreen();
  });

  it("offers Android's Location page, or the app's settings on iOS", async () => {
    const { linking } = await clockOnWithSwitchOff();

    await pressButton('Settings');

    expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
    expect(linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  });
});
