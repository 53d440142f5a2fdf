import { listDates } from '@shiftlark/domain/businessDate';
import { buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { delay, range } from 'es-toolkit';
import { describe, expect, onTestFinished } from 'vitest';

import { createApiClient } from '../../dev/harness/apiClient';
import { startApiProcess } from '../../dev/harness/apiProcess';
import { createEmptyDatabase } from '../../dev/harness/postgres';
import { createTestBusiness, createTestEmployee } from '../../dev/harness/testAccounts';
import migrationJournal from '../src/data/migrations/meta/_journal.json';
import { listClockEvents, listTimesheets, postClockEvents } from './support/clockRequests';
import { startDatabaseProxy } from './support/databaseProxy';
import { it } from './support/fixtures';
import { waitUntilBlockedBy } from './support/rowLocks';

// These processes run on the system clock, so their events must be in the past.
const PAST_WEEK = { from: '2024-06-03', to: '2024-06-07' };
const RETRY_DELAY_MS = 50;

async function startApi(databaseUrl) {
  const apiProcess = await startApiProcess(databaseUrl);
  onTestFinished(apiProcess.stop);
  return apiProcess;
}

async function createEmployee(apiProcess) {
  return createTestEmployee(await createTestBusiness(apiProcess), { defaultBreakMinutes: 30 });
}

/** Sends a week of clock events one at a time, and retries each until it returns 200. */
async function sendWeekWithRetries(getClient, onResult, signal) {
  const events = listDates(PAST_WEEK).flatMap((date) =>
    buildWorkPeriod({ date, start: '09:00', end: '17:00' }),
  );
  for (const event of events) {
    const sendEvent = () =>
      postClockEvents(getClient(), [event], new Date()).catch(() => undefined);
    while ((await sendEvent())?.status !== 200) await delay(RETRY_DELAY_MS, { signal });
    await onResult();
  }
}

async function expectWeekStoredOnce(client) {
  const events = await listClockEvents(client, PAST_WEEK.from, PAST_WEEK.to);
  const timesheets = await listTimesheets(client, PAST_WEEK.from, PAST_WEEK.to);
  expect(events).toHaveLength(15);
  expect(timesheets.map((timesheet) => timesheet.workedMinutes)).toEqual([450, 450, 450, 450, 450]);
}

describe('while phones retry', () => {
  it('stores every event once when the API is killed', async ({ databaseUrl, signal }) => {
    let apiProcess = await startApi(databaseUrl);
    const employees = await Promise.all(range(6).map(() => createEmployee(apiProcess)));
    const createClient = (employee) => createApiClient(apiProcess.url, employee.token);
    let resultCount = 0;
    async function killApiMidway() {
      resultCount += 1;
      if (resultCount !== 20 && resultCount !== 40) return;
      apiProcess.childProcess.kill('SIGKILL');
      apiProcess = await startApi(databaseUrl);
    }

    await Promise.all(
      employees.map((employee) =>
        sendWeekWithRetries(() => createClient(employee), killApiMidway, signal),
      ),
    );

    for (const employee of employees) await expectWeekStoredOnce(createClient(employee));
  });

  it('stores every event once when database connections are destroyed', async ({
    databaseUrl,
    signal,
  }) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const apiProcess = await startApi(proxy.url);
    const employees = await Promise.all(range(6).map(() => createEmployee(apiProcess)));
    let resultCount = 0;
    function destroyConnectionsMidway() {
      resultCount += 1;
      if (resultCount % 10 === 0 && resultCount <= 50) proxy.destroyConnections();
    }

    await Promise.all(
      employees.map((employee) =>
        sendWeekWithRetries(() => employee, destroyConnectionsMidway, signal),
      ),
    );

    for (const employee of employees) await expectWeekStoredOnce(employee);
    expect(apiProcess.logLines.join()).not.toContain('"statusCode":500');
  });
});

describe('while the database is unreachable', () => {
  it('returns 503, not 401, and recovers without a restart', async ({ databaseUrl }) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const employee = await createEmployee(await startApi(proxy.url));
    const fetchStatuses = async () => [
      (await employee.get('/health')).status,
      (await employee.get('/me')).status,
    ];

    proxy.setAvailable(false);
    const outageStatuses = await fetchStatuses();
    proxy.setAvailable(true);

    expect(outageStatuses).toEqual([503, 503]);
    expect(await fetchStatuses()).toEqual([200, 200]);
  });
});

describe('two API processes', () => {
  const startTwoApis = (databaseUrl) => Promise.all([startApi(databaseUrl), startApi(databaseUrl)]);

  it('migrate an empty database once', async () => {
    const emptyDatabase = await createEmptyDatabase();
    onTestFinished(emptyDatabase.drop);

    const [firstApi] = await startTwoApis(emptyDatabase.url);

    const { rowCount } = await firstApi.database.$client.query(
      'select from drizzle.__drizzle_migrations',
    );
    expect(rowCount).toBe(migrationJournal.entries.length);
  });

  it('both reject a token that one revoked', async ({ databaseUrl }) => {
    const [firstApi, secondApi] = await startTwoApis(databaseUrl);
    const employee = await createEmployee(firstApi);

    await createApiClient(secondApi.url, employee.token).post('/auth/sign-out');

    expect(await employee.get('/me')).toMatchObject({ status: 401 });
  });

  it('share the sign-in throttle', async ({ databaseUrl }) => {
    const apiProcesses = await startTwoApis(databaseUrl);
    const { credentials } = await createEmployee(apiProcesses[0]);
    const signInOnBoth = (password) =>
      Promise.all(
        apiProcesses.map(({ url }) =>
          createApiClient(url).post('/auth/sign-in', { ...credentials, password }),
        ),
      );

    for (let attempt = 0; attempt < 5; attempt += 1) await signInOnBoth('wrong-password');

    expect(await signInOnBoth(credentials.password)).toMatchObject([
      { status: 429 },
      { status: 429 },
    ]);
  });
});

describe('SIGTERM', () => {
  it('finishes a request in flight, then exits', async ({ databaseUrl }) => {
    const apiProcess = await startApi(databaseUrl);
    const employee = await createEmployee(apiProcess);
    const lockHolder = await apiProcess.database.$client.connect();
    await lockHolder.query('begin');
    await lockHolder.query('select from employees where id = $1 for update', [employee.id]);
    const pendingResponse = postClockEvents(
      employee,
      buildWorkPeriod({ date: PAST_WEEK.from, start: '09:00' }),
    );
    await waitUntilBlockedBy(lockHolder);

    apiProcess.childProcess.kill('SIGTERM');
    await expect
      .poll(() => employee.get('/health').then(({ status }) => status, String))
      .not.toBe(200);
    lockHolder.release(true);

    expect(await pendingResponse).toMatchObject({ status: 200 });
    await expect.poll(() => apiProcess.childProcess.exitCode).toBe(0);
  });
});
