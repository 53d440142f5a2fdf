import {
  buildClockEvent,
  buildWorkPeriod,
  toTestInstant,
} from '@shiftlark/domain/testing/clockEventBuilders';
import { addSeconds } from 'date-fns/addSeconds';
import { describe, expect } from 'vitest';

import { createTestEmployee } from '../../../dev/harness/testAccounts';
import { listClockEvents, listTimesheets, syncClockEvents } from '../support/clockRequests';
import { it, TEST_NOW } from '../support/fixtures';

function listRejectionReasons(results) {
  return results.map((result) => result.rejectionReason);
}

function buildFutureEvent(secondsAhead) {
  return buildClockEvent({ at: addSeconds(TEST_NOW, secondsAhead).toISOString() });
}

describe('POST /clock-events: acceptance', () => {
  it('accepts an event 300 s ahead of the server', async ({ employee }) => {
    const event = buildFutureEvent(300);

    const results = await syncClockEvents(employee, [event]);

    expect(results).toEqual([{ id: event.id, syncState: 'synced', rejectionReason: null }]);
  });

  it('rejects an event 301 s ahead of the server', async ({ employee }) => {
    const results = await syncClockEvents(employee, [buildFutureEvent(301)]);

    expect(results).toMatchObject([{ syncState: 'rejected', rejectionReason: 'future_timestamp' }]);
  });

  it('rejects every event of a work period that starts while another is open', async ({
    employee,
  }) => {
    await syncClockEvents(employee, buildWorkPeriod({ start: '09:00' }));

    const results = await syncClockEvents(
      employee,
      buildWorkPeriod({ start: '10:00', end: '17:00' }),
    );

    expect(listRejectionReasons(results)).toEqual(['invalid_order', 'invalid_order']);
  });

  it('rejects a shift_off before its shift_on and leaves the work period open', async ({
    employee,
  }) => {
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00' });

    const results = await syncClockEvents(employee, [
      shiftOn,
      { ...shiftOff, at: toTestInstant('08:00') },
    ]);

    expect(listRejectionReasons(results)).toEqual([null, 'invalid_order']);
    expect(await listTimesheets(employee)).toMatchObject([{ status: 'open' }]);
  });

  it('accepts a work period sent in reverse order', async ({ employee }) => {
    const events = buildWorkPeriod({ start: '09:00', end: '17:00', breaks: [['12:00', '12:30']] });

    const results = await syncClockEvents(employee, events.toReversed());

    expect(listRejectionReasons(results)).toEqual([null, null, null, null]);
  });

  it('accepts all of Monday after Tuesday is synced', async ({ employee }) => {
    await syncClockEvents(
      employee,
      buildWorkPeriod({ date: '2027-03-09', start: '09:00', end: '17:00' }),
    );

    await syncClockEvents(
      employee,
      buildWorkPeriod({ date: '2027-03-08', start: '09:00', end: '15:00' }),
    );

    expect(await listTimesheets(employee, '2027-03-08')).toMatchObject([{ workedMinutes: 330 }]);
  });

  it('rejects a lone shift_on before a synced work period', async ({ employee }) => {
    await syncClockEvents(employee, buildWorkPeriod({ start: '09:00', end: '17:00' }));

    const results = await syncClockEvents(employee, buildWorkPeriod({ start: '08:55' }));

    expect(listRejectionReasons(results)).toEqual(['invalid_order']);
    expect(await listTimesheets(employee)).toMatchObject([
      { workedMinutes: 450, status: 'closed' },
    ]);
  });

  it('rejects a lone shift_on weeks before a synced work period', async ({ employee }) => {
    await syncClockEvents(employee, buildWorkPeriod({ start: '09:00', end: '17:00' }));

    const results = await syncClockEvents(
      employee,
      buildWorkPeriod({ date: '2027-01-04', start: '09:00' }),
    );

    expect(listRejectionReasons(results)).toEqual(['invalid_order']);
  });

  it('rejects a shift_on weeks after a work period that is still open', async ({ employee }) => {
    await syncClockEvents(employee, buildWorkPeriod({ date: '2027-01-04', start: '09:00' }));

    const results = await syncClockEvents(employee, buildWorkPeriod({ start: '09:00' }));

    expect(listRejectionReasons(results)).toEqual(['invalid_order']);
  });

  it("rejects a work period inside the previous date's overnight work period", async ({
    employee,
  }) => {
    await syncClockEvents(employee, [
      ...buildWorkPeriod({ date: '2027-03-07', start: '22:00', end: '06:00' }),
      ...buildWorkPeriod({ start: '14:00', end: '18:00' }),
    ]);

    const results = await syncClockEvents(
      employee,
      buildWorkPeriod({ start: '02:00', end: '03:00' }),
    );

    expect(listRejectionReasons(results)).toEqual(['invalid_order', 'invalid_order']);
  });

  it('rejects a shift_on after employmentEndDate', async ({ business }) => {
    const employee = await createTestEmployee(business, { employmentEndDate: '2027-03-07' });

    const results = await syncClockEvents(employee, buildWorkPeriod({ start: '09:00' }));

    expect(listRejectionReasons(results)).toEqual(['employment_ended']);
  });

  it('accepts an overnight work period that starts on employmentEndDate', async ({ business }) => {
    const employee = await createTestEmployee(business, { employmentEndDate: '2027-03-08' });

    const results = await syncClockEvents(
      employee,
      buildWorkPeriod({ start: '22:00', end: '06:00' }),
    );

    expect(listRejectionReasons(results)).toEqual([null, null]);
  });

  it("rejects the id of another employee's event", async ({ employee, colleague }) => {
    const events = buildWorkPeriod({ start: '09:00' });
    await syncClockEvents(colleague, events);

    const results = await syncClockEvents(employee, events);

    expect(listRejectionReasons(results)).toEqual(['id_conflict']);
  });
});

