import { describe, expect } from 'vitest';

import { it, PAY_PERIOD } from '../support/office';
import { buildRulesFile, ORDINARY } from '../support/payroll';

describe('the business form', () => {
  const FIELDS = {
    ...PAY_PERIOD,
    name: 'Quay Bakery',
    taxNumber: '',
    countryCode: 'AU',
    currency: 'AUD',
    weekStartsOn: '1',
    defaultBreakThresholdMinutes: '5',
    maxPaidBreakMinutes: '0',
    maxMinutesOutsideRoster: '120',
    maxUnrosteredMinutes: '10',
    canManagersFillPublishedShifts: 'true',
  };

  it("turns off managers' decisions", async ({ office, connector }) => {
    await office.submitForm('/settings', { ...FIELDS, canManagersFillPublishedShifts: 'false' });

    const { body } = await connector.get('/connector/business');
    expect(body.canManagersFillPublishedShifts).toBe(false);
  });

  it('keeps the other settings of connector.json', async ({ office }) => {
    office.writeFile('connector.json', JSON.stringify({ payPeriod: PAY_PERIOD, dateOrder: 'MDY' }));

    await office.submitForm('/settings', FIELDS);

    expect(office.readJson('connector.json')).toMatchObject({
      dateOrder: 'MDY',
      business: { name: 'Quay Bakery' },
    });
  });

  it.for(['', '-1', '25', 'five'])(
    'rejects a threshold of "%s" hours',
    async (text, { office }) => {
      const page = await office.submitForm('/settings', {
        ...FIELDS,
        defaultBreakThresholdMinutes: text,
      });

      expect(page.text).toContain('Enter a number of hours from 0 to 24');
    },
  );

  it('keeps what was typed while the server is unavailable', async ({ office }) => {
    await office.disconnect();

    const page = await office.submitForm('/settings', FIELDS);

    expect(page.text).toContain('is not available right now');
    expect(page.getFieldValue('name')).toBe('Quay Bakery');
  });
});

describe('the payroll form', () => {
  it('saves the layout and its jobs', async ({ office }) => {
    await office.submitForm('/settings/payroll', {
      layout: 'myob',
      encoding: '',
      jobs: 'Harbour St = 100\r\n',
    });

    expect(office.readJson('connector.json').payroll).toEqual({
      layout: 'myob',
      jobs: { 'Harbour St': '100' },
    });
  });

  it('redirects to the pay rules that the layout needs', async ({ office }) => {
    expect((await office.submitForm('/settings/payroll', { layout: 'myob' })).path).toBe(
      '/settings/pay-rules',
    );
  });

  it('requires the company of the QuickBooks layout', async ({ office }) => {
    const page = await office.submitForm('/settings/payroll', { layout: 'quickbooks' });

    expect(page.text).toMatch(/Company name QuickBooks.* needs this/);
  });
});

describe('the pay rules form', () => {
  const FIELDS = {
    groupName: 'default',
    'name-0': 'Evening',
    'from-0': '19:00',
    'to-0': '00:00',
    'name-1': 'Ordinary',
    holidays: '2027-01-26',
    date: '2027-03-10',
    startTime: '17:00',
    endTime: '22:00',
    breakMinutes: '0',
  };
  const UNREACHABLE_FIELDS = { ...FIELDS, 'isOvertime-0': 'true' };

  it('categorizes the sample shift by rules that are not saved', async ({ office }) => {
    const page = await office.submitForm('/settings/pay-rules', FIELDS);

    expect(page.text).toContain('Ordinary 2.00 hours Evening 3.00 hours');
    expect(office.listFiles('.')).not.toContain('pay-rules.json');
  });

  it('writes pay-rules.json', async ({ office }) => {
    await office.submitForm('/settings/pay-rules/save', FIELDS);

    expect(office.readJson('pay-rules.json')).toEqual({
      holidays: ['2027-01-26'],
      groups: {
        default: {
          categories: [{ name: 'Evening', from: '19:00', to: '24:00' }, { name: 'Ordinary' }],
        },
      },
    });
  });

  it('keeps the other groups when it adds one', async ({ office }) => {
    office.writeFile('pay-rules.json', JSON.stringify(buildRulesFile({ categories: [ORDINARY] })));

    await office.submitForm('/settings/pay-rules/save', { ...FIELDS, groupName: 'Casual' });

    expect(Object.keys(office.readJson('pay-rules.json').groups)).toEqual(['default', 'Casual']);
  });

  it.for([
    [{ 'isOvertime-0': 'true' }, 'Either way Yes No Can never apply.'],
    [{ 'afterWorkedHours-0': '25' }, 'worked in the day Must be a number of hours from 0 to 24'],
    [{ weeklyOvertimeHours: '0' }, 'hours in a week Must be more than 0'],
  ])('shows the error of %o beside its field', async ([fields, expectedText], { office }) => {
    const page = await office.submitForm('/settings/pay-rules/save', { ...FIELDS, ...fields });

    expect(page.text).toContain(expectedText);
  });

  it('marks the invalid row after a blank one', async ({ office }) => {
    const fields = { ...FIELDS, 'name-1': '', 'name-2': '', 'code-2': 'ORD' };

    const page = await office.submitForm('/settings/pay-rules/save', fields);

    expect(page.text).toContain('3 Name Must be text of 1 to 100 characters');
  });

  it('rejects an unreachable category', async ({ office }) => {
    const page = await office.submitForm('/settings/pay-rules/save', UNREACHABLE_FIELDS);

    expect(page.text).toContain('Check the fields that are marked.');
    expect(office.listFiles('.')).not.toContain('pay-rules.json');
  });

  it('keeps the typed values of rejected rules', async ({ office }) => {
    const page = await office.submitForm('/settings/pay-rules/save', UNREACHABLE_FIELDS);

    expect(page.getFieldValue('from-0')).toBe('19:00');
  });

  it.for([
    [{ moveRowUp: '1' }, ['Ordinary', 'Evening']],
    [{ removeRow: '0' }, ['Ordinary']],
    [{ addRow: '0' }, ['', 'Evening', 'Ordinary']],
  ])('applies %o to the rows', async ([action, expectedNames], { office }) => {
    const page = await office.submitForm('/settings/pay-rules', { ...FIELDS, ...action });

    const fieldNames = page.html.match(/(?<= name=")name-\d+/g);
    expect(fieldNames.map(page.getFieldValue)).toEqual(expectedNames);
  });
});
