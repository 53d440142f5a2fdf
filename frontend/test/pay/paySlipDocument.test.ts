import { createMoneyFormatter, formatHours } from '../../src/formatting/decimals';
import { buildPaySlipHtml } from '../../src/services/pay/paySlipHtml';
import { buildPaySlip } from '../support/paySlips';
import { buildProfile } from '../support/profiles';

describe('createMoneyFormatter', () => {
  it.each([
    ['AU', 'AUD', '1680', '$1,680.00'],
    ['AU', 'AUD', '-120.00', '−$120.00'],
    ['AU', 'AUD', '-0.00', '$0.00'],
    ['AU', 'AUD', '39.303600', '$39.3036'],
    ['AU', 'AUD', '900719925474099.01', '$900,719,925,474,099.01'],
    ['GB', 'GBP', '0.5', '£0.50'],
    ['DE', 'EUR', '1234.5', '€1,234.50'],
    ['KR', 'KRW', '2500000.00', '₩2,500,000'],
    ['CH', 'CHF', '12', 'CHF\u00A012.00'],
  ])('formats %s %s %s as %s', (countryCode, currency, amount, expectedText) => {
    expect(createMoneyFormatter({ countryCode, currency })(amount)).toBe(expectedText);
  });
});

describe('formatHours', () => {
  it.each([
    ['0.00', '0 hours'],
    ['1.00', '1 hour'],
    ['100', '100 hours'],
    ['76.2534', '76.2534 hours'],
  ])('formats %s as %s', (hours, expectedText) => {
    expect(formatHours(hours)).toBe(expectedText);
  });
});

describe('buildPaySlipHtml', () => {
  it('lists reimbursements after net pay, with the total paid', () => {
    const paySlip = buildPaySlip({
      reimbursements: [{ category: 'reimbursement', label: 'Parking', amount: '45' }],
    });

    expect(buildPaySlipHtml(paySlip, buildProfile())).toMatch(
      /Net pay.*\$1,696\.00.*paid on top.*Parking.*\$45\.00.*Total paid.*\$1,741\.00/s,
    );
  });

  it.each([
    'Harbour Coffee Co',
    'ABN 12 345 678 901',
    'Priya Nair',
    '15 February 2027 to 28 February 2027',
    '3 March 2027',
    'Union fees',
    'Banksia Super Fund',
    '$1,696.00',
  ])('includes %s', (expectedText) => {
    expect(buildPaySlipHtml(buildPaySlip(), buildProfile())).toContain(`>${expectedText}<`);
  });

  it.each([
    ['김민준', '김민준'],
    ['<b>&"', '&lt;b&gt;&amp;&quot;'],
  ])('writes the name and line label %s as %s', (text, expectedHtml) => {
    const paySlip = buildPaySlip({ lines: [{ label: text, amount: '1.00' }] });

    const html = buildPaySlipHtml(paySlip, buildProfile({ firstName: text, lastName: '' }));

    expect(html).toContain(`<dd>${expectedHtml}</dd>`);
    expect(html).toContain(`<td>${expectedHtml}</td>`);
  });

  it('escapes every other text field', () => {
    const business = { name: '<b>', taxNumber: '<b>' };
    const profile = buildProfile({ lastName: '<b>', externalId: '<b>', address: '<b>', business });

    expect(buildPaySlipHtml(buildPaySlip(), profile)).not.toContain('<b>');
  });

  it('writes a negative line with its sign', () => {
    const paySlip = buildPaySlip({ lines: [{ label: 'Overpayment', amount: '-120.00' }] });

    expect(buildPaySlipHtml(paySlip, buildProfile())).toContain('<td>−$120.00</td>');
  });

  it('omits the fields that were not published', () => {
    const profile = buildProfile({ address: null, business: { taxNumber: null } });

    const html = buildPaySlipHtml(buildPaySlip({ bankLast4: null }), profile);

    expect(html).not.toMatch(/null|undefined|ABN|Address|Bank account|Year to date|Amended/);
  });

  it.each([
    ['AU', 'Super'],
    ['NZ', 'KiwiSaver'],
    ['GB', 'Pension'],
  ])('labels retirement in %s as %s', (countryCode, expectedLabel) => {
    const profile = buildProfile({ business: { countryCode } });

    expect(buildPaySlipHtml(buildPaySlip(), profile)).toContain(`>${expectedLabel}</th>`);
  });
});
