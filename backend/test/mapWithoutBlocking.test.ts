import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { mapWithoutBlocking } from '../src/services/mapWithoutBlocking';

describe('mapWithoutBlocking', () => {
  it('returns the results in order', async () => {
    expect(await mapWithoutBlocking(range(25), (value) => value + 1)).toEqual(range(1, 26));
  });

  it('runs a pending callback after ten items', async () => {
    const calls = [];
    setImmediate(() => calls.push('callback'));

    await mapWithoutBlocking(range(25), (value) => calls.push(value));

    expect(calls.indexOf('callback')).toBe(10);
  });
});
