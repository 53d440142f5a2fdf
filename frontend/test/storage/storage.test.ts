import { addCalendarDays, listDates } from '@shiftlark/domain/businessDate';
import { screen } from '@testing-library/react-native';

import { createFakeSqlConnection } from '../../../dev/fakes/fakeSqlConnection';
import { LocalDatabase } from '../../src/services/LocalDatabase';
import { LOCAL_MIGRATIONS } from '../../src/services/localMigrations';
import { QUERY_CACHE_KEY } from '../../src/services/queryCache';
import { queryKeys } from '../../src/services/queryKeys';
import { getSessionManager } from '../../src/services/session/SessionManager';
import { openTab, pressButton, setValue, waitForCacheWrite } from '../support/actions';
import { renderRoster } from '../support/rosterPhone';
import { buildShift, buildShiftOn } from '../support/shifts';
import { renderSignedInApp, restartApp, restartOffline } from '../support/testPhone';

describe('the persisted cache after a year of use', () => {
  /** Caches 52 past weeks, 1.5 MB in all, each fetched later than the current roster. */
  async function renderAppWithYearOfHistory() {
    const phone = await renderRoster({ shifts: [buildShiftOn('2027-03-09', '10:00', '16:00')] });
    const { queryClient } = getSessionManager(phone.services).getSession();
    const dailyShifts = Array(2).fill(buildShift({ notes: '珈'.repeat(600) }));
    for (let weekCount = 3; weekCount < 55; weekCount += 1) {
      const from = addCalendarDays('2027-03-08', -7 * weekCount);
      const range = { from, to: addCalendarDays(from, 6) };
      const shifts = listDates(range).flatMap(() => dailyShifts);
      queryClient.setQueryData([...queryKeys.rosterWeek, from], { range, shifts, leaveBlocks: [] });
    }
    // These small entries fill any bytes that the weeks leave free.
    for (let index = 0; index < 100; index += 1)
      queryClient.setQueryData([...queryKeys.staffMember, index], 'x'.repeat(300));
    await waitForCacheWrite();
    return phone;
  }

  it('stays under 1 MB', async () => {
    const phone = await renderAppWithYearOfHistory();

    const byteCount = Buffer.byteLength(await phone.services.storage.getItem(QUERY_CACHE_KEY));

    expect(byteCount).toBeGreaterThan(800_000);
    expect(byteCount).toBeLessThan(1_000_000);
  });

  it.each(['messageDraft', 'groupMessageDraft'])('keeps an old %s', async (keyName) => {
    const { services } = await renderAppWithYearOfHistory();
    const { queryClient } = getSessionManager(services).getSession();

    queryClient.setQueryData(queryKeys[keyName], 'Unsent text. '.repeat(70), { updatedAt: 1 });
    await waitForCacheWrite();

    expect((await services.storage.getItem(QUERY_CACHE_KEY)).includes('Unsent text')).toBe(true);
  });

  it('is not rewritten by an offline clock event', async () => {
    const phone = await renderAppWithYearOfHistory();
    await openTab('Home');
    await setValue(phone.services.isOnline, false);
    await waitForCacheWrite();
    const setItemSpy = jest.spyOn(phone.services.storage, 'setItem');

    await pressButton('Clock on');
    await waitForCacheWrite();

    expect(setItemSpy.mock.calls.map(([key]) => key)).not.toContain(QUERY_CACHE_KEY);
  });

  it.each(['Home', 'Roster'])('still shows the next shift on %s offline', async (tabName) => {
    const phone = await renderAppWithYearOfHistory();

    await restartOffline(phone);
    await openTab(tabName);

    expect(screen.getByText('10:00 am – 4:00 pm')).toBeOnTheScreen();
  });
});

describe('a query that PERSISTED_QUERY_KEYS does not list', () => {
  it('is not written to storage', async () => {
    const { services } = await renderSignedInApp();
    const { queryClient } = getSessionManager(services).getSession();

    queryClient.setQueryData(['unlisted'], 'unlisted data');
    await waitForCacheWrite();

    expect(await services.storage.getItem(QUERY_CACHE_KEY)).not.toContain('unlisted data');
  });
});

describe('the is_in_flight migration', () => {
  it('sets the flag on pending requests only', async () => {
    const connection = await createFakeSqlConnection();
    await connection.execute(`${LOCAL_MIGRATIONS[0]}
      pragma user_version = 1;
      insert into queued_requests (id, employee_id, url, body_json, queued_at, refusal_code)
      values ('1', '', '', '', '', null), ('2', '', '', '', '', 'not_found');`);
    const database = new LocalDatabase(async () => connection);

    const rows = await database.query('select error_code, is_in_flight from queued_requests', []);

    expect(rows).toEqual([
      { error_code: null, is_in_flight: 1 },
      { error_code: 'not_found', is_in_flight: 0 },
    ]);
  });
});

describe('an app update with a SQLite migration', () => {
  const releasedMigrationCount = LOCAL_MIGRATIONS.length;
  afterEach(() => void LOCAL_MIGRATIONS.splice(releasedMigrationCount));

  async function renderAppWithQueuedEvents() {
    const phone = await renderSignedInApp();
    await setValue(phone.services.isOnline, false);
    await pressButton('Clock on');
    await pressButton('Start break');
    return phone;
  }

  async function installUpdate(phone, migrationScript) {
    LOCAL_MIGRATIONS[releasedMigrationCount] = migrationScript;
    await restartApp(phone);
  }

  it('migrates the queued events and then sends them', async () => {
    const phone = await renderAppWithQueuedEvents();

    await installUpdate(phone, "alter table clock_events add column source text default 'app'");
    await setValue(phone.services.isOnline, true);

    expect(await phone.sqlConnection.query('select source from clock_events')).toEqual([
      { source: 'app' },
      { source: 'app' },
    ]);
    expect(phone.serverClockEvents.map((event) => event.kind)).toEqual(['shift_on', 'break_on']);
  });

  it('keeps the queued events when the migration fails part way', async () => {
    const phone = await renderAppWithQueuedEvents();

    await installUpdate(phone, 'delete from clock_events; drop table missing_table');

    expect(await phone.sqlConnection.query('select kind from clock_events')).toEqual([
      { kind: 'shift_on' },
      { kind: 'break_on' },
    ]);
  });
});
