import { formatList } from '@shiftlark/domain/listText';
import { formatFullName, formatInitials } from '@shiftlark/domain/personName';
import type { Employee } from '@shiftlark/domain/schemas/employee';
import { matchesStaffSearch } from '@shiftlark/domain/staffSearch';

import { formatCount } from '../../../formatting';
import { needsInvitation } from '../../../invitations/saveInvitations';
import { renderBanner, renderEmptyState, renderHero } from '../components/blocks';
import {
  createJobFields,
  renderConfirmation,
  renderLinkButton,
  renderSubmitButton,
} from '../components/buttons';
import { renderOptions } from '../components/fields';
import { type Content, type Html, html } from '../components/html';
import { paginateItems, renderTable } from '../components/tables';
import { sortByName } from '../format';
import type { Page } from '../layout';
import { describeRole, renderAccessState } from './employeeLabels';
import { getEmployeePath } from './employeePage';

const FILTER_CHOICES = [
  { value: '', label: 'Everyone' },
  { value: 'uninvited', label: 'Not activated' },
];

function renderInvitationPrompt(inviteeCount: number): Content {
  if (inviteeCount === 0) return null;
  const invitations = formatCount(inviteeCount, 'invitation');
  return renderHero(
    {
      label: 'Not using the app yet',
      figure: formatCount(inviteeCount, 'employee'),
      detail: 'Each gets a slip with their own code, to cut out and hand over.',
    },
    renderConfirmation(
      { label: 'Print invitations' },
      {
        title: `Make ${invitations}?`,
        text: 'Any slips that these people already have will stop working.',
        label: `Make ${invitations}`,
        path: '/staff/invitations',
        fields: createJobFields(),
      },
    ),
  );
}

function renderEmployee(employee: Employee, today: string, hasLocations: boolean): Content[] {
  return [
    html`<a class="person" href="${getEmployeePath(employee.externalId)}">
      <span class="avatar" aria-hidden="true">${formatInitials(employee)}</span
      >${formatFullName(employee)}
    </a>`,
    employee.externalId,
    describeRole(employee),
    ...(hasLocations ? [formatList(employee.locations) || 'None'] : []),
    renderAccessState(employee, today),
  ];
}

function renderList(employees: Employee[], today: string, url: URL): Html {
  const { search = '', show = '' } = Object.fromEntries(url.searchParams);
  const matches = employees
    .filter((employee) => matchesStaffSearch(employee, search))
    .filter((employee) => !show || needsInvitation(employee, today));
  const { items, pager } = paginateItems(sortByName(matches), url);
  const hasLocations = employees.some(({ locations }) => locations.length > 0);

  return html`<section class="card">
    <form class="search" action="/staff" role="search">
      <input
        type="search"
        name="search"
        value="${search}"
        placeholder="Name or number"
        aria-label="Name or number"
      />
      <select name="show" aria-label="Show">
        ${renderOptions(FILTER_CHOICES, show && 'uninvited')}
      </select>
      ${renderSubmitButton({ label: 'Search', variant: 'secondary' })}
    </form>
    ${
      items.length > 0
        ? renderTable(
            ['Name', 'Number', 'Role', ...(hasLocations ? ['Locations'] : []), 'App'],
            items.map((employee) => renderEmployee(employee, today, hasLocations)),
          )
        : html`<p class="muted">
            Nobody matches. ${show ? 'Choose Everyone, and search again.' : 'Try fewer letters.'}
          </p>`
    }
    ${pager}
  </section>`;
}

function renderStaff(employees: Employee[], today: string, url: URL): Content {
  return [
    renderInvitationPrompt(employees.filter((employee) => needsInvitation(employee, today)).length),
    !employees.some(({ role }) => role === 'manager') &&
      renderBanner({
        tone: 'warning',
        title: 'Nobody is a manager yet',
        lines: [
          'A manager checks unusual hours in the app. Send your staff list with “manager” in a Role column for at least one person.',
        ],
      }),
    renderList(employees, today, url),
  ];
}

export function renderStaffPage(employees: Employee[], today: string, url: URL): Page {
  const emptyState = renderEmptyState(
    {
      icon: 'staff',
      title: 'No staff yet',
      text: 'Send your staff list, then come back to invite everyone.',
    },
    renderLinkButton('/files', { label: 'Send a file', variant: 'primary' }),
  );
  return {
    title: 'Staff',
    section: 'staff',
    content: employees.length > 0 ? renderStaff(employees, today, url) : emptyState,
  };
}