describe('POST /clock-events: retries', () => {
  const buildDay = () =>
    buildWorkPeriod({ start: '09:00', end: '17:00', breaks: [['12:00', '12:30']] });

  it('stores a batch that is sent twice once', async ({ employee }) => {
    const events = buildDay();
    const firstResults = await syncClockEvents(employee, events);

    const secondResults = await syncClockEvents(employee, events);

    expect(secondResults).toEqual(firstResults);
    expect(await listClockEvents(employee)).toHaveLength(4);
  });

  it('stores a batch that is sent by concurrent requests once', async ({ employee }) => {
    const events = buildDay();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => syncClockEvents(employee, events)),
    );

    expect(new Set(listRejectionReasons(responses.flat()))).toEqual(new Set([null]));
    expect(await listClockEvents(employee)).toHaveLength(4);
  });

  it('stores an event that one batch repeats once', async ({ employee }) => {
    const event = buildClockEvent();

    await syncClockEvents(employee, [event, event]);

    expect(await listClockEvents(employee)).toHaveLength(1);
  });

  it('keeps a rejection after the event has stopped being in the future', async ({
    api,
    employee,
  }) => {
    const event = buildFutureEvent(600);
    await syncClockEvents(employee, [event]);
    api.setCurrentTime(event.at);

    const results = await syncClockEvents(employee, [event]);

    expect(listRejectionReasons(results)).toEqual(['future_timestamp']);
  });

  it('keeps the stored time when a retry changes it', async ({ employee }) => {
    const event = buildClockEvent({ at: '2027-03-07T22:00:00.000Z' });
    await syncClockEvents(employee, [event]);

    await syncClockEvents(employee, [{ ...event, at: '2027-03-07T20:00:00.000Z' }]);

    expect(await listClockEvents(employee)).toMatchObject([{ at: '2027-03-07T22:00:00.000Z' }]);
  });
});
