import { describe, expect } from 'vitest';

import { listItems } from '../support/listItems';
import { it } from '../support/locationFixtures';
import { listNotificationTitles } from '../support/notifications';
import {
  buildPostedShift,
  buildUpcomingShift,
  listAvailableShifts,
  postShift,
  publishShifts,
  publishUpcomingShift,
} from '../support/rosterRequests';

function publishAvailableShifts(connector, locations) {
  return publishShifts(
    connector,
    locations.map((location, index) =>
      buildUpcomingShift(null, { externalId: `S${index}`, location }),
    ),
  );
}

describe('available shifts', () => {
  it.for([
    ['HARBOUR ST', 1],
    ['', 1],
    ['Airport', 0],
  ])(
    'at %j are listed %i times for Harbour St staff',
    async ([location, count], { connector, harbourEmployee }) => {
      await publishAvailableShifts(connector, [location]);

      expect(await listAvailableShifts(harbourEmployee)).toHaveLength(count);
    },
  );

  it('are all listed for staff with no location', async ({ connector, employee }) => {
    await publishAvailableShifts(connector, ['Harbour St', 'Airport']);

    expect(await listAvailableShifts(employee)).toHaveLength(2);
  });

  it('are counted in a notification only for those who may take them', async ({
    connector,
    employee,
    harbourEmployee,
    airportEmployee,
  }) => {
    await publishAvailableShifts(connector, ['Harbour St', 'harbour st', 'Pier Rd']);

    expect(await listNotificationTitles(employee)).toEqual(['3 shifts available']);
    expect(await listNotificationTitles(harbourEmployee)).toEqual(['2 shifts available']);
    expect(await listNotificationTitles(airportEmployee)).toEqual([]);
  });

  it('that move notify only the staff who could not take them before', async ({
    connector,
    employee,
    airportEmployee,
  }) => {
    await publishUpcomingShift(connector, null);

    await publishUpcomingShift(connector, null, { location: 'Airport' });

    expect(await listNotificationTitles(employee)).toEqual(['Shift available']);
    expect(await listNotificationTitles(airportEmployee)).toEqual(['Shift available']);
  });
});

describe('a location manager', () => {
  it('posts a shift at their location in any letter case', async ({ harbourManager }) => {
    const response = await harbourManager.post(
      '/posted-shifts',
      buildPostedShift({ location: 'harbour st' }),
    );

    expect(response.status).toBe(200);
  });

  it('lists a shift that another manager posted there', async ({ manager, harbourManager }) => {
    const { id } = await postShift(manager);

    expect(await listItems(harbourManager, '/posted-shifts')).toMatchObject([{ id }]);
  });

  it('manages the shifts of an unmanaged location', async ({ airportManager }) => {
    const { id } = await postShift(airportManager);

    expect(await listItems(airportManager, '/posted-shifts')).toMatchObject([{ id }]);
  });
});
