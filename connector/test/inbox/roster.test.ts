import { describe, expect } from 'vitest';

import { itWithEmployee as it } from '../support/fixtures';
import { listRosteredShifts, ROSTER_HEADER as HEADER } from '../support/rosterFiles';

function buildRow(day, times = '9:00,17:00', location = 'Harbour St') {
  return `1001,${day}/3/2027,${times},Barista,${location}`;
}

function buildDailyRows(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => buildRow(11 + index));
}

describe('times', () => {
  it.for([
    ['9am,5:30 PM', '2027-03-14T22:00:00.000Z', '2027-03-15T06:30:00.000Z'],
    ['18:00,02:00', '2027-03-15T07:00:00.000Z', '2027-03-15T15:00:00.000Z'],
    ['18:00,18:00', '2027-03-15T07:00:00.000Z', '2027-03-16T07:00:00.000Z'],
  ])('reads %s in the business zone', async ([times, start, end], { cli, numberedEmployee }) => {
    await cli.syncFile('roster.csv', [HEADER, buildRow(15, times)]);

    expect(await listRosteredShifts(numberedEmployee)).toMatchObject([{ start, end }]);
  });

  it.for([
    ['6pm,12:00', 'End: "12:00"'],
    ['1:00,5pm', 'Start: "1:00"'],
  ])('rejects %s, where pm is probably left out', async ([times, expectedCell], { cli }) => {
    const result = await cli.syncFile('roster.csv', [HEADER, buildRow(15, times)]);

    expect(result).toMatchObject({
      exitCode: 1,
      details: [
        `Row 2, ${expectedCell} needs am or pm, because without it the row lasts over 12 hours.`,
      ],
    });
  });

  it.for(['10pm,6:00', '7pm,7:00', '6:00,19:00', '18:00,7:00', '9:00,05:00', '9am,5am'])(
    'accepts %s without a note',
    async (times, { cli }) => {
      const result = await cli.syncFile('roster.csv', [HEADER, buildRow(15, times)]);

      expect(result).toMatchObject({ exitCode: 0, details: [] });
    },
  );

  it('accepts a long shift with a note when another row has a 24-hour time', async ({ cli }) => {
    const result = await cli.syncFile('roster.csv', [
      HEADER,
      buildRow(15),
      buildRow(16, '8:00,8:00'),
    ]);

    expect(result).toMatchObject({
      exitCode: 0,
      details: ['Row 3, End: "8:00" was read as a 24-hour time, so the row lasts over 12 hours.'],
    });
  });

  it('reports which occurrence of a repeated time was used', async ({ cli }) => {
    const result = await cli.syncFile('roster.csv', [HEADER, '1001,3/4/27,6pm,2:30,Bar,Wharf']);

    expect(result).toMatchObject({
      exitCode: 0,
      details: [
        'Row 2, End: "2:30" happens twice on 4 Apr 2027, when the clocks go back. The first was used.',
      ],
    });
  });

  it('selects the occurrence of a repeated time by its offset', async ({
    cli,
    numberedEmployee,
  }) => {
    await cli.syncFile('roster.csv', [HEADER, '1001,3/4/27,6pm,2:30+10:00,Bar,Wharf']);

    expect(await listRosteredShifts(numberedEmployee)).toMatchObject([
      { end: '2027-04-03T16:30:00.000Z' },
    ]);
  });
});

describe('without a Shift ID', () => {
  it('keeps the evening shift unchanged when the morning shift is removed', async ({
    cli,
    numberedEmployee,
  }) => {
    const eveningRow = buildRow(15, '16:00,20:00');
    await cli.syncFile('roster.csv', [HEADER, buildRow(15, '7:00,11:00'), eveningRow]);
    const [, eveningShift] = await listRosteredShifts(numberedEmployee);

    await cli.syncFile('roster.csv', [HEADER, eveningRow]);

    expect(await listRosteredShifts(numberedEmployee)).toEqual([eveningShift]);
  });

  it('ignores the order of rows', async ({ cli }) => {
    const rows = [buildRow(15, '7:00,11:00'), buildRow(15, '16:00,20:00')];
    await cli.syncFile('roster.csv', [HEADER, ...rows]);

    const { summary } = await cli.syncFile('roster.csv', [HEADER, ...rows.toReversed()]);

    expect(summary).toContain('2 unchanged');
  });

  it('publishes equal rows without an employee as available shifts', async ({
    cli,
    numberedEmployee,
  }) => {
    const row = ',15/3/2027,9:00,17:00,Barista,Harbour St';

    await cli.syncFile('roster.csv', [HEADER, row, row]);

    const { body } = await numberedEmployee.get(
      '/shifts?from=2027-03-15&to=2027-03-15&available=true',
    );
    expect(body.items).toHaveLength(2);
  });
});

