import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise';

import {
  advanceTime,
  getButton,
  pressButton,
  selectAccountMenuItem,
  setValue,
  submitSignIn,
  waitForCacheWrite,
} from '../support/actions';
import { renderSignedInApp, restartApp, signOut } from '../support/testPhone';

const FEED_URL = 'http://127.0.0.1/calendars/secret-token/roster.ics';
const MISSING_TOKEN_TITLE = 'Your link isn’t saved on this phone';

function setSubscription(server, subscription) {
  server.setHandler('GET /me/calendar-subscription', () => ({ subscription }));
}

function issueSubscription(server) {
  const subscription = { id: randomUUID(), createdAt: new Date().toISOString() };
  setSubscription(server, subscription);
  return { ...subscription, token: 'secret-token' };
}

async function openCalendarScreen() {
  await selectAccountMenuItem('Settings');
  await pressButton(/Calendar link/);
}

async function renderCalendarScreen() {
  const phone = await renderSignedInApp();
  setSubscription(phone.server, null);
  phone.server.setHandler('POST /me/calendar-subscription', () => issueSubscription(phone.server));
  await openCalendarScreen();
  return phone;
}

async function renderSubscribedScreen() {
  const phone = await renderCalendarScreen();
  await pressButton('Turn on calendar link');
  return phone;
}

describe('the calendar link', () => {
  it('opens as a webcal URL', async () => {
    const { services } = await renderSubscribedScreen();

    await pressButton('Add to calendar');

    expect(services.device.openedUrls).toEqual([
      'webcal://127.0.0.1/calendars/secret-token/roster.ics',
    ]);
  });

  it('suggests sharing when no app opens it', async () => {
    const { services } = await renderSubscribedScreen();
    services.device.canOpenUrl = false;

    await pressButton('Add to calendar');

    expect(screen.getByText(/Use Share link instead/)).toBeOnTheScreen();
  });

  it('stays off, with an error, when the phone is offline', async () => {
    const { services } = await renderCalendarScreen();
    await setValue(services.isOnline, false);

    await pressButton('Turn on calendar link');

    expect(screen.getByText(/^Can’t reach Shiftlark/)).toBeOnTheScreen();
    expect(getButton('Turn on calendar link')).toBeEnabled();
  });

  it('shows again after a restart', async () => {
    await restartApp(await renderSubscribedScreen());

    await openCalendarScreen();

    expect(screen.getByText(FEED_URL)).toBeOnTheScreen();
  });

  it('is not written to the query cache', async () => {
    const { services } = await renderSubscribedScreen();

    await waitForCacheWrite();

    expect(await services.storage.getItem('queryCache')).not.toContain('secret-token');
  });

  it('is hidden once another phone has replaced it', async () => {
    const phone = await renderSubscribedScreen();
    issueSubscription(phone.server);

    await restartApp(phone);
    await openCalendarScreen();

    expect(screen.getByText(MISSING_TOKEN_TITLE)).toBeOnTheScreen();
  });

  it('is not stored when its response arrives after sign-out', async () => {
    const phone = await renderCalendarScreen();
    phone.server.interceptOnce('POST /me/calendar-subscription', (passThrough) =>
      delay(1000).then(passThrough),
    );
    await pressButton('Turn on calendar link');

    await signOut(phone);
    await advanceTime(1000);

    expect(await phone.services.secureStorage.getItem('calendarSubscription')).toBeNull();
  });

  it('is removed from the phone at sign-out', async () => {
    const phone = await renderSubscribedScreen();

    await signOut(phone);
    await submitSignIn();
    await openCalendarScreen();

    expect(screen.getByText(MISSING_TOKEN_TITLE)).toBeOnTheScreen();
  });
});
