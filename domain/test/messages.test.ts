import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { countMessageCharacters, isIncomingMessage, messageSchema } from '../src/schemas/message';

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

describe('messageSchema', () => {
  it('parses a version 1 message, which has no groupMessageId', () => {
    const message = {
      id: randomUUID(),
      businessId: randomUUID(),
      threadEmployeeId: randomUUID(),
      sequenceNumber: 1,
      senderId: randomUUID(),
      sender: { firstName: 'Priya', lastName: 'Nair' },
      body: 'Running late',
      sentAt: '2027-03-08T00:00:00.000Z',
      readAt: null,
    };

    expect(messageSchema.parse(message).groupMessageId).toBeNull();
  });
});
