import { toTestInstant } from '@shiftlark/domain/testing/clockEventBuilders';
import { eq } from 'drizzle-orm';
import { describe, expect } from 'vitest';

import { activateEmployee } from '../../../dev/harness/accounts';
import { createApiClient, requireSuccess } from '../../../dev/harness/apiClient';
import { businesses } from '../../src/models/businesses';
import { calendarSubscriptions } from '../../src/models/calendarSubscriptions';
import { fetchCalendarEvents } from '../support/calendarFeeds';
import { it as baseIt, TEST_NOW } from '../support/fixtures';
import { buildLeaveBlock, publishLeaveBlocks, SERIES } from '../support/leaveRequests';
import { publishUpcomingShift, toUpcomingInstant } from '../support/rosterRequests';
import { buildTestApp } from '../support/testApp';

const SUBSCRIPTION_PATH = '/me/calendar-subscription';

const it = baseIt.extend({
  subscription: async ({ employee }, use) =>
    use(await requireSuccess(employee.post(SUBSCRIPTION_PATH))),
  feedUrl: ({ api, subscription }, use) =>
    use(`${api.url}/calendars/${subscription.token}/roster.ics`),
});

function publishLeaveBlock(employee, overrides = {}) {
  const block = buildLeaveBlock(employee, { start: '2027-04-03', end: '2027-04-04', ...overrides });
  return publishLeaveBlocks(employee.business.connector, [block]);
}

describe('a calendar subscription', () => {
  it('is null by default', async ({ employee }) => {
    expect((await employee.get(SUBSCRIPTION_PATH)).body).toEqual({ subscription: null });
  });

  it('is returned without its token', async ({ employee, subscription }) => {
    expect((await employee.get(SUBSCRIPTION_PATH)).body).toEqual({
      subscription: { id: subscription.id, createdAt: TEST_NOW },
    });
  });

  it('is stored without its token', async ({ api, subscription }) => {
    const storedJson = JSON.stringify(await api.database.select().from(calendarSubscriptions));

    expect(storedJson).toContain(subscription.id);
    expect(storedJson).not.toContain(subscription.token);
  });

  it('returns 404 once it is replaced', async ({ employee, feedUrl }) => {
    await employee.post(SUBSCRIPTION_PATH);

    expect((await fetch(feedUrl)).status).toBe(404);
  });

  it('returns 404 once it is revoked', async ({ employee, feedUrl }) => {
    await employee.post(`${SUBSCRIPTION_PATH}/revoke`);

    expect((await fetch(feedUrl)).status).toBe(404);
  });

  it('returns 404 after a password reset', async ({ business, employee, feedUrl }) => {
    await activateEmployee(business, employee.externalId, 'new-password');

    expect((await fetch(feedUrl)).status).toBe(404);
  });

  it("stays valid after another employee's revocation", async ({ manager, feedUrl }) => {
    await requireSuccess(manager.post(`${SUBSCRIPTION_PATH}/revoke`));

    expect((await fetch(feedUrl)).status).toBe(200);
  });

  it('returns 404 to a session token in the path', async ({ api, employee }) => {
    expect(await api.anonymous.get(`/calendars/${employee.token}/roster.ics`)).toMatchObject({
      status: 404,
      body: { message: 'No calendar has this token' },
    });
  });

  it('has a token that is not a bearer token', async ({ api, subscription }) => {
    expect(await createApiClient(api.url, subscription.token).get('/me')).toMatchObject({
      status: 401,
    });
  });

  it('does not log its token', async ({ api, subscription }) => {
    const logLines = [];
    const app = await buildTestApp(api, {
      logger: { level: 'trace', stream: { write: (line) => logLines.push(line) } },
    });

    await app.inject(`/calendars/${subscription.token}/roster.ics`);

    expect(logLines.join()).toContain('/calendars/:token/roster.ics');
    expect(logLines.join()).not.toContain(subscription.token);
  });
});