describe('replaced range', () => {
  it('cancels an omitted shift between the first and last dates only', async ({ cli }) => {
    await cli.syncFile('roster.csv', [HEADER, ...buildDailyRows(5)]);

    const { summary } = await cli.syncFile('roster.csv', [HEADER, buildRow(12), buildRow(14)]);

    expect(summary).toContain('1 cancelled');
  });

  it("takes the range from the file's name", async ({ cli }) => {
    await cli.syncFile('roster.csv', [HEADER, ...buildDailyRows(5)]);

    const { summary } = await cli.syncFile('roster-2027-03-11-2027-03-14.csv', [
      HEADER,
      buildRow(12),
    ]);

    expect(summary).toContain('3 cancelled');
  });

  it("keeps another location's shifts", async ({ cli, numberedEmployee }) => {
    await cli.syncFile('roster.csv', [HEADER, buildRow(15)]);

    await cli.syncFile('roster.csv', [HEADER, buildRow(15, '18:00,22:00', 'The Wharf')]);

    expect(await listRosteredShifts(numberedEmployee)).toMatchObject([
      { location: 'Harbour St' },
      { location: 'The Wharf' },
    ]);
  });

  it('cancels nothing for a file without rows', async ({ cli, numberedEmployee }) => {
    await cli.syncFile('roster.csv', [HEADER, buildRow(15)]);

    await cli.syncFile('roster-2027-03-01-2027-03-31.csv', [HEADER]);

    expect(await listRosteredShifts(numberedEmployee)).toHaveLength(1);
  });

  it.for([
    { storedCount: 11, listedCount: 5, options: [], expectedCount: 11 },
    { storedCount: 11, listedCount: 5, options: ['--allow-mass-cancel'], expectedCount: 5 },
    { storedCount: 12, listedCount: 6, options: [], expectedCount: 6 },
    { storedCount: 6, listedCount: 1, options: [], expectedCount: 1 },
  ])(
    'keeps $expectedCount of $storedCount shifts when $listedCount are listed, with $options',
    async ({ storedCount, listedCount, options, expectedCount }, { cli, numberedEmployee }) => {
      const fileName = 'roster-2027-03-01-2027-03-31.csv';
      await cli.syncFile(fileName, [HEADER, ...buildDailyRows(storedCount)]);

      await cli.syncFile(fileName, [HEADER, ...buildDailyRows(listedCount)], ...options);

      expect(await listRosteredShifts(numberedEmployee)).toHaveLength(expectedCount);
    },
  );

  it.for([
    ['roster-2027-03-08-2027-03-14.csv', [buildRow(15)], "is outside the dates in the file's name"],
    ['roster-2027-03-21-2027-03-15.csv', [buildRow(15)], 'its first day and its last day'],
    ['roster.csv', [buildRow(15), '1001,15/3/2072,9am,5pm,Bar,Wharf'], 'is over 400 days'],
  ])('rejects the dates of %s', async ([fileName, rows, expectedError], { cli }) => {
    const { details } = await cli.syncFile(fileName, [HEADER, ...rows]);

    expect(details).toEqual([expect.stringContaining(expectedError)]);
  });
});

describe('a row with fewer values than the others', () => {
  it('is rejected when it ends before a required column', async ({ cli }) => {
    const { details } = await cli.syncFile('roster.csv', [
      HEADER,
      buildRow(15),
      '1001,16/3/2027,9:00',
    ]);

    expect(details).toEqual([
      'Row 3: There are values for only 3 of the 6 columns. Add what is missing, or remove the row.',
    ]);
  });

  it('is accepted when it omits only optional columns', async ({ cli }) => {
    const { summary } = await cli.syncFile('roster.csv', [
      `${HEADER},Notes`,
      `${buildRow(15)},Bring keys`,
      buildRow(16),
    ]);

    expect(summary).toContain('2 shifts added');
  });
});

it('reports errors of every kind at once', async ({ cli }) => {
  const { details } = await cli.syncFile('roster.csv', [
    'Weekly roster',
    HEADER,
    buildRow(15),
    '',
    '9999,31/2/2027,9:00,17:00,Barista,Harbour St',
    '01001,3/10/2027,2:30,10:00,Barista,Harbour St',
    buildRow(15),
  ]);

  expect(details).toEqual([
    'Row 5, Employee number: "9999" is not an employee number that Shiftlark knows. Check it, or add the person to your staff list.',
    'Row 5, Date: "31/2/2027" is not a day on the calendar.',
    'Row 6, Employee number: "01001" is not an employee number that Shiftlark knows. If you mean 1001, write it exactly so.',
    'Row 6, Start: "2:30" does not happen on 3 Oct 2027, because daylight saving skips it.',
    'Row 7, Employee number: "1001" repeats row 3.',
  ]);
});

describe('a large roster', () => {
  const rows = Array.from({ length: 1000 }, (_, index) => `,15/3/2027,9am,5pm,Role ${index},Bar`);

  it('is sent once if its dates have no shifts', async ({ cli }) => {
    cli.writeFile('inbox/roster.csv', [HEADER, ...rows]);

    const { statusLines } = await cli.runCommand(['sync']);

    expect(statusLines).toEqual(['Publishing 1,000 shifts from roster.csv...']);
  });

  it('is previewed first if its dates have shifts', async ({ cli }) => {
    await cli.syncFile('roster.csv', [HEADER, rows[0]]);
    cli.writeFile('inbox/roster.csv', [HEADER, ...rows]);

    const { statusLines } = await cli.runCommand(['sync']);

    expect(statusLines).toEqual([
      'Checking 1,000 shifts from roster.csv...',
      'Publishing 1,000 shifts from roster.csv...',
    ]);
  });
});
