import { describe, expect } from 'vitest';

import { listItems } from '../../../backend/test/support/listItems';
import { publishUpcomingShift } from '../../../backend/test/support/rosterRequests';
import { it } from '../support/fixtures';

const HEADER = 'Location,Latitude,Longitude,Radius metres';
const ROW = 'Harbour St,-33.8587,151.2086,60';

describe('sites file', () => {
  it.for([
    ['decimal points', [HEADER, ROW]],
    ['decimal commas', [HEADER.replaceAll(',', ';'), 'Harbour St;-33,8587;151,2086;60']],
  ])('publishes a site written with %s', async ([, lines], { cli, connector, employee }) => {
    await publishUpcomingShift(connector, employee);

    await cli.syncFile('sites.csv', lines);

    expect(await listItems(employee, '/work-sites')).toEqual([
      { location: 'Harbour St', lat: -33.8587, lng: 151.2086, radiusM: 60 },
    ]);
  });

  it('removes a row that is marked Removed', async ({ cli }) => {
    await cli.syncFile('sites.csv', [HEADER, ROW]);

    const { summary } = await cli.syncFile('sites.csv', [`${HEADER},Removed`, `${ROW},yes`]);

    expect(summary).toContain('0 work sites added, 0 changed, 1 cancelled');
  });

  it.for([
    ['Pier,151.2086,-33.8587,60', 'Row 3, Latitude: "151.2086" is more than 90.'],
    ['Pier,-122.4194,37.7749,60', 'Row 3, Latitude: "-122.4194" is less than -90.'],
    [
      'Pier,-33.86,151.21,60',
      'Row 3, Latitude: "-33.86" is not exact enough. Give it and the Longitude four or more decimal places.',
    ],
    [
      'Pier,33.8587° S,151.2086° E,60',
      'Row 3, Latitude: "33.8587° S" must be only a number, with a minus sign for south or west, like -33.8587.',
    ],
    ['Pier,-33.8587,151.2086,2', 'Row 3, Radius metres: "2" is less than 10.'],
    ['Pier,-33.8587,151.2086,60.5', 'Row 3, Radius metres: "60.5" must be a whole number.'],
    [
      'HARBOUR ST,-33.8587,151.2086,60',
      'Row 3, Location: "HARBOUR ST" repeats an earlier location.',
    ],
  ])('rejects %s', async ([row, expectedError], { cli }) => {
    const { details } = await cli.syncFile('sites.csv', [HEADER, ROW, row]);

    expect(details).toContain(expectedError);
  });
});
