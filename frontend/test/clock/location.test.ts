import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, setTime, setValue } from '../support/actions';
import { LOCATION_TIMEOUT_MS, renderSignedInApp } from '../support/testPhone';

function buildLastKnownFix(ageMinutes) {
  return {
    lat: -33.9,
    lng: 151.1,
    accuracyM: 40,
    isLocationMocked: false,
    timestamp: Date.now() - ageMinutes * 60_000,
  };
}

describe('the position of a clock event', () => {
  it('is explained before the first system prompt, with the event already saved', async () => {
    const { services } = await renderSignedInApp();
    await setValue(services.location.permission, 'undetermined');

    await pressButton('Clock on');

    expect(screen.getByText('Your time is saved')).toBeOnTheScreen();
    expect(services.location.permission.get()).toBe('undetermined');
  });

  it('is recorded once the first prompt is allowed', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.location.permission, 'undetermined');
    await pressButton('Clock on');

    await pressButton('Continue');

    expect(phone.serverClockEvents).toMatchObject([
      { lat: -33.8587, lng: 151.2086, accuracyM: 12 },
    ]);
  });

  it('is null when the fix arrives hours after the event', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.location.permission, 'undetermined');
    await pressButton('Clock on');
    await setTime('12:00');

    await pressButton('Continue');
    await advanceTime(LOCATION_TIMEOUT_MS);

    expect(phone.serverClockEvents).toMatchObject([{ lat: null }]);
  });

  it('is the last known one, sent at once, when the phone is locked before a fix', async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.location.hasSignal, false);
    phone.services.location.lastKnownFix = buildLastKnownFix(1);
    await pressButton('Clock on');

    await setValue(phone.services.isForeground, false);

    expect(phone.serverClockEvents).toMatchObject([{ lat: -33.9 }]);
  });

  it.each([
    [4, -33.9],
    [6, null],
  ])(
    'after 10 s, with a last known position %i minutes old, has lat %s',
    async (ageMinutes, expectedLat) => {
      const phone = await renderSignedInApp();
      await setValue(phone.services.location.hasSignal, false);
      phone.services.location.lastKnownFix = buildLastKnownFix(ageMinutes);
      await pressButton('Clock on');

      await advanceTime(LOCATION_TIMEOUT_MS);

      expect(phone.serverClockEvents).toMatchObject([{ lat: expectedLat }]);
    },
  );

  it("is null when the fix fails the API's schema", async () => {
    const phone = await renderSignedInApp();
    await setValue(phone.services.location.position, { lat: 0, lng: 0, accuracyM: -1 });
    await pressButton('Clock on');

    await advanceTime(LOCATION_TIMEOUT_MS);

    expect(phone.serverClockEvents).toMatchObject([{ lat: null, lng: null }]);
  });

  it.each(['denied', 'approximate'])(
    "has a warning that opens the phone's settings when permission is %s",
    async (permission) => {
      const { services } = await renderSignedInApp();
      await setValue(services.location.permission, permission);
      await pressButton('Clock on');

      await pressButton('Settings');

      expect(services.device.openSettingsCount).toBe(1);
    },
  );
});
