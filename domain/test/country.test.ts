import { expect, it } from 'vitest';

import { findTimezoneCountry } from '../src/country';

it.each([
  ['America/New_York', { countryCode: 'US', currency: 'USD' }],
  ['us/eastern', { countryCode: 'US', currency: 'USD' }],
  ['Europe/London', { countryCode: 'GB', currency: 'GBP' }],
  ['Europe/Oslo', { countryCode: 'NO', currency: 'NOK' }],
  ['Europe/Zurich', { countryCode: 'CH', currency: 'CHF' }],
  ['Asia/Kolkata', { countryCode: 'IN', currency: 'INR' }],
  ['UTC', undefined],
])('findTimezoneCountry maps %s to %j', (timezone, expectedCountry) => {
  expect(findTimezoneCountry(timezone)).toEqual(expectedCountry);
});
