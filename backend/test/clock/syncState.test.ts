import { buildClockEvent, TEST_DATE } from '@shiftlark/domain/testing/clockEventBuilders';
import { chunk, countBy, range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { listClockEvents, syncClockEvents } from '../support/clockRequests';
import { it } from '../support/fixtures';

describe('POST /clock-events: stored state', () => {
  it('accepts one of several concurrent shift_on events', async ({ employee }) => {
    await Promise.all(range(8).map(() => syncClockEvents(employee, [buildClockEvent()])));

    const events = await listClockEvents(employee);
    expect(countBy(events, (event) => event.syncState)).toEqual({ synced: 1, rejected: 7 });
  });

  it('returns no results for an empty batch', async ({ employee }) => {
    expect(await syncClockEvents(employee, [])).toEqual([]);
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
