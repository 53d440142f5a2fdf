import {
  buildClockEvent,
  buildWorkPeriod,
  toTestInstant,
} from '@shiftlark/domain/testing/clockEventBuilders';

import {
  pressButton,
  selectAccountMenuItem,
  submitSignIn,
  waitForCacheWrite,
} from '../support/actions';
import { renderSignedInApp, restartApp } from '../support/testPhone';

describe('sync after a server restore from backup', () => {
  async function pressEachMinute(buttonNames) {
    for (const name of buttonNames) {
      await pressButton(name);
      jest.setSystemTime(Date.now() + 60_000);
    }
  }

  it('resends a missing shift_on with the shift_off', async () => {
    const phone = await renderSignedInApp();
    await pressEachMinute(['Clock on']);
    phone.serverClockEvents.length = 0;

    await pressButton('Clock off');

    expect(phone.serverClockEvents).toMatchObject([
      { kind: 'shift_on', syncState: 'synced', lat: -33.8587 },
      { kind: 'shift_off', syncState: 'synced' },
    ]);
  });

  it('resends every missing clock event at the next launch', async () => {
    const phone = await renderSignedInApp();
    await pressEachMinute(['Clock on', 'Clock off', 'Clock on', 'Clock off']);
    const expectedIds = phone.serverClockEvents.map((event) => event.id);
    phone.serverClockEvents.length = 1;

    await restartApp(phone);

    expect(phone.serverClockEvents).toMatchObject(
      expectedIds.map((id) => ({ id, syncState: 'synced' })),
    );
  });

  it('resends a missing event that synced after the last download', async () => {
    const phone = await renderSignedInApp();
    await pressEachMinute(['Clock on']);
    phone.server.interceptOnce('GET /me/updates', () => {
      throw new Error('Connection dropped');
    });
    await pressEachMinute(['Clock off']);
    await waitForCacheWrite();
    phone.serverClockEvents.length = 1;

    await restartApp(phone);

    expect(phone.serverClockEvents).toMatchObject([{ kind: 'shift_on' }, { kind: 'shift_off' }]);
  });

  it('resends a missing event when the server has a later rejected event', async () => {
    const phone = await renderSignedInApp();
    await pressEachMinute(['Clock on']);
    phone.serverClockEvents[0] = buildClockEvent({
      at: toTestInstant('20:00'),
      syncState: 'rejected',
      rejectionReason: 'future_timestamp',
    });
    phone.serverClockEvents.push(...buildWorkPeriod({ start: '04:00', end: '08:00' }));

    await restartApp(phone);

    expect(phone.serverClockEvents.at(-1)).toMatchObject({ kind: 'shift_on', syncState: 'synced' });
  });

  it('resends nothing when the backup has every clock event', async () => {
    const phone = await renderSignedInApp();
    await pressEachMinute(['Clock on', 'Clock off']);

    await restartApp(phone);

    expect(phone.server.listRequests('POST /clock-events')).toHaveLength(2);
  });
});

describe('lastSyncedEventId', () => {
  function getLastSyncedEventId({ server }) {
    return server.listRequests('POST /clock-events')[1].body.lastSyncedEventId;
  }

  it('does not reference a rejected event', async () => {
    const phone = await renderSignedInApp();
    phone.server.interceptOnce('POST /clock-events', (passThrough) => {
      passThrough();
      Object.assign(phone.serverClockEvents[0], {
        syncState: 'rejected',
        rejectionReason: 'invalid_order',
      });
      return { results: phone.serverClockEvents };
    });
    await pressButton('Clock on');

    await pressButton('Clock on');

    expect(getLastSyncedEventId(phone)).toBeUndefined();
  });

  it("does not reference another employee's event on a shared phone", async () => {
    const phone = await renderSignedInApp();
    await pressButton('Clock on');
    await selectAccountMenuItem('Sign out');
    await submitSignIn({ username: '1002' });

    await pressButton('Clock on');

    expect(getLastSyncedEventId(phone)).toBeUndefined();
  });
});
