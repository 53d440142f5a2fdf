import { describe, expect } from 'vitest';

import { exportRecords } from '../support/exportRequests';
import { it } from '../support/fixtures';
import {
  buildLeaveBlock,
  buildLeaveRequest,
  createApprovedBlock,
  endSeries,
  listLeaveBlocks,
  listLeaveRequests,
  publishLeaveBlocks,
  requestLeave,
  sendLeaveDecision,
  SERIES,
} from '../support/leaveRequests';
import { listItems } from '../support/listItems';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const ALL_DATES = '03-23 03-25 03-30 04-01 04-06 04-08';

function buildOneDate(date) {
  return { start: date, end: date, weekdays: undefined };
}

/** Publishes `SERIES` once with each of `overridesList`, without ids by default. */
function publishSeries(employee, overridesList = [{}], replaceRange?) {
  const rows = overridesList.map((overrides) =>
    buildLeaveBlock(employee, { ...SERIES, externalId: undefined, ...overrides }),
  );
  return publishLeaveBlocks(employee.business.connector, rows, replaceRange);
}

/** Formats the start of each item in the last three weeks of `SERIES`. */
async function formatDates(employee) {
  const blocks = await listLeaveBlocks(employee, { from: '2027-03-22', to: '2027-04-11' });
  return blocks
    .map(({ start }) => start.slice(5))
    .sort()
    .join(' ');
}

describe('GET /leave-blocks', () => {
  it('lists a repeating block as single dates by default', async ({ employee }) => {
    await createApprovedBlock(employee, SERIES);

    expect(await listLeaveBlocks(employee)).toMatchObject([
      { start: '2027-03-30', end: '2027-03-30', startTime: '13:00' },
      { start: '2027-04-01', end: '2027-04-01', startTime: '13:00' },
    ]);
  });

  it('lists it once with expand=false', async ({ employee }) => {
    await createApprovedBlock(employee, SERIES);

    const path = '/leave-blocks?from=2027-03-29&to=2027-04-04&expand=false';

    expect(await listItems(employee, path)).toMatchObject([SERIES]);
  });
});

describe('a request', () => {
  it.for([
    ['2027-03-24', 200],
    ['2027-03-25', 409],
  ])('for %s within a repeating block returns %i', async ([date, status], { employee }) => {
    await createApprovedBlock(employee, SERIES);

    const body = buildLeaveRequest({ ...SERIES, ...buildOneDate(date) });

    expect((await employee.post('/leave-requests', body)).status).toBe(status);
  });

  it('is approved by rows for each of its weekdays', async ({ employee }) => {
    await requestLeave(employee, SERIES);

    await publishSeries(employee, [{ weekdays: ['tue'] }, { weekdays: ['thu'] }]);

    expect(await listLeaveRequests(employee)).toMatchObject([{ status: 'approved' }]);
  });

  it('creates its repeating block when one date is published', async ({ connector, employee }) => {
    const request = await requestLeave(employee, SERIES);
    await publishSeries(employee, [buildOneDate('2027-03-16')]);

    await sendLeaveDecision(connector, request, 'approved');

    expect(await formatDates(employee)).toBe(ALL_DATES);
  });
});

describe('an approved repeating block', () => {
  const equivalentPublishes = [
    ['a row for one date', [buildOneDate('2027-03-25')], undefined],
    ['a row for one date in a replaceRange', [buildOneDate('2027-03-25')], MARCH],
    ['a row for its dates in a replaceRange', [{ end: MARCH.to }], MARCH],
    ['a row that omits weekdays', [{ weekdays: undefined }], MARCH],
  ];

  describe.each(equivalentPublishes)('after %s', (_name, rows, replaceRange) => {
    it('has the same dates, also when the publish is repeated', async ({ employee }) => {
      await createApprovedBlock(employee, SERIES);

      await publishSeries(employee, rows, replaceRange);
      await publishSeries(employee, rows, replaceRange);

      expect(await formatDates(employee)).toBe(ALL_DATES);
    });

    it('has no change mark', async ({ employee }) => {
      await createApprovedBlock(employee, SERIES);

      await publishSeries(employee, rows, replaceRange);

      expect(await listItems(employee, '/changed-leave-blocks')).toEqual([]);
    });
  });

  it('takes other weekdays only within replaceRange', async ({ employee }) => {
    await createApprovedBlock(employee, SERIES);

    await publishSeries(employee, [{ end: MARCH.to, weekdays: ['tue'] }], MARCH);

    expect(await formatDates(employee)).toBe('03-23 03-30 04-01 04-06 04-08');
  });

  it('marks only the date whose times a row changes', async ({ employee }) => {
    await createApprovedBlock(employee, SERIES);

    await publishSeries(employee, [{ ...buildOneDate('2027-03-25'), endTime: '15:00' }]);

    expect(await listItems(employee, '/changed-leave-blocks')).toMatchObject([
      { start: '2027-03-25', endTime: '15:00' },
    ]);
  });

  it('marks a change of weekdays', async ({ employee }) => {
    await createApprovedBlock(employee, SERIES);

    await publishSeries(employee, [{ weekdays: ['tue'] }]);

    expect(await listItems(employee, '/changed-leave-blocks')).toMatchObject([
      { weekdays: ['tue'], unacknowledgedChange: { previous: { weekdays: ['tue', 'thu'] } } },
    ]);
  });
});

