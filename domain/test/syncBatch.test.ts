import { describe, expect, it } from 'vitest';

import { selectSyncBatch } from '../src/clock/syncBatch';
import { buildWorkPeriod } from './support/clockEventBuilders';

const mondayEvents = buildWorkPeriod({ date: '2027-03-08', start: '09:00', end: '17:00' });
const tuesdayEvents = buildWorkPeriod({ date: '2027-03-09', start: '09:00', end: '17:00' });

describe('selectSyncBatch', () => {
  it('returns events in time order', () => {
    const batch = selectSyncBatch([...tuesdayEvents, ...mondayEvents], 4);

    expect(batch).toEqual([...mondayEvents, ...tuesdayEvents]);
  });

  it('ends the batch at a work period boundary', () => {
    expect(selectSyncBatch([...mondayEvents, ...tuesdayEvents], 3)).toEqual(mondayEvents);
  });

  it('splits a work period that exceeds maxEventCount', () => {
    expect(selectSyncBatch(mondayEvents, 1)).toEqual([mondayEvents[0]]);
  });
});
