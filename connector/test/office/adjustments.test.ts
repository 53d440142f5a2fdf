import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { renderAdjustments } from '../../src/office/views/payDay/adjustments';

it('links to the next page of over 200 adjustments', () => {
  const adjustment = { firstName: 'Priya', lastName: 'Nair', date: '2027-03-08', minutes: 60 };
  const entries = range(201).map((index) => ({ ...adjustment, key: String(index) }));

  const html = renderAdjustments(entries, new URL('http://127.0.0.1/pay-day'));

  expect(String(html)).toContain('href="/pay-day?adjustments=2"');
});
