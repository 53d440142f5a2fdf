import { fetchCalendarEvents } from '../backend/test/support/calendarFeeds';
import { publishUpcomingShift } from '../backend/test/support/rosterRequests';
import { expect, test } from './support/fixtures';

test('the shared calendar link serves the roster until it is turned off', async ({
  connector,
  employee,
  openPhone,
}) => {
  await publishUpcomingShift(connector, employee);
  const phone = await openPhone(employee);
  await phone.selectAccountMenuItem('Settings');
  await phone.pressButton(/^Calendar link/);

  await phone.pressButton('Turn on calendar link');
  await phone.pressButton('Share link');

  const [feedUrl] = await phone.page.evaluate('devEnvironment.services.device.sharedTexts');
  expect(await fetchCalendarEvents(feedUrl)).toMatchObject([
    { start: '2027-03-10T22:00:00Z', location: 'Harbour St' },
  ]);

  await phone.pressButton('Turn off calendar link');
  await phone.pressButton('Turn off');

  await expect(phone.getButton('Turn on calendar link')).toBeVisible();
  expect((await fetch(feedUrl)).status).toBe(404);
});
