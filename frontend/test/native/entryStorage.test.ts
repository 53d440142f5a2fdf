import { buildErrorResponse } from '../../../dev/fakes/InMemoryServer';
import { flushPendingWork, pressButton, submitSignIn } from '../support/actions';
import { launchSignedInApp, relaunchApp } from '../support/productionPhone';

async function pressClockButton(phone, name) {
  await pressButton(name);
  phone.location.emitPosition({ latitude: -33.8, accuracy: 5 });
  await flushPendingWork();
}

describe('the database', () => {
  it("flushes the disk's cache at each commit", async () => {
    const { connection } = (await launchSignedInApp()).sqlite;

    expect(await connection.query('pragma synchronous')).toEqual([{ synchronous: 2 }]);
    expect(await connection.query('pragma fullfsync')).toEqual([{ fullfsync: 1 }]);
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
