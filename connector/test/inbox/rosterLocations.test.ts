import { countBy, range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import { publishTestEmployee } from '../../../dev/harness/testAccounts';
import { itWithEmployee as it } from '../support/fixtures';
import { answerQuestion } from '../support/questions';
import { listRosteredShifts, ROSTER_HEADER } from '../support/rosterFiles';

const TIMES_BY_LOCATION = { Quay: '06:00,13:00', Wharf: '17:00,22:00' };

function buildRows(location, dayCount) {
  return range(dayCount).map(
    (index) => `1001,${11 + index}/3/2027,${TIMES_BY_LOCATION[location]},Bar,${location}`,
  );
}

function syncRoster(cli, fileName, ...rowLists) {
  return cli.syncFile(fileName, [ROSTER_HEADER, ...rowLists.flat()]);
}

async function countShifts(employee) {
  return countBy(await listRosteredShifts(employee), (shift) => shift.location);
}

describe("one location's file with a row at another location", () => {
  async function syncQuayFileWithWharfRow(cli, wharfShiftCount = 8) {
    await syncRoster(cli, 'roster-quay.csv', buildRows('Quay', 20));
    await syncRoster(cli, 'roster-wharf.csv', buildRows('Wharf', wharfShiftCount));
    return syncRoster(cli, 'roster-quay.csv', buildRows('Quay', 20), buildRows('Wharf', 1));
  }

  it('asks about that location, and lists its shifts', async ({ cli }) => {
    const { details } = await syncQuayFileWithWharfRow(cli);

    expect(details.slice(0, 2)).toEqual([
      'The file would cancel 7 of the 8 shifts at Wharf from 11 Mar 2027 to 30 Mar 2027. Is it complete?',
      'Priya Nair (1001), 12 Mar 2027, 17:00 to 22:00, Bar, Wharf',
    ]);
  });

  it('asks about a location that has only a few shifts', async ({ cli }) => {
    const { details } = await syncQuayFileWithWharfRow(cli, 3);

    expect(details[0]).toContain('would cancel 2 of the 3 shifts at Wharf');
  });

  it("keeps that location's shifts for later files after the answer no", async ({
    cli,
    numberedEmployee,
  }) => {
    await syncQuayFileWithWharfRow(cli);
    await answerQuestion(cli, 'no');

    await syncRoster(cli, 'roster-quay.csv', buildRows('Quay', 21), buildRows('Wharf', 4));

    expect(await countShifts(numberedEmployee)).toEqual({ Quay: 21, Wharf: 8 });
  });
});

it('asks when several small locations lose most of their shifts', async ({ cli }) => {
  const fileName = 'roster-2027-03-01-2027-03-31.csv';
  await syncRoster(cli, fileName, buildRows('Quay', 5), buildRows('Wharf', 5));

  const { details } = await syncRoster(cli, fileName, buildRows('Quay', 1), buildRows('Wharf', 1));

  expect(details[0]).toContain('would cancel 8 of the 10 shifts from');
});

describe('a file that moves the last shift of a location', () => {
  const MOVED_ROW = '1001,11/3/2027,17:00,22:00,Bar,Quay';

  async function syncMovedShift(cli, fileName = 'roster-2027-03-10.csv') {
    await syncRoster(cli, fileName, buildRows('Quay', 2), buildRows('Wharf', 1));
    return syncRoster(cli, fileName, buildRows('Quay', 2), [MOVED_ROW]);
  }

  it('changes nothing until its question is answered', async ({ cli, numberedEmployee }) => {
    const { details } = await syncMovedShift(cli);

    expect(details[0]).toMatch(/^The file has no shifts at Wharf.*whole business's roster\?$/);
    expect(await countShifts(numberedEmployee)).toEqual({ Quay: 2, Wharf: 1 });
  });

  it.for([
    ['yes', { Quay: 3 }],
    ['no', { Quay: 3, Wharf: 1 }],
  ])(
    'after the answer %s leaves %j',
    async ([answer, expectedCounts], { cli, numberedEmployee }) => {
      await syncMovedShift(cli);

      await answerQuestion(cli, answer);

      expect(await countShifts(numberedEmployee)).toEqual(expectedCounts);
    },
  );

  it.for(['yes', 'no'])("remembers %s for the next night's file", async (answer, { cli }) => {
    await syncMovedShift(cli);
    await answerQuestion(cli, answer);

    expect((await syncMovedShift(cli, 'roster-2027-03-11.csv')).exitCode).toBe(0);
  });
});

it('asks when a file omits the last shift of a location', async ({ cli }) => {
  await syncRoster(cli, 'roster.csv', buildRows('Quay', 2), buildRows('Wharf', 1));

  const { details } = await syncRoster(cli, 'roster.csv', buildRows('Quay', 2));

  expect(details[0]).toMatch(/^The file has no shifts at Wharf.*whole business's roster\?$/);
});

it('lists each change in a dry run', async ({ cli }) => {
  await syncRoster(cli, 'roster.csv', buildRows('Quay', 2));
  const rows = ['1001,11/3/2027,07:00,13:00,Bar,Quay', ',13/3/2027,18:00,02:00,Floor,Quay'];

  const { details } = await cli.syncFile('roster.csv', [ROSTER_HEADER, ...rows], '--dry-run');

  expect(details).toEqual([
    'roster.csv: 1 shift would be added, 1 changed, 1 cancelled, 0 unchanged.',
    'Changed: Priya Nair (1001), 11 Mar 2027, 07:00 to 13:00 (was 06:00 to 13:00), Bar, Quay',
    'Added: Available, 13 Mar 2027, 18:00 to 14 Mar 2027 02:00, Floor, Quay',
    'Cancelled: Priya Nair (1001), 12 Mar 2027, 06:00 to 13:00, Bar, Quay',
    '1 employee would be notified.',
  ]);
});

it('notes an employee who is rostered twice at once', async ({ cli }) => {
  await syncRoster(cli, 'roster-quay.csv', buildRows('Quay', 1));

  const result = await syncRoster(cli, 'roster-wharf.csv', [
    '1001,11/3/2027,12:00,18:00,Bar,Wharf',
  ]);

  expect(result).toMatchObject({
    exitCode: 0,
    details: [
      'Row 2: Priya Nair is rostered twice at once: Thu 11 March, 12:00 pm – 6:00 pm at Wharf, and Thu 11 March, 6:00 am – 1:00 pm at Quay.',
    ],
  });
});

it('notes an employee who is rostered after their End date', async ({ business, cli }) => {
  await publishTestEmployee(business, { externalId: '1001', employmentEndDate: '2027-03-10' });

  expect(await syncRoster(cli, 'roster.csv', buildRows('Quay', 1))).toMatchObject({
    exitCode: 0,
    details: [
      'Row 2: Priya Nair is rostered after their End date: Thu 11 March, 6:00 am – 1:00 pm at Quay.',
    ],
  });
});
