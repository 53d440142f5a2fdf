import { addCalendarDays, DAYS_PER_WEEK } from '@shiftlark/domain/businessDate';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import type { Overview } from '@shiftlark/domain/schemas/overview';

import { formatCount, formatNumber } from '../../formatting';
import { needsInvitation } from '../../invitations/saveInvitations';
import { renderCard, renderChip } from './components/blocks';
import { type Content, type Html, html } from './components/html';
import { formatDay, formatPeriod } from './format';

function renderRow(label: string, coverage: string | false | null, remark?: Content): Html {
  return html`<tr>
    <th scope="row">${label}</th>
    <td class="${!coverage && 'muted'}">${coverage || 'Not sent yet'}</td>
    <td class="action muted">${remark}</td>
  </tr>`;
}

function renderRosterState(lastDate: string, today: string): Html {
  if (lastDate < today) return renderChip('error', 'Out of date');
  if (lastDate < addCalendarDays(today, DAYS_PER_WEEK))
    return renderChip('warning', 'Ends within a week');
  return renderChip('success', 'Up to date');
}

function renderStaffRow(employees: Employee[], today: string): Html {
  const activatedCount = employees.filter((employee) => employee.activatedAt).length;
  const inviteeCount = employees.filter((employee) => needsInvitation(employee, today)).length;
  return renderRow(
    'Staff',
    employees.length > 0 &&
      `${formatNumber(activatedCount)} of ${formatNumber(employees.length)} use the app`,
    inviteeCount > 0 &&
      html`<a href="/staff?show=uninvited">${formatNumber(inviteeCount)} to invite</a>`,
  );
}

/** How current each kind of data is. */
export function renderDataStatus(overview: Overview, employees: Employee[], today: string): Html {
  const { lastRosterDate, lastLeaveDate, lastPayRun, balanceDate, workSiteCount } = overview;
  const rows = [
    renderStaffRow(employees, today),
    renderRow(
      'Roster',
      lastRosterDate && `Up to ${formatDay(lastRosterDate)}`,
      lastRosterDate && renderRosterState(lastRosterDate, today),
    ),
    renderRow('Leave', lastLeaveDate && `Up to ${formatDay(lastLeaveDate)}`),
    renderRow('Leave balances', balanceDate && `As of ${formatDay(balanceDate)}`),
    renderRow(
      'Pay slips',
      lastPayRun && formatPeriod({ from: lastPayRun.periodStart, to: lastPayRun.periodEnd }),
      lastPayRun && `Pay date ${formatDay(lastPayRun.payDate)}`,
    ),
    renderRow('Work sites', workSiteCount > 0 && formatCount(workSiteCount, 'site')),
  ];
  return renderCard(
    { title: 'What staff can see' },
    html`<table>
      <tbody>
        ${rows}
      </tbody>
    </table>`,
  );
}
