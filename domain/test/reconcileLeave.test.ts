import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { findLeaveOverlap } from '../src/roster/leavePeriods';
import { reconcileLeave } from '../src/roster/reconcileLeave';
import { createLeaveBlock } from '../src/roster/storedLeaveBlock';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

function buildLeave(start, end = start, fields = {}) {
  return {
    employeeId: 'A',
    kind: 'leave',
    type: 'Annual',
    start: `2027-${start}`,
    end: `2027-${end}`,
    startTime: null,
    endTime: null,
    ...fields,
  };
}

function buildApprovedBlock(start, end) {
  return createLeaveBlock({ ...buildLeave(start, end), id: randomUUID(), source: 'app' });
}

/** Returns every block after the publish. */
function publishLeave(storedBlocks, rows, replaceRange?) {
  const input = { rows, storedBlocks, replaceRange, businessId: 'business', createId: randomUUID };
  const newBlocks = reconcileLeave(input).map(({ after }) => after);
  return [...new Map([...storedBlocks, ...newBlocks].map((block) => [block.id, block])).values()];
}

function formatBlocks(blocks) {
  return blocks
    .filter((block) => !block.isCancelled)
    .map(({ type, start, end }) => `${start.slice(5)} ${end.slice(5)} ${type}`)
    .sort();
}

describe('an approved fortnight', () => {
  const blocks = [buildApprovedBlock('03-08', '03-21')];

  describe.each([
    [
      'by day',
      [buildLeave('03-08'), buildLeave('03-09')],
      ['03-08 03-08 Annual', '03-09 03-09 Annual'],
    ],
    [
      'in two parts',
      [buildLeave('03-08', '03-14'), buildLeave('03-15', '03-21')],
      ['03-08 03-14 Annual', '03-15 03-21 Annual'],
    ],
    ['shorter', [buildLeave('03-09', '03-12', { type: 'ANNUAL' })], ['03-09 03-12 ANNUAL']],
  ])('that is published %s', (_, rows, expectedBlocks) => {
    it.each([MARCH, undefined])('is replaced with the replaceRange %j', (replaceRange) => {
      expect(formatBlocks(publishLeave(blocks, rows, replaceRange))).toEqual(expectedBlocks);
    });

    it('is gone once the desktop system omits it', () => {
      const publishedBlocks = publishLeave(blocks, rows, MARCH);

      expect(formatBlocks(publishLeave(publishedBlocks, [], MARCH))).toEqual([]);
    });
  });

  it('stays around a day of another type', () => {
    const rows = [buildLeave('03-10', '03-10', { type: 'Sick' })];

    expect(formatBlocks(publishLeave(blocks, rows, MARCH))).toEqual([
      '03-08 03-21 Annual',
      '03-10 03-10 Sick',
    ]);
  });

  it('is replaced by another type on its exact dates', () => {
    const rows = [buildLeave('03-08', '03-21', { type: 'Holiday' })];

    expect(formatBlocks(publishLeave(blocks, rows, MARCH))).toEqual(['03-08 03-21 Holiday']);
  });

  it('stays when one of its days is published as cancelled', () => {
    const rows = [buildLeave('03-10', '03-10', { cancelled: true })];

    expect(formatBlocks(publishLeave(blocks, rows, MARCH))).toEqual(['03-08 03-21 Annual']);
  });
});

describe('dates outside replaceRange', () => {
  it('stay on both sides of it', () => {
    const blocks = publishLeave(
      [buildApprovedBlock('02-25', '04-07')],
      [buildLeave('03-01', '03-26')],
      MARCH,
    );

    expect(formatBlocks(blocks)).toEqual([
      '02-25 02-28 Annual',
      '03-01 03-26 Annual',
      '04-01 04-07 Annual',
    ]);
  });

  it('show once when the row has them too', () => {
    const blocks = publishLeave(
      [buildApprovedBlock('03-25', '04-07')],
      [buildLeave('03-26', '04-07')],
      MARCH,
    );

    expect(formatBlocks(blocks)).toEqual(['03-26 04-07 Annual']);
  });
});

describe('published leave', () => {
  it.each([
    ['in replaceRange', buildLeave('03-08'), MARCH],
    ['from before replaceRange', buildLeave('02-25', '03-02'), MARCH],
    ['with no replaceRange', buildLeave('03-08'), undefined],
    ['as cancelled', buildLeave('03-08', '03-08', { cancelled: true }), MARCH],
  ])('is unchanged when it is repeated without an id %s', (_, row, replaceRange) => {
    const blocks = publishLeave([], [row], replaceRange);

    expect(publishLeave(blocks, [row], replaceRange)).toEqual(blocks);
  });

  it('is cancelled for one employee when its id is listed for another', () => {
    const row = buildLeave('03-08', '03-08', { externalId: 'L1' });

    const blocks = publishLeave(publishLeave([], [row]), [{ ...row, employeeId: 'B' }]);

    expect(blocks).toMatchObject([
      { employeeId: 'A', externalId: null, isCancelled: true },
      { employeeId: 'B', externalId: 'L1', isCancelled: false },
    ]);
  });
});

describe('findLeaveOverlap', () => {
  function buildUnavailableTime(date, startTime, endTime, type = '') {
    return buildLeave(date, date, { kind: 'unavailable', type, startTime, endTime });
  }
  const night = buildUnavailableTime('03-08', '22:00', '06:00', 'Study');

  it.each([
    ['the same type', buildLeave('03-08', '03-12'), buildLeave('03-12', '03-15'), true],
    ['adjacent dates', buildLeave('03-08', '03-12'), buildLeave('03-13'), false],
    [
      'another type',
      buildLeave('03-08', '03-12'),
      buildLeave('03-10', '03-10', { type: 'Sick' }),
      false,
    ],
    ['the morning after a night', night, buildUnavailableTime('03-09', '02:00', '04:00'), true],
    ['the night before a morning', buildUnavailableTime('03-09', '02:00', '04:00'), night, true],
    ['the morning before a night', night, buildUnavailableTime('03-08', '02:00', '04:00'), false],
    ['another reason', night, buildUnavailableTime('03-09', null, null, 'Travel'), false],
  ])('compares a block and a request with %s', (_, block, request, expected) => {
    expect(findLeaveOverlap(request, [], [block]) !== undefined).toBe(expected);
  });
});
