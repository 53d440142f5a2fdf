import { expect, it } from 'vitest';

import { getDuePayPeriod, getPayPeriod } from '../../src/payDay/payPeriod';

it.for([
  ['weekly', '2027-03-08', '2027-03-14', '2027-03-08', '2027-03-14'],
  ['fortnightly', '2027-03-08', '2027-03-07', '2027-02-22', '2027-03-07'],
  ['four-weekly', '2027-03-08', '2027-04-05', '2027-04-05', '2027-05-02'],
  ['semimonthly', '2027-03-08', '2027-03-15', '2027-03-01', '2027-03-15'],
  ['semimonthly', '2027-03-08', '2028-02-16', '2028-02-16', '2028-02-29'],
  ['monthly', '2027-01-26', '2027-03-10', '2027-02-26', '2027-03-25'],
  ['monthly', '2027-01-31', '2027-03-01', '2027-02-28', '2027-03-30'],
])('returns the %s period from %s that contains %s', ([frequency, startDate, date, from, to]) => {
  expect(getPayPeriod({ frequency, startDate }, date)).toEqual({ from, to });
});

it('keeps a period due that was exported before its end', () => {
  const period = { from: '2027-03-01', to: '2027-03-07' };
  const schedule = { frequency: 'weekly', startDate: '2027-03-01' };

  expect(getDuePayPeriod(schedule, '2027-03-09', [{ period, date: '2027-03-05' }])).toEqual(period);
});
