import { describe, expect, it } from 'vitest';

import { buildActivationLink, parseAppActivationUrl } from '../src/activationLink';

const FIELDS = { businessCode: 'HARBOUR', username: 'A&B #7?', activationCode: 'K7MQ-2XWD-9HTB' };
const QUERY = 'businessCode=HARBOUR&username=A%26B+%237%3F&activationCode=K7MQ-2XWD-9HTB';

describe('buildActivationLink', () => {
  it.each(['https://api.example', 'https://api.example/'])(
    'encodes the fields in a fragment under %s',
    (apiUrl) => {
      expect(buildActivationLink(apiUrl, FIELDS)).toBe(`https://api.example/activate#${QUERY}`);
    },
  );
});

describe('parseAppActivationUrl', () => {
  it('decodes the three fields, and no others', () => {
    expect(parseAppActivationUrl(`shiftlark://activate?${QUERY}&password=chosen`)).toEqual(FIELDS);
  });

  it.each([
    'shiftlark://activate',
    'shiftlark://activate?businessCode=HARBOUR&username=1001',
    'shiftlark://activate?%%%',
    `shiftlark://other?${QUERY}`,
  ])('returns null for %s', (url) => {
    expect(parseAppActivationUrl(url)).toBeNull();
  });
});
