import { describe, expect, it } from 'vitest';

import { mapWithoutBlocking } from '../src/services/mapWithoutBlocking';

describe('mapWithoutBlocking', () => {
  it('returns the results in order', async () => {
    expect(await mapWithoutBlocking([1, 2, 3], (value) => value * 2)).toEqual([2, 4, 6]);
  });

  it('runs a pending callback between two items', async () => {
    const calls = [];
    setImmediate(() => calls.push('callback'));

    await mapWithoutBlocking(['first', 'second'], (item) => calls.push(item));

    expect(calls).toEqual(['first', 'callback', 'second']);
  });
});
