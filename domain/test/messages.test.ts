import { describe, expect, it } from 'vitest';

import { countMessageCharacters, isIncomingMessage } from '../src/schemas/message';

describe('countMessageCharacters', () => {
  it.each([
    [' a b\n', 3],
    ['안녕', 2],
    ['😀', 1],
    ['👍🏽', 2],
  ])('counts %j as %i', (body, expectedCount) => {
    expect(countMessageCharacters(body)).toBe(expectedCount);
  });
});

describe('isIncomingMessage', () => {
  it.each([
    ['employee', 'manager', true],
    ['employee', 'employee', false],
    ['manager', 'employee', true],
    ['manager', 'manager', false],
    ['manager', 'secondManager', false],
  ])('from %s, viewed by %s, is %s', (senderId, viewerId, expected) => {
    expect(isIncomingMessage({ senderId, threadEmployeeId: 'employee' }, viewerId)).toBe(expected);
  });
});
