import { describe, expect, test } from 'vitest';

import { fetchCalendarEvents } from '../support/calendarFeeds';
import { listClockEvents, listTimesheets } from '../support/clockRequests';
import { RELEASE_1_CLIENTS, release1Fixtures } from '../support/release1';

const it = test.extend(release1Fixtures);
const { activation, calendarToken, credentials, responses, sentClockOn, unsentClockOff } =
  RELEASE_1_CLIENTS;

describe('a secret that release 1 issued', () => {
  it('signs in, as a password', async ({ api }) => {
    expect(await api.anonymous.post('/auth/sign-in', credentials)).toMatchObject({
      status: 200,
      body: { token: expect.any(String) },
    });
  });

  it('activates an account, as an activation code', async ({ api }) => {
    expect(await api.anonymous.post('/auth/activate', activation)).toMatchObject({ status: 200 });
  });

  it('opens the feed, as a calendar token', async ({ api }) => {
    const events = await fetchCalendarEvents(`${api.url}/calendars/${calendarToken}/roster.ics`);

    expect(events.map((event) => event.start)).toContain('2027-03-11T23:00:00Z');
  });
});

describe('a release 1 phone', () => {
  it.for(Object.keys(responses))('gets the same fields from GET %s', async (path, { priya }) => {
    expect(await priya.get(path)).toMatchObject({ body: responses[path] });
  });

  it('gets the same result for a sync', async ({ priya }) => {
    expect(await priya.post('/clock-events', unsentClockOff.body)).toMatchObject({
      body: unsentClockOff.response,
    });
  });

  it('closes the work period that was open during the upgrade', async ({ priya }) => {
    await priya.post('/clock-events', unsentClockOff.body);

    expect(await listTimesheets(priya, '2027-03-10')).toMatchObject([
      { status: 'closed', workedMinutes: 240, needsReview: false },
    ]);
  });

  it('stores no duplicate when it retries a sync from before the upgrade', async ({ priya }) => {
    const { body } = await priya.post('/clock-events', sentClockOn.body);

    expect(body).toMatchObject(sentClockOn.response);
    expect(await listClockEvents(priya, '2027-03-10')).toHaveLength(1);
  });
});
