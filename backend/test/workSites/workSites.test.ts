import { SECOND_WORK_SITE, TEST_WORK_SITE } from '@shiftlark/domain/testing/workSites';
import { describe, expect } from 'vitest';

import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { buildUpcomingShift, publishShifts } from '../support/rosterRequests';
import { publishWorkSites } from '../support/workSiteRequests';

describe('PUT /connector/work-sites', () => {
  it.for([
    [{}, { unchangedCount: 1 }],
    [{ location: 'Pier' }, { addedCount: 1, cancelledCount: 0 }],
    [{ radiusM: 150 }, { changedCount: 1 }],
    [{ location: 'HARBOUR ST' }, { changedCount: 1 }],
    [{ removed: true }, { cancelledCount: 1 }],
    [{ location: 'Pier', removed: true }, { unchangedCount: 1 }],
  ])('counts a republish with %j as %j', async ([change, expectedCounts], { connector }) => {
    await publishWorkSites(connector, [TEST_WORK_SITE]);

    const counts = await publishWorkSites(connector, [{ ...TEST_WORK_SITE, ...change }]);

    expect(counts).toMatchObject(expectedCounts);
  });

  it('lists a changed site in a dry run', async ({ connector }) => {
    await publishWorkSites(connector, [TEST_WORK_SITE]);

    const { changes } = await publishWorkSites(
      connector,
      [{ ...TEST_WORK_SITE, radiusM: 999 }],
      '?dryRun=true',
    );

    expect(changes).toMatchObject([
      { outcome: 'changed', before: TEST_WORK_SITE, after: { radiusM: 999 } },
    ]);
  });

  it('stores nothing in a dry run', async ({ connector }) => {
    await publishWorkSites(connector, [TEST_WORK_SITE], '?dryRun=true');

    expect(await publishWorkSites(connector, [TEST_WORK_SITE])).toMatchObject({ addedCount: 1 });
  });

  it.for([
    ['location', { location: ' harbour st ' }],
    ['location', { location: '' }],
    ['lat', { lat: 91 }],
    ['lat', { lat: 0, lng: 0 }],
    ['radiusM', { radiusM: 9 }],
  ])('returns 400 with the path %s for %j', async ([field, change], { connector }) => {
    const workSites = [TEST_WORK_SITE, { ...SECOND_WORK_SITE, ...change }];

    const response = await connector.put('/connector/work-sites', { workSites });

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(`workSites[1].${field}`);
  });
});

describe('GET /work-sites', () => {
  it("lists each site of the caller's own shifts once", async ({
    connector,
    employee,
    colleague,
  }) => {
    await publishWorkSites(connector, [TEST_WORK_SITE, SECOND_WORK_SITE]);
    await publishShifts(connector, [
      buildUpcomingShift(employee),
      buildUpcomingShift(employee, { externalId: 'S2', location: 'harbour st' }),
      buildUpcomingShift(colleague, { externalId: 'S3', location: 'Market Lane' }),
    ]);

    expect(await listItems(employee, '/work-sites')).toEqual([TEST_WORK_SITE]);
  });

  it.for([
    [{ radiusM: 150 }, [{ radiusM: 150 }]],
    [{ removed: true }, []],
  ])('follows a republish with %j', async ([change, expectedSites], { connector, employee }) => {
    await publishShifts(connector, [buildUpcomingShift(employee)]);
    await publishWorkSites(connector, [TEST_WORK_SITE]);

    await publishWorkSites(connector, [{ ...TEST_WORK_SITE, ...change }]);

    expect(await listItems(employee, '/work-sites')).toMatchObject(expectedSites);
  });
});
