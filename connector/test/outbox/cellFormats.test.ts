import { describe, expect, it } from 'vitest';

import { formatZonedDateTime } from '../../src/outbox/cellFormats';
import { formatCsv } from '../../src/table/formatCsv';

describe('formatCsv', () => {
  it('quotes a cell that contains a semicolon', () => {
    expect(formatCsv([['Bar;=1+1', 'Quay']])).toBe('\ufeff"Bar;=1+1",Quay\r\n');
  });

  it.for(['+61412345678', '-1+1', '@SUM(A1)', '=1+1\nnote', '-1.0\n=1'])('escapes %j', (text) => {
    expect(formatCsv([[text]]).trim()).toBe(`"'${text}"`);
  });
});

describe('formatZonedDateTime', () => {
  it.for([
    ['2027-04-03T15:30:00Z', 'Australia/Sydney', '2027-04-04T02:30:00+11:00'],
    ['2027-04-03T16:30:00Z', 'Australia/Sydney', '2027-04-04T02:30:00+10:00'],
    ['2027-01-04T12:00:00Z', 'America/St_Johns', '2027-01-04T08:30:00-03:30'],
  ])('formats %s in %s as %s', ([instant, timezone, expectedText]) => {
    expect(formatZonedDateTime(instant, timezone)).toBe(expectedText);
  });
});
