import { buildClockEvent } from '@shiftlark/domain/testing/clockEventBuilders';
import { asyncNoop } from 'es-toolkit';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { createApiClient } from '../../dev/harness/apiClient';
import { startTestApi } from '../../dev/harness/testApi';
import { DATABASE_TIMEOUTS } from '../src/data/database';
import { isDatabaseUnavailable } from '../src/data/databaseErrors';
import { runWithBusinessLock, runWithEmployeeLock } from '../src/services/locks';
import { postClockEvents } from './support/clockRequests';
import { startDatabaseProxy } from './support/databaseProxy';
import { it, TEST_NOW } from './support/fixtures';
import { holdEmployeeLock } from './support/rowLocks';

const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'database_unavailable' } };

async function startApi(databaseUrl, timeouts) {
  const api = await startTestApi(databaseUrl, { ...DATABASE_TIMEOUTS, ...timeouts });
  api.setCurrentTime(TEST_NOW);
  onTestFinished(api.stop);
  return api;
}

describe('a blocked request', () => {
  it.for(['lockMs', 'statementMs'])(
    'returns 503 after %s',
    async (timeoutName, { api, databaseUrl, employee }) => {
      const { url } = await startApi(databaseUrl, { [timeoutName]: 200 });
      await holdEmployeeLock(api, employee);

      const response = await postClockEvents(createApiClient(url, employee.token), [
        buildClockEvent(),
      ]);

      expect(response).toMatchObject(UNAVAILABLE_RESPONSE);
    },
  );

  it('fails with 503 after 30 seconds in the queue for a business lock', async ({
    api,
    business,
  }) => {
    const context = { database: api.database, business };

    const error = await runWithBusinessLock(context, () => {
      vi.useFakeTimers({ toFake: ['setTimeout'] });
      const pendingError = runWithBusinessLock(context, asyncNoop).catch((error) => error);
      vi.advanceTimersByTime(30_000);
      vi.useRealTimers();
      return pendingError;
    });

    expect(error).toMatchObject({ statusCode: 503 });
  });
});

describe('a transaction that is idle for idleTransactionMs', () => {
  it('releases its lock and fails as unavailable', async ({ databaseUrl, business, employee }) => {
    const { database } = await startApi(databaseUrl, { idleTransactionMs: 1000 });
    let response;

    // The request waits for the lock, so the transaction is idle until PostgreSQL ends it.
    const idleTransaction = runWithEmployeeLock({ database, business }, employee.id, async () => {
      response = await postClockEvents(employee, [buildClockEvent()]);
    });

    await expect(idleTransaction).rejects.toSatisfy(isDatabaseUnavailable);
    expect(response.status).toBe(200);
  });
});

describe('a database that does not respond within responseMs', () => {
  it('makes /health return 503, and then 200 on a new connection', async ({ databaseUrl }) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const { anonymous } = await startApi(proxy.url, { responseMs: 1000 });
    await anonymous.get('/health');

    proxy.suspendConnections();

    expect(await anonymous.get('/health')).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(await anonymous.get('/health')).toMatchObject({ status: 200 });
  });

  it('fails an open transaction and closes its connection', async ({ databaseUrl, business }) => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const { database } = await startApi(proxy.url, { responseMs: 1000 });

    const transaction = runWithBusinessLock({ database, business }, proxy.suspendConnections, {
      canChangeRoster: false,
    });

    await expect(transaction).rejects.toThrow('Query read timeout');
    expect(database.$client.totalCount).toBe(0);
  });
});
