import { describe, expect } from 'vitest';

import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import {
  assignPublishedShift,
  buildUpcomingShift,
  listAvailableShifts,
  listUpcomingShifts,
  offerShift,
  postFilledShift,
  publishAvailableShift,
  publishOfferedShift,
  publishShifts,
  publishUpcomingShift,
  requestShift,
  toUpcomingInstant,
  UPCOMING_DATE,
} from '../support/rosterRequests';

const RANGE = { from: UPCOMING_DATE, to: UPCOMING_DATE };
const DAY = { start: toUpcomingInstant('09:00'), end: toUpcomingInstant('17:00') };
const EVENING = { start: toUpcomingInstant('17:00'), end: toUpcomingInstant('22:00') };

async function listRosteredShifts(employee) {
  const shifts = await listUpcomingShifts(employee);
  return shifts.filter((shift) => shift.status === 'rostered');
}

describe('an export that lists an approval under another externalId', () => {
  it('keeps a swap in which each externalId stays with its employee', async ({
    connector,
    employee,
    colleague,
  }) => {
    const dayShift = await publishOfferedShift(employee);
    const eveningShift = await publishOfferedShift(colleague, { externalId: 'S2', ...EVENING });
    await assignPublishedShift(colleague, dayShift);
    await assignPublishedShift(employee, eveningShift);

    await publishShifts(connector, [
      buildUpcomingShift(employee, EVENING),
      buildUpcomingShift(colleague, { externalId: 'S2', ...DAY }),
    ]);

    expect(await listRosteredShifts(employee)).toMatchObject([{ id: eveningShift.id, ...EVENING }]);
    expect(await listRosteredShifts(colleague)).toMatchObject([{ id: dayShift.id, ...DAY }]);
  });

  it('keeps a chain of covers in which one row is unchanged', async ({
    connector,
    employee,
    colleague,
    manager,
  }) => {
    const managerShift = await publishOfferedShift(manager, { externalId: 'S0' });
    await assignPublishedShift(colleague, await publishOfferedShift(employee));
    await assignPublishedShift(employee, managerShift);

    await publishShifts(connector, [
      buildUpcomingShift(manager, { externalId: 'S0', ...EVENING }),
      buildUpcomingShift(employee),
      buildUpcomingShift(colleague, { externalId: 'S2' }),
    ]);

    expect(await listRosteredShifts(employee)).toMatchObject([{ id: managerShift.id, ...DAY }]);
    expect(await listRosteredShifts(manager)).toMatchObject([EVENING]);
  });

  it.for([
    ['the same externalId', EVENING, DAY],
    [
      'the same externalId, while the covered one moves',
      EVENING,
      { start: toUpcomingInstant('10:00') },
    ],
    ['a new externalId and the same times', { externalId: 'S3' }, DAY],
  ])(
    'gives the former owner a shift with %s',
    async ([, ownFields, coveredFields], { connector, employee, colleague }) => {
      const shift = await publishOfferedShift(employee);
      await assignPublishedShift(colleague, shift);

      await publishShifts(
        connector,
        [
          buildUpcomingShift(employee, ownFields),
          buildUpcomingShift(colleague, { externalId: 'S2', ...coveredFields }),
        ],
        RANGE,
      );

      expect(await listRosteredShifts(employee)).toHaveLength(1);
      expect(await listUpcomingShifts(colleague)).toMatchObject([
        { id: shift.id, ...coveredFields },
      ]);
    },
  );

  it('leaves another available shift with the same externalId available', async ({
    connector,
    employee,
  }) => {
    await assignPublishedShift(employee, await publishAvailableShift(employee));

    await publishShifts(connector, [
      buildUpcomingShift(null, EVENING),
      buildUpcomingShift(employee, { externalId: 'S2' }),
    ]);

    expect(await listAvailableShifts(employee)).toMatchObject([EVENING]);
    expect(await listUpcomingShifts(employee)).toMatchObject([DAY]);
  });

  it("shows the shift once when the former owner's row is cancelled", async ({
    connector,
    employee,
    colleague,
  }) => {
    await assignPublishedShift(colleague, await publishOfferedShift(employee));

    await publishShifts(connector, [
      buildUpcomingShift(employee, { cancelled: true }),
      buildUpcomingShift(colleague, { externalId: 'S2' }),
    ]);

    expect(await listUpcomingShifts(colleague)).toMatchObject([{ status: 'rostered' }]);
  });
});

