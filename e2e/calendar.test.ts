import { fetchCalendarEvents } from '../backend/test/support/calendarFeeds';
import { publishUpcomingShift } from '../backend/test/support/rosterRequests';
import { expect, test } from './support/fixtures';

/** Enables the calendar link, and returns the shared feed URL. */
async function shareCalendarLink(phone) {
  await phone.selectAccountMenuItem('Settings');
  await phone.pressButton(/^Calendar link/);
  await phone.pressButton('Turn on calendar link');
  await phone.pressButton('Share link');
  return phone.page.evaluate('devEnvironment.services.device.sharedTexts[0]');
}

test('the shared calendar link serves the roster', async ({ connector, employee, openPhone }) => {
  await publishUpcomingShift(connector, employee);

  const feedUrl = await shareCalendarLink(await openPhone(employee));

  expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
    { start: '2027-03-10T22:00:00Z', location: 'Harbour St' },
  ]);
});

test('a disabled calendar link returns 404', async ({ employee, openPhone }) => {
  const phone = await openPhone(employee);
  const feedUrl = await shareCalendarLink(phone);

  await phone.pressButton('Turn off calendar link');
  await phone.pressButton('Turn off');

  await expect(phone.getButton('Turn on calendar link')).toBeVisible();
  expect((await fetch(feedUrl)).status).toBe(404);
});