describe('the calendar feed', () => {
  it('is served as text/calendar', async ({ feedUrl }) => {
    expect((await fetch(feedUrl)).headers.get('content-type')).toBe('text/calendar; charset=utf-8');
  });

  it('gives an overnight shift nine hours when daylight saving ends', async ({
    connector,
    employee,
    feedUrl,
  }) => {
    await publishUpcomingShift(connector, employee, {
      start: toTestInstant('22:00', '2027-04-03'),
      end: toTestInstant('06:00', '2027-04-04'),
    });

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
      { start: '2027-04-03T11:00:00Z', end: '2027-04-03T20:00:00Z', status: 'CONFIRMED' },
    ]);
  });

  it.for([
    ['commas and line breaks', 'Keys, float; apron\nEND:VEVENT\nC:\\new'],
    ['folded multi-byte text', 'café ☕ 🥐'.repeat(40)],
  ])('keeps notes with %s', async ([, notes], { connector, employee, feedUrl }) => {
    await publishUpcomingShift(connector, employee, { notes, location: 'Level 2, Harbour St' });

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
      { description: notes, location: 'Level 2, Harbour St' },
    ]);
  });

  it('keeps a line break in the business name as text', async ({ api, employee, feedUrl }) => {
    const { business } = await requireSuccess(employee.get('/me'));
    await api.database
      .update(businesses)
      .set({ name: 'Cafe\r\nBEGIN:VEVENT' })
      .where(eq(businesses.id, business.id));

    expect(await fetchCalendarEvents(feedUrl)).toEqual([]);
  });

  it('keeps the UID of a changed shift', async ({ connector, employee, feedUrl }) => {
    await publishUpcomingShift(connector, employee);
    const [{ uid }] = await fetchCalendarEvents(feedUrl);

    await publishUpcomingShift(connector, employee, { start: toUpcomingInstant('07:00') });

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
      { uid, start: '2027-03-10T20:00:00Z' },
    ]);
  });

  it('marks a cancelled shift', async ({ connector, employee, feedUrl }) => {
    await publishUpcomingShift(connector, employee);

    await publishUpcomingShift(connector, employee, { cancelled: true });

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
      { status: 'CANCELLED', summary: expect.stringMatching(/^Cancelled: Barista at /) },
    ]);
  });

  it('marks a reassigned shift as cancelled, without its new notes', async ({
    connector,
    employee,
    manager,
    feedUrl,
  }) => {
    await publishUpcomingShift(connector, employee);

    await publishUpcomingShift(connector, manager, { notes: 'For the manager' });

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
      { status: 'CANCELLED', description: null },
    ]);
  });

  it('lists a shift once when it is assigned back', async ({
    connector,
    employee,
    manager,
    feedUrl,
  }) => {
    for (const assignee of [employee, manager, employee])
      await publishUpcomingShift(connector, assignee);

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([{ status: 'CONFIRMED' }]);
  });

  it("omits another employee's shifts and leave", async ({ connector, manager, feedUrl }) => {
    await publishUpcomingShift(connector, manager);
    await publishLeaveBlock(manager);

    expect(await fetchCalendarEvents(feedUrl)).toEqual([]);
  });

  it('ends all-day leave on the date after its last', async ({ employee, feedUrl }) => {
    await publishLeaveBlock(employee);

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
      { summary: 'Annual leave', start: '2027-04-03', end: '2027-04-05' },
    ]);
  });

  it('repeats a part-day block at the same wall-clock time on each date', async ({
    employee,
    feedUrl,
  }) => {
    await publishLeaveBlock(employee, {
      kind: 'unavailable',
      type: 'Study',
      startTime: '13:00',
      endTime: '17:00',
    });

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
      { summary: 'Unavailable: Study', start: '2027-04-03T02:00:00Z', end: '2027-04-03T06:00:00Z' },
      { summary: 'Unavailable: Study', start: '2027-04-04T03:00:00Z', end: '2027-04-04T07:00:00Z' },
    ]);
  });

  it('keeps the wall-clock time of a weekly block across daylight saving', async ({
    employee,
    feedUrl,
  }) => {
    await publishLeaveBlock(employee, { ...SERIES, start: '2027-04-01', end: '2027-04-07' });

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
      { start: '2027-04-01T02:00:00Z', end: '2027-04-01T07:00:00Z' },
      { start: '2027-04-06T03:00:00Z', end: '2027-04-06T08:00:00Z' },
    ]);
  });

  it('has an all-day event for each date of a weekly block', async ({ employee, feedUrl }) => {
    await publishLeaveBlock(employee, { end: '2027-04-12', weekdays: ['sun'] });

    expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
      { start: '2027-04-04', end: '2027-04-05' },
      { start: '2027-04-11', end: '2027-04-12' },
    ]);
  });

  it('omits cancelled leave', async ({ employee, feedUrl }) => {
    await publishLeaveBlock(employee);

    await publishLeaveBlock(employee, { cancelled: true });

    expect(await fetchCalendarEvents(feedUrl)).toEqual([]);
  });
});

describe('SEQUENCE', () => {
  async function fetchSequences(feedUrl) {
    return (await (await fetch(feedUrl)).text()).match(/^SEQUENCE:\d+/gm);
  }

  it('counts the changes to a shift, and no repeated publish', async ({
    connector,
    employee,
    colleague,
    feedUrl,
  }) => {
    await publishUpcomingShift(connector, employee);

    await publishUpcomingShift(connector, employee, { role: 'Floor' });
    await publishUpcomingShift(connector, employee, { role: 'Floor' });
    await publishUpcomingShift(connector, colleague);

    expect(await fetchSequences(feedUrl)).toEqual(['SEQUENCE:2']);
  });

  it('counts the changes to leave', async ({ employee, feedUrl }) => {
    await publishLeaveBlock(employee);

    await publishLeaveBlock(employee, { end: '2027-04-05' });

    expect(await fetchSequences(feedUrl)).toEqual(['SEQUENCE:1']);
  });
});
