import {
  buildClockEvent,
  buildWorkPeriod,
  TEST_DATE,
} from '@shiftlark/domain/testing/clockEventBuilders';
import { drizzle } from 'drizzle-orm/node-postgres';
import { chunk, countBy, range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { insertClockEvents } from '../../src/services/clock/clockEventService';
import { listClockEvents, syncClockEvents } from '../support/clockRequests';
import { it, TEST_NOW } from '../support/fixtures';
import { holdEmployeeLock, holdLocks, waitUntilBlockedBy } from '../support/rowLocks';

describe('POST /clock-events: stored state', () => {
  it('accepts one of several concurrent shift_on events', async ({ employee }) => {
    await Promise.all(range(8).map(() => syncClockEvents(employee, [buildClockEvent()])));

    const events = await listClockEvents(employee);
    expect(countBy(events, (event) => event.syncState)).toEqual({ synced: 1, rejected: 7 });
  });

  it('rejects a shift_on when another commits while it waits for the lock', async ({
    api,
    employee,
  }) => {
    const lockHolder = await holdEmployeeLock(api, employee);
    const pendingResults = syncClockEvents(employee, [buildClockEvent()]);
    await waitUntilBlockedBy(lockHolder);

    const transaction = drizzle(lockHolder, { casing: 'snake_case' });
    const otherEvent = buildClockEvent({ employeeId: employee.id });
    await insertClockEvents(transaction, [otherEvent], api.getCurrentTime());
    await lockHolder.query('commit');

    expect(await pendingResults).toMatchObject([{ rejectionReason: 'invalid_order' }]);
  });

  it("holds the employee's lock until its timesheet is written", async ({ api, employee }) => {
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00' });
    await syncClockEvents(employee, [shiftOn]);
    const timesheetLockHolder = await holdLocks(
      api,
      'select from timesheets where employee_id = $1 for update',
      [employee.id],
    );
    const pendingResults = syncClockEvents(employee, [shiftOff]);
    await waitUntilBlockedBy(timesheetLockHolder);

    const { rowCount: unlockedRowCount } = await timesheetLockHolder.query(
      'select from employees where id = $1 for no key update skip locked',
      [employee.id],
    );
    await timesheetLockHolder.query('commit');
    await pendingResults;

    expect(unlockedRowCount).toBe(0);
  });

  it('returns no results for an empty batch', async ({ employee }) => {
    expect(await syncClockEvents(employee, [])).toEqual([]);
  });
});

describe('POST /clock-events: lastSyncedEventId', () => {
  const postEventAfter = (employee, lastSyncedEvent, event) =>
    employee.post('/clock-events', {
      deviceId: 'test-phone',
      deviceSentAt: TEST_NOW,
      lastSyncedEventId: lastSyncedEvent.id,
      events: [event],
    });

  it('accepts a batch after a stored event', async ({ employee }) => {
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00' });
    await syncClockEvents(employee, [shiftOn]);

    const response = await postEventAfter(employee, shiftOn, shiftOff);

    expect(response.body.results).toMatchObject([{ syncState: 'synced' }]);
  });

  it('returns 409 and stores nothing after an event that is not stored', async ({ employee }) => {
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00' });

    const response = await postEventAfter(employee, shiftOn, shiftOff);

    expect(response).toMatchObject({ status: 409, body: { code: 'synced_events_missing' } });
    expect(await listClockEvents(employee)).toEqual([]);
  });
});

describe('GET /clock-events', () => {
  it('continues from the cursor of a full page', async ({ employee }) => {
    const events = range(1001).map((sequenceNumber) => buildClockEvent({ sequenceNumber }));
    for (const batch of chunk(events, 500)) await syncClockEvents(employee, batch);
    const path = `/clock-events?from=${TEST_DATE}&to=${TEST_DATE}`;

    const firstPage = await employee.get(path);
    const secondPage = await employee.get(`${path}&cursor=${firstPage.body.nextCursor}`);

    expect(secondPage.body).toMatchObject({ items: [{ sequenceNumber: 1000 }], nextCursor: null });
  });
});
