import { buildClockEvent, buildWorkPeriod } from '@shiftlark/domain/testing/clockEventBuilders';
import { subSeconds } from 'date-fns/subSeconds';
import { describe, expect } from 'vitest';

import { listClockEvents, postClockEvents, syncClockEvents } from '../support/clockRequests';
import { it, TEST_NOW } from '../support/fixtures';
import { buildPublishedShift, listShifts, publishShifts } from '../support/rosterRequests';

describe('POST /clock-events: stored fields', () => {
  it('stores the position and capturedOffline', async ({ employee }) => {
    const fields = { lat: -33.8568, lng: 151.2153, accuracyM: 8.5, capturedOffline: true };

    await syncClockEvents(employee, [buildClockEvent(fields)]);

    expect(await listClockEvents(employee)).toMatchObject([fields]);
  });

  it('converts a time with an offset to UTC', async ({ employee }) => {
    await syncClockEvents(employee, [buildClockEvent({ at: '2027-03-08T09:00:00+11:00' })]);

    expect(await listClockEvents(employee)).toMatchObject([{ at: '2027-03-07T22:00:00.000Z' }]);
  });

  it('adds the default break after the largest sequenceNumber', async ({ employee }) => {
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '17:00' });

    await syncClockEvents(employee, [shiftOn, { ...shiftOff, sequenceNumber: 1e15 }]);

    expect(await listClockEvents(employee)).toMatchObject([
      { kind: 'shift_on' },
      { kind: 'shift_off' },
      { kind: 'auto_break' },
    ]);
  });

  it('stores a rejected event', async ({ employee }) => {
    await syncClockEvents(employee, [buildClockEvent({ kind: 'shift_off' })]);

    expect(await listClockEvents(employee)).toMatchObject([
      { syncState: 'rejected', rejectionReason: 'invalid_order' },
    ]);
  });

  it.for([
    [300, false],
    [301, true],
    [-300, false],
    [-301, true],
  ])(
    'with deviceSentAt %i s behind, accepts the event with hasClockSkew %s',
    async ([seconds, hasClockSkew], { employee }) => {
      await syncClockEvents(employee, [buildClockEvent()], subSeconds(TEST_NOW, seconds));

      expect(await listClockEvents(employee)).toMatchObject([
        { syncState: 'synced', hasClockSkew },
      ]);
    },
  );

  it('accepts and flags an event with a mocked location', async ({ employee }) => {
    await syncClockEvents(employee, [buildClockEvent({ isLocationMocked: true })]);

    expect(await listClockEvents(employee)).toMatchObject([
      { syncState: 'synced', isLocationMocked: true },
    ]);
  });

  it("keeps the id of the employee's own shift", async ({ connector, employee }) => {
    await publishShifts(connector, [buildPublishedShift(employee)]);
    const [shift] = await listShifts(employee);

    await syncClockEvents(employee, [buildClockEvent({ shiftId: shift.id })]);

    expect(await listClockEvents(employee)).toMatchObject([{ shiftId: shift.id }]);
  });

  it("stores null for the id of a colleague's shift", async ({
    connector,
    employee,
    colleague,
  }) => {
    await publishShifts(connector, [buildPublishedShift(colleague)]);
    const [shift] = await listShifts(colleague);

    await syncClockEvents(employee, [buildClockEvent({ shiftId: shift.id })]);

    expect(await listClockEvents(employee)).toMatchObject([{ syncState: 'synced', shiftId: null }]);
  });
});

describe('POST /clock-events: invalid input', () => {
  it.for([
    ['id', 'not-a-uuid'],
    ['kind', 'auto_break'],
    ['at', '2027-03-08 09:00'],
    ['at', '2027-02-31T09:00:00Z'],
    ['at', '0000-01-01T00:00:00Z'],
    ['sequenceNumber', 1.5],
    ['lat', 91],
    ['lng', null],
    ['accuracyM', -1],
  ])('returns 400 with the path %s for %j', async ([field, value], { employee }) => {
    const response = await postClockEvents(employee, [{ ...buildClockEvent(), [field]: value }]);

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(`events[0].${field}`);
  });

  it('returns 400 for 501 events', async ({ employee }) => {
    const response = await postClockEvents(employee, Array.from({ length: 501 }, buildClockEvent));

    expect(response).toMatchObject({ status: 400, body: { details: [{ path: ['events'] }] } });
  });
});

describe('GET /clock-events/latest', () => {
  it('returns the latest work period, however old', async ({ employee }) => {
    const latestEvents = buildWorkPeriod({ date: '2025-06-03', start: '09:00' });
    await syncClockEvents(employee, [
      ...buildWorkPeriod({ date: '2025-06-02', start: '09:00', end: '17:00' }),
      ...latestEvents,
    ]);

    const response = await employee.get('/clock-events/latest');

    expect(response.body.items).toMatchObject([{ id: latestEvents[0].id }]);
  });
});

describe.for(['/clock-events', '/timesheets'])('GET %s', (path) => {
  it.for([
    ['to', 'from=2027-03-08&to=2027-03-07'],
    ['to', 'from=2026-01-01&to=2027-02-05'],
    ['from', 'from=2027-02-30&to=2027-03-07'],
    ['from', 'to=2027-03-07'],
    ['cursor', 'from=2027-03-08&to=2027-03-08&cursor=e30'],
  ])('returns 400 with the path %s for %s', async ([field, query], { employee }) => {
    const response = await employee.get(`${path}?${query}`);

    expect(response).toMatchObject({ status: 400, body: { details: [{ path: [field] }] } });
  });
});
