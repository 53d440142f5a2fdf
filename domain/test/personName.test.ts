import { describe, expect, it } from 'vitest';

import { formatNames } from '../src/personName';

describe('formatNames, with a maxNameCount of 3', () => {
  it.each([
    [['Ana'], 'Ana Lee'],
    [['Ana', 'Bo', 'Cy'], 'Ana Lee, Bo Lee and Cy Lee'],
    [['Ana', 'Bo', 'Cy', 'Di'], 'Ana Lee, Bo Lee and 2 others'],
  ])('formats %j as "%s"', (firstNames, expectedText) => {
    const people = firstNames.map((firstName) => ({ firstName, lastName: 'Lee' }));

    expect(formatNames(people, 3)).toBe(expectedText);
  });
});
