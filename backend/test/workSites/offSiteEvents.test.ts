import {
  buildClockEvent,
  buildWorkPeriod,
  TEST_DATE,
  toTestInstant,
} from '@shiftlark/domain/testing/clockEventBuilders';
import {
  buildCoordinates,
  SECOND_WORK_SITE,
  TEST_WORK_SITE,
} from '@shiftlark/domain/testing/workSites';
import { describe, expect } from 'vitest';

import { requireSuccess } from '../../../dev/harness/apiClient';
import { listClockEvents, syncClockEvents, syncWorkPeriod } from '../support/clockRequests';
import { listReviewItems, postReviewDecision } from '../support/correctionRequests';
import { it } from '../support/fixtures';
import { listItems } from '../support/listItems';
import { buildPublishedShift, publishShifts } from '../support/rosterRequests';
import { publishWorkSites } from '../support/workSiteRequests';

const OFF_SITE = buildCoordinates(2000);

async function rosterAtWorkSite(employee, shiftOverrides = {}) {
  const { connector } = employee.business;
  await publishWorkSites(connector, [TEST_WORK_SITE, SECOND_WORK_SITE]);
  await publishShifts(connector, [buildPublishedShift(employee, shiftOverrides)]);
}

async function workRosteredShift(employee, eventOverrides = {}) {
  await rosterAtWorkSite(employee);
  return syncWorkPeriod(employee, eventOverrides);
}

describe('the work site of a clock event', () => {
  it("is that of the shift's location in any letter case", async ({ employee }) => {
    await rosterAtWorkSite(employee, { location: 'HARBOUR ST' });

    await syncClockEvents(employee, [buildClockEvent()]);

    expect(await listClockEvents(employee)).toMatchObject([{ workSite: TEST_WORK_SITE }]);
  });

  it('is listed in GET /team/today', async ({ employee, manager }) => {
    await workRosteredShift(employee, { end: undefined });

    expect(await listItems(manager, '/team/today')).toMatchObject([
      { clockEvents: [{ workSite: TEST_WORK_SITE }] },
    ]);
  });

  it("is never another business's", async ({ connector, employee, otherBusinessManager }) => {
    await publishWorkSites(otherBusinessManager.business.connector, [TEST_WORK_SITE]);
    await publishShifts(connector, [buildPublishedShift(employee)]);

    await syncClockEvents(employee, [buildClockEvent()]);

    expect(await listClockEvents(employee)).toMatchObject([{ workSite: null }]);
  });

  it('is the second shift’s for a late shift_off after two consecutive shifts', async ({
    connector,
    employee,
  }) => {
    await rosterAtWorkSite(employee);
    const secondShift = {
      externalId: 'S2',
      start: toTestInstant('17:00'),
      end: toTestInstant('20:00'),
      location: 'Market Lane',
    };
    await publishShifts(connector, [buildPublishedShift(employee, secondShift)]);
    const [shiftOn, shiftOff] = buildWorkPeriod({ start: '09:00', end: '20:10' });
    await syncClockEvents(employee, [shiftOn]);

    await syncClockEvents(employee, [{ ...shiftOff, ...OFF_SITE }]);

    const events = await listClockEvents(employee);
    expect(events.find(({ id }) => id === shiftOff.id).workSite).toEqual(SECOND_WORK_SITE);
  });

  it.for([
    ['moved', OFF_SITE],
    ['removed', { removed: true }],
  ])('stays when the site is %s', async ([, change], { connector, employee }) => {
    await workRosteredShift(employee, { end: undefined });

    await publishWorkSites(connector, [{ ...TEST_WORK_SITE, ...change }]);

    expect(await listClockEvents(employee)).toMatchObject([{ workSite: TEST_WORK_SITE }]);
  });
});

describe('an off-site event', () => {
  it('is accepted', async ({ employee }) => {
    await rosterAtWorkSite(employee);

    const results = await syncClockEvents(employee, [buildClockEvent(OFF_SITE)]);

    expect(results).toMatchObject([{ syncState: 'synced' }]);
  });

  it.for([
    [[['off_site']], OFF_SITE],
    [[['mocked_location', 'off_site']], { ...OFF_SITE, isLocationMocked: true }],
    [[], { ...OFF_SITE, accuracyM: 1900 }],
  ])(
    'gives the review reasons %j for %j',
    async ([expectedReasons, fields], { employee, manager }) => {
      await workRosteredShift(employee, fields);

      const items = await listReviewItems(manager);

      expect(items.map((item) => item.reasons)).toEqual(expectedReasons);
    },
  );

  it('leaves the review list once a manager confirms it', async ({ employee, manager }) => {
    const events = await workRosteredShift(employee, OFF_SITE);

    await requireSuccess(postReviewDecision(manager, employee, 'confirmed', events));

    expect(await listReviewItems(manager)).toEqual([]);
  });

  it('is a payroll exception that does not block the export', async ({ connector, employee }) => {
    await workRosteredShift(employee, OFF_SITE);

    const exceptions = await listItems(
      connector,
      `/connector/timesheet-exceptions?from=${TEST_DATE}&to=${TEST_DATE}`,
    );

    expect(exceptions).toMatchObject([{ reasons: ['off_site'], isHeldBack: false }]);
  });
});
