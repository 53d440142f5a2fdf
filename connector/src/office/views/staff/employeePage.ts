import { formatList } from '@shiftlark/domain/listText';
import { formatFullName } from '@shiftlark/domain/personName';
import type { Employee } from '@shiftlark/domain/schemas/employee';

import { renderBanner } from '../components/blocks';
import { createJobFields, renderConfirmation, renderFormButton } from '../components/buttons';
import { type Content, html } from '../components/html';
import { joinDetails } from '../format';
import type { Page } from '../layout';
import { describeRole, renderAccessState } from './employeeLabels';

export function getEmployeePath(employeeNumber: string): string {
  return `/staff/employee?number=${encodeURIComponent(employeeNumber)}`;
}

function renderRestoreAction({ externalId: employeeNumber, firstName }: Employee): Content {
  return renderBanner(
    {
      tone: 'plain',
      title: `${firstName} cannot use the app`,
      lines: ['Clock times that are waiting on their phone arrive once they sign in again.'],
    },
    renderFormButton({
      label: 'Restore access',
      path: '/staff/suspension',
      fields: { employeeNumber, isSuspended: 'false' },
    }),
  );
}

function renderActions({ externalId: employeeNumber, firstName }: Employee): Content {
  return [
    renderBanner(
      {
        tone: 'plain',
        title: 'New starter or forgotten password',
        lines: [
          `Print a code with which ${firstName} chooses a password. It replaces any earlier code.`,
        ],
      },
      renderFormButton({
        label: 'Issue a code',
        path: '/staff/invitations',
        fields: { employeeNumber, ...createJobFields() },
      }),
    ),
    renderBanner(
      {
        tone: 'plain',
        title: 'Lost phone',
        lines: [`${firstName} can sign in again with the same password.`],
      },
      renderFormButton({
        label: 'Sign out everywhere',
        variant: 'secondary',
        path: '/staff/sign-out',
        fields: { employeeNumber },
      }),
    ),
    renderBanner(
      {
        tone: 'plain',
        title: 'Stop access now',
        lines: ['Their hours and pay slips are kept, and you can restore access later.'],
      },
      renderConfirmation(
        { label: 'Suspend' },
        {
          title: `Suspend ${firstName}?`,
          text: `${firstName} is signed out at once, and cannot sign in until you restore access.`,
          label: 'Suspend access',
          variant: 'danger',
          path: '/staff/suspension',
          fields: { employeeNumber, isSuspended: 'true' },
        },
      ),
    ),
  ];
}

export function renderEmployeePage(employee: Employee, today: string): Page {
  const details = joinDetails(
    `Employee ${employee.externalId}`,
    employee.role === 'manager' && describeRole(employee),
    employee.locations.length > 0 && `Works at ${formatList(employee.locations)}`,
  );
  return {
    title: formatFullName(employee),
    section: 'staff',
    isSubpage: true,
    toolbar: html`<div class="actions">
      <span class="muted">${details}</span>
      ${renderAccessState(employee, today)}
    </div>`,
    content: employee.isSuspended ? renderRestoreAction(employee) : renderActions(employee),
  };
}