describe('a published repeating block', () => {
  it('keeps its dates after a replaceRange that omits it', async ({ employee }) => {
    await publishSeries(employee);

    await publishSeries(employee, [], MARCH);

    expect(await formatDates(employee)).toBe('04-01 04-06 04-08');
  });

  it('is not doubled when it is omitted and then listed again', async ({ employee }) => {
    await publishSeries(employee);
    await publishSeries(employee, [], MARCH);

    await publishSeries(employee, [{}], MARCH);

    expect(await formatDates(employee)).toBe(ALL_DATES);
  });

  it.for([MARCH, { from: '2027-04-01', to: '2027-04-04' }])(
    'keeps its other dates when a row lists only those in %o',
    async (range, { employee }) => {
      await publishSeries(employee);

      await publishSeries(employee, [{ start: range.from, end: range.to }], range);

      expect(await formatDates(employee)).toBe(ALL_DATES);
    },
  );

  it('is shortened by a row that ends before replaceRange does', async ({ employee }) => {
    await publishSeries(employee);

    await publishSeries(employee, [{ end: '2027-03-23' }], { ...MARCH, to: '2027-04-30' });

    expect(await formatDates(employee)).toBe('03-23');
  });
});

describe('ending a repeating block', () => {
  it('keeps the dates before availableFrom', async ({ employee }) => {
    await createApprovedBlock(employee, SERIES);

    await endSeries(employee, '2027-03-25');

    expect(await formatDates(employee)).toBe('03-23');
  });

  it('ends every block that publishing divided it into', async ({ employee }) => {
    await createApprovedBlock(employee, SERIES);
    await publishSeries(employee, ['2027-03-02', '2027-03-30'].map(buildOneDate));

    await endSeries(employee, '2027-03-25');

    expect(await formatDates(employee)).toBe('03-23');
  });

  it.for([
    ['ends a block that continues it', '2027-03-31', '03-23'],
    ['keeps a block that starts over a week after it', '2027-03-25', '03-23 04-06 04-08'],
  ])('%s', async ([, end, expectedDates], { employee }) => {
    await publishSeries(employee, [{ end }, { start: '2027-04-05' }]);

    await endSeries(employee, '2027-03-25');

    expect(await formatDates(employee)).toBe(expectedDates);
  });

  it('rejects a past availableFrom', async ({ employee }) => {
    await publishSeries(employee);

    expect((await endSeries(employee, '2027-03-09')).status).toBe(400);
  });

  it('rejects a block that does not repeat', async ({ employee }) => {
    await publishSeries(employee, [{ weekdays: null }]);

    expect((await endSeries(employee, '2027-03-25')).status).toBe(409);
  });

  it('is exported once after a retry', async ({ connector, employee }) => {
    await publishSeries(employee);
    await endSeries(employee, '2027-03-25');
    const firstEndings = await exportRecords(connector, 'leaveEndings');

    await endSeries(employee, '2027-03-25');

    expect([...firstEndings, ...(await exportRecords(connector, 'leaveEndings'))]).toMatchObject([
      { ...SERIES, start: '2027-03-25', employeeExternalId: employee.externalId },
    ]);
  });

  it.for([
    ['with an id', [{ externalId: 'L1' }]],
    ['without an id', [{}]],
    ['without weekdays', [{ weekdays: undefined }]],
    ['under another type', [{ type: 'Study' }]],
    ['by weekday', [{ weekdays: ['tue'] }, { weekdays: ['thu'] }]],
    ['by date', ['2027-03-02', '2027-03-23', '2027-03-30'].map(buildOneDate)],
  ])('is not undone by stale rows %s', async ([, rows], { employee }) => {
    await createApprovedBlock(employee, SERIES);
    await publishSeries(employee, rows, MARCH);
    await endSeries(employee, '2027-03-25');

    const counts = await publishSeries(employee, rows, MARCH);

    expect(counts).toMatchObject({ addedCount: 0, changedCount: 0, cancelledCount: 0 });
    expect(await formatDates(employee)).toBe('03-23');
  });

  it('is not undone by a stale row after a second ending', async ({ employee }) => {
    await publishSeries(employee);
    await endSeries(employee, '2027-04-01');
    await endSeries(employee, '2027-03-25');

    await publishSeries(employee);

    expect(await formatDates(employee)).toBe('03-23');
  });

  it('does not affect a row with other times', async ({ employee }) => {
    await publishSeries(employee);
    await endSeries(employee, '2027-03-25');

    await publishSeries(employee, [{ ...buildOneDate('2027-03-30'), endTime: '15:00' }]);

    expect(await formatDates(employee)).toBe('03-23 03-30');
  });

  it('does not affect dates that are approved again', async ({ employee }) => {
    await publishSeries(employee);
    await endSeries(employee, '2027-03-25');
    await createApprovedBlock(employee, { ...SERIES, start: '2027-04-01' });

    await publishSeries(employee, [{}, { start: '2027-04-01' }]);

    expect(await formatDates(employee)).toBe('03-23 04-01 04-06 04-08');
  });
});
