import { formatFullName } from '@shiftlark/domain/personName';
import type { Business } from '@shiftlark/domain/schemas/business';
import type { Profile } from '@shiftlark/domain/schemas/employee';
import type { PaySlip, PaySlipLine } from '@shiftlark/domain/schemas/paySlip';
import { escape } from 'es-toolkit/string/escape';

import { formatDate } from '../../formatting/dates';
import { createMoneyFormatter, formatDecimal } from '../../formatting/decimals';
import {
  buildPaySlipSections,
  calculateTotalPaid,
  formatFullPayPeriod,
  formatTaxNumber,
  type PaySlipSection,
  type PaySlipSections,
} from '../../formatting/paySlips';
import { PAY_SLIP_STYLES } from './paySlipStyles';

/** A line, or a total, which has no units or rate. */
type Row = Pick<PaySlipLine, 'label' | 'amount'> & Partial<PaySlipLine>;

interface Column {
  heading: string;
  formatCell: (row: Row) => string;
}

/** Omits a column that is empty in every row. */
function selectColumns(rows: Row[], business: Business): Column[] {
  const formatMoney = createMoneyFormatter(business);
  const columns: Column[] = [
    { heading: 'Description', formatCell: ({ label }) => label },
    { heading: 'Units', formatCell: ({ units }) => (units ? formatDecimal(units) : '') },
    { heading: 'Rate', formatCell: ({ rate }) => (rate ? formatMoney(rate) : '') },
    { heading: 'This pay', formatCell: ({ amount }) => formatMoney(amount) },
    {
      heading: 'Year to date',
      formatCell: ({ yearToDate }) => (yearToDate ? formatMoney(yearToDate) : ''),
    },
  ];
  return columns.filter((column) => rows.some((row) => column.formatCell(row) !== ''));
}

function renderRow(columns: Column[], row: Row, className: 'line' | 'total' | 'net'): string {
  const cells = columns.map((column) => `<td>${escape(column.formatCell(row))}</td>`);
  return `<tr class="${className}">${cells.join('')}</tr>`;
}

function renderSection(columns: Column[], heading: string, section: PaySlipSection): string {
  return `
    <tr class="heading"><th colspan="${columns.length}">${heading}</th></tr>
    ${section.lines.map((line) => renderRow(columns, line, 'line')).join('')}
    ${renderRow(columns, section, 'total')}`;
}

function renderReimbursements(columns: Column[], sections: PaySlipSections): string {
  const { reimbursements } = sections;
  if (reimbursements.lines.length === 0) return '';
  const heading = `${reimbursements.label}, paid on top`;
  return `
    ${renderSection(columns, heading, { ...reimbursements, label: 'Total reimbursements' })}
    ${renderRow(columns, calculateTotalPaid(sections), 'net')}`;
}

function renderTable(paySlip: PaySlip, profile: Profile): string {
  const { business } = profile;
  const sections = buildPaySlipSections(paySlip, business.countryCode);
  const { gross, tax, deductions, net, retirement } = sections;
  const columns = selectColumns(
    Object.values(sections).flatMap((section) => [section, ...section.lines]),
    business,
  );
  // A table footer repeats on each page, so that a page on its own still identifies the pay slip.
  const footer = [
    business.name,
    formatFullName(profile),
    formatFullPayPeriod(paySlip),
    `Amounts in ${business.currency}`,
  ].join(' · ');

  return `
    <table>
      <thead><tr>${columns.map(({ heading }) => `<th>${heading}</th>`).join('')}</tr></thead>
      <tbody>
        ${renderSection(columns, 'Earnings', gross)}
        ${renderSection(columns, tax.label, { ...tax, label: 'Total tax' })}
        ${renderSection(columns, deductions.label, { ...deductions, label: 'Total deductions' })}
        ${renderRow(columns, net, 'net')}
        ${renderReimbursements(columns, sections)}
        ${renderSection(columns, retirement.label, { ...retirement, label: 'Total employer contributions' })}
      </tbody>
      <tfoot><tr><td colspan="${columns.length}">${escape(footer)}</td></tr></tfoot>
    </table>`;
}

function renderHeader({ amendedAt }: PaySlip, business: Business): string {
  const taxNumber = formatTaxNumber(business);
  return `
    <header>
      <div>
        <h2>${escape(business.name)}</h2>
        ${taxNumber ? `<p>${escape(taxNumber)}</p>` : ''}
      </div>
      <div class="title">
        <h1>Pay slip</h1>
        ${amendedAt ? '<p>Amended</p>' : ''}
      </div>
    </header>`;
}

function renderDetails(valuesByLabel: Record<string, string | null>): string {
  const entries = Object.entries(valuesByLabel).map(([label, value]) =>
    value ? `<dt>${label}</dt><dd>${escape(value)}</dd>` : '',
  );
  return `<dl>${entries.join('')}</dl>`;
}

/** Builds a self-contained document, so that it prints offline. */
export function buildPaySlipHtml(paySlip: PaySlip, profile: Profile): string {
  const employeeDetails = renderDetails({
    Employee: formatFullName(profile),
    'Employee number': profile.externalId,
    Address: profile.address,
  });
  const paymentDetails = renderDetails({
    'Pay period': formatFullPayPeriod(paySlip),
    'Pay date': formatDate(paySlip.payDate, 'dayMonthYear'),
    'Bank account': paySlip.bankLast4 && `Ending in ${paySlip.bankLast4}`,
  });

  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Pay slip, ${formatFullPayPeriod(paySlip)}</title>
        <style>${PAY_SLIP_STYLES}</style>
      </head>
      <body>
        ${renderHeader(paySlip, profile.business)}
        <div class="details">${employeeDetails}${paymentDetails}</div>
        ${renderTable(paySlip, profile)}
      </body>
    </html>`;
}