describe('a filled posted shift that is published as available, and then with its employee', () => {
  async function fillAndPublishShift({ connector, manager, employee }) {
    const shift = await postFilledShift(manager, employee);
    await publishUpcomingShift(connector, null);
    await publishUpcomingShift(connector, employee);
    return shift;
  }

  it('shows once', async ({ connector, manager, employee }) => {
    const { id } = await fillAndPublishShift({ connector, manager, employee });

    expect(await listUpcomingShifts(employee)).toMatchObject([{ id, status: 'rostered' }]);
    expect(await listAvailableShifts(manager)).toEqual([]);
  });

  it('exports the ended request for a published shift that it supersedes', async ({
    connector,
    manager,
    employee,
    colleague,
  }) => {
    await postFilledShift(manager, employee);
    await publishUpcomingShift(connector, null, { role: 'Floor' });
    const [shift] = await listAvailableShifts(colleague);
    await requestShift(colleague, shift);

    await publishUpcomingShift(connector, employee);

    expect(await exportRecords(connector, 'shiftRequests')).toContainEqual(
      expect.objectContaining({
        employeeId: colleague.id,
        shiftExternalId: shift.id,
        status: 'declined',
      }),
    );
  });

  it('exports no cancellation', async ({ connector, manager, employee }) => {
    await fillAndPublishShift({ connector, manager, employee });

    expect(await exportRecords(connector, 'postedShifts')).toEqual([]);
  });
});

describe('a covered shift that replaceRange cancelled', () => {
  it.for([
    ['at its times', 'rostered', DAY],
    ['at other times', 'cancelled', EVENING],
  ])(
    'and that is listed again %s is %s for the colleague',
    async ([, status, times], { connector, employee, colleague }) => {
      await assignPublishedShift(colleague, await publishOfferedShift(employee));
      await publishShifts(connector, [], RANGE);

      await publishShifts(connector, [buildUpcomingShift(employee, times)], RANGE);

      expect(await listUpcomingShifts(colleague)).toMatchObject([{ status }]);
    },
  );
});

describe('a stale export keeps a cover', () => {
  it("when the colleague's own shift moves to overlap it", async ({
    connector,
    employee,
    colleague,
  }) => {
    const eveningRow = buildUpcomingShift(colleague, { externalId: 'S2', ...EVENING });
    await publishShifts(connector, [eveningRow]);
    await assignPublishedShift(colleague, await publishOfferedShift(employee));

    await publishShifts(connector, [
      buildUpcomingShift(employee),
      { ...eveningRow, start: toUpcomingInstant('16:30') },
    ]);

    expect(await listRosteredShifts(employee)).toEqual([]);
  });

  it('when the colleague passed on their own shift at the same time', async ({
    connector,
    employee,
    colleague,
    manager,
  }) => {
    const rows = [
      buildUpcomingShift(employee),
      buildUpcomingShift(colleague, { externalId: 'S2' }),
    ];
    await publishShifts(connector, rows);
    const [employeeShift] = await listUpcomingShifts(employee);
    const [colleagueShift] = await listUpcomingShifts(colleague);
    await assignPublishedShift(manager, await offerShift(colleague, colleagueShift));
    await assignPublishedShift(colleague, await offerShift(employee, employeeShift));

    const counts = await publishShifts(connector, rows);

    expect(counts.unchangedCount).toBe(2);
  });
});
