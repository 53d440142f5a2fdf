import { SERVER_TIME_HEADER } from '@shiftlark/domain/schemas/clockEvent';

import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { flushPendingWork, pressButton, submitSignIn } from '../support/actions';
import {
  createProductionPhone,
  launchAndSignIn,
  launchSignedInApp,
  relaunchApp,
} from '../support/productionPhone';

const DAY_MS = 24 * 60 * 60_000;

async function pressClockButton(phone, name) {
  await pressButton(name);
  phone.location.emitPosition({ latitude: -33.8, accuracy: 5 });
  await flushPendingWork();
  jest.setSystemTime(Date.now() + 60_000);
}

describe('the database', () => {
  it("flushes the disk's cache at each commit", async () => {
    const { connection } = (await launchSignedInApp()).sqlite;

    expect(await connection.query('pragma synchronous')).toEqual([{ synchronous: 2 }]);
    expect(await connection.query('pragma fullfsync')).toEqual([{ fullfsync: 1 }]);
  });
});

describe('clock event retention', () => {
  /** The server's clock is `serverOffsetMs` ahead of the phone's. */
  async function launchWithServerTime() {
    const phone = { ...(await createProductionPhone()), serverOffsetMs: 0 };
    const { httpAdapter } = phone.server;
    phone.server.httpAdapter = async (config) => ({
      ...(await httpAdapter(config)),
      headers: { [SERVER_TIME_HEADER]: new Date(Date.now() + phone.serverOffsetMs).toISOString() },
    });
    await launchAndSignIn(phone);
    return phone;
  }

  async function recordWorkPeriod(phone) {
    await pressClockButton(phone, 'Clock on');
    await pressClockButton(phone, 'Clock off');
  }

  async function relaunchAfterDays(phone, dayCount) {
    jest.setSystemTime(Date.now() + dayCount * DAY_MS);
    await relaunchApp(phone);
  }

  async function countStoredEvents({ sqlite }) {
    return (await sqlite.connection.query('select id from clock_events')).length;
  }

  it.each([
    [89, 2],
    [91, 0],
  ])('after %i days keeps %i synced events', async (dayCount, expectedCount) => {
    const phone = await launchWithServerTime();
    await recordWorkPeriod(phone);

    await relaunchAfterDays(phone, dayCount);

    expect(await countStoredEvents(phone)).toBe(expectedCount);
  });

  it("ignores a jump of the phone's clock", async () => {
    const phone = await launchWithServerTime();
    await recordWorkPeriod(phone);
    phone.serverOffsetMs = -365 * DAY_MS;

    await relaunchAfterDays(phone, 365);

    expect(await countStoredEvents(phone)).toBe(2);
  });

  it('keeps the whole of an old work period whose shift_off has just synced', async () => {
    const phone = await launchWithServerTime();
    await pressClockButton(phone, 'Clock on');
    phone.server.interceptOnce('POST /clock-events', () => buildErrorResponse(503, 'unavailable'));
    await pressClockButton(phone, 'Clock off');
    await relaunchAfterDays(phone, 100);

    await relaunchAfterDays(phone, 1);

    expect(await countStoredEvents(phone)).toBe(2);
  });

  it('resends to a restored server whose last event the phone has deleted', async () => {
    const phone = await launchWithServerTime();
    await recordWorkPeriod(phone);
    await relaunchAfterDays(phone, 91);
    await recordWorkPeriod(phone);
    const lostEvents = phone.serverClockEvents.splice(2);

    await relaunchAfterDays(phone, 1);

    expect(phone.serverClockEvents.slice(2)).toMatchObject([
      { id: lostEvents[0].id, kind: 'shift_on', syncState: 'synced' },
      { id: lostEvents[1].id, kind: 'shift_off', syncState: 'synced' },
    ]);
  });
});

describe('undecryptable secure storage', () => {
  it('allows a new sign-in, which sends the queue', async () => {
    const phone = await launchSignedInApp();
    phone.server.interceptOnce('POST /clock-events', () => buildErrorResponse(503, 'unavailable'));
    await pressClockButton(phone, 'Clock on');
    phone.secureStore.corruptItems();
    await relaunchApp(phone);
    expect(phone.serverClockEvents).toEqual([]);

    await pressButton('Sign in again');
    await submitSignIn();

    expect(phone.serverClockEvents).toMatchObject([{ kind: 'shift_on', syncState: 'synced' }]);
  });
});
