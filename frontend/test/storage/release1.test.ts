import { readFileSync } from 'node:fs';

import { buildClockEvent, toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { screen } from '@testing-library/react-native';

import { addAccountRoutes } from '../../../dev/fakes/inMemoryAccountRoutes';
import { buildPage } from '../../../dev/fakes/InMemoryServer';
import asyncStorageValues from '../../../dev/fixtures/release-1/phone/asyncStorage.json';
import secureStorageValues from '../../../dev/fixtures/release-1/phone/secureStorage.json';
import {
  openManagerTool,
  openTab,
  pressButton,
  pressElement,
  selectAccountMenuItem,
  setValue,
  submitSignIn,
} from '../support/actions';
import { addCorrectionRoutes } from '../support/correctionRoutes';
import { addMessageRoutes } from '../support/messageRoutes';
import { COLLEAGUE_PROFILE } from '../support/profiles';
import { createSignedInPhone, createTestPhone, renderApp, signOut } from '../support/testPhone';

const SQLITE_DUMP_PATH = require.resolve('../../../dev/fixtures/release-1/phone/sqlite.sql');
/** This employee signed out with an unsent `shift_on`, before the current one signed in. */
const COLLEAGUE_ID = '011fea7d-5399-40f3-a8d6-53ccd3296a14';
const SYNCED_SHIFT_ON = buildClockEvent({
  id: 'be6212bb-d9de-4543-9ebc-7af872251379',
  at: '2027-03-07T22:00:01.005Z',
});
const SYNCED_SHIFT_OFF = buildClockEvent({
  id: 'a23f4654-19d2-4da6-abea-8dd8e5f48ce5',
  kind: 'shift_off',
  at: '2027-03-08T06:00:01.005Z',
  shiftOnEventId: SYNCED_SHIFT_ON.id,
});

/** Starts the app offline on release 1's storage, an hour after the last clock event in it. */
async function renderUpgradedApp() {
  jest.setSystemTime(new Date(toTestInstant('15:00', '2027-03-10')));
  const phone = { ...(await createTestPhone()), serverCorrections: [], serverMessages: [] };
  const { server, services } = phone;
  server.profilesByToken.set(secureStorageValues.token, phone.profile);
  phone.serverClockEvents.push(SYNCED_SHIFT_ON, SYNCED_SHIFT_OFF);
  addCorrectionRoutes(server, phone.serverCorrections);
  addMessageRoutes(server, phone.serverMessages);

  await phone.sqlConnection.execute(readFileSync(SQLITE_DUMP_PATH, 'utf8'));
  for (const [key, value] of Object.entries(asyncStorageValues))
    await services.storage.setItem(key, value);
  for (const [key, value] of Object.entries(secureStorageValues))
    await services.secureStorage.setItem(key, value);
  services.isOnline.set(false);
  await renderApp(phone);
  return phone;
}

async function deleteMessage(index) {
  await pressElement(screen.getAllByRole('button', { name: 'Delete' })[index]);
  await pressButton('Delete message');
}

async function renderOwnThread() {
  await renderUpgradedApp();
  await openTab('Messages');
  await pressButton('View');
}

describe('a phone upgraded from release 1, while offline', () => {
  it('is signed in and on shift', async () => {
    await renderUpgradedApp();

    expect(screen.getByText('On shift')).toBeOnTheScreen();
  });

  it('opens every tab without a render error from the query cache', async () => {
    await renderUpgradedApp();

    for (const name of ['Roster', 'Timesheets', 'Pay', 'Messages']) await openTab(name);

    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
  });

  it('shows the rejected message as undelivered', async () => {
    await renderOwnThread();

    expect(screen.getByText('Is the roster out?')).toBeOnTheScreen();
    expect(screen.getByText('Couldn’t be delivered')).toBeOnTheScreen();
  });

  it('warns on deleting the message that was in flight', async () => {
    await renderOwnThread();

    await deleteMessage(1);

    expect(screen.getByText(/may already have been delivered/)).toBeOnTheScreen();
  });

  it('keeps the message draft', async () => {
    await renderOwnThread();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('About Thursday');
  });

  it('keeps the reminder settings', async () => {
    await renderUpgradedApp();

    await selectAccountMenuItem('Settings');
    await pressButton(/Reminders/);

    expect(screen.getByText(/2 h before it starts/)).toBeOnTheScreen();
  });
});

describe('a phone upgraded from release 1, once online', () => {
  async function renderOnlineApp() {
    const phone = await renderUpgradedApp();
    await setValue(phone.services.isOnline, true);
    return phone;
  }

  it('sends the unsent clock events once, with the same device id', async () => {
    const { server } = await renderOnlineApp();

    expect(server.listRequests('POST /clock-events').map(({ body }) => body)).toMatchObject([
      {
        deviceId: '4b5f1efc-7d8c-4d1b-bf24-c1a675ffb9fd',
        events: [
          { kind: 'shift_on', at: '2027-03-08T22:00:01.005Z', lat: -33.8587, lng: 151.2086 },
          { kind: 'break_on', at: '2027-03-09T01:00:01.005Z', capturedOffline: true },
          { kind: 'break_off', at: '2027-03-09T01:45:01.005Z' },
          { kind: 'shift_off', at: '2027-03-09T06:00:01.005Z' },
          { kind: 'shift_on', at: '2027-03-10T03:00:01.005Z' },
        ],
      },
    ]);
  });

  it('sends a colleague’s clock event after the colleague signs in', async () => {
    const phone = await renderOnlineApp();
    addAccountRoutes(phone.server, [{ ...COLLEAGUE_PROFILE, id: COLLEAGUE_ID }]);
    await signOut(phone);

    await submitSignIn({ username: '1002' });

    expect(phone.serverClockEvents.at(-1)).toMatchObject({
      employeeId: COLLEAGUE_ID,
      at: '2027-03-07T22:00:00.030Z',
      syncState: 'synced',
    });
  });

  it('sends only the correction that was not rejected', async () => {
    const { serverCorrections } = await renderOnlineApp();

    expect(serverCorrections).toMatchObject([
      { date: '2027-03-08', reason: 'I worked through my break' },
    ]);
  });

  it('sends only the messages that were not rejected, in order', async () => {
    const { server } = await renderOnlineApp();

    expect(server.listRequests('POST /messages').map(({ body }) => body.body)).toEqual([
      'Running late',
      'I’m here now ☕',
    ]);
  });

  it('shows the calendar link', async () => {
    const { server } = await renderOnlineApp();
    const subscription = JSON.parse(secureStorageValues.calendarSubscription);
    server.setHandler('GET /me/calendar-subscription', () => ({ subscription }));

    await selectAccountMenuItem('Settings');
    await pressButton(/Calendar link/);

    expect(screen.getByText(/calendars\/calendar-token\/roster.ics/)).toBeOnTheScreen();
  });
});

describe("a manager's phone upgraded from release 1", () => {
  it('opens Hours to review when the cached list has a review reason that no longer exists', async () => {
    const phone = await createSignedInPhone({ role: 'manager' });
    const item = { ...COLLEAGUE_PROFILE, date: '2027-03-05', reasons: ['late_clock_off'] };
    const data = { pages: [buildPage([item])], pageParams: [null] };
    const queryKey = ['clock', 'reviewItems'];
    const cache = JSON.parse(asyncStorageValues.queryCache);
    const [{ state }] = cache.clientState.queries;
    cache.clientState.queries = [
      { queryKey, queryHash: JSON.stringify(queryKey), state: { ...state, data } },
    ];
    await phone.services.storage.setItem('queryCache', JSON.stringify(cache));
    await renderApp(phone);

    await openManagerTool('Hours to review');

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});
