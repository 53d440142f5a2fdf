import { buildClockEvent } from '@shiftlark/domain/testing/clockEventBuilders';
import { asyncNoop, range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { MAX_CONNECTION_COUNT } from '../src/data/database';
import { runWithBusinessLock, runWithEmployeeLock } from '../src/services/locks';
import { postClockEvents } from './support/clockRequests';
import { it } from './support/fixtures';
import { holdBusinessLock, holdEmployeeLock, waitUntilBlockedBy } from './support/rowLocks';

const WAITER_COUNT = MAX_CONNECTION_COUNT + 10;

describe("another business's clock event succeeds", () => {
  it('while more transactions than connections wait for a business lock', async ({
    api,
    business,
    otherBusinessManager,
  }) => {
    const context = { database: api.database, business };
    const lockHolder = await holdBusinessLock(api, business);
    const waiters = range(WAITER_COUNT).map(() => runWithBusinessLock(context, asyncNoop));
    await waitUntilBlockedBy(lockHolder);

    const response = await postClockEvents(otherBusinessManager, [buildClockEvent()]);
    await lockHolder.query('commit');
    await Promise.all(waiters);

    expect(response.status).toBe(200);
  });

  it('while more transactions than connections wait for an employee lock', async ({
    api,
    business,
    employee,
    otherBusinessManager,
  }) => {
    const context = { database: api.database, business };
    const lockHolder = await holdEmployeeLock(api, employee);
    const waiters = range(WAITER_COUNT).map(() =>
      runWithEmployeeLock(context, employee.id, asyncNoop),
    );
    await waitUntilBlockedBy(lockHolder);

    const response = await postClockEvents(otherBusinessManager, [buildClockEvent()]);
    await lockHolder.query('commit');
    await Promise.all(waiters);

    expect(response.status).toBe(200);
  });
});

describe('while a business lock is held', () => {
  it("authenticates the business's connector", async ({ api, business, connector }) => {
    const response = await runWithBusinessLock({ database: api.database, business }, () =>
      connector.get('/connector/employees'),
    );

    expect(response.status).toBe(200);
  });

  it("stores the business's clock events", async ({ api, business, employee }) => {
    const response = await runWithBusinessLock({ database: api.database, business }, () =>
      postClockEvents(employee, [buildClockEvent()]),
    );

    expect(response.status).toBe(200);
  });
});
